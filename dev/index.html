<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gramwise</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="preview.css" />
  </head>
  <body data-media-base-url="http://127.0.0.1:8082">
    <div id="root"><p class="loading-message">Building the preview…</p></div>
    <script src="preview.bundle?platform=web&dev=true" defer></script>
  </body>
</html>
