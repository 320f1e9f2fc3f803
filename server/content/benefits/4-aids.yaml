- code: consumable_aids
  name: { de: Handschuhe und Co., en: Gloves and supplies }
  official_name: Pflegehilfsmittel zum Verbrauch
  section: general
  payment_mode: reimbursed
  period: month
  care_level_min: 1
  living_situation: home
  letter_type: consumable_aids_application
  provider_category: assistive_device
  legal_basis: § 40 Abs. 1 und 2 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Verbrauch bei der Pflege, en: Used up in daily care }
  description:
    de: Dinge, die bei der Pflege verbraucht werden, etwa Einmalhandschuhe, Desinfektionsmittel und Bettschutz.
    en: Things that are used up in care, such as disposable gloves, disinfectant and bed pads.
  how_to:
    - de: Stellen Sie einen kurzen Antrag bei der Pflegekasse.
      en: Send a short application to the care fund.
    - de: Lassen Sie sich beliefern, oder kaufen Sie selbst und reichen Sie die Belege ein.
      en: Have the supplies delivered, or buy them yourself and send in the receipts.
  versions:
    - valid_from: 2025-01-01
      valid_to: 2027-01-01
      amount_cents: 4200
      conditions:
        de: Die Pflege findet zu Hause statt. Es gibt keine Zuzahlung.
        en: Care takes place at home. There is no co-payment.
    - valid_from: 2027-01-01
      amount_cents: 4200
      age_limit: 25
      conditions:
        de: Nur bis zum 25. Geburtstag. Es gibt keine Zuzahlung.
        en: Only until the 25th birthday. There is no co-payment.
      change_note:
        de: Die Kasse zahlt nur noch bis zum 25. Geburtstag. Läuft bei Ihnen ein Abo für eine Pflegebox, prüfen Sie es, damit keine Rechnung kommt.
        en: The fund now pays only until the 25th birthday. If you subscribe to a box of care supplies, check the subscription so that no bill arrives.

- code: technical_aids
  name: { de: Pflegebett und Hilfsmittel, en: Care bed and equipment }
  official_name: Technische Pflegehilfsmittel
  section: general
  payment_mode: provider_billed
  care_level_min: 1
  living_situation: home
  letter_type: technical_aid_application
  provider_category: assistive_device
  legal_basis: § 40 Abs. 1 und 3 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Meist geliehen, en: Usually on loan }
  description:
    de: Geräte, die die Pflege leichter machen, Beschwerden lindern oder mehr Selbstständigkeit bringen. Meist leiht die Kasse sie aus.
    en: Equipment that makes care easier, relieves discomfort or brings more independence. The fund usually lends it.
  conditions:
    de: Ab {{number:technical_aid_copayment_min_age_years}} Jahren zahlt man {{number:technical_aid_copayment_percent}} % dazu, höchstens {{euro:technical_aid_copayment_max_cents}} je Hilfsmittel.
    en: From the age of {{number:technical_aid_copayment_min_age_years}} there is a co-payment of {{number:technical_aid_copayment_percent}} %, at most {{euro:technical_aid_copayment_max_cents}} for each item.
  how_to:
    - de: Sehen Sie ins Gutachten. Eine Empfehlung dort gilt als Antrag, wenn Sie zugestimmt haben.
      en: Look at the assessor’s report. A recommendation there counts as an application if you agreed to it.
    - de: Sonst stellen Sie einen Antrag, bevor Sie etwas anschaffen.
      en: Otherwise, apply before you get anything.
  versions:
    - valid_from: 2025-01-01

- code: emergency_call
  name: { de: Hausnotruf, en: Home emergency call }
  official_name: Hausnotruf
  section: general
  payment_mode: provider_billed
  care_level_min: 1
  living_situation: home
  letter_type: technical_aid_application
  provider_category: emergency_call
  legal_basis: § 40 Abs. 1 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Hilfe auf Knopfdruck, en: Help at the push of a button }
  description:
    de: Ein Knopf am Arm oder um den Hals ruft Hilfe, etwa nach einem Sturz.
    en: A button on the wrist or around the neck calls for help, for instance after a fall.
  conditions:
    de: In der Regel für Menschen, die große Teile des Tages allein sind und im Notfall kein normales Telefon bedienen können.
    en: As a rule, for people who are alone for much of the day and could not use an ordinary phone in an emergency.
  open_question:
    de: Das Gesetz nennt keinen Betrag. Fragen Sie Kasse oder Anbieter, was übernommen wird und was extra kostet.
    en: The law names no amount. Ask the fund or the provider what is covered and what costs extra.
  how_to:
    - de: Wählen Sie einen Anbieter, der einen Vertrag mit der Pflegekasse hat.
      en: Choose a provider that has a contract with the care fund.
    - de: Stellen Sie den Antrag, bevor das Gerät angeschlossen wird.
      en: Apply before the device is connected.
  versions:
    - valid_from: 2025-01-01

