code: objection
group: objection
position: 40
frame: insured_to_fund
icon: objection
legalBasis: § 84 SGG
reviewedOn: 2027-01-10
title: { de: Widerspruch, en: Objection }
summary: { de: Wenn der Bescheid nicht passt, en: When the notice is not right }
requires: { insuranceType: [statutory] }
notApplicable:
  de: Bei einer privaten Versicherung gibt es in der Regel keinen förmlichen Widerspruch. Fordern Sie das Gutachten an und bitten Sie die Versicherung schriftlich um eine neue Prüfung.
  en: Private insurance normally has no formal objection. Request the report and ask the insurer in writing to review the decision.
suggestedWhen: { applicationStage: [decided] }
calculation: objection_deadline

traps:
  - text:
      de: Der Widerspruch muss rechtzeitig bei der Kasse ankommen. Den letzten Tag rechnen wir für Sie aus.
      en: The objection must reach the fund in time. We work out the last day for you.
  - text:
      de: Warten Sie nicht auf das Gutachten. Die Begründung darf später folgen.
      en: Don't wait for the report. The reasons may follow later.
  - text:
      de: Ziehen Sie einen Antrag von 2026 nicht zurück, um neu zu beantragen. Dann gelten die strengeren Regeln von 2027.
      en: Don't withdraw a 2026 application in order to apply again. The stricter rules of 2027 would then apply.

steps: [notice]

enclosures:
  - label: { de: Bescheid (Kopie), en: The notice (copy) }

advice: [signObjection, registeredMail]

followUps:
  - letterType: objection_reasons

englishSummary: You object to the notice, say that your reasons will follow, and ask for the full report and confirmation of receipt.
subject: Widerspruch gegen Ihren Bescheid vom {{ noticeOn | date }}
body:
  - >-
    gegen diesen Bescheid lege ich{% include "onBehalf" %} Widerspruch ein. Die Begründung reiche ich nach.
    Bitte senden Sie mir das vollständige Gutachten und bestätigen Sie den Eingang dieses Schreibens.
  - '{% include "suspensiveEffect" %}'
