<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F0F9FF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#020617" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        --focus: #0369a1;
        --ground: #f0f9ff;
        background: var(--ground);
      }
      @media (prefers-color-scheme: dark) {
        html {
          --focus: #38bdf8;
          --ground: #020617;
        }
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
      /* The white halo keeps the ring visible on the hero's gradient. */
      [tabindex="0"]:not(input, textarea):focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: 2px;
        box-shadow: 0 0 0 2px #fff;
      }
      /* A field's frame shows its focus. */
      input,
      [aria-modal] [tabindex="-1"],
      textarea {
        outline: none;
      }
      /* Focusing a field of a sheet that is still sliding in would scroll a frame that only hides its overflow. */
      [data-testid="sheet-frame"] > div {
        overflow: clip !important;
      }
      /* A tab that was left keeps its layout, so going back to it costs only a paint. It is unseen and out of reach. */
      @supports (content-visibility: hidden) {
        [aria-hidden="true"][style*="display: none"] {
          display: flex !important;
          content-visibility: hidden;
        }
      }
      [data-screen] {
        position: absolute;
        inset: 0;
        display: flex;
        flex-direction: column;
        contain: strict;
        will-change: opacity;
        background: var(--ground);
      }
      /* It stays painted, unseen, so that Back has nothing to draw. */
      [data-screen="beneath"] {
        opacity: 0;
      }
      [data-screen="away"] {
        visibility: hidden;
        content-visibility: hidden;
      }
      [data-pressable] {
        touch-action: manipulation;
        -webkit-user-select: none;
        user-select: none;
      }
      [data-pressable][tabindex="0"] {
        cursor: pointer;
      }
      [data-held][tabindex="0"] {
        opacity: 0.8;
      }
      @media (prefers-reduced-motion: no-preference) {
        [data-held][tabindex="0"] {
          opacity: 0.9;
          transform: scale(0.98);
        }
      }
    </style>
  </head>
  <body>
    <noscript>FieldVisit needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
