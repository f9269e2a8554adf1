<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>The app cannot start</title>
    <style>
      body {
        margin: 4em 1.5em;
        background: #11161c;
        color: #d3dae2;
        font: 1rem/1.4 sans-serif;
      }
    </style>
  </head>
  <body>
    <h1>The app cannot start</h1>
    <p>On Android, update “Android System WebView” and Chrome in the Play Store.</p>
    <p>Then <a href="/" style="color: inherit">start the app again</a>. Your diary is not affected.</p>
    <div lang="de">
      <h1>Die App kann nicht starten</h1>
      <p>Aktualisieren Sie unter Android „Android System WebView“ und Chrome im Play Store.</p>
      <p><a href="/" style="color: inherit">Starten Sie die App dann neu</a>. Ihr Tagebuch bleibt erhalten.</p>
    </div>
  </body>
</html>
