# Calculations in the app
- code: beihilfe_fund_percent
  value: 50
  valid_from: 2024-01-01
  valid_to: 2025-01-01
  legal_basis: § 28 Abs. 2 SGB XI
  reviewed_on: 2027-01-10
- code: beihilfe_fund_percent
  value: 50
  valid_from: 2025-01-01
  legal_basis: § 28 Abs. 2 SGB XI
  reviewed_on: 2027-01-10
- code: care_allowance_month_days
  value: 30
  valid_from: 2025-01-01
  legal_basis: § 37 Abs. 2 SGB XI
  reviewed_on: 2027-01-10
- code: care_allowance_continuation_percent
  value: 50
  valid_from: 2025-01-01
  legal_basis: § 37 Abs. 2 SGB XI
  reviewed_on: 2027-01-10
- code: relief_amount_carry_over_months
  value: 6
  valid_from: 2024-01-01
  valid_to: 2027-01-01
  legal_basis: § 45b SGB XI (Fassung bis 2026)
  reviewed_on: 2027-01-10
- code: in_kind_conversion_percent
  value: 40
  valid_from: 2025-01-01
  legal_basis: § 45a Abs. 6 SGB XI
  reviewed_on: 2027-01-10
- code: relative_substitute_allowance_months
  value: 2
  valid_from: 2025-07-01
  legal_basis: § 39b SGB XI
  reviewed_on: 2027-01-10

# Care at home
- code: care_need_min_months
  value: 6
  valid_from: 2025-01-01
  legal_basis: § 14 Abs. 1 SGB XI
  reviewed_on: 2027-01-10
- code: care_allowance_hospital_weeks
  value: 8
  valid_from: 2026-01-01
  legal_basis: § 34 SGB XI
  reviewed_on: 2027-01-10
- code: combination_binding_months
  value: 6
  valid_from: 2025-01-01
  legal_basis: § 38 SGB XI
  reviewed_on: 2027-01-10
- code: substitute_care_max_weeks
  value: 8
  valid_from: 2025-07-01
  legal_basis: § 39b SGB XI
  reviewed_on: 2027-01-10
- code: short_term_care_max_weeks
  value: 8
  valid_from: 2025-01-01
  legal_basis: § 42 SGB XI
  reviewed_on: 2027-01-10
- code: acute_home_care_consent_days
  value: 3
  valid_from: 2027-01-01
  legal_basis: § 39 Abs. 6 SGB XI
  reviewed_on: 2027-01-10
- code: care_counselling_offer_weeks
  value: 2
  valid_from: 2025-01-01
  legal_basis: § 7b (Fassung bis 2026), § 144 Abs. 4 SGB XI
  reviewed_on: 2027-01-10

# Aids and housing
- code: technical_aid_copayment_percent
  value: 10
  valid_from: 2025-01-01
  legal_basis: § 40 Abs. 3 SGB XI
  reviewed_on: 2027-01-10
- code: technical_aid_copayment_min_age_years
  value: 18
  valid_from: 2025-01-01
  legal_basis: § 40 Abs. 3 SGB XI
  reviewed_on: 2027-01-10
- code: technical_aid_copayment_max_cents
  value: 2500
  valid_from: 2025-01-01
  legal_basis: § 40 Abs. 3 SGB XI
  reviewed_on: 2027-01-10
- code: aid_recommendation_max_weeks
  value: 2
  valid_from: 2025-01-01
  legal_basis: § 40 Abs. 6 SGB XI
  reviewed_on: 2027-01-10
- code: home_adaptation_shared_max_cents
  value: 1672000
  valid_from: 2025-01-01
  legal_basis: § 40 Abs. 4 SGB XI
  reviewed_on: 2027-01-10
- code: digital_care_first_approval_months
  value: 6
  valid_from: 2026-01-01
  legal_basis: § 40a SGB XI
  reviewed_on: 2027-01-10
- code: group_home_startup_max_cents
  value: 1045200
  valid_from: 2025-01-01
  legal_basis: § 45g SGB XI
  reviewed_on: 2027-01-10
- code: residential_supplement_year_1_percent
  value: 15
  valid_from: 2024-01-01
  legal_basis: § 43c SGB XI
  reviewed_on: 2027-01-10
- code: residential_supplement_year_2_percent
  value: 30
  valid_from: 2024-01-01
  legal_basis: § 43c SGB XI
  reviewed_on: 2027-01-10
- code: residential_supplement_year_3_percent
  value: 50
  valid_from: 2024-01-01
  legal_basis: § 43c SGB XI
  reviewed_on: 2027-01-10
- code: residential_supplement_year_4_percent
  value: 75
  valid_from: 2024-01-01
  legal_basis: § 43c SGB XI
  reviewed_on: 2027-01-10
- code: disability_facility_percent
  value: 15
  valid_from: 2025-01-01
  legal_basis: § 43a SGB XI
  reviewed_on: 2027-01-10

