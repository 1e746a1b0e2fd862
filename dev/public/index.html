<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nodpost</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #000;
        color-scheme: dark;
      }
      body {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        position: relative;
        height: 100%;
      }
      /* The body is the phone. Its transform keeps sheets inside, which would fill the window. */
      @media (min-width: 800px) {
        html {
          display: flex;
        }
        body {
          width: 390px;
          height: min(844px, 100% - 32px);
          margin: auto;
          outline: 1px solid #3f3f46;
          transform: translateX(-190px);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
