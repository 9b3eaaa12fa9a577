<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title data-message="extensionName"></title>
    <link rel="stylesheet" href="styles.css" />
    <script type="module" src="popup.js"></script>
  </head>
  <body class="popup">
    <header>
      <img src="icons/128.png" alt="" width="28" height="28" />
      <h1 data-message="extensionName"></h1>
    </header>
    <main>
      <p id="status" role="status" data-message="searching"></p>
      <ul id="feeds"></ul>
    </main>
    <footer>
      <span id="target"></span>
      <button id="open-options" type="button" data-message="change"></button>
    </footer>
    <template id="feed-row">
      <li>
        <a class="card"
          ><span class="feed-text"><strong></strong><small></small></span
          ><span class="feed-icon" aria-hidden="true">+</span></a
        >
      </li>
    </template>
  </body>
</html>
