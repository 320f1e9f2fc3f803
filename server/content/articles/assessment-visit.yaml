slug: assessment-visit
category: paperwork
position: 20
tags: []
careLevels: [0]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Der Besuch zur Begutachtung
  en: The assessor's visit
summary:
  de: Was der Medizinische Dienst wissen will und wie Sie den echten Alltag zeigen.
  en: What the Medical Service wants to know and how to show everyday life as it is.
keywords:
  de: MDK, MD, Medizinischer Dienst, Gutachter, Gutachterin, Hausbesuch, Termin vorbereiten, Medicproof, Pflegetagebuch, Prüfung, Prüfer, Einstufung, Fragen, Module, spielt sich auf
  en: MDK, assessor, assessment, home visit, prepare, care diary, examination, questions, rating
bodyMarkdown:
  de: |
    Am Tag der Begutachtung sind viele in Bestform: früh auf, gut angezogen, und auf jede Frage heißt es „Das kann ich noch“. Das ist verständlich. Es kann aber den Pflegegrad kosten, denn der [Medizinische Dienst](glossary:medical_service) sieht nur diesen einen Ausschnitt.

    ## Worum es geht

    Bewertet wird, wie selbstständig jemand ist, nicht wie krank. Sechs Bereiche zählen: Beweglichkeit, Denken und Verstehen, Verhalten, Selbstversorgung, Umgang mit Krankheit und Therapie sowie Alltag und Kontakte. Am schwersten wiegt die Selbstversorgung, also Waschen, Anziehen, Essen, Trinken und Toilette. Einkaufen und Putzen werden erfragt, bringen aber keine Punkte.

    ## Vorher

    Führen Sie ein bis zwei Wochen ein Tagebuch. Schreiben Sie auf, was **Sie** tun und wie oft. „Duschen ist schwierig“ sagt wenig. „Ich helfe beim Einsteigen und wasche Haare, Rücken und Beine“ lässt sich bewerten. Vergessen Sie nicht, was längst selbstverständlich ist: erinnern, bereitlegen, beruhigen, nachts aufstehen.

    Erklären Sie der Person vorher, dass Sie an diesem Tag auch Unangenehmes ansprechen werden, und warum. Bei einer ersten Begutachtung und im Widerspruch ist ein reines Telefon- oder Videogespräch ausgeschlossen. Auch sonst geht Ihr Wunsch nach einem Hausbesuch vor.

    ## Während des Besuchs

    Seien Sie dabei. Lassen Sie die Wohnung, wie sie ist, und üben Sie nichts ein. Übertreiben Sie nicht, aber ergänzen Sie ruhig: „Heute geht es gut. An fünf von sieben Tagen brauche ich dafür beide Hände.“ Bitten Sie um ein paar Minuten unter vier Augen, wenn es um Inkontinenz, Ängste oder Wutausbrüche geht, oder geben Sie Ihre Notizen mit.

    Sprechen Sie an, welche Hilfsmittel fehlen. Empfiehlt das [Gutachten](glossary:assessment_report) ein Hilfsmittel und die Person stimmt zu, gilt das schon als Antrag.

    ## Danach

    Notieren Sie noch am selben Tag, was gefragt und was ausgelassen wurde. Über den Pflegegrad entscheidet die Pflegekasse. Sie schickt einen [Bescheid, den Sie gleich prüfen sollten](article:reading-the-notice).

    > **Gut zu wissen:** Verweigern Sie den Besuch nicht, denn das kann die Leistungen kosten. Können Sie am Termin nicht dabei sein, rufen Sie früh an und bitten um einen anderen.
  en: |
    On the day of the assessment many people are at their best: up early, well dressed, and answering every question with “I can still do that”. That is understandable. But it can cost the care level, because the [Medical Service](glossary:medical_service) sees only this one snapshot.

    ## What it is about

    The assessor rates how independent someone is, not how ill. Six areas count: mobility, thinking and understanding, behaviour, self-care, coping with illness and treatment, and daily life and contacts. Self-care weighs most: washing, dressing, eating, drinking and the toilet. Shopping and cleaning are asked about but earn no points.

    ## Beforehand

    Keep a diary for one or two weeks. Write down what **you** do and how often. “Showering is difficult” says little. “I help her step in and wash her hair, back and legs” can be rated. Do not forget what has long become routine: reminding, laying things out, calming, getting up at night.

    Explain to the person in advance that you will mention awkward things that day, and why. For a first assessment and during an objection, an interview by phone or video alone is ruled out. In other cases, too, your wish for a home visit prevails.

    ## During the visit

    Be there. Leave the home as it is and rehearse nothing. Do not exaggerate, but add calmly: “Today is a good day. On five days out of seven I need both hands for this.” Ask for a few minutes in private for incontinence, fears or outbursts, or hand over your notes.

    Say which aids are missing. If the [report](glossary:assessment_report) recommends an aid and the person agrees, that already counts as an application.

    ## Afterwards

    Note the same day what was asked and what was left out. The care fund decides on the level. It sends a [notice that you should check straight away](article:reading-the-notice).

    > **Good to know:** Do not refuse the visit, as that can cost the benefits. If you cannot be there on the day, phone early and ask for another date.
steps:
  - n: 1
    text:
      de: Die Einschätzung in der App durchgehen, um die Fragen zu kennen.
      en: Go through the estimate in the app to learn the questions.
  - n: 2
    text:
      de: Ein bis zwei Wochen jede Hilfe notieren, auch nachts.
      en: Note all help for one or two weeks, nights included.
  - n: 3
    text:
      de: Medikationsplan, Arztberichte und Hilfsmittel bereitlegen.
      en: Lay out the medication plan, medical reports and aids.
  - n: 4
    text:
      de: Sich für den Termin freinehmen und dabei sein.
      en: Take time off for the appointment and be there.
  - n: 5
    text:
      de: Danach aufschreiben, was nicht zur Sprache kam.
      en: Afterwards, write down what was not discussed.
action:
  kind: assessment
  label:
    de: Pflegegrad einschätzen
    en: Estimate the care level
sources:
  - label:
      de: §§ 14, 15, 18a, 18b, 142a SGB XI
      en: §§ 14, 15, 18a, 18b, 142a SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
  - label:
      de: 'Weiterlesen: Medizinischer Dienst'
      en: 'Further reading: Medizinischer Dienst'
    url: https://medizinischerdienst.de
