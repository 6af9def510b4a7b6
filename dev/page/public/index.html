<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bayana in development</title>
    <link rel="icon" href="/assets/mark.svg" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/phones.css" />
    <link rel="stylesheet" href="/panel.css" />
    <script type="importmap">
      {
        "imports": {
          "lit-html": "/lit-html/lit-html.js",
          "lit-html/": "/lit-html/",
          "#core/": "/core/"
        }
      }
    </script>
    <script type="module" src="/page.js"></script>
  </head>
  <body></body>
</html>
