slug: guilt
category: self_care
position: 370
tags: [working_caregiver]
careLevels: [0, 1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Mit Schuldgefühlen umgehen
  en: Living with guilt
summary:
  de: 'Wenn es nie genug scheint: drei Fragen, die echte Fehler von zu hohen Ansprüchen trennen.'
  en: 'When it never seems enough: three questions that separate real mistakes from impossible standards.'
keywords:
  de: schlechtes Gewissen, schuldig, Vorwürfe, Versprechen, Nein sagen, Grenzen, egoistisch, Trauer, schäme mich, Scham, schlechte Tochter, schlechter Sohn, versagt, abgeschoben, im Stich gelassen
  en: guilty, bad conscience, reproach, promise, saying no, boundaries, selfish, ashamed, bad daughter, bad son, failure, abandoned
bodyMarkdown:
  de: |
    Bei der Arbeit denken Sie an Ihre Mutter. Bei Ihrer Mutter denken Sie an die Kinder. Und wenn Sie einmal im Kino sitzen, fühlt es sich gestohlen an. Schuldgefühle treffen oft gerade die, die am meisten tun. Ein Gefühl von Schuld beweist noch keine Schuld.

    ## Drei Fragen

    Schreiben Sie den Vorwurf in einem Satz auf, so wie er in Ihrem Kopf klingt. Fragen Sie dann:

    1. **Lag es in meiner Macht?** Sie können eine Krankheit nicht aufhalten und nicht jeden Sturz verhindern.
    2. **Konnte ich es damals wissen?** Hinterher sieht jedes Warnzeichen deutlich aus.
    3. **Würde ich das einer Freundin vorwerfen?** Was Sie ihr sagen würden, gilt auch für Sie.

    Bleibt ein echter Fehler übrig, entschuldigen Sie sich und ändern Sie eine Sache. Mehr kann niemand tun. Bleibt keiner, ist das Gefühl vielleicht eher Trauer darüber, dass Sie es nicht wieder gut machen können.

    ## Das alte Versprechen

    „Du kommst nie ins Heim.“ Viele haben das gesagt, als niemand wusste, was Pflege rund um die Uhr bedeutet. Fragen Sie sich, was damit gemeint war. Meist heißt es: Ich lasse dich nicht allein, und ich sorge dafür, dass es dir gut geht. Das können Sie auch halten, wenn andere die Pflege übernehmen.

    ## Wenn die Vorwürfe von außen kommen

    „Gehst du schon wieder?“ drückt oft Einsamkeit aus. Sie dürfen das Gefühl anerkennen und trotzdem gehen: „Du hättest mich gern länger hier. Ich komme am Donnerstag um vier.“ Rechtfertigen Sie sich nicht lange. Das schlechte Gewissen wird zunächst mitkommen. Es wird meist leiser, wenn Sie beide erleben, dass der Donnerstag verlässlich ist.

    ## Gedanken, die man kaum ausspricht

    Viele Pflegende denken manchmal: Wenn es doch vorbei wäre. Das zeigt, wie schwer die Lage ist, und macht Sie nicht lieblos. In einer Angehörigengruppe erschrickt darüber niemand. Und wenn die Beziehung schon früher verletzend war, dürfen Sie Pflege organisieren, ohne sie selbst zu leisten.

    > **Wann Sie Hilfe rufen:** Rauben Ihnen die Vorwürfe über Wochen Schlaf und Freude, sprechen Sie mit Ihrer Hausarztpraxis. Heute Abend hört die [TelefonSeelsorge](tel:08001110111) zu. Wenn Sie fürchten, sich etwas anzutun, wählen Sie [112](tel:112).
  en: |
    At work you think about your mother. At your mother's you think about the children. And when for once you sit in the cinema, it feels stolen. Guilt often strikes precisely those who do the most. Feeling guilty is no proof of being guilty.

    ## Three questions

    Write the accusation down in one sentence, the way it sounds in your head. Then ask:

    1. **Was it in my power?** You cannot stop an illness or prevent every fall.
    2. **Could I have known at the time?** In hindsight every warning sign looks obvious.
    3. **Would I blame a friend for this?** What you would tell her applies to you too.

    If a real mistake remains, apologise and change one thing. Nobody can do more. If none remains, the feeling may really be grief that you cannot make things right again.

    ## The old promise

    “You will never go into a home.” Many people said that when nobody knew what round-the-clock care means. Ask yourself what was meant by it. Usually it is: I will not leave you alone, and I will see that you are well looked after. You can keep that promise even when others take over the care.

    ## When the reproaches come from outside

    “Leaving again already?” often expresses loneliness. You may acknowledge the feeling and still go: “You would like me to stay longer. I will come on Thursday at four.” Do not justify yourself at length. The bad conscience will come along at first. It usually gets quieter once you both find that Thursday can be relied on.

    ## Thoughts that are hardly ever spoken

    Many caregivers sometimes think: if only it were over. That shows how hard things are, and does not make you unloving. Nobody in a relatives' group is shocked by it. And if the relationship was hurtful in the past, you may organise care without giving it yourself.

    > **When to call for help:** If self-reproach robs you of sleep and pleasure for weeks, talk to your doctor. Tonight, [TelefonSeelsorge](tel:08001110111) will listen. If you fear you may harm yourself, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Den Vorwurf in einem Satz aufschreiben.
      en: Write the accusation down in one sentence.
  - n: 2
    text:
      de: Die drei Fragen weiter unten schriftlich beantworten.
      en: Answer the three questions below in writing.
  - n: 3
    text:
      de: Notieren, was Sie heute alles getan haben.
      en: List everything you did today.
  - n: 4
    text:
      de: Einen freundlichen Satz für das nächste Nein vorbereiten.
      en: Prepare a kind sentence for your next no.
  - n: 5
    text:
      de: Mit einem Menschen oder einer Angehörigengruppe darüber sprechen.
      en: Talk about it with one person or a relatives' group.
action:
  kind: providers
  code: counselling
  label:
    de: Beratung finden
    en: Find counselling
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: 'Weiterlesen: TelefonSeelsorge'
      en: 'Further reading: TelefonSeelsorge'
    url: https://www.telefonseelsorge.de
