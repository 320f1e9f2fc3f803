{% extends "layout.html" %}
{% set heading, text, path, label = {
  403: ("Bitte noch einmal", "Das Formular war nicht mehr gültig. Es wurde nichts geändert. Bitte erlauben Sie Cookies und öffnen Sie die Seite neu.", "", "Seite neu öffnen"),
  404: ("Nicht gefunden", "Diese Buchung gibt es nicht mehr, oder sie gehört zu einem anderen Anbieter.", "", "Zum Eingang"),
  409: ("Die Buchung hat sich geändert", "Sie wurde inzwischen beantwortet oder storniert. Ihre Eingabe haben wir deshalb nicht übernommen.", "/bookings/" ~ booking_id, "Aktuellen Stand ansehen"),
  410: ("Der Link gilt nicht mehr", "Er ist abgelaufen oder wurde schon benutzt.", "/reset", "Neuen Link anfordern"),
  429: ("Zu viele Versuche", "Bitte warten Sie eine Weile und versuchen Sie es dann noch einmal.", "/sign-in", "Zur Anmeldung"),
}.get(status, ("Das hat nicht geklappt", "Es wurde nichts geändert.", "", "Zum Eingang")) %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
  <p class="card">{{ text }}</p>
  <a class="button" href="/provider{{ path }}">{{ label }}</a>
{% endblock %}
