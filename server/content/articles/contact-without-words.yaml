slug: contact-without-words
category: activities
position: 140
tags: [dementia]
careLevels: [4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Nähe ohne Worte
  en: Closeness without words
summary:
  de: Berührung, Stimme und Düfte erreichen einen Menschen auch bei Pflegegrad 5.
  en: Touch, voice and scent still reach a person at care level 5.
keywords:
  de: Beschäftigung Pflegegrad 5, spricht nicht mehr, Berührung, Handmassage, schwere Demenz, Lebensende, Hospiz, Sterben, liegt im Sterben, stirbt, Tod, Abschied, palliativ, Endstadium, stöhnt, Schmerzen erkennen
  en: activities level 5, no longer speaks, touch, hand massage, late dementia, end of life, hospice, dying, death, goodbye, palliative, signs of pain
bodyMarkdown:
  de: |
    Wenn keine Antwort mehr kommt, fragt man sich, ob der Besuch überhaupt ankommt. Sicher wissen können Sie das nicht immer. Aber viele Menschen reagieren bis zuletzt auf eine vertraute Stimme und eine warme Hand. Die Antwort ist nur kleiner geworden: ein tieferer Atemzug, eine Stirn, die sich glättet.

    ## Immer gleich ankommen

    Treten Sie ins Blickfeld, sagen Sie den Namen der Person und Ihren eigenen. Legen Sie dann die flache Hand ruhig auf die Schulter, jedes Mal auf dieselbe Stelle. Wenn alle Helfenden so beginnen, kommt keine Berührung überraschend. Sprechen Sie im Zimmer nie über die Person, als wäre sie nicht da.

    ## Eine Handmassage

    Wärmen Sie Ihre Hände und verreiben Sie etwas vertraute Creme. Betten Sie den Unterarm auf ein Kissen. Streichen Sie langsam und mit der ganzen Hand vom Handgelenk zu den Fingern. Ruhiger, sanfter Druck ist meist angenehmer als flüchtiges Streicheln. Eine Ihrer Hände hält immer Kontakt. Fünf Minuten genügen. Biegen Sie verkrampfte Finger nicht auf und sparen Sie Wunden und geschwollene Stellen aus.

    ## Ein Eindruck auf einmal

    Summen Sie ein Lied, das die Person kennt, oder sprechen Sie ein vertrautes Gebet oder Gedicht. Lassen Sie sie an Kaffee, einer Orangenschale oder dem alten Rasierwasser riechen. Legen Sie ihr ein Stück weichen Stoff in die Hand. Geben Sie nichts in den Mund, ohne zu wissen, ob das [Schlucken](article:swallowing-problems) sicher ist. Sie dürfen auch einfach dasitzen und schweigen.

    ## Die Antwort lesen

    Ruhiger Atem, lockere Hände und ein zugewandter Kopf bedeuten eher Ja. Wegdrehen, Stirnrunzeln, Anspannen oder schnelleres Atmen bedeuten eher Nein. Hören Sie dann auf und versuchen Sie ein andermal etwas anderes. Verabschieden Sie sich mit derselben Berührung, mit der Sie gekommen sind.

    Es ist normal, um jemanden zu trauern, der noch lebt. Ambulante Hospizdienste begleiten auch Angehörige, oft lange vor den letzten Tagen.

    > **Wann Sie Hilfe rufen:** Stöhnen, Grimassen und Abwehr können Schmerzen sein. Melden Sie das heute der Praxis, dem Palliativteam oder der [116 117](tel:116117). Klären Sie vorab, wen Sie in einer Krise anrufen. Gibt es keine Absprache, gilt bei Atemnot [112](tel:112).
  en: |
    When no answer comes any more, you wonder whether your visit gets through at all. You cannot always know for sure. But many people respond to a familiar voice and a warm hand right to the end. The answer has only become smaller: a deeper breath, a forehead that relaxes.

    ## Always arrive the same way

    Step into view and say the person's name and your own. Then rest your open hand calmly on their shoulder, on the same spot each time. If everyone who helps begins like this, no touch comes as a surprise. Never talk about the person in the room as if they were not there.

    ## A hand massage

    Warm your hands and rub in a little familiar cream. Rest their forearm on a pillow. Stroke slowly, with your whole hand, from the wrist to the fingers. Calm, gentle pressure is usually more pleasant than a fleeting touch. One of your hands always keeps contact. Five minutes is enough. Do not force clenched fingers open, and avoid wounds and swollen areas.

    ## One impression at a time

    Hum a song the person knows, or say a familiar prayer or poem. Let them smell coffee, orange peel or their old aftershave. Put a piece of soft fabric in their hand. Put nothing in the mouth unless you know that [swallowing](article:swallowing-problems) is safe. You may also simply sit there in silence.

    ## Reading the answer

    Calm breathing, loose hands and a head turned towards you tend to mean yes. Turning away, frowning, tensing or faster breathing tend to mean no. Stop then, and try something else another time. Say goodbye with the same touch with which you arrived.

    It is normal to grieve for someone who is still alive. Community hospice services support relatives too, often long before the final days.

    > **When to call for help:** Groaning, grimacing and resisting can mean pain. Report it today to the practice, the palliative team or [116 117](tel:116117). Agree in advance whom to call in a crisis. If nothing has been agreed, dial [112](tel:112) for breathlessness.
steps:
  - n: 1
    text:
      de: Eine feste Begrüßung wählen und allen Helfenden sagen.
      en: Choose a fixed greeting and tell everyone who helps.
  - n: 2
    text:
      de: Fünf Minuten lang eine Hand eincremen.
      en: Spend five minutes putting cream on one hand.
  - n: 3
    text:
      de: Auf Atem, Stirn und Hände achten.
      en: Watch their breathing, forehead and hands.
  - n: 4
    text:
      de: Notieren, was beruhigt und was stört.
      en: Note what soothes and what disturbs.
  - n: 5
    text:
      de: Mit der Praxis klären, wen Sie in einer Krise anrufen.
      en: Agree with the doctor whom to call in a crisis.
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
