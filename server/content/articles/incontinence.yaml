slug: incontinence
category: everyday
position: 320
tags: []
careLevels: [1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: 'Inkontinenz: trocken durch Tag und Nacht'
  en: 'Incontinence: staying dry day and night'
summary:
  de: Wie Sie das Thema ansprechen, die Haut schützen und passende Einlagen finden.
  en: How to raise the subject, protect the skin and find pads that fit.
keywords:
  de: Windel, Einlagen, Vorlagen, einnässen, macht ins Bett, Blase, Urin, Toilette, Klo, pinkelt, macht in die Hose, Bett nass, Pipi, Harn, Blasenentzündung, Katheter, Toilettenstuhl, Pants, Kot
  en: nappies, diapers, pads, wets the bed, bladder, urine, toilet, pees, wets, accidents, catheter, commode, urinary infection
bodyMarkdown:
  de: |
    Viele verbergen es monatelang: Sie verstecken Wäsche, gehen nicht mehr aus und trinken kaum noch. Sprechen Sie es unter vier Augen und ganz sachlich an. „Das haben viele, und man kann etwas tun“ öffnet mehr Türen als die Frage nach dem Fleck. Sagen Sie „Einlage“ statt „Windel“.

    ## Erst die Ursache klären

    Inkontinenz gehört nicht einfach zum Alter. Ein Infekt, Verstopfung, die Prostata oder ein Medikament können dahinterstecken, und manches lässt sich behandeln. Notieren Sie drei Tage lang, wann getrunken wurde, wann der Toilettengang klappte und wann nicht. Nehmen Sie den Zettel mit in die Praxis.

    Oft ist nur der Weg zu lang. Eine Hose mit Gummizug, Licht im Flur und nachts ein Toilettenstuhl am Bett sparen die entscheidende Minute. Bei Demenz helfen eine offene Badezimmertür und ein Bild daran. Bieten Sie den Gang zu den Zeiten an, die Ihr Zettel zeigt. **Weniger zu trinken hilft nicht:** Konzentrierter Urin reizt die Blase zusätzlich.

    ## Das passende Produkt

    Eine Einlage muss eng anliegen, sonst läuft sie aus. Größer ist deshalb nicht besser, und zwei übereinander halten nicht mehr als eine. Bitten Sie um Muster und probieren Sie für die Nacht eine höhere Saugstärke. Reinigen Sie die Haut beim Wechseln mit lauwarmem Wasser, tupfen Sie sie trocken und tragen Sie Hautschutz nur dünn auf. Nach Stuhlgang wechseln Sie sofort. Ein waschbarer Bezug schützt die Matratze und spart nachts viel Arbeit.

    ## Wer zahlt

    Für Einlagen ist in der Regel die Krankenkasse zuständig. Fragen Sie dort nach Rezept und Lieferant. Die Pauschale der Pflegekasse für Handschuhe und Einmal-Bettschutz gibt es seit 2027 nur noch bis zum {{age:consumable_aids}}. Geburtstag. Prüfen Sie deshalb ein laufendes Abo für eine „Pflegebox“.

    > **Wann Sie Hilfe rufen:** Bei Fieber, Brennen, Blut im Urin oder plötzlich neuer Inkontinenz rufen Sie heute die Praxis an, abends die [116 117](tel:116117). Kommt trotz schmerzhaft voller Blase kein Urin, oder werden zugleich die Beine taub oder schwach, wählen Sie [112](tel:112).
  en: |
    Many people hide it for months: they conceal laundry, stop going out and hardly drink. Raise it in private and in a matter-of-fact way. “Lots of people have this, and something can be done” opens more doors than asking about the stain. Say “pad” rather than “nappy”.

    ## Find the cause first

    Incontinence is not simply part of old age. An infection, constipation, the prostate or a medicine may be behind it, and some causes can be treated. For three days, note when they drank, when they reached the toilet in time and when they did not. Take the sheet to the doctor.

    Often the way is simply too long. Trousers with an elastic waist, light in the hall and a commode by the bed at night save the crucial minute. With dementia, an open bathroom door with a picture on it helps. Offer the toilet at the times your sheet shows. **Drinking less does not help:** concentrated urine irritates the bladder even more.

    ## The right product

    A pad must fit closely or it will leak. Bigger is therefore not better, and two on top of each other hold no more than one. Ask for samples and try a higher absorbency for the night. At each change, clean the skin with lukewarm water, pat it dry and apply barrier cream thinly. Change at once after a bowel movement.

    ## Who pays

    Pads are usually a matter for the health insurer. Ask there about a prescription and a supplier. Since 2027, the care fund's allowance for gloves and disposable bed pads is paid only to people under {{age:consumable_aids}}. So check any running subscription for a “Pflegebox”.

    > **When to call for help:** For fever, burning, blood in the urine or sudden new incontinence, call the practice today, or [116 117](tel:116117) in the evening. If no urine comes despite a painfully full bladder, or the legs go numb or weak at the same time, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Drei Tage lang Trinken, Toilettengänge und nasse Einlagen notieren.
      en: Note drinks, toilet visits and wet pads for three days.
  - n: 2
    text:
      de: In der Praxis nach der Ursache und einem Rezept fragen.
      en: Ask the doctor about the cause and a prescription.
  - n: 3
    text:
      de: Den Weg zur Toilette verkürzen und beleuchten.
      en: Shorten and light the way to the toilet.
  - n: 4
    text:
      de: Muster in zwei Größen und Saugstärken ausprobieren.
      en: Try samples in two sizes and absorbencies.
  - n: 5
    text:
      de: Eine Tasche mit Einlagen und Wechselhose für unterwegs packen.
      en: Pack a bag with pads and spare trousers for going out.
action:
  kind: providers
  code: assistive_device
  label:
    de: Hilfsmittel in der Nähe finden
    en: Find aids nearby
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: § 40 SGB XI
      en: § 40 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
