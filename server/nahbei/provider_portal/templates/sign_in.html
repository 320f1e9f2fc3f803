{% extends "layout.html" %}
{% import "fields.html" as fields with context %}
{% block title %}Anmelden{% endblock %}
{% block subtitle %}Hier beantworten Sie Terminanfragen und melden freie Plätze.{% endblock %}
{% block content %}
  <form method="post" class="card">
    {{ fields.render_csrf_token() }}
    {{ fields.render_field("email", "E-Mail-Adresse", type="email", autocomplete="username", required="") }}
    {{ fields.render_field("password", "Passwort", type="password", autocomplete="current-password", required="") }}
    <button>Anmelden</button>
    <a class="button text" href="/provider/reset">Passwort vergessen?</a>
  </form>
{% endblock %}
