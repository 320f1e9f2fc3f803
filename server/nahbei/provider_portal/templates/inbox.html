{% extends "layout.html" %}
{% import "booking_parts.html" as parts %}
{% block title %}Eingang{% endblock %}
{% block content %}
  {% set request_count = bookings | selectattr("state", "eq", "requested") | list | length %}
  <div class="hero">
    {% if request_count %}
      <strong>{{ "Eine Anfrage wartet" if request_count == 1 else request_count ~ " Anfragen warten" }} auf Ihre Antwort</strong>
      <p>Ohne Antwort verfällt eine Anfrage nach ihrem letzten Wunschtermin.</p>
    {% else %}
      <strong>Keine offene Anfrage</strong>
      <p>Sobald eine Familie anfragt, erhalten Sie eine E-Mail.</p>
    {% endif %}
  </div>
  {% if availability == "unknown" %}
    <p class="notice">Familien sehen nicht, ob Sie Plätze frei haben. <a href="/provider/availability">Jetzt melden</a></p>
  {% endif %}
  {% for state, heading in [("requested", "Neue Anfragen"), ("awaiting_payment", "Reserviert"), ("confirmed", "Kommende Termine")] %}
    {% set group = bookings | selectattr("state", "eq", state) | list %}
    {% if group %}
      <section>
        <h2>{{ heading }}</h2>
        {{ parts.render_list(group) }}
      </section>
    {% endif %}
  {% endfor %}
{% endblock %}
