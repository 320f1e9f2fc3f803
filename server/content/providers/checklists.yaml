# A tick means yes, so each question is worded such that yes is the good answer.
- category: day_care
  reviewed_on: 2027-01-10
  questions:
    - code: trial_day
      text:
        de: Gibt es einen Probetag?
        en: Is there a trial day?
    - code: opening_hours
      text:
        de: Passen die Tage und Uhrzeiten zu unserem Alltag?
        en: Do the days and hours suit our routine?
    - code: transport
      text:
        de: Gibt es einen Fahrdienst, und ist die Fahrt kurz genug?
        en: Is there transport, and is the journey short enough?
    - code: dementia
      text:
        de: Kennt sich das Team mit Demenz aus?
        en: Does the team have experience with dementia?
    - code: activities
      text:
        de: Passen Programm und Essen, und gibt es einen Ruheraum?
        en: Do the activities and meals suit, and is there a quiet room?
    - code: own_share
      text:
        de: Bekommen wir den Eigenanteil pro Tag schriftlich?
        en: Will we get our daily share in writing?
    - code: absence
      text:
        de: Ist geregelt, was Fehltage kosten?
        en: Is it clear what missed days cost?
    - code: quality_report
      text:
        de: Dürfen wir den letzten Prüfbericht sehen?
        en: May we see the latest inspection report?
  rights:
    - text:
        de: Das Geld für die Tagespflege kommt zusätzlich. Pflegegeld und Pflegedienst werden dafür nicht gekürzt.
        en: The money for day care comes on top. The care allowance and the care service are not reduced for it.
      legal_basis: § 41 SGB XI
    - text:
        de: Die Fahrt hin und zurück gehört zur Leistung. Sie wird zuerst vom Monatsbetrag abgezogen.
        en: The journey there and back is part of the benefit. It is deducted from the monthly amount first.
      legal_basis: § 41 SGB XI
    - text:
        de: Essen, Unterkunft und Investitionskosten zahlen Sie selbst. Ab Pflegegrad 2 können Sie für Ihren Anteil den Entlastungsbetrag nutzen.
        en: You pay for meals, lodging and investment costs. From care level 2 you can use the relief amount for your share.
      legal_basis: §§ 45b, 82 SGB XI
    - text:
        de: Zugelassene Anbieter werden regelmäßig geprüft. Die Ergebnisse können Sie kostenlos lesen.
        en: Approved providers are inspected regularly. You can read the results free of charge.
      legal_basis: §§ 114, 115 Abs. 1a SGB XI
    - &free_choice
      text:
        de: Sie wählen den Anbieter frei. Religiöse Bedürfnisse und der Wunsch nach Pflege durch eine Frau oder einen Mann sollen berücksichtigt werden.
        en: You choose the provider freely. Religious needs and the wish for a carer of the same sex are to be considered.
      legal_basis: § 3 SGB XI

