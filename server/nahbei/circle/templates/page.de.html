{% extends "page_layout.html" %}
{% set texts = {
  "heading": "{name} lädt Sie in einen Pflegekreis ein",
  "introduction": "In der App Nahbei halten sich Angehörige und Helfende gegenseitig auf dem Laufenden. Sie ist kostenlos und werbefrei.",
  "open_app": "In der App öffnen",
  "no_app": "Noch keine App?",
  "instructions": "Installieren Sie Nahbei auf Ihrem Handy und legen Sie ein Konto an. Tippen Sie dann auf „Ich habe eine Einladung“ und geben Sie diesen Code ein.",
  "code": "Ihr Einladungscode",
  "single_use": "Die Einladung gilt nur einmal.",
  "address": "Bitte melden Sie sich mit der Adresse {email} an.",
} %}
{% set errors = {
  "invite_expired": ("Einladung abgelaufen", "Eine Einladung gilt 14 Tage. Bitten Sie die Person, die Sie eingeladen hat, um eine neue."),
  "invite_used": ("Einladung schon angenommen", "Waren Sie das selbst? Dann öffnen Sie einfach die App. Sonst bitten Sie um eine neue Einladung."),
  "invite_revoked": ("Diese Einladung gilt nicht mehr", "Sie wurde zurückgezogen oder durch eine neue ersetzt. Bitte öffnen Sie die neueste Nachricht."),
  "invite_not_found": ("Einladung nicht gefunden", "Vielleicht ist der Link unvollständig. Bitte öffnen Sie ihn noch einmal aus der Nachricht."),
} %}
