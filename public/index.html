<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // The page is painted before the app runs, so the stored theme is applied here first.
      document.documentElement.style.colorScheme =
        /"theme":"(light|dark)"/.exec(localStorage.settings)?.[1] ?? '';
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
