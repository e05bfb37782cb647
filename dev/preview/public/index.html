<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kilopost preview</title>
    <style>
      /* The insets of a small Android phone with gesture navigation, or of an iPhone with a notch. */
      :root {
        --inset-top: 24px;
        --inset-bottom: 16px;
      }
      @media (min-height: 780px) {
        :root {
          --inset-top: 47px;
          --inset-bottom: 34px;
        }
      }
      /* A page cannot set env(safe-area-inset-*), so this replaces the padding of elements that use it. */
      [style*="safe-area-inset"] {
        padding: var(--inset-top) 0 var(--inset-bottom) !important;
      }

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

      /* The app credits the map's data in its settings. */
      .maplibregl-control-container {
        display: none;
      }

      /* The rest makes browser defaults look like a phone's. Icons set their font inline. */
      * {
        scrollbar-width: none;
      }
      body,
      body :not([style*="font-family"]) {
        font-family: Inter, system-ui, sans-serif;
      }
      input,
      textarea,
      [tabindex] {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
