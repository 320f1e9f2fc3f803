slug: restless-nights
category: everyday
position: 200
tags: [dementia]
careLevels: [2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Unruhige Nächte
  en: Restless nights
summary:
  de: Was um drei Uhr morgens hilft und was Sie am Tag für die nächste Nacht tun können.
  en: What helps at three in the morning and what you can do by day for the next night.
keywords:
  de: nachts wach, läuft herum, wandert, schläft nicht, ruft, Unruhe, Demenz, weglaufen, Tag-Nacht-Rhythmus, weggelaufen, läuft weg, vermisst, verschwunden, verirrt, steht nachts auf, geistert, schreit nachts, nachtaktiv, Schlafmittel, Bettgitter
  en: awake at night, wandering, will not sleep, calls out, sundowning, dementia, missing, runs away, lost, gets up at night, sleeping pills, bed rails
bodyMarkdown:
  de: |
    Es ist drei Uhr, und Ihr Vater steht angezogen im Flur, weil er zur Arbeit muss. Für ihn ist das wahr. Ein Streit über die Uhrzeit macht nur beide wacher.

    ## Jetzt in der Nacht

    Machen Sie gedämpftes Licht, kommen Sie von vorn und sprechen Sie leise. Gehen Sie auf die Sorge ein: „Du willst pünktlich sein. Es ist noch Zeit, setz dich kurz zu mir.“ Prüfen Sie dann das Naheliegende: Toilette, nasse Einlage, Durst, Hunger, kalte Füße, Schmerzen. Gerade Schmerzen zeigen sich bei Demenz oft nur als Unruhe.

    Gehen Sie ein paar Schritte mit und bieten Sie etwas Warmes an. Führen Sie danach über die Toilette zurück zum Bett. Schläft er lieber im Sessel oder in der Hose, ist das für heute in Ordnung.

    ## Am nächsten Tag

    Die innere Uhr braucht Tageslicht. Gehen Sie vormittags hinaus oder frühstücken Sie am Fenster. Halten Sie den Mittagsschlaf kurz und lassen Sie Kaffee am Nachmittag weg. Rechnen Sie auch nach: Wer um sieben ins Bett gebracht wird, hat um drei ausgeschlafen. Schalten Sie vor der Dämmerung das Licht ein und halten Sie den Abend ruhig und immer gleich.

    ## Sicher, ohne einzusperren

    Nachtlichter, ein gesicherter Herd und ein Signal an der Wohnungstür lassen Sie ruhiger liegen. Schließen Sie niemanden im Zimmer ein. Über Bettgitter klettern unruhige Menschen hinweg und fallen dann tiefer. Geben Sie keine Schlafmittel ohne ärztlichen Rat, auch keine rezeptfreien: Sie können Verwirrtheit und Stürze verstärken.

    Schreiben Sie jede Nacht auf, in der Sie helfen mussten. Nächtliche Unruhe zählt bei der [Begutachtung](glossary:assessment). Ab Pflegegrad 2 gibt es außerdem ein eigenes Budget für [Tages- und Nachtpflege](glossary:day_night_care).

    > **Wann Sie Hilfe rufen:** Ist die Verwirrtheit binnen Stunden neu aufgetreten oder viel stärker als sonst, braucht es sofort ärztliche Hilfe: [116 117](tel:116117), bei Schläfrigkeit, Atemnot oder Lähmung [112](tel:112). Ist die Person aus der Wohnung verschwunden, rufen Sie gleich die Polizei unter [110](tel:110).
  en: |
    It is three o'clock and your father is standing in the hall, fully dressed, because he has to go to work. For him that is true. Arguing about the time only wakes you both up more.

    ## Now, in the night

    Put on a dim light, approach from the front and speak softly. Respond to the worry: “You want to be on time. There is still a while, come and sit with me.” Then check the obvious: toilet, wet pad, thirst, hunger, cold feet, pain. In dementia, pain often shows only as restlessness.

    Walk a few steps with him and offer something warm. Then lead him back to bed by way of the toilet. If he would rather sleep in the armchair or in his trousers, that is fine for tonight.

    ## The next day

    The body clock needs daylight. Go out in the morning or have breakfast by the window. Keep the midday nap short and skip afternoon coffee. Do the sums, too: someone put to bed at seven has slept enough by three. Switch the lights on before dusk and keep evenings quiet and always the same.

    ## Safe without being locked in

    Night lights, a secured cooker and a chime on the front door let you rest more easily. Never lock anyone in their room. Restless people climb over bed rails and then fall further. Give no sleeping aids without medical advice, not even over-the-counter ones: they can worsen confusion and falls.

    Write down every night on which you had to help. Night-time restlessness counts in the [assessment](glossary:assessment). From care level 2 there is also a separate budget for [day and night care](glossary:day_night_care).

    > **When to call for help:** Confusion that appears within hours, or is much worse than usual, needs medical help at once: [116 117](tel:116117), or [112](tel:112) with drowsiness, breathlessness or paralysis. If the person has gone missing from home, call the police on [110](tel:110) straight away.
steps:
  - n: 1
    text:
      de: Leise sprechen und auf die Sorge eingehen, ohne zu widersprechen.
      en: Speak softly and respond to the worry without contradicting.
  - n: 2
    text:
      de: Toilette, Durst, Kälte und Schmerzen prüfen.
      en: Check for toilet, thirst, cold and pain.
  - n: 3
    text:
      de: Morgen Vormittag eine halbe Stunde ans Tageslicht gehen.
      en: Get half an hour of daylight tomorrow morning.
  - n: 4
    text:
      de: Herd und Wohnungstür sichern, Nachtlichter einstecken.
      en: Secure the cooker and front door and plug in night lights.
  - n: 5
    text:
      de: Eine Woche lang die Nächte notieren und der Praxis zeigen.
      en: Record the nights for a week and show the doctor.
action:
  kind: benefit
  code: day_night_care
  label:
    de: Tages- und Nachtpflege ansehen
    en: See day and night care
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: §§ 14, 15, 41 SGB XI
      en: §§ 14, 15, 41 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
  - label:
      de: 'Weiterlesen: Deutsche Alzheimer Gesellschaft'
      en: 'Further reading: German Alzheimer Society'
    url: https://www.deutsche-alzheimer.de
