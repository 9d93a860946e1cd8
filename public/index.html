<!doctype html>
<html lang="th">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>เฝ้าดอย Faodoi</title>
    <meta name="description" content="จุดความร้อนและไฟป่าในภาคเหนือ · Wildfire hotspots in northern Thailand" />
    <meta name="theme-color" content="#0C2547" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        background: #f4eee3;
        color: #0c2547;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0a1936;
          color: #fff;
        }
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A field that is scrolled to shows its label and its error too. */
      input {
        scroll-margin: 3rem;
      }
      /* Shown while the app's code is still on its way. */
      #root:empty::after {
        content: 'เฝ้าดอย · Faodoi …';
        margin: auto;
        font:
          600 1.25rem/1.5 system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript
      >เฝ้าดอยต้องใช้ JavaScript แจ้งไฟป่าโทร 1362 · Faodoi needs JavaScript. To report a forest fire, call
      1362.</noscript
    >
    <div id="root"></div>
  </body>
</html>
