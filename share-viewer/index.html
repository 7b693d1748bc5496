<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="Shared with Copal" />
    <title>Shared with Copal</title>
    <link rel="icon" type="image/svg+xml" href="../assets/mark.svg" />
    <script type="module" src="./src/main.tsx"></script>
  </head>
  <body>
    <noscript>This page needs JavaScript, because the files are decrypted in your browser.</noscript>
    <div id="root"></div>
  </body>
</html>
