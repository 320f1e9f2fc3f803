{% extends "layout.html" %}
{% import "fields.html" as fields with context %}
{% block title %}Passwort vergessen{% endblock %}
{% block subtitle %}Wir schicken Ihnen einen Link für ein neues Passwort.{% endblock %}
{% block content %}
  {% if is_sent %}
    <p class="notice success" role="status">Wenn es zu dieser Adresse einen Zugang gibt, ist der Link unterwegs. Bitte sehen Sie auch im Spam-Ordner nach.</p>
  {% else %}
    <form method="post" class="card">
      {{ fields.render_csrf_token() }}
      {{ fields.render_field("email", "E-Mail-Adresse", type="email", autocomplete="username", required="") }}
      <button>Link senden</button>
    </form>
  {% endif %}
  <a class="button text" href="/provider/sign-in">Zur Anmeldung</a>
{% endblock %}
