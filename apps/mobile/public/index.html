<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /*
       * The navigator hides a covered screen with `display: none`. A list in it would then measure every row as
       * empty, and draw all of them to fill the window.
       */
      [style*='display: none']:has(.app-screen) {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Activa JavaScript para usar esta aplicación.</noscript>
    <div id="root"></div>
  </body>
</html>
