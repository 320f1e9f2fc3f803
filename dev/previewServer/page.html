<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nahbei</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty::after {
        content: 'Nahbei …';
        margin: auto;
        color: #6b6257;
        font: 20px system-ui;
      }
      #root:has(> iframe) {
        background: #dfe7db;
      }
      #root > iframe {
        width: 390px;
        height: min(844px, 100% - 48px);
        margin: auto;
        border: 8px solid #2b2a28;
        border-radius: 36px;
        background: #edf2ea;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // In an iframe, the app's window dimensions and its modals have a phone's size too.
      if (window.innerWidth > 620) {
        const frame = Object.assign(document.createElement('iframe'), {
          src: location.href,
          title: 'Nahbei',
        });
        document.getElementById('root').append(frame);
      } else {
        document.body.append(Object.assign(document.createElement('script'), { src: '{{bundlePath}}' }));
      }
    </script>
  </body>
</html>
