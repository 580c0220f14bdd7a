<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>The Toy Shelf</title>
<link rel="stylesheet" href="site.css">
<h1><img src="logo.svg" alt="Logo" width="26"> The Toy Shelf</h1>
<p>A sample site with pictures and models to take into a scene.</p>
<div class="grid">
  <img src="files/lighthouse.png" alt="Lighthouse">
  <a href="files/robot.glb" title="Toy robot"><img src="files/robot.webp" alt="Robot photo"></a>
  <img src="files/balloon.jpg" alt="Balloon">
  <img src="files/butterfly.gif" alt="Butterfly">
</div>
<nav>
  <a href="/embedding">Ways of embedding</a>
  <a href="/faults">Faulty files</a>
  <a href="/many" target="_blank">2,000 pictures</a>
  <a href="/scoreboard">Scoreboard app</a>
</nav>
