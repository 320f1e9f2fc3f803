"""The wording of every letter type, as the API returns it."""

from uuid import uuid4

import pytest

from nahbei.letters.content import read_definitions

CARE_LEVELS = {"initial_application": "none", "overdue_decision_reminder": "applied"}

EXPECTED_PASSAGES = {
    "initial_application": [
        "Antrag auf Leistungen der Pflegeversicherung",
        "hiermit beantrage ich im Namen von Erika Muster Leistungen der Pflegeversicherung",
        "seit dem 15.11.2026 nötig. Die Pflege findet zu Hause statt. Ich beantrage Pflegegeld",
        "Pflegeperson: Anna Muster, 14 Stunden an 5 Tagen pro Woche",
        "auf das Konto DE79 0000 0000 1234 5678 90 von Erika Muster.",
    ],
    "upgrade_request": [
        "Zurzeit besteht Pflegegrad 2 (Bescheid vom 09.03.2026).",
        "Seit dem 02.01.2027 ist mehr Hilfe nötig: Aufstehen und Duschen gehen nur noch mit Hilfe.",
    ],
    "overdue_decision_reminder": [
        "Die gesetzliche Frist endete am 07.12.2026.",
        "für 5 begonnene Wochen 350,00 €.",
        "Liste mit unabhängigen Gutachterinnen und Gutachtern",
    ],
    "objection": [
        "Widerspruch gegen Ihren Bescheid vom 21.12.2026",
        "lege ich im Namen von Erika Muster Widerspruch ein. Die Begründung reiche ich nach.",
    ],
    "assessment_report_request": [
        "Gutachten zur Begutachtung vom 08.12.2026, das Ihrer Entscheidung vom 21.12.2026 zugrunde",
    ],
    "objection_reasons": [
        "den Widerspruch vom 04.01.2027 begründe ich",
        "Laut Gutachten: überwiegend selbständig. Zutreffend ist: überwiegend unselbständig.",
        "Aus dem Alltag: Sie wäscht nur Gesicht und Oberkörper selbst.",
        "51,25 statt 41,25 Gesamtpunkte. Ich beantrage, den Bescheid zu ändern und Pflegegrad 3",
    ],
    "relief_amount_claim": [
        "Erstattung aus dem Entlastungsbetrag, 1. Quartal 2027",
        "05.01.2027, Alltagshilfe Muster, Unterstützung im Alltag: 72,50 €",
        "Die Summe beträgt 120,00 €.",
        "Eine Umwandlung von Pflegesachleistungen wünsche ich nicht.",
    ],
    "substitute_care_claim": [
        "Verhinderungspflege (§ 39b SGB XI). Die Pflegeperson Anna Muster war wegen Urlaubs",
        "02.01.2027 bis 08.01.2027, 6,5 Stunden am Tag: 1.000,00 €",
        "Die Kosten betragen insgesamt 1.064,00 €.",
    ],
    "short_term_care_application": [
        "vom 01.02.2027 bis 14.02.2027 in dieser Einrichtung: Haus Muster, Auenweg 2",
        "in diesem Jahr 400,00 € des Überbrückungsbetrags genutzt",
    ],
    "benefit_type_change": [
        "ab dem 01.02.2027 Kombinationsleistung (§ 38 SGB XI). Bisher zahlen Sie Pflegegeld.",
        "zu 40 Prozent und das Pflegegeld zu 60 Prozent",
    ],
    "benefit_statement_request": [
        "in den letzten 18 Monaten in Anspruch genommen wurden",
        "ob aus dem Jahr 2026 ein Rest des Entlastungsbetrags besteht",
    ],
    "technical_aid_application": [
        "Antrag auf ein Pflegehilfsmittel: Hausnotruf",
        "täglich etwa 9 Stunden allein",
    ],
    "home_adaptation_application": [
        "für die gemietete Wohnung Lindenstraße 12, 04109 Leipzig.",
        "voraussichtlich 6.120,00 €. In der Wohnung lebt außerdem 1 Person mit Pflegegrad.",
    ],
    "consumable_aids_application": [
        "am 20.05.2012 geboren",
        "Benötigt werden: Einmalhandschuhe, Bettschutzeinlagen zum Einmalgebrauch.",
    ],
    "employer_leave_notice": [
        "ab dem 11.01.2027 für voraussichtlich 5 Arbeitstage der Arbeit fernbleibe",
        "Bei Erika Muster (Elternteil) ist eine akute Pflegesituation eingetreten.",
    ],
    "care_support_allowance_application": [
        "Pflegeunterstützungsgeld (§ 44a Abs. 3 SGB XI) für 5 Arbeitstage ab dem 11.01.2027",
        "genommen. Die Entgeltbescheinigung reiche ich nach.",
        "auf mein Konto DE93 9999 9999 0000 0000 01.",
    ],
    "power_of_attorney": [
        "ich, Erika Muster, geboren am 02.03.1941, wohnhaft Lindenstraße 12, 04109 Leipzig",
        "bevollmächtige Anna Muster, geboren am 14.07.1966",
        "darf für mich: Anträge stellen Widerspruch einlegen",
    ],
    "assignment_notice": [
        "Anspruch: Entlastungsbetrag (§ 45b SGB XI) Höhe: 240,00 €",
        "Abgetreten an: Alltagshilfe Muster, Marktstraße 5, 04109 Leipzig",
    ],
}


