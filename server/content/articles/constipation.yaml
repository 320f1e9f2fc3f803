slug: constipation
category: nutrition
position: 410
tags: []
careLevels: [1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Verstopfung sanft lösen
  en: Easing constipation gently
summary:
  de: Was Essen, Trinken und ein Fußhocker bewirken und welche Zeichen nicht warten dürfen.
  en: What food, drink and a footstool can do, and which signs cannot wait.
keywords:
  de: Stuhlgang, Verdauung, harter Stuhl, Bauchweh, Abführmittel, Ballaststoffe, Durchfall, Darm, kann nicht aufs Klo, kann nicht auf Toilette, verstopft, Blähungen, Bauchschmerzen, abführen, Einlauf
  en: bowels, digestion, hard stool, stomach ache, laxative, fibre, diarrhoea, constipated, cannot poo, bloating, enema
bodyMarkdown:
  de: |
    Über Verdauung spricht niemand gern. Dabei kann ein voller Darm den Appetit nehmen, auf die Blase drücken und Menschen mit Demenz sehr unruhig machen. Täglicher Stuhlgang muss nicht sein. Entscheidend ist, ob er seltener kommt als gewohnt, hart ist oder wehtut.

    ## Den Überblick behalten

    Machen Sie im Kalender ein Zeichen für jeden Stuhlgang, mit „hart“, „weich“ oder „flüssig“. Wenn mehrere helfen, weiß sonst niemand, dass es schon fünf Tage sind. Lassen Sie sich nicht von dünnem Stuhl täuschen: Nach Tagen ohne Stuhlgang kann Flüssiges an einem harten Pfropf vorbeilaufen. Geben Sie dann **kein Mittel gegen Durchfall,** sondern rufen Sie die Praxis an.

    ## Die beste Zeit nutzen

    Nach dem Frühstück ist der Darm am aktivsten. Ein warmes Getränk und ein paar Schritte helfen ihm. Planen Sie danach zehn ungestörte Minuten auf der Toilette ein. Ein niedriger Hocker unter den Füßen und ein leicht vorgebeugter Oberkörper erleichtern die Entleerung. Nehmen Sie den Hocker vor dem Aufstehen weg.

    Gehen Sie vor die Tür, wenn die Person sicher sitzt. Kaum jemand kann, während ein anderer wartet und zusieht. Auch ein Toilettenstuhl ist viel leichter als eine Bettpfanne.

    ## Was auf den Teller gehört

    Eingeweichte Trockenpflaumen, Kiwi, Birnenkompott, Haferbrei und Gemüsesuppe sind weich und regen die Verdauung an. Steigern Sie langsam, sonst gibt es Blähungen. Kleie, Leinsamen und Flohsamen quellen auf. Sie eignen sich nur für Menschen, die [genug trinken](article:drinking-enough) und sicher schlucken. Sonst machen sie es schlimmer.

    ## An die Medikamente denken

    Starke Schmerzmittel, Eisentabletten und manche Mittel für Blase oder Stimmung bremsen den Darm. Dagegen reicht Ernährung oft nicht. Setzen Sie nichts ab, sondern fragen Sie die Praxis, welches Abführmittel passt und ab welchem Tag Sie es geben sollen. Einläufe machen Sie nur nach Anweisung.

    > **Wann Sie Hilfe rufen:** Nach drei Tagen ohne Stuhlgang mit Beschwerden oder bei Blut im Stuhl rufen Sie die Praxis an, abends die [116 117](tel:116117). Bei starken Schmerzen, hartem, aufgetriebenem Bauch oder Erbrechen wählen Sie [112](tel:112).
  en: |
    Nobody likes talking about their bowels. Yet a full bowel can spoil the appetite, press on the bladder and make people with dementia very restless. A daily movement is not necessary. What matters is whether it comes less often than usual, is hard or hurts.

    ## Keep track

    Mark each bowel movement in the calendar as “hard”, “soft” or “liquid”. When several people help, nobody otherwise knows that it has already been five days. Do not be fooled by runny stool: after days without a movement, liquid can leak past a hard blockage. In that case give **no diarrhoea remedy,** and call the practice.

    ## Use the best time of day

    The bowel is most active after breakfast. A warm drink and a few steps help it along. Then allow ten undisturbed minutes on the toilet. A low stool under the feet and leaning slightly forward make emptying easier. Take the footstool away before they stand up.

    Step outside if the person is sitting safely. Hardly anyone can go while someone else waits and watches. A commode is also much easier than a bedpan.

    ## What belongs on the plate

    Soaked prunes, kiwi, stewed pears, porridge and vegetable soup are soft and stimulate digestion. Increase them slowly, or there will be wind. Bran, linseed and psyllium swell up. They only suit people who [drink enough](article:drinking-enough) and swallow safely. Otherwise they make things worse.

    ## Think of the medicines

    Strong painkillers, iron tablets and some medicines for the bladder or for mood slow the bowel. Diet alone is often not enough against that. Do not stop anything, but ask the doctor which laxative is suitable and from which day you should give it. Give enemas only when instructed.

    > **When to call for help:** After three days without a movement and with discomfort, or for blood in the stool, call the practice, or [116 117](tel:116117) in the evening. For severe pain, a hard, swollen belly or vomiting, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Jeden Stuhlgang im Kalender vermerken.
      en: Mark each bowel movement in the calendar.
  - n: 2
    text:
      de: Nach dem Frühstück eine ruhige Toilettenzeit einplanen.
      en: Plan a quiet time on the toilet after breakfast.
  - n: 3
    text:
      de: Täglich Kompott, Kiwi oder eingeweichte Pflaumen anbieten.
      en: Offer stewed fruit, kiwi or soaked prunes daily.
  - n: 4
    text:
      de: Die Praxis fragen, ob ein Medikament den Darm bremst.
      en: Ask the doctor whether a medicine is slowing the bowel.
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
