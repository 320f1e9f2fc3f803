slug: eating-with-dementia
category: nutrition
position: 310
tags: [dementia]
careLevels: [2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Essen mit Demenz
  en: Mealtimes with dementia
summary:
  de: Wenn das Besteck fremd wird, niemand sitzen bleibt oder das Essen vergessen ist.
  en: When cutlery becomes strange, nobody stays seated or the meal is forgotten.
keywords:
  de: verweigert Essen, vergisst zu essen, Fingerfood, Besteck, nur Süßes, macht den Mund nicht auf, Alzheimer, spielt mit dem Essen, spuckt Essen aus, isst ständig, füttern
  en: refuses food, forgets to eat, finger food, cutlery, only sweets, plays with food, spits out food
bodyMarkdown:
  de: |
    Ihre Mutter sitzt vor dem Teller und fängt nicht an. Das muss nicht heißen, dass sie keinen Hunger hat. Vielleicht erkennt sie das Essen nicht, oder ihr fehlt der erste Handgriff.

    ## Den Tisch lesbar machen

    Weißer Reis auf weißem Teller auf weißer Decke ist kaum zu sehen. Nehmen Sie einen einfarbigen, kräftig getönten Teller und gutes Licht. Räumen Sie Blumen, Zeitung und Gewürze weg. Legen Sie nur das Besteck hin, das gebraucht wird, und servieren Sie einen Gang nach dem anderen. Prüfen Sie die Temperatur selbst, denn „zu heiß“ wird oft nicht mehr bemerkt.

    ## Den Anfang schenken

    Der Duft von Zwiebeln oder Kaffee kündigt die Mahlzeit besser an als die Uhr. Setzen Sie sich gegenüber und essen Sie selbst, damit sie es abschauen kann. Hilft das nicht, geben Sie ihr den Löffel in die Hand, legen Ihre Hand darunter und führen die ersten Bissen gemeinsam. Oft läuft die Bewegung dann allein weiter.

    ## Wenn die Regeln nicht mehr passen

    **Sie isst mit den Fingern.** Dann kochen Sie dafür: Kartoffelspalten, kleine Frikadellen, weiche Gemüsestücke, Brot in Streifen. Selbst zu essen ist wichtiger als Tischmanieren.

    **Sie bleibt nicht sitzen.** Stellen Sie Häppchen an ihren Weg und bleiben Sie in der Nähe. Wer viel läuft, braucht mehr Energie. Bei [Schluckproblemen](article:swallowing-problems) wird nur im Sitzen gegessen.

    **Sie mag nur noch Süßes.** Süßen Sie ruhig auch Herzhaftes, etwa mit Apfelmus. Bei Diabetes fragen Sie vorher die Praxis.

    **„Ich habe noch nichts bekommen.“** Widersprechen Sie nicht. Teilen Sie Mahlzeiten in zwei Portionen, dann gibt es immer einen Nachschlag.

    **Der Mund bleibt zu.** Drängen Sie nicht. Versuchen Sie es in einer halben Stunde wieder und schauen Sie nach [Schmerzen im Mund](article:mouth-and-dentures).

    Schließen Sie Putzmittel und Waschkapseln weg, denn sie werden mit Essbarem verwechselt. Sehen Sie regelmäßig nach Verdorbenem im Kühlschrank.

    > **Wann Sie Hilfe rufen:** Lehnt jemand plötzlich Essen und Trinken ab, rufen Sie am selben Tag die Praxis oder die [116 117](tel:116117). Wurde Putzmittel geschluckt, wählen Sie [112](tel:112) und lösen Sie kein Erbrechen aus.
  en: |
    Your mother sits in front of her plate and does not start. That need not mean she is not hungry. Perhaps she does not recognise the food, or cannot find the first movement.

    ## Make the table easy to read

    White rice on a white plate on a white cloth is hard to see. Use a plain, strongly coloured plate and good light. Clear away flowers, newspaper and condiments. Lay only the cutlery that is needed and serve one course at a time. Check the temperature yourself, because “too hot” often goes unnoticed.

    ## Give her the start

    The smell of onions or coffee announces a meal better than the clock does. Sit opposite and eat too, so that she can copy you. If that does not help, put the spoon in her hand, place your hand under hers and guide the first mouthfuls together. The movement often carries on by itself.

    ## When the rules no longer fit

    **She eats with her fingers.** Then cook for that: potato wedges, small meatballs, soft pieces of vegetable, bread in strips. Feeding herself matters more than table manners.

    **She will not stay seated.** Put snacks along her route and stay close. Someone who walks a lot needs more energy. With [swallowing problems](article:swallowing-problems), eat only sitting down.

    **She only likes sweet things.** Feel free to sweeten savoury food, with apple sauce for example. With diabetes, ask the doctor first.

    **“I have not had anything yet.”** Do not contradict her. Split meals into two portions, so that there is always a second helping.

    **Her mouth stays shut.** Do not push. Try again in half an hour and look for [pain in the mouth](article:mouth-and-dentures).

    Lock away cleaning products and laundry capsules, because they get mistaken for food. Check the fridge regularly for anything that has gone off.

    > **When to call for help:** If someone suddenly refuses food and drink, call the practice or [116 117](tel:116117) the same day. If a cleaning product has been swallowed, dial [112](tel:112) and do not make them vomit.
steps:
  - n: 1
    text:
      de: Den Tisch bis auf Teller, Löffel und Becher abräumen.
      en: Clear the table except for plate, spoon and cup.
  - n: 2
    text:
      de: Einen Teller wählen, von dem sich das Essen abhebt.
      en: Choose a plate on which the food stands out.
  - n: 3
    text:
      de: Gegenüber Platz nehmen und mitessen.
      en: Sit opposite and eat too.
  - n: 4
    text:
      de: Eine Mahlzeit als Fingerfood ausprobieren.
      en: Try one meal as finger food.
  - n: 5
    text:
      de: Putzmittel außer Reichweite räumen.
      en: Move cleaning products out of reach.
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: 'Weiterlesen: Deutsche Alzheimer Gesellschaft'
      en: 'Further reading: German Alzheimer Society'
    url: https://www.deutsche-alzheimer.de
