<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        margin: 0;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The list keeps its own place when rows change; the browser must not correct it a second time. */
      * {
        overflow-anchor: none;
      }
      /* A covered board keeps its size. With none, the list would lose its place and draw every row to fill the window. */
      [aria-hidden='true']:has([data-testid='board-list']) {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
