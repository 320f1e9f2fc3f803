slug: choosing-a-care-home
category: paperwork
position: 420
tags: []
careLevels: [3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Ein Pflegeheim auswählen
  en: Choosing a care home
summary:
  de: Woran Sie ein gutes Haus erkennen, was es kostet und was im Vertrag stehen muss.
  en: How to recognise a good home, what it costs and what the contract must say.
keywords:
  de: Altenheim, Seniorenheim, Heimplatz, stationär, Umzug ins Heim, Heimkosten, Heimvertrag, Heim, ins Heim, Warteliste, geht zu Hause nicht mehr, Seniorenresidenz
  en: nursing home, residential care, old people's home, moving, fees, contract, care home, waiting list, retirement home
bodyMarkdown:
  de: |
    Über ein Heim nachzudenken heißt nicht, jemanden aufzugeben. Wenn die Nächte nicht mehr zu schaffen sind oder das Alleinsein gefährlich wird, kann es die bessere Pflege sein. Sehen Sie sich Häuser an, bevor es eilt, und nehmen Sie die Person möglichst mit.

    ## Zweimal hingehen

    Kommen Sie einmal mit Termin und einmal zur Essenszeit oder am Wochenende. Achten Sie weniger auf die Eingangshalle als auf die Wohnbereiche. Wird angeklopft? Wie lange läutet eine Klingel? Stehen Getränke in Reichweite, und bekommt Hilfe, wer nicht allein essen kann? Sprechen Sie Angehörige an, die gerade zu Besuch sind.

    Fragen Sie, wie viele Pflegekräfte nachts für wie viele Menschen da sind, welche Ärzte ins Haus kommen und ob man ausschlafen darf. Lesen Sie im Qualitätsbericht die einzelnen Bereiche und das Datum. Auch Nähe zählt: Ein Haus, das Sie in zehn Minuten erreichen, besuchen Sie öfter.

    ## Was es kostet

    Der Preis besteht aus Pflege, Unterkunft, Verpflegung und [Investitionskosten](glossary:investment_costs). Die Kasse zahlt nur zur Pflege dazu: von {{benefit:residential_care:2}} im Monat bei Pflegegrad 2 bis {{benefit:residential_care:5}} bei Pflegegrad 5. Der Eigenanteil an der Pflege ist innerhalb eines Heims für die Pflegegrade 2 bis 5 gleich.

    Auf diesen Anteil gibt es einen [Zuschlag](glossary:residential_supplement): {{number:residential_supplement_year_1_percent}} Prozent im ersten Jahr, dann {{number:residential_supplement_year_2_percent}}, {{number:residential_supplement_year_3_percent}} und ab dem vierten Jahr {{number:residential_supplement_year_4_percent}} Prozent. Für die übrigen Kosten gilt er nicht. Lassen Sie sich **die gesamte Summe** nennen, die Sie im ersten Monat selbst zahlen. Reicht das Geld nicht, informieren Sie vor dem Einzug das [Sozialamt](article:help-from-the-sozialamt).

    ## Der Vertrag

    Das Heim muss Sie vorab informieren und den Vertrag schriftlich schließen. In den ersten {{number:care_home_free_termination_weeks}} Wochen können Sie fristlos kündigen, später bis zum {{number:care_home_notice_working_day}}. Werktag eines Monats zu dessen Ende. Kündigen Sie schriftlich, und zählen Sie den Samstag zur Sicherheit mit. Das Heim selbst braucht einen wichtigen Grund. Preiserhöhungen muss es begründen und {{number:care_home_price_notice_weeks}} Wochen vorher ankündigen. Zahlt die Pflegekasse für die vollstationäre Pflege, darf es keine Kaution verlangen.

    > **Gut zu wissen:** Geben Sie dem Team zum Einzug eine Seite über Gewohnheiten, Vorlieben und Ängste mit. Der eigene Sessel und vertraute Bilder sollten schon im Zimmer sein.
  en: |
    Thinking about a care home does not mean giving up on someone. When the nights can no longer be managed or being alone becomes dangerous, it can be the better care. Look at homes before it is urgent, and take the person with you if you can.

    ## Go twice

    Go once by appointment and once at a mealtime or at the weekend. Pay less attention to the entrance hall than to the living areas. Do staff knock? How long does a call bell ring? Are drinks within reach, and do those who cannot eat alone get help? Talk to relatives who happen to be visiting.

    Ask how many carers are on duty at night for how many people, which doctors visit, and whether residents may sleep in. In the quality report, read the individual areas and the date. Distance counts too: you will visit more often if the home is ten minutes away.

    ## What it costs

    The price is made up of care, lodging, meals and [investment costs](glossary:investment_costs). The fund contributes only to the care: from {{benefit:residential_care:2}} a month at level 2 to {{benefit:residential_care:5}} at level 5. Within one home, the resident's share of the care costs is the same for levels 2 to 5.

    There is a [supplement](glossary:residential_supplement) on that share: {{number:residential_supplement_year_1_percent}} per cent in the first year, then {{number:residential_supplement_year_2_percent}}, {{number:residential_supplement_year_3_percent}} and, from the fourth year, {{number:residential_supplement_year_4_percent}} per cent. It does not apply to the other costs. Ask for **the total sum** that you will pay yourselves in the first month. If the money will not stretch, tell the [Sozialamt](article:help-from-the-sozialamt) before the move.

    ## The contract

    The home must inform you in advance and make the contract in writing. In the first {{number:care_home_free_termination_weeks}} weeks you can leave without notice; later you give notice within the first {{number:care_home_notice_working_day}} working days of a month for the end of that month. Give notice in writing, and count Saturday as a working day to be safe. The home itself needs good cause. It must give reasons and {{number:care_home_price_notice_weeks}} weeks' notice for price rises. If the fund pays for full residential care, it may not ask for a deposit.

    > **Good to know:** On moving day, give the team one page on habits, likes and fears. Their own armchair and familiar pictures should already be in the room.
steps:
  - n: 1
    text:
      de: Gemeinsam drei Dinge festlegen, die am wichtigsten sind.
      en: Agree together on the three things that matter most.
  - n: 2
    text:
      de: Mindestens zwei Häuser je zweimal besuchen.
      en: Visit at least two homes, twice each.
  - n: 3
    text:
      de: Den gesamten monatlichen Eigenanteil schriftlich geben lassen.
      en: Get your total monthly share in writing.
  - n: 4
    text:
      de: Die Leistung bei der Pflegekasse beantragen und nötigenfalls das Sozialamt informieren.
      en: Apply to the care fund, and tell the Sozialamt if necessary.
  - n: 5
    text:
      de: Den Vertrag zu Hause in Ruhe lesen.
      en: Read the contract at home, without hurry.
action:
  kind: benefit
  code: residential_care
  label:
    de: Leistung fürs Heim ansehen
    en: See the care home benefit
sources:
  - label:
      de: §§ 43, 43c, 84, 115 SGB XI
      en: §§ 43, 43c, 84, 115 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
  - label:
      de: §§ 3, 6, 9, 11, 12, 14 WBVG
      en: §§ 3, 6, 9, 11, 12, 14 WBVG
  - label:
      de: 'Preise und Qualitätsberichte: Pflegelotse'
      en: 'Prices and quality reports: Pflegelotse'
    url: https://www.pflegelotse.de
