<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Open Taktline</title>
    <style>
      body {
        max-width: 22rem;
        margin: 20vh auto 0;
        padding: 0 1.5rem;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      a {
        display: block;
        margin: 2rem 0;
        padding: 1rem;
        border-radius: 0.875rem;
        background: #0b62de;
        color: #fff;
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <h1>Taktline</h1>
    <p>Continue in the app to sign in.</p>
    <a href="{{.AppURL}}">Open Taktline</a>
    <p>Nothing happens? Open this email on a phone that has Taktline installed.</p>
  </body>
</html>
