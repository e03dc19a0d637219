<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sunplot</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="styles.css" />
    <script defer src="main.js"></script>
  </head>
  <body data-screen="pairing">
    <canvas id="scene"></canvas>
    <main class="pairing">
      <p class="brand">Sunplot</p>
      <h1 id="title"></h1>
      <ol id="steps"></ol>
      <p id="code" class="code" aria-live="polite"></p>
      <p id="code-note" class="note"></p>
    </main>
    <footer class="caption">
      <h2 id="house-name"></h2>
      <p id="stage-name"></p>
    </footer>
    <p id="notice" class="notice" role="status"></p>
  </body>
</html>
