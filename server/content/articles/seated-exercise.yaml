slug: seated-exercise
category: activities
position: 280
tags: [falls, after_hospital]
careLevels: [1, 2, 3]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Zehn Minuten Bewegung am Küchenstuhl
  en: Ten minutes of exercise on a kitchen chair
summary:
  de: Fünf einfache Übungen für die Kraft, die man zum Aufstehen und Gehen braucht.
  en: Five simple exercises for the strength needed to stand up and walk.
keywords:
  de: Gymnastik, Sitzgymnastik, Übungen, Sport, Training, Gleichgewicht, Muskeln, Physiotherapie, schwache Beine, bewegen, fit, Kraft, Krankengymnastik, steif
  en: exercises, chair workout, training, balance, muscles, physiotherapy, weak legs, move, fitness, strength, stiff
bodyMarkdown:
  de: |
    Ob jemand allein zur Toilette kommt, entscheidet sich in den Oberschenkeln. Muskeln lassen sich auch mit neunzig noch kräftigen. Zehn Minuten an den meisten Tagen bringen mehr als eine Stunde am Sonntag.

    Fragen Sie nach einer Operation, bei Herzproblemen, Osteoporose oder Schwindel vorher die Praxis, was erlaubt ist. Stellen Sie einen festen Stuhl ohne Rollen mit der Lehne an die Wand. Die Person trägt geschlossene Schuhe, beide Füße stehen flach auf dem Boden. Setzen Sie sich gegenüber und machen Sie mit.

    ## Die fünf Übungen

    1. **Marschieren.** Im Sitzen abwechselnd die Füße heben, etwa eine Minute lang. Die Arme schwingen mit. Mit Musik geht es leichter.
    2. **Wippen.** Beide Fersen heben und senken, dann die Fußspitzen. Zehnmal. Das hilft, beim Gehen nicht hängen zu bleiben.
    3. **Bein strecken.** Ein Knie langsam strecken, bis drei zählen und absetzen. Fünfmal je Seite.
    4. **Äpfel pflücken.** Abwechselnd mit einer Hand nach oben greifen, so hoch es ohne Schmerz geht. Fünfmal je Seite.
    5. **Aufstehen.** Nach vorn rutschen, den Oberkörper vorbeugen, aufstehen und langsam wieder setzen. Die Hände dürfen helfen. Dreimal, und Sie stehen dabei direkt daneben.

    Die letzte Übung ist die wichtigste. Lassen Sie sie aber weg, wenn die Person nicht sicher stehen kann.

    ## Das richtige Maß

    Es darf etwas anstrengen, aber nicht wehtun. Wer dabei noch sprechen kann, übt richtig. Zählen Sie laut mit, dann hält niemand die Luft an. Fällt alles eine Woche lang leicht, kommt je Übung eine Wiederholung dazu. Bei Fieber oder einem Infekt wird pausiert.

    ## Dranbleiben

    Ein eigenes Ziel trägt weiter als „Bewegung ist gesund“: wieder selbst zum Briefkasten gehen oder im Mai auf der Hochzeit der Enkelin stehen. Üben Sie immer vor derselben Sendung und machen Sie danach ein Kreuz in den Kalender. Bei Demenz erklären Sie nichts, sondern machen es vor oder spielen sich einen Luftballon zu. Übungen für das Gleichgewicht im Stehen lassen Sie sich von der Physiotherapie zeigen.

    > **Wann Sie aufhören:** Bei Schwindel oder Gelenkschmerz brechen Sie ab und fragen die Praxis. Bei Brustschmerz, Atemnot oder kaltem Schweiß wählen Sie [112](tel:112).
  en: |
    Whether someone can get to the toilet alone is decided in the thighs. Muscles can still be strengthened at ninety. Ten minutes on most days does more than an hour on Sunday.

    After surgery, or with heart problems, osteoporosis or dizziness, first ask the doctor what is allowed. Put a sturdy chair without castors with its back to the wall. The person wears closed shoes, with both feet flat on the floor. Sit opposite and join in.

    ## The five exercises

    1. **Marching.** While seated, lift each foot in turn for about a minute. Swing the arms too. Music makes it easier.
    2. **Rocking.** Raise and lower both heels, then the toes. Ten times. This helps to avoid catching a foot when walking.
    3. **Leg stretch.** Slowly straighten one knee, count to three and lower it. Five times on each side.
    4. **Picking apples.** Reach up with each hand in turn, as high as is painless. Five times on each side.
    5. **Standing up.** Shuffle forward, lean forward, stand up and slowly sit down again. Hands may help. Three times, with you standing right beside them.

    The last exercise matters most. But leave it out if the person cannot stand safely.

    ## The right amount

    It may be a bit of an effort, but it must not hurt. Anyone who can still talk is doing it right. Count aloud together, so that nobody holds their breath. When everything has been easy for a week, add one repetition to each exercise. Take a break during a fever or infection.

    ## Keeping it up

    A goal of their own carries further than “exercise is healthy”: walking to the letterbox again, or standing at a granddaughter's wedding in May. Always practise before the same programme, and put a cross in the calendar afterwards. With dementia, do not explain but demonstrate, or bat a balloon to each other. Have a physiotherapist show you standing balance exercises.

    > **When to stop:** For dizziness or joint pain, stop and ask the doctor. For chest pain, breathlessness or a cold sweat, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Mit der Praxis klären, ob etwas gegen die Übungen spricht.
      en: Check with the doctor whether anything speaks against the exercises.
  - n: 2
    text:
      de: Einen festen Stuhl an die Wand stellen.
      en: Put a sturdy chair against the wall.
  - n: 3
    text:
      de: Heute mit den ersten drei Übungen weiter unten beginnen.
      en: Start today with the first three exercises below.
  - n: 4
    text:
      de: Gemeinsam ein Ziel wählen, für das sich das Üben lohnt.
      en: Choose a goal together that makes practising worthwhile.
  - n: 5
    text:
      de: Eine Woche lang jeden Übungstag ankreuzen.
      en: Cross off each day of practice for a week.
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
