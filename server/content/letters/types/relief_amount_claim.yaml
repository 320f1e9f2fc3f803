code: relief_amount_claim
group: money
position: 70
frame: insured_to_fund
icon: receipt
legalBasis: § 45b SGB XI
reviewedOn: 2027-01-10
title: { de: Entlastungsbetrag, en: Relief amount }
summary: { de: Rechnungen für Hilfe im Alltag einreichen, en: Send in invoices for everyday help (Entlastungsbetrag) }
requires: { careLevel: ["1", "2", "3", "4", "5"], livingSituation: [home] }
careLevelOneHeldOn: 2026-12-31
suggestedWhen: { careLevel: ["1", "2", "3", "4", "5"] }

traps:
  - text:
      de: Die Kasse erstattet nur Rechnungen von zugelassenen oder anerkannten Anbietern. Auf der Rechnung muss die Art der Leistung stehen.
      en: The fund refunds only invoices from approved or recognised providers. The invoice must name the type of service.
  - text:
      de: Der Betrag gilt je Kalendervierteljahr. Reichen Sie Rechnungen zügig ein, und rechnen Sie nicht damit, dass ein Rest übertragen wird.
      en: The amount is per calendar quarter. Send invoices promptly, and don't count on the remainder being carried over.
  - when: { careLevel: ["1"] }
    text:
      de: Mit Pflegegrad 1 gibt es den Betrag nur, wenn der Pflegegrad schon am 31. Dezember 2026 bestand.
      en: With care level 1 the amount is paid only if the level was already held on 31 December 2026.

steps:
  - id: receipts
    title: { de: Welche Rechnungen reichen Sie ein?, en: Which invoices are you sending in? }
    fields:
      - name: receipts
        kind: list
        label: { de: Rechnung, en: Invoice }
        addLabel: { de: Rechnung hinzufügen, en: Add an invoice }
        fields:
          - { name: expenseId, kind: reference, isOptional: true, label: { de: Ausgabe, en: Expense } }
          - { name: provider, kind: text, label: { de: Anbieter, en: Provider } }
          - name: serviceDate
            kind: date
            dateRange: past
            label: { de: Tag der Leistung, en: Day of the service }
            help: { de: Nicht das Datum der Rechnung, en: Not the date of the invoice }
          - { name: amountCents, kind: euro, minimum: 1, label: { de: Betrag, en: Amount } }
          - name: serviceType
            kind: choice
            label: { de: Art der Leistung, en: Type of service }
            options:
              - { value: everyday_support, label: { de: Unterstützung im Alltag, en: Everyday support } }
              - { value: home_care_service, label: { de: Ambulanter Pflegedienst, en: Home care service } }
              - { value: day_night_care, label: { de: Tages- oder Nachtpflege, en: Day or night care } }
              - { value: short_term_care, label: { de: Kurzzeitpflege, en: Short-term care } }
  - id: conversion
    glossaryCode: in_kind_conversion
    when: { careLevel: ["2", "3", "4", "5"] }
    title: { de: "Und wenn der Betrag nicht reicht?", en: And if the amount is not enough? }
    help:
      de: Für anerkannte Unterstützung im Alltag kann die Kasse einen Teil des Geldes nehmen, das für einen Pflegedienst gedacht ist (Umwandlung). Das Pflegegeld sinkt dann.
      en: For recognised everyday support, the fund can use part of the money meant for a care service (Umwandlung). The care allowance then goes down.
    fields:
      - name: shouldConvertExcess
        kind: yes_no
        label: { de: Soll die Kasse den Rest umwandeln?, en: Should the fund convert the rest? }
  - bank

enclosures:
  - label: { de: Rechnungen mit Angabe der Leistungsart, en: Invoices that name the type of service }

advice: [sign, mail, keepCopies]

englishSummary: You ask the fund to refund the listed invoices from the relief amount, and to tell you how much is left.
subject: Erstattung aus dem Entlastungsbetrag, {{ receipts | map(attribute="serviceDate") | sort | map("quarter") | unique | join(", ") }}
body:
  - >-
    hiermit beantrage ich{% include "onBehalf" %} die Erstattung folgender Kosten aus dem Entlastungsbetrag
    (§ 45b{% if careLevel == "1" %} in Verbindung mit § 144 Abs. 8{% endif %} SGB XI):
  - forEach: receipts
    blocks:
      - style: bullet
        text: "{{ item.serviceDate | date }}, {{ item.provider }}, {{ item.labels.serviceType }}: {{ item.amountCents | euro }}"
  - >-
    Die Summe beträgt {{ receipts | sum(attribute="amountCents") | euro }}. {% include "bankAccount" %}
  - >-
    {% if shouldConvertExcess %}Soweit der Entlastungsbetrag nicht ausreicht, erstatten Sie die Kosten
    anerkannter Unterstützung im Alltag bitte aus dem Umwandlungsanspruch (§ 45a Abs. 6 SGB XI).
    {% elif shouldConvertExcess is false %}Eine Umwandlung von Pflegesachleistungen wünsche ich nicht.{% endif %}
    Bitte teilen Sie mir mit, welcher Betrag danach noch zur Verfügung steht.
