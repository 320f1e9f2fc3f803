{% set ERROR_TEXTS = {
  "required": "Diese Angabe brauchen wir noch.",
  "too_short": "Dieses Passwort ist zu kurz.",
  "too_long": "Diese Angabe ist zu lang. Bitte kürzen Sie sie.",
  "too_small": "Der Betrag muss größer als 0 sein.",
  "invalid_email": "Das ist keine vollständige E-Mail-Adresse, etwa name@beispiel.de.",
  "invalid_credentials": "E-Mail-Adresse oder Passwort stimmt nicht.",
  "invalid_amount": "Bitte geben Sie einen Betrag in Euro an, etwa 68 oder 68,50.",
  "slot_in_past": "Dieser Termin ist schon vorbei. Bitte wählen Sie einen anderen.",
  "future_date_required": "Bitte geben Sie ein Datum in der Zukunft an.",
} %}

{% macro render_csrf_token() %}
  <input type="hidden" name="csrfToken" value="{{ csrf_token }}">
{% endmacro %}

{% macro render_messages(name, hint) %}
  <div id="{{ name }}-messages">
    {% if name in errors %}
      <p class="error" role="alert">{{ ERROR_TEXTS.get(errors[name], "Bitte prüfen Sie diese Angabe.") }}</p>
    {% endif %}
    {% if hint %}<p class="secondary">{{ hint }}</p>{% endif %}
  </div>
{% endmacro %}

{# Keyword arguments become attributes of the control. A password is never sent back. #}
{% macro render_field(name, label, type="text", hint="", default="") %}
  {% set value = "" if type == "password" else form.get(name, default) %}
  {% set attributes = dict(kwargs, id=name, name=name, **{"aria-describedby": name ~ "-messages"}) %}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    {% set state = 'aria-invalid=true autofocus' if name in errors else "" %}
    {% if type == "textarea" %}
      <textarea {{ attributes | xmlattr }} {{ state }}>{{ value }}</textarea>
    {% else %}
      <input type="{{ type }}" value="{{ value }}" {{ attributes | xmlattr }} {{ state }}>
    {% endif %}
    {{ render_messages(name, hint) }}
  </div>
{% endmacro %}

{% macro render_choice(name, value, label, description="", is_default=false, is_disabled=false) %}
  {% set is_checked = form[name] == value | string if name in form else is_default %}
  <label class="choice">
    <input type="radio" name="{{ name }}" value="{{ value }}" required {{ "checked" if is_checked }} {{ "disabled" if is_disabled }}>
    <span><strong>{{ label }}</strong>{% if description %}<span class="secondary">{{ description }}</span>{% endif %}</span>
  </label>
{% endmacro %}
