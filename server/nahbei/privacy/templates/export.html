{% extends "base.html" %}
{% set texts = {
  "de": {
    "title": "Ihre Daten herunterladen",
    "introduction": "Geben Sie Ihr Nahbei-Passwort ein. Dann speichert Ihr Browser die Datei.",
    "password": "Passwort",
    "submit": "Datei herunterladen",
    "note": "Die Datei ist nicht verschlüsselt und kann Gesundheitsdaten enthalten. Speichern Sie sie nicht auf einem fremden Computer.",
    "wrong_password": "Das Passwort stimmt nicht.",
    "rate_limited": "Das waren viele Versuche in kurzer Zeit. Bitte versuchen Sie es später noch einmal.",
    "expired_title": "Dieser Link gilt nicht mehr",
    "expired_text": "Es gilt immer nur der neueste Link, und zwar 24 Stunden lang. Einen neuen bekommen Sie in der App unter „Ihre Daten“.",
  },
  "en": {
    "title": "Download your data",
    "introduction": "Enter your Nahbei password. Your browser then saves the file.",
    "password": "Password",
    "submit": "Download file",
    "note": "The file is not encrypted and may contain health data. Do not save it on someone else’s computer.",
    "wrong_password": "The password is not correct.",
    "rate_limited": "That was a lot of attempts in a short time. Please try again later.",
    "expired_title": "This link is no longer valid",
    "expired_text": "Only the newest link works, and only for 24 hours. You can get a new one in the app under “Your data”.",
  },
}[language] %}

{% block title %}{{ texts.title if is_link_valid else texts.expired_title }}{% endblock %}

{% block content %}
  {% if is_link_valid %}
    <p>{{ texts.introduction }}</p>
    <form method="post" class="card">
      <div class="field">
        <label for="password">{{ texts.password }}</label>
        <input type="password" id="password" name="password" autocomplete="current-password" maxlength="128" required{% if error_code %} aria-invalid="true" aria-describedby="error" autofocus{% endif %}>
        {% if error_code %}<p id="error" class="error" role="alert">{{ texts[error_code] }}</p>{% endif %}
      </div>
      <button>{{ texts.submit }}</button>
    </form>
    <p class="notice">{{ texts.note }}</p>
  {% else %}
    <p class="card">{{ texts.expired_text }}</p>
  {% endif %}
{% endblock %}
