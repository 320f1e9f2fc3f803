code: technical_aid_application
group: aids
position: 120
frame: insured_to_fund
icon: aid
legalBasis: § 40 SGB XI
reviewedOn: 2027-01-10
title: { de: Hilfsmittel, en: Technical aid }
summary: { de: Zum Beispiel Hausnotruf oder Pflegebett, en: For example an emergency call system or a care bed }
requires: { careLevel: ["1", "2", "3", "4", "5"], livingSituation: [home] }

traps:
  - text:
      de: Beantragen Sie das Hilfsmittel, bevor Sie es besorgen.
      en: Apply for the aid before you get it.
  - text:
      de: Meist wird es geliehen. Wer ein Leihgerät ablehnt oder Extras wählt, zahlt selbst.
      en: It is usually on loan. If you refuse a loan device or choose extras, you pay yourself.
  - text:
      de: Die Empfehlung einer Pflegefachperson hilft. Sie darf höchstens {{number:aid_recommendation_max_weeks}} Wochen alt sein.
      en: A nurse's recommendation helps. It may be {{number:aid_recommendation_max_weeks}} weeks old at most.
  - text:
      de: Die Kasse hat ab Eingang {{number:aid_decision_weeks}} Wochen Zeit, mit Gutachten {{number:aid_expert_decision_weeks}}. Nennt sie nicht rechtzeitig schriftlich einen Grund für eine Verspätung, gilt der Antrag als genehmigt.
      en: From receipt the fund has {{number:aid_decision_weeks}} weeks, or {{number:aid_expert_decision_weeks}} with an expert opinion. Unless it gives a written reason for a delay in time, the application counts as approved.

steps:
  - id: aid
    title: { de: Welches Hilfsmittel wird gebraucht?, en: Which aid is needed? }
    fields:
      - name: aidKind
        kind: choice
        label: { de: Hilfsmittel, en: Aid }
        options:
          - { value: emergency_call, label: { de: Hausnotruf, en: Emergency call system } }
          - { value: care_bed, label: { de: Pflegebett, en: Care bed } }
          - { value: other, label: { de: Etwas anderes, en: Something else } }
      - name: aidName
        kind: text
        when: { aidKind: [other] }
        label: { de: Name des Hilfsmittels, en: Name of the aid }
  - id: aidReason
    title: { de: Wobei soll es helfen?, en: What will it help with? }
    fields:
      - name: aidReason
        kind: long_text
        isHealthData: true
        label: { de: Begründung, en: Reason }
        help:
          de: Es muss die Pflege erleichtern, Beschwerden lindern oder selbstständiger machen.
          en: It must ease care, relieve discomfort or add independence.
      - name: hoursAlonePerDay
        kind: number
        minimum: 1
        maximum: 24
        isOptional: true
        when: { aidKind: [emergency_call] }
        label: { de: Stunden am Tag allein, en: Hours alone each day }
      - name: supplierName
        kind: text
        isOptional: true
        label: { de: Gewünschter Anbieter, en: Preferred supplier }
        help: { de: Sonst nennt die Kasse einen Vertragspartner., en: Otherwise the fund names one of its suppliers. }
      - name: enclosures
        kind: multiple_choice
        isOptional: true
        label: { de: Was legen Sie bei?, en: What will you enclose? }
        options:
          - { value: recommendation, label: { de: Empfehlung einer Pflegefachperson, en: A nurse's recommendation } }

advice: [sign, registeredMail]

englishSummary: You apply for the aid, give your reason, and ask for a decision within the legal time limit.
subject: "Antrag auf ein Pflegehilfsmittel: {{ aidName or labels.aidKind }}"
body:
  - >-
    hiermit beantrage ich{% include "onBehalf" %} dieses Pflegehilfsmittel (§ 40 Abs. 1 und 3 SGB XI):
    {{ aidName or labels.aidKind }}.
  - "Zur Begründung: {{ aidReason }}"
  - >-
    {% if hoursAlonePerDay %}{{ "Ich bin" if signer == "insured" else insuredName ~ " ist" }} täglich etwa
    {{ hoursAlonePerDay | count("Stunde", "Stunden") }} allein.{% endif %}
    {% if supplierName %}Gewünschter Anbieter: {{ supplierName }}.
    {% else %}Bitte nennen Sie mir einen Ihrer Vertragspartner.{% endif %}
  - Bitte entscheiden Sie innerhalb der Frist des § 40 Abs. 7 SGB XI.
