slug: after-a-fall
category: everyday
position: 190
tags: [falls]
careLevels: [0, 1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: 'Gestürzt: Was jetzt zu tun ist'
  en: 'After a fall: what to do now'
summary:
  de: Erst schauen, dann bewegen. Wann Sie 112 rufen und wie das Aufstehen vom Boden gelingt.
  en: Look first, move later. When to call 112 and how to get up from the floor.
keywords:
  de: Sturz, stürzt, hingefallen, gefallen, liegt am Boden, Kopf gestoßen, Notfall, erste Hilfe, fällt hin, umgekippt, ausgerutscht, zusammengebrochen, ohnmächtig, bewusstlos, Platzwunde, Oberschenkelhals, gebrochen, Notarzt, Rettungswagen, 112, kommt nicht hoch
  en: fell, fallen, on the floor, hit head, emergency, first aid, falls, falling, slipped, collapsed, fainted, unconscious, broken hip, ambulance
bodyMarkdown:
  de: |
    Ziehen Sie die Person nicht hoch. Gehen Sie zu ihr auf den Boden, sprechen Sie sie an und schauen Sie in Ruhe. **Sind Sie selbst gestürzt und allein?** Drücken Sie den Hausnotruf oder wählen Sie [112](tel:112), wenn Sie Schmerzen haben, auf den Kopf gefallen sind oder nicht hochkommen.

    > **Wählen Sie sofort [112](tel:112),** wenn sie bewusstlos ist oder war, auf den Kopf gefallen ist, stark blutet, erbricht oder anders spricht als sonst. Ebenso bei starken Schmerzen in Hüfte, Nacken, Rücken oder Brust, bei Atemnot oder wenn ein Bein verdreht oder kürzer aussieht. Sagen Sie dazu, ob sie Blutverdünner nimmt.

    Reagiert sie nicht und atmet nicht normal, beginnen Sie mit der Herzdruckmassage. Die Leitstelle leitet Sie am Telefon an. Ist sie bewusstlos und atmet normal, bringen Sie sie in die stabile Seitenlage. Sonst lassen Sie sie liegen, decken sie zu und geben nichts zu essen oder zu trinken, bis Hilfe da ist.

    ## Wenn nichts davon zutrifft

    Lassen Sie ein paar Minuten vergehen. Kann sie Arme und Beine ohne Schmerz bewegen, darf sie es aus eigener Kraft versuchen. Sie geben nur die Richtung vor:

    1. Auf die Seite drehen und auf Hände und Knie kommen.
    2. Einen festen Stuhl vor sie stellen, beide Hände auf die Sitzfläche.
    3. Das kräftigere Bein aufstellen und hochdrücken.
    4. Einen zweiten Stuhl von hinten heranschieben und hinsetzen.

    Tut etwas weh oder fehlt die Kraft, brechen Sie ab. Drücken Sie den Hausnotruf oder wählen Sie [112](tel:112). Dass jemand nicht vom Boden hochkommt, ist Grund genug. Das gilt auch, wenn Sie nicht wissen, wie lange die Person schon dort liegt.

    ## Die nächsten Tage

    Lassen Sie sie in den ersten 24 Stunden möglichst nicht allein. Eine Blutung im Kopf kann sich noch nach Tagen oder Wochen zeigen: durch Kopfschmerz, ungewohnte Schläfrigkeit oder Verwirrtheit. Dann gilt wieder [112](tel:112). Wer Blutverdünner nimmt, braucht nach jedem Sturz gleich ärztlichen Rat, abends über die [116 117](tel:116117).

    Berichten Sie der Praxis auch von einem glimpflichen Sturz. Notieren Sie Uhrzeit, Ort und was die Person gerade vorhatte. Daraus ergibt sich oft, [wie Sie den nächsten verhindern](article:preventing-falls).
  en: |
    Do not pull the person up. Get down to their level, speak to them and take a calm look. **Have you fallen yourself, with nobody there?** Press your emergency call button or dial [112](tel:112) if you are in pain, have hit your head or cannot get up.

    > **Dial [112](tel:112) at once** if they are or were unconscious, hit their head, are bleeding heavily, vomit or speak differently from usual. Do the same for severe pain in the hip, neck, back or chest, for breathlessness, or if a leg looks twisted or shorter. Say whether they take blood thinners.

    If they do not respond and are not breathing normally, start chest compressions. The dispatcher will guide you on the phone. If they are unconscious and breathing normally, put them in the recovery position. Otherwise leave them where they are, cover them, and give nothing to eat or drink until help arrives.

    ## If none of this applies

    Let a few minutes pass. If they can move their arms and legs without pain, they may try to get up under their own power. You only give directions:

    1. Roll onto one side and come onto hands and knees.
    2. Put a sturdy chair in front, with both hands on the seat.
    3. Bring the stronger foot forward and push up.
    4. Slide a second chair in from behind and sit down.

    If anything hurts or they lack the strength, stop. Press the home alarm or dial [112](tel:112). Being unable to get off the floor is reason enough. So is not knowing how long the person has been lying there.

    ## The next few days

    Try not to leave them alone for the first 24 hours. Bleeding inside the head can show days or weeks later, as headache, unusual drowsiness or confusion. Then dial [112](tel:112). Anyone on blood thinners needs medical advice straight after every fall, in the evening through [116 117](tel:116117).

    Tell the practice even about a harmless fall. Note the time, the place and what the person was about to do. That often shows [how to prevent the next one](article:preventing-falls).
steps:
  - n: 1
    text:
      de: Ansprechen und die Atmung prüfen. Nicht hochziehen.
      en: Speak to them and check their breathing. Do not pull them up.
  - n: 2
    text:
      de: Bei Bewusstlosigkeit, Sturz auf den Kopf oder starken Schmerzen 112 wählen.
      en: Dial 112 for unconsciousness, a blow to the head or severe pain.
  - n: 3
    text:
      de: Nur ohne Schmerzen über Knie und Stuhl aufstehen lassen.
      en: Only if nothing hurts, let them get up by way of knees and a chair.
  - n: 4
    text:
      de: In den nächsten 24 Stunden in der Nähe bleiben.
      en: Stay nearby for the next 24 hours.
  - n: 5
    text:
      de: Den Sturz im Tagebuch notieren und der Praxis melden.
      en: Note the fall in the logbook and tell the practice.
action:
  kind: providers
  code: emergency_call
  label:
    de: Hausnotruf finden
    en: Find an emergency call service
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
