code: assessment_report_request
group: objection
position: 50
frame: insured_to_fund
icon: report
legalBasis: § 18c SGB XI, § 25 SGB X
reviewedOn: 2027-01-10
title: { de: Gutachten anfordern, en: Request the report }
summary: { de: "Nachlesen, wie die Punkte zustande kamen", en: See how the points came about }

traps:
  - text:
      de: Meist liegt das Gutachten dem Bescheid schon bei. Sehen Sie zuerst im Umschlag nach.
      en: The report usually comes with the notice. Look in the envelope first.
  - text:
      de: Diese Bitte hält die Frist für einen Widerspruch nicht an.
      en: This request does not stop the time limit for an objection.

steps:
  - id: assessment
    title: { de: Um welche Begutachtung geht es?, en: Which assessment is this about? }
    help: { de: Eines der beiden Daten genügt., en: One of the two dates is enough. }
    fields:
      - name: visitOn
        kind: date
        dateRange: past
        notBefore: birthDate
        isOptional: true
        label: { de: Tag der Begutachtung, en: Day of the assessor's visit }
      - name: noticeOn
        kind: date
        dateRange: past
        notBefore: visitOn
        isOptional: true
        label: { de: Datum des Bescheids, en: Date of the notice }
        help: { de: Steht oben rechts auf dem Bescheid, en: At the top right of the notice }

advice: [sign, mail]

englishSummary: You ask for the assessor’s full report, with the rating of every criterion.
subject: Bitte um Übersendung des Gutachtens
body:
  - >-
    ich bitte Sie{% include "onBehalf" %} um das vollständige Gutachten zur
    {% if visitOn %}Begutachtung vom {{ visitOn | date }}{% else %}letzten Begutachtung{% endif %}
    {%- if noticeOn %}, das Ihrer Entscheidung vom {{ noticeOn | date }} zugrunde liegt{% endif %}
    {%- if insuranceType == "statutory" %} (§ 18c Abs. 2 SGB XI, § 25 SGB X){% endif %}.
  - Bitte senden Sie es mir mit den Bewertungen aller einzelnen Kriterien möglichst bald zu.
