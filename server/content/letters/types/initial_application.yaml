code: initial_application
group: application
position: 10
frame: insured_to_fund
icon: apply
legalBasis: § 33 SGB XI
reviewedOn: 2027-01-10
title: { de: Erstantrag, en: First application }
summary: { de: Pflegegrad und Leistungen beantragen, en: Apply for a care level and benefits }
requires: { careLevel: [none, applied] }
suggestedWhen: { careLevel: [none] }
calculation: month_end

traps:
  - text:
      de: Warten Sie nicht auf Unterlagen. Für den Anfang genügen der Antrag und die Angaben zur Person.
      en: Don't wait for documents. The request and the personal details are enough to begin with.
  - text:
      de: Besteht der Bedarf schon seit einem früheren Monat, zahlt die Kasse ab dem Ersten des Monats, in dem der Antrag eingeht. Ist er erst in diesem Monat entstanden, zählt jeder Tag.
      en: If the need began in an earlier month, the fund pays from the first of the month in which the application arrives. If it only began this month, every day counts.
  - validTo: 2027-05-01
    text:
      de: Bis 30. April 2027 ist die Entscheidungsfrist der Kasse ausgesetzt, außer in dringenden Fällen. Sagen Sie es deshalb, wenn es eilt.
      en: Until 30 April 2027 the fund's time limit is suspended, except in urgent cases. If yours is urgent, say so.

steps:
  - id: need
    title: { de: Seit wann ist Hilfe nötig?, en: When did help become necessary? }
    fields:
      - name: needStartedOn
        kind: date
        dateRange: past
        notBefore: birthDate
        isOptional: true
        label: { de: Hilfe nötig seit, en: Help needed since }
        help: { de: Ein ungefähres Datum genügt., en: An approximate date is enough. }
      - name: livingSituation
        kind: choice
        isRemembered: true
        label: { de: Wo findet die Pflege statt?, en: Where does the care take place? }
        options:
          - { value: home, label: { de: Zu Hause, en: At home } }
          - { value: facility, label: { de: Im Pflegeheim, en: In a care home } }
  - id: benefitType
    when: { livingSituation: [home] }
    title: { de: Wer soll zu Hause pflegen?, en: Who will give the care at home? }
    help: { de: Sie können das später ändern., en: You can change this later. }
    fields:
      - name: benefitType
        kind: choice
        label: { de: Art der Leistung, en: Type of benefit }
        options:
          - value: care_allowance
            label: { de: Familie oder Freunde, en: Family or friends }
            help: { de: Die Kasse zahlt Pflegegeld., en: The fund pays a care allowance (Pflegegeld). }
          - value: home_care_in_kind
            label: { de: Ein Pflegedienst, en: A care service }
            help: { de: Er rechnet mit der Kasse ab (Pflegesachleistung)., en: It bills the fund (Pflegesachleistung). }
          - value: combination_benefit
            label: { de: Beide zusammen, en: Both together }
            help: { de: Pflegedienst und ein Teil des Pflegegelds (Kombinationsleistung), en: A care service and part of the allowance (Kombinationsleistung) }
          - value: undecided
            label: { de: Das weiß ich noch nicht, en: I don't know yet }
  - id: caregivers
    when: { benefitType: [care_allowance, combination_benefit] }
    title: { de: Wer hilft regelmäßig?, en: Who helps regularly? }
    help:
      de: Wer regelmäßig pflegt, kann Rentenbeiträge von der Kasse bekommen. Sie können die Namen auch später nennen.
      en: The fund may pay pension contributions for someone who gives care regularly. You can also give the names later.
    fields:
      - name: caregivers
        kind: list
        isOptional: true
        label: { de: Pflegeperson, en: Caregiver }
        addLabel: { de: Pflegeperson hinzufügen, en: Add a caregiver }
        fields:
          - { name: name, kind: name, label: { de: Vor- und Nachname, en: First and last name } }
          - name: hoursPerWeek
            kind: number
            minimum: 1
            maximum: 168
            label: { de: Stunden pro Woche, en: Hours a week }
          - name: daysPerWeek
            kind: number
            minimum: 1
            maximum: 7
            label: { de: Tage pro Woche, en: Days a week }
  - id: contacts
    title: { de: Wen darf die Kasse ansprechen?, en: Who can the fund contact? }
    help: { de: Beides können Sie leer lassen., en: You can leave both empty. }
    fields:
      - name: visitContact
        kind: text
        isOptional: true
        isRemembered: true
        label: { de: Kontakt für den Begutachtungstermin, en: Contact for the assessor's visit }
        help:
          de: Name und Telefon der Person, die beim Besuch dabei sein soll
          en: Name and phone number of the person who should be there for the visit
      - name: doctor
        kind: text
        isOptional: true
        label: { de: Hausarztpraxis, en: Family doctor }
        help: { de: Name und Ort, en: Name and town }
  - urgency
  - { include: bank, when: { benefitType: [care_allowance, combination_benefit] } }

advice: [sign, registeredMail]

englishSummary: You apply for care benefits and an assessment, and ask for confirmation of receipt and a copy of the report.
subject: Antrag auf Leistungen der Pflegeversicherung
body:
  - >-
    hiermit beantrage ich{% include "onBehalf" %} Leistungen der Pflegeversicherung (§ 33 SGB XI). Bitte
    veranlassen Sie die Begutachtung zur Feststellung des Pflegegrads.
  - >-
    {% if needStartedOn %}Hilfe im Alltag ist seit dem {{ needStartedOn | date }} nötig. {% endif %}
    {% if livingSituation == "facility" %}Die Pflege findet in einem Pflegeheim statt. Ich beantrage
    Leistungen der vollstationären Pflege (§ 43 SGB XI).{% else %}Die Pflege findet zu Hause statt.{% endif %}
    {% if benefitType == "care_allowance" %}Ich beantrage Pflegegeld (§ 37 SGB XI).
    {% elif benefitType == "home_care_in_kind" %}Ich beantrage Pflegesachleistungen (§ 36 SGB XI).
    {% elif benefitType == "combination_benefit" %}Ich beantrage die Kombination von Pflegegeld und
    Pflegesachleistungen (§ 38 SGB XI).
    {% elif benefitType == "undecided" %}Die gewünschte Leistungsart teile ich Ihnen noch mit.{% endif %}
    {% if hasBeihilfe %}Es besteht Anspruch auf Beihilfe.{% endif %}
  - forEach: caregivers
    blocks:
      - style: bullet
        text: >-
          Pflegeperson: {{ item.name }}, {{ item.hoursPerWeek | count("Stunde", "Stunden") }} an
          {{ item.daysPerWeek | count("Tag", "Tagen") }} pro Woche
  - { style: bullet, text: "{% if doctor %}Hausarztpraxis: {{ doctor }}{% endif %}" }
  - { style: bullet, text: "{% if visitContact %}Kontakt für den Begutachtungstermin: {{ visitContact }}{% endif %}" }
  - '{% include "shortLimit" %} {% include "urgency" %}'
  - '{% if iban %}{% include "bankAccount" %}{% endif %}'
  - Bitte bestätigen Sie mir den Tag des Eingangs und senden Sie mit Ihrer Entscheidung das Gutachten.
