slug: changes-in-2027
category: paperwork
position: 30
tags: []
careLevels: [0, 1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Was sich 2027 geändert hat
  en: What changed in 2027
summary:
  de: 'Neue Punktgrenzen, Entlastungsbetrag je Quartal, weniger Verhinderungspflege: das Wichtigste.'
  en: 'New point thresholds, a quarterly relief amount, less substitute care: the essentials.'
keywords:
  de: Pflegereform, neues Gesetz, Änderungen, neu, Entlastungsbetrag, Pflegebox, Bestandsschutz, Überbrückungsbetrag, Reform, Kürzung, gestrichen, Pflegehilfsmittel, Handschuhe, Erhöhung
  en: reform, new law, changes, relief amount, consumables, bridging budget, cuts, gloves, increase
bodyMarkdown:
  de: |
    Seit dem 1. Januar 2027 gilt neues Pflegerecht. Viele Broschüren zeigen noch die alten Regeln oder Zahlen aus dem Gesetzentwurf, die nie Gesetz wurden. Das Wichtigste zuerst: **Ein bestehender Pflegegrad bleibt.** Er darf nicht allein wegen der neuen Punktgrenzen entzogen werden. Auch die Höhe des Pflegegelds ist unverändert.

    ## Neue Anträge werden strenger bewertet

    Die Pflegegrade 1, 2 und 3 beginnen jetzt bei {{points:1:rules_2027}}, {{points:2:rules_2027}} und {{points:3:rules_2027}} Punkten. Auch die Umrechnung in drei Bereichen ist strenger. Wer bis Ende 2026 beantragt hat, wird noch nach den alten Regeln begutachtet. Bis zum {{until:decision_suspension}} ist außerdem die Entscheidungsfrist der Kassen ausgesetzt, außer in dringenden Fällen.

    ## Entlastungsbetrag je Quartal

    Der [Entlastungsbetrag](glossary:relief_amount) liegt bei {{benefit:relief_amount}} im Kalenderquartal und gilt ab Pflegegrad 2. Wer am 31. Dezember 2026 Pflegegrad 1 hatte, behält ihn bis zum {{until:relief_amount_transitional}}. Das Ansparen steht nicht mehr im Gesetz. Gehen Sie davon aus, dass ein Rest am Quartalsende verfällt. Ob Guthaben aus 2026 noch nutzbar ist, ist offen. Fragen Sie die Kasse schriftlich, bevor Sie es verplanen.

    ## Vertretung hat eine eigene Grenze

    Das Jahresbudget von {{benefit:bridging_amount}} heißt jetzt [Überbrückungsbetrag](glossary:bridging_amount). Für [Verhinderungspflege](glossary:substitute_care) dürfen Sie davon nur noch einen Teil nutzen: von {{benefit:substitute_care:2}} bei Pflegegrad 2 bis {{benefit:substitute_care:5}} bei Pflegegrad 5. Neu ist, dass aus dem Budget auch akute Hilfe zu Hause bezahlt wird, etwa in einer Krise.

    ## Was wegfällt

    Die Pauschale für Handschuhe, Desinfektionsmittel und Bettschutz gibt es nur noch bis zum {{age:consumable_aids}}. Geburtstag. Das trifft auch alle, die sie bisher bekamen. Der Heimzuschuss bei Pflegegrad 1 bleibt nur für Bewohner, die ihn 2026 schon bezogen. Für Pflegende mit Altersrente enden die Rentenbeiträge mit der Regelaltersgrenze.

    ## Wenn Anbieter direkt abrechnen

    Eine [Abtretung](glossary:assignment), etwa des Entlastungsbetrags, wirkt erst, wenn die versicherte Person sie der Kasse mitteilt.

    > **Gut zu wissen:** Zum 1. Juli 2027 treten weitere Änderungen in Kraft. Achten Sie auf den Stand unter diesem Artikel und fragen Sie im Zweifel die Pflegekasse.
  en: |
    New care law has applied since 1 January 2027. Many leaflets still show the old rules, or figures from the bill that never became law. The main thing first: **an existing care level stays.** It may not be taken away merely because of the new thresholds. The amount of the care allowance is unchanged too.

    ## New applications are rated more strictly

    Care levels 1, 2 and 3 now begin at {{points:1:rules_2027}}, {{points:2:rules_2027}} and {{points:3:rules_2027}} points. The conversion in three areas is stricter as well. Anyone who applied by the end of 2026 is still assessed under the old rules. Until {{until:decision_suspension}} the funds' time limit for deciding is also suspended, except in urgent cases.

    ## A quarterly relief amount

    The [relief amount](glossary:relief_amount) is {{benefit:relief_amount}} a calendar quarter and applies from care level 2. Anyone who held level 1 on 31 December 2026 keeps it until {{until:relief_amount_transitional}}. The law no longer provides for saving it up. Assume that any rest lapses when the quarter ends. Whether a balance from 2026 can still be used is open. Ask the fund in writing before you count on it.

    ## Substitute care has its own cap

    The yearly budget of {{benefit:bridging_amount}} is now called the [bridging budget](glossary:bridging_amount). Only part of it may go on [substitute care](glossary:substitute_care): from {{benefit:substitute_care:2}} at level 2 to {{benefit:substitute_care:5}} at level 5. What is new is that the budget also pays for acute help at home, for example in a crisis.

    ## What has gone

    The allowance for gloves, disinfectant and bed pads is now paid only to people under {{age:consumable_aids}}. This also affects everyone who received it before. The care home grant at level 1 remains only for residents who drew it in 2026. For caregivers on an old-age pension, pension contributions end at the standard retirement age.

    ## When providers bill directly

    An [assignment](glossary:assignment), of the relief amount for instance, takes effect only once the insured person notifies the fund.

    > **Good to know:** Further changes take effect on 1 July 2027. Check the date below this article, and ask the care fund if in doubt.
steps:
  - n: 1
    text:
      de: Ein laufendes Abo für eine Pflegebox prüfen und nötigenfalls kündigen.
      en: Check any subscription for a box of consumables and cancel it if need be.
  - n: 2
    text:
      de: Die Kasse schriftlich nach dem Entlastungsbetrag aus 2026 fragen.
      en: Ask the fund in writing about the relief amount left from 2026.
  - n: 3
    text:
      de: Den Entlastungsbetrag für dieses Quartal verplanen.
      en: Plan how to use this quarter's relief amount.
  - n: 4
    text:
      de: Geplante Vertretungen mit der neuen Grenze nachrechnen.
      en: Check planned substitute care against the new cap.
  - n: 5
    text:
      de: Der Kasse mitteilen, welcher Anbieter direkt abrechnen darf.
      en: Tell the fund which provider may bill it directly.
action:
  kind: letter
  code: benefit_statement_request
  label:
    de: Übersicht bei der Kasse anfordern
    en: Request a statement from the fund
sources:
  - label:
      de: §§ 15, 35b, 39, 39b, 40, 44, 45b, 142b, 144 SGB XI
      en: §§ 15, 35b, 39, 39b, 40, 44, 45b, 142b, 144 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
