slug: reading-the-notice
category: paperwork
position: 210
tags: []
careLevels: [0, 1, 2, 3, 4]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Den Bescheid lesen und verstehen
  en: Reading and understanding the notice
summary:
  de: Fünf Stellen, die Sie im Brief der Pflegekasse und im Gutachten prüfen sollten.
  en: Five things to check in the care fund's letter and in the report.
keywords:
  de: Bescheid, Gutachten, Punkte, Brief von der Pflegekasse, Ergebnis, Ablehnung, befristet, Einstufung, Post, Schreiben, Entscheidung, bewilligt, Punktzahl
  en: decision, notice, report, points, letter from the fund, result, approved, score
bodyMarkdown:
  de: |
    Im Umschlag sollten zwei Dinge liegen: der [Bescheid](glossary:decision_notice) mit der Entscheidung und das längere [Gutachten](glossary:assessment_report). Schreiben Sie zuerst den heutigen Tag auf den Umschlag und heben Sie ihn auf. Prüfen Sie dann fünf Stellen.

    ## 1. Das Datum

    Für einen [Widerspruch](article:objecting) haben Sie {{months:objection_months}} Zeit. Ein Brief gilt {{number:notice_delivery_days}} Tage nach dem Absenden als bekannt gegeben. Rechnen Sie zur Sicherheit vom Datum auf dem Bescheid aus. Am Ende sollte eine [Rechtsbehelfsbelehrung](glossary:remedy_instruction) stehen. Fehlt sie oder ist sie falsch, beträgt die Frist {{months:uninstructed_objection_months}}.

    ## 2. Pflegegrad und Beginn

    Stimmt der Tag, ab dem gezahlt wird? Bestand der Hilfebedarf schon vor dem Antragsmonat, ist es der Erste dieses Monats. Prüfen Sie auch, ob die Leistungsart stimmt, also Pflegegeld, Pflegedienst oder beides.

    ## 3. Eine Befristung

    Ein Pflegegrad kann befristet werden, insgesamt für höchstens {{number:max_level_limit_years}} Jahre. Steht dort ein Enddatum, tragen Sie es mit einigen Monaten Vorlauf in den Kalender ein.

    ## 4. Die Punkte

    Welche Schwellen gelten, hängt vom Tag des Antrags ab. Für Anträge bis Ende 2026 bleibt es bei den alten, **auch wenn der Besuch erst 2027 war.**

    - Pflegegrad 1: ab {{points:1}} Punkten (bis 2026: {{points:1:rules_2026}})
    - Pflegegrad 2: ab {{points:2}} Punkten (bis 2026: {{points:2:rules_2026}})
    - Pflegegrad 3: ab {{points:3}} Punkten (bis 2026: {{points:3:rules_2026}})
    - Pflegegrad 4: ab {{points:4}} Punkten
    - Pflegegrad 5: ab {{points:5}} Punkten

    ## 5. Die einzelnen Kreuze

    Gehen Sie das Gutachten mit einem Stift durch. Markieren Sie jedes „selbständig“, bei dem in Wahrheit Hilfe nötig ist. Nicht jede Korrektur ändert das Ergebnis: Die Einzelpunkte werden je [Modul](glossary:module) in Stufen umgerechnet, und von den Modulen 2 und 3 zählt nur das höhere. Manchmal genügt aber ein einziger Punkt für die nächste Stufe. Die App rechnet das beim Vergleich mit Ihrer Einschätzung aus.

    Lesen Sie zuletzt die Empfehlungen am Ende des Gutachtens. Dort stehen oft Hilfsmittel, die den Alltag erleichtern würden.

    > **Das Gutachten fehlt?** Fordern Sie es an. Die Frist läuft dabei weiter. Legen Sie im Zweifel zuerst Widerspruch ein und begründen Sie ihn später.
  en: |
    The envelope should hold two things: the [notice](glossary:decision_notice) with the decision, and the longer [report](glossary:assessment_report). First write today's date on the envelope and keep it. Then check five things.

    ## 1. The date

    You have {{months:objection_months}} for an [objection](article:objecting). A letter counts as notified {{number:notice_delivery_days}} days after posting. To be safe, count from the date printed on the notice. At the end there should be an [instruction on remedies](glossary:remedy_instruction). If it is missing or wrong, the period is {{months:uninstructed_objection_months}}.

    ## 2. Care level and start

    Is the day from which payment starts correct? If help was needed before the month of the application, it is the first of that month. Also check that the type of benefit is right: care allowance, a care service or both.

    ## 3. A time limit

    A care level can be time-limited, for at most {{number:max_level_limit_years}} years in all. If there is an end date, put it in your calendar with a few months' warning.

    ## 4. The points

    The thresholds depend on the day of the application. Applications up to the end of 2026 keep the old ones, **even if the visit took place in 2027.**

    - Level 1: from {{points:1}} points (until 2026: {{points:1:rules_2026}})
    - Level 2: from {{points:2}} points (until 2026: {{points:2:rules_2026}})
    - Level 3: from {{points:3}} points (until 2026: {{points:3:rules_2026}})
    - Level 4: from {{points:4}} points
    - Level 5: from {{points:5}} points

    ## 5. The individual ratings

    Go through the report with a pen. Mark every “selbständig” (independent) where help is in fact needed. Not every correction changes the result: in each [module](glossary:module) the points are converted into bands, and only the higher of modules 2 and 3 counts. Sometimes, though, a single point reaches the next band. The app works this out when it compares the report with your estimate.

    Finally, read the recommendations at the end of the report. They often name aids that would make daily life easier.

    > **No report enclosed?** Ask for it. The objection period keeps running meanwhile. If in doubt, object first and give your reasons later.
steps:
  - n: 1
    text:
      de: Den Tag der Ankunft auf den Umschlag schreiben.
      en: Write the day of arrival on the envelope.
  - n: 2
    text:
      de: Den Bescheid unter „Ansprüche“ eintragen, um die Frist zu sehen.
      en: Enter the notice under “Entitlements” to see the deadline.
  - n: 3
    text:
      de: Pflegegrad, Beginn und Befristung prüfen.
      en: Check the care level, start date and any time limit.
  - n: 4
    text:
      de: Das Gutachten anfordern, falls es fehlt.
      en: Request the report if it is missing.
  - n: 5
    text:
      de: Jede Bewertung markieren, die nicht zum Alltag passt.
      en: Mark every rating that does not match daily life.
action:
  kind: letter
  code: assessment_report_request
  label:
    de: Gutachten anfordern
    en: Request the report
sources:
  - label:
      de: §§ 15, 18c, 33, 142b SGB XI
      en: §§ 15, 18c, 33, 142b SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
  - label:
      de: § 37 SGB X
      en: § 37 SGB X
  - label:
      de: §§ 66, 84 SGG
      en: §§ 66, 84 SGG
