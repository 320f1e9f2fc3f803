slug: going-out
category: activities
position: 360
tags: [falls]
careLevels: [1, 2, 3, 4]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Nach draußen mit Rollator oder Rollstuhl
  en: Going out with a rollator or wheelchair
summary:
  de: Die erste kleine Runde planen, Bordsteine meistern und entspannt zurückkommen.
  en: Plan the first short outing, manage kerbs and come home relaxed.
keywords:
  de: Spaziergang, Ausflug, frische Luft, Rollstuhl schieben, Bordstein, Bus, traut sich nicht raus, spazieren, rausgehen, unterwegs, Reise, Garten, unternehmen
  en: walk, outing, fresh air, pushing a wheelchair, kerb, bus, afraid to go out, outside, trip, garden, day out
bodyMarkdown:
  de: |
    Nach Wochen in der Wohnung wirkt schon die Haustür wie eine Grenze. Dabei hilft Tageslicht dem Schlaf, dem Appetit und der Stimmung, auch Ihrer. Der erste Ausflug darf klein sein: bis zur Bank an der Ecke und zurück.

    ## Den Weg vorher allein gehen

    Achten Sie auf Bänke, abgesenkte Bordsteine, Kopfsteinpflaster und die nächste Toilette. Wählen Sie ein Ziel, das sich lohnt, etwa den Bäcker oder den Markt. Kehren Sie um, solange noch mehr als die halbe Kraft übrig ist. Rufen Sie im Café vorher an und fragen Sie genau: „Gibt es Stufen, auch zur Toilette?“

    In eine fertig gepackte Tasche gehören Wasser, Einlagen, fällige Medikamente, der Medikationsplan und Ihr Handy. Bei Demenz steckt ein Zettel mit Ihrer Nummer in der Jacke der Person.

    ## Mit dem Rollator

    Die Griffe stehen etwa auf Höhe der Handgelenke, wenn die Arme locker hängen. Man geht aufrecht **zwischen** den Hinterrädern und schiebt das Gerät nicht weit vor sich her. Vor dem Hinsetzen werden beide Bremsen festgestellt. Schieben Sie niemanden, der auf dem Rollator sitzt: An der kleinsten Kante kippt er.

    ## Mit dem Rollstuhl

    Prüfen Sie Reifen und Bremsen, und stellen Sie die Füße auf die Stützen. Einen Bordstein hinauf geht es vorwärts: ankündigen, den Stuhl mit dem Fuß auf dem Kipphebel leicht ankippen, die Vorderräder aufsetzen, nachschieben. Hinunter geht es rückwärts, mit den großen Rädern zuerst. Üben Sie das mit leerem Stuhl und nehmen Sie lieber den Umweg zur Absenkung. Treppen und Rolltreppen sind tabu.

    Wer sitzt, friert viel schneller als der, der schiebt. Nehmen Sie eine Decke mit und halten Sie sie von den Rädern fern. Bleiben Sie zum Reden stehen und kommen Sie nach vorn, denn von hinten versteht man Sie kaum.

    ## Wenn es nicht geht

    Bei Glätte und in der Mittagshitze bleiben Sie daheim. Zehn Minuten auf dem Balkon oder am offenen Fenster zählen auch. Viele Verkehrsbetriebe bieten Übungstage für das Einsteigen in den Bus an.

    > **Wann Sie Hilfe rufen:** Bei Schwäche machen Sie sofort Pause im Sitzen. Bei Brustschmerz, Atemnot oder Ohnmacht wählen Sie [112](tel:112).
  en: |
    After weeks indoors, even the front door feels like a border. Yet daylight helps sleep, appetite and mood, yours included. The first outing can be small: to the bench on the corner and back.

    ## Walk the route alone first

    Look out for benches, dropped kerbs, cobbles and the nearest toilet. Choose a destination that is worth it, such as the bakery or the market. Turn back while more than half their strength is left. Phone the café beforehand and ask precisely: “Are there any steps, including to the toilet?”

    A ready-packed bag holds water, pads, any medicines due, the medication plan and your phone. With dementia, put a note with your number in the person's jacket.

    ## With a rollator

    The handles are at about wrist height when the arms hang loosely. Walk upright **between** the rear wheels rather than pushing the frame far ahead. Lock both brakes before sitting down. Never push anyone who is sitting on a rollator: it tips at the smallest edge.

    ## With a wheelchair

    Check the tyres and brakes, and put their feet on the rests. Go up a kerb forwards: announce it, tilt the chair slightly with your foot on the tipping lever, set the front wheels down and push on. Go down backwards, large wheels first. Practise with the empty chair, and prefer the detour to a dropped kerb. Stairs and escalators are off limits.

    The person sitting gets cold much faster than the one pushing. Take a blanket and keep it away from the wheels. Stop and come round to the front to talk, because you can hardly be heard from behind.

    ## When it is not possible

    Stay at home on ice and in the midday heat. Ten minutes on the balcony or at an open window count too. Many transport companies offer practice days for getting on the bus.

    > **When to call for help:** If they feel weak, sit down for a rest at once. For chest pain, breathlessness or fainting, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Eine kurze Runde mit Bank und Toilette auskundschaften.
      en: Scout a short route with a bench and a toilet.
  - n: 2
    text:
      de: Bremsen, Reifen und Griffhöhe prüfen.
      en: Check brakes, tyres and handle height.
  - n: 3
    text:
      de: Eine Tasche packen, die an der Tür bleibt.
      en: Pack a bag that stays by the door.
  - n: 4
    text:
      de: Den Bordstein mit leerem Rollstuhl oder Rollator üben.
      en: Practise the kerb with the empty wheelchair or rollator.
  - n: 5
    text:
      de: Zur besten Tageszeit losgehen und früh umkehren.
      en: Set off at their best time of day and turn back early.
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
