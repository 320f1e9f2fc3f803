{% extends "base.html" %}
{% set heading, text = {
  "de": {
    "client": ("Diese Seite gibt es nicht", "Vielleicht ist der Link unvollständig. Bitte öffnen Sie ihn noch einmal aus der Nachricht."),
    "server": ("Das hat nicht geklappt", "Der Fehler liegt bei uns. Bitte versuchen Sie es in ein paar Minuten noch einmal."),
  },
  "en": {
    "client": ("This page does not exist", "The link may be incomplete. Please open it again from the message."),
    "server": ("That did not work", "The fault is on our side. Please try again in a few minutes."),
  },
}[language]["client" if status < 500 else "server"] %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
  <p class="card">{{ text }}</p>
  {% if request.url.path.startswith("/provider/") %}
    <a class="button" href="/provider" lang="de">Zum Eingang</a>
  {% endif %}
{% endblock %}
