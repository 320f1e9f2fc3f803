slug: sharing-memories
category: activities
position: 150
tags: [dementia]
careLevels: [3, 4]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Erinnern mit Fotos, Dingen und Musik
  en: Remembering with photos, objects and music
summary:
  de: Eine Schachtel und zehn Lieder für gute Nachmittage, auch bei Pflegegrad 3 und Demenz.
  en: One box and ten songs for good afternoons, even with care level 3 and dementia.
keywords:
  de: Beschäftigung Pflegegrad 3, Demenz beschäftigen, Biografie, Fotoalbum, singen, Lieder, Spiele, Besuch, Gedächtnistraining, früher, Erinnerung, erzählen
  en: activities level 3, dementia activities, life story, photo album, singing, songs, games, reminiscence, memory games
bodyMarkdown:
  de: |
    Was es heute zu Mittag gab, ist weg. Der Schulweg von 1950 ist noch da, mit jedem Gartenzaun. Beim Erzählen von früher ist die Person wieder diejenige, die Bescheid weiß. Das tut gut, und Sie erfahren vielleicht Dinge, die Sie nie gehört haben.

    ## Eine Schachtel füllen

    Sammeln Sie acht bis zehn Dinge aus der Jugend und den frühen Erwachsenenjahren. Gut ist alles, was man anfassen oder riechen kann: ein Zollstock, ein Stück Kernseife, ein Stopfei, Kaffeebohnen, eine Ansichtskarte. Lassen Sie einige Fotos groß kopieren und schreiben Sie Namen und Ort darunter. So kann auch der Besuch mitreden.

    Nehmen Sie immer nur **ein** Stück heraus. Geben Sie es in die Hand und warten Sie ab.

    ## Erzählen lassen, nicht abfragen

    „Wer ist das auf dem Bild?“ ist eine Prüfung, bei der man durchfallen kann. Liefern Sie die Fakten lieber selbst: „Das bist du mit Hilde an der Ostsee. Ihr seht fröhlich aus.“ Fragen Sie nach Meinungen: „War das Wasser nicht furchtbar kalt?“ Ob die Jahreszahl stimmt, ist gleichgültig. Auch die Geschichte, die Sie schon auswendig kennen, darf noch einmal kommen.

    ## Zehn Lieder

    Musik erreicht viele noch, wenn Gespräche schwer werden. Suchen Sie Stücke aus der Zeit, als die Person etwa fünfzehn bis fünfundzwanzig war, in ihrer Muttersprache. Das können Volkslieder sein, Schlager oder Rock ’n’ Roll. Singen Sie langsam und eher tief mit. Achten Sie darauf, bei welchem Lied der Fuß wippt, und spielen Sie es später vor schwierigen Momenten wie dem Waschen. Ein Radio, das den ganzen Tag läuft, ermüdet dagegen nur.

    ## Wenn Trauriges auftaucht

    Tränen sind nicht schlimm. Bleiben Sie da und sagen Sie: „Er fehlt dir.“ Krieg, Flucht oder Gewalt können aber Angst zurückbringen. Bohren Sie dann nicht nach. Sagen Sie, dass die Person jetzt in Sicherheit ist, wechseln Sie den Raum und nehmen Sie das Stück aus der Schachtel. Zwanzig Minuten sind für einen Nachmittag genug.

    > **Gut zu wissen:** Schreiben Sie auf, was Freude macht und was man besser nicht anspricht. Diese Seite hilft später jedem Pflegedienst und jeder Klinik.
  en: |
    What was for lunch today has gone. The walk to school in 1950 is still there, with every garden fence. When talking about the past, the person is once again the one who knows. That does them good, and you may learn things you have never heard.

    ## Fill a box

    Collect eight to ten things from their youth and early adult years. Anything that can be touched or smelled is good: a folding ruler, a bar of plain soap, a darning egg, coffee beans, a postcard. Have a few photos enlarged and write names and places underneath. Then visitors can join in too.

    Take out only **one** item at a time. Put it in their hand and wait.

    ## Let them tell, do not quiz

    “Who is that in the picture?” is a test that can be failed. Supply the facts yourself instead: “That's you with Hilde at the Baltic. You both look happy.” Ask for opinions: “Wasn't the water terribly cold?” Whether the year is right does not matter. Even the story you know by heart may come round again.

    ## Ten songs

    Music still reaches many people when conversation becomes hard. Look for pieces from when the person was about fifteen to twenty-five, in their mother tongue. They might be folk songs, hits or rock 'n' roll. Sing along slowly and fairly low. Notice which song sets a foot tapping, and play it later before difficult moments such as washing. A radio that runs all day, on the other hand, is only tiring.

    ## When sad things surface

    Tears are not a bad thing. Stay, and say: “You miss him.” But war, flight or violence can bring back fear. Do not probe then. Say that they are safe now, move to another room and take that item out of the box. Twenty minutes is enough for one afternoon.

    > **Good to know:** Write down what gives pleasure and what is better left alone. That page will later help every care service and hospital.
steps:
  - n: 1
    text:
      de: Eine Schachtel mit Dingen von früher füllen.
      en: Fill a box with things from the past.
  - n: 2
    text:
      de: Fünf Fotos vergrößern und beschriften.
      en: Enlarge and label five photos.
  - n: 3
    text:
      de: Zehn Lieder aus der Jugend zusammenstellen.
      en: Put together ten songs from their youth.
  - n: 4
    text:
      de: Ein Stück zeigen und erzählen lassen, ohne zu verbessern.
      en: Show one item and let them talk without correcting.
  - n: 5
    text:
      de: Notieren, was Freude gemacht hat.
      en: Note what gave pleasure.
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: 'Weiterlesen: Deutsche Alzheimer Gesellschaft'
      en: 'Further reading: German Alzheimer Society'
    url: https://www.deutsche-alzheimer.de
