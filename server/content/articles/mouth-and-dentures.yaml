slug: mouth-and-dentures
category: nutrition
position: 380
tags: []
careLevels: [2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Mund und Prothese pflegen
  en: Caring for mouth and dentures
summary:
  de: Wer schlecht isst, hat oft Schmerzen im Mund. So sehen Sie nach und helfen beim Putzen.
  en: Poor eating often means a sore mouth. How to look, and how to help with brushing.
keywords:
  de: Zähne putzen, Gebiss, Zahnarzt, kauen, Mundgeruch, trockener Mund, Zahnschmerzen, Mundpflege, Zahn, Zahnprothese, Zahnfleisch, dritte Zähne, Haftcreme, Entzündung im Mund
  en: brushing teeth, false teeth, dentist, chewing, bad breath, dry mouth, toothache, tooth, gums, denture, mouth ulcer
bodyMarkdown:
  de: |
    Die Brotrinde bleibt liegen, gekaut wird nur noch auf einer Seite, die Prothese liegt im Nachttisch. Wer Schmerzen nicht mehr benennen kann, zeigt sie oft so. Bevor Sie den Speiseplan ändern, lohnt ein Blick in den Mund.

    ## Einmal in der Woche nachsehen

    Nehmen Sie eine Taschenlampe und bitten Sie darum, die Prothese herauszunehmen. Schauen Sie auf Zahnfleisch, Gaumen, Zunge und in die Wangentaschen. Rote Druckstellen, weiße Beläge, eingerissene Mundwinkel und abgebrochene Zähne sollte die Zahnarztpraxis sehen. Nach einem Gewichtsverlust sitzt eine Prothese oft locker. Mehr Haftcreme löst das nicht, und feilen sollten Sie nie selbst.

    ## Beim Putzen helfen

    Die Person sitzt aufrecht am Waschbecken, den Kopf leicht nach vorn. Lassen Sie sie anfangen; ein dicker Griff macht die Bürste leichter zu halten. Zum Nachputzen stellen Sie sich seitlich hinter sie und stützen sanft das Kinn. Nehmen Sie eine weiche Bürste und wenig Zahnpasta, morgens und abends. Wer nicht ausspucken kann, bekommt kein Mundwasser. Wischen Sie den Schaum dann mit einer feuchten Kompresse aus.

    Bleibt der Mund zu, putzen Sie sich selbst die Zähne und lassen Sie sie zusehen. Oder versuchen Sie es später in der Küche. Öffnen Sie den Mund nie mit Gewalt, und stecken Sie keinen Finger zwischen die Zahnreihen.

    ## Die Prothese

    Spülen Sie sie nach dem Essen ab und bürsten Sie sie täglich mit milder Seife oder Prothesenreiniger. Legen Sie vorher ein Handtuch ins Becken, damit sie nicht zerbricht, falls sie fällt. Entfernen Sie Haftcreme auch vom Gaumen. Nachts bleibt sie meist besser draußen, sofern die Zahnärztin nichts anderes rät.

    ## Trockener Mund

    Viele Medikamente trocknen den Mund aus. Häufige kleine Schlucke, Soße zum Essen und Lippenpflege lindern das. Fragen Sie in der Apotheke nach einem Befeuchtungsgel. Ist der Weg zur Zahnarztpraxis zu weit, fragen Sie nach einem Hausbesuch.

    > **Wann Sie Hilfe rufen:** Eine wunde Stelle, die nach zwei Wochen nicht verheilt ist, muss untersucht werden. Mit dicker Wange oder Fieber geht es heute zum zahnärztlichen Notdienst. Erschwert eine Schwellung das Atmen oder Schlucken, wählen Sie [112](tel:112).
  en: |
    The crusts get left, chewing happens on one side only, the dentures lie in the bedside drawer. People who can no longer name pain often show it like this. Before you change the menu, it is worth looking in the mouth.

    ## Look once a week

    Take a torch and ask them to remove their dentures. Look at the gums, palate and tongue and inside the cheeks. A dentist should see red pressure spots, white patches, cracked corners of the mouth and broken teeth. Dentures often become loose after weight loss. More adhesive does not solve that, and you should never file them yourself.

    ## Helping with brushing

    The person sits upright at the basin, head slightly forward. Let them start; a thick handle makes the brush easier to hold. To finish off, stand behind and to one side and gently support the chin. Use a soft brush and a little toothpaste, morning and evening. Someone who cannot spit should have no mouthwash. Wipe the foam out with damp gauze instead.

    If the mouth stays shut, brush your own teeth and let them watch. Or try later in the kitchen. Never force the mouth open, and never put a finger between the teeth.

    ## The dentures

    Rinse them after meals and brush them daily with mild soap or denture cleaner. Put a towel in the basin first, so that they do not break if dropped. Remove adhesive from the palate as well. They are usually better left out at night, unless the dentist advises otherwise.

    ## A dry mouth

    Many medicines dry the mouth. Frequent small sips, sauce with meals and lip balm ease it. Ask the pharmacy about a moisturising gel. If the dentist's practice is too far, ask about a home visit.

    > **When to call for help:** A sore that has not healed after two weeks must be examined. A swollen cheek or fever needs the emergency dentist today. If swelling makes breathing or swallowing hard, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Mit einer Taschenlampe in den Mund sehen.
      en: Look in the mouth with a torch.
  - n: 2
    text:
      de: Prüfen, ob die Prothese wackelt oder drückt.
      en: Check whether the dentures wobble or rub.
  - n: 3
    text:
      de: Eine weiche Zahnbürste mit dickem Griff besorgen.
      en: Get a soft toothbrush with a thick handle.
  - n: 4
    text:
      de: Einen Kontrolltermin oder Hausbesuch der Zahnarztpraxis vereinbaren.
      en: Book a dental check-up or a home visit.
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
