<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title data-message="extensionName"></title>
    <link rel="stylesheet" href="styles.css" />
    <script type="module" src="options.js"></script>
  </head>
  <body>
    <main>
      <form hidden>
        <h1 id="title" data-message="optionsTitle"></h1>
        <div role="radiogroup" aria-labelledby="title">
          <label class="card"
            ><input type="radio" name="target" checked /><span data-message="targetApp"></span
          ></label>
          <label class="card"
            ><input type="radio" name="target" id="use-browser" /><span data-message="targetBrowser"></span
          ></label>
        </div>
        <div id="address-field">
          <label for="address" data-message="addressLabel"></label>
          <input
            id="address"
            inputmode="url"
            autocapitalize="none"
            spellcheck="false"
            aria-describedby="address-error"
          />
          <p id="address-error" role="alert"></p>
        </div>
        <button type="submit" data-message="save"></button>
        <p id="status" role="status"></p>
      </form>
    </main>
  </body>
</html>
