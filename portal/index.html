<!doctype html>
<html lang="{{lang}}">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <!-- chat card -->
    <title>{{title}}</title>
    <link rel="icon" type="image/png" href="/src/kit/mark.png" />
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body>
    <noscript>{{noScript}}</noscript>
    <div id="root"></div>
  </body>
</html>
