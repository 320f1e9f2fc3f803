# 112 is built into the help screen.
- code: out_of_hours_doctor
  group: emergency
  position: 20
  phoneNumber: '116 117'
  name: { de: Ärztlicher Bereitschaftsdienst, en: Out-of-hours doctor }
  description:
    de: Wenn die Praxis zu ist und es nicht bis morgen warten kann.
    en: When the practice is closed and it cannot wait until tomorrow.
- code: police
  group: emergency
  position: 30
  phoneNumber: '110'
  name: { de: Polizei, en: Police }
  description:
    de: Bei Gewalt oder wenn ein verwirrter Mensch vermisst wird.
    en: For violence, or when a confused person is missing.
- code: crisis_support
  group: crisis
  position: 40
  phoneNumber: '0800 111 0 111'
  name: { de: TelefonSeelsorge, en: TelefonSeelsorge }
  description:
    de: Wenn Sie nicht mehr können und jemanden zum Reden brauchen.
    en: When you cannot go on and need someone to talk to.
- code: care_phone
  group: advice
  position: 50
  phoneNumber: '030 20 17 91 31'
  name: { de: Pflegetelefon, en: Pflegetelefon }
  description:
    de: Rat vom Familienministerium für Angehörige, auch in einer Krise.
    en: The family ministry’s advice line for relatives, also in a crisis.
  hours: { de: Mo bis Do ab 9 Uhr, en: Mon to Thu from 9:00 }
- code: dementia
  group: crisis
  position: 60
  phoneNumber: '030 259 37 95 14'
  name: { de: Alzheimer-Telefon, en: Alzheimer helpline }
  description:
    de: Für alle Fragen und Sorgen rund um Demenz.
    en: For all questions and worries about dementia.
- code: care_insurance
  group: advice
  position: 70
  phoneNumber: '030 340 60 66 02'
  name: { de: Bürgertelefon Pflegeversicherung, en: Care insurance information line }
  description:
    de: Auskunft vom Gesundheitsministerium zu Leistungen und Regeln.
    en: Information on benefits and rules from the health ministry.
  hours:
    de: Mo bis Mi 8–16 Uhr, Do 8–18 Uhr, Fr 8–12 Uhr
    en: Mon to Wed 8:00–16:00, Thu 8:00–18:00, Fri 8:00–12:00
- code: compass
  group: advice
  position: 80
  phoneNumber: '0800 101 88 00'
  name: { de: compass Pflegeberatung, en: compass care counselling }
  description:
    de: Die Beratung der privaten Versicherer, offen für alle.
    en: The private insurers' advice service, open to everyone.
- code: patient_advice
  group: advice
  position: 90
  phoneNumber: '0800 011 77 22'
  name: { de: Unabhängige Patientenberatung, en: Independent patient advice }
  description:
    de: Bei Fragen zu Ihren Rechten gegenüber Kasse, Praxis oder Klinik.
    en: For questions about your rights with insurers, doctors or hospitals.
- code: public_authorities
  group: advice
  position: 100
  phoneNumber: '115'
  name: { de: Behördennummer, en: Public authorities' line }
  description:
    de: Sagt Ihnen, welches Amt an Ihrem Ort zuständig ist.
    en: Tells you which office is responsible where you live.
