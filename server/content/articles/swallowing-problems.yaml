slug: swallowing-problems
category: nutrition
position: 270
tags: [dementia, after_hospital]
careLevels: [3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Wenn das Schlucken schwerfällt
  en: When swallowing is difficult
summary:
  de: Warnzeichen erkennen, sicher Essen reichen und im Notfall richtig handeln.
  en: Spot the warning signs, help with meals safely and act correctly in an emergency.
keywords:
  de: Schluckstörung, Dysphagie, verschlucken, hustet beim Essen, ersticken, andicken, püriert, Essen anreichen, kriegt keine Luft, bekommt keine Luft, Atemnot, Husten, würgt, kriegt nichts runter, Tabletten schlucken, füttern, Brei, Lungenentzündung
  en: dysphagia, choking, coughs when eating, thickener, puree, feeding, cannot breathe, cannot swallow, gagging, pneumonia
bodyMarkdown:
  de: |
    > **Wenn jemand gerade keine Luft bekommt:** Kann die Person husten, lassen Sie sie kräftig husten. Kann sie weder husten noch sprechen, wählen Sie [112](tel:112) und stellen Sie auf laut. Beugen Sie sie nach vorn und schlagen Sie bis zu fünfmal zwischen die Schulterblätter. Die Leitstelle sagt Ihnen, wie es weitergeht. Wird sie bewusstlos und atmet nicht normal, beginnen Sie mit der Herzdruckmassage.

    ## Die leisen Zeichen

    Nach einem Schlaganfall, bei Parkinson oder Demenz gerät Essen leichter in die Luftröhre. Das kann eine Lungenentzündung auslösen. Achten Sie auf Husten und Räuspern beim Essen, eine gurgelnde Stimme nach dem Trinken, Reste in der Wange und sehr lange Mahlzeiten. Manche verschlucken sich, ohne zu husten. Dann fallen nur Fieber oder Gewichtsverlust auf.

    Schildern Sie das in den nächsten Tagen der Praxis und fragen Sie nach einer Schluckuntersuchung und Logopädie. Dort wird festgelegt, welche Kost sicher ist. Dicken Sie Getränke nicht auf Verdacht an, und mörsern Sie Tabletten nur nach Rückfrage.

    ## Sicherer essen

    Essen gibt es nur, wenn die Person ganz wach ist und aufrecht sitzt, am besten am Tisch. Der Kopf ist leicht nach vorn geneigt, nie im Nacken. Deshalb sind Schnabelbecher oft ungünstig. Setzen Sie sich auf Augenhöhe, denn wer zu Ihnen hochschaut, hebt das Kinn.

    Nehmen Sie einen Teelöffel. Warten Sie, bis geschluckt wurde und der Mund leer ist. Stellen Sie keine Fragen, solange gekaut wird, und lassen Sie den Fernseher aus. Klingt die Stimme feucht, bitten Sie um Räuspern und Nachschlucken. Spülen Sie einen Bissen nicht mit einem Getränk hinunter.

    Schwierig sind Krümeliges wie Kekse und Reis, Faseriges, Klebriges und alles, was fest und flüssig mischt, etwa Suppe mit Einlage. Weiche, gleichmäßige Speisen gehen oft besser.

    ## Nach dem Essen

    Lassen Sie die Person etwa eine halbe Stunde aufrecht sitzen. Entfernen Sie Reste und [pflegen Sie den Mund](article:mouth-and-dentures), damit weniger Keime in die Lunge gelangen.

    > **Wann Sie Hilfe rufen:** Bei Fieber oder rasselndem Atem rufen Sie heute die Praxis oder die [116 117](tel:116117). Bei Atemnot oder einer ganz plötzlich aufgetretenen Schluckstörung wählen Sie [112](tel:112).
  en: |
    > **If someone cannot breathe right now:** If they can cough, let them cough hard. If they can neither cough nor speak, dial [112](tel:112) and switch to speaker. Bend them forward and give up to five blows between the shoulder blades. The dispatcher will tell you what to do next. If they become unconscious and are not breathing normally, start chest compressions.

    ## The quiet signs

    After a stroke, or with Parkinson's or dementia, food enters the windpipe more easily. That can cause pneumonia. Watch for coughing and throat clearing at meals, a gurgling voice after drinking, food left in the cheek and very long meals. Some people inhale food without coughing. Then only fever or weight loss gives it away.

    Describe this to the doctor in the next few days and ask about a swallowing test and speech therapy. They will establish which foods are safe. Do not thicken drinks on a hunch, and crush tablets only after asking.

    ## Eating more safely

    Offer food only when the person is fully awake and sitting upright, ideally at the table. The head tilts slightly forward, never back. That is why spouted beakers are often a poor choice. Sit at eye level, because anyone looking up at you lifts their chin.

    Use a teaspoon. Wait until they have swallowed and the mouth is empty. Ask no questions while they chew, and leave the television off. If the voice sounds wet, ask them to clear their throat and swallow again. Do not wash a mouthful down with a drink.

    Difficult foods are crumbly ones such as biscuits and rice, stringy or sticky ones, and anything that mixes solid and liquid, such as soup with pieces. Soft, even textures often go down better.

    ## After the meal

    Keep the person sitting upright for about half an hour. Remove leftovers and [clean the mouth](article:mouth-and-dentures), so that fewer germs reach the lungs.

    > **When to call for help:** For fever or rattling breath, call the practice or [116 117](tel:116117) today. For breathlessness, or a swallowing problem that comes on very suddenly, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Notieren, bei welchen Speisen und Getränken gehustet wird.
      en: Note which foods and drinks cause coughing.
  - n: 2
    text:
      de: In der Praxis nach Schluckuntersuchung und Logopädie fragen.
      en: Ask the doctor about a swallowing test and speech therapy.
  - n: 3
    text:
      de: Nur wach und aufrecht essen lassen, mit kleinem Löffel.
      en: Offer food only when awake and upright, with a small spoon.
  - n: 4
    text:
      de: Danach den Mund säubern und eine halbe Stunde sitzen lassen.
      en: Afterwards, clean the mouth and stay seated for half an hour.
  - n: 5
    text:
      de: Die Handgriffe bei Ersticken in einem Erste-Hilfe-Kurs üben.
      en: Practise what to do for choking in a first aid course.
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
