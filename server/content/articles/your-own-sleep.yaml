slug: your-own-sleep
category: self_care
position: 340
tags: [dementia, working_caregiver]
careLevels: [2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Selbst wieder schlafen
  en: Getting your own sleep back
summary:
  de: Was gegen Grübeln und ständiges Horchen hilft und wie Sie zu einer freien Nacht kommen.
  en: What helps against brooding and constant listening, and how to get a night off.
keywords:
  de: kann nicht schlafen, müde, Schlafmangel, Schlafstörung, grübeln, wach liegen, einschlafen, übermüdet, durchschlafen, schlaflos, ich schlafe schlecht, Albträume
  en: cannot sleep, tired, insomnia, lack of sleep, lying awake, worrying, sleepless, sleep deprived
bodyMarkdown:
  de: |
    Wer pflegt, schläft oft mit einem offenen Ohr. Selbst in ruhigen Nächten bleibt der Körper in Bereitschaft. Nach einigen Wochen wird man dünnhäutig und vergesslich. Das ist Schlafmangel und kein Charakterfehler. Was hilft, hängt davon ab, was Sie wach hält.

    ## Wenn die Gedanken kreisen

    Schreiben Sie am frühen Abend auf, was offen ist, und zu jedem Punkt nur den nächsten Schritt: „Morgen um neun die Kasse anrufen.“ Meldet sich der Gedanke nachts, steht er schon auf dem Zettel. Drehen Sie den Wecker zur Wand.

    Atmen Sie im Liegen ruhig ein und etwas länger aus, ein paar Minuten lang. Wenn Sie merken, dass Sie sich nur noch wälzen, stehen Sie auf. Setzen Sie sich bei schwachem Licht mit etwas Langweiligem hin, bis die Augen schwer werden. Lassen Sie das Handy dabei liegen, auch diese App.

    ## Wenn Sie horchen

    Überlegen Sie, wovon Sie wirklich geweckt werden müssen. Eine Funkklingel am Bett oder eine Sensormatte meldet genau das. Ein Babyfon überträgt dagegen jedes Husten. Sprechen Sie solche Hilfen mit der Person ab. Getrennte Schlafzimmer sind auch nach fünfzig Ehejahren kein Liebesentzug.

    ## Wenn Sie aufstehen müssen

    Legen Sie abends Einlagen, frische Wäsche und ein Getränk bereit. Machen Sie nur so viel Licht, dass Sie sicher gehen, und erledigen Sie nur das Nötige. Gehen Sie den [Ursachen unruhiger Nächte](article:restless-nights) nach. Tagsüber helfen zwanzig Minuten Schlaf mehr als der vierte Kaffee. Alkohol lässt schneller einschlafen, macht aber die zweite Nachthälfte unruhig.

    ## Eine Nacht gehört Ihnen

    Gegen drei Unterbrechungen pro Nacht hilft kein Tee. Dann brauchen Sie Ablösung. Bitten Sie jemanden um eine feste Nacht in der Woche und schlafen Sie möglichst woanders. Ab Pflegegrad 2 kann die Pflegekasse eine Vertretung über die [Verhinderungspflege](glossary:substitute_care) bezahlen. Mancherorts gibt es auch Nachtpflege.

    > **Wann Sie Hilfe rufen:** Schlafen Sie seit etwa einem Monat schlecht oder nicken Sie tagsüber ein, gehen Sie in Ihre eigene Hausarztpraxis. Fahren Sie übermüdet nicht Auto. Nehmen Sie keine Schlafmittel ohne ärztlichen Rat, schon gar nicht die der gepflegten Person.
  en: |
    People who give care often sleep with one ear open. Even on quiet nights the body stays on call. After a few weeks you become thin-skinned and forgetful. That is lack of sleep, not a flaw of character. What helps depends on what keeps you awake.

    ## When your thoughts go round

    In the early evening, write down what is unresolved, and for each item only the next step: “Ring the fund at nine tomorrow.” If the thought turns up at night, it is already on the list. Turn the alarm clock to the wall.

    Lying down, breathe in calmly and out for a little longer, for a few minutes. If you find you are only tossing and turning, get up. Sit in dim light with something dull until your eyes grow heavy. Leave the phone alone, this app included.

    ## When you lie listening

    Think about what you really need to be woken for. A wireless bell by the bed or a sensor mat reports exactly that. A baby monitor, by contrast, transmits every cough. Agree on such aids with the person. Separate bedrooms are no withdrawal of love, even after fifty years of marriage.

    ## When you have to get up

    Lay out pads, fresh linen and a drink in the evening. Use only enough light to walk safely, and do only what is necessary. Look into the [causes of restless nights](article:restless-nights). By day, twenty minutes of sleep help more than a fourth coffee. Alcohol gets you to sleep faster but makes the second half of the night restless.

    ## One night belongs to you

    No tea helps against three interruptions a night. Then you need relief. Ask someone to take one fixed night a week, and sleep elsewhere if you can. From care level 2 the fund can pay for a stand-in through [substitute care](glossary:substitute_care). Night care is available in some places too.

    > **When to call for help:** If you have slept badly for about a month or nod off by day, see your own doctor. Do not drive when overtired. Take no sleeping pills without medical advice, least of all those of the person you care for.
steps:
  - n: 1
    text:
      de: Offene Punkte mit je einem nächsten Schritt aufschreiben.
      en: Write down open matters with one next step each.
  - n: 2
    text:
      de: Alles für die Nacht bereitlegen.
      en: Lay out everything for the night.
  - n: 3
    text:
      de: Eine Woche lang zählen, wie oft Sie geweckt werden.
      en: Count for a week how often you are woken.
  - n: 4
    text:
      de: Eine bestimmte Person um eine bestimmte Nacht bitten.
      en: Ask a specific person for a specific night.
  - n: 5
    text:
      de: Bei anhaltend schlechtem Schlaf einen eigenen Arzttermin machen.
      en: If poor sleep persists, book a doctor's appointment for yourself.
action:
  kind: benefit
  code: substitute_care
  label:
    de: Verhinderungspflege ansehen
    en: See substitute care
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: §§ 39b, 41 SGB XI
      en: §§ 39b, 41 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