# Caregivers
- code: caregiver_min_weekly_hours
  value: 10
  valid_from: 2025-01-01
  legal_basis: §§ 19, 44 SGB XI
  reviewed_on: 2027-01-10
- code: caregiver_min_weekly_days
  value: 2
  valid_from: 2025-01-01
  legal_basis: §§ 19, 44 SGB XI
  reviewed_on: 2027-01-10
- code: caregiver_max_weekly_work_hours
  value: 30
  valid_from: 2025-01-01
  legal_basis: § 44 SGB XI
  reviewed_on: 2027-01-10
- code: care_support_allowance_days
  value: 10
  valid_from: 2025-01-01
  legal_basis: § 44a Abs. 3 SGB XI
  reviewed_on: 2027-01-10
- code: care_support_allowance_percent
  value: 90
  valid_from: 2025-01-01
  legal_basis: § 44a Abs. 3 SGB XI, § 45 Abs. 2 SGB V
  reviewed_on: 2027-01-10
- code: care_leave_max_months
  value: 6
  valid_from: 2026-01-01
  legal_basis: § 4 PflegeZG
  reviewed_on: 2027-01-10
- code: care_leave_employee_threshold
  value: 15
  valid_from: 2026-01-01
  legal_basis: § 3 PflegeZG
  reviewed_on: 2027-01-10
- code: care_leave_notice_working_days
  value: 10
  valid_from: 2026-01-01
  legal_basis: § 3 PflegeZG
  reviewed_on: 2027-01-10
- code: family_care_leave_max_months
  value: 24
  valid_from: 2026-01-01
  legal_basis: § 2 FPfZG
  reviewed_on: 2027-01-10
- code: family_care_leave_min_weekly_hours
  value: 15
  valid_from: 2026-01-01
  legal_basis: § 2 FPfZG
  reviewed_on: 2027-01-10
- code: family_care_leave_employee_threshold
  value: 25
  valid_from: 2026-01-01
  legal_basis: § 2 FPfZG
  reviewed_on: 2027-01-10
- code: family_care_leave_notice_weeks
  value: 8
  valid_from: 2026-01-01
  legal_basis: § 2a FPfZG
  reviewed_on: 2027-01-10

# Tax and social assistance
- code: care_tax_allowance_level_2_cents
  value: 60000
  valid_from: 2026-01-01
  legal_basis: § 33b Abs. 6 EStG
  reviewed_on: 2027-01-10
- code: care_tax_allowance_level_3_cents
  value: 110000
  valid_from: 2026-01-01
  legal_basis: § 33b Abs. 6 EStG
  reviewed_on: 2027-01-10
- code: care_tax_allowance_level_4_cents
  value: 180000
  valid_from: 2026-01-01
  legal_basis: § 33b Abs. 6 EStG
  reviewed_on: 2027-01-10
- code: household_tax_reduction_percent
  value: 20
  valid_from: 2026-01-01
  legal_basis: § 35a Abs. 2 EStG
  reviewed_on: 2027-01-10
- code: household_tax_reduction_max_cents
  value: 400000
  valid_from: 2026-01-01
  legal_basis: § 35a Abs. 2 EStG
  reviewed_on: 2027-01-10
- code: parent_support_income_threshold_cents
  value: 10000000
  valid_from: 2026-01-01
  legal_basis: § 94 Abs. 1a SGB XII
  reviewed_on: 2027-01-10
- code: hourly_substitute_care_max_hours
  value: 8
  valid_from: 2025-01-01
  legal_basis: Gemeinsames Rundschreiben der Pflegekassen
  reviewed_on: 2027-01-10
- code: prior_insurance_min_years
  value: 2
  valid_from: 2025-01-01
  legal_basis: § 33 Abs. 2 SGB XI
  reviewed_on: 2027-01-10
- code: prior_insurance_window_years
  value: 10
  valid_from: 2025-01-01
  legal_basis: § 33 Abs. 2 SGB XI
  reviewed_on: 2027-01-10
- code: household_help_max_weeks
  value: 4
  valid_from: 2025-01-01
  legal_basis: § 38 SGB V
  reviewed_on: 2027-01-10
- code: end_of_life_leave_max_months
  value: 3
  valid_from: 2025-01-01
  legal_basis: §§ 3, 4 PflegeZG
  reviewed_on: 2027-01-10
- code: dismissal_protection_lead_weeks
  value: 12
  valid_from: 2025-01-01
  legal_basis: § 5 PflegeZG
  reviewed_on: 2027-01-10
- code: care_home_free_termination_weeks
  value: 2
  valid_from: 2025-01-01
  legal_basis: § 11 WBVG
  reviewed_on: 2027-01-10
- code: care_home_notice_working_day
  value: 3
  valid_from: 2025-01-01
  legal_basis: § 11 WBVG
  reviewed_on: 2027-01-10
- code: care_home_price_notice_weeks
  value: 4
  valid_from: 2025-01-01
  legal_basis: § 9 WBVG
  reviewed_on: 2027-01-10
