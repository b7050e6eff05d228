<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Hearleaf</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
    <link rel="stylesheet" href="./controls/controls.css" />
  </head>
  <body>
    <span id="bezel"></span>
    <main id="screen"></main>
    <aside id="controls" aria-label="Development controls"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
