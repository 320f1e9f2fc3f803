code: benefit_type_change
group: money
position: 100
frame: insured_to_fund
icon: switch
legalBasis: §§ 36 bis 38 SGB XI
reviewedOn: 2027-01-10
title: { de: Leistung wechseln, en: Switch the benefit }
summary: { de: "Pflegegeld, Pflegedienst oder beides", en: "Care allowance, care service or both" }
requires: { careLevel: ["2", "3", "4", "5"], livingSituation: [home] }

traps:
  - text:
      de: Schreiben Sie vor dem Monat, in dem der Wechsel gelten soll.
      en: Write before the month in which the switch should apply.
  - text:
      de: Ein festes Verhältnis von Pflegedienst und Pflegegeld bindet für {{number:combination_binding_months}} Monate.
      en: A fixed ratio of care service and care allowance is binding for {{number:combination_binding_months}} months.
  - text:
      de: Mit einem Pflegedienst sinken die Rentenbeiträge für die Pflegeperson. Zum Pflegegeld gehört ein regelmäßiger Beratungsbesuch.
      en: With a care service, the caregiver's pension contributions go down. The care allowance comes with a regular advice visit.

steps:
  - id: currentBenefit
    title: { de: Was zahlt die Kasse bisher?, en: What does the fund pay now? }
    fields:
      - name: currentBenefitType
        kind: choice
        label: { de: Bisherige Leistung, en: Current benefit }
        options: &benefitTypes
          - value: care_allowance
            label: { de: Pflegegeld, en: Care allowance }
            help: { de: Familie oder Freunde pflegen, en: Family or friends give the care }
          - value: home_care_in_kind
            label: { de: Pflegesachleistung, en: Benefits in kind }
            help: { de: Ein Pflegedienst rechnet mit der Kasse ab, en: A care service bills the fund }
          - value: combination_benefit
            label: { de: Kombinationsleistung, en: Combined benefit }
            help: { de: Pflegedienst und ein Teil des Pflegegelds, en: A care service and part of the allowance }
  - id: newBenefit
    title: { de: Was soll künftig gelten?, en: What should apply from now on? }
    fields:
      - name: newBenefitType
        kind: choice
        label: { de: Neue Leistung, en: New benefit }
        options: *benefitTypes
      - name: startDate
        kind: date
        notBefore: birthDate
        label: { de: Ab wann?, en: From when? }
        help: { de: Am besten der Erste eines Monats, en: Ideally the first of a month }
  - id: careService
    when: { newBenefitType: [home_care_in_kind, combination_benefit] }
    title: { de: Welcher Pflegedienst kommt?, en: Which care service will come? }
    fields:
      - name: careServiceName
        kind: text
        isOptional: true
        label: { de: Name und Ort des Pflegedienstes, en: Name and town of the care service }
      - name: inKindPercent
        kind: number
        minimum: 1
        maximum: 99
        isOptional: true
        when: { newBenefitType: [combination_benefit] }
        label: { de: Fester Anteil des Pflegedienstes in Prozent, en: Fixed share of the care service in percent }
        help:
          de: Leer lassen, wenn die Kasse jeden Monat nach den tatsächlichen Kosten abrechnen soll
          en: Leave empty if the fund should settle each month by the actual costs
      - name: enclosures
        kind: multiple_choice
        isOptional: true
        label: { de: Was legen Sie bei?, en: What will you enclose? }
        options:
          - { value: care_contract, label: { de: Pflegevertrag (Kopie), en: Care contract (copy) } }
  - { include: bank, when: { newBenefitType: [care_allowance, combination_benefit] } }

advice: [sign, mail]

englishSummary: You apply to switch to the type of benefit that you chose, and ask for written confirmation.
subject: Umstellung auf {{ labels.newBenefitType }} ab {{ startDate | date }}
body:
  - >-
    hiermit beantrage ich{% include "onBehalf" %} ab dem {{ startDate | date }} {{ labels.newBenefitType }}
    (§ {{ {"home_care_in_kind": 36, "care_allowance": 37, "combination_benefit": 38}[newBenefitType] }} SGB XI).
    Bisher zahlen Sie {{ labels.currentBenefitType }}.
  - >-
    {% if careServiceName %}Beauftragter Pflegedienst: {{ careServiceName }}.{% endif %}
    {% if inKindPercent %}Die Pflegesachleistung soll zu {{ inKindPercent }} Prozent und das Pflegegeld zu
    {{ 100 - inKindPercent }} Prozent in Anspruch genommen werden.
    {% elif newBenefitType == "combination_benefit" %}Bitte berechnen Sie das anteilige Pflegegeld jeden Monat
    nach der tatsächlich genutzten Pflegesachleistung.{% endif %}
  - '{% if newBenefitType != "home_care_in_kind" %}{% include "bankAccount" %}{% endif %}'
  - Bitte bestätigen Sie mir die Umstellung schriftlich.
