<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Twoglow preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="previewPage.css" />
    <script src="previewPage.js" defer></script>
  </head>
  <body></body>
</html>
