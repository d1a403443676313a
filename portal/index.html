<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta property="og:title" content="Shared with you" />
    <meta property="og:description" content="A private, end-to-end encrypted link." />
    <title>Shared with you</title>
    <link rel="icon" type="image/png" href="/src/kit/mark.png" />
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body>
    <noscript>This link is unlocked on your device, which needs JavaScript to be on.</noscript>
    <div id="root"></div>
  </body>
</html>
