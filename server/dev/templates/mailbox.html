<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nahbei mailbox</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        max-width: 44rem;
        margin: 2rem auto;
        padding: 0 1rem;
        font: 1rem/1.5 system-ui;
      }
      article {
        border-top: 1px solid gray;
      }
      pre {
        font: inherit;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <h1>Mailbox</h1>
    <p>Mail from the development server, newest first. <a href="">Reload</a></p>
    {% for message in messages %}
    <article>
      <h2>{{ message.subject }}</h2>
      <p>To: <strong>{{ message.to }}</strong></p>
      <pre>{{ message.text | urlize(extra_schemes=["nahbei://"]) }}</pre>
    </article>
    {% else %}
    <p>No mail yet. Sign up in the app to receive a confirmation code.</p>
    {% endfor %}
  </body>
</html>