- code: home_adaptation
  name: { de: Umbau der Wohnung, en: Adapting the home }
  official_name: Wohnumfeldverbessernde Maßnahmen
  section: general
  payment_mode: reimbursed
  period: per_measure
  care_level_min: 1
  living_situation: home
  letter_type: home_adaptation_application
  legal_basis: § 40 Abs. 4 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: 'Dusche, Rampe, Lift', en: 'Shower, ramp, stairlift' }
  description:
    de: Ein Zuschuss für Umbauten, etwa eine ebene Dusche, breitere Türen oder einen Treppenlift.
    en: A grant for building work, such as a level shower, wider doors or a stairlift.
  conditions:
    de: Der Umbau macht die Pflege zu Hause möglich, erleichtert sie deutlich oder bringt Selbstständigkeit zurück. Die Kasse entscheidet im Einzelfall. Wohnen mehrere Berechtigte zusammen, gibt es bis zu {{euro:home_adaptation_shared_max_cents}}.
    en: The work makes care at home possible or much easier, or restores independence. The fund decides case by case. Several entitled people who live together get up to {{euro:home_adaptation_shared_max_cents}}.
  how_to:
    - de: Holen Sie einen Kostenvoranschlag ein. Fragen Sie in einer Mietwohnung den Vermieter.
      en: Get a quote. In a rented home, ask the landlord.
    - de: Stellen Sie den Antrag, bevor die Arbeiten beginnen.
      en: Apply before the work starts.
    - de: Reichen Sie danach die Rechnung ein.
      en: Send in the invoice afterwards.
  versions:
    - valid_from: 2025-01-01
      amount_cents: 418000

- code: digital_care_application
  name: { de: Digitale Pflege-Apps, en: Digital care apps }
  official_name: Digitale Pflegeanwendungen (DiPA)
  section: general
  payment_mode: reimbursed
  period: month
  care_level_min: 1
  living_situation: home
  legal_basis: §§ 40a, 40b SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Nur amtlich gelistete, en: Officially listed ones only }
  description:
    de: Die Kasse erstattet geprüfte Programme, die bei der Pflege helfen. Nahbei gehört nicht dazu und ist ohnehin kostenlos.
    en: The fund reimburses approved programs that help with care. Nahbei is not one of them, and is free anyway.
  conditions:
    de: Die Anwendung steht im Verzeichnis des Bundesinstituts für Arzneimittel und Medizinprodukte. Die erste Bewilligung gilt höchstens {{number:digital_care_first_approval_months}} Monate.
    en: The app is in the directory of the Federal Institute for Drugs and Medical Devices (BfArM). The first approval lasts at most {{number:digital_care_first_approval_months}} months.
  how_to:
    - de: Prüfen Sie, ob die Anwendung im Verzeichnis steht.
      en: Check that the app is in the directory.
    - de: Beantragen Sie die Erstattung bei der Pflegekasse.
      en: Apply to the care fund for reimbursement.
  versions:
    - valid_from: 2026-01-01
      amount_cents: 4000

- code: digital_care_support
  name: { de: Hilfe bei Pflege-Apps, en: Help with care apps }
  official_name: Ergänzende Unterstützung bei digitalen Pflegeanwendungen
  section: general
  payment_mode: provider_billed
  period: month
  care_level_min: 1
  living_situation: home
  provider_category: home_care
  legal_basis: §§ 40b, 40c SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Durch einen Pflegedienst, en: From a care service }
  description:
    de: Ein Pflegedienst hilft dabei, eine digitale Pflegeanwendung zu nutzen.
    en: A care service helps with using a digital care app.
  conditions:
    de: Die Kasse hat eine Anwendung aus dem amtlichen Verzeichnis bewilligt.
    en: The fund has approved an app from the official directory.
  how_to:
    - de: Beantragen Sie die Unterstützung zusammen mit der Anwendung.
      en: Apply for the support together with the app.
  versions:
    - valid_from: 2026-01-01
      amount_cents: 3000
