<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F4F1EC" />
    <meta name="description" content="End-to-end encrypted photo delivery for photographers." />
    <title>Glassine</title>
    <link rel="icon" href="/icons/mark.svg" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f4f1ec, #0d0d0f);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app has drawn something. */
      #root:empty {
        background: url('/icons/mark.svg') center / 72px no-repeat;
      }
      * {
        scrollbar-width: thin;
      }
      button,
      input,
      textarea {
        text-rendering: inherit;
      }
      div:has(> [data-row]) {
        reading-flow: source-order;
      }
      :where(:focus-visible) {
        outline: 2px solid light-dark(#1d4e89, #8dbbf0);
        outline-offset: 1px;
      }
      button,
      [role='tab'],
      [role='radio'],
      [role='switch'],
      [role='checkbox'],
      [role='menu'] {
        user-select: none;
      }
    </style>
  </head>
  <body>
    <noscript>Glassine encrypts your files in the browser, so it needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
