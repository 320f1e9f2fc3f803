slug: weight-loss
category: nutrition
position: 240
tags: [after_hospital]
careLevels: [1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Kein Appetit, weniger Gewicht
  en: No appetite, losing weight
summary:
  de: So steckt mehr Kraft in kleinen Portionen, und ab wann die Praxis es wissen muss.
  en: How to get more strength into small portions, and when the doctor needs to know.
keywords:
  de: isst nicht, isst zu wenig, nimmt ab, abgenommen, Gewichtsverlust, Mangelernährung, dünn, Trinknahrung, Eiweiß, kein Hunger, keinen Hunger, will nicht essen, mag nichts essen, appetitlos, abgemagert, Untergewicht, zunehmen, Kalorien, Übelkeit
  en: not eating, weight loss, malnutrition, thin, supplement drinks, protein, wont eat, not hungry, underweight, gain weight, calories, nausea
bodyMarkdown:
  de: |
    Der Ring sitzt locker, der Gürtel braucht ein neues Loch, der Teller bleibt halb voll. Wer im Alter ungewollt abnimmt, verliert vor allem Muskeln. Das Aufstehen wird schwerer und Wunden heilen langsamer. Das gilt auch für Menschen, die noch kräftig aussehen.

    ## Wiegen und nach dem Grund suchen

    Wiegen Sie einmal in der Woche, morgens, auf derselben Waage und in ähnlicher Kleidung. Tragen Sie den Wert ins Tagebuch ein. Sinkt er mehrere Wochen nacheinander oder fehlen zwei bis drei Kilo, vereinbaren Sie einen Termin.

    Oft steckt etwas dahinter, das sich ändern lässt: eine [drückende Prothese](article:mouth-and-dentures), Übelkeit durch ein Medikament, [Verstopfung](article:constipation), Schmerzen, Trauer oder das Essen allein. Fragen Sie auch, ob eine alte Diät noch nötig ist.

    ## Gehaltvoller statt mehr

    Ein voller Teller nimmt den letzten Appetit. Bieten Sie fünf oder sechs kleine Mahlzeiten an und reichern Sie sie an:

    - Sahne, Butter oder Öl in Suppe, Gemüse und Kartoffelbrei.
    - Zu jeder Mahlzeit etwas Eiweiß: Ei, Quark, Käse, Fisch oder Linsen.
    - Ein Milchshake mit Banane und Nussmus am Nachmittag.
    - Ein Grießbrei oder Sahnejoghurt vor dem Schlafen.

    Lassen Sie fettarme Produkte im Regal. Bei Diabetes, einer Nierenerkrankung oder [Schluckproblemen](article:swallowing-problems) besprechen Sie die Umstellung vorher mit der Praxis. Dort erfahren Sie auch, ob Trinknahrung sinnvoll ist. Sie gehört zwischen die Mahlzeiten, damit sie diese nicht verdrängt.

    ## Den Druck herausnehmen

    Kochen Sie, was früher gern gegessen wurde, auch wenn es dreimal in der Woche Pfannkuchen sind. Würzen Sie kräftiger, denn der Geschmack lässt nach. Essen Sie mit und reden Sie über etwas anderes als das Essen. Räumen Sie ohne Vorwurf ab.

    Am Lebensende lassen Hunger und Durst von selbst nach. Das liegt nicht an Ihrer Pflege. Sprechen Sie mit der Ärztin oder einem Palliativteam darüber, was dann guttut.

    > **Wann Sie Hilfe rufen:** Isst die Person zwei Tage fast nichts oder trinkt sie auch nicht, rufen Sie heute die Praxis oder die [116 117](tel:116117). Bei blutigem Erbrechen, teerschwarzem Stuhl oder starken Bauchschmerzen wählen Sie [112](tel:112).
  en: |
    The ring is loose, the belt needs a new hole, the plate stays half full. Older people who lose weight without meaning to lose mainly muscle. Getting up becomes harder and wounds heal more slowly. That also goes for people who still look well built.

    ## Weigh, and look for the reason

    Weigh once a week, in the morning, on the same scales and in similar clothes. Enter the figure in the logbook. If it falls several weeks running, or two to three kilos have gone, make an appointment.

    There is often a cause that can be changed: a [denture that rubs](article:mouth-and-dentures), nausea from a medicine, [constipation](article:constipation), pain, grief or eating alone. Also ask whether an old diet is still needed.

    ## Richer rather than more

    A full plate takes away the last bit of appetite. Offer five or six small meals and enrich them:

    - Cream, butter or oil in soup, vegetables and mashed potato.
    - Some protein at every meal: egg, quark, cheese, fish or lentils.
    - A milkshake with banana and nut butter in the afternoon.
    - Semolina pudding or a creamy yoghurt before bed.

    Leave low-fat products on the shelf. With diabetes, kidney disease or [swallowing problems](article:swallowing-problems), discuss the change with the doctor first. The doctor can also say whether supplement drinks make sense. They belong between meals, so that they do not replace them.

    ## Take the pressure off

    Cook what they always liked, even if that means pancakes three times a week. Season more strongly, because taste fades. Eat with them and talk about something other than food. Clear the table without reproach.

    At the end of life, hunger and thirst fade by themselves. That is not down to your care. Talk to the doctor or a palliative team about what gives comfort then.

    > **When to call for help:** If the person eats almost nothing for two days, or is not drinking either, call the practice or [116 117](tel:116117) today. For vomiting blood, tar-black stools or severe stomach pain, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Morgen früh wiegen und den Wert im Tagebuch eintragen.
      en: Weigh tomorrow morning and enter it in the logbook.
  - n: 2
    text:
      de: Drei Tage notieren, wie viel vom Teller gegessen wird.
      en: For three days, note how much of each plate is eaten.
  - n: 3
    text:
      de: Fünf Lieblingsgerichte erfragen und gehaltvoller zubereiten.
      en: Ask for five favourite dishes and make them richer.
  - n: 4
    text:
      de: Zwei kleine Zwischenmahlzeiten fest einplanen.
      en: Plan two small snacks a day.
  - n: 5
    text:
      de: Mit Gewichten und Medikationsplan in die Praxis gehen.
      en: Take the weights and the medication plan to the doctor.
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
