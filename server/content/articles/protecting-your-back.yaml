slug: protecting-your-back
category: self_care
position: 300
tags: []
careLevels: [2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Den eigenen Rücken schützen
  en: Protecting your own back
summary:
  de: Die richtige Höhe, ein fester Stand und Hilfsmittel, die Ihnen das Heben abnehmen.
  en: The right height, a firm stance and aids that do the lifting for you.
keywords:
  de: Rückenschmerzen, Kreuz, Bandscheibe, Hexenschuss, heben, zu schwer, Lifter, Kinästhetik, Pflegekurs, Rücken tut weh, Nacken, Schulter, verhoben, Ischias, tragen, Schulung
  en: back pain, lower back, slipped disc, lifting, too heavy, hoist, care course, back hurts, neck, shoulder, sciatica, training
bodyMarkdown:
  de: |
    Dem Rücken schadet nicht nur das eine schwere Heben. Es sind auch die zwanzig Minuten, die Sie jeden Morgen halb gebückt am Bett stehen. Achten Sie morgen einmal darauf, bei welchem Handgriff Sie die Luft anhalten. Dort fangen Sie an.

    ## Erst die Höhe, dann die Arbeit

    Fahren Sie ein Pflegebett ungefähr auf Hüfthöhe, auch wenn es „nur kurz“ ist. Stellen Sie es danach wieder ganz tief. Bei einem gewöhnlichen Bett stützen Sie ein Knie auf die Matratze. Für Strümpfe, Schuhe und Füße setzen Sie sich auf einen Hocker. Die Waschschüssel steht neben Ihnen auf Arbeitshöhe und nicht hinter Ihnen.

    ## Mit den Beinen arbeiten

    Stellen Sie die Füße in Schrittstellung, beugen Sie die Knie und gehen Sie nah heran. Die Bewegung entsteht, indem Sie Ihr Gewicht von einem Bein auf das andere verlagern. Wenn Sie die Richtung wechseln, gehen die Füße mit. **Heben und Drehen zugleich** ist das, was der Rücken am schlechtesten verträgt.

    Bewegen Sie einen Menschen nie in einem Stück. Erst die Beine, dann das Becken, dann die Schultern. Lassen Sie der Person Zeit mitzuhelfen. Wie das beim [Aufstehen und Umsetzen](article:getting-up-and-transfers) geht, lässt sich lernen. Heben Sie niemanden allein vom Boden auf.

    ## Hilfsmittel sind kein Luxus

    Mit einem Gleittuch rutscht ein Mensch im Bett nach oben, ohne gehoben zu werden. Ein Rutschbrett überbrückt den Weg zum Rollstuhl, ein Lifter übernimmt das ganze Gewicht. Die Pflegekasse stellt [Pflegehilfsmittel](glossary:technical_aids), die die Pflege erleichtern, meist leihweise. Beantragen Sie sie vor der Anschaffung und lassen Sie sich einweisen. Ein [Pflegekurs](glossary:care_course) ist für Sie kostenlos, auf Wunsch bei Ihnen zu Hause.

    ## Wenn es schon wehtut

    Bei gewöhnlichen Kreuzschmerzen helfen Gehen und Wärme meist mehr als Bettruhe. Geben Sie das Umsetzen für einige Tage ab. Mit Schmerzen können Sie niemanden sicher halten.

    > **Wann Sie Hilfe rufen:** Schmerzen, die ins Bein ziehen, nach einem Sturz auftreten oder mit Fieber kommen, gehören rasch in die Praxis. Bei Lähmung, Taubheit im Schritt oder Verlust der Kontrolle über Blase oder Darm wählen Sie [112](tel:112).
  en: |
    It is not only the one heavy lift that harms your back. It is also the twenty minutes you spend half bent over the bed every morning. Tomorrow, notice during which movement you hold your breath. That is where to begin.

    ## Height first, work second

    Raise a care bed to about hip height, even if it is “just for a moment”. Lower it fully again afterwards. With an ordinary bed, rest one knee on the mattress. For stockings, shoes and feet, sit on a stool. The wash bowl stands beside you at working height, not behind you.

    ## Work with your legs

    Put one foot in front of the other, bend your knees and get close. The movement comes from shifting your weight from one leg to the other. When you change direction, your feet go with you. **Lifting and twisting at once** is what the back tolerates least.

    Never move a person all in one piece. First the legs, then the hips, then the shoulders. Give them time to help. How to do this when [getting up and transferring](article:getting-up-and-transfers) can be learned. Never lift anyone off the floor by yourself.

    ## Aids are no luxury

    With a slide sheet, a person moves up the bed without being lifted. A transfer board bridges the gap to the wheelchair, and a hoist takes the whole weight. The care fund provides [care aids](glossary:technical_aids) that make care easier, mostly on loan. Apply before you get them, and have someone show you how they work. A [care course](glossary:care_course) is free for you, at home if you wish.

    ## If it already hurts

    For ordinary low back pain, walking and warmth usually help more than bed rest. Hand over the transfers for a few days. You cannot hold anyone safely while you are in pain.

    > **When to call for help:** Pain that runs into the leg, follows a fall or comes with fever needs a doctor soon. For paralysis, numbness between the legs or loss of bladder or bowel control, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Den Handgriff finden, der am meisten belastet.
      en: Find the movement that strains you most.
  - n: 2
    text:
      de: Das Bett vor jeder Pflege hoch- und danach tiefstellen.
      en: Raise the bed before each care task and lower it afterwards.
  - n: 3
    text:
      de: Einen Hocker ans Bett und ins Bad stellen.
      en: Put a stool by the bed and in the bathroom.
  - n: 4
    text:
      de: Nach Gleittuch, Rutschbrett oder Lifter fragen.
      en: Ask about a slide sheet, transfer board or hoist.
  - n: 5
    text:
      de: Einen Pflegekurs zu Hause vereinbaren.
      en: Arrange a care course at home.
action:
  kind: benefit
  code: care_course
  label:
    de: Pflegekurs ansehen
    en: See the care course
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: §§ 40, 45 SGB XI
      en: §§ 40, 45 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
