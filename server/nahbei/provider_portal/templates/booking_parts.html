{% set STATE_LABELS = {
  "requested": "Wartet auf Ihre Antwort",
  "awaiting_payment": "Wartet auf Zahlung",
  "confirmed": "Bestätigt",
  "declined": "Abgelehnt",
  "cancelled": "Storniert",
  "completed": "Abgeschlossen",
} %}
{% set UNIT_NAMES = {
  "hour": ("Stunde", "Stunden"),
  "day": ("Tag", "Tage"),
  "month": ("Monat", "Monate"),
} %}

{% macro render_state(booking) %}
  <span class="pill {{ booking.state }}">{{ STATE_LABELS[booking.state] }}</span>
{% endmacro %}

{% macro render_quantity(booking) -%}
  {% if booking.unit == "once" %}einmalig
  {%- else %}{{ booking.quantity }} {{ UNIT_NAMES[booking.unit][0 if booking.quantity == 1 else 1] }}{% endif %}
{%- endmacro %}

{% macro render_list(bookings) %}
  <ul class="card rows">
    {% for booking in bookings %}
      {% set other_count = 0 if booking.confirmed_slot else booking.slots | length - 1 %}
      <li>
        <a href="/provider/bookings/{{ booking.id }}">
          <strong>{{ booking.offer_title }}</strong>
          <span>
            {{ (booking.confirmed_slot or booking.slots[0]) | slot }}
            {% if other_count %}oder {{ "ein Ausweichtermin" if other_count == 1 else "zwei Ausweichtermine" }}{% endif %}
          </span>
          <span class="secondary">Nr. {{ booking.id | booking_number }} · {{ render_quantity(booking) }}</span>
          {{ render_state(booking) }}
        </a>
      </li>
    {% endfor %}
  </ul>
{% endmacro %}
