<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Foldout preview</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./frame/frame.css" />
  </head>
  <body>
    <main><iframe id="app" title="Foldout"></iframe></main>
    <aside>
      <h1><img src="/icon.svg" alt="" width="32" height="32" />Foldout preview</h1>
      <label
        >Device
        <select id="device">
          <option value="phone">Phone</option>
          <option value="smallPhone">Small phone</option>
          <option value="phoneLandscape">Phone, landscape</option>
          <option value="tablet">Tablet</option>
          <option value="tabletPortrait">Tablet, portrait</option>
        </select>
      </label>
      <h2>Conditions</h2>
      <div id="conditions"></div>
      <h2>Sent files</h2>
      <ul id="sent-files"></ul>
      <p>Drop a file on the app to open it as another app would. Escape is Android's back button.</p>
    </aside>
    <script type="module" src="./frame/frame.ts"></script>
  </body>
</html>
