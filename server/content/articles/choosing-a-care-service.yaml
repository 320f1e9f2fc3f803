slug: choosing-a-care-service
category: paperwork
position: 290
tags: [after_hospital, working_caregiver]
careLevels: [2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Einen Pflegedienst auswählen
  en: Choosing a care service
summary:
  de: Die richtigen Fragen, zwei Kostenvoranschläge und was vom Pflegegeld bleibt.
  en: The right questions, two cost estimates and what is left of the care allowance.
keywords:
  de: ambulanter Dienst, Sozialstation, Pflegekraft, Hilfe zu Hause, Pflegevertrag, Sachleistung, Kombinationsleistung, kündigen, Pfleger, Pflegerin, häusliche Pflege, mobile Pflege, Dienst wechseln, unzufrieden, Abrechnung
  en: home care, carer, nursing service, contract, benefit in kind, combination, nurse, agency, change service, billing
bodyMarkdown:
  de: |
    Bevor Sie telefonieren, schreiben Sie auf, was Ihnen am meisten helfen würde. „Montag und Donnerstag duschen, vor zehn Uhr“ lässt sich planen und berechnen. Wenn Sie bei der Uhrzeit beweglich sind, finden Sie leichter einen freien Platz.

    ## Was die Kasse zahlt

    Ab Pflegegrad 2 rechnet ein zugelassener Dienst direkt mit der Pflegekasse ab. Diese [Pflegesachleistung](glossary:home_care_in_kind) reicht von {{benefit:home_care_in_kind:2}} im Monat bei Pflegegrad 2 bis {{benefit:home_care_in_kind:5}} bei Pflegegrad 5. Was darüber liegt, zahlen Sie selbst. [Investitionskosten](glossary:investment_costs) können hinzukommen.

    Das Pflegegeld sinkt im selben Verhältnis: Verbraucht der Dienst die Hälfte seines Budgets, bleibt die Hälfte des Pflegegelds. An die gewählte Aufteilung dieser [Kombinationsleistung](glossary:combination_benefit) sind Sie {{number:combination_binding_months}} Monate gebunden. Ärztlich verordnete Pflege, etwa ein Verbandswechsel, läuft dagegen über die Krankenkasse.

    ## Fragen für das erste Gespräch

    - In welchem Zeitfenster kommen Sie, und rufen Sie bei Verspätung an?
    - Wie viele verschiedene Menschen kommen in einem Monat?
    - Wen erreichen wir nachts und am Wochenende?
    - Was kosten Anfahrt und eine kurzfristige Absage?
    - Mit welcher Frist können Sie uns kündigen?

    Achten Sie beim Hausbesuch darauf, ob man **mit** der Person spricht oder nur über sie. Den Wunsch nach einer Pflegekraft gleichen Geschlechts soll der Dienst berücksichtigen.

    ## Vor der Unterschrift

    Ihnen steht ein Kostenvoranschlag zu, in der Regel schriftlich. Das gilt auch bei jeder größeren Änderung. Holen Sie zwei für dieselben Leistungen ein. Im Pflegevertrag muss jede Leistung mit Umfang und Preis stehen. Die Pflegekasse schickt auf Wunsch eine Preisvergleichsliste. Lesen Sie in Qualitätsberichten die einzelnen Bereiche und das Datum, nicht nur eine Gesamtnote.

    ## Wenn der Dienst kommt

    Am Monatsende unterschreiben Sie einen Leistungsnachweis. Vergleichen Sie ihn vorher mit Ihren Notizen und fragen Sie nach, wenn dort etwas steht, das nicht stattfand. Sprechen Sie nach vier Wochen mit der Leitung darüber, was gut läuft und was nicht.

    > **Gut zu wissen:** Sie können den Pflegevertrag jederzeit ohne Frist kündigen. Suchen Sie aber zuerst den neuen Dienst, damit keine Lücke entsteht.
  en: |
    Before you phone, write down what would help you most. “A shower on Monday and Thursday, before ten” can be planned and priced. If you are flexible about the time of day, it is easier to find a service with room.

    ## What the fund pays

    From care level 2, an approved service bills the care fund directly. This [benefit in kind](glossary:home_care_in_kind) ranges from {{benefit:home_care_in_kind:2}} a month at level 2 to {{benefit:home_care_in_kind:5}} at level 5. You pay anything above that yourself. [Investment costs](glossary:investment_costs) may be added.

    The care allowance falls in the same proportion: if the service uses half of its budget, half of the allowance remains. The split that you choose for this [combination benefit](glossary:combination_benefit) binds you for {{number:combination_binding_months}} months. Care prescribed by a doctor, such as changing a dressing, goes through the health insurer instead.

    ## Questions for the first conversation

    - In what time window do you come, and do you phone when you are late?
    - How many different people come in a month?
    - Whom can we reach at night and at weekends?
    - What do travel and a late cancellation cost?
    - How much notice do you have to give us?

    During the home visit, notice whether they talk **with** the person or only about them. The service should take a wish for a carer of the same sex into account.

    ## Before you sign

    You are entitled to a cost estimate, normally in writing. Get two for the same services. The care contract must list each service with its extent and price. The care fund sends a price comparison list on request. In quality reports, read the individual areas and the date, not just an overall grade.

    ## Once the service is coming

    At the end of each month you sign a record of services. Compare it with your notes first, and ask if it lists something that did not happen. After four weeks, talk to the manager about what is going well and what is not.

    > **Good to know:** You can end the care contract at any time without notice. But find the new service first, so that there is no gap.
steps:
  - n: 1
    text:
      de: Aufschreiben, welche Hilfe an welchen Tagen nötig ist.
      en: Write down which help is needed on which days.
  - n: 2
    text:
      de: Drei Dienste anrufen und nach freien Zeiten fragen.
      en: Call three services and ask about free times.
  - n: 3
    text:
      de: Zwei Kostenvoranschläge für dieselben Leistungen vergleichen.
      en: Compare two estimates for the same services.
  - n: 4
    text:
      de: Ausrechnen, wie viel Pflegegeld übrig bleibt.
      en: Work out how much care allowance remains.
  - n: 5
    text:
      de: Den Vertrag prüfen und die Pflegekasse informieren.
      en: Check the contract and tell the care fund.
action:
  kind: providers
  code: home_care
  label:
    de: Pflegedienst finden
    en: Find a care service
sources:
  - label:
      de: §§ 3, 7b, 36, 38, 82, 115, 120 SGB XI
      en: §§ 3, 7b, 36, 38, 82, 115, 120 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
  - label:
      de: § 37 SGB V
      en: § 37 SGB V
  - label:
      de: 'Preise und Qualitätsberichte: Pflegelotse'
      en: 'Prices and quality reports: Pflegelotse'
    url: https://www.pflegelotse.de
