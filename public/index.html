<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>घडीपला चलाउन जाभास्क्रिप्ट चाहिन्छ। Ghadipala needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // The browser loads its locale data on first use. Here it does so while the app is still on its way.
      Intl.DateTimeFormat().resolvedOptions();
    </script>
  </body>
</html>
