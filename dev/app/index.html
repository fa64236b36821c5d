<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Matula</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./webMain.tsx"></script>
  </body>
</html>
