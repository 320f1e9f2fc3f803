code: consumable_aids_application
group: aids
position: 140
frame: insured_to_fund
icon: consumables
legalBasis: § 40 Abs. 2 SGB XI
reviewedOn: 2027-01-10
title: { de: Verbrauchsmittel, en: Consumable aids }
summary: { de: "Handschuhe, Desinfektion, Bettschutz", en: "Gloves, disinfectant, bed pads" }
requires: { careLevel: ["1", "2", "3", "4", "5"], livingSituation: [home] }
notApplicable:
  de: Seit 2027 zahlt die Pflegekasse Verbrauchsmittel nur noch für Kinder und junge Erwachsene und nur bei Pflege zu Hause.
  en: Since 2027 the care fund pays for consumables only for children and young adults, and only for care at home.

traps:
  - text:
      de: Seit 2027 gilt eine Altersgrenze. Sie steht unter „Leistungen“. Beenden Sie ein Abo rechtzeitig vorher.
      en: Since 2027 there is an age limit, shown under “Benefits”. End any subscription before it is reached.
  - text:
      de: Für Windeln und andere Inkontinenzhilfen fragen Sie die Krankenkasse.
      en: For nappies and other incontinence products, ask the health insurer.
  - text:
      de: Die Kasse hat ab Eingang {{number:aid_decision_weeks}} Wochen Zeit, mit Gutachten {{number:aid_expert_decision_weeks}}. Nennt sie nicht rechtzeitig schriftlich einen Grund für eine Verspätung, gilt der Antrag als genehmigt.
      en: From receipt the fund has {{number:aid_decision_weeks}} weeks, or {{number:aid_expert_decision_weeks}} with an expert opinion. Unless it gives a written reason for a delay in time, the application counts as approved.

steps:
  - id: products
    title: { de: Was wird regelmäßig gebraucht?, en: What is needed regularly? }
    fields:
      - name: products
        kind: multiple_choice
        label: { de: Produkte, en: Products }
        options:
          - { value: gloves, label: { de: Einmalhandschuhe, en: Disposable gloves } }
          - { value: disinfectant, label: { de: Desinfektionsmittel, en: Disinfectant } }
          - { value: bed_pads, label: { de: Bettschutzeinlagen zum Einmalgebrauch, en: Disposable bed pads } }
          - { value: masks, label: { de: Schutzmasken, en: Masks } }
          - { value: aprons, label: { de: Schutzschürzen, en: Aprons } }
  - id: supply
    title: { de: Woher kommen die Sachen?, en: Where will they come from? }
    fields:
      - name: supplyMode
        kind: choice
        label: { de: Bezug, en: Supply }
        options:
          - value: supplier
            label: { de: Von Apotheke oder Sanitätshaus, en: From a pharmacy or supplier }
            help: { de: Der Anbieter rechnet mit der Kasse ab., en: The supplier bills the fund. }
          - value: reimbursement
            label: { de: Ich kaufe sie selbst, en: I buy them myself }
            help: { de: Die Kasse erstattet gegen Beleg., en: The fund refunds against receipts. }
      - name: supplierName
        kind: text
        when: { supplyMode: [supplier] }
        label: { de: Name des Anbieters, en: Name of the supplier }
      - name: enclosures
        kind: multiple_choice
        isOptional: true
        when: { supplyMode: [reimbursement] }
        label: { de: Was legen Sie bei?, en: What will you enclose? }
        options:
          - { value: receipts, label: { de: Kaufbelege, en: Receipts } }
  - { include: bank, when: { supplyMode: [reimbursement] } }

advice: [sign, registeredMail]

englishSummary: You apply for a regular supply of the products that you chose, for care at home.
subject: Antrag auf zum Verbrauch bestimmte Pflegehilfsmittel
body:
  - >-
    hiermit beantrage ich{% include "onBehalf" %} die laufende Versorgung mit zum Verbrauch bestimmten
    Pflegehilfsmitteln (§ 40 Abs. 1 und 2 SGB XI). Die versicherte Person ist am {{ birthDate | date }} geboren
    und wird zu Hause gepflegt. Benötigt werden: {{ labels.products | join(", ") }}.
  - >-
    {% if supplyMode == "supplier" %}Die Lieferung und Abrechnung übernimmt {{ supplierName }}.
    {% else %}Ich bitte um Erstattung der Kosten gegen Beleg. {% include "bankAccount" %}{% endif %}
  - Bitte entscheiden Sie innerhalb der Frist des § 40 Abs. 7 SGB XI.
