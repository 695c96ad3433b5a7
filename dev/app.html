<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no" />
    <title>Foldout</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="launch-screen"><img src="/icon.svg" alt="" width="112" height="112" />Foldout</div>
    <div id="status-bar" aria-hidden="true"></div>
    <div id="home-indicator" aria-hidden="true"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
