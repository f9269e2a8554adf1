<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#11161c" />
    <meta name="format-detection" content="telephone=no" />
    <script async src="/warmUpIntl.js"></script>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <title>Migraine Nutrition Therapy</title>
    <!-- Inline, so that not even the first frame is white. -->
    <style>
      html {
        background: #11161c;
        color-scheme: dark;
      }
      html[data-theme="light"] {
        background: #e9edf1;
        color-scheme: light;
      }
      html[data-theme="dim"] {
        background: #0b0e12;
      }
    </style>
    <script src="/theme.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>This app needs JavaScript.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
