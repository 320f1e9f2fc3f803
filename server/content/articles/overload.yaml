slug: overload
category: self_care
position: 170
tags: [working_caregiver, dementia]
careLevels: [0, 1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Wenn alles zu viel wird
  en: When it all gets too much
summary:
  de: Was heute Abend reicht, wen Sie morgen anrufen und welche Soforthilfe die Kasse zahlt.
  en: What is enough for tonight, whom to call tomorrow and what urgent help the fund pays for.
keywords:
  de: ich kann nicht mehr, überfordert, erschöpft, Burnout, Überlastung, am Ende, weinen, Depression, Krise, Stress, schaffe es nicht mehr, halte es nicht mehr aus, halte das nicht mehr aus, will nicht mehr leben, will sterben, Selbstmord, Suizid, umbringen, fertig, kaputt, verzweifelt, keine Kraft, Zusammenbruch, ausgebrannt, Panik, Kur, Reha, brauche Hilfe, heulen, Tränen
  en: cannot cope, overwhelmed, exhausted, burnout, crying, depression, crisis, stress, cannot go on, cant go on, want to die, suicide, suicidal, kill myself, desperate, breakdown, worn out, need help, tears
bodyMarkdown:
  de: |
    Wenn Sie das hier spät am Abend lesen und nicht mehr können: Sie müssen heute nichts mehr lösen. Ist die Person sicher, hat sie getrunken und ihre Medikamente bekommen? Dann ist es für heute genug. Die Wäsche und die Post dürfen liegen bleiben.

    Schreiben Sie einem Menschen einen ehrlichen Satz: „Ich schaffe es gerade nicht mehr. Kannst du mich morgen anrufen?“ Wenn Sie jetzt reden möchten, ist die [TelefonSeelsorge](tel:08001110111) da.

    ## Woran Sie Überlastung erkennen

    Sie weinen schnell oder fühlen gar nichts mehr. Sie sagen eigene Arzttermine ab, treffen niemanden und brauchen abends Wein oder Tabletten. Kleinigkeiten machen Sie [wütend](article:when-care-turns-into-anger). Auch nach einer ruhigen Nacht sind Sie erschöpft. Wenn Sie sich darin wiedererkennen, hilft kein Zusammenreißen. Die Arbeit muss weniger werden.

    ## Morgen: zwei Anrufe

    Rufen Sie die Pflegekasse an und sagen Sie ohne Beschönigung: **„Die Pflege zu Hause ist nicht mehr gesichert.“** Bitten Sie um eine [Pflegeberatung](glossary:care_counselling). Sie ist kostenlos und kommt auf Wunsch nach Hause. Auch das [Pflegetelefon](tel:03020179131) berät in Krisen.

    Der zweite Anruf gilt Ihrer eigenen Hausarztpraxis. Sagen Sie, dass Sie pflegen, und fragen Sie nach einer Kur oder Reha. Die Pflegekasse kann die Versorgung der gepflegten Person während Ihres stationären Aufenthalts übernehmen.

    ## Hilfe, die schnell greifen kann

    Seit 2027 ist die akute Überlastung der Pflegeperson ausdrücklich ein Grund für Hilfe. Ab Pflegegrad 2 kann ein zugelassener Pflege- oder Betreuungsdienst zu Hause einspringen. Bezahlt wird das aus dem [Überbrückungsbetrag](glossary:bridging_amount) von {{benefit:bridging_amount}} im Jahr. Für mehr als {{number:acute_home_care_consent_days}} Kalendertage braucht der Dienst die Zustimmung der Kasse. Aus demselben Budget ist eine [Kurzzeitpflege](glossary:short_term_care) in einer Einrichtung möglich.

    ## Danach: eine Sache dauerhaft abgeben

    Wählen Sie nicht die leichteste Aufgabe, sondern die, vor der Ihnen am meisten graut. Das Duschen kann ein Pflegedienst übernehmen, zwei Tage in der Woche die [Tagespflege](article:choosing-day-care). Die gepflegte Person muss davon nicht begeistert sein. Ihre Gesundheit zählt genauso.

    > **Wann Sie sofort Hilfe rufen:** Wenn Sie daran denken, sich oder der gepflegten Person etwas anzutun, wählen Sie [112](tel:112). Sind Sie selbst krank und können nicht bis morgen warten, rufen Sie die [116 117](tel:116117) an und sagen Sie, dass jemand von Ihnen abhängt.
  en: |
    If you are reading this late in the evening and cannot go on: you do not have to solve anything more today. Is the person safe, have they had a drink and their medicines? Then that is enough for today. The laundry and the post can wait.

    Write one honest sentence to one person: “I am not coping at the moment. Can you ring me tomorrow?” If you want to talk now, [TelefonSeelsorge](tel:08001110111) is there.

    ## How to recognise overload

    You cry easily or feel nothing at all. You cancel your own medical appointments, see nobody and need wine or tablets in the evening. Small things make you [angry](article:when-care-turns-into-anger). You are exhausted even after a quiet night. If you recognise yourself here, pulling yourself together will not help. The work has to become less.

    ## Tomorrow: two calls

    Ring the care fund and say it without softening: **“Care at home is no longer secured.”** Ask for [care counselling](glossary:care_counselling). It is free and comes to your home on request. The [Pflegetelefon](tel:03020179131) also advises in a crisis.

    The second call is to your own doctor. Say that you are a caregiver and ask about a health cure or rehabilitation. The care fund can cover the person's care during your inpatient stay.

    ## Help that can start quickly

    Since 2027, acute overload of the caregiver has expressly been a ground for help. From care level 2, an approved care or support service can step in at home. It is paid from the [bridging budget](glossary:bridging_amount) of {{benefit:bridging_amount}} a year. For more than {{number:acute_home_care_consent_days}} calendar days the service needs the fund's consent. [Short-term care](glossary:short_term_care) in a facility is possible from the same budget.

    ## After that: hand over one thing for good

    Do not choose the easiest task, but the one you dread most. A care service can take over the showers, and [day care](article:choosing-day-care) two days a week. The person you care for does not have to be delighted. Your health counts just as much.

    > **When to call for help at once:** If you are thinking of harming yourself or the person you care for, dial [112](tel:112). If you are ill yourself and cannot wait until tomorrow, call [116 117](tel:116117) and say that someone depends on you.
steps:
  - n: 1
    text:
      de: Heute nur noch das Nötigste tun.
      en: Do only the essentials today.
  - n: 2
    text:
      de: Einem Menschen schreiben, wie es Ihnen wirklich geht.
      en: Tell one person how you really are.
  - n: 3
    text:
      de: Morgen die Pflegekasse anrufen und um schnelle Hilfe bitten.
      en: Ring the care fund tomorrow and ask for quick help.
  - n: 4
    text:
      de: Einen Arzttermin für sich selbst vereinbaren.
      en: Book a doctor's appointment for yourself.
  - n: 5
    text:
      de: Die schwerste Aufgabe benennen und dauerhaft abgeben.
      en: Name the hardest task and hand it over for good.
action:
  kind: benefit
  code: acute_home_care
  label:
    de: Akute Hilfe ansehen
    en: See acute help at home
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: §§ 39, 42, 42b SGB XI
      en: §§ 39, 42, 42b SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
  - label:
      de: 'Weiterlesen: TelefonSeelsorge'
      en: 'Further reading: TelefonSeelsorge'
    url: https://www.telefonseelsorge.de
