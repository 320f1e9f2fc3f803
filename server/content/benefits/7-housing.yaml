- code: group_home_supplement
  name: { de: Zuschlag für die Pflege-WG, en: Group home supplement }
  official_name: Wohngruppenzuschlag
  section: special_housing
  payment_mode: paid_out
  period: month
  care_level_min: 1
  living_situation: home
  legal_basis: § 45f SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: In einer Wohngruppe, en: In a shared home }
  description:
    de: Geld für eine Person, die den Alltag einer Pflege-Wohngemeinschaft organisiert.
    en: Money for a person who organises daily life in a shared home for people in need of care.
  conditions:
    de: Drei bis zwölf Menschen wohnen zusammen, mindestens drei haben einen Pflegegrad. Sie beauftragen die Hilfe gemeinsam und werden nicht wie im Heim versorgt. Ab Pflegegrad 2 wird eine Leistung für die Pflege zu Hause bezogen.
    en: Three to twelve people live together, and at least three have a care level. They appoint the helper jointly and get no full service as in a care home. From care level 2, a benefit for care at home must be drawn.
  how_to:
    - de: Stellen Sie den Antrag mit Mietvertrag, Grundriss, Pflegevertrag und den Angaben zur beauftragten Person.
      en: Apply with the lease, floor plan, care contract and the helper’s details.
  versions:
    - valid_from: 2025-01-01
      amount_cents: 22400

- code: group_home_startup_grant
  name: { de: Gründung einer Pflege-WG, en: Founding a group home }
  official_name: Anschubfinanzierung
  section: special_housing
  payment_mode: reimbursed
  period: once
  care_level_min: 1
  living_situation: home
  legal_basis: § 45g SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Zuschuss zum Start, en: A grant to get started }
  description:
    de: Ein einmaliger Zuschuss, wenn Sie eine Pflege-Wohngemeinschaft mitgründen.
    en: A one-off grant if you help to found a shared home for people in need of care.
  conditions:
    de: Die Gruppe erfüllt die Regeln für den Wohngruppenzuschlag. Zusammen gibt es höchstens {{euro:group_home_startup_max_cents}}.
    en: The group meets the rules for the group home supplement. Together it gets at most {{euro:group_home_startup_max_cents}}.
  open_question:
    de: Die Förderung endet, wenn das bundesweite Budget verbraucht ist. Fragen Sie die Pflegekasse, ob es sie noch gibt.
    en: The grant ends when the national budget is spent. Ask the care fund whether it is still available.
  how_to:
    - de: Stellen Sie den Antrag innerhalb eines Jahres, nachdem die Voraussetzungen erfüllt sind.
      en: Apply within a year of meeting the conditions.
  versions:
    - valid_from: 2025-01-01
      amount_cents: 261300

- code: communal_living_grant
  name: { de: Gemeinschaftliches Wohnen, en: Communal living }
  official_name: Leistungen in gemeinschaftlichen Wohnformen
  section: special_housing
  payment_mode: paid_out
  period: month
  care_level_min: 1
  living_situation: home
  legal_basis: § 45h SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Nur mit besonderem Vertrag, en: Needs a special contract }
  description:
    de: Ein fester Zuschuss in einer Wohnform, die einen eigenen Versorgungsvertrag mit den Pflegekassen hat.
    en: A flat grant in housing that has its own care contract with the funds.
  conditions:
    de: Es besteht ein Vertrag nach § 92c SGB XI. Verhinderungspflege, Tagespflege, Entlastungsbetrag und Wohngruppenzuschlag sind daneben nicht vorgesehen.
    en: There is a contract under § 92c SGB XI. Substitute care, day care, the relief amount and the group home supplement are not provided beside it.
  how_to:
    - de: Fragen Sie den Anbieter, ob er diesen Vertrag hat.
      en: Ask the provider whether it has this contract.
    - de: Stellen Sie den Antrag bei der Pflegekasse.
      en: Apply to the care fund.
  versions:
    - valid_from: 2026-01-01
      amount_cents: 45000

- code: residential_care
  name: { de: Pflegeheim, en: Care home }
  official_name: Vollstationäre Pflege
  section: main
  payment_mode: provider_billed
  period: month
  living_situation: facility
  legal_basis: § 43 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Geht direkt ans Heim, en: Paid directly to the home }
  description:
    de: Die Kasse zahlt einen festen Teil der Pflegekosten im Heim.
    en: The fund pays a fixed part of the care costs in a care home.
  conditions:
    de: Die übrigen Pflegekosten, Unterkunft, Essen und Investitionskosten zahlen Sie selbst.
    en: You pay the remaining care costs, lodging, meals and investment costs yourself.
  how_to:
    - de: Lassen Sie sich vom Heim den gesamten Eigenanteil schriftlich geben.
      en: Ask the home to put your total share in writing.
    - de: Beantragen Sie die vollstationäre Pflege bei der Kasse.
      en: Apply to the fund for residential care.
  versions:
    - valid_from: 2025-01-01
      valid_to: 2027-01-01
      care_level_min: 1
      rates: { 1: 13100, 2: 80500, 3: 131900, 4: 185500, 5: 209600 }
    - valid_from: 2027-01-01
      care_level_min: 2
      rates: { 2: 80500, 3: 131900, 4: 185500, 5: 209600 }

