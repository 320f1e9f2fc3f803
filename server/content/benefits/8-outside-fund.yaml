- code: care_tax_allowance
  name: { de: Steuerfreibetrag für Pflegende, en: Tax allowance for caregivers }
  official_name: Pflege-Pauschbetrag
  section: outside_fund
  care_level_min: 2
  living_situation: home
  legal_basis: § 33b Abs. 6 EStG
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Vom Finanzamt, en: From the tax office }
  description:
    de: Ihr zu versteuerndes Einkommen sinkt im Jahr um {{euro:care_tax_allowance_level_2_cents}} bei Pflegegrad 2, um {{euro:care_tax_allowance_level_3_cents}} bei Pflegegrad 3 und um {{euro:care_tax_allowance_level_4_cents}} ab Pflegegrad 4.
    en: Your taxable income falls each year by {{euro:care_tax_allowance_level_2_cents}} at care level 2, by {{euro:care_tax_allowance_level_3_cents}} at level 3 and by {{euro:care_tax_allowance_level_4_cents}} from level 4.
  conditions:
    de: Für alle, die selbst und unbezahlt pflegen, bei sich oder bei der gepflegten Person. Mehrere Pflegende teilen sich den Betrag. Es zählt der höchste Pflegegrad des Jahres.
    en: For anyone who gives the care personally and unpaid, in either home. Several caregivers share the amount. The year’s highest care level counts.
  open_question:
    de: Eine Änderung des Steuerrechts zum 1. Januar 2027 konnten wir noch nicht prüfen. Fragen Sie das Finanzamt, ob die Beträge für 2027 gelten.
    en: We have not yet been able to check a change in tax law of 1 January 2027. Ask the tax office whether these amounts apply to 2027.
  how_to:
    - de: Tragen Sie den Pauschbetrag in Ihre Steuererklärung ein. Sie brauchen die Steuer-Identifikationsnummer der gepflegten Person.
      en: Enter the allowance in your tax return. You need the tax ID of the person you care for.
  versions:
    - valid_from: 2026-01-01

- code: household_tax_reduction
  name: { de: Hilfe von der Steuer absetzen, en: Tax relief on paid help }
  official_name: Haushaltsnahe Dienstleistungen
  section: outside_fund
  care_level_min: 0
  legal_basis: § 35a Abs. 2 EStG
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Vom Finanzamt, en: From the tax office }
  description:
    de: Die Steuer sinkt um {{number:household_tax_reduction_percent}} % der Kosten für Hilfe im Haushalt, höchstens um {{euro:household_tax_reduction_max_cents}} im Jahr.
    en: Your tax falls by {{number:household_tax_reduction_percent}} % of the cost of household services, by at most {{euro:household_tax_reduction_max_cents}} a year.
  conditions:
    de: Sie zahlen Einkommensteuer und tragen die Kosten selbst.
    en: You pay income tax and bear the costs yourself.
  how_to:
    - de: Heben Sie Rechnungen und Kontoauszüge auf, und geben Sie die Kosten in der Steuererklärung an.
      en: Keep the invoices and bank statements, and enter the costs in your tax return.
  versions:
    - valid_from: 2026-01-01

- code: care_leave
  name: { de: Auszeit vom Beruf, en: Leave from work }
  official_name: Pflegezeit und Familienpflegezeit
  section: outside_fund
  care_level_min: 1
  living_situation: home
  legal_basis: §§ 3 bis 5 PflegeZG, §§ 2 bis 3 FPfZG
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Vom Arbeitgeber, en: From your employer }
  description:
    de: Mit der Pflegezeit steigen Sie bis zu {{number:care_leave_max_months}} Monate ganz oder teilweise aus. Mit der Familienpflegezeit arbeiten Sie bis zu {{number:family_care_leave_max_months}} Monate weniger, aber mindestens {{number:family_care_leave_min_weekly_hours}} Stunden in der Woche. Sie haben Kündigungsschutz und können ein zinsloses Darlehen bekommen.
    en: Care leave lets you stop work fully or partly for up to {{number:care_leave_max_months}} months. Family care leave lets you work less for up to {{number:family_care_leave_max_months}} months, but at least {{number:family_care_leave_min_weekly_hours}} hours a week. You are protected from dismissal and can get an interest-free loan.
  conditions:
    de: Der Betrieb hat mehr als {{number:care_leave_employee_threshold}} Beschäftigte, bei der Familienpflegezeit mehr als {{number:family_care_leave_employee_threshold}}. Beide zusammen dauern höchstens {{number:family_care_leave_max_months}} Monate.
    en: The employer has more than {{number:care_leave_employee_threshold}} employees, or more than {{number:family_care_leave_employee_threshold}} for family care leave. Both together last at most {{number:family_care_leave_max_months}} months.
  how_to:
    - de: Kündigen Sie die Pflegezeit {{number:care_leave_notice_working_days}} Arbeitstage vorher in Textform an, die Familienpflegezeit {{number:family_care_leave_notice_weeks}} Wochen vorher. Folgt eine auf die andere, gelten längere Fristen.
      en: Give notice in writing {{number:care_leave_notice_working_days}} working days ahead for care leave, or {{number:family_care_leave_notice_weeks}} weeks ahead for family care leave. Longer notice applies if one follows the other.
  versions:
    - valid_from: 2026-01-01

- code: social_assistance_for_care
  name: { de: Wenn das Geld nicht reicht, en: If the money is not enough }
  official_name: Hilfe zur Pflege
  section: outside_fund
  care_level_min: 1
  provider_category: counselling
  legal_basis: §§ 18, 94 Abs. 1a SGB XII
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Vom Sozialamt, en: From the welfare office }
  description:
    de: Reichen Pflegekasse, Einkommen und Erspartes nicht, kann das Sozialamt Pflegekosten übernehmen.
    en: If the care fund, income and savings are not enough, the welfare office can take over care costs.
  conditions:
    de: Das Amt prüft Einkommen und Vermögen. Kinder zahlen erst bei mehr als {{euro:parent_support_income_threshold_cents}} Jahreseinkommen mit.
    en: The office checks income and assets. Children contribute only if their yearly income is above {{euro:parent_support_income_threshold_cents}}.
  how_to:
    - de: Melden Sie sich früh beim Sozialamt. Es zahlt erst ab dem Tag, an dem es vom Bedarf weiß.
      en: Contact the welfare office early. It pays only from the day on which it knows of the need.
  versions:
    - valid_from: 2026-01-01
