"""Complete answers for every letter type, for demo data, tests and benchmarks. All are invented."""

from typing import Any

from nahbei.letters.values import LetterValues

DETAILS: LetterValues = {
    "signer": "attorney",
    "insuredName": "Erika Muster",
    "birthDate": "1941-03-02",
    "insuredStreet": "Lindenstraße 12",
    "insuredPostcode": "04109",
    "insuredCity": "Leipzig",
    "insuranceType": "statutory",
    "insuranceNumber": "A123456780",
    "hasBeihilfe": False,
    "fundName": "Pflegekasse Muster",
    "fundStreet": "Beispielweg 1",
    "fundPostcode": "04109",
    "fundCity": "Leipzig",
    "caregiverName": "Anna Muster",
    "caregiverStreet": "Am Park 3",
    "caregiverPostcode": "04229",
    "caregiverCity": "Leipzig",
    "caregiverPhone": "+493411234567",
    "iban": "DE79000000001234567890",
}

NO_URGENCY: LetterValues = {"shortLimitReason": "none", "isUrgent": False}

LEAVE: LetterValues = {
    "employerName": "Muster Logistik GmbH",
    "employerStreet": "Hafenstraße 8",
    "employerPostcode": "04179",
    "employerCity": "Leipzig",
    "kinship": "parent",
    "leaveStartsOn": "2027-01-11",
    "leaveDayCount": 5,
}

ANSWERS: dict[str, dict[str, Any]] = {
    "initial_application": {
        **NO_URGENCY,
        "needStartedOn": "2026-11-15",
        "livingSituation": "home",
        "benefitType": "care_allowance",
        "caregivers": [{"name": "Anna Muster", "hoursPerWeek": 14, "daysPerWeek": 5}],
        "visitContact": "Anna Muster, 0341 1234567",
        "doctor": "Dr. Beispiel, Leipzig",
    },
    "upgrade_request": {
        **NO_URGENCY,
        "worsening": "Aufstehen und Duschen gehen nur noch mit Hilfe.\nNachts ruft sie zweimal.",
        "needStartedOn": "2027-01-02",
        "noticeOn": "2026-03-09",
        "enclosures": ["care_diary"],
    },
    "overdue_decision_reminder": {
        **NO_URGENCY,
        "receivedOn": "2026-11-02",
        "enclosures": ["proof_of_receipt"],
    },
    "objection": {"noticeOn": "2026-12-21", "noticeReference": "PV-4711"},
    "assessment_report_request": {"visitOn": "2026-12-08", "noticeOn": "2026-12-21"},
    "objection_reasons": {
        "noticeOn": "2026-12-21",
        "objectionSentOn": "2027-01-04",
        "appliedOn": "2026-11-16",
        "differences": [
            {
                "criterionNumber": "4.4",
                "criterionLabel": "Duschen und Baden einschließlich Waschen der Haare",
                "assessorRating": "überwiegend selbständig",
                "ownRating": "überwiegend unselbständig",
                "example": "Sie wäscht nur Gesicht und Oberkörper selbst.",
                "frequency": "bei jedem Duschen",
                "evidence": "04.01.2027: Haare und Rücken gewaschen.\n07.01.2027: Beine gewaschen.",
            }
        ],
        "soughtCareLevel": "3",
        "assessorPoints": 41.25,
        "ownPoints": 51.25,
        "enclosures": ["care_diary", "medication_plan"],
    },
    "relief_amount_claim": {
        "receipts": [
            {
                "provider": "Alltagshilfe Muster",
                "serviceDate": "2027-01-05",
                "amountCents": 7250,
                "serviceType": "everyday_support",
            },
            {
                "provider": "Tagespflege am Park",
                "serviceDate": "2027-01-07",
                "amountCents": 4750,
                "serviceType": "day_night_care",
            },
        ],
        "shouldConvertExcess": False,
    },
    "substitute_care_claim": {
        "absentCaregiverName": "Anna Muster",
        "absenceReason": "holiday",
        "substituteName": "Jonas Muster",
        "substituteAddress": "Seeweg 4, 04416 Markkleeberg",
        "substituteKind": "close_relative",
        "periods": [
            {
                "startDate": "2027-01-02",
                "endDate": "2027-01-08",
                "hoursPerDay": 6.5,
                "amountCents": 100_000,
            }
        ],
        "extraExpensesCents": 6400,
    },
    "short_term_care_application": {
        "startDate": "2027-02-01",
        "endDate": "2027-02-14",
        "stayReason": "care_gap",
        "facilityName": "Haus Muster",
        "facilityAddress": "Auenweg 2, 04105 Leipzig",
        "usedBudgetCents": 40_000,
        "enclosures": ["offer"],
    },
    "benefit_type_change": {
        "currentBenefitType": "care_allowance",
        "newBenefitType": "combination_benefit",
        "startDate": "2027-02-01",
        "careServiceName": "Pflegedienst Muster, Leipzig",
        "inKindPercent": 40,
    },
    "benefit_statement_request": {"shouldRepeatStatement": True, "shouldAskAboutRest": True},
    "technical_aid_application": {
        "aidKind": "emergency_call",
        "aidReason": "Nach einem Sturz erreicht sie das Telefon nicht.",
        "hoursAlonePerDay": 9,
    },
    "home_adaptation_application": {
        "measure": "Bodengleiche Dusche statt Badewanne",
        "measureReason": "Sie kann nicht mehr über den Wannenrand steigen.",
        "costCents": 612_000,
        "tenure": "tenant",
        "otherResidentCount": 1,
        "hasEarlierGrant": False,
        "enclosures": ["landlord_consent"],
    },
    "consumable_aids_application": {
        "birthDate": "2012-05-20",
        "products": ["gloves", "bed_pads"],
        "supplyMode": "reimbursement",
    },
    "employer_leave_notice": LEAVE,
    "care_support_allowance_application": {
        **LEAVE,
        "otherRelativesDayCount": 0,
        "caregiverIban": "DE93999999990000000001",
        "enclosures": ["certificate"],
    },
    "power_of_attorney": {
        "scope": ["applications", "objections", "files", "health_information", "mail"],
        "caregiverBirthDate": "1966-07-14",
    },
    "assignment_notice": {
        "assigneeName": "Alltagshilfe Muster",
        "assigneeAddress": "Marktstraße 5, 04109 Leipzig",
        "assignedBenefit": "relief_amount",
        "assignedCents": 24_000,
        "assignedPeriod": "Januar bis März 2027",
    },
}


def get_example_values(letter_type: str) -> LetterValues:
    return {**DETAILS, **ANSWERS[letter_type]}
