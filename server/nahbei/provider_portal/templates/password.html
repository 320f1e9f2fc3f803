{% extends "layout.html" %}
{% import "fields.html" as fields with context %}
{% block title %}Passwort festlegen{% endblock %}
{% block content %}
  <form method="post" class="card">
    {{ fields.render_csrf_token() }}
    {{ fields.render_field("email", "E-Mail-Adresse", type="email", default=account.email, autocomplete="username", readonly="") }}
    {{ fields.render_field("password", "Neues Passwort", type="password", autocomplete="new-password", required="", hint="Mindestens 10 Zeichen. Ein kurzer Satz eignet sich gut.") }}
    <button>Speichern und anmelden</button>
  </form>
{% endblock %}
