<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Faulty files</title>
<link rel="stylesheet" href="site.css">
<h1>Faulty files</h1>
<ul>
  <li><a href="faulty/page.png">An HTML page under a .png name</a>
  <li><a href="faulty/drawing.png">An SVG under a .png name</a>
  <li><a href="faulty/huge.png">200 MB that doesn’t say its size</a>
  <li><a href="faulty/missing.png">A picture that isn’t there</a>
  <li><a href="ftp://localhost/other.png">A picture that isn’t on the web</a>
  <li><a href="faulty/hang-up">A page that doesn’t answer</a>
</ul>
