{# page.de.html and page.en.html set `texts` and `errors`. #}
{% extends "base.html" %}

{% block title %}{{ texts.heading.format(name=invite.inviter_name) if invite else errors[error_code][0] }}{% endblock %}

{% block content %}
  {% if invite %}
    <p>{{ texts.introduction }}</p>
    <a class="button" href="nahbei://invite/{{ token }}">{{ texts.open_app }}</a>
    <section>
      <h2>{{ texts.no_app }}</h2>
      <p>{{ texts.instructions }}</p>
      <p class="hero">{{ texts.code }} <strong class="code">{{ token }}</strong></p>
    </section>
    <p class="secondary">
      {{ texts.single_use }}
      {% if invite.masked_email %}{{ texts.address.format(email=invite.masked_email) }}{% endif %}
    </p>
  {% else %}
    <p class="card">{{ errors[error_code][1] }}</p>
  {% endif %}
{% endblock %}
