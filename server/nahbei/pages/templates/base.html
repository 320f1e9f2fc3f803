{# Takes `language`, "de" or "en". #}
{% set footer_texts = {
  "de": {"represented_by": "Vertreten durch", "questions": "Fragen?", "cookies": "Diese Seite setzt keine Cookies.", "privacy": "Datenschutz"},
  "en": {"represented_by": "Represented by", "questions": "Questions?", "cookies": "This page sets no cookies.", "privacy": "Data protection"},
}[language] %}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block document_title %}{{ self.title() }} · Nahbei{% endblock %}</title>
    <link rel="stylesheet" href="/static/base.css">
    <link rel="stylesheet" href="/static/components.css">
  </head>
  <body>
    {% block header %}
      <header class="brand">{% include "logo.html" %} Nahbei</header>
    {% endblock %}
    <main id="content">
      {% block heading %}<h1>{{ self.title() }}</h1>{% endblock %}
      {% block content %}{% endblock %}
    </main>
    <footer>
      <p><strong>{{ operator.name }}</strong><br>{{ operator.street }}, {{ operator.postcode }}&nbsp;{{ operator.city }}</p>
      <p>{{ footer_texts.represented_by }} {{ operator.represented_by }}<br>{{ operator.register_entry }}</p>
      <p>{{ footer_texts.questions }} {{ operator.phone }}<br><a href="mailto:{{ operator.email }}">{{ operator.email }}</a></p>
      <p>{% block cookie_notice %}{{ footer_texts.cookies }}{% endblock %}<br>{{ footer_texts.privacy }}: <a href="mailto:{{ operator.privacy_email }}">{{ operator.privacy_email }}</a></p>
    </footer>
  </body>
</html>
