<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100dvh;
      }
      /* A multiline TextInput grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
