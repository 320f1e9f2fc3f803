# Steps that several letter types share. A type or a frame includes one by its id.

- id: signer
  skipWhenKnown: true
  when: { profileFor: [relative] }
  title: { de: Wer unterschreibt?, en: Who will sign? }
  help:
    de: Angehörige dürfen nur mit einer Vollmacht oder als rechtliche Betreuung unterschreiben. Das gilt auch für Ehepartner.
    en: Relatives may sign only with a power of attorney or as a legal guardian. That goes for spouses too.
  fields:
    - name: signer
      kind: choice
      label: { de: Unterschrift, en: Signature }
      options:
        - value: insured
          label: { de: "{name} selbst", en: "{name} will" }
          help: { de: "Am einfachsten, wenn das möglich ist", en: "The simplest way, if it is possible" }
        - value: attorney
          label: { de: Ich mit Vollmacht, en: "I will, with a power of attorney" }
          help: { de: Fehlt sie noch? Wir erstellen sie mit Ihnen., en: Don't have one yet? We will write it with you. }
        - value: guardian
          label: { de: Ich als rechtliche Betreuung, en: "I will, as legal guardian" }
          help: { de: Vom Betreuungsgericht bestellt, en: Appointed by the guardianship court }

- id: insured
  skipWhenKnown: true
  title: { de: "Wie heißt {name} mit vollem Namen?", en: "What is {name}'s full name?" }
  selfTitle: { de: Wie heißen Sie mit vollem Namen?, en: What is your full name? }
  help:
    de: Das fragen wir nur einmal. Für weitere Briefe merken wir uns die Angaben, verschlüsselt und nur für Sie sichtbar.
    en: We ask only once. We keep the details for later letters, encrypted and visible only to you.
  fields:
    - name: insuredName
      kind: name
      label: { de: Vor- und Nachname, en: First and last name }
      help: { de: So wie auf der Gesundheitskarte, en: As on the health insurance card }
    - name: birthDate
      kind: date
      dateRange: past
      label: { de: Geburtsdatum, en: Date of birth }
      help: { de: Steht auf der Rückseite der Gesundheitskarte, en: On the back of the health insurance card }

- id: insuredAddress
  skipWhenKnown: true
  title: { de: "Wo wohnt {name}?", en: "Where does {name} live?" }
  selfTitle: { de: Wo wohnen Sie?, en: Where do you live? }
  fields:
    - name: insuredStreet
      kind: street
      label: { de: Straße und Hausnummer, en: Street and number }
    - name: insuredPostcode
      kind: postcode
      label: { de: Postleitzahl, en: Postcode }
    - name: insuredCity
      kind: city
      label: { de: Ort, en: Town }
    - name: insuredPhone
      kind: phone
      isOptional: true
      when: { signer: [insured] }
      label: { de: Telefon, en: Phone }
      help: { de: Für Rückfragen der Pflegekasse, en: In case the care fund has questions }

- id: insurance
  glossaryCode: civil_service_aid
  skipWhenKnown: true
  title: { de: "Wie ist {name} versichert?", en: "How is {name} insured?" }
  selfTitle: { de: Wie sind Sie versichert?, en: How are you insured? }
  fields:
    - name: insuranceType
      kind: choice
      label: { de: Art der Versicherung, en: Type of insurance }
      options:
        - value: statutory
          label: { de: Gesetzlich, en: Statutory }
          help: { de: "Zum Beispiel AOK, Barmer, DAK oder TK", en: "For example AOK, Barmer, DAK or TK" }
        - value: private
          label: { de: Privat, en: Private }
          help: { de: Mit einem Versicherungsschein, en: With an insurance policy }
    - name: insuranceNumber
      kind: insurance_number
      isOptional: true
      when: { insuranceType: [statutory] }
      label: { de: Versichertennummer, en: Insurance number }
      help:
        de: "Vorn auf der Gesundheitskarte: ein Buchstabe und neun Ziffern. Wir speichern sie verschlüsselt, und nur Sie sehen sie."
        en: "On the front of the health insurance card: one letter and nine digits. We store it encrypted, and only you see it."
    - name: policyNumber
      kind: text
      isOptional: true
      when: { insuranceType: [private] }
      label: { de: Versicherungsnummer, en: Policy number }
      help: { de: Steht auf dem Versicherungsschein, en: On the insurance policy }
    - name: hasBeihilfe
      kind: yes_no
      label: { de: Besteht Anspruch auf Beihilfe?, en: Does Beihilfe apply? }
      help:
        de: Das betrifft vor allem Beamtinnen und Beamte, auch im Ruhestand, und ihre Familien.
        en: This state aid is mainly for civil servants, also in retirement, and their families.

- id: fund
  glossaryCode: care_fund
  skipWhenKnown: true
  title: { de: An welche Pflegekasse geht der Brief?, en: Which care fund is the letter for? }
  help:
    de: Die Pflegekasse gehört zu der Krankenkasse, bei der {name} versichert ist. Die Anschrift steht auf jedem Brief der Krankenkasse.
    en: The care fund (Pflegekasse) is part of {name}’s health insurer. Its address is on every letter from that insurer.
  selfHelp:
    de: Die Pflegekasse gehört zu Ihrer Krankenkasse. Die Anschrift steht auf jedem Brief der Krankenkasse.
    en: The care fund (Pflegekasse) is part of your health insurer. Its address is on every letter from that insurer.
  fields:
    - name: fundName
      kind: text
      label: { de: Name der Pflegekasse, en: Name of the care fund }
      help:
        de: Zum Beispiel „Pflegekasse bei der AOK“ oder der Name der privaten Versicherung
        en: For example “Pflegekasse bei der AOK”, or the name of the private insurer
    - name: fundStreet
      kind: text
      isOptional: true
      label: { de: Straße oder Postfach, en: Street or PO box }
      help: { de: Große Kassen haben oft nur eine Postleitzahl., en: Large funds often have only a postcode. }
    - name: fundPostcode
      kind: postcode
      label: { de: Postleitzahl, en: Postcode }
    - name: fundCity
      kind: city
      label: { de: Ort, en: Town }

- id: caregiver
  skipWhenKnown: true
  title: { de: Wie sind Sie selbst zu erreichen?, en: What are your own contact details? }
  selfTitle: { de: Wer soll Sie vertreten?, en: Who should represent you? }
  fields:
    - name: caregiverName
      kind: name
      label: { de: Vor- und Nachname, en: First and last name }
    - name: caregiverStreet
      kind: street
      label: { de: Straße und Hausnummer, en: Street and number }
    - name: caregiverPostcode
      kind: postcode
      label: { de: Postleitzahl, en: Postcode }
    - name: caregiverCity
      kind: city
      label: { de: Ort, en: Town }
    - name: caregiverPhone
      kind: phone
      isOptional: true
      label: { de: Telefon, en: Phone }
      help: { de: Für Rückfragen, en: In case there are questions }

- id: employer
  skipWhenKnown: true
  title: { de: Wo arbeiten Sie?, en: Where do you work? }
  help: { de: Die Anschrift steht auf Ihrer Gehaltsabrechnung., en: The address is on your payslip. }
  fields:
    - name: employerName
      kind: text
      label: { de: Arbeitgeber, en: Employer }
    - name: employerStreet
      kind: text
      label: { de: Straße und Hausnummer, en: Street and number }
    - name: employerPostcode
      kind: postcode
      label: { de: Postleitzahl, en: Postcode }
    - name: employerCity
      kind: city
      label: { de: Ort, en: Town }
