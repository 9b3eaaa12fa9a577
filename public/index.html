<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="strict-origin" />
    <title>Riffle</title>
    <style>
      /* The app overrides these properties once its theme has loaded. */
      :root {
        --page-color: #f4f4f8;
        --focus-color: #5a28c8;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page-color: #11111f;
          --focus-color: #a78bfa;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: var(--page-color);
        -webkit-font-smoothing: antialiased;
        font-synthesis: style;
      }
      #root {
        display: flex;
      }
      #announcements {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      /* Two inset rings stay visible on any fill, and inside clipped groups. */
      :focus-visible:not(input, textarea, [role='main'], [role='heading']) {
        outline: 2px solid var(--focus-color);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px var(--page-color);
      }
      /* A text field shows focus with its container's border. A screen or its heading is not a control. */
      input,
      textarea,
      [role='main'],
      [role='heading'] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Riffle needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" role="log" aria-live="polite"></div>
  </body>
</html>
