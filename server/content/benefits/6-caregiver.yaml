- code: caregiver_social_insurance
  name: { de: Rente für Pflegende, en: Pension for caregivers }
  official_name: Soziale Sicherung der Pflegeperson
  section: general
  payment_mode: free_service
  care_level_min: 2
  living_situation: home
  legal_basis: §§ 19, 44 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Die Kasse zahlt Beiträge, en: The fund pays contributions }
  description:
    de: Die Pflegekasse zahlt Rentenbeiträge für die Person, die pflegt. Dazu kommen Unfallschutz und unter Umständen die Arbeitslosenversicherung.
    en: The care fund pays pension contributions for the caregiver. Accident cover comes with it, and in some cases unemployment insurance.
  conditions:
    de: Die Pflegeperson pflegt nicht beruflich, mindestens {{number:caregiver_min_weekly_hours}} Stunden an mindestens {{number:caregiver_min_weekly_days}} Tagen der Woche. Rentenbeiträge gibt es nur bei höchstens {{number:caregiver_max_weekly_work_hours}} Stunden Erwerbsarbeit in der Woche.
    en: The caregiver gives care, not as a job, for at least {{number:caregiver_min_weekly_hours}} hours on at least {{number:caregiver_min_weekly_days}} days a week. Pension contributions require no more than {{number:caregiver_max_weekly_work_hours}} hours of paid work a week.
  how_to:
    - de: Nennen Sie der Pflegekasse, wer pflegt und wie viele Stunden.
      en: Tell the care fund who gives the care and for how many hours.
    - de: Schickt die Kasse einen Fragebogen, senden Sie ihn ausgefüllt zurück.
      en: If the fund sends a questionnaire, fill it in and return it.
  versions:
    - valid_from: 2025-01-01
      valid_to: 2027-01-01
    - valid_from: 2027-01-01
      change_note:
        de: Wer pflegt und schon eine Altersrente bezieht, bekommt Rentenbeiträge nur noch bis zum Monat der Regelaltersgrenze.
        en: For a caregiver who already draws an old-age pension, contributions now end with the month in which the standard retirement age is reached.

- code: care_support_allowance
  name: { de: Lohnersatz im Notfall, en: Pay for emergency leave }
  official_name: Pflegeunterstützungsgeld
  section: general
  payment_mode: paid_out
  care_level_min: 1
  letter_type: care_support_allowance_application
  legal_basis: § 44a Abs. 3 SGB XI, § 2 PflegeZG
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Für berufstätige Angehörige, en: For relatives with a job }
  description:
    de: Müssen Sie plötzlich die Pflege organisieren, dürfen Sie der Arbeit fernbleiben. Die Kasse ersetzt in der Regel {{number:care_support_allowance_percent}} % des Nettolohns, bis zu einer Obergrenze.
    en: If you suddenly have to organise care, you may stay away from work. The fund usually replaces {{number:care_support_allowance_percent}} % of your net pay, up to a limit.
  conditions:
    de: Bis zu {{number:care_support_allowance_days}} Arbeitstage im Kalenderjahr, für alle Angehörigen zusammen.
    en: Up to {{number:care_support_allowance_days}} working days a calendar year, for all relatives together.
  how_to:
    - de: Sagen Sie sofort Ihrem Arbeitgeber Bescheid.
      en: Tell your employer at once.
    - de: Lassen Sie sich die Lage von einer Ärztin oder Pflegefachkraft bescheinigen.
      en: Ask a doctor or nurse to certify the situation.
    - de: Stellen Sie den Antrag gleich bei der Pflegekasse der gepflegten Person.
      en: Apply without delay to the care fund of the person you care for.
  versions:
    - valid_from: 2025-01-01

- code: care_leave_subsidy
  name: { de: Zuschuss in der Pflegezeit, en: Subsidy during care leave }
  official_name: Zuschuss zur Kranken- und Pflegeversicherung
  section: general
  payment_mode: paid_out
  care_level_min: 1
  living_situation: home
  legal_basis: § 44a Abs. 1 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Für Angehörige im Beruf, en: For relatives on leave }
  description:
    de: Wer für die Pflege eine Zeit lang aus dem Beruf aussteigt, bekommt die Mindestbeiträge zur Kranken- und Pflegeversicherung bezahlt.
    en: For a relative who takes leave from work to give care, the fund pays the minimum contributions to health and care insurance.
  conditions:
    de: Sie sind in der Pflegezeit ganz freigestellt oder arbeiten nur noch im Minijob. Eine kostenlose Familienversicherung ist nicht möglich.
    en: You are on full care leave or have cut your hours to a mini-job. Free family cover is not possible.
  how_to:
    - de: Beantragen Sie den Zuschuss bei der Pflegekasse der gepflegten Person.
      en: Apply to the care fund of the person you care for.
  versions:
    - valid_from: 2025-01-01

- code: caregiver_rehabilitation_care
  name: { de: Reha für Pflegende, en: Rehab for caregivers }
  official_name: Versorgung bei Vorsorge oder Rehabilitation der Pflegeperson
  section: general
  payment_mode: provider_billed
  care_level_min: 1
  living_situation: home
  reduced_code: care_allowance
  legal_basis: § 42b SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Gemeinsam zur Kur, en: Go to the clinic together }
  description:
    de: Geht die Pflegeperson zur Kur oder Reha, kann die gepflegte Person mitkommen oder so lange in einem Pflegeheim wohnen. Die Kasse zahlt Pflege, Unterkunft, Essen und Fahrt.
    en: If the caregiver goes to a clinic for prevention or rehabilitation, the person in their care can come along or stay in a care home meanwhile. The fund pays for care, lodging, meals and travel.
  conditions:
    de: Die Kur oder Reha ist stationär. Das Pflegegeld ruht in dieser Zeit.
    en: The stay is as an inpatient. The care allowance is paused during this time.
  how_to:
    - de: Geben Sie den Wunsch im Antrag auf Kur oder Reha an. Das genügt, wenn die gepflegte Person zustimmt.
      en: State the wish in the application for the stay. That is enough if the person in care agrees.
  versions:
    - valid_from: 2025-01-01
