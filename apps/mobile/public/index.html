<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* A pull at the top of a list must not reload the terminal, nor two quick taps zoom it. */
      body {
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
        background: #0b0e14;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* Gesture Handler writes `touch-action: none` on swipeable rows, which stops their list from scrolling. */
      #swipeable-list * {
        /* biome-ignore lint/complexity/noImportantStyles: nothing else outranks an inline style. */
        touch-action: pan-y !important;
      }
    </style>
  </head>
  <body>
    <noscript>O Pregão precisa de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
