slug: everyday-tasks-together
category: activities
position: 120
tags: [dementia]
careLevels: [2]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Mitmachen statt zusehen
  en: Joining in instead of watching
summary:
  de: 'Kartoffeln schälen, Wäsche falten: Bei Pflegegrad 2 ist der Alltag die beste Beschäftigung.'
  en: 'Peeling potatoes, folding laundry: at care level 2, daily life is the best activity.'
keywords:
  de: Beschäftigung Pflegegrad 2, Haushalt, Aufgabe, sitzt nur herum, Selbstständigkeit, Tagesstruktur, nutzlos, beschäftigen, Ideen, basteln, Zeitvertreib, macht nichts mehr, aktivieren
  en: activities level 2, housework, task, just sits, independence, daily routine, keep busy, ideas, crafts, pastime
bodyMarkdown:
  de: |
    „Lass, ich mach das schon“ ist lieb gemeint und geht schneller. Wer es zwanzigmal am Tag hört, sitzt aber bald nur noch im Sessel. Was man nicht mehr tut, verlernt man. Sie brauchen dagegen kein Programm, denn die Aufgaben liegen schon in der Wohnung.

    ## Den passenden Teil finden

    Ein ganzes Mittagessen zu kochen, ist vielleicht zu viel. Es besteht aber aus zehn kleinen Arbeiten, und zwei davon gehen gut: Bohnen putzen, Quark rühren, abschmecken. Übernehmen Sie das Schwere, das Heiße und das Planen. Überlassen Sie der Person, was ihre Hände seit Jahrzehnten können.

    - **In der Küche:** Äpfel schneiden, Teig kneten, Besteck einsortieren.
    - **Bei der Wäsche:** Handtücher falten, Socken zu Paaren legen.
    - **Am Werktisch:** Schuhe putzen, Holz schleifen, Schrauben ordnen.
    - **Am Schreibtisch:** den Einkaufszettel diktieren, Angebote heraussuchen.
    - **Am Fenster:** Kräuter gießen, das Vogelhaus füllen.

    Wählen Sie, was zum Leben der Person passt. Ein früherer Buchhalter prüft lieber Kassenzettel, als Servietten zu falten. Kleinteile sind nichts für Menschen, die Dinge in den Mund nehmen.

    ## Um Hilfe bitten

    „Hilfst du mir mit den Kartoffeln?“ klingt anders als „Du solltest dich beschäftigen“. Richten Sie einen Sitzplatz mit gutem Licht ein und legen Sie nur hin, was gebraucht wird. Ein feuchtes Tuch unter dem Brett verhindert das Rutschen. Machen Sie den ersten Handgriff vor und arbeiten Sie daneben an etwas Eigenem.

    Stockt es, helfen Sie in Stufen: erst warten, dann ein Stichwort geben, dann zeigen, zuletzt die Hand führen. **Bessern Sie nicht vor ihren Augen nach.** Ein schief gefaltetes Handtuch trocknet genauso.

    ## Ein Rhythmus, der auch Ihnen passt

    Eine Viertelstunde am Vormittag genügt. Wenn dieselbe Aufgabe jeden Tag zur selben Zeit kommt, wird sie zum eigenen Amt. An eiligen Tagen dürfen Sie alles selbst machen. Hören Sie auf, bevor es mühsam wird, und bedanken Sie sich so, wie Sie es bei jedem Erwachsenen täten.

    > **Wann Sie Hilfe rufen:** Gelingt Vertrautes nach und nach nicht mehr, fragen Sie die Praxis nach Ergotherapie. Versagt plötzlich eine Hand oder die Sprache, wählen Sie [112](tel:112).
  en: |
    “Leave it, I'll do it” is kindly meant and quicker. But someone who hears it twenty times a day soon does nothing but sit in the armchair. What we stop doing, we unlearn. You need no programme to prevent that, because the tasks are already there in the home.

    ## Find the right part

    Cooking a whole lunch may be too much. But it consists of ten small jobs, and two of them go well: trimming beans, stirring, tasting. Take on the heavy things, the hot things and the planning. Leave the person what their hands have known for decades.

    - **In the kitchen:** slicing apples, kneading dough, sorting cutlery.
    - **With the laundry:** folding towels, pairing socks.
    - **At the workbench:** polishing shoes, sanding wood, sorting screws.
    - **At the desk:** dictating the shopping list, finding special offers.
    - **At the window:** watering herbs, filling the bird feeder.

    Choose what fits the person's life. A former bookkeeper would rather check receipts than fold napkins. Small parts are not for people who put things in their mouth.

    ## Ask for help

    “Will you help me with the potatoes?” sounds different from “You should keep busy”. Set up a seat with good light and put out only what is needed. A damp cloth under the board stops it sliding. Show the first movement, then work on something of your own alongside.

    If they get stuck, help in stages: first wait, then give a cue, then show, and only last guide the hand. **Do not redo things in front of them.** A towel folded crookedly dries just as well.

    ## A rhythm that suits you too

    A quarter of an hour in the morning is enough. When the same task comes at the same time every day, it becomes their own job. On rushed days you may do everything yourself. Stop before it becomes a strain, and say thank you as you would to any adult.

    > **When to call for help:** If familiar things gradually stop working, ask the doctor about occupational therapy. If a hand or speech suddenly fails, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Drei Arbeiten aufschreiben, die früher selbstverständlich waren.
      en: Write down three jobs that used to be second nature.
  - n: 2
    text:
      de: Davon einen Teil auswählen, der im Sitzen geht.
      en: Pick one part that can be done sitting down.
  - n: 3
    text:
      de: Den Platz vorbereiten und um Hilfe bitten.
      en: Set up the place and ask for help.
  - n: 4
    text:
      de: Das Ergebnis so lassen, wie es ist.
      en: Leave the result as it is.
  - n: 5
    text:
      de: Eine feste Tageszeit dafür finden.
      en: Find a fixed time of day for it.
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
