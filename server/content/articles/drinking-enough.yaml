slug: drinking-enough
category: nutrition
position: 100
tags: [dementia]
careLevels: [0, 1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Genug trinken, auch ohne Durst
  en: Drinking enough without feeling thirsty
summary:
  de: Warum Ermahnen selten hilft, was besser wirkt und wann es gefährlich wird.
  en: Why nagging rarely helps, what works better and when it becomes dangerous.
keywords:
  de: trinkt nicht, trinkt zu wenig, Flüssigkeit, Wasser, ausgetrocknet, dehydriert, Hitze, dunkler Urin, will nichts trinken, vergisst zu trinken, Getränke, Trinkmenge, Austrocknung, heiß, Sommer
  en: will not drink, fluids, water, dehydrated, heat, dark urine, wont drink, not drinking, thirst, hot weather
bodyMarkdown:
  de: |
    Im Alter lässt der Durst nach. Wer sagt „Ich habe keinen Durst“, ist also nicht stur. Und „Du musst mehr trinken“ hat die Person vermutlich schon hundertmal gehört.

    ## Erst messen

    Füllen Sie morgens eine Kanne und sehen Sie abends nach, was fehlt. Zählen Sie Kaffee, Tee, Milch und Suppe dazu. Fragen Sie die Praxis, welche Tagesmenge richtig ist. **Bei Herz- oder Nierenschwäche kann auch zu viel schaden;** dann gilt die ärztlich genannte Grenze.

    ## Den Grund finden

    Viele trinken absichtlich wenig, weil sie fürchten, nicht rechtzeitig zur Toilette zu kommen. Dann hilft ein [sicherer Weg dorthin](article:incontinence) mehr als jedes Zureden. Bieten Sie den größten Teil bis zum Nachmittag an. Andere bekommen die Flasche nicht auf, können das volle Glas nicht heben oder sehen klares Wasser im klaren Glas nicht. Wer beim Trinken hustet, hat vielleicht eine [Schluckstörung](article:swallowing-problems).

    ## Was besser wirkt als Ermahnen

    Setzen Sie sich dazu, schenken Sie zwei Gläser ein und stoßen Sie an. Geben Sie das Glas in die Hand, statt zu fragen. Ein kleines Glas, das oft gefüllt wird, schreckt weniger ab als ein großer Becher. Knüpfen Sie das Trinken an feste Momente: nach dem Aufstehen, zu den Tabletten, zu jeder Mahlzeit, zur Lieblingssendung.

    Es muss kein Wasser sein. Saftschorle, Kakao, Buttermilch und Brühe zählen ebenso. Menschen mit Demenz mögen oft Süßes und greifen eher zu einem farbigen Becher. Auch Melone, Gurke, Kompott und Joghurt bringen Flüssigkeit. Flößen Sie nie etwas gegen den Willen ein, und nie im Liegen oder im Halbschlaf.

    ## An heißen Tagen

    Bei Hitze, Fieber, Erbrechen oder Durchfall wird es schnell knapp. Bieten Sie dann häufiger an und fragen Sie die Praxis früh, ob Medikamente angepasst werden müssen, vor allem Entwässerungstabletten. Ändern Sie daran nichts selbst.

    > **Wann Sie Hilfe rufen:** Hat die Person einen Tag lang kaum getrunken, kaum Urin gelassen oder ist sie ungewohnt matt, rufen Sie heute noch die Praxis oder die [116 117](tel:116117) an. Ist sie plötzlich verwirrt, schwer zu wecken oder bricht zusammen, wählen Sie [112](tel:112).
  en: |
    Thirst fades with age. Someone who says “I am not thirsty” is not being stubborn. And they have probably heard “You must drink more” a hundred times already.

    ## Measure first

    Fill a jug in the morning and see in the evening how much has gone. Add coffee, tea, milk and soup. Ask the doctor what daily amount is right. **With heart or kidney failure, too much can also do harm;** then the doctor's limit applies.

    ## Find the reason

    Many people drink little on purpose because they fear not reaching the toilet in time. Then a [safe way to get there](article:incontinence) helps more than any coaxing. Offer most of the day's drinks by the afternoon. Others cannot open the bottle, cannot lift a full glass, or do not see clear water in a clear glass. Someone who coughs while drinking may have a [swallowing problem](article:swallowing-problems).

    ## What works better than nagging

    Sit down with them, pour two glasses and say cheers. Put the glass in their hand instead of asking. A small glass that is often refilled is less daunting than a big mug. Tie drinking to fixed moments: after getting up, with the tablets, at every meal, during a favourite programme.

    It does not have to be water. Diluted juice, cocoa, buttermilk and broth count too. People with dementia often like sweet things and are more likely to reach for a coloured cup. Melon, cucumber, stewed fruit and yoghurt also provide fluid. Never pour anything in against their will, and never while they are lying down or half asleep.

    ## On hot days

    With heat, fever, vomiting or diarrhoea, fluid runs short quickly. Offer drinks more often, and ask the doctor early whether medicines need adjusting, above all water tablets. Do not change them yourself.

    > **When to call for help:** If the person has hardly drunk or passed urine for a day, or is unusually weak, call the practice or [116 117](tel:116117) today. If they are suddenly confused, hard to wake or collapse, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Jetzt ein kleines Glas vom Lieblingsgetränk reichen und mittrinken.
      en: Hand over a small glass of their favourite drink now, and have one too.
  - n: 2
    text:
      de: Drei Tage lang notieren, wie viel getrunken wird.
      en: Note how much they drink for three days.
  - n: 3
    text:
      de: Die Praxis nach der richtigen Tagesmenge fragen.
      en: Ask the doctor for the right daily amount.
  - n: 4
    text:
      de: Fragen, ob die Sorge vor dem Toilettengang dahintersteckt.
      en: Ask whether worry about the toilet is behind it.
  - n: 5
    text:
      de: An jeden Lieblingsplatz einen gefüllten Becher stellen.
      en: Put a filled cup by each favourite seat.
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
