{# page.de.html and page.en.html set `language`, `texts` and `errors`. #}
{% set heading = texts.heading.format(name=invite.inviter_name) if invite else errors[error_code][0] %}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ heading }} · Nahbei</title>
    <link rel="stylesheet" href="/provider/static/base.css">
    <link rel="stylesheet" href="/provider/static/components.css">
  </head>
  <body>
    <header class="brand">
      <svg viewBox="0 0 40 40" aria-hidden="true">
        <circle cx="20" cy="20" r="20"/>
        <path d="M20 29c-6-5-9-8-9-12a4.8 4.8 0 0 1 9-2.3 4.8 4.8 0 0 1 9 2.3c0 4-3 7-9 12z"/>
      </svg>
      Nahbei
    </header>
    <main>
      <h1>{{ heading }}</h1>
      {% if invite %}
        <p>{{ texts.introduction }}</p>
        <a class="button" href="nahbei://invite/{{ token }}">{{ texts.open_app }}</a>
        <section>
          <h2>{{ texts.no_app }}</h2>
          <p>{{ texts.instructions }}</p>
          <p class="hero">{{ texts.code }} <strong class="code">{{ token }}</strong></p>
        </section>
        <p class="secondary">
          {{ texts.single_use }}
          {% if invite.masked_email %}{{ texts.address.format(email=invite.masked_email) }}{% endif %}
        </p>
      {% else %}
        <p class="card">{{ errors[error_code][1] }}</p>
      {% endif %}
    </main>
    <footer>
      <p>{{ operator.name }} · {{ operator.street }}, {{ operator.postcode }} {{ operator.city }}</p>
      <p>{{ texts.represented_by }} {{ operator.represented_by }} · {{ operator.register_entry }}</p>
      <p>{{ operator.phone }} · <a href="mailto:{{ operator.email }}">{{ operator.email }}</a></p>
      <p>{{ texts.privacy }} <a href="mailto:{{ operator.privacy_email }}">{{ operator.privacy_email }}</a></p>
    </footer>
  </body>
</html>