def get_text(response):
    assert response.status_code == 200, response.text
    document = response.json()["document"]
    texts = [document["subject"], *(block["text"] for block in document["body"])]
    return " ".join(" ".join(texts).split())


@pytest.mark.parametrize("letter_type", [definition.code for definition in read_definitions()])
def test_letter_contains_its_passages(letter_type, save_letter, create_profile):
    profile = create_profile(care_level=CARE_LEVELS.get(letter_type, "2"))

    text = get_text(save_letter(letter_type, profile=profile))

    assert [passage for passage in EXPECTED_PASSAGES[letter_type] if passage not in text] == []


def test_representative_signs_as_such_and_encloses_the_authority(save_letter):
    document = save_letter("initial_application").json()["document"]

    assert document["sender"] == ["Anna Muster", "Am Park 3", "04229 Leipzig"]
    assert document["signature"] == "Anna Muster, in Vollmacht für Erika Muster"
    assert [label["de"] for label in document["enclosures"]] == ["Vollmacht (Kopie)"]


def test_own_profile_signs_in_person(save_letter, create_profile):
    response = save_letter("initial_application", profile=create_profile(relation="self"))

    assert response.json()["document"]["signature"] == "Erika Muster"
    assert "hiermit beantrage ich Leistungen" in get_text(response)


def test_power_of_attorney_is_signed_by_the_grantor(save_letter):
    assert save_letter("power_of_attorney").json()["document"]["signature"] == "Erika Muster"


def test_employer_learns_neither_insurance_number_nor_birth_date(save_letter):
    document = str(save_letter("employer_leave_notice").json()["document"])

    assert "A123456780" not in document
    assert "1941" not in document


def test_answers_to_hidden_fields_stay_out_of_the_letter(save_letter):
    text = get_text(save_letter("initial_application", livingSituation="facility"))

    assert "vollstationären Pflege" in text
    assert "Pflegegeld" not in text
    assert "DE79" not in text


def test_reasons_without_an_earlier_objection_lodge_it(save_letter):
    response = save_letter("objection_reasons", objectionSentOn=None)

    assert "lege ich im Namen von Erika Muster Widerspruch ein" in get_text(response)
    assert response.json()["arriveBy"] == "2027-01-25"


def test_own_letter_names_the_hospital_stay_in_the_first_person(save_letter):
    response = save_letter("initial_application", signer="insured", shortLimitReason="hospital")

    assert "Ich befinde mich im Krankenhaus" in get_text(response)


def test_template_syntax_in_an_answer_stays_text(save_letter):
    response = save_letter("initial_application", doctor="{{ 7 * 7 }} {% raw %}")

    assert "Hausarztpraxis: {{ 7 * 7 }} {% raw %}" in get_text(response)


@pytest.fixture
def write_reminder(save_letter, create_profile, owner_client):
    """Returns the reminder's text for a profile whose application arrived on `received_on`."""

    def write(received_on, *, is_urgent=False, **profile_fields):
        profile = create_profile(**profile_fields)
        path = f"/profiles/{profile.id}/care-applications/{uuid4()}"
        owner_client.patch(path, json={"sentOn": received_on})
        changes = {"receivedOn": received_on, "isUrgent": is_urgent}
        return get_text(save_letter("overdue_decision_reminder", profile=profile, **changes))

    return write


def test_reminder_claims_no_payment_during_the_suspension(write_reminder):
    text = write_reminder("2026-11-30")

    assert "Bitte um Auskunft zum Stand" in text
    assert "€" not in text


def test_urgent_reminder_claims_the_payment_during_the_suspension(write_reminder):
    assert "für 1 begonnene Woche 70,00 €" in write_reminder("2026-11-30", is_urgent=True)


def test_reminder_claims_no_payment_for_a_home_resident_with_level_2(write_reminder):
    assert "€" not in write_reminder("2026-11-02", care_level="2", living_situation="facility")