- code: residential_grant_transitional
  name: { de: Zuschuss zum Pflegeheim, en: Care home grant }
  official_name: Zuschuss bei Pflegegrad 1 (Übergangsregel)
  section: main
  payment_mode: provider_billed
  period: month
  care_level_min: 1
  care_level_max: 1
  living_situation: facility
  care_level_held_on: 2026-12-31
  legal_basis: § 144 Abs. 7 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Wenn schon 2026 bezogen, en: If already drawn in 2026 }
  description:
    de: Ein kleiner Zuschuss zu den Heimkosten mit Pflegegrad 1.
    en: A small grant towards care home costs at care level 1.
  conditions:
    de: Für Menschen, die den Zuschuss schon 2026 im Heim bekommen haben.
    en: For people who already received the grant in a care home in 2026.
  how_to:
    - de: Prüfen Sie, ob der Zuschuss weiter ankommt. Fehlt er, wenden Sie sich an die Pflegekasse.
      en: Check that the grant still arrives. If it is missing, contact the care fund.
  versions:
    - valid_from: 2027-01-01
      amount_cents: 13100
      change_note:
        de: Der Zuschuss zum Heim bei Pflegegrad 1 ist abgeschafft. Wer ihn schon 2026 bekam, behält ihn.
        en: The care home grant at care level 1 has been abolished. Anyone who received it in 2026 keeps it.

- code: residential_supplement
  name: { de: Zuschlag zum Eigenanteil, en: Help with your own share }
  official_name: Leistungszuschlag
  section: additional
  payment_mode: provider_billed
  care_level_min: 2
  living_situation: facility
  legal_basis: § 43c SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Steigt mit jedem Jahr, en: Rises with each year }
  description:
    de: Die Kasse übernimmt einen Teil Ihres Anteils an den Pflegekosten. Im ersten Jahr sind es {{number:residential_supplement_year_1_percent}} %, im zweiten {{number:residential_supplement_year_2_percent}} %, im dritten {{number:residential_supplement_year_3_percent}} % und danach {{number:residential_supplement_year_4_percent}} %.
    en: The fund takes over part of your share of the care costs. It pays {{number:residential_supplement_year_1_percent}} % in the first year, {{number:residential_supplement_year_2_percent}} % in the second, {{number:residential_supplement_year_3_percent}} % in the third and {{number:residential_supplement_year_4_percent}} % after that.
  conditions:
    de: Der Zuschlag gilt nicht für Unterkunft, Essen und Investitionskosten. Ein angefangener Monat zählt voll.
    en: It does not apply to lodging, meals or investment costs. A part month counts as a whole one.
  how_to:
    - de: Die Kasse rechnet den Zuschlag selbst aus und zahlt ihn ans Heim. Prüfen Sie ihn auf der Rechnung.
      en: The fund works out the supplement and pays it to the home. Check it on the invoice.
  versions:
    - valid_from: 2024-01-01

- code: additional_activation
  name: { de: Zusätzliche Betreuung, en: Extra activities }
  official_name: Zusätzliche Betreuung und Aktivierung
  section: general
  payment_mode: free_service
  care_level_min: 1
  living_situation: facility
  legal_basis: § 43b SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Gesellschaft im Heim, en: Company in the care home }
  description:
    de: Betreuungskräfte im Heim nehmen sich Zeit, etwa zum Vorlesen, Spielen oder Spazierengehen.
    en: Support staff in the home make time for things such as reading aloud, games or walks.
  conditions:
    de: Die Kasse zahlt das zusätzlich zum Betrag für das Pflegeheim.
    en: The fund pays for this on top of the care home amount.
  how_to:
    - de: Fragen Sie im Heim nach dem Wochenplan, und erzählen Sie, was Freude macht.
      en: Ask the home for its weekly programme, and tell them what the person enjoys.
  versions:
    - valid_from: 2025-01-01

- code: disability_facility_payment
  name: { de: Wohnen mit Behinderung, en: Disability facility }
  official_name: Pflege in Einrichtungen für Menschen mit Behinderungen
  section: special_housing
  payment_mode: provider_billed
  period: month
  care_level_min: 2
  living_situation: facility
  legal_basis: § 43a SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: In einer Einrichtung, en: In a residential facility }
  description:
    de: Die Kasse übernimmt {{number:disability_facility_percent}} % des Entgelts, bis zum Höchstbetrag.
    en: The fund pays {{number:disability_facility_percent}} % of the fee, up to the maximum.
  conditions:
    de: Gilt in einer Einrichtung für Menschen mit Behinderungen, nicht in einem Pflegeheim.
    en: Applies in a facility for people with disabilities, not in a care home.
  how_to:
    - de: Stellen Sie den Antrag bei der Pflegekasse und nennen Sie die Einrichtung.
      en: Apply to the care fund and name the facility.
  versions:
    - valid_from: 2025-01-01
      amount_cents: 27800
