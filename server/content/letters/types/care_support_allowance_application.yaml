code: care_support_allowance_application
group: work
position: 160
frame: caregiver_to_fund
icon: money
legalBasis: § 44a Abs. 3 SGB XI
reviewedOn: 2027-01-10
title: { de: Lohnersatz, en: Replacement pay }
summary: { de: Pflegeunterstützungsgeld für freie Tage, en: Care support allowance for days off (Pflegeunterstützungsgeld) }
requires: { profileFor: [relative] }

traps:
  - text:
      de: Stellen Sie den Antrag sofort. Die Bescheinigungen können folgen.
      en: Apply at once. The certificates can follow.
  - text:
      de: Diesen Antrag stellen Sie selbst, aber bei der Pflegekasse der Person, die Pflege braucht.
      en: You make this application yourself, but to the care fund of the person who needs care.
  - text:
      de: Es gibt {{number:care_support_allowance_days}} Arbeitstage im Jahr für alle Angehörigen zusammen.
      en: There are {{number:care_support_allowance_days}} working days a year for all relatives together.

steps:
  - leave
  - id: allowance
    title: { de: Was braucht die Kasse noch?, en: What else does the fund need? }
    fields:
      - name: otherRelativesDayCount
        kind: number
        maximum: 9
        isOptional: true
        label: { de: "Tage, die andere Angehörige genutzt haben", en: Days that other relatives have used }
        help: { de: In diesem Kalenderjahr, en: In this calendar year }
      - name: caregiverIban
        kind: iban
        isRemembered: true
        label: { de: Ihre eigene IBAN, en: Your own IBAN }
        help: { de: Steht auf Ihrer Bankkarte, en: On your bank card }
      - name: enclosures
        kind: multiple_choice
        isOptional: true
        label: { de: Was legen Sie schon bei?, en: What can you enclose already? }
        options:
          - value: certificate
            label: { de: Bescheinigung der Arztpraxis oder Pflegefachperson, en: Certificate from a doctor or nurse }
          - { value: pay_statement, label: { de: Entgeltbescheinigung des Arbeitgebers, en: The employer's pay statement } }

advice: [sign, registeredMail]

englishSummary: You declare that an acute care situation keeps you from work, and apply for replacement pay for those days.
subject: Antrag auf Pflegeunterstützungsgeld
body:
  - >-
    hiermit beantrage ich Pflegeunterstützungsgeld (§ 44a Abs. 3 SGB XI) für
    {{ leaveDayCount | count("Arbeitstag", "Arbeitstage") }} ab dem {{ leaveStartsOn | date }}. Grund ist eine
    akute Pflegesituation bei {{ insuredName }} ({{ labels.kinship }}), in der ich die Pflege organisieren oder
    selbst sicherstellen muss.
  - >-
    Mein Arbeitgeber ist {{ employerName }}, {{ employerStreet }}, {{ employerPostcode }} {{ employerCity }}.
    {% if otherRelativesDayCount %}Andere Angehörige haben in diesem Jahr
    {{ otherRelativesDayCount | count("Arbeitstag", "Arbeitstage") }} in Anspruch genommen.
    {% elif otherRelativesDayCount == 0 %}Andere Angehörige haben in diesem Jahr keine Tage in Anspruch genommen.{% endif %}
  - >-
    {% if "certificate" not in enclosures %}Die Bescheinigung über die Pflegesituation reiche ich nach.{% endif %}
    {% if "pay_statement" not in enclosures %}Die Entgeltbescheinigung reiche ich nach.{% endif %}
  - Bitte überweisen Sie auf mein Konto {{ caregiverIban | iban }}.
