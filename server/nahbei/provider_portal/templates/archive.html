{% extends "layout.html" %}
{% import "booking_parts.html" as parts %}
{% block title %}Archiv{% endblock %}
{% block content %}
  {% if bookings %}
    {{ parts.render_list(bookings) }}
  {% else %}
    <p class="card">Hier stehen später abgeschlossene, abgelehnte und stornierte Buchungen.</p>
  {% endif %}
  {% if next_cursor %}
    <a class="button tonal" href="/provider/archive?cursor={{ next_cursor }}">Ältere Buchungen</a>
  {% endif %}
{% endblock %}