- category: home_care
  reviewed_on: 2027-01-10
  questions:
    - code: capacity
      text:
        de: Können Sie zu unserem Wunschtermin anfangen?
        en: Can you start on the date we need?
    - code: time_windows
      text:
        de: Kommen Sie zu festen Zeiten?
        en: Do you come at fixed times?
    - code: fixed_staff
      text:
        de: Kommen möglichst dieselben Pflegekräfte?
        en: Will the same carers come as far as possible?
    - code: night_and_weekend
      text:
        de: Sind Sie nachts und am Wochenende erreichbar?
        en: Can you be reached at night and at weekends?
    - code: estimate
      text:
        de: Bekommen wir einen Kostenvoranschlag mit Anfahrt und Investitionskosten?
        en: Will we get a cost estimate that includes travel and investment costs?
    - code: remaining_allowance
      text:
        de: Rechnen Sie uns vor, wie viel Pflegegeld übrig bleibt?
        en: Will you show us how much care allowance remains?
    - code: absence
      text:
        de: Ist geregelt, was abgesagte Einsätze kosten?
        en: Is it clear what cancelled visits cost?
    - code: notice_period
      text:
        de: Lässt uns Ihre Kündigungsfrist genug Zeit, Ersatz zu finden?
        en: Does your notice period leave us enough time to find another service?
  rights:
    - text:
        de: Vor der Unterschrift und bei jeder größeren Änderung steht Ihnen ein Kostenvoranschlag zu. Vergleichen Sie am besten zwei.
        en: You are entitled to a cost estimate before signing and at each major change. It is best to compare two.
      legal_basis: § 120 SGB XI
    - text:
        de: Der Pflegevertrag nennt Art, Umfang und Preis jeder Leistung. Prüfen Sie den monatlichen Leistungsnachweis, bevor Sie ihn unterschreiben.
        en: The care contract states the kind, extent and price of each service. Check the monthly service record before you sign it.
      legal_basis: § 120 SGB XI
    - text:
        de: Sie können den Pflegevertrag jederzeit ohne Frist kündigen.
        en: You can end the care contract at any time without notice.
      legal_basis: § 120 Abs. 2 SGB XI
    - text:
        de: Was über den Betrag der Pflegekasse hinausgeht, darf nicht teurer sein als mit der Kasse vereinbart.
        en: Services beyond the fund's amount may not cost more than the rates agreed with the fund.
      legal_basis: § 120 SGB XI
    - text:
        de: Die Pflegekasse muss Ihnen auf Wunsch eine Liste der Anbieter und Preise in Ihrer Region schicken.
        en: On request, the care fund must send you a list of the providers and prices in your region.
      legal_basis: § 7b Abs. 3 SGB XI
    - *free_choice

- category: household_help
  reviewed_on: 2027-01-10
  questions:
    - code: recognition
      text:
        de: Können Sie die Anerkennung in unserem Bundesland nachweisen?
        en: Can you prove your recognition in our federal state?
    - code: hourly_price
      text:
        de: Bekommen wir Stundenpreis und Anfahrt schriftlich?
        en: Will we get the hourly price and travel costs in writing?
    - code: minimum_hours
      text:
        de: Passt die Mindestdauer eines Einsatzes für uns?
        en: Does the minimum length of a visit suit us?
    - code: fixed_staff
      text:
        de: Kommt möglichst dieselbe Person?
        en: Will the same person come as far as possible?
    - code: substitute
      text:
        de: Gibt es eine Vertretung bei Urlaub oder Krankheit?
        en: Is there a stand-in during holidays or illness?
    - code: insurance
      text:
        de: Haben Sie eine Haftpflichtversicherung?
        en: Do you have liability insurance?
  rights:
    - text:
        de: Die Pflegekasse erstattet nur, wenn das Bundesland den Anbieter anerkannt hat oder er ein zugelassener Dienst ist.
        en: The care fund reimburses only if the federal state has recognised the provider or it is an approved service.
      legal_basis: §§ 45a, 45b SGB XI
    - text:
        de: Die Preise dürfen nicht höher sein als bei zugelassenen Pflegediensten.
        en: Prices may not be higher than those of approved care services.
      legal_basis: § 45b Abs. 4 SGB XI
    - text:
        de: Der Anbieter darf erst direkt mit der Kasse abrechnen, wenn Sie ihr das mitgeteilt haben. Unterschreiben Sie keine leere Abtretungserklärung.
        en: The provider may bill the fund directly only once you have told the fund. Never sign a blank assignment.
      legal_basis: § 35b SGB XI

