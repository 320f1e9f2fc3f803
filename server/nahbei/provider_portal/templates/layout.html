{% extends "base.html" %}
{% import "fields.html" as fields with context %}

{% block document_title %}{% if errors %}Fehler: {% endif %}{{ self.title() }} · Nahbei für Anbieter{% endblock %}

{% block header %}
  <a class="skip-link" href="#content">Zum Inhalt</a>
  <header>
    <div class="masthead">
      <a class="brand" href="/provider">
        {% include "logo.html" %}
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
{% endblock %}

{% block heading %}
  <div>
    <h1>{{ self.title() }}</h1>
    <p class="secondary">{% block subtitle %}{{ provider.name if provider }}{% endblock %}</p>
  </div>
{% endblock %}

{% block cookie_notice %}Diese Seiten setzen nur ein Cookie, das die Anmeldung schützt.{% endblock %}
