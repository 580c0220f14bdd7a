<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Scoreboard</title>
<style>
  body { display: flex; height: 100vh; margin: 0; }
  button { flex: 1; border: 0; font: 600 7vmin system-ui, sans-serif; color: white; }
  b { display: block; font-size: 36vmin; }
</style>
<button id="home" style="background: #1f66c1">Home <b></b></button>
<button id="away" style="background: #b23a6f">Away <b></b></button>
<script>
  const scores = new URLSearchParams(location.search);
  for (const button of document.querySelectorAll('button')) {
    button.lastChild.textContent = scores.get(button.id) ?? 0;
    button.onclick = () => {
      scores.set(button.id, ++button.lastChild.textContent);
      history.replaceState(null, '', `?${scores}`);
    };
  }
</script>