- category: emergency_call
  reviewed_on: 2027-01-10
  questions:
    - code: fund_contract
      text:
        de: Haben Sie einen Vertrag mit unserer Pflegekasse?
        en: Do you have a contract with our care fund?
    - code: basic_rate
      text:
        de: Ist klar, was der Grundpreis enthält und was extra kostet?
        en: Is it clear what the basic rate covers and what costs extra?
    - code: responder
      text:
        de: Ist geregelt, wer im Notfall kommt und den Schlüssel hat?
        en: Is it settled who comes in an emergency and holds the key?
    - code: range
      text:
        de: Reicht der Knopf bis in Bad, Keller und Garten?
        en: Does the button work in the bathroom, cellar and garden?
    - code: power_failure
      text:
        de: Funktioniert das Gerät bei Stromausfall?
        en: Does the device work during a power cut?
    - code: minimum_term
      text:
        de: Kommen wir kurzfristig wieder aus dem Vertrag?
        en: Can we leave the contract at short notice?
  rights:
    - text:
        de: Der Hausnotruf ist ein Pflegehilfsmittel. Sie können ihn ab Pflegegrad 1 beantragen.
        en: A home emergency call is a care aid. You can apply for it from care level 1.
      legal_basis: § 40 Abs. 1 SGB XI
    - text:
        de: Das Gesetz nennt keinen Betrag. Fragen Sie vor dem Vertrag, was Ihre Pflegekasse übernimmt.
        en: The law names no amount. Before signing, ask what your care fund covers.
      legal_basis: § 40 SGB XI

- category: assistive_device
  reviewed_on: 2027-01-10
  questions:
    - code: fund_contract
      text:
        de: Haben Sie einen Vertrag mit unserer Kasse?
        en: Do you have a contract with our fund?
    - code: no_surcharge
      text:
        de: Gibt es ein Modell ohne Aufpreis?
        en: Is there a model without a surcharge?
    - code: approval
      text:
        de: Warten Sie vor der Lieferung die Zusage der Kasse ab?
        en: Will you wait for the fund's approval before delivering?
    - code: delivery
      text:
        de: Können Sie rechtzeitig liefern und aufbauen?
        en: Can you deliver and set up in time?
    - code: repair
      text:
        de: Kommen Sie bei einem Defekt schnell?
        en: Will you come quickly if something breaks?
  rights:
    - text:
        de: Technische Hilfsmittel bekommen Sie meist leihweise. Einweisung und Reparatur gehören dazu.
        en: Technical aids are mostly provided on loan. Instruction and repairs are included.
      legal_basis: § 40 Abs. 1 und 3 SGB XI
    - text:
        de: Erwachsene zahlen bei Pflegehilfsmitteln {{number:technical_aid_copayment_percent}} % zu, höchstens {{euro:technical_aid_copayment_max_cents}}. Eine bessere Ausstattung zahlen Sie selbst.
        en: Adults pay {{number:technical_aid_copayment_percent}} % of a care aid, at most {{euro:technical_aid_copayment_max_cents}}. You pay for upgrades yourself.
      legal_basis: § 40 Abs. 1 und 3 SGB XI

- category: counselling
  reviewed_on: 2027-01-10
  questions:
    - code: free_of_charge
      text:
        de: Ist die Beratung kostenlos?
        en: Is the advice free of charge?
    - code: independent
      text:
        de: Beraten Sie unabhängig von Pflegeanbietern?
        en: Is your advice independent of care providers?
    - code: home_visit
      text:
        de: Kommen Sie auch nach Hause?
        en: Do you also visit at home?
    - code: written_plan
      text:
        de: Bekommen wir die nächsten Schritte schriftlich?
        en: Will we get the next steps in writing?
  rights:
    - text:
        de: Die Pflegeberatung der Kasse ist kostenlos und kommt auf Wunsch nach Hause.
        en: The fund's care counselling is free and visits you at home on request.
      legal_basis: § 144 Abs. 4 SGB XI
    - text:
        de: Pflegestützpunkte beraten unabhängig. Es gibt sie nicht in jedem Bundesland.
        en: Care advice centres advise independently. Not every federal state has them.
      legal_basis: § 7e SGB XI
    - text:
        de: Pflegekurse sind für Angehörige kostenlos, auch ohne Pflegegrad.
        en: Care courses are free for relatives, even without a care level.
      legal_basis: § 45 SGB XI
