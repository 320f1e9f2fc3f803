code: home_adaptation_application
group: aids
position: 130
frame: insured_to_fund
icon: home
legalBasis: § 40 Abs. 4 SGB XI
reviewedOn: 2027-01-10
title: { de: Wohnung anpassen, en: Adapt the home }
summary: { de: "Zuschuss für Dusche, Rampe oder Treppenlift", en: "A grant for a shower, a ramp or a stairlift" }
requires: { careLevel: ["1", "2", "3", "4", "5"], livingSituation: [home] }

traps:
  - text:
      de: Stellen Sie den Antrag, bevor die Arbeiten beginnen. Über den Zuschuss entscheidet die Kasse nach Ermessen.
      en: Apply before the work starts. The grant is at the fund's discretion.
  - text:
      de: Alles, was jetzt nötig ist, gilt in der Regel als eine Maßnahme. Nennen Sie deshalb alle Umbauten auf einmal.
      en: Everything that is needed now usually counts as one measure. So name all the alterations at once.
  - text:
      de: In einer Mietwohnung brauchen Sie die Zustimmung der Vermieterin oder des Vermieters.
      en: In a rented home you need the landlord's consent.
  - text:
      de: Die Kasse hat ab Eingang {{number:aid_decision_weeks}} Wochen Zeit, mit Gutachten {{number:aid_expert_decision_weeks}}. Nennt sie nicht rechtzeitig schriftlich einen Grund für eine Verspätung, gilt der Antrag als genehmigt.
      en: From receipt the fund has {{number:aid_decision_weeks}} weeks, or {{number:aid_expert_decision_weeks}} with an expert opinion. Unless it gives a written reason for a delay in time, the application counts as approved.

steps:
  - id: measure
    title: { de: Was soll umgebaut werden?, en: What is to be altered? }
    fields:
      - name: measure
        kind: long_text
        label: { de: Umbau, en: Alteration }
        help: { de: Zum Beispiel „Bodengleiche Dusche statt Badewanne“, en: For example “Bodengleiche Dusche statt Badewanne” }
      - name: measureReason
        kind: long_text
        isHealthData: true
        label: { de: Was geht heute nicht?, en: What is not possible today? }
        help:
          de: Beschreiben Sie das Hindernis und wie der Umbau die Pflege erleichtert.
          en: Describe the barrier and how the alteration will ease care.
      - name: costCents
        kind: euro
        minimum: 1
        label: { de: Voraussichtliche Kosten, en: Expected cost }
        help: { de: Endbetrag im Kostenvoranschlag, en: The total in the quote }
  - id: dwelling
    title: { de: Wie ist die Wohnsituation?, en: What kind of home is it? }
    fields:
      - name: tenure
        kind: choice
        label: { de: Miete oder Eigentum, en: Rented or owned }
        options:
          - { value: tenant, label: { de: Gemietet, en: Rented } }
          - { value: owner, label: { de: Eigentum, en: Owned } }
      - name: otherResidentCount
        kind: number
        maximum: 20
        isOptional: true
        label: { de: Weitere Bewohner mit Pflegegrad, en: Other residents with a care level }
        help: { de: Für sie kann es je einen eigenen Zuschuss geben., en: Each of them may get a grant of their own. }
      - name: hasEarlierGrant
        kind: yes_no
        label: { de: Gab es schon einmal einen Zuschuss?, en: Has there been a grant before? }
      - name: enclosures
        kind: multiple_choice
        isOptional: true
        label: { de: Was legen Sie außer dem Kostenvoranschlag bei?, en: What will you enclose besides the quote? }
        options:
          - { value: photos, label: { de: Fotos oder Grundriss, en: Photos or a floor plan } }
          - { value: landlord_consent, label: { de: Zustimmung der Vermieterseite, en: The landlord's consent } }
  - bank

enclosures:
  - label: { de: Kostenvoranschlag, en: The quote }

advice: [sign, registeredMail, keepCopies]

englishSummary: You apply for a grant for the work that you described, and ask for a decision within the legal time limit.
subject: Antrag auf einen Zuschuss zur Verbesserung des Wohnumfelds
body:
  - >-
    hiermit beantrage ich{% include "onBehalf" %} einen Zuschuss nach § 40 Abs. 4 SGB XI für die
    {{ "gemietete" if tenure == "tenant" else "eigene" }} Wohnung {{ insuredStreet }}, {{ insuredPostcode }}
    {{ insuredCity }}.
  - "Geplante Maßnahme: {{ measure }}"
  - "Zur Begründung: {{ measureReason }}"
  - >-
    Die Kosten betragen voraussichtlich {{ costCents | euro }}.
    {% if otherResidentCount %}In der Wohnung {{ "lebt" if otherResidentCount == 1 else "leben" }} außerdem
    {{ otherResidentCount | count("Person", "Personen") }} mit Pflegegrad.{% endif %}
    {% if hasEarlierGrant %}Für eine frühere Maßnahme wurde bereits ein Zuschuss gezahlt.
    {% else %}Ein Zuschuss wurde bisher nicht gezahlt.{% endif %}
  - >-
    Bitte entscheiden Sie innerhalb der Frist des § 40 Abs. 7 SGB XI. {% include "bankAccount" %}
