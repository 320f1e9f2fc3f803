slug: choosing-day-care
category: paperwork
position: 330
tags: [dementia, working_caregiver]
careLevels: [2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Die passende Tagespflege finden
  en: Finding the right day care
summary:
  de: Ein eigenes Budget, das Ihr Pflegegeld nicht kürzt, und wie der Einstieg gelingt.
  en: A separate budget that does not cut the care allowance, and how to get started.
keywords:
  de: Tagesbetreuung, Tagesstätte, tagsüber allein, Probetag, Fahrdienst, teilstationär, Betreuung tagsüber, Seniorenbetreuung, Entlastung, kann nicht allein bleiben
  en: day centre, daytime care, alone during the day, trial day, transport, daycare, cannot be left alone
bodyMarkdown:
  de: |
    Morgens holt ein Fahrdienst ab, am Nachmittag geht es zurück. Dazwischen gibt es Mahlzeiten, Bewegung, Pflege und Gesellschaft. Für Sie sind das Stunden, in denen Sie arbeiten oder schlafen können, ohne mit einem Ohr zu horchen.

    ## Das Pflegegeld bleibt

    Für die [Tagespflege](glossary:day_night_care) gibt es ab Pflegegrad 2 ein eigenes Budget: von {{benefit:day_night_care:2}} im Monat bei Pflegegrad 2 bis {{benefit:day_night_care:5}} bei Pflegegrad 5. Es wird **nicht** auf Pflegegeld oder Pflegedienst angerechnet. Wer es nicht nutzt, bekommt es aber auch nicht ausgezahlt.

    Aus dem Budget werden die Fahrt und die Pflege bezahlt, die Fahrt zuerst. Essen, Unterkunft und [Investitionskosten](glossary:investment_costs) tragen Sie selbst. Für den Eigenanteil können Sie den [Entlastungsbetrag](glossary:relief_amount) einsetzen. Fragen Sie deshalb nach zwei Zahlen: „Wie viele Tage im Monat deckt unser Budget?“ und „Was zahlen wir pro Tag selbst?“

    ## Beim Besuch

    Kommen Sie am späten Vormittag, wenn Betrieb ist. Sitzen die Gäste vor dem Fernseher, oder tun sie etwas? Gibt es einen Ruheraum und einen sicheren Garten? Fragen Sie, was geschieht, wenn jemand unruhig wird und nach Hause will. Die Antwort zeigt mehr Erfahrung mit Demenz als jeder Prospekt.

    Klären Sie auch die Fahrt: Wie lange dauert sie, und hilft der Fahrer an der Wohnungstür und auf der Treppe? Passen die Zeiten zu Ihrer Arbeit? Was wird berechnet, wenn jemand wegen Krankheit fehlt?

    ## „Da gehe ich nicht hin“

    Fast alle sagen das zuerst. Werben Sie nicht für Betreuung, sondern für etwas Bestimmtes: das Mittagessen, die Skatrunde, das Singen. Vereinbaren Sie einen Probetag. Erzählen Sie dem Team vorher von Beruf, Vorlieben und Eigenheiten, damit es eine passende Aufgabe oder Tischnachbarin findet.

    Zwei feste Tage in der Woche werden oft schneller vertraut als einer. Geben Sie der Sache einige Wochen, und fragen Sie das Team, wie der Tag wirklich war. Mancher schimpft am Abend und hat mittags gelacht.

    > **Gut zu wissen:** Beantragen Sie die Tagespflege vor dem Start bei der Pflegekasse. Die Einrichtung rechnet dann direkt mit ihr ab.
  en: |
    A minibus comes in the morning and brings them back in the afternoon. In between there are meals, exercise, care and company. For you these are hours in which you can work or sleep without keeping one ear open.

    ## The care allowance stays

    From care level 2, [day care](glossary:day_night_care) has a budget of its own: from {{benefit:day_night_care:2}} a month at level 2 to {{benefit:day_night_care:5}} at level 5. It is **not** offset against the care allowance or a care service. But if you do not use it, it is not paid out either.

    The budget pays for transport and care, transport first. You pay for meals, lodging and [investment costs](glossary:investment_costs) yourself. You can use the [relief amount](glossary:relief_amount) for your own share. So ask for two figures: “How many days a month does our budget cover?” and “What do we pay per day ourselves?”

    ## When you visit

    Go in the late morning, when the place is busy. Are the guests sitting in front of the television, or doing something? Is there a quiet room and a safe garden? Ask what happens when someone gets restless and wants to go home. The answer shows more about their experience with dementia than any brochure.

    Ask about the journey too: how long does it take, and does the driver help at the door and on the stairs? Do the hours fit your work? What is charged when someone is off ill?

    ## “I am not going there”

    Nearly everyone says that at first. Do not promote being looked after, but something specific: the lunch, the card game, the singing. Arrange a trial day. Tell the team beforehand about the person's job, likes and quirks, so that they can find a fitting task or table companion.

    Two fixed days a week often become familiar faster than one. Give it a few weeks, and ask the team how the day really went. Some people grumble in the evening after laughing at lunch.

    > **Good to know:** Apply to the care fund for day care before it starts. The centre then bills the fund directly.
steps:
  - n: 1
    text:
      de: Zwei Einrichtungen in der Nähe besuchen.
      en: Visit two centres nearby.
  - n: 2
    text:
      de: Eigenanteil pro Tag und Fahrzeit schriftlich geben lassen.
      en: Get your daily share and the travel time in writing.
  - n: 3
    text:
      de: Einen Probetag vereinbaren.
      en: Arrange a trial day.
  - n: 4
    text:
      de: Die Tagespflege bei der Pflegekasse beantragen.
      en: Apply to the care fund for day care.
  - n: 5
    text:
      de: Die Rechnungen für den Entlastungsbetrag einreichen.
      en: Send in the bills for the relief amount.
action:
  kind: providers
  code: day_care
  label:
    de: Tagespflege finden
    en: Find day care
sources:
  - label:
      de: §§ 41, 45b, 82 SGB XI
      en: §§ 41, 45b, 82 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
  - label:
      de: 'Preise und Qualitätsberichte: Pflegelotse'
      en: 'Prices and quality reports: Pflegelotse'
    url: https://www.pflegelotse.de
