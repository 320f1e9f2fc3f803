slug: preventing-falls
category: everyday
position: 50
tags: [falls, after_hospital]
careLevels: [0, 1, 2, 3, 4]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: 'Stürzen vorbeugen: ein Rundgang durch die Wohnung'
  en: 'Preventing falls: a walk through the home'
summary:
  de: 'Licht, Schuhe, Teppiche und Tabletten: Was Sie heute ändern können.'
  en: 'Light, shoes, rugs and tablets: what you can change today.'
keywords:
  de: Sturzgefahr, stolpert, unsicher beim Gehen, Schwindel, Haltegriff, Badumbau, Hausnotruf, Rollator, fällt, wackelig, Treppe, Treppenlift, Dusche umbauen, barrierefrei, Teppich, Notrufknopf, Gehhilfe, Stock, Zuschuss Umbau
  en: fall risk, trips, unsteady, dizzy, grab rail, bathroom, personal alarm, falling, stairs, stairlift, walker, walking frame, rug, alarm button
bodyMarkdown:
  de: |
    Die meisten Stürze passieren auf vertrauten Wegen: nachts zur Toilette, eilig zum Telefon, beim Aussteigen aus der Dusche. Gehen Sie diese Wege einmal gemeinsam ab. Wo sich die Person an Möbeln oder am Türrahmen festhält, fehlt ein Griff.

    ## Was sofort geht

    Nehmen Sie Läufer und Badvorleger weg oder kleben Sie sie fest. Legen Sie Kabel an die Wand. Ein Nachtlicht mit Bewegungsmelder gehört neben das Bett, in den Flur und ins Bad. Brille und Telefon liegen in Griffweite. Hausschuhe sollten die Ferse umschließen; auf Socken und in offenen Pantoffeln rutscht man leicht.

    Räumen Sie nicht heimlich um. Wer seit vierzig Jahren nach derselben Kommode greift, fällt, wenn sie plötzlich fehlt. Besprechen Sie jede Änderung vorher und fangen Sie mit der an, die am wenigsten stört.

    ## Was die Praxis prüfen sollte

    Schlafmittel, Beruhigungsmittel und manche Mittel für Blutdruck oder Blase können unsicher machen. Nehmen Sie alle Packungen mit, auch die selbst gekauften, und fragen Sie: „Erhöht etwas davon die Sturzgefahr?“ Setzen Sie nichts selbst ab. Lassen Sie auch Augen, Gehör und Füße ansehen und erwähnen Sie jeden Beinahe-Sturz.

    ## Schonung schützt nicht

    Aus Angst bleiben viele sitzen. Dadurch werden die Beine schwächer, und das Risiko steigt. Tägliches Gehen und [einfache Übungen](article:seated-exercise) helfen mehr als Verbote. Lassen Sie den Rollator im Sanitätshaus auf die richtige Höhe einstellen.

    ## Was die Pflegekasse beisteuert

    Ab Pflegegrad 1 kann sie einen Umbau mit bis zu {{benefit:home_adaptation}} je Maßnahme bezuschussen, etwa eine bodengleiche Dusche. Stellen Sie den Antrag mit Kostenvoranschlag, **bevor** die Arbeiten beginnen. Wer viel allein ist, sollte nach einem [Hausnotruf](glossary:emergency_call) fragen. Der Knopf hilft nur, wenn er auch nachts und unter der Dusche am Körper bleibt.

    > **Wann Sie Hilfe rufen:** Wird der Gang innerhalb weniger Tage deutlich unsicherer, rufen Sie die Praxis an. Bei Ohnmacht, plötzlicher Schwäche einer Seite oder Sprachstörung wählen Sie [112](tel:112). Ist es schon passiert, lesen Sie, [was nach einem Sturz zu tun ist](article:after-a-fall).
  en: |
    Most falls happen on familiar routes: to the toilet at night, hurrying to the phone, stepping out of the shower. Walk these routes together once. Wherever the person holds on to furniture or a door frame, a rail is missing.

    ## What you can do at once

    Remove runners and bath mats, or tape them down. Run cables along the wall. A night light with a motion sensor belongs by the bed, in the hall and in the bathroom. Glasses and phone stay within reach. Slippers should enclose the heel; socks and open mules slip easily.

    Do not rearrange things in secret. Someone who has reached for the same chest of drawers for forty years will fall when it is suddenly gone.

    ## What the doctor should check

    Sleeping pills, sedatives and some medicines for blood pressure or the bladder can make people unsteady. Take every packet along, including those bought without a prescription, and ask: “Does any of this raise the risk of falling?” Do not stop anything yourself. Have eyes, hearing and feet checked too, and mention every near fall.

    ## Resting does not protect

    Many people stay seated out of fear. Their legs then weaken and the risk grows. Daily walking and [simple exercises](article:seated-exercise) help more than bans. Have the supplier set the rollator to the right height.

    ## What the care fund contributes

    From care level 1 it can give up to {{benefit:home_adaptation}} per measure towards building work, such as a level-access shower. Apply with a quote **before** the work starts. Anyone who is alone a lot should ask about a [home emergency call system](glossary:emergency_call). The button only helps if it is worn at night and in the shower too.

    > **When to call for help:** If walking becomes much less steady within a few days, call the practice. For fainting, sudden weakness on one side or slurred speech, dial [112](tel:112). If it has already happened, read [what to do after a fall](article:after-a-fall).
steps:
  - n: 1
    text:
      de: Den Weg vom Bett zur Toilette gemeinsam abgehen.
      en: Walk the route from bed to toilet together.
  - n: 2
    text:
      de: Lose Teppiche und Kabel entfernen oder befestigen.
      en: Remove or fix loose rugs and cables.
  - n: 3
    text:
      de: Nachtlichter in Schlafzimmer, Flur und Bad einstecken.
      en: Plug in night lights in the bedroom, hall and bathroom.
  - n: 4
    text:
      de: Hausschuhe mit geschlossener Ferse besorgen.
      en: Get slippers with a closed heel.
  - n: 5
    text:
      de: Alle Medikamente in Praxis oder Apotheke prüfen lassen.
      en: Have the doctor or pharmacy review all medicines.
  - n: 6
    text:
      de: Für Umbauten erst den Zuschuss beantragen, dann beauftragen.
      en: For building work, apply for the grant first and order afterwards.
action:
  kind: benefit
  code: home_adaptation
  label:
    de: Zuschuss zum Umbau ansehen
    en: See the home adaptation grant
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: § 40 SGB XI
      en: § 40 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
