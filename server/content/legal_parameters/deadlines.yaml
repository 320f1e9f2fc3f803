# The periods around a care application. The timeline refuses dates before the first
# objection_months row, so every other period must be valid from that day on.

# The fund's limits, counted from the receipt of the application.
- code: decision_working_days
  value: 25
  valid_from: 2024-01-01
  legal_basis: § 18c Abs. 1 SGB XI
  reviewed_on: 2027-01-10

# A flag: decision_working_days is disregarded while this row is valid, except in urgent cases.
- code: decision_suspension
  value: 1
  valid_from: 2027-01-01
  valid_to: 2027-05-01
  legal_basis: §§ 18c Abs. 1, 142b Abs. 3 SGB XI
  reviewed_on: 2027-01-10
- code: assessor_list_working_days
  value: 20
  valid_from: 2024-01-01
  legal_basis: § 18 Abs. 3 SGB XI
  reviewed_on: 2027-01-10
- code: inpatient_assessment_working_days
  value: 5
  valid_from: 2024-01-01
  legal_basis: § 18a Abs. 5 SGB XI
  reviewed_on: 2027-01-10
- code: care_leave_assessment_working_days
  value: 10
  valid_from: 2024-01-01
  legal_basis: § 18a Abs. 6 SGB XI
  reviewed_on: 2027-01-10
- code: late_decision_weekly_cents
  value: 7000
  valid_from: 2024-01-01
  legal_basis: § 18c Abs. 5 SGB XI
  reviewed_on: 2027-01-10
# Residents of a care home with at least this level get no late payment.
- code: late_decision_excluded_resident_level
  value: 2
  valid_from: 2024-01-01
  legal_basis: § 18c Abs. 5 SGB XI
  reviewed_on: 2027-01-10

# The fund's limits for aids and home adaptations, without and with an expert opinion.
- code: aid_decision_weeks
  value: 3
  valid_from: 2024-01-01
  legal_basis: § 40 Abs. 7 SGB XI
  reviewed_on: 2027-01-10
- code: aid_expert_decision_weeks
  value: 5
  valid_from: 2024-01-01
  legal_basis: § 40 Abs. 7 SGB XI
  reviewed_on: 2027-01-10

# Remedies against a notice.
- code: notice_delivery_days
  value: 3
  valid_from: 2024-01-01
  valid_to: 2025-01-01
  legal_basis: § 37 Abs. 2 SGB X
  reviewed_on: 2027-01-10
- code: notice_delivery_days
  value: 4
  valid_from: 2025-01-01
  legal_basis: § 37 Abs. 2 SGB X
  reviewed_on: 2027-01-10
- code: objection_months
  value: 1
  valid_from: 2024-01-01
  legal_basis: §§ 64, 84 SGG
  reviewed_on: 2027-01-10
- code: uninstructed_objection_months
  value: 12
  valid_from: 2024-01-01
  legal_basis: §§ 64, 66 Abs. 2 SGG
  reviewed_on: 2027-01-10
- code: court_action_months
  value: 1
  valid_from: 2024-01-01
  legal_basis: §§ 64, 87 SGG
  reviewed_on: 2027-01-10
- code: application_inactivity_months
  value: 6
  valid_from: 2024-01-01
  legal_basis: § 88 SGG
  reviewed_on: 2027-01-10
- code: objection_inactivity_months
  value: 3
  valid_from: 2024-01-01
  legal_basis: § 88 SGG
  reviewed_on: 2027-01-10
- code: reinstatement_months
  value: 1
  valid_from: 2024-01-01
  legal_basis: § 67 SGG
  reviewed_on: 2027-01-10
- code: review_back_payment_years
  value: 4
  valid_from: 2024-01-01
  legal_basis: § 44 SGB X
  reviewed_on: 2027-01-10

# While a care level is held.
- code: max_level_limit_years
  value: 3
  valid_from: 2024-01-01
  legal_basis: § 33 Abs. 1 SGB XI
  reviewed_on: 2027-01-10
- code: advice_visit_min_care_level
  value: 2
  valid_from: 2024-01-01
  legal_basis: § 37 Abs. 3 SGB XI
  reviewed_on: 2027-01-10
- code: advice_visit_interval_months
  value: 6
  valid_from: 2026-01-01
  valid_to: 2028-07-01
  legal_basis: § 37 Abs. 3 und 6 SGB XI
  reviewed_on: 2027-01-10

# Whole calendar years after the year in which a claim arose.
- code: substitute_care_claim_years
  value: 1
  valid_from: 2024-01-01
  legal_basis: § 39b Abs. 1 SGB XI
  reviewed_on: 2027-01-10
- code: benefit_claim_years
  value: 4
  valid_from: 2024-01-01
  legal_basis: § 45 SGB I
  reviewed_on: 2027-01-10
