<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Inkloom</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/preview.css" />
  </head>
  <body>
    <main id="root"><p class="startup-message">Starting Inkloom…</p></main>
    <script type="module" src="/preview/main.tsx"></script>
  </body>
</html>
