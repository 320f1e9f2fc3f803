slug: meals-when-you-are-away
category: nutrition
position: 350
tags: [working_caregiver]
careLevels: [0, 1, 2, 3]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Gut essen, wenn Sie nicht da sind
  en: Eating well when you are not there
summary:
  de: 'Vorkochen, Essen auf Rädern oder Gesellschaft: So kommt mittags etwas auf den Tisch.'
  en: 'Batch cooking, meals on wheels or company: how lunch gets onto the table.'
keywords:
  de: Essen auf Rädern, kochen, einkaufen, Mittagessen, lebt allein, Menüdienst, Haushaltshilfe, Herd, Putzhilfe, Putzfrau, Alltagshilfe, Alltagsbegleiter, Lieferdienst, Kühlschrank, Rezepte, wohnt weit weg
  en: meals on wheels, cooking, shopping, lunch, lives alone, household help, cooker, cleaner, home help, delivery, fridge, lives far away
bodyMarkdown:
  de: |
    Am Telefon heißt es: „Ich habe schon gegessen.“ Am Samstag finden Sie den Eintopf vom Montag unberührt im Kühlschrank. Bevor Sie mehr kochen, finden Sie heraus, an welcher Stelle es hakt.

    ## Einmal zusehen

    Bitten Sie beim nächsten Besuch darum, dass die Person das Mittagessen selbst warm macht. Helfen Sie nicht gleich. Bekommt sie den Deckel auf? Kann sie die Mikrowelle bedienen? Schafft sie es mit Teller und Rollator zum Tisch? Oder kann sie alles und mag nur nicht allein essen? Jede Antwort führt zu einer anderen Lösung.

    ## Wenn Einkaufen und Kochen zu viel sind

    Kochen Sie bei sich eine Portion mehr und frieren Sie sie in flachen, leicht zu öffnenden Dosen ein. Schreiben Sie Gericht und Datum groß darauf. Ein farbiger Klebepunkt markiert die richtige Taste der Mikrowelle. Für schlechte Tage gehören Milchreis, Käse, Bananen und Dosensuppe in den Vorrat. Auch ein belegtes Brot mit Ei ist eine Mahlzeit.

    Bei Essen auf Rädern bestellen Sie zuerst eine Probewoche. Fragen Sie nach Wochenenden, weicher Kost und Abbestellfristen. Wichtig ist auch: Wird das Essen geöffnet auf den Tisch gestellt, und **wer wird angerufen, wenn niemand aufmacht?**

    ## Wenn das Essen vergessen wird

    Rufen Sie zur Essenszeit an und bleiben Sie am Apparat, bis der Teller auf dem Tisch steht. Stellen Sie Vorbereitetes sichtbar nach vorn. Bleibt der Herd an, lassen Sie eine Abschaltautomatik einbauen. Bei fortschreitender Demenz genügt Liefern nicht mehr. Dann muss jemand dabei sein, zu Hause oder in der [Tagespflege](article:choosing-day-care).

    ## Wenn Gesellschaft fehlt

    Fragen Sie bei Gemeinde oder Begegnungsstätte nach einem Mittagstisch. Eine [anerkannte Alltagshilfe](glossary:everyday_support) kann gemeinsam einkaufen und kochen. Dafür lässt sich ab Pflegegrad 2 der Entlastungsbetrag von {{benefit:relief_amount}} im Quartal nutzen. Lassen Sie sich die Anerkennung vorher zeigen.

    > **Wann Sie Hilfe rufen:** Wird die Kleidung weiter, sprechen Sie mit der Praxis über den [Gewichtsverlust](article:weight-loss). Öffnet die Person nicht und Sie befürchten einen Notfall, wählen Sie [112](tel:112).
  en: |
    On the phone you hear: “I have already eaten.” On Saturday you find Monday's stew untouched in the fridge. Before you cook more, find out where exactly things go wrong.

    ## Watch once

    On your next visit, ask the person to heat up lunch themselves. Do not help straight away. Can they get the lid off? Can they work the microwave? Can they reach the table with a plate and a rollator? Or can they do it all and simply dislike eating alone? Each answer leads to a different solution.

    ## When shopping and cooking are too much

    Cook one extra portion at home and freeze it in shallow containers that open easily. Write the dish and the date on them in large letters. A coloured sticker marks the right button on the microwave. For bad days, stock rice pudding, cheese, bananas and tinned soup. An egg sandwich is a meal too.

    With meals on wheels, order a trial week first. Ask about weekends, soft food and how late you can cancel. It also matters whether the meal is opened and put on the table, and **who gets a call if nobody answers the door.**

    ## When meals are forgotten

    Phone at mealtimes and stay on the line until the plate is on the table. Put prepared food at the front, in plain sight. If the cooker gets left on, have an automatic cut-off fitted. As dementia advances, delivering is no longer enough. Someone then has to be there, at home or in [day care](article:choosing-day-care).

    ## When company is missing

    Ask the parish or community centre about a lunch club. A [recognised everyday helper](glossary:everyday_support) can shop and cook with them. From care level 2 you can use the relief amount of {{benefit:relief_amount}} a quarter for this. Ask to see the recognition first.

    > **When to call for help:** If clothes are getting loose, talk to the doctor about the [weight loss](article:weight-loss). If the person does not answer the door and you fear an emergency, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Kühlschrank und Vorräte gemeinsam durchsehen.
      en: Go through the fridge and cupboards together.
  - n: 2
    text:
      de: Einmal zusehen, wie das Essen warm gemacht wird.
      en: Watch once how a meal gets heated up.
  - n: 3
    text:
      de: Für jeden Wochentag festlegen, woher das Mittagessen kommt.
      en: Decide where lunch comes from on each day of the week.
  - n: 4
    text:
      de: Eine Probewoche bei einem Menüdienst oder Mittagstisch vereinbaren.
      en: Arrange a trial week with a meal service or lunch club.
  - n: 5
    text:
      de: Einen Schlüssel bei Nachbarn hinterlegen.
      en: Leave a key with a neighbour.
action:
  kind: providers
  code: household_help
  label:
    de: Haushaltshilfe finden
    en: Find household help
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: §§ 45a, 45b SGB XI
      en: §§ 45a, 45b SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
