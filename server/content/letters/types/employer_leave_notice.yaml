code: employer_leave_notice
group: work
position: 150
frame: caregiver_to_employer
icon: work
legalBasis: § 2 PflegeZG
reviewedOn: 2027-01-10
title: { de: Kurzfristig freinehmen, en: Short-term leave }
summary: { de: Dem Arbeitgeber eine akute Pflegesituation melden, en: Tell your employer about an acute care situation }
requires: { profileFor: [relative] }
suggestedWhen: { careLevel: [none, applied] }

traps:
  - text:
      de: Sagen Sie sofort Bescheid. Der Arbeitgeber muss nicht zustimmen, und ein Pflegegrad ist noch nicht nötig.
      en: Tell them at once. Your employer does not have to agree, and no care level is needed yet.
  - text:
      de: Die Tage sind meist unbezahlt. Beantragen Sie dafür gleich das Pflegeunterstützungsgeld.
      en: The days are usually unpaid. Apply for the care support allowance straight away.
  - text:
      de: Eine Diagnose geht den Arbeitgeber nichts an. Der Brief nennt keine.
      en: A diagnosis is none of your employer's business. The letter names none.

steps: [leave]

advice:
  - icon: send
    title: { de: Noch heute senden, en: Send it today }
    text: { de: Hier genügt auch eine E-Mail., en: An e-mail is enough here. }
  - icon: copy
    title: { de: Bescheinigung besorgen, en: Get a certificate }
    text:
      de: Von der Arztpraxis oder einer Pflegefachperson. Der Arbeitgeber darf sie verlangen.
      en: From the doctor or a nurse. Your employer may ask for it.

followUps:
  - letterType: care_support_allowance_application

englishSummary: You tell your employer that an acute care situation keeps you from work, and ask for a pay statement.
subject: Kurzzeitige Arbeitsverhinderung nach § 2 Pflegezeitgesetz
body:
  - >-
    hiermit teile ich Ihnen mit, dass ich ab dem {{ leaveStartsOn | date }} für voraussichtlich
    {{ leaveDayCount | count("Arbeitstag", "Arbeitstage") }} der Arbeit fernbleibe.
  - >-
    Bei {{ insuredName }} ({{ labels.kinship }}) ist eine akute Pflegesituation eingetreten. Ich muss in dieser
    Zeit die Pflege organisieren oder selbst sicherstellen.
  - >-
    Auf Wunsch lege ich eine Bescheinigung nach § 2 Abs. 2 Pflegezeitgesetz vor. Bitte stellen Sie mir eine
    Entgeltbescheinigung für den Antrag auf Pflegeunterstützungsgeld aus.
