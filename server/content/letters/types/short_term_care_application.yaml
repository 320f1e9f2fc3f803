code: short_term_care_application
group: money
position: 90
frame: insured_to_fund
icon: bed
legalBasis: §§ 39, 42 SGB XI
reviewedOn: 2027-01-10
title: { de: Kurzzeitpflege, en: Short-term care }
summary: { de: Für einige Tage oder Wochen ins Pflegeheim, en: A few days or weeks in a care home (Kurzzeitpflege) }
requires: { careLevel: ["2", "3", "4", "5"], livingSituation: [home] }

traps:
  - text:
      de: Stellen Sie den Antrag möglichst vor dem Aufenthalt.
      en: Apply before the stay if you can.
  - text:
      de: Die Kasse zahlt nur die Pflegekosten. Unterkunft, Essen und Investitionskosten zahlen Sie selbst. Fragen Sie, ob der Entlastungsbetrag dafür genutzt werden kann.
      en: The fund pays only the care costs. Board, lodging and investment costs are yours. Ask whether the relief amount can be used for them.
  - text:
      de: Das Pflegegeld wird in dieser Zeit halbiert. Der Jahresbetrag kann lange vor Ablauf der möglichen {{number:short_term_care_max_weeks}} Wochen aufgebraucht sein.
      en: The care allowance is halved during the stay. The yearly budget can run out long before the possible {{number:short_term_care_max_weeks}} weeks.

steps:
  - id: stay
    title: { de: Wann ist der Aufenthalt?, en: When is the stay? }
    fields:
      - { name: startDate, kind: date, notBefore: birthDate, label: { de: Erster Tag, en: First day } }
      - { name: endDate, kind: date, notBefore: startDate, label: { de: Letzter Tag, en: Last day } }
      - name: stayReason
        kind: choice
        label: { de: Grund, en: Reason }
        options:
          - { value: after_hospital, isHealthData: true, label: { de: Nach dem Krankenhaus, en: After hospital } }
          - { value: acute_situation, label: { de: Eine akute Situation zu Hause, en: An acute situation at home } }
          - { value: care_gap, label: { de: Die Pflege zu Hause fällt eine Zeit lang aus, en: Care at home is unavailable for a while } }
  - id: facility
    title: { de: In welcher Einrichtung?, en: In which facility? }
    fields:
      - { name: facilityName, kind: text, label: { de: Name der Einrichtung, en: Name of the facility } }
      - name: facilityAddress
        kind: text
        label: { de: Anschrift, en: Address }
        help: { de: Steht im Angebot der Einrichtung, en: In the facility's offer }
      - name: usedBudgetCents
        kind: euro
        isOptional: true
        label: { de: In diesem Jahr schon genutzt, en: Already used this year }
        help: { de: Kurzzeitpflege und Verhinderungspflege zusammen, en: Short-term care and substitute care together }
      - name: enclosures
        kind: multiple_choice
        isOptional: true
        label: { de: Was legen Sie bei?, en: What will you enclose? }
        options:
          - { value: offer, label: { de: Angebot der Einrichtung, en: The facility's offer } }
          - { value: hospital_letter, label: { de: Entlassungsbrief des Krankenhauses, en: The hospital's discharge letter } }

advice: [sign, mail]

englishSummary: You apply for short-term care on these dates, and ask the fund to confirm the costs and the remaining budget.
subject: Antrag auf Kurzzeitpflege vom {{ startDate | date }} bis {{ endDate | date }}
body:
  - >-
    hiermit beantrage ich{% include "onBehalf" %} Kurzzeitpflege (§§ 39, 42 SGB XI) vom {{ startDate | date }}
    bis {{ endDate | date }} in dieser Einrichtung: {{ facilityName }}, {{ facilityAddress }}.
  - >-
    {% if stayReason == "after_hospital" %}Sie ist im Anschluss an eine stationäre Behandlung nötig.
    {% elif stayReason == "acute_situation" %}Sie ist wegen einer akuten Situation nötig, in der die Pflege zu
    Hause nicht ausreicht.{% else %}Sie überbrückt eine Zeit, in der die Pflege zu Hause nicht möglich ist.{% endif %}
    {% if usedBudgetCents %}Nach meinen Unterlagen wurden in diesem Jahr {{ usedBudgetCents | euro }} des
    Überbrückungsbetrags genutzt.{% endif %}
  - >-
    Bitte bestätigen Sie die Kostenübernahme schriftlich und teilen Sie mir mit, welcher Betrag noch zur
    Verfügung steht.
