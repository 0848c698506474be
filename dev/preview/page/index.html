<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ingle preview</title>
    <link rel="icon" href="/brand/mark.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/index.css" />
    <script defer src="/dev/preview/panel/index.bundle?platform=web"></script>
  </head>
  <body>
    <iframe name="phone" title="Ingle on a phone" src="/phone"></iframe>
    <aside id="panel"></aside>
  </body>
</html>
