code: substitute_care_claim
group: money
position: 80
frame: insured_to_fund
icon: substitute
legalBasis: § 39b SGB XI
reviewedOn: 2027-01-10
title: { de: Verhinderungspflege, en: Substitute care }
summary: { de: Kosten einer Vertretung zurückholen, en: Claim back the cost of substitute care (Verhinderungspflege) }
requires: { careLevel: ["2", "3", "4", "5"], livingSituation: [home] }
calculation: substitute_care_deadline

traps:
  - text:
      de: Reichen Sie die Belege bis zum Ende des Jahres ein, das auf die Vertretung folgt.
      en: Send in the receipts by the end of the year after the substitute care.
  - text:
      de: Seit 2027 hängt der Höchstbetrag vom Pflegegrad ab. Das Geld kommt aus demselben Jahresbetrag wie die Kurzzeitpflege.
      en: Since 2027 the ceiling depends on the care level. The money comes from the same yearly budget as short-term care.
  - text:
      de: Vertreten nahe Verwandte oder Menschen aus demselben Haushalt, zahlt die Kasse weniger. Belegte Auslagen wie Fahrtkosten können dazukommen.
      en: If close relatives or people from the same household stand in, the fund pays less. Proven expenses such as travel can be added.

steps:
  - id: absence
    title: { de: Wer konnte nicht pflegen?, en: Who was unable to give care? }
    fields:
      - name: absentCaregiverName
        kind: name
        isRemembered: true
        label: { de: Name der Pflegeperson, en: Name of the caregiver }
      - name: absenceReason
        kind: choice
        label: { de: Grund, en: Reason }
        options:
          - { value: holiday, label: { de: Urlaub, en: Holiday } }
          - { value: illness, isHealthData: true, label: { de: Krankheit, en: Illness } }
          - { value: other, label: { de: Ein anderer Grund, en: Another reason } }
  - id: substitute
    title: { de: Wer hat die Pflege übernommen?, en: Who stood in? }
    fields:
      - name: substituteName
        kind: text
        label: { de: Name der Person oder des Dienstes, en: Name of the person or service }
      - name: substituteAddress
        kind: text
        label: { de: Anschrift, en: Address }
        help: { de: Steht auf der Rechnung oder Quittung, en: On the invoice or receipt }
      - name: substituteKind
        kind: choice
        label: { de: Was trifft zu?, en: Which applies? }
        options:
          - value: professional
            label: { de: Pflegt beruflich, en: Gives care professionally }
            help: { de: Zum Beispiel ein Pflegedienst, en: For example a care service }
          - value: close_relative
            label: { de: Nah verwandt oder verschwägert, en: A close relative or in-law }
            help: { de: "Eltern, Kinder, Großeltern, Enkel, Geschwister", en: "Parents, children, grandparents, grandchildren, siblings" }
          - value: household_member
            label: { de: Lebt im selben Haushalt, en: Lives in the same household }
          - value: other_private
            label: { de: Eine andere Privatperson, en: Another private person }
            help: { de: Zum Beispiel aus der Nachbarschaft, en: For example a neighbour }
  - id: periods
    title: { de: "Wann war das, und was hat es gekostet?", en: "When was it, and what did it cost?" }
    fields:
      - name: periods
        kind: list
        label: { de: Zeitraum, en: Period }
        addLabel: { de: Zeitraum hinzufügen, en: Add a period }
        fields:
          - { name: expenseId, kind: reference, isOptional: true, label: { de: Ausgabe, en: Expense } }
          - { name: startDate, kind: date, dateRange: past, label: { de: Erster Tag, en: First day } }
          - { name: endDate, kind: date, dateRange: past, notBefore: startDate, label: { de: Letzter Tag, en: Last day } }
          - name: hoursPerDay
            kind: decimal
            minimum: 0.25
            maximum: 24
            label: { de: Stunden am Tag, en: Hours a day }
            help: { de: So lange war die Pflegeperson weg. Ganze Tage sind 24., en: How long the caregiver was away. Whole days are 24. }
          - { name: amountCents, kind: euro, minimum: 1, label: { de: Kosten, en: Cost } }
      - name: extraExpensesCents
        kind: euro
        isOptional: true
        when: { substituteKind: [close_relative, household_member] }
        label: { de: Zusätzliche Auslagen, en: Additional expenses }
        help: { de: "Fahrtkosten oder Verdienstausfall, mit Beleg", en: "Travel or lost earnings, with proof" }
  - bank

enclosures:
  - label: { de: Nachweise über die Kosten, en: Proof of the costs }

advice: [sign, mail, keepCopies]

englishSummary: You declare who stood in for the caregiver and when, and ask for a refund and the remaining budget.
subject: Antrag auf Erstattung der Kosten einer Verhinderungspflege
body:
  - >-
    hiermit beantrage ich{% include "onBehalf" %} die Erstattung der Kosten einer Verhinderungspflege
    ({% if periods | map(attribute="startDate") | min < "2027-01-01" %}§ 39 SGB XI in der bis 2026 geltenden
    Fassung, seit 2027 {% endif %}§ 39b SGB XI). Die Pflegeperson {{ absentCaregiverName }} war
    {{ {"holiday": "wegen Urlaubs", "illness": "wegen Krankheit", "other": "aus persönlichen Gründen"}[absenceReason] }}
    an der Pflege gehindert.
  - >-
    Die Pflege übernahm {{ substituteName }}, {{ substituteAddress }}.
    {% if substituteKind == "professional" %}Die Ersatzpflege wurde erwerbsmäßig erbracht.
    {% elif substituteKind == "close_relative" %}Die Ersatzpflegeperson pflegt nicht erwerbsmäßig und ist mit
    der versicherten Person bis zum zweiten Grad verwandt oder verschwägert.
    {% elif substituteKind == "household_member" %}Die Ersatzpflegeperson pflegt nicht erwerbsmäßig und lebt
    mit der versicherten Person in einem Haushalt.
    {% else %}Die Ersatzpflegeperson ist mit der versicherten Person nicht bis zum zweiten Grad verwandt oder
    verschwägert und lebt nicht in ihrem Haushalt.{% endif %}
  - forEach: periods
    blocks:
      - style: bullet
        text: >-
          {{ item.startDate | date }}{% if item.endDate != item.startDate %} bis {{ item.endDate | date }}{% endif %},
          {{ item.hoursPerDay | count("Stunde", "Stunden") }} am Tag: {{ item.amountCents | euro }}
  - style: bullet
    text: "{% if extraExpensesCents %}Nachgewiesene Auslagen: {{ extraExpensesCents | euro }}{% endif %}"
  - >-
    Die Kosten betragen insgesamt {{ (periods | sum(attribute="amountCents") + (extraExpensesCents or 0)) | euro }}.
    {% include "bankAccount" %}
  - Bitte teilen Sie mir auch mit, welcher Betrag in diesem Jahr noch zur Verfügung steht.
