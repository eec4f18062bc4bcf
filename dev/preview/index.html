<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Porchlight preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        flex-direction: column;
        position: relative;
        max-width: 480px;
        margin: 0 auto;
      }
      /* The closest match to the phones' system fonts. */
      body * {
        font-family:
          -apple-system, Inter, Roboto, system-ui, sans-serif !important;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: white !important;
      }
      /* As on a phone, a covered screen keeps its layout. Without one, a FlashList renders every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A field draws its own focus border. */
      input[dir],
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
