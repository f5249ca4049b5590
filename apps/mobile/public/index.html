<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0B0B0A" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch-icon.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0b0b0a;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The mark, shown until the app has drawn its first screen. */
      #root:empty::before {
        content: '';
        width: 48px;
        height: 48px;
        margin: auto;
        background: repeating-conic-gradient(#0b0b0a 0 25%, #ffcb05 0 50%) 0 0 / 32px 32px;
      }
      * {
        scrollbar-width: thin;
      }
      /* Two tones, so that the ring shows on yellow, black and white alike. */
      :is(a, button, input, textarea, [tabindex='0']):focus-visible {
        outline: 2px solid #111110 !important;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #ffcb05;
      }
      :is(input, textarea):is(:focus-visible, [tabindex='0']:focus-visible) {
        box-shadow: 0 0 0 2px #ffcb05;
      }
    </style>
  </head>
  <body>
    <noscript>Taxi Dispatch needs JavaScript. Taxi Dispatch necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
