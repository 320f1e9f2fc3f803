{% extends "layout.html" %}
{% import "fields.html" as fields with context %}
{% import "booking_parts.html" as parts %}
{% set EVENT_TEXTS = {
  "provider_confirmed": "Sie haben den Termin bestätigt. Die Familie ist informiert.",
  "provider_quoted": "Sie haben Termin und Preis bestätigt. Der Termin gilt, sobald die Familie bezahlt hat. Dann erhalten Sie eine E-Mail.",
  "provider_declined": "Sie haben die Anfrage abgelehnt. Die Familie ist informiert.",
  "provider_cancelled": "Sie haben den Termin abgesagt. Die Familie ist informiert.",
  "user_cancelled": "Die Familie hat die Buchung storniert.",
  "charge_succeeded": "Die Familie hat bezahlt. Der Termin steht fest.",
  "request_expired": "Alle Wunschtermine sind ohne Antwort verstrichen.",
  "payment_expired": "Die Buchung wurde bis zum Termin nicht bezahlt.",
  "slot_date_ended": "Der Termin ist vorbei.",
} %}
{% set PAYMENT_LABELS = {"paid": "bezahlt", "refund_pending": "wird erstattet", "refunded": "erstattet"} %}
{% set is_requested = booking.state == "requested" %}
{% block title %}{{ booking.offer_title }}{% endblock %}
{% block subtitle %}Nr. {{ booking.id | booking_number }} · angefragt am {{ booking.created_at | day }}{% endblock %}
{% block content %}
  <section class="card" aria-label="Buchung">
    {{ parts.render_state(booking) }}
    {% if booking.last_event %}<p role="status">{{ EVENT_TEXTS[booking.last_event] }}</p>{% endif %}
    {% if booking.withdrawn_at %}
      <p class="notice">Die Familie hat den Vertrag am {{ booking.withdrawn_at | day }} widerrufen.
        {% if booking.state == "confirmed" %}Wenn Sie noch nichts geleistet haben, sagen Sie den Termin bitte unten ab.{% endif %}</p>
    {% endif %}
    <dl>
      {% if booking.confirmed_slot %}
        <dt>Termin</dt><dd>{{ booking.confirmed_slot | slot }}</dd>
      {% elif not is_requested %}
        <dt>Angefragt für</dt><dd>{% for slot in slots %}<div>{{ slot | slot }}</div>{% endfor %}</dd>
      {% endif %}
      <dt>Umfang</dt>
      <dd>{{ parts.render_quantity(booking) }}</dd>
      <dt>Preis</dt>
      <dd>
        {% if booking.billing_mode == "free" %}Kostenlos
        {% elif booking.billing_mode == "care_fund" %}{{ booking.amount_cents | euro }} laut Angebot
          {% if booking.state not in ("declined", "cancelled") %}<div class="secondary multiline">Sie rechnen selbst mit Pflegekasse und Familie ab.</div>{% endif %}
        {% else %}{{ booking.amount_cents | euro }}, {{ PAYMENT_LABELS.get(booking.payment_status, "nicht bezahlt" if booking.closed_at else "Zahlung über die App") }}
          {% if booking.payment_status == "paid" %}<div class="secondary multiline">Bitte geben Sie der Familie nach dem Termin eine Rechnung, auch für die Pflegekasse.</div>{% endif %}
        {% endif %}
      </dd>
      {% if booking.provider_message %}<dt>Ihre Begründung</dt><dd class="multiline">{{ booking.provider_message }}</dd>{% endif %}
    </dl>
  </section>

  <section>
    <h2>Kontakt</h2>
    {% if contact %}
      <dl class="card">
        <dt>Name</dt><dd>{{ contact.name }}</dd>
        <dt>Telefon</dt><dd><a href="tel:{{ contact.phone }}">{{ contact.phone | phone }}</a></dd>
        <dt>Postleitzahl</dt><dd>{{ contact.postcode or "Keine Angabe" }}</dd>
        <dt>Notiz</dt><dd class="multiline">{{ contact.note or "Keine Angabe" }}</dd>
      </dl>
      <p class="secondary">Bitte nutzen Sie diese Angaben nur für diese Buchung.</p>
    {% else %}
      <p class="card">Zum Schutz der Familie zeigen wir die Kontaktdaten nicht mehr.</p>
    {% endif %}
  </section>

  {% if is_requested %}
    <form method="post" action="/provider/bookings/{{ booking.id }}/confirm">
      {{ fields.render_csrf_token() }}
      <fieldset aria-describedby="slotIndex-messages">
        <legend><h2>Welcher Termin passt?</h2></legend>
        {% for slot in slots %}
          {{ fields.render_choice("slotIndex", loop.index0, slot | slot, "Schon vorbei" if slot <= now else loop.index ~ ". Wunsch", is_default=loop.length == 1, is_disabled=slot <= now) }}
        {% endfor %}
        {{ fields.render_messages("slotIndex") }}
      </fieldset>
      {% if booking.billing_mode == "in_app" %}
        {{ fields.render_field("amount", "Gesamtpreis in Euro", default=(booking.amount_cents | euro)[:-2], inputmode="decimal", required="", hint="Mit Steuern und Anfahrt. Laut Angebot " ~ booking.quantity ~ " × " ~ booking.unit_price_cents | euro ~ ". Danach lässt sich der Preis nicht mehr ändern.") }}
      {% endif %}
      <button>Termin bestätigen</button>
    </form>
  {% endif %}

  {% if booking.state in ("requested", "awaiting_payment", "confirmed") %}
    <details class="card" {{ "open" if "reason" in errors }}>
      <summary>{{ "Anfrage ablehnen" if is_requested else "Termin absagen" }}</summary>
      <form method="post" action="/provider/bookings/{{ booking.id }}/{{ 'decline' if is_requested else 'cancel' }}">
        {{ fields.render_csrf_token() }}
        {% if booking.payment_status == "paid" %}<p>Die Familie erhält {{ booking.amount_cents | euro }} zurück.</p>{% endif %}
        {{ fields.render_field("reason", "Begründung", type="textarea", rows=3, required="", hint="Die Familie liest diesen Text. Höchstens 500 Zeichen.") }}
        <button class="danger">{{ "Endgültig ablehnen" if is_requested else "Endgültig absagen" }}</button>
      </form>
    </details>
  {% endif %}
  <a class="button text" href="/provider">Zurück zum Eingang</a>
{% endblock %}
