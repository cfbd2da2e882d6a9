<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#dde6ea" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="format-detection" content="telephone=no" />
    <title>InfuDojo</title>
    <link rel="icon" href="icons/favicon.png" />
    <link rel="apple-touch-icon" href="icons/apple-touch-icon.png" />
    <link rel="manifest" href="manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        /* Two quick presses of a key must not zoom, and a pull must not reload the pump. */
        touch-action: manipulation;
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #dde6ea;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript
      >InfuDojo needs JavaScript. <span lang="es">InfuDojo necesita JavaScript.</span></noscript
    >
    <!-- A browser's own translation would reword drug names and units. -->
    <div id="root" translate="no"></div>
  </body>
</html>
