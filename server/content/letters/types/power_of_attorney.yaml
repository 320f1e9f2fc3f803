code: power_of_attorney
group: authority
position: 170
frame: grantor_to_fund
icon: authority
legalBasis: § 13 SGB X
reviewedOn: 2027-01-10
title: { de: Vollmacht, en: Power of attorney }
summary: { de: Damit Angehörige unterschreiben dürfen, en: So that a relative may sign }
suggestedWhen: { profileFor: [relative] }

traps:
  - text:
      de: Wer die Vollmacht gibt, muss verstehen, was sie bedeutet. Ist das nicht mehr möglich, wenden Sie sich an das Betreuungsgericht. Auch eine Ehe ersetzt sie nicht.
      en: The person granting it must understand what it means. If that is no longer possible, contact the guardianship court. Marriage does not replace it either.
  - text:
      de: Die Kasse schreibt danach an die bevollmächtigte Person. Schon mit dieser Post können Fristen beginnen.
      en: The fund will then write to the representative. Time limits can start with that post.
  - text:
      de: Sie gilt nur gegenüber der Pflegekasse und ersetzt keine Vorsorgevollmacht. Ein Widerruf wirkt, sobald er dort eingeht.
      en: It applies only to the care fund and does not replace a lasting power of attorney (Vorsorgevollmacht). A revocation takes effect when it arrives there.

steps:
  - id: scope
    title: { de: Wofür soll die Vollmacht gelten?, en: What should the power of attorney cover? }
    fields:
      - name: scope
        kind: multiple_choice
        label: { de: Umfang, en: Scope }
        options:
          - { value: applications, label: { de: Anträge stellen, en: Make applications } }
          - { value: objections, label: { de: Widerspruch einlegen, en: Lodge objections } }
          - { value: files, label: { de: Akten und Gutachten einsehen, en: See files and reports } }
          - { value: health_information, label: { de: Auskunft über Gesundheitsdaten erhalten, en: Receive health information } }
          - { value: mail, label: { de: Post und Bescheide empfangen, en: Receive post and notices } }
      - name: caregiverBirthDate
        kind: date
        dateRange: past
        isRemembered: true
        label: { de: Geburtsdatum der bevollmächtigten Person, en: The representative's date of birth }

advice:
  - icon: sign
    title: { de: Die versicherte Person unterschreibt, en: The insured person signs }
    text: { de: "Nicht die Person, die bevollmächtigt wird.", en: Not the person who is being authorised. }
  - icon: send
    title: { de: Das Original an die Kasse senden, en: Send the original to the fund }
    text: { de: Behalten Sie Kopien für spätere Briefe., en: Keep copies for later letters. }

englishSummary: The insured person lets the named person act for them towards the fund in the listed matters, until they revoke it.
subject: Vollmacht in Angelegenheiten der Pflegeversicherung
body:
  - >-
    ich, {{ insuredName }}, geboren am {{ birthDate | date }}, wohnhaft {{ insuredStreet }}, {{ insuredPostcode }}
    {{ insuredCity }}, bevollmächtige
  - >-
    {{ caregiverName }}, geboren am {{ caregiverBirthDate | date }}, wohnhaft {{ caregiverStreet }},
    {{ caregiverPostcode }} {{ caregiverCity }},
  - >-
    mich Ihnen gegenüber in Angelegenheiten der Pflegeversicherung zu vertreten
    {%- if insuranceType == "statutory" %} (§ 13 SGB X){% endif %}. Die bevollmächtigte Person darf für mich:
  - forEach: scope
    blocks:
      - { style: bullet, text: "{{ item }}" }
  - Die Vollmacht gilt ab dem Tag der Unterschrift, bis ich sie Ihnen gegenüber widerrufe.
