slug: objecting
category: paperwork
position: 220
tags: []
careLevels: [0, 1, 2, 3, 4]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Widerspruch einlegen
  en: Objecting to the decision
summary:
  de: Eine kurze Frist, eine Unterschrift, keine E-Mail. Die Begründung darf später folgen.
  en: A short deadline, a signature, no e-mail. The reasons can follow later.
keywords:
  de: Einspruch, abgelehnt, Pflegegrad zu niedrig, Frist, zurückgestuft, Klage, Sozialgericht, zu wenig Punkte, widersprechen, Beschwerde, nicht einverstanden, falsch eingestuft, herabgestuft, Anwalt, ungerecht, nur Pflegegrad 1
  en: objection, appeal, rejected, refused, level too low, deadline, downgraded, too few points, disagree, complaint, lawyer, unfair, only level 1
bodyMarkdown:
  de: |
    Wenn der Pflegegrad abgelehnt wurde oder zu niedrig ist, müssen Sie heute nichts beweisen. Sie müssen nur die Frist wahren. Dafür genügen Datum und Zeichen des Bescheids und zwei Sätze: „Ich lege Widerspruch ein. Die Begründung reiche ich nach.“

    ## Die Frist

    Sie haben **{{months:objection_months}}** Zeit. Bis dahin muss der Widerspruch bei der Pflegekasse **ankommen.** Der Poststempel reicht nicht. Ein Brief der Kasse gilt {{number:notice_delivery_days}} Tage nach dem Absenden als bekannt gegeben, und dann beginnt die Frist. Fällt ihr Ende auf ein Wochenende oder einen Feiertag, gilt der nächste Werktag. Tragen Sie den Bescheid unter „Ansprüche“ ein, dann rechnet die App den letzten Tag aus.

    ## Die Form

    Sicher ist ein unterschriebener Brief, per Einschreiben oder gegen Empfangsstempel abgegeben. Auch ein Fax des unterschriebenen Briefs geht, oder Sie lassen den Widerspruch in der Geschäftsstelle aufnehmen. **Ein Anruf oder eine gewöhnliche E-Mail genügt nicht.** Verlassen Sie sich auch nicht auf einen Scan im Anhang. Es unterschreibt die versicherte Person oder jemand mit Vollmacht.

    ## Die Begründung

    Nehmen Sie das [Gutachten](glossary:assessment_report) und schreiben Sie zu jedem strittigen Punkt: die Nummer, die Bewertung, Ihre Sicht und ein Beispiel mit Häufigkeit. Etwa: „4.4 Duschen: Meine Mutter wäscht nur Gesicht und Arme. Alles andere übernehme ich, dreimal in der Woche.“ Diagnosen und Hausarbeit bringen keine Punkte. Legen Sie Tagebuch und Arztberichte bei.

    Stammt der Antrag noch aus 2026, nehmen Sie ihn nicht zurück, um neu zu beantragen. Für einen neuen Antrag gelten die [strengeren Regeln von 2027](article:changes-in-2027).

    ## Wie es weitergeht

    Richtet sich der Widerspruch gegen eine Herabstufung, schiebt er sie auf. Entscheidet die Kasse {{number:objection_inactivity_months}} Monate lang nicht, ist eine Untätigkeitsklage möglich. Lehnt sie ab, haben Sie {{months:court_action_months}} Zeit für eine Klage beim Sozialgericht, ohne Gerichtsgebühren. Bei privater Pflegeversicherung läuft das Verfahren anders; fragen Sie dort gleich nach der Frist.

    > **Frist verpasst?** Waren Sie ohne Verschulden verhindert, haben Sie nach Wegfall des Hindernisses {{months:reinstatement_months}} Zeit, um Wiedereinsetzung zu beantragen. Sonst bleibt ein Überprüfungsantrag. Lassen Sie sich dazu beraten.
  en: |
    If the care level was refused or is too low, you do not have to prove anything today. You only have to meet the deadline. The notice's date and reference and two sentences are enough: “I object. My reasons will follow.”

    ## The deadline

    The objection must **arrive** at the care fund within **{{months:objection_months}}.** The postmark is not enough. A letter from the fund counts as notified {{number:notice_delivery_days}} days after posting, and the period starts then. If its end falls on a weekend or public holiday, the next working day applies. Enter the notice under “Entitlements”, and the app works out the last day.

    ## The form

    A signed letter is safe, sent by registered post or handed in against a receipt stamp. A fax of the signed letter also works, or you can have the objection recorded at the fund's office. **A phone call or an ordinary e-mail is not enough.** Do not rely on a scanned attachment either. The insured person signs, or someone with a power of attorney.

    ## The reasons

    Take the [report](glossary:assessment_report) and, for each disputed item, write its number, the rating, your view and an example with its frequency. For instance: “4.4 Showering: my mother washes only her face and arms. I do everything else, three times a week.” Diagnoses and housework earn no points. Enclose your diary and medical reports.

    If the application dates from 2026, do not withdraw it in order to apply again. A new application falls under the [stricter rules of 2027](article:changes-in-2027).

    ## What happens next

    An objection against a downgrade suspends it. If the fund does not decide for {{number:objection_inactivity_months}} months, you can bring an action for inactivity. If it rejects the objection, you can go to the social court within {{months:court_action_months}}, free of court fees. Private care insurance follows a different procedure; ask the insurer at once about its time limit.

    > **Missed the deadline?** If you were prevented through no fault of your own, you can ask for reinstatement within {{months:reinstatement_months}} after the obstacle ends. Otherwise a review request remains. Get advice on this.
steps:
  - n: 1
    text:
      de: Den letzten Tag der Frist im Kalender eintragen.
      en: Put the last day of the period in your calendar.
  - n: 2
    text:
      de: Den kurzen Widerspruch schreiben und darin das Gutachten anfordern.
      en: Write the short objection and request the report in it.
  - n: 3
    text:
      de: Ausdrucken, unterschreiben und eine Kopie behalten.
      en: Print it, sign it and keep a copy.
  - n: 4
    text:
      de: Per Einschreiben oder Fax senden oder persönlich abgeben.
      en: Send it by registered post or fax, or hand it in.
  - n: 5
    text:
      de: Das Gutachten Punkt für Punkt mit dem Alltag vergleichen.
      en: Compare the report with daily life, item by item.
  - n: 6
    text:
      de: Die Begründung mit Beispielen nachreichen.
      en: Send the reasons with examples.
action:
  kind: letter
  code: objection
  label:
    de: Widerspruch schreiben
    en: Write the objection
sources:
  - label:
      de: §§ 64, 66, 67, 84, 86a, 87, 88, 183 SGG
      en: §§ 64, 66, 67, 84, 86a, 87, 88, 183 SGG
  - label:
      de: §§ 37, 44 SGB X
      en: §§ 37, 44 SGB X
