<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Ways of embedding</title>
<link rel="stylesheet" href="site.css">
<meta property="og:image" content="/files/castle.jpg">
<meta name="twitter:image" content="/files/barn.jpg">
<h1>Ways of embedding</h1>
<button>Load more</button>
<p>
  <a href="files/sofa.glb">A linked model</a>,
  <a href="/files/cat.png#top">a linked picture</a>,
  <a href="/download/8" download>a download</a>,
  <a href="logo.svg">an SVG</a> and
  <a href="/sign-out">an ordinary link</a>.
</p>
<model-viewer src="files/rocket.glb" poster="files/rocket.webp" alt="Rocket"></model-viewer>
<div class="grid">
  <img src="./pages/../files/cat.png" alt="Cat">
  <img src="files/earth.png?w=100" srcset="files/earth.png?w=100 100w,files/earth.png?crop=1,2&w=800 800w, files/earth.png?w=400 400w" alt="Earth">
  <picture>
    <source srcset="files/sheep.avif" type="image/avif" media="(width: 0)">
    <source srcset="files/sheep.webp" type="image/webp">
    <img src="files/sheep.jpg" alt="Sheep">
  </picture>
  <img src="data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==" data-src="files/penguin.png" alt="Penguin">
  <img src="files/flame.gif?v=2" loading="lazy" alt="Flame">
  <img src="/photo/7" alt="Saturn">
  <img src="/logo" alt="An SVG with no ending">
  <div class="tile from-sheet"></div>
  <div class="tile from-pseudo"></div>
  <div class="tile" style="background-image: url('files/tent.png')"></div>
  <div class="tile"><template shadowrootmode="open"><img src="files/trophy.png" alt="Trophy" width="140"></template></div>
</div>
<script>
  document.querySelector('button').onclick = () => document.querySelector('.grid').insertAdjacentHTML('afterbegin', '<div><img src="files/snowman.png" alt="Snowman"></div>');
</script>
