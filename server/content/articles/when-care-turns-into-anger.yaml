slug: when-care-turns-into-anger
category: self_care
position: 400
tags: [dementia]
careLevels: [0, 1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Wenn aus Pflege Wut wird
  en: When care turns into anger
summary:
  de: Was Sie tun, bevor Sie laut oder grob werden, und was danach. Auch wenn Sie selbst angegriffen werden.
  en: What to do before you get loud or rough, and afterwards. Also if you are the one attacked.
keywords:
  de: wütend, angeschrien, schreien, Geduld verloren, aggressiv, schlägt, Gewalt, ausgerastet, beschimpft, Aggression, genervt, gereizt, hasse, Hand ausgerutscht, geschlagen, haut, beißt, beleidigt, böse, Misshandlung, angebrüllt, brüllt
  en: angry, shouted, yelled, lost my temper, aggressive, hits me, violence, abuse, aggression, irritated, hate, slapped, bites, insults, screamed
bodyMarkdown:
  de: |
    Das Bett ist zum zweiten Mal nass, die Tablette wieder ausgespuckt, und plötzlich hören Sie sich schreien. Wut kennen sehr viele Pflegende. Das Gefühl ist erlaubt. Anschreien, Drohen, grobes Anfassen und Einsperren verletzen aber einen Menschen, der nicht ausweichen kann. Beides ist wahr, und deshalb brauchen Sie einen Plan.

    ## In diesem Moment

    Nehmen Sie die Hände weg. Sorgen Sie dafür, dass die Person sicher sitzt oder liegt, und sagen Sie: **„Ich brauche fünf Minuten. Ich komme wieder.“** Gehen Sie aus dem Zimmer. Lassen Sie kaltes Wasser über die Handgelenke laufen, öffnen Sie ein Fenster und atmen Sie langsam aus. Rufen Sie jemanden an. Ein nasses Laken kann diese Minuten warten.

    ## Wenn es schon passiert ist

    Sehen Sie nach, ob die Person verletzt ist, und holen Sie dann ärztliche Hilfe, auch wenn Sie sich schämen. Entschuldigen Sie sich ohne Aber: „Ich habe dich angeschrien. Das war nicht richtig.“ Das gilt auch bei Demenz, denn die Angst bleibt länger als die Erinnerung.

    Erzählen Sie es einem Menschen. Das [Pflegetelefon](tel:03020179131) berät auch in solchen Krisen, abends hört die [TelefonSeelsorge](tel:08001110111) zu. Wenn Sie geschlagen haben oder sich davor fürchten, muss jetzt jemand anderes übernehmen. Ab Pflegegrad 2 gibt es dafür [schnelle Hilfe bei Überlastung](article:overload).

    ## Das Muster finden

    Wut hat meist feste Zeiten: morgens unter Zeitdruck, beim Duschen, nach der dritten schlechten Nacht. Notieren Sie, was vorausging und woran Sie es im Körper zuerst merken, etwa am Kiefer oder an der Hitze im Gesicht. Geben Sie genau diese Situation ab. Gute Vorsätze allein halten der nächsten schlaflosen Nacht nicht stand. Stellen Sie niemanden mit Medikamenten ruhig.

    ## Wenn Sie angegriffen werden

    Auch Pflegende werden beschimpft, gekniffen oder geschlagen. Bei Demenz stecken oft Angst oder Schmerzen dahinter. Treten Sie zurück, halten Sie den Weg zur Tür frei und halten Sie die Person nicht fest. Versuchen Sie es später neu. Berichten Sie der Praxis davon, besonders wenn das Verhalten neu ist. Sie müssen Gewalt nicht aushalten, auch wenn eine Krankheit sie auslöst.

    > **Wann Sie sofort Hilfe rufen:** Ist jemand in Gefahr, bringen Sie sich in Sicherheit und rufen Sie die Polizei unter [110](tel:110). Bei Verletzungen wählen Sie [112](tel:112).
  en: |
    The bed is wet for the second time, the tablet has been spat out again, and suddenly you hear yourself shouting. A great many caregivers know anger. The feeling is allowed. But shouting, threats, rough handling and locking in hurt someone who cannot get away. Both are true, and that is why you need a plan.

    ## In the moment

    Take your hands away. Make sure the person is sitting or lying safely, and say: **“I need five minutes. I will come back.”** Leave the room. Run cold water over your wrists, open a window and breathe out slowly. Ring someone. A wet sheet can wait those few minutes.

    ## If it has already happened

    Check whether the person is hurt, and if so get medical help, even if you are ashamed. Apologise without a but: “I shouted at you. That was not right.” This applies with dementia too, because fear lasts longer than memory.

    Tell one person. The [Pflegetelefon](tel:03020179131) advises in such crises, and in the evening [TelefonSeelsorge](tel:08001110111) will listen. If you have hit out or are afraid that you might, someone else must take over now. From care level 2 there is [quick help for overload](article:overload).

    ## Find the pattern

    Anger usually keeps regular hours: in the morning rush, at shower time, after the third bad night. Note what came before and where you first feel it in your body, such as your jaw or heat in your face. Hand over exactly that situation. Good intentions alone will not survive the next sleepless night. Never use medicines to keep someone quiet.

    ## If you are attacked

    Caregivers get insulted, pinched or hit too. In dementia, fear or pain is often behind it. Step back, keep your way to the door clear and do not hold the person down. Try again later. Tell the doctor, especially if the behaviour is new. You do not have to endure violence, even when an illness causes it.

    > **When to call for help at once:** If anyone is in danger, get to safety and call the police on [110](tel:110). For injuries, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Die Person sicher hinsetzen oder hinlegen und das Zimmer verlassen.
      en: Leave the person sitting or lying safely and go out of the room.
  - n: 2
    text:
      de: Erst zurückgehen, wenn Atem und Stimme ruhig sind.
      en: Go back only when your breathing and voice are calm.
  - n: 3
    text:
      de: Sich entschuldigen, wenn Sie laut oder grob waren.
      en: Apologise if you were loud or rough.
  - n: 4
    text:
      de: Einem Menschen oder einer Beratungsstelle davon erzählen.
      en: Tell one person or an advice centre about it.
  - n: 5
    text:
      de: Für die schwierigste Situation des Tages Ablösung organisieren.
      en: Arrange for someone to take over the hardest situation of the day.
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
      de: § 39 SGB XI
      en: § 39 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
  - label:
      de: 'Weiterlesen: TelefonSeelsorge'
      en: 'Further reading: TelefonSeelsorge'
    url: https://www.telefonseelsorge.de
