slug: days-in-bed
category: activities
position: 130
tags: []
careLevels: [4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Gute Tage im Bett
  en: Good days in bed
summary:
  de: Bei Pflegegrad 4 wird die Welt klein. So holen Sie etwas davon ans Bett.
  en: At care level 4 the world becomes small. How to bring some of it to the bedside.
keywords:
  de: Beschäftigung Pflegegrad 4, bettlägerig, liegt nur noch, vorlesen, Hörbuch, Langeweile im Bett, Pflegebett, steht nicht mehr auf, liegt den ganzen Tag, schläft nur noch
  en: activities level 4, bedridden, bedbound, reading aloud, audiobook, bored in bed, in bed all day, sleeps all day
bodyMarkdown:
  de: |
    Legen Sie sich einmal für fünf Minuten so hin, wie die Person den ganzen Tag liegt. Was sehen Sie? Oft sind es die Zimmerdecke, eine Lampe und ein Stapel Einlagen. Wer kaum Eindrücke bekommt, döst mehr und verliert leichter die Orientierung.

    ## Den Blick verändern

    Stellen Sie das Bett so, dass Fenster und Tür zu sehen sind. Vielleicht ist das Wohnzimmer der bessere Ort, wenn die Person das möchte. Räumen Sie Pflegesachen aus dem Blickfeld. Dorthin gehören eine große Uhr, ein Foto und etwas, das sich verändert: ein Zweig in der Vase oder ein Futterhaus vor der Scheibe. Brille und Hörgerät werden auch im Bett getragen. Klingel und Getränk bleiben in Reichweite.

    ## Tag und Nacht unterscheiden

    Ziehen Sie morgens die Vorhänge auf, wechseln Sie das Oberteil und stellen Sie das Kopfteil zeitweise hoch. Fragen Sie Pflegedienst oder Physiotherapie, ob Sitzen an der Bettkante oder im Rollstuhl möglich ist. Schon wenige Minuten verändern den Tag. Denken Sie bei jeder Haltung an den [Schutz vor Druckstellen](article:preventing-pressure-sores).

    ## Zehn Minuten, die keine Pflege sind

    Wenn jeder Besuch am Bett mit Waschen oder Tabletten zu tun hat, fehlt etwas. Kommen Sie zweimal am Tag ohne Aufgabe und setzen Sie sich auf Augenhöhe.

    - Lesen Sie den Lokalteil oder eine kurze Geschichte vor.
    - Bringen Sie die Jahreszeit herein: Flieder, eine Kastanie, eine Schale Schnee.
    - Spielen Sie Domino auf einem Tablett oder ergänzen Sie Sprichwörter.
    - Fragen Sie um Rat: Welches Rezept, welches Geschenk für den Enkel?
    - Bügeln oder schälen Sie im selben Zimmer, ohne viel zu reden.

    Lassen Sie die Person selbst kämmen, eincremen oder nach dem Becher greifen, auch wenn es dauert. Bewegen Sie steife Gelenke nie gegen Widerstand.

    ## Besuch möglich machen

    Viele Freunde bleiben aus Unsicherheit weg. Geben Sie ihnen einen Auftrag: „Komm am Dienstag für zwanzig Minuten und bring die Vereinszeitung mit.“ Schalten Sie den Fernseher nur für ausgewählte Sendungen ein.

    > **Wann Sie Hilfe rufen:** Ungewohnte Schläfrigkeit, Fieber oder ein geschwollenes Bein melden Sie heute der Praxis oder der [116 117](tel:116117). Bei Atemnot wählen Sie [112](tel:112).
  en: |
    Lie down for five minutes the way the person lies all day. What do you see? Often it is the ceiling, a lamp and a stack of pads. Someone who gets few impressions dozes more and loses their bearings more easily.

    ## Change the view

    Place the bed so that the window and door can be seen. The living room may be the better place, if the person would like that. Move care supplies out of sight. What belongs in view is a large clock, a photo and something that changes: a twig in a vase or a bird feeder outside the window. Glasses and hearing aid are worn in bed too. Bell and drink stay within reach.

    ## Tell day from night

    Open the curtains in the morning, change their top and raise the head of the bed for a while. Ask the care service or physiotherapist whether sitting on the edge of the bed or in a wheelchair is possible. Even a few minutes change the day. In every position, remember to [guard against pressure sores](article:preventing-pressure-sores).

    ## Ten minutes that are not care

    If every visit to the bedside is about washing or tablets, something is missing. Come twice a day without a task and sit at eye level.

    - Read out the local news or a short story.
    - Bring the season in: lilac, a conker, a bowl of snow.
    - Play dominoes on a tray or complete proverbs.
    - Ask for advice: which recipe, which present for the grandson?
    - Iron or peel vegetables in the same room without saying much.

    Let the person comb their hair, put on cream or reach for the cup themselves, even if it takes time. Never move stiff joints against resistance.

    ## Make visits possible

    Many friends stay away because they feel unsure. Give them a job: “Come on Tuesday for twenty minutes and bring the club newsletter.” Turn the television on only for chosen programmes.

    > **When to call for help:** Report unusual drowsiness, fever or a swollen leg to the practice or [116 117](tel:116117) today. For breathlessness, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Das Zimmer aus der Sicht des Kopfkissens ansehen.
      en: Look at the room from the pillow's point of view.
  - n: 2
    text:
      de: Uhr, Foto und etwas Lebendiges ins Blickfeld stellen.
      en: Put a clock, a photo and something living in view.
  - n: 3
    text:
      de: Heute zehn Minuten ohne Pflegeaufgabe am Bett sitzen.
      en: Sit by the bed for ten minutes today without a care task.
  - n: 4
    text:
      de: Eine Fachkraft fragen, ob Sitzen möglich ist.
      en: Ask a professional whether sitting up is possible.
  - n: 5
    text:
      de: Einen kurzen Besuch für diese Woche verabreden.
      en: Arrange a short visit for this week.
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
