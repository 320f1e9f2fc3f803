- code: relief_amount
  name: { de: Entlastungsbetrag, en: Relief amount }
  official_name: Entlastungsbetrag
  section: featured
  payment_mode: reimbursed
  living_situation: home
  accepts_expenses: true
  letter_type: relief_amount_claim
  provider_category: household_help
  legal_basis: § 45b SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Für Haushalt und Betreuung, en: For housework and company }
  description:
    de: Geld für Hilfe, die Sie entlastet, etwa beim Putzen, Einkaufen oder Spazierengehen. Es gilt auch für Tagespflege und Kurzzeitpflege. Die Kasse erstattet Rechnungen und zahlt es nie einfach aus.
    en: Money for help that gives you a break, such as cleaning, shopping or going for a walk. It also pays for day care and short-term care. The fund reimburses invoices and never simply pays it out.
  conditions:
    de: Der Anbieter ist zugelassen oder vom Bundesland anerkannt. Körperpflege durch einen Pflegedienst zählt ab Pflegegrad 2 nicht.
    en: The provider is approved, or recognised by the federal state. From care level 2, personal care by a care service does not count.
  how_to: &relief_how_to
    - de: Suchen Sie einen anerkannten Anbieter. Einen Antrag vorab brauchen Sie nicht.
      en: Find a recognised provider. You need not apply in advance.
    - de: Heben Sie die Rechnungen auf. Darauf muss die Art der Hilfe stehen.
      en: Keep the invoices. They must name the type of help.
    - de: Schicken Sie die Rechnungen an die Pflegekasse. Soll der Anbieter selbst abrechnen, müssen Sie das der Kasse vorher mitteilen.
      en: Send the invoices to the care fund. If the provider is to bill the fund, you must notify the fund first.
  versions:
    - valid_from: 2024-01-01
      valid_to: 2025-01-01
      period: month
      care_level_min: 1
      amount_cents: 12500
      is_accruing: true
    - valid_from: 2025-01-01
      valid_to: 2027-01-01
      period: month
      care_level_min: 1
      amount_cents: 13100
      is_accruing: true
    - valid_from: 2027-01-01
      period: quarter
      care_level_min: 2
      amount_cents: 39300
      change_note:
        de: Es gibt jetzt {{benefit:relief_amount}} im Quartal statt eines Monatsbetrags. Ansparen sieht das Gesetz nicht mehr vor. Nutzen Sie das Geld also bis zum Ende des Quartals. Ob ein Rest aus 2026 noch gilt, fragen Sie am besten Ihre Kasse.
        en: You now get {{benefit:relief_amount}} a quarter instead of a monthly amount. The law no longer provides for saving it up, so use it by the end of the quarter. Ask your fund whether money left from 2026 still counts.
      open_question:
        de: Ob ein Rest aus 2026 noch genutzt werden darf, ist offen. Wir rechnen ihn nicht mit. Offen ist auch, ob ein angebrochenes Quartal gekürzt wird. Fragen Sie Ihre Pflegekasse am besten jetzt schriftlich.
        en: It is not settled whether money left from 2026 can still be used, so we do not count it. Nor is it settled whether a part quarter is reduced. It is best to ask your care fund in writing now.

- code: relief_amount_transitional
  name: { de: Entlastungsbetrag, en: Relief amount }
  official_name: Entlastungsbetrag (Übergangsregel für Pflegegrad 1)
  section: featured
  payment_mode: reimbursed
  period: quarter
  care_level_min: 1
  care_level_max: 1
  living_situation: home
  care_level_held_on: 2026-12-31
  budget_code: relief_amount
  accepts_expenses: true
  letter_type: relief_amount_claim
  provider_category: household_help
  legal_basis: §§ 45b, 144 Abs. 8 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Für Haushalt und Betreuung, en: For housework and company }
  description:
    de: Geld für Hilfe im Alltag, etwa beim Putzen oder Einkaufen. Mit Pflegegrad 1 gilt es auch für Körperpflege durch einen Pflegedienst. Die Kasse erstattet Rechnungen und zahlt es nie einfach aus.
    en: Money for everyday help, such as cleaning or shopping. At care level 1 it also pays for personal care by a care service. The fund reimburses invoices and never simply pays it out.
  conditions:
    de: Pflegegrad 1 bestand schon am 31. Dezember 2026. Der Anbieter ist zugelassen oder vom Bundesland anerkannt. Die Regel endet am 30. Juni 2028.
    en: Care level 1 was already held on 31 December 2026. The provider is approved, or recognised by the federal state. The rule ends on 30 June 2028.
  how_to: *relief_how_to
  versions:
    - valid_from: 2027-01-01
      valid_to: 2028-07-01
      amount_cents: 39300
      change_note:
        de: Mit Pflegegrad 1 gibt es das Geld nur noch, wenn der Pflegegrad schon Ende 2026 bestand, und nur bis Juni 2028. Es gilt jetzt je Quartal. Ansparen sieht das Gesetz nicht mehr vor.
        en: At care level 1 this money now exists only if the level was already held at the end of 2026, and only until June 2028. It is now granted per quarter. The law no longer provides for saving it up.
      open_question:
        de: Offen ist, ob ein 2026 beantragter, aber erst 2027 bewilligter Pflegegrad 1 zählt und ob ein Rest aus 2026 noch genutzt werden darf. Fragen Sie Ihre Pflegekasse am besten schriftlich.
        en: It is not settled whether care level 1 counts if it was applied for in 2026 but granted in 2027, nor whether money left from 2026 can still be used. It is best to ask your care fund in writing.
