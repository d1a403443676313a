<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Document</title>
    <style>
      @import '@fontsource-variable/inter/wght.css';
    </style>
    <script type="module" src="/src/pdf/frame/main.tsx"></script>
  </head>
  <body></body>
</html>
