<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Jalon preview</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/panel.js"></script>
  </body>
</html>
