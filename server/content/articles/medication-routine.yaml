slug: medication-routine
category: everyday
position: 160
tags: [after_hospital, dementia]
careLevels: [0, 1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Medikamente sicher im Griff
  en: A safe routine for medicines
summary:
  de: Ein Plan, eine Dose, eine zuständige Person. Und was bei einer vergessenen Tablette gilt.
  en: One plan, one box, one person in charge. And what to do about a missed tablet.
keywords:
  de: Tabletten, Pillen, Medikationsplan, vergessen, doppelt genommen, Apotheke, Arznei, verweigert, Medizin, Tropfen, Nebenwirkung, Überdosis, Rezept, Tablettenbox, spuckt aus, Schmerzmittel, Insulin
  en: tablets, pills, medication, missed dose, double dose, pharmacy, medicine, meds, overdose, side effect, prescription, pill box
bodyMarkdown:
  de: |
    Drei Praxen, acht Packungen, und jeden Monat sieht eine davon anders aus: Fehler entstehen selten aus Nachlässigkeit. Meist hat nur niemand den ganzen Überblick.

    ## Ein einziger Plan

    Bitten Sie die Hausarztpraxis um einen aktuellen Medikationsplan. Darauf gehört alles, auch Tropfen, Pflaster, pflanzliche Mittel und selbst gekaufte Schmerztabletten. Werfen Sie alte Pläne weg. Ein Exemplar hängt bei den Medikamenten, ein Foto davon liegt auf Ihrem Handy. Gehen Sie möglichst immer in dieselbe Apotheke, denn dort fallen Wechselwirkungen und doppelte Wirkstoffe eher auf.

    ## Einmal in der Woche stellen

    Füllen Sie eine Wochendose immer am selben Tag, bei gutem Licht und ohne Gespräch nebenher. Arbeiten Sie den Plan Zeile für Zeile ab. Das macht **eine** Person; alle anderen reichen nur an. Fragen Sie die Apotheke, was in der Packung bleiben muss. Vorsicht bei Mitteln, die nur einmal in der Woche genommen werden: Markieren Sie diese deutlich. Bestellen Sie nach, sobald der Vorrat nur noch zwei Wochen reicht.

    Knüpfen Sie die Einnahme an etwas, das ohnehin geschieht, etwa das Frühstück oder die Nachrichten. Tabletten nimmt man aufrecht und mit Wasser. Teilen oder mörsern Sie nichts ohne Rückfrage, denn manche wirken dann zu schnell oder gar nicht.

    ## Vergessen oder verweigert

    Geben Sie nach einer vergessenen Einnahme **nicht die doppelte Menge.** Was zu tun ist, hängt vom Mittel ab; der Beipackzettel oder die Apotheke sagt es Ihnen. Lehnt die Person ab, bieten Sie es etwas später ruhig noch einmal an. Mischen Sie nichts heimlich ins Essen, sondern fragen Sie die Praxis nach einer anderen Form.

    Klappt es allein nicht mehr, kann die Praxis die Medikamentengabe durch einen Pflegedienst verordnen. Dafür ist die Krankenkasse zuständig, nicht die Pflegekasse.

    > **Wann Sie Hilfe rufen:** Wurde zu viel oder das Falsche genommen, rufen Sie sofort die Praxis oder die [116 117](tel:116117) an, auch ohne Beschwerden. Halten Sie die Packung bereit. Bei Benommenheit, Atemnot, Krämpfen oder geschwollenem Gesicht wählen Sie [112](tel:112).
  en: |
    Three doctors, eight packets, and every month one of them looks different: mistakes rarely come from carelessness. Usually it is just that nobody has the whole picture.

    ## One single plan

    Ask the family doctor for a current medication plan (Medikationsplan). Everything belongs on it, including drops, patches, herbal remedies and painkillers bought without a prescription. Throw old plans away. One copy hangs by the medicines and a photo of it lives on your phone. Use the same pharmacy if you can, because it is more likely to notice interactions and duplicates.

    ## Fill the box once a week

    Fill a weekly pill box on the same day each week, in good light and without chatting. Work through the plan line by line. **One** person does this; everyone else only hands the tablets over. Ask the pharmacy what has to stay in its packet. Take care with medicines that are taken only once a week, and mark them clearly. Reorder when two weeks' supply is left.

    Tie each dose to something that happens anyway, such as breakfast or the news. Tablets are taken upright and with water. Do not split or crush anything without asking, because some then work too fast or not at all.

    ## Missed or refused

    After a missed dose, **do not give twice the amount.** What to do depends on the medicine; the leaflet or the pharmacy will tell you. If the person refuses, calmly offer it again a little later. Do not hide anything in food, but ask the doctor for another form.

    If they can no longer manage alone, the doctor can prescribe visits by a care service to give the medicines. That is a matter for the health insurer, not the care fund.

    > **When to call for help:** If too much or the wrong thing was taken, call the practice or [116 117](tel:116117) at once, even without symptoms. Have the packet ready. For drowsiness, breathlessness, seizures or a swollen face, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Alle Packungen aus der ganzen Wohnung auf einen Tisch legen.
      en: Put every packet in the home on one table.
  - n: 2
    text:
      de: Einen aktuellen Medikationsplan holen und fotografieren.
      en: Get a current medication plan and photograph it.
  - n: 3
    text:
      de: Die Apotheke nach Wechselwirkungen fragen.
      en: Ask the pharmacy about interactions.
  - n: 4
    text:
      de: Festlegen, wer an welchem Tag die Wochendose füllt.
      en: Decide who fills the weekly box and on which day.
  - n: 5
    text:
      de: Das nächste Rezept als Aufgabe ins Tagebuch eintragen.
      en: Add the next prescription to the logbook as a task.
action:
  kind: providers
  code: home_care
  label:
    de: Pflegedienst finden
    en: Find a care service
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: § 37 SGB V
      en: § 37 SGB V
