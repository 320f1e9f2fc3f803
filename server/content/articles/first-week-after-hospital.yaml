slug: first-week-after-hospital
category: everyday
position: 40
tags: [after_hospital]
careLevels: [0, 1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Die erste Woche nach dem Krankenhaus
  en: The first week after hospital
summary:
  de: Was vor der Entlassung geklärt sein muss und worauf es zu Hause zuerst ankommt.
  en: What to settle before discharge and what matters first at home.
keywords:
  de: Entlassung, Klinik, Sozialdienst, plötzlich Pflegefall, Schlaganfall, Operation, Reha, Arztbrief, entlassen, kommt nach Hause, Fieber, Delir, Lähmung, Wunde, Anfang, wo anfangen, Checkliste
  en: discharge, coming home, stroke, surgery, rehab, sudden care, discharged, fever, delirium, where to start, checklist
bodyMarkdown:
  de: |
    Oft kommt der Anruf kurzfristig: Übermorgen geht es nach Hause. Sie müssen jetzt nicht die nächsten Jahre planen. Es genügt, wenn die ersten sieben Tage sicher sind.

    ## Noch in der Klinik

    Verlangen Sie ein Gespräch mit dem Sozialdienst. Sagen Sie deutlich, was zu Hause **nicht** geht: „Dritter Stock ohne Aufzug, und tagsüber ist niemand da.“ Sonst geht die Klinik leicht davon aus, dass die Familie alles übernimmt. Lassen Sie sich auf der Station zeigen, wie das Aufstehen und der Gang zur Toilette gerade klappen.

    Gibt es noch keinen [Pflegegrad](glossary:care_level), stellen Sie den Antrag sofort. Ist die weitere Versorgung sonst nicht gesichert, muss die Begutachtung in der Klinik binnen {{number:inpatient_assessment_working_days}} Arbeitstagen stattfinden.

    ## Wenn es zu Hause noch nicht geht

    Ab Pflegegrad 2 kann eine [Kurzzeitpflege](glossary:short_term_care) die Zeit überbrücken. Ohne Pflegegrad 2 kann bei schwerer Krankheit die Krankenkasse einspringen, mit Kurzzeitpflege oder bis zu {{number:household_help_max_weeks}} Wochen Haushaltshilfe. Wenn Sie angestellt sind, dürfen Sie in einer akuten Lage [bis zu {{number:care_support_allowance_days}} Arbeitstage fehlen](article:leave-from-work).

    ## Der erste Tag

    Drei Dinge zählen: Medikamente, Toilette und Bett. Vergleichen Sie den neuen Medikationsplan mit den Packungen zu Hause und räumen Sie alles weg, was nicht mehr darauf steht. Derselbe Wirkstoff kann in der Klinik anders heißen; die Apotheke erkennt das. Machen Sie den Weg vom Bett zur Toilette frei und lassen Sie nachts ein Licht an. Bleiben Sie möglichst die erste Nacht da.

    ## Die Tage danach

    Bringen Sie den Arztbrief am nächsten Werktag in die Hausarztpraxis und fragen Sie nach einem Hausbesuch. Notieren Sie jeden Abend kurz, wie Trinken, Essen, Schmerzen und Gehen waren. Viele Menschen sind nach der Klinik schwächer als erwartet. Entscheiden Sie deshalb in dieser Woche nichts Endgültiges über die Wohnung.

    > **Wann Sie Hilfe rufen:** Bei Atemnot, Brustschmerz, Lähmung, Sprachstörung oder plötzlicher Verwirrtheit wählen Sie [112](tel:112). Bei Fieber, einer geröteten Wunde oder einem geschwollenen Bein rufen Sie noch heute die Praxis an, abends die [116 117](tel:116117).
  en: |
    The call often comes at short notice: discharge is the day after tomorrow. You do not have to plan the next few years now. It is enough to make the first seven days safe.

    ## While still in hospital

    Ask to speak to the hospital's social service (Sozialdienst). Say clearly what is **not** possible at home: “Third floor, no lift, and nobody is there during the day.” Otherwise the hospital may assume that the family will do everything. Have the ward show you how getting up and going to the toilet work at present.

    If there is no [care level](glossary:care_level) yet, apply at once. Where further care cannot otherwise be secured, the assessment must take place in hospital within {{number:inpatient_assessment_working_days}} working days.

    ## If home is not possible yet

    From care level 2, [short-term care](glossary:short_term_care) can bridge the gap. Without level 2, the health insurer may step in during a serious illness, with short-term care or up to {{number:household_help_max_weeks}} weeks of household help. If you are employed, you may [stay off work for up to {{number:care_support_allowance_days}} working days](article:leave-from-work) in an acute situation.

    ## The first day

    Three things matter: medicines, toilet and bed. Compare the new medication plan with the packets at home and put away everything that is no longer on it. The same ingredient may have another name in hospital; the pharmacy will spot that. Clear the way from bed to toilet and leave a light on at night. Stay for the first night if you can.

    ## The days after

    Take the discharge letter to the family doctor on the next working day and ask about a home visit. Each evening, note briefly how drinking, eating, pain and walking went. Many people are weaker than expected after hospital, so make no final decision about their home this week.

    > **When to call for help:** For breathlessness, chest pain, paralysis, slurred speech or sudden confusion, dial [112](tel:112). For fever, a reddened wound or a swollen leg, call the practice today, or [116 117](tel:116117) in the evening.
steps:
  - n: 1
    text:
      de: Den Sozialdienst anrufen und sagen, was zu Hause nicht geht.
      en: Call the hospital's social service and say what is not possible at home.
  - n: 2
    text:
      de: Einen Pflegegrad beantragen oder die Pflegekasse über die neue Lage informieren.
      en: Apply for a care level, or tell the care fund what has changed.
  - n: 3
    text:
      de: Arztbrief, Medikationsplan und Medikamente für die ersten Tage mitgeben lassen.
      en: Ask for the discharge letter, the medication plan and medicines for the first days.
  - n: 4
    text:
      de: Klären, ob Rollator, Toilettenstuhl oder Pflegebett vor der Ankunft da sind.
      en: Check that a rollator, commode or care bed arrives before they do.
  - n: 5
    text:
      de: Den Weg vom Bett zur Toilette freiräumen und beleuchten.
      en: Clear and light the way from bed to toilet.
  - n: 6
    text:
      de: Am nächsten Werktag die Hausarztpraxis anrufen.
      en: Call the family doctor on the next working day.
action:
  kind: letter
  code: initial_application
  label:
    de: Antrag schreiben
    en: Write the application
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: §§ 18a, 33, 42 SGB XI
      en: §§ 18a, 33, 42 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
  - label:
      de: §§ 38, 39c SGB V
      en: §§ 38, 39c SGB V
  - label:
      de: § 2 PflegeZG
      en: § 2 PflegeZG
