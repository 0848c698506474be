<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ingle</title>
    <link rel="icon" href="/brand/mark.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/phone.css" />
    <script defer src="/dev/preview/phone/index.bundle?platform=web"></script>
  </head>
  <body>
    <div id="app">
      <div class="building">
        <img src="/brand/mark.svg" alt="" width="72" />
        <p>Building the app.<br />The first time takes up to a minute.</p>
      </div>
    </div>
    <div class="status-bar" aria-hidden="true">
      7:42
      <svg width="52" height="12" fill="white">
        <path
          d="M1.5 9v1.5m5-4v4m5-6.5v6.5m5-9v9"
          stroke="white"
          stroke-width="3"
          stroke-linecap="round" />
        <rect
          x="26.5"
          y="0.5"
          width="22"
          height="11"
          rx="3.5"
          fill="none"
          stroke="white"
          opacity="0.5" />
        <rect x="28" y="2" width="16" height="8" rx="2" />
        <path d="M50 4a2.2 2.2 0 0 1 0 4z" opacity="0.5" />
      </svg>
    </div>
    <div class="home-bar"></div>
  </body>
</html>
