{% import "fields.html" as fields with context %}
<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% if errors %}Fehler: {% endif %}{% block title %}{% endblock %} · Nahbei für Anbieter</title>
    <link rel="stylesheet" href="/provider/static/base.css">
    <link rel="stylesheet" href="/provider/static/components.css">
  </head>
  <body>
    <a class="skip-link" href="#content">Zum Inhalt</a>
    <header>
      <div class="masthead">
        <a class="brand" href="/provider">
          <svg viewBox="0 0 40 40" aria-hidden="true">
            <circle cx="20" cy="20" r="20"/>
            <path d="M20 29c-6-5-9-8-9-12a4.8 4.8 0 0 1 9-2.3 4.8 4.8 0 0 1 9 2.3c0 4-3 7-9 12z"/>
          </svg>
          <span>Nahbei <small>für Anbieter</small></span>
        </a>
        {% if provider %}
          <form method="post" action="/provider/sign-out">
            {{ fields.render_csrf_token() }}
            <button class="text">Abmelden</button>
          </form>
        {% endif %}
      </div>
      {% if provider %}
        <nav aria-label="Bereiche">
          {% for path, label in [("/provider", "Eingang"), ("/provider/archive", "Archiv"), ("/provider/availability", "Freie Plätze")] %}
            <a href="{{ path }}" {% if request.url.path == path %}aria-current="page"{% endif %}>{{ label }}</a>
          {% endfor %}
        </nav>
      {% endif %}
    </header>
    <main id="content">
      <div>
        <h1>{{ self.title() }}</h1>
        <p class="secondary">{% block subtitle %}{{ provider.name if provider }}{% endblock %}</p>
      </div>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <p>{{ operator.name }} · {{ operator.street }}, {{ operator.postcode }} {{ operator.city }}</p>
      <p>Vertreten durch {{ operator.represented_by }} · {{ operator.register_entry }}</p>
      <p>Fragen? {{ operator.phone }} · <a href="mailto:{{ operator.email }}">{{ operator.email }}</a></p>
      <p>Diese Seiten setzen nur ein Cookie, das die Anmeldung schützt. Datenschutz: <a href="mailto:{{ operator.privacy_email }}">{{ operator.privacy_email }}</a></p>
    </footer>
  </body>
</html>
