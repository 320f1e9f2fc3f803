{% extends "layout.html" %}
{% import "fields.html" as fields with context %}
{% block title %}Freie Plätze{% endblock %}
{% block content %}
  {% if is_saved %}<p class="notice success" role="status">Gespeichert. Familien sehen jetzt den Stand von heute.</p>{% endif %}
  <form method="post" action="/provider/availability">
    {{ fields.render_csrf_token() }}
    <fieldset aria-describedby="availability-messages">
      <legend><h2>Können Sie neue Kundinnen und Kunden annehmen?</h2></legend>
      {{ fields.render_choice("availability", "available", "Ja, ab sofort") }}
      {{ fields.render_choice("availability", "available_later", "Ja, ab einem späteren Tag") }}
      {{ fields.render_choice("availability", "waiting_list", "Nur mit Warteliste") }}
      {{ fields.render_messages("availability") }}
    </fieldset>
    <div class="later-only">{{ fields.render_field("availableFrom", "Frei ab", type="date") }}</div>
    <button>Speichern</button>
  </form>
  <p class="secondary">
    {% if provider.availability_reported_on %}Zuletzt gemeldet am {{ provider.availability_reported_on | day }}.{% endif %}
    Nach 90 Tagen zeigen wir eine Meldung nicht mehr. Speichern Sie deshalb auch, wenn sich nichts geändert hat.
  </p>
{% endblock %}
