slug: taking-a-break
category: self_care
position: 90
tags: [working_caregiver]
careLevels: [2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Eine Auszeit planen
  en: Planning a break
summary:
  de: 'Ein Nachmittag oder zwei Wochen: Wer Sie vertritt und was die Pflegekasse dafür zahlt.'
  en: 'An afternoon or two weeks: who stands in for you and what the care fund pays.'
keywords:
  de: Urlaub, Pause, Vertretung, Verhinderungspflege, Kurzzeitpflege, Ersatzpflege, verreisen, selbst krank, freie Zeit, Wochenende frei, Erholung, Ferien, wegfahren, muss ins Krankenhaus, falle aus, Zeit für mich
  en: holiday, vacation, respite, stand-in, substitute care, short-term care, ill myself, time off, weekend off, rest, time for myself
bodyMarkdown:
  de: |
    Warten Sie mit der Pause nicht, bis Sie sie dringend brauchen. Eine Vertretung, die schon zweimal einen Nachmittag da war, kann auch einspringen, wenn Sie plötzlich krank werden. Fangen Sie deshalb klein an, mit drei Stunden an einem festen Tag.

    ## Vertretung zu Hause

    Ab Pflegegrad 2 zahlt die Kasse [Verhinderungspflege](glossary:substitute_care), wenn Sie wegen Urlaub, Krankheit oder aus anderen Gründen ausfallen, für höchstens {{number:substitute_care_max_weeks}} Wochen im Jahr. Seit 2027 hängt die Obergrenze vom Pflegegrad ab:

    - Pflegegrad 2: {{benefit:substitute_care:2}} im Jahr
    - Pflegegrad 3: {{benefit:substitute_care:3}} im Jahr
    - Pflegegrad 4: {{benefit:substitute_care:4}} im Jahr
    - Pflegegrad 5: {{benefit:substitute_care:5}} im Jahr

    Vertreten kann Sie ein Dienst oder eine Nachbarin. Für Verwandte und Verschwägerte bis zum zweiten Grad und für Mitbewohner gibt es in der Regel höchstens {{number:relative_substitute_allowance_months}} Monatsbeträge des Pflegegelds. Nachgewiesene Auslagen können bis zur Obergrenze dazukommen. Einen Antrag vorab brauchen Sie nicht. Reichen Sie die Belege **bis zum Ende des folgenden Jahres** ein.

    ## Einige Tage in einer Einrichtung

    Für eine Reise passt oft die [Kurzzeitpflege](glossary:short_term_care). Fragen Sie Monate vorher nach einem Platz und stellen Sie den Antrag vor dem Aufenthalt. Die Kasse zahlt nur die Pflegekosten. Unterkunft, Essen und Investitionskosten bleiben bei Ihnen.

    Beide Leistungen kommen aus demselben [Überbrückungsbetrag](glossary:bridging_amount) von {{benefit:bridging_amount}} im Jahr. Ein Rest verfällt am Jahresende. Teilen Sie Ihr übriges Budget durch den täglichen Pflegesatz des Hauses, dann wissen Sie, für wie viele Tage es reicht. Oft sind es deutlich weniger als {{number:short_term_care_max_weeks}} Wochen. Das Pflegegeld läuft in dieser Zeit zu {{number:care_allowance_continuation_percent}} Prozent weiter.

    ## Die Übergabe

    Schreiben Sie eine Seite: Tagesablauf, Medikationsplan, Telefonnummern und das, was nur Sie wissen. Dass der Kaffee vor dem Waschen kommt, steht in keinem Arztbrief. Lassen Sie die Vertretung einmal mitlaufen. Verabreden Sie eine feste Zeit für Anrufe, damit Sie nicht den ganzen Tag auf das Telefon sehen.

    > **Gut zu wissen:** Die ersten freien Stunden fühlen sich oft leer oder unruhig an. Das vergeht. Füllen Sie sie nicht mit Besorgungen für die Pflege.
  en: |
    Do not put off a break until you need it urgently. A stand-in who has already spent two afternoons there can also step in when you suddenly fall ill. So start small, with three hours on a fixed day.

    ## Substitute care at home

    From care level 2, the fund pays for [substitute care](glossary:substitute_care) when you are away through holiday, illness or other reasons, for at most {{number:substitute_care_max_weeks}} weeks a year. Since 2027 the cap depends on the care level:

    - Level 2: {{benefit:substitute_care:2}} a year
    - Level 3: {{benefit:substitute_care:3}} a year
    - Level 4: {{benefit:substitute_care:4}} a year
    - Level 5: {{benefit:substitute_care:5}} a year

    A service or a neighbour can stand in. For relatives by blood or marriage up to the second degree, and for members of the household, the limit is normally {{number:relative_substitute_allowance_months}} months of care allowance. Proven expenses can be added up to the cap. You need not apply in advance. Send in the receipts **by the end of the following year.**

    ## Some days in a facility

    For a trip, [short-term care](glossary:short_term_care) often fits. Ask about a place months ahead and apply before the stay. The fund pays only the care costs. Lodging, meals and investment costs remain with you.

    Both benefits come from the same [bridging budget](glossary:bridging_amount) of {{benefit:bridging_amount}} a year. Any rest lapses at the end of the year. Divide your remaining budget by the facility's daily care rate to see how many days it covers. It is often well under {{number:short_term_care_max_weeks}} weeks. During this time {{number:care_allowance_continuation_percent}} percent of the care allowance continues.

    ## The handover

    Write one page: the daily routine, the medication plan, phone numbers and the things that only you know. No doctor's letter says that coffee comes before washing. Have the stand-in shadow you once. Agree a fixed time for calls, so that you are not looking at the phone all day.

    > **Good to know:** The first free hours often feel empty or restless. That passes. Do not fill them with errands for the care.
steps:
  - n: 1
    text:
      de: Einen Termin für die erste Auszeit in den Kalender schreiben.
      en: Put a date for the first break in the calendar.
  - n: 2
    text:
      de: Prüfen, wie viel vom Überbrückungsbetrag übrig ist.
      en: Check how much of the bridging budget is left.
  - n: 3
    text:
      de: Eine Vertretung oder einen Kurzzeitpflegeplatz anfragen.
      en: Ask for substitute care or a short-term care place.
  - n: 4
    text:
      de: Eine Seite für die Übergabe schreiben.
      en: Write one page for the handover.
  - n: 5
    text:
      de: Tage, Stunden und Kosten belegen und bei der Kasse einreichen.
      en: Record days, hours and costs and send them to the fund.
action:
  kind: benefit
  code: substitute_care
  label:
    de: Verhinderungspflege ansehen
    en: See substitute care
sources:
  - label:
      de: §§ 37, 39, 39b, 42, 45b SGB XI
      en: §§ 37, 39, 39b, 42, 45b SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
