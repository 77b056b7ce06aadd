<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Workbench · Service Business Messaging</title>
    <link rel="icon" href="/dev/icon.svg" />
    <link rel="stylesheet" href="/dev/main.css" />
    <script type="module" src="/dev/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
