slug: staying-connected
category: activities
position: 110
tags: []
careLevels: [0, 1]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Unter Leuten bleiben
  en: Staying among people
summary:
  de: Bei Pflegegrad 1 geht noch vieles. So bleibt die Woche gefüllt, ohne dass alles an Ihnen hängt.
  en: Much is still possible at care level 1. How to keep the week full without it all depending on you.
keywords:
  de: einsam, Einsamkeit, Langeweile, zieht sich zurück, Hobby, Seniorentreff, Besuchsdienst, Beschäftigung Pflegegrad 1, allein, depressiv, Depression, traurig, antriebslos, keine Lust, langweilig, Freunde, Kontakte, Lebensmut, will sterben, will nicht mehr leben
  en: lonely, bored, withdrawn, hobby, seniors' club, visiting service, activities level 1, alone, depressed, sad, no motivation, friends, wants to die
bodyMarkdown:
  de: |
    Der Rückzug beginnt leise. Erst fällt der Chor aus, weil es früh dunkel wird. Dann der Kaffee mit den Nachbarinnen, weil alle durcheinanderreden. Irgendwann sind Sie der einzige Besuch der Woche. Solange erst wenig Hilfe nötig ist, lässt sich das gut aufhalten.

    ## Nach dem Hindernis fragen

    „Keine Lust“ ist oft die höfliche Fassung von etwas anderem. Fragen Sie: „Was war beim letzten Mal anstrengend?“ Häufig geht es um schlechtes Hören, den Heimweg, eine Treppe oder die Sorge, keine Toilette zu finden. Für jedes davon gibt es eine Lösung: einen Hörtest, eine Mitfahrgelegenheit, einen Platz nahe der Tür.

    ## Altes anpassen, bevor Sie Neues suchen

    Wer nie gebastelt hat, fängt mit 84 selten damit an. Fragen Sie lieber, was am alten Hobby das Schönste war. Aus dem Garten kann ein Hochbeet auf dem Balkon werden, aus dem Wanderverein die Einkehr danach. Es gibt Spielkarten mit großen Zeichen, Kartenhalter und Hörbücher aus der Bücherei.

    Gebraucht zu werden wirkt stärker als unterhalten zu werden. Vielleicht kann die Person Pakete annehmen, mit dem Enkel Vokabeln üben oder jeden Morgen eine allein lebende Freundin anrufen.

    ## Zwei feste Termine

    Ein Termin, der jede Woche wiederkehrt, braucht keine neue Entscheidung. Suchen Sie zusammen einen außer Haus und einen daheim. Seniorenbüro, Kirchengemeinde, Sportverein und Mehrgenerationenhaus kennen Mittagstische, Gymnastikgruppen und ehrenamtliche Besuchsdienste. Bieten Sie zwei Möglichkeiten an und lassen Sie die Person wählen.

    Gehen Sie beim ersten Mal mit und verabreden Sie, dass Sie nach einer Stunde gehen dürfen. Bitten Sie die Leitung, jemanden vorzustellen, der in der Nähe wohnt. Wer abgeholt wird, geht auch bei Regen. Tragen Sie die Termine groß in den Küchenkalender ein.

    Manche Menschen sind gern allein. Maßstab ist, ob die Person zufrieden wirkt, nicht wie voll der Kalender ist.

    > **Wann Sie Hilfe rufen:** Macht länger als zwei Wochen nichts mehr Freude, sprechen Sie mit der Praxis. Nehmen Sie Sätze wie „Ich will nicht mehr leben“ ernst und fragen Sie nach. Die [TelefonSeelsorge](tel:08001110111) hilft auch Ihnen. Bei akuter Gefahr wählen Sie [112](tel:112).
  en: |
    Withdrawal starts quietly. First the choir is dropped because it gets dark early. Then coffee with the neighbours, because everyone talks at once. At some point you are the only visitor of the week. While little help is needed, this can still be turned round.

    ## Ask about the obstacle

    “I don't feel like it” is often the polite version of something else. Ask: “What was tiring last time?” It is frequently poor hearing, the way home, a staircase or worry about finding a toilet. Each has a solution: a hearing test, a lift in someone's car, a seat near the door.

    ## Adapt the old before seeking the new

    Someone who has never done crafts rarely starts at 84. Ask instead what the best part of the old hobby was. The garden can become a raised bed on the balcony, the walking club the meal afterwards. There are playing cards with large symbols, card holders and audiobooks from the library.

    Being needed does more than being entertained. Perhaps the person can take in parcels, practise vocabulary with a grandchild or ring a friend who lives alone every morning.

    ## Two fixed dates

    A date that recurs every week needs no fresh decision. Together, find one outside the home and one at home. The seniors' office, parish, sports club and community centre know of lunch clubs, exercise groups and volunteer visitors. Offer two options and let the person choose.

    Go along the first time, and agree that you may leave after an hour. Ask the organiser to introduce someone who lives nearby. People who are picked up go even when it rains. Write the dates in large letters on the kitchen calendar.

    Some people like being alone. The measure is whether the person seems content, not how full the calendar is.

    > **When to call for help:** If nothing gives pleasure for more than two weeks, talk to the doctor. Take remarks such as “I don't want to live any more” seriously and ask about them. [TelefonSeelsorge](tel:08001110111) is there for you too. In acute danger, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Fragen, welche Menschen und Termine am meisten fehlen.
      en: Ask which people and outings they miss most.
  - n: 2
    text:
      de: Ein Hindernis aus dem Weg räumen, etwa die Fahrt.
      en: Remove one obstacle, such as the journey.
  - n: 3
    text:
      de: Beim Seniorenbüro nach Gruppen und Besuchsdiensten fragen.
      en: Ask the seniors' office about groups and visiting services.
  - n: 4
    text:
      de: Beim ersten Mal mitgehen.
      en: Go along the first time.
  - n: 5
    text:
      de: Zwei wöchentliche Termine in den Kalender schreiben.
      en: Write two weekly dates in the calendar.
action:
  kind: providers
  code: counselling
  label:
    de: Beratung finden
    en: Find counselling
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
