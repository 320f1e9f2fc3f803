- code: bridging_amount
  name: { de: Überbrückung, en: Bridging budget }
  section: additional
  payment_mode: reimbursed
  period: year
  care_level_min: 2
  living_situation: home
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Wenn die Pflege ausfällt, en: When the usual care stops }
  description:
    de: Ein gemeinsamer Topf für Zeiten, in denen die gewohnte Pflege ausfällt, etwa bei Urlaub, Krankheit oder nach dem Krankenhaus.
    en: One shared budget for times when the usual care is not available, such as holidays, illness or after a hospital stay.
  conditions:
    de: Der Betrag gilt für ein Kalenderjahr. Was am Jahresende übrig ist, verfällt.
    en: The amount is for one calendar year. Whatever is left at the end of the year lapses.
  how_to:
    - de: Überlegen Sie, was passt, eine Vertretung zu Hause oder einige Tage in einer Einrichtung.
      en: Decide what suits you, substitute care at home or a few days in a care facility.
    - de: Öffnen Sie die passende Leistung aus diesem Topf. Dort stehen die nächsten Schritte.
      en: Open the matching benefit from this budget. It lists the next steps.
  versions:
    - valid_from: 2025-07-01
      valid_to: 2027-01-01
      official_name: Gemeinsamer Jahresbetrag
      legal_basis: § 42a SGB XI (Fassung bis 2026)
      amount_cents: 353900
    - valid_from: 2027-01-01
      official_name: Überbrückungsbetrag
      legal_basis: § 39 SGB XI
      amount_cents: 353900
      change_note:
        de: Der Gemeinsame Jahresbetrag heißt jetzt Überbrückungsbetrag. Die Summe bleibt gleich. Neu zahlt er auch Hilfe zu Hause in einer akuten Notlage.
        en: The “Gemeinsamer Jahresbetrag” is now called “Überbrückungsbetrag”. The total stays the same. It now also pays for help at home in an acute crisis.

- code: substitute_care
  name: { de: Vertretung zu Hause, en: Substitute care }
  official_name: Verhinderungspflege
  section: general
  payment_mode: reimbursed
  period: year
  care_level_min: 2
  living_situation: home
  budget_code: bridging_amount
  reduced_code: care_allowance
  accepts_expenses: true
  letter_type: substitute_care_claim
  provider_category: home_care
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: 'Verhinderungspflege, aus dem Topf Überbrückung', en: 'Verhinderungspflege, from the bridging budget' }
  description:
    de: Jemand anderes pflegt, während die Pflegeperson Urlaub macht, krank ist oder einen Termin hat. Das kann ein Pflegedienst, die Nachbarin oder jemand aus der Familie sein.
    en: Someone else gives the care while the caregiver is on holiday, ill or at an appointment. That can be a care service, a neighbour or a relative.
  conditions:
    de: Höchstens {{number:substitute_care_max_weeks}} Wochen im Jahr. Das Pflegegeld läuft dabei zur Hälfte weiter; an Tagen mit weniger als {{number:hourly_substitute_care_max_hours}} Stunden Vertretung blieb es bisher ungekürzt. Für nahe Verwandte und Mitbewohner, die nicht beruflich pflegen, zahlt die Kasse in der Regel höchstens das Pflegegeld von {{number:relative_substitute_allowance_months}} Monaten. Nachgewiesene Auslagen können bis zur Obergrenze dazukommen.
    en: At most {{number:substitute_care_max_weeks}} weeks a year. Half of the care allowance continues meanwhile; so far it has not been cut on days with less than {{number:hourly_substitute_care_max_hours}} hours of substitute care. For close relatives and household members who are not professional carers, the fund normally pays at most {{number:relative_substitute_allowance_months}} months of care allowance. Proven expenses can be added up to the limit.
  how_to:
    - de: Organisieren Sie die Vertretung. Einen Antrag vorab brauchen Sie nicht.
      en: Arrange the substitute. You need not apply in advance.
    - de: Notieren Sie Tage und Stunden, und lassen Sie sich die Zahlung quittieren.
      en: Note the days and hours, and get a receipt for the payment.
    - de: Reichen Sie die Belege spätestens bis zum Ende des folgenden Jahres ein.
      en: Send in the receipts by the end of the following year at the latest.
  versions:
    - valid_from: 2025-07-01
      valid_to: 2027-01-01
      legal_basis: §§ 39, 42a SGB XI (Fassung bis 2026)
      amount_cents: 353900
    - valid_from: 2027-01-01
      legal_basis: § 39b SGB XI
      rates: { 2: 110000, 3: 165000, 4: 237500, 5: 300000 }
      change_note:
        de: Für die Verhinderungspflege gilt jetzt eine eigene Obergrenze je Pflegegrad. Der ganze Jahresbetrag steht dafür nicht mehr bereit.
        en: Substitute care now has its own limit for each care level. The whole yearly budget is no longer available for it.
      open_question:
        de: Offen ist, welche Obergrenze gilt, wenn sich der Pflegegrad im Jahr ändert. Wir rechnen mit dem am Tag der Vertretung, und für 2026 mit den alten Regeln. Auch die Stundenregel ist für 2027 nicht bestätigt. Fragen Sie im Zweifel Ihre Pflegekasse.
        en: It is not settled which limit applies when the care level changes during the year. We use the level on the day of the care, and the old rules for 2026. Nor is the rule on hours confirmed for 2027. If in doubt, ask your care fund.

