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
      /* The browser keeps a row in place as heights change above it, never a list's gap for rows yet to be drawn. */
      div:empty {
        overflow-anchor: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
