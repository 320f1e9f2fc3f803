code: benefit_statement_request
group: money
position: 110
frame: insured_to_fund
icon: statement
legalBasis: § 108 SGB XI
reviewedOn: 2027-01-10
title: { de: Leistungsübersicht, en: Statement of benefits }
summary: { de: "Erfahren, wie viel Geld noch übrig ist", en: Find out how much money is left }
requires: { careLevel: ["1", "2", "3", "4", "5"] }

traps:
  - text:
      de: Nur die Kasse weiß sicher, was schon abgerechnet ist. Ihre Übersicht ist die verlässliche Quelle für Restbeträge.
      en: Only the fund knows for sure what has been billed. Its statement is the reliable source for what is left.
  - validTo: 2027-07-01
    text:
      de: Ob ein Rest des Entlastungsbetrags aus 2026 noch genutzt werden kann, ist offen. Fragen Sie am besten gleich mit.
      en: Whether what is left of the 2026 relief amount can still be used is an open question. It is best to ask about it too.

steps:
  - id: statement
    title: { de: Was möchten Sie wissen?, en: What would you like to know? }
    fields:
      - name: statementStartsOn
        kind: date
        dateRange: past
        notBefore: birthDate
        isOptional: true
        label: { de: Übersicht ab, en: Statement from }
        help: { de: Leer lassen für die letzten 18 Monate, en: Leave empty for the last 18 months }
      - name: shouldRepeatStatement
        kind: yes_no
        label: { de: Künftig jedes halbe Jahr eine Übersicht?, en: A statement every half-year from now on? }
      - name: shouldAskAboutRest
        kind: yes_no
        label: { de: Nach dem Entlastungsbetrag aus 2026 fragen?, en: Ask about the relief amount from 2026? }

advice: [sign, mail]

englishSummary: You ask for a statement of the benefits used so far and of the amounts that are left.
subject: Bitte um eine Übersicht über die in Anspruch genommenen Leistungen
body:
  - >-
    ich bitte Sie{% include "onBehalf" %} um eine Übersicht über die Leistungen, die
    {% if statementStartsOn %}seit dem {{ statementStartsOn | date }}{% else %}in den letzten 18 Monaten{% endif %}
    in Anspruch genommen wurden, und über deren Kosten
    {%- if insuranceType == "statutory" %} (§ 108 Abs. 1 SGB XI){% endif %}. Bitte nennen Sie auch die Beträge,
    die zurzeit noch zur Verfügung stehen.
  - >-
    {% if shouldAskAboutRest %}Bitte teilen Sie mir außerdem schriftlich mit, ob aus dem Jahr 2026 ein Rest des
    Entlastungsbetrags besteht und bis wann er genutzt werden kann.{% endif %}
  - "{% if shouldRepeatStatement %}Bitte senden Sie mir die Übersicht künftig jedes Kalenderhalbjahr zu.{% endif %}"
