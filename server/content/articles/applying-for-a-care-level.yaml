slug: applying-for-a-care-level
category: paperwork
position: 10
tags: [after_hospital]
careLevels: [0]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Einen Pflegegrad beantragen
  en: Applying for a care level
summary:
  de: Ein Satz genügt. Warum der Eingangstag Geld wert ist und was danach passiert.
  en: One sentence is enough. Why the day it arrives is worth money, and what happens next.
keywords:
  de: Antrag, Erstantrag, Pflegestufe, Pflegekasse, Pflegegeld bekommen, Höherstufung, Formular, Wartezeit, Kasse antwortet nicht, dauert zu lange, Bearbeitungszeit, Voraussetzungen, Anspruch, wie viel Geld, rückwirkend
  en: application, apply, care grade, care fund, care allowance, upgrade, form, no answer, takes too long, eligible, how much money, backdated
bodyMarkdown:
  de: |
    Sie brauchen für den Antrag weder eine Diagnose noch ein Formular. Ein Satz genügt: „Ich beantrage Leistungen der Pflegeversicherung und bitte um eine Begutachtung.“ Er geht an die [Pflegekasse](glossary:care_fund). Sie sitzt bei der Krankenkasse der Person, die Hilfe braucht.

    ## Wann sich der Antrag lohnt

    Es kommt darauf an, ob jemand aus gesundheitlichen Gründen die Hilfe anderer braucht, voraussichtlich für mindestens {{number:care_need_min_months}} Monate. Dazu zählt auch Erinnern und Anleiten, etwa bei Demenz. Hilfe nur im Haushalt bringt keine Punkte. Außerdem muss man in den letzten {{number:prior_insurance_window_years}} Jahren {{number:prior_insurance_min_years}} Jahre versichert gewesen sein.

    ## Der Eingangstag zählt

    Besteht der Hilfebedarf schon seit einem früheren Monat, beginnen die Leistungen am Ersten des Monats, in dem der Antrag eingeht. Kommt er am 29. Januar an, zählt der ganze Januar. Kommt er am 1. Februar an, ist der Januar verloren. Bei Pflegegrad 2 sind das {{benefit:care_allowance:2}} [Pflegegeld](glossary:care_allowance). Ist der Bedarf erst in diesem Monat entstanden, zählt der Tag des Antrags.

    Warten Sie also nicht auf Arztberichte. Kurz vor Monatsende können Sie auch anrufen. Notieren Sie Datum und Namen und bitten Sie um eine Bestätigung.

    ## Wer unterschreibt

    Den Antrag stellt die versicherte Person selbst. Angehörige unterschreiben nur mit [Vollmacht](article:powers-of-attorney) und legen sie bei. Schickt die Kasse danach ein eigenes Formular, bleibt der erste Eingangstag erhalten.

    ## Was danach passiert

    Die Kasse muss Ihnen eine kostenlose Beratung innerhalb von {{number:care_counselling_offer_weeks}} Wochen anbieten und beauftragt die [Begutachtung](article:assessment-visit). Normalerweise muss sie binnen {{number:decision_working_days}} Arbeitstagen entscheiden. **Bis zum {{until:decision_suspension}} ist diese Frist ausgesetzt,** außer in besonders dringenden Fällen. Schreiben Sie deshalb in den Antrag, warum es eilt. Kürzere Fristen für die Begutachtung gelten unter anderem im Krankenhaus, bei Palliativversorgung und bei angekündigter Pflegezeit.

    > **Gut zu wissen:** Seit 2027 kann man Ihnen vor der Begutachtung anbieten, den Antrag zurückzunehmen. Das müssen Sie nicht. Mit einer Rücknahme geben Sie in der Regel auch den Antragstag auf.
  en: |
    You need neither a diagnosis nor a form to apply. One sentence is enough: “I apply for long-term care insurance benefits and request an assessment.” It goes, in German, to the [care fund](glossary:care_fund), which is attached to the health insurer of the person who needs help.

    ## When it is worth applying

    What counts is whether someone needs other people's help for health reasons, probably for at least {{number:care_need_min_months}} months. That includes reminding and guiding, as with dementia. Help with housework alone earns no points. The person must also have been insured for {{number:prior_insurance_min_years}} of the last {{number:prior_insurance_window_years}} years.

    ## The day of receipt counts

    If help has been needed since an earlier month, benefits start on the first of the month in which the application arrives. If it arrives on 29 January, all of January counts. If it arrives on 1 February, January is lost. At care level 2 that is {{benefit:care_allowance:2}} of [care allowance](glossary:care_allowance). If the need only began this month, the day of the application counts.

    So do not wait for medical reports. Close to the end of the month you can also phone. Note the date and the name, and ask for confirmation.

    ## Who signs

    The insured person is the applicant. Relatives sign only with a [power of attorney](article:powers-of-attorney), which they enclose. If the fund then sends its own form, the first date of receipt still stands.

    ## What happens next

    The fund must offer free counselling within {{number:care_counselling_offer_weeks}} weeks, and it orders the [assessment](article:assessment-visit). Normally it has to decide within {{number:decision_working_days}} working days. **Until {{until:decision_suspension}} this limit is suspended,** except in particularly urgent cases. So say in the application why it is urgent. Shorter limits for the assessment apply in hospital, in palliative care and when care leave has been announced, among other cases.

    > **Good to know:** Since 2027 you may be offered the chance to withdraw the application before the assessment. You do not have to. Withdrawing normally gives up your application date too.
steps:
  - n: 1
    text:
      de: Krankenkasse und Versichertennummer von der Gesundheitskarte ablesen.
      en: Read the insurer and insurance number from the health card.
  - n: 2
    text:
      de: Den Antrag schreiben und angeben, seit wann Hilfe nötig ist.
      en: Write the application and say since when help has been needed.
  - n: 3
    text:
      de: Von der versicherten Person oder mit Vollmacht unterschreiben.
      en: Have the insured person sign, or sign under a power of attorney.
  - n: 4
    text:
      de: So absenden, dass er noch in diesem Monat nachweisbar ankommt.
      en: Send it so that it provably arrives this month.
  - n: 5
    text:
      de: Ab heute notieren, wobei Sie helfen.
      en: From today, note what you help with.
action:
  kind: letter
  code: initial_application
  label:
    de: Antrag schreiben
    en: Write the application
sources:
  - label:
      de: §§ 14, 18, 18c, 33, 142b SGB XI
      en: §§ 14, 18, 18c, 33, 142b SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
  - label:
      de: 'Weiterlesen: gesund.bund.de'
      en: 'Further reading: gesund.bund.de'
    url: https://gesund.bund.de/pflegeleistungen-beantragen
