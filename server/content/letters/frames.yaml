# A frame says who writes to whom. It supplies the steps that ask for both parties, and the parts
# of the letter around the body. Each letter type names one frame.

insured_to_fund:
  steps:
    - signer
    - insured
    - insuredAddress
    - insurance
    - fund
    - { include: caregiver, when: { signer: [attorney, guardian] } }
  sender:
    - '{{ insuredName if signer == "insured" else caregiverName }}'
    - '{{ insuredStreet if signer == "insured" else caregiverStreet }}'
    - >-
      {% if signer == "insured" %}{{ insuredPostcode }} {{ insuredCity }}
      {% else %}{{ caregiverPostcode }} {{ caregiverCity }}{% endif %}
  recipient: &fundAddress
    - "{{ fundName }}"
    - "{{ fundStreet }}"
    - "{{ fundPostcode }} {{ fundCity }}"
  references:
    - &insuredName { label: Versicherte Person, text: "{{ insuredName }}" }
    - &birthDate { label: Geburtsdatum, text: "{{ birthDate | date }}" }
    - label: Anschrift
      text: "{% if signer != 'insured' %}{{ insuredStreet }}\n{{ insuredPostcode }} {{ insuredCity }}{% endif %}"
    - &insuranceNumber { label: Versichertennr., text: "{{ insuranceNumber }}" }
    - &policyNumber { label: Versicherungsnr., text: "{{ policyNumber }}" }
    - { label: Ihr Zeichen, text: "{{ noticeReference }}" }
    - { label: Telefon, text: "{{ (insuredPhone or caregiverPhone) | phone }}" }
  signature: >-
    {% if signer == "insured" %}{{ insuredName }}
    {% elif signer == "attorney" %}{{ caregiverName }}, in Vollmacht für {{ insuredName }}
    {% else %}{{ caregiverName }}, als rechtliche Betreuung für {{ insuredName }}{% endif %}
  enclosures:
    - when: { signer: [attorney] }
      label: { de: Vollmacht (Kopie), en: Power of attorney (copy) }
    - when: { signer: [guardian] }
      label: { de: Betreuerausweis (Kopie), en: Guardian's certificate (copy) }
  advice:
    - when: { hasBeihilfe: [true] }
      icon: office
      title: { de: Auch an die Beihilfestelle denken, en: Remember the Beihilfe office }
      text:
        de: Sie zahlt ihren Anteil nur auf eigenen Antrag.
        en: It pays its share only if you claim there too.
  followUps:
    - { letterType: power_of_attorney, when: { signer: [attorney] } }

grantor_to_fund:
  steps: [insured, insuredAddress, insurance, fund, caregiver]
  sender:
    - "{{ insuredName }}"
    - "{{ insuredStreet }}"
    - "{{ insuredPostcode }} {{ insuredCity }}"
  recipient: *fundAddress
  references: [*insuredName, *birthDate, *insuranceNumber, *policyNumber]
  signature: "{{ insuredName }}"

caregiver_to_fund:
  steps: [insured, insuredAddress, insurance, fund, caregiver, employer, kinship]
  sender: &caregiverAddress
    - "{{ caregiverName }}"
    - "{{ caregiverStreet }}"
    - "{{ caregiverPostcode }} {{ caregiverCity }}"
  recipient: *fundAddress
  references:
    - *insuredName
    - *birthDate
    - { label: Anschrift, text: "{{ insuredStreet }}\n{{ insuredPostcode }} {{ insuredCity }}" }
    - *insuranceNumber
    - *policyNumber
    - &caregiverPhone { label: Telefon, text: "{{ caregiverPhone | phone }}" }
  signature: "{{ caregiverName }}"

caregiver_to_employer:
  steps: [insured, caregiver, employer, kinship]
  sender: *caregiverAddress
  recipient:
    - "{{ employerName }}"
    - "{{ employerStreet }}"
    - "{{ employerPostcode }} {{ employerCity }}"
  references: [*caregiverPhone]
  signature: "{{ caregiverName }}"
