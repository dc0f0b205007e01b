<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- After a network error, Firestore loads an image from a Google host as a probe. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data:" />
    <link rel="icon" href="data:," />
    <title>Maju preview</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
