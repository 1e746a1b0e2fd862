<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      name="description"
      content="An AI agent writes your small business's posts. Nothing goes out without your nod."
    />
    <title>Nodpost</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #000;
        color-scheme: dark;
      }
    </style>
  </head>
  <body>
    <noscript>Nodpost needs JavaScript. Nodpost braucht JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
