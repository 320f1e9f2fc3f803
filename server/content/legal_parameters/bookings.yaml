# Counted from the day of payment, which concludes the contract.
- code: withdrawal_days
  value: 14
  valid_from: 2024-01-01
  legal_basis: § 356a BGB
  reviewed_on: 2027-01-10

# Whole calendar years after the year of the payment or its refund.
- code: payment_record_retention_years
  value: 8
  valid_from: 2025-01-01
  legal_basis: Steuerrecht
  reviewed_on: 2027-01-10
