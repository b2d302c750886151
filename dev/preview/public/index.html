<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pawlantern preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0 auto;
        max-width: 430px;
        overflow: hidden;
        /* Confines sheets and dialogs, which are position: fixed, to the phone's width. */
        transform: translateZ(0);
      }
      html {
        background: #506975;
      }
      #root {
        display: flex;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
