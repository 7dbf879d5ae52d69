<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Riffleaf</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="phone"></div>
    <aside id="controls" aria-label="Preview controls">
      <h1>Riffleaf preview</h1>
    </aside>
    <script type="module" src="./index.js"></script>
  </body>
</html>
