code: overdue_decision_reminder
group: application
position: 30
frame: insured_to_fund
icon: reminder
legalBasis: §§ 18, 18c, 142b SGB XI
reviewedOn: 2027-01-10
title: { de: Nach dem Stand fragen, en: Ask about the decision }
summary: { de: Wenn die Entscheidung auf sich warten lässt, en: When the decision is slow to come }
requires: { applicationStage: [awaiting_decision] }
notApplicable:
  de: Dieser Brief passt nur, solange ein Antrag auf die Entscheidung wartet. Tragen Sie den Antrag zuerst unter „Pflegegrad“ ein.
  en: This letter fits only while an application is waiting for its decision. Record the application under “Care level” first.
suggestedWhen: { applicationStage: [awaiting_decision] }
calculation: decision_delay

traps:
  - text:
      de: Ist die Kasse zu spät, schuldet sie für jede begonnene Woche Geld. Wir rechnen nach und fordern es im Brief nur, wenn es nach Ihren Angaben fällig ist.
      en: If the fund is late, it owes money for each week begun. We work it out, and the letter claims it only if it is due according to your answers.
  - validTo: 2027-05-01
    text:
      de: Bis 30. April 2027 ist die übliche Frist ausgesetzt. Ausnahmen sind dringende Fälle, verkürzte Begutachtungsfristen und Fristen, die schon 2026 überschritten waren.
      en: Until 30 April 2027 the usual time limit is suspended. The exceptions are urgent cases, shortened assessment limits and limits already exceeded in 2026.
  - text:
      de: Kein Geld gibt es, wenn die Kasse die Verzögerung nicht zu vertreten hat, und im Pflegeheim ab Pflegegrad 2.
      en: No money is due if the fund is not responsible for the delay, nor in a care home from care level 2.

steps:
  - id: receipt
    title: { de: Seit wann liegt der Antrag bei der Kasse?, en: When did the fund receive the application? }
    fields:
      - name: receivedOn
        kind: date
        dateRange: past
        notBefore: birthDate
        label: { de: Eingang des Antrags, en: Day the application arrived }
        help:
          de: Steht in der Eingangsbestätigung, im Faxbericht oder in der Sendungsverfolgung
          en: In the confirmation of receipt, the fax report or the tracking record
      - name: visitOn
        kind: date
        notBefore: receivedOn
        isOptional: true
        label: { de: Tag der Begutachtung, en: Day of the assessor's visit }
        help: { de: "Leer lassen, wenn es noch keinen Termin gibt", en: Leave empty if there is no date yet }
      - name: enclosures
        kind: multiple_choice
        isOptional: true
        label: { de: Was legen Sie bei?, en: What will you enclose? }
        options:
          - { value: proof_of_receipt, label: { de: Nachweis über den Eingang des Antrags, en: Proof that the application arrived } }
  - urgency
  - bank

advice: [sign, registeredMail]

englishSummary: You ask how far the application has got. If the letter names an amount, you also claim that payment for the delay.
subject: >-
  Antrag vom {{ receivedOn | date }}: {% if latePaymentCents %}Fristüberschreitung{% else %}Bitte um Auskunft zum Stand{% endif %}
body:
  - >-
    der Antrag, den ich{% include "onBehalf" %} gestellt habe, ist am {{ receivedOn | date }} bei Ihnen
    eingegangen. {% if not visitOn %}Ein Termin zur Begutachtung wurde bisher nicht genannt.
    {% elif visitOn <= today %}Die Begutachtung fand am {{ visitOn | date }} statt.
    {% else %}Die Begutachtung ist erst für den {{ visitOn | date }} vorgesehen.{% endif %}
    Eine Entscheidung liegt mir noch nicht vor.
  # The ground may have ended since, so the letter states it for the day of the application.
  - >-
    {% if shortLimitReason != "none" %}Für die Begutachtung gilt die verkürzte Frist nach § 18a Abs. 5
    {% if shortLimitReason == "care_leave" %}oder 6{% endif %} SGB XI. Der Grund bei Antragstellung:
    {{ labels.shortLimitReason }}.{% endif %} {% include "urgency" %}
  - >-
    {% if latePaymentCents %}Die gesetzliche Frist endete am {{ exceededLimitOn | date }}. Nach § 18c Abs. 5
    SGB XI ist für jede begonnene Woche der Überschreitung eine Zahlung fällig. Bis heute ergibt das für
    {{ lateWeekCount | count("begonnene Woche", "begonnene Wochen") }} {{ latePaymentCents | euro }}. Ich bitte
    Sie, diesen Betrag und die Beträge für weitere Wochen zu zahlen. {% include "bankAccount" %}{% endif %}
  - >-
    {% if not visitOn and isAssessorListDue %}Da noch keine Begutachtung stattgefunden hat, bitte ich um die
    Liste mit unabhängigen Gutachterinnen und Gutachtern nach § 18 Abs. 3 SGB XI.{% endif %}
  - Bitte teilen Sie mir den Stand der Bearbeitung mit und entscheiden Sie so bald wie möglich.
