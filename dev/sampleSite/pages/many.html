<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>2,000 pictures</title>
<link rel="stylesheet" href="site.css">
<h1>2,000 pictures</h1>
<div class="grid"></div>
<script>
  const names = ['gem', 'key', 'coin', 'dice', 'heart'];
  const picture = (_, index) => `<img loading="lazy" src="files/${names[index % 5]}.webp?n=${index}" alt="Prize ${index + 1}">`;
  document.querySelector('.grid').innerHTML = Array.from({length: 2000}, picture).join('');
</script>
