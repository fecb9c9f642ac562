<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Journal</title>
    <style>
      body:not(:has(main))::before {
        content: 'Preparing the preview. The first start can take half a minute.';
        position: fixed;
        inset: 0;
        display: grid;
        place-items: center;
        font-family: sans-serif;
      }
    </style>
  </head>
  <body>
    <script type="module" src="./preview/main.tsx"></script>
  </body>
</html>
