- code: care_allowance
  name: { de: Pflegegeld, en: Care allowance }
  official_name: Pflegegeld
  section: main
  payment_mode: paid_out
  period: month
  care_level_min: 2
  living_situation: home
  letter_type: benefit_type_change
  legal_basis: § 37 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Kommt aufs Konto, en: Paid into the account }
  description:
    de: Geld für die Pflege durch Angehörige, Freunde oder Nachbarn. Es geht an die pflegebedürftige Person. Belege brauchen Sie nicht.
    en: Money for care given by relatives, friends or neighbours. It goes to the person in need of care. You need no receipts.
  conditions:
    de: Die Pflege zu Hause ist privat gesichert. Jedes halbe Jahr muss ein Beratungsbesuch stattfinden, sonst kürzt die Kasse. Im Krankenhaus oder in der Reha läuft das Geld {{number:care_allowance_hospital_weeks}} Wochen weiter.
    en: Care at home is arranged privately. An advice visit must take place every half-year, or the fund cuts the money. In hospital or rehabilitation it continues for {{number:care_allowance_hospital_weeks}} weeks.
  how_to:
    - de: Wählen Sie im Antrag „Pflegegeld“. Später wechseln Sie mit einem kurzen Brief.
      en: Choose “Pflegegeld” in the application. You can switch later with a short letter.
    - de: Nennen Sie der Kasse das Konto und wer pflegt.
      en: Tell the fund the bank account and who gives the care.
    - de: Vereinbaren Sie jedes halbe Jahr den Beratungsbesuch.
      en: Arrange the advice visit every half-year.
  versions:
    - valid_from: 2025-01-01
      rates: { 2: 34700, 3: 59900, 4: 80000, 5: 99000 }

- code: home_care_in_kind
  name: { de: Pflegedienst, en: Care service }
  official_name: Pflegesachleistung
  section: main
  payment_mode: provider_billed
  period: month
  care_level_min: 2
  living_situation: home
  reduced_code: care_allowance
  accepts_expenses: true
  letter_type: benefit_type_change
  provider_category: home_care
  legal_basis: § 36 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Rechnet mit der Kasse ab, en: Bills the fund directly }
  description:
    de: Ein Pflegedienst kommt ins Haus und hilft beim Waschen und Anziehen, bei der Betreuung und im Haushalt.
    en: A care service comes to the home and helps with washing, dressing, supervision and housework.
  conditions:
    de: Der Dienst ist von der Pflegekasse zugelassen. Was über den Betrag hinausgeht, zahlen Sie selbst.
    en: The service is approved by the care fund. You pay anything above the amount yourself.
  how_to:
    - de: Lassen Sie sich von einem Pflegedienst die Kosten aufschreiben.
      en: Ask a care service to put its costs in writing.
    - de: Teilen Sie der Kasse mit, dass Sie die Pflegesachleistung wählen.
      en: Tell the fund that you choose the “Pflegesachleistung”.
    - de: Unterschreiben Sie den Pflegevertrag. Der Dienst rechnet dann selbst mit der Kasse ab.
      en: Sign the care contract. The service then bills the fund itself.
  versions:
    - valid_from: 2025-01-01
      rates: { 2: 79600, 3: 149700, 4: 185900, 5: 229900 }

- code: combination_benefit
  name: { de: Pflegegeld und Pflegedienst, en: Allowance and care service }
  official_name: Kombinationsleistung
  section: general
  payment_mode: paid_out
  period: month
  care_level_min: 2
  living_situation: home
  budget_code: home_care_in_kind
  reduced_code: care_allowance
  letter_type: benefit_type_change
  provider_category: home_care
  legal_basis: § 38 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Beides anteilig nutzen, en: Use a share of both }
  description:
    de: Angehörige pflegen, und ein Pflegedienst übernimmt einen Teil. Braucht der Dienst die Hälfte seines Betrags, bleibt die Hälfte des Pflegegelds.
    en: Relatives give the care, and a care service takes on part of it. If the service uses half of its amount, half of the care allowance remains.
  conditions:
    de: An die gewählte Aufteilung sind Sie {{number:combination_binding_months}} Monate gebunden.
    en: The split that you choose is binding for {{number:combination_binding_months}} months.
  how_to:
    - de: Fragen Sie den Pflegedienst, was er im Monat kosten wird.
      en: Ask the care service what it will cost each month.
    - de: Teilen Sie der Kasse mit, dass Sie beides kombinieren möchten.
      en: Tell the fund that you want to combine the two.
  versions:
    - valid_from: 2025-01-01

- code: in_kind_conversion
  name: { de: Mehr Hilfe im Alltag, en: More everyday help }
  official_name: Umwandlungsanspruch
  section: general
  payment_mode: reimbursed
  period: month
  care_level_min: 2
  living_situation: home
  budget_code: home_care_in_kind
  reduced_code: care_allowance
  letter_type: relief_amount_claim
  provider_category: household_help
  legal_basis: § 45a Abs. 6 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Statt Pflegedienst, en: Instead of a care service }
  description:
    de: Bis zu {{number:in_kind_conversion_percent}} % des Betrags für den Pflegedienst dürfen Sie für Haushaltshilfe oder Betreuung einsetzen. Den Entlastungsbetrag gibt es daneben weiter.
    en: You may spend up to {{number:in_kind_conversion_percent}} % of the care service amount on household help or companionship. The relief amount continues beside it.
  conditions:
    de: Das Angebot ist vom Bundesland anerkannt. Ein Pflegedienst wird zuerst bezahlt. Das Pflegegeld sinkt anteilig, und der halbjährliche Beratungsbesuch ist Pflicht.
    en: The offer is recognised by the federal state. A care service is paid first. The care allowance falls in proportion, and the half-yearly advice visit is compulsory.
  how_to:
    - de: Nutzen Sie ein anerkanntes Angebot. Einen Antrag vorab brauchen Sie nicht.
      en: Use a recognised offer. You need not apply in advance.
    - de: Schicken Sie die Rechnungen an die Kasse und bitten Sie um die Umwandlung.
      en: Send the invoices to the fund and ask for the conversion.
  versions:
    - valid_from: 2025-01-01
      rates: { 2: 31840, 3: 59880, 4: 74360, 5: 91960 }

- code: day_night_care
  name: { de: Tagespflege, en: Day care }
  official_name: Tages- und Nachtpflege
  section: additional
  payment_mode: provider_billed
  period: month
  care_level_min: 2
  living_situation: home
  accepts_expenses: true
  provider_category: day_care
  legal_basis: § 41 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Tagsüber gut betreut, en: Looked after by day }
  description:
    de: Betreuung in einer Einrichtung, tagsüber oder nachts, mit Fahrdienst. Das Geld gibt es zusätzlich. Pflegegeld und Pflegedienst bleiben ungekürzt.
    en: Care at a centre by day or by night, with transport. This money comes on top. Neither the care allowance nor the care service amount is cut.
  conditions:
    de: Essen und Investitionskosten zahlen Sie selbst. Wer den Wohngruppenzuschlag bekommt, braucht eine Bestätigung des Medizinischen Dienstes.
    en: You pay for meals and investment costs yourself. Anyone who gets the group home supplement needs confirmation from the Medical Service.
  how_to:
    - de: Vereinbaren Sie einen Probetag.
      en: Arrange a trial day.
    - de: Beantragen Sie die Tagespflege bei der Kasse. Die Einrichtung rechnet dann selbst ab.
      en: Apply to the fund for day care. The centre then bills the fund itself.
  versions:
    - valid_from: 2025-01-01
      rates: { 2: 72100, 3: 135700, 4: 168500, 5: 208500 }
