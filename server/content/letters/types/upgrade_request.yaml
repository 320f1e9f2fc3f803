code: upgrade_request
group: application
position: 20
frame: insured_to_fund
icon: upgrade
legalBasis: § 33 SGB XI, § 48 SGB X
reviewedOn: 2027-01-10
title: { de: Höherstufung, en: Higher care level }
summary: { de: Wenn mehr Hilfe nötig geworden ist, en: When more help has become necessary }
requires: { careLevel: ["1", "2", "3", "4"] }

traps:
  - text:
      de: Begutachtet wird nach den strengeren Regeln von 2027. Der bisherige Pflegegrad ist nur davor geschützt, allein wegen der neuen Regeln zu sinken.
      en: The assessment follows the stricter rules of 2027. The new rules alone cannot lower the current level, but a real improvement can.
  - text:
      de: Dieser Antrag ersetzt keinen Widerspruch. Ist ein neuer Bescheid zu niedrig, widersprechen Sie ihm.
      en: This request does not replace an objection. If a recent notice is too low, object to it.

steps:
  - id: worsening
    title: { de: Was ist schwieriger geworden?, en: What has become harder? }
    fields:
      - name: worsening
        kind: long_text
        isHealthData: true
        label: { de: Wobei ist jetzt mehr Hilfe nötig?, en: What needs more help now? }
        help:
          de: Beschreiben Sie den Alltag, nicht die Diagnose. Zum Beispiel „Aufstehen geht nur noch mit Hilfe.“
          en: Describe daily life, not the diagnosis. For example “Aufstehen geht nur noch mit Hilfe.”
      - name: needStartedOn
        kind: date
        dateRange: past
        notBefore: birthDate
        label: { de: Seit wann?, en: Since when? }
        help: { de: Ein ungefähres Datum genügt., en: An approximate date is enough. }
      - name: noticeOn
        kind: date
        dateRange: past
        notBefore: birthDate
        isOptional: true
        label: { de: Datum des letzten Bescheids, en: Date of the last notice }
        help: { de: Steht oben rechts auf dem Bescheid, en: At the top right of the notice }
  - urgency
  - id: enclosures
    title: { de: Was legen Sie bei?, en: What will you enclose? }
    help: { de: Sie können alles auch zur Begutachtung bereitlegen., en: You can also have it all ready for the visit. }
    fields:
      - name: enclosures
        kind: multiple_choice
        isOptional: true
        label: { de: Anlagen, en: Enclosures }
        options:
          - { value: medical_reports, label: { de: Arzt- und Krankenhausberichte, en: Medical and hospital reports } }
          - { value: care_diary, label: { de: Pflegetagebuch, en: Care diary } }

advice: [sign, registeredMail]

englishSummary: You apply for a higher care level from the day more help became necessary, and ask for a new assessment and its report.
subject: Antrag auf einen höheren Pflegegrad
body:
  - >-
    hiermit beantrage ich{% include "onBehalf" %} einen höheren Pflegegrad (§ 33 SGB XI, § 48 SGB X).
    Zurzeit besteht Pflegegrad {{ careLevel }}{% if noticeOn %} (Bescheid vom {{ noticeOn | date }}){% endif %}.
  - "Seit dem {{ needStartedOn | date }} ist mehr Hilfe nötig:"
  - "{{ worsening }}"
  - '{% include "shortLimit" %} {% include "urgency" %}'
  - >-
    Bitte veranlassen Sie eine neue Begutachtung und bewilligen Sie die höheren Leistungen ab dem Zeitpunkt
    der Änderung. Bitte bestätigen Sie mir den Tag des Eingangs und senden Sie mit Ihrer Entscheidung das
    Gutachten.
