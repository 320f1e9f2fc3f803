code: assignment_notice
group: authority
position: 180
frame: insured_to_fund
icon: assignment
legalBasis: § 35b SGB XI
reviewedOn: 2027-01-10
title: { de: Abtretung anzeigen, en: Notice of assignment }
summary: { de: Damit ein Anbieter direkt abrechnen kann, en: So that a provider can bill the fund directly }
requires: { careLevel: ["1", "2", "3", "4", "5"], livingSituation: [home] }

traps:
  - text:
      de: Seit 2027 wirkt eine Abtretung erst, wenn die versicherte Person sie der Kasse anzeigt. Schreiben Sie, bevor der Anbieter abrechnet.
      en: Since 2027 an assignment takes effect only once the insured person notifies the fund. Write before the provider sends its bill.
  - text:
      de: Treten Sie nur den Betrag ab, den der Anbieter wirklich braucht. Er fehlt Ihnen sonst für andere Hilfen.
      en: Assign only the amount that the provider really needs. The rest then stays available for other help.

steps:
  - id: assignee
    glossaryCode: assignment
    title: { de: Wer soll direkt abrechnen?, en: Who should bill directly? }
    help: { de: Die Angaben stehen in der Abtretungserklärung des Anbieters., en: The details are in the provider's assignment form. }
    fields:
      - { name: assigneeName, kind: text, label: { de: Name des Anbieters, en: Name of the provider } }
      - { name: assigneeAddress, kind: text, label: { de: Anschrift, en: Address } }
  - id: claim
    title: { de: Um welche Leistung geht es?, en: Which benefit is this about? }
    fields:
      - name: assignedBenefit
        kind: choice
        label: { de: Leistung, en: Benefit }
        options:
          - { value: relief_amount, label: { de: Entlastungsbetrag, en: Relief amount } }
          - { value: substitute_care, label: { de: Verhinderungspflege, en: Substitute care } }
          - { value: home_adaptation, label: { de: Zuschuss zur Wohnungsanpassung, en: Home adaptation grant } }
          - { value: digital_care_application, label: { de: Digitale Pflegeanwendung, en: Digital care application } }
      - { name: assignedCents, kind: euro, minimum: 1, label: { de: Abgetretener Betrag, en: Assigned amount } }
      - name: assignedPeriod
        kind: text
        isOptional: true
        label: { de: Zeitraum, en: Period }
        help: { de: Zum Beispiel „Januar bis März 2027“, en: For example “Januar bis März 2027” }

advice: [sign, mail]

englishSummary: You tell the fund that this claim has been assigned to the provider, and ask to be told of each payment.
subject: Anzeige einer Abtretung nach § 35b SGB XI
body:
  - >-
    hiermit zeige ich Ihnen{% include "onBehalf" %} an, dass folgender Anspruch abgetreten wurde:
  - style: bullet
    text: >-
      Anspruch: {{ labels.assignedBenefit }} (§ {{ {"relief_amount": "45b", "substitute_care": "39b",
      "home_adaptation": "40 Abs. 4", "digital_care_application": "40a"}[assignedBenefit] }} SGB XI)
  - { style: bullet, text: "Höhe: {{ assignedCents | euro }}" }
  - { style: bullet, text: "{% if assignedPeriod %}Zeitraum: {{ assignedPeriod }}{% endif %}" }
  - { style: bullet, text: "Abgetreten an: {{ assigneeName }}, {{ assigneeAddress }}" }
  - Bitte bestätigen Sie mir den Eingang dieser Anzeige und informieren Sie mich über jede Zahlung an den Anbieter.
