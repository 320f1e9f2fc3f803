slug: help-from-the-sozialamt
category: paperwork
position: 390
tags: []
careLevels: [2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: 'Wenn das Geld nicht reicht: Hilfe vom Sozialamt'
  en: 'When money runs short: help from the Sozialamt'
summary:
  de: Hilfe zur Pflege gibt es erst, wenn das Amt Bescheid weiß. Kinder zahlen nur selten.
  en: Help with care costs starts only once the office knows. Children rarely have to pay.
keywords:
  de: Hilfe zur Pflege, Sozialhilfe, Kosten, zu teuer, Rente reicht nicht, Elternunterhalt, müssen Kinder zahlen, Eigenanteil, wer zahlt das Heim, wer bezahlt, Heimkosten, bezahlen, kein Geld, Schulden, Vermögen, Haus verkaufen, Unterhalt, finanzieren
  en: welfare office, costs, cannot afford, too expensive, pension, do children pay, who pays, no money, debts, savings, sell the house
bodyMarkdown:
  de: |
    Die Pflegekasse zahlt feste Höchstbeträge, nicht die ganze Rechnung. Wenn Rente und Erspartes den Rest nicht decken, kann das Sozialamt mit der [Hilfe zur Pflege](glossary:social_assistance) einspringen, zu Hause wie im Heim. Dass das Geld für Pflege nicht reicht, ist kein persönliches Versagen.

    ## Melden Sie sich, bevor das Konto leer ist

    Die Hilfe beginnt erst, **wenn das Amt von dem Bedarf weiß.** Rechnungen aus der Zeit davor bleiben an Ihnen hängen. Schreiben Sie deshalb, sobald die Lücke absehbar ist: „Meine Mutter ist pflegebedürftig und kann die Kosten ab März nicht mehr selbst tragen. Wir bitten um Hilfe zur Pflege.“ Nennen Sie Namen, Geburtsdatum und Anschrift und lassen Sie sich den Eingang bestätigen. Die Unterlagen können folgen.

    ## Müssen die Kinder zahlen?

    Nur bei einem Jahreseinkommen von mehr als {{euro:parent_support_income_threshold_cents}}. Wer darunter liegt, wird vom Sozialamt nicht zum Unterhalt für die Eltern herangezogen. Lesen Sie Verträge mit Heim oder Pflegedienst trotzdem genau. Unterschreiben Sie nur in Vertretung und übernehmen Sie nicht nebenbei eine eigene Bürgschaft.

    ## Was das Amt prüft

    Die Hilfe hängt von Einkommen und Vermögen ab. Fragen Sie ausdrücklich, welche Beträge geschützt sind, was für den Ehepartner bleibt und was für ein selbst bewohntes Haus gilt. Das hängt vom Einzelfall ab. Verkaufen oder verschenken Sie nichts, bevor Sie beraten wurden.

    Legen Sie einen Ordner an: Bescheid der Pflegekasse, Rentenbescheide, Kontoauszüge, Mietvertrag, Versicherungen, Rechnungen und Ihre Vollmacht. Geben Sie nur Kopien ab. Sagen Sie dem Heim oder Pflegedienst, dass der Antrag läuft, und fragen Sie, wie bis zur Entscheidung abgerechnet wird.

    ## Schöpfen Sie die Pflegekasse aus

    Passt der Pflegegrad noch? Werden [Entlastungsbetrag](glossary:relief_amount) und [Tagespflege](glossary:day_night_care) genutzt? Die Kasse schickt Ihnen auf Wunsch eine Übersicht der bisherigen Leistungen und eine Liste mit den Preisen der Anbieter in der Region. Im Heim steigt ihr [Zuschlag](glossary:residential_supplement) mit der Dauer des Aufenthalts.

    > **Sie müssen das nicht allein ausfüllen:** Die Pflegeberatung der Kasse und die [Pflegestützpunkte](glossary:care_support_centre) beraten kostenlos.
  en: |
    The care fund pays fixed maximum amounts, not the whole bill. If pension and savings do not cover the rest, the welfare office (Sozialamt) can step in with [Hilfe zur Pflege](glossary:social_assistance), at home or in a care home. Running out of money for care is no personal failure.

    ## Get in touch before the account is empty

    The help starts only **once the office knows of the need.** Bills from before then remain yours. So write as soon as you can see the gap coming: “My mother needs care and from March can no longer meet the costs herself. We request Hilfe zur Pflege.” Give her name, date of birth and address, and have receipt confirmed. The documents can follow.

    ## Do the children have to pay?

    Only with an annual income above {{euro:parent_support_income_threshold_cents}}. The office does not ask anyone below that to support their parents. Still, read contracts with a home or care service carefully. Sign only as a representative, and do not give a personal guarantee in passing.

    ## What the office checks

    The help depends on income and assets. Ask specifically which amounts are protected, what is left for a spouse, and what applies to a house they live in. That depends on the individual case. Do not sell or give away anything before you have had advice.

    Start a file: the care fund's notice, pension statements, bank statements, the lease, insurance policies, bills and your power of attorney. Hand in copies only. Tell the home or care service that you have applied, and ask how it will bill until the decision.

    ## Use everything the care fund offers

    Does the care level still fit? Are you using the [relief amount](glossary:relief_amount) and [day care](glossary:day_night_care)? On request the fund sends a statement of benefits used and a list of providers' prices in the region. In a care home, its [supplement](glossary:residential_supplement) rises with the length of the stay.

    > **You need not fill this in alone:** the fund's care counselling and the [care advice centres](glossary:care_support_centre) advise free of charge.
steps:
  - n: 1
    text:
      de: Monatliche Pflegekosten und Einnahmen gegenüberstellen.
      en: Set monthly care costs against income.
  - n: 2
    text:
      de: Dem Sozialamt den Bedarf schriftlich melden.
      en: Tell the Sozialamt of the need in writing.
  - n: 3
    text:
      de: Den Nachweis über den Eingang aufheben.
      en: Keep the proof of receipt.
  - n: 4
    text:
      de: Bescheide, Kontoauszüge und Rechnungen kopieren.
      en: Copy notices, bank statements and bills.
  - n: 5
    text:
      de: Einen kostenlosen Beratungstermin vereinbaren.
      en: Book a free counselling appointment.
action:
  kind: providers
  code: counselling
  label:
    de: Beratung finden
    en: Find counselling
sources:
  - label:
      de: §§ 18, 94 SGB XII
      en: §§ 18, 94 SGB XII
  - label:
      de: §§ 7b, 43c, 108 SGB XI
      en: §§ 7b, 43c, 108 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
  - label:
      de: Beratungsstellen in Ihrer Nähe (ZQP)
      en: Advice centres near you (ZQP)
    url: https://www.zqp.de/beratung-pflege/
