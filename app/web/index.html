<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#ffffff" />
    <meta
      name="description"
      content="A refeição certa para quem está na frente de serviço."
    />
    <link rel="icon" type="image/svg+xml" href="./favicon.svg" />
    <title>Matula</title>
  </head>
  <body>
    <noscript>Ative o JavaScript para usar o Matula.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
