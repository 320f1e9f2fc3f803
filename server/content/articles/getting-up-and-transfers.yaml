slug: getting-up-and-transfers
category: everyday
position: 180
tags: [falls, after_hospital]
careLevels: [2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Aufstehen und Umsetzen, ohne zu heben
  en: Getting up and transferring without lifting
summary:
  de: Vom Liegen zum Sitzen und vom Bett auf den Stuhl, in kleinen Bewegungen.
  en: From lying to sitting and from bed to chair, in small movements.
keywords:
  de: aus dem Bett helfen, Transfer, Rollstuhl, Sessel, hochkommen, Bettkante, mobilisieren, kann nicht mehr laufen, kann nicht mehr gehen, kann nicht stehen, aufhelfen, aufrichten, hinsetzen, gelähmt, ins Bett bringen
  en: out of bed, transfer, wheelchair, stand up, armchair, cannot walk, cannot stand, help up, paralysed
bodyMarkdown:
  de: |
    Wer einem Menschen aufhelfen will, zieht meist nach oben. Das tut beiden weh. Aufstehen geht nach **vorn**: Erst wenn die Nase über den Zehen ist, wird das Gesäß leicht. Probieren Sie es einmal selbst auf einem Stuhl aus.

    ## Vom Liegen zum Sitzen

    Sagen Sie vor jeder Bewegung, was kommt, und warten Sie auf die Antwort des Körpers. Die Person stellt die Beine auf und dreht sich zu Ihnen auf die Seite. Dann rutschen die Unterschenkel über die Bettkante. Ihr Gewicht hilft, während sich die Person mit Ellenbogen und Hand hochdrückt. Sie stützen am Schulterblatt, nie am Nacken.

    Jetzt eine Minute sitzen bleiben. Der Kreislauf braucht diese Zeit, besonders morgens. Fragen Sie: „Ist dir schwindelig?“

    ## Vom Bett auf den Stuhl

    Stellen Sie den Stuhl dicht und leicht schräg ans Bett, möglichst an die kräftigere Körperseite. Beim Rollstuhl ziehen Sie beide Bremsen an und klappen die Fußstützen weg. Die Person trägt feste Schuhe, rutscht abwechselnd mit der linken und rechten Gesäßhälfte nach vorn und stellt die Füße etwas hinter die Knie.

    Stehen Sie seitlich daneben, mit gebeugten Knien, eine Hand am Rücken und eine am Becken. Auf „vor und hoch“ beugt sie sich vor und drückt sich ab. Drehen Sie sich gemeinsam in kleinen Schritten, bis ihre Beine den Stuhl berühren. Erst dann greift sie nach der Lehne und setzt sich.

    ## Was Sie lassen sollten

    - Nicht unter den Achseln oder an einem gelähmten Arm ziehen.
    - Nicht die Arme um Ihren Hals legen lassen.
    - Nicht am Rollator hochziehen lassen, denn er kippt.

    Tragen die Beine nicht mehr, brauchen Sie einen Lifter oder eine zweite, geschulte Person. Ein [Pflegekurs](glossary:care_course) ist kostenlos und findet auf Wunsch am eigenen Bett statt. Nach einer Hüftoperation gelten die Bewegungsregeln der Klinik.

    > **Wann Sie Hilfe rufen:** Ist plötzlich eine Körperseite schwach oder die Sprache verwaschen, wählen Sie [112](tel:112). Neue Schmerzen oder wiederholten Schwindel beim Aufstehen melden Sie noch am selben Tag der Praxis.
  en: |
    When we help someone up, most of us pull upwards. That hurts both people. Standing up is a movement **forwards**: only when the nose is over the toes does the seat become light. Try it once yourself on a chair.

    ## From lying to sitting

    Say what comes next before each movement, and wait for the body to respond. The person bends their knees and rolls onto their side, facing you. Then the lower legs slide over the edge of the bed. Their weight helps while the person pushes up with elbow and hand. Support the shoulder blade, never the neck.

    Now stay seated for a minute. The circulation needs this time, especially in the morning. Ask: “Do you feel dizzy?”

    ## From bed to chair

    Put the chair close to the bed at a slight angle, on the person's stronger side if possible. On a wheelchair, apply both brakes and fold the footrests away. The person wears firm shoes, shuffles forward one buttock at a time and puts their feet slightly behind their knees.

    Stand beside them with your knees bent, one hand on their back and one on their hip. On “forward and up” they lean forward and push off. Turn together in small steps until their legs touch the chair. Only then do they reach for the armrest and sit down.

    ## What to avoid

    - Do not pull under the armpits or on a paralysed arm.
    - Do not let them put their arms around your neck.
    - Do not let them pull up on a rollator, because it tips.

    If their legs no longer carry them, you need a hoist or a second, trained person. A [care course](glossary:care_course) is free and can take place at your own bedside. After hip surgery, follow the hospital's rules on movement.

    > **When to call for help:** If one side is suddenly weak or speech is slurred, dial [112](tel:112). Report new pain or repeated dizziness on standing to the practice the same day.
steps:
  - n: 1
    text:
      de: Den Stuhl dicht ans Bett stellen und die Bremsen anziehen.
      en: Put the chair close to the bed and apply the brakes.
  - n: 2
    text:
      de: Über die Seite zum Sitzen kommen und eine Minute warten.
      en: Come to sitting by way of the side and wait a minute.
  - n: 3
    text:
      de: Feste Schuhe anziehen und an die Bettkante vorrutschen lassen.
      en: Put on firm shoes and let them shuffle to the edge.
  - n: 4
    text:
      de: Mit „vor und hoch“ aufstehen und in kleinen Schritten drehen.
      en: Stand on “forward and up” and turn in small steps.
  - n: 5
    text:
      de: Bei der Pflegekasse eine Schulung zu Hause anfragen.
      en: Ask the care fund for training at home.
action:
  kind: providers
  code: assistive_device
  label:
    de: Hilfsmittel in der Nähe finden
    en: Find aids nearby
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: § 45 SGB XI
      en: § 45 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
