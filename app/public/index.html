<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FBF6EC" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1A1213" media="(prefers-color-scheme: dark)" />
    <meta
      name="description"
      content="Buy sarees online, or have a stylist bring a suitcase of them to your home."
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #fbf6ec;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #1a1213;
        }
      }
      /* Screens scroll by themselves. */
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #first-paint {
        position: fixed;
        inset: 0;
        z-index: 1;
        display: flex;
      }
      /* The router hides the screens behind with display: none, in which a list measures zero and loses its place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        [aria-hidden='true'][style*='display: none'] {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Home Saree needs JavaScript. Turn it on in your browser's settings, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
