<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#0F1012"
      media="(prefers-color-scheme: dark)"
    />
    <meta name="theme-color" content="#FFFFFF" />
    <!-- A page's address names the rider's stations, so it is never passed on. -->
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        margin: 0;
        background-color: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background-color: #0f1012;
        }
      }
      #root {
        display: flex;
      }
      .splash {
        background-image: url(/mark.svg);
        background-position: center;
        background-repeat: no-repeat;
        background-size: 100px;
      }
      .splash #root {
        visibility: hidden;
      }
    </style>
    <script type="module">
      // Browsers offer service workers over HTTPS only.
      const workers = navigator.serviceWorker;
      addEventListener('load', () => workers?.register('/service-worker.js'));

      // A release that an earlier visit fetched takes over behind the splash.
      const registration = await workers?.getRegistration();
      if (registration?.waiting) {
        workers.addEventListener('controllerchange', () => location.reload());
        registration.waiting.postMessage('take over');
      }
    </script>
  </head>
  <body class="splash">
    <noscript>Jodi Rail needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