- code: short_term_care
  name: { de: Kurzzeitpflege, en: Short-term care }
  official_name: Kurzzeitpflege
  section: general
  payment_mode: provider_billed
  period: year
  care_level_min: 2
  living_situation: home
  budget_code: bridging_amount
  reduced_code: care_allowance
  accepts_expenses: true
  letter_type: short_term_care_application
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Aus dem Topf Überbrückung, en: From the bridging budget }
  description:
    de: Einige Tage oder Wochen in einer Pflegeeinrichtung, etwa nach dem Krankenhaus oder wenn es zu Hause gerade nicht geht.
    en: A few days or weeks in a care facility, for instance after hospital or when care at home is not possible for a while.
  conditions:
    de: Höchstens {{number:short_term_care_max_weeks}} Wochen im Jahr. Das Geld kann deutlich früher aufgebraucht sein. Unterkunft, Essen und Investitionskosten zahlen Sie selbst. Das Pflegegeld läuft zur Hälfte weiter.
    en: At most {{number:short_term_care_max_weeks}} weeks a year. The money can run out much sooner. You pay for lodging, meals and investment costs yourself. Half of the care allowance continues.
  how_to:
    - de: Fragen Sie früh nach einem Platz und nach Ihrem Eigenanteil.
      en: Ask early for a place, and ask what your own share will be.
    - de: Stellen Sie den Antrag möglichst vor dem Aufenthalt. Die Einrichtung rechnet dann selbst ab.
      en: Apply before the stay if you can. The facility then bills the fund itself.
  versions:
    - valid_from: 2025-07-01
      valid_to: 2027-01-01
      legal_basis: §§ 42, 42a SGB XI (Fassung bis 2026)
      amount_cents: 353900
    - valid_from: 2027-01-01
      legal_basis: §§ 39, 42 SGB XI
      amount_cents: 353900

- code: acute_home_care
  name: { de: Hilfe in der Notlage, en: Help in a crisis }
  official_name: Akutversorgung
  section: general
  payment_mode: provider_billed
  period: year
  care_level_min: 2
  living_situation: home
  budget_code: bridging_amount
  accepts_expenses: true
  provider_category: home_care
  legal_basis: § 39 Abs. 2 und 6 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Aus dem Topf Überbrückung, en: From the bridging budget }
  description:
    de: Ein Pflege- oder Betreuungsdienst springt zu Hause ein, wenn plötzlich etwas passiert oder die Pflegeperson nicht mehr kann.
    en: A care or support service steps in at home when something happens suddenly or the caregiver cannot go on.
  conditions:
    de: Es gibt ein unvorhersehbares Ereignis, eine Krise oder eine akute Überlastung. Für mehr als {{number:acute_home_care_consent_days}} Tage braucht der Dienst die Zustimmung der Kasse.
    en: There is an unforeseeable event, a crisis or acute overload. For more than {{number:acute_home_care_consent_days}} days the service needs the fund’s consent.
  how_to:
    - de: Rufen Sie einen zugelassenen Pflege- oder Betreuungsdienst an und schildern Sie die Lage.
      en: Call an approved care or support service and describe the situation.
    - de: Dauert es länger, bitten Sie den Dienst, die Zustimmung der Kasse einzuholen.
      en: If it takes longer, ask the service to get the fund’s consent.
  versions:
    - valid_from: 2027-01-01
      valid_to: 2028-01-01
      amount_cents: 353900
