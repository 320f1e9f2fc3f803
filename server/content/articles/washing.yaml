slug: washing
category: everyday
position: 260
tags: [dementia]
careLevels: [2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Beim Waschen und Duschen helfen
  en: Helping with washing and showering
summary:
  de: Mit Würde, ohne Frieren, und was Sie tun können, wenn die Antwort Nein ist.
  en: With dignity, without getting cold, and what to do when the answer is no.
keywords:
  de: Körperpflege, baden, Hygiene, will sich nicht waschen, Haare, Intimpflege, riecht, Scham, Dusche, Badewanne, anziehen, ausziehen, Kleidung wechseln, stinkt, trockene Haut, juckt, eincremen
  en: bath, hygiene, refuses to wash, personal care, hair, smell, shower, dressing, changing clothes, dry skin, itching
bodyMarkdown:
  de: |
    Sich vom eigenen Kind oder vom Partner waschen zu lassen, kostet Überwindung. Für Sie ist es vermutlich genauso fremd. Es hilft, das einmal auszusprechen: „Für mich ist das auch neu. Sag mir, wie du es haben möchtest.“

    ## Weniger ist genug

    Niemand muss täglich duschen. Ein- bis zweimal in der Woche reicht meist, wenn Gesicht, Hände, Achseln, Hautfalten und Intimbereich jeden Tag gewaschen werden. Alte Haut trocknet schnell aus. Nehmen Sie lauwarmes Wasser und wenig milde Waschlotion.

    ## So geht es leichter

    Heizen Sie das Bad vor und legen Sie alles bereit, damit Sie nicht hinausgehen müssen. Auf einem Duschstuhl oder vor dem Waschbecken sitzt es sich sicherer. Decken Sie mit einem Handtuch zu, was gerade nicht gewaschen wird. Geben Sie den Waschlappen zuerst in die Hand der Person und übernehmen Sie nur Rücken, Füße und das, was sie nicht erreicht.

    Waschen Sie von oben nach unten. Der Intimbereich kommt zuletzt, mit frischem Lappen und von vorn nach hinten. Tupfen Sie Hautfalten und Zehenzwischenräume gut trocken. Cremen Sie Arme und Beine ein, aber nicht die Fußsohlen vor dem Aufstehen.

    ## Wenn die Person nicht will

    Hinter einem Nein stecken oft Kälte, Schmerz, Scham oder die Angst zu fallen. Menschen mit Demenz erschrecken leicht, wenn Wasser von oben kommt. Beginnen Sie mit der Handbrause an den Füßen und waschen Sie die Haare an einem anderen Tag. Knüpfen Sie an Gewohntes an, etwa den Badetag am Samstag oder die vertraute Seife. Bleibt es beim Nein, versuchen Sie es später. Zwang macht jedes nächste Mal schwerer.

    Manche lassen sich von Fremden leichter helfen. Ein Pflegedienst kann auch nur zum Duschen kommen, und Sie bleiben Tochter, Sohn oder Partner.

    > **Wann Sie Hilfe rufen:** Zeigen Sie nässende Hautfalten, Wunden und neue Ausschläge bald der Praxis, bei Diabetes jede Wunde am Fuß noch am selben Tag. Wird die Person im Bad ohnmächtig, drehen Sie das Wasser ab und wählen Sie [112](tel:112).
  en: |
    Being washed by your own child or partner takes courage. It probably feels just as strange to you. It helps to say so once: “This is new for me too. Tell me how you would like it done.”

    ## Less is enough

    Nobody has to shower daily. Once or twice a week is usually enough if the face, hands, armpits, skin folds and intimate area are washed every day. Old skin dries out quickly. Use lukewarm water and a little mild wash lotion.

    ## Making it easier

    Warm the bathroom first and lay everything out so that you need not leave. Sitting on a shower chair or at the basin is safer than standing. Cover whatever is not being washed with a towel. Put the flannel in the person's own hand first, and take over only the back, the feet and what they cannot reach.

    Wash from top to bottom. The intimate area comes last, with a fresh flannel and from front to back. Pat skin folds and the gaps between the toes quite dry. Put cream on arms and legs, but not on the soles before standing.

    ## If the person refuses

    Behind a no there is often cold, pain, shame or fear of falling. People with dementia are easily startled by water from above. Start at the feet with the hand shower, and wash the hair on another day. Build on old habits, such as Saturday bath night or the familiar soap. If the answer stays no, try later. Force makes every later attempt harder.

    Some people accept help more easily from a stranger. A care service can come just for showers, and you remain the daughter, son or partner.

    > **When to call for help:** Show weeping skin folds, wounds and new rashes to the practice soon, and with diabetes any foot wound the same day. If the person faints in the bathroom, turn off the water and dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Fragen, wann und wie sich die Person früher gewaschen hat.
      en: Ask when and how the person used to wash.
  - n: 2
    text:
      de: Das Bad vorheizen, Handtücher und Kleidung bereitlegen.
      en: Warm the bathroom and lay out towels and clothes.
  - n: 3
    text:
      de: Für einen festen Sitz und eine rutschfeste Matte sorgen.
      en: Provide a stable seat and a non-slip mat.
  - n: 4
    text:
      de: Selbst machen lassen, was geht, und nur den Rest übernehmen.
      en: Let them do what they can and take over only the rest.
  - n: 5
    text:
      de: Beim Abtrocknen Hautfalten und Füße ansehen.
      en: Check skin folds and feet while drying.
action:
  kind: providers
  code: home_care
  label:
    de: Pflegedienst finden
    en: Find a care service
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
