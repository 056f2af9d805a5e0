<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      /* react-native-web lays out inside a root that fills the window, and scrolls its own views. */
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
      #before-app {
        margin: auto;
        padding: 18px;
        color: var(--color-muted);
        font-family: system-ui, sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="before-app">
        <p>Abrindo o Mês Certo…</p>
        <noscript>Ative o JavaScript do navegador para continuar.</noscript>
      </div>
    </div>
  </body>
</html>
