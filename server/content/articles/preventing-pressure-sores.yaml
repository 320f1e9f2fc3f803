slug: preventing-pressure-sores
category: everyday
position: 80
tags: [after_hospital]
careLevels: [3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Wundliegen verhindern
  en: Preventing pressure sores
summary:
  de: Wo Druckstellen entstehen, wie der Fingertest geht und was wirklich entlastet.
  en: Where pressure sores form, how the finger test works and what really takes the pressure off.
keywords:
  de: Dekubitus, Druckgeschwür, Druckstelle, rote Stelle, wund, lagern, bettlägerig, Matratze, Ferse, wundgelegen, offene Stelle, Wunde, Po, Gesäß, Steißbein, Rötung, Haut, umlagern, drehen
  en: bedsore, pressure ulcer, red skin, repositioning, bedridden, mattress, heel, sore, wound, bottom, buttocks, skin, turning
bodyMarkdown:
  de: |
    Gesunde Menschen verlagern ihr Gewicht ständig, sogar im Schlaf. Wer das nicht mehr kann, drückt die Haut über den Knochen so lange zusammen, dass sie Schaden nimmt. Ein solches Druckgeschwür, in der Fachsprache Dekubitus, kann in wenigen Stunden entstehen und braucht oft Monate zum Heilen.

    ## Jeden Tag hinsehen

    Schauen Sie beim Waschen auf Steißbein, Gesäß, Fersen, Hüften, Knöchel, Ellenbogen und Ohren. Für die Fersen hilft ein Handspiegel. Sehen Sie eine Rötung, drücken Sie kurz mit dem Finger darauf. Wird die Stelle weiß und dann wieder rot, entlasten Sie sie und schauen später noch einmal. **Bleibt sie rot,** darf die Person dort nicht mehr liegen, und eine Fachkraft sollte die Stelle heute noch sehen. Auf dunkler Haut achten Sie auf Stellen, die wärmer, härter oder violett sind.

    ## Druck wegnehmen

    Einen festen Takt für alle gibt es nicht. Wechseln Sie anfangs etwa alle zwei Stunden die Lage und lassen Sie den Abstand von einer Pflegefachkraft anpassen, auch für die Nacht. Legen Sie die Person leicht schräg, mit einer gerollten Decke im Rücken, statt ganz auf den Hüftknochen. Ein Kissen längs unter den Unterschenkeln lässt die Fersen frei schweben.

    Sitzen belastet das Gesäß stärker als Liegen. Erinnern Sie im Sessel oft daran, sich vorzubeugen oder zur Seite zu lehnen. Ziehen Sie niemanden über das Laken, und achten Sie auf Falten, Krümel und Schläuche.

    ## Was nicht hilft

    Massieren Sie gerötete Stellen nicht. Franzbranntwein, Föhnen, Felle und Sitzringe schützen nicht und können schaden. Halten Sie die Haut sauber und trocken, und sorgen Sie für [genug Eiweiß und Energie](article:weight-loss). Fragen Sie in der Praxis nach einer druckverteilenden Matratze. Auch auf ihr bleibt der Lagewechsel nötig.

    > **Wann Sie Hilfe rufen:** Bleibende Rötung, Blasen oder offene Haut zeigen Sie am selben Tag der Praxis oder dem Pflegedienst. Bei Fieber, Eiter oder üblem Geruch rufen Sie abends die [116 117](tel:116117). Kommen Verwirrtheit oder schnelle Atmung dazu, wählen Sie [112](tel:112).
  en: |
    Healthy people shift their weight all the time, even in their sleep. In someone who no longer can, the skin over the bones is squeezed for so long that it is damaged. Such a pressure sore, Dekubitus in German, can form in a few hours and often takes months to heal.

    ## Look every day

    While washing, look at the tailbone, buttocks, heels, hips, ankles, elbows and ears. A hand mirror helps with the heels. If you see redness, press it briefly with a finger. If the spot turns white and then red again, take the pressure off and look again later. **If it stays red,** the person must not lie on it any more, and a professional should see it today. On dark skin, look for areas that are warmer, harder or purple.

    ## Take the pressure off

    No single schedule suits everyone. Start by changing position about every two hours, and have a nurse adjust the interval, for the night as well. Lay the person at a slight tilt with a rolled blanket behind their back, rather than right on the hip bone. A pillow lengthwise under the calves lets the heels float free.

    Sitting puts more pressure on the buttocks than lying. In the armchair, remind them often to lean forward or to one side. Never drag anyone across the sheet, and watch for creases, crumbs and tubes.

    ## What does not help

    Do not massage reddened areas. Rubbing alcohol, hair dryers, fleeces and ring cushions give no protection and can do harm. Keep the skin clean and dry, and provide [enough protein and energy](article:weight-loss). Ask the practice about a pressure-relieving mattress. Changes of position are still needed on it.

    > **When to call for help:** Show lasting redness, blisters or broken skin to the practice or care service the same day. For fever, pus or a bad smell in the evening, call [116 117](tel:116117). If confusion or fast breathing follows, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Heute Steißbein, Hüften und Fersen ansehen.
      en: Look at the tailbone, hips and heels today.
  - n: 2
    text:
      de: Kurz auf jede Rötung drücken. Bleibt sie rot, heute noch einer Fachkraft zeigen.
      en: Press any redness briefly. If it stays red, show a professional today.
  - n: 3
    text:
      de: Die Fersen mit einem Kissen unter den Unterschenkeln frei legen.
      en: Free the heels with a pillow under the calves.
  - n: 4
    text:
      de: Die Lagewechsel auf einem Zettel am Bett notieren.
      en: Note changes of position on a sheet by the bed.
  - n: 5
    text:
      de: Praxis oder Pflegedienst nach Matratze und Sitzkissen fragen.
      en: Ask the practice or care service about a mattress and seat cushion.
action:
  kind: letter
  code: technical_aid_application
  label:
    de: Hilfsmittel beantragen
    en: Apply for an aid
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: § 40 SGB XI
      en: § 40 SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
