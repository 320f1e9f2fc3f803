from io import BytesIO
from uuid import uuid4

import pytest
from pypdf import PdfReader
from sqlalchemy import text

from nahbei.applications.models import CareApplication
from nahbei.assessments import service
from nahbei.letters.models import LetterDetails

ANSWERS = {
    "criteria": {"4.4": 2, "4.11": 3, "5.1": {"perDay": 2}, "1.5": "unknown"},
    "conditions": {"urinary_incontinence": False},
}
REPORT = {"moduleSums": [4, 6, 3, 16, 1, 1], "answers": ANSWERS}


def create_body(**fields):
    return {"ruleSetCode": "rules_2027", "answers": ANSWERS, "notes": {}, **fields}


@pytest.fixture
def estimate_path(profile):
    return f"/profiles/{profile.id}/estimates/{uuid4()}"


@pytest.fixture
def list_path(profile):
    return f"/profiles/{profile.id}/assessments"


@pytest.fixture
def create_application(session, clock):
    def create(profile):
        application = CareApplication(
            profile_id=profile.id, kind="initial", created_at=clock.get_now()
        )
        session.add(application)
        session.commit()
        return application

    return create


def read_sheet_text(client, estimate_path):
    pages = PdfReader(BytesIO(client.get(f"{estimate_path}/preparation-sheet").content)).pages
    return " ".join(" ".join(page.extract_text() for page in pages).split())


def test_saved_estimate_returns_unchanged(owner_client, estimate_path, list_path):
    body = create_body(notes={"4.4": "Ich wasche den Rücken.", "3": "Nachts unruhig"})
    owner_client.put(estimate_path, json=body)

    [estimate] = owner_client.get(list_path).json()["estimates"]

    assert estimate.items() >= body.items()


def test_saving_twice_replaces_the_estimate(owner_client, estimate_path, list_path):
    owner_client.put(estimate_path, json=create_body())
    owner_client.put(estimate_path, json=create_body(ruleSetCode="rules_2026"))

    [estimate] = owner_client.get(list_path).json()["estimates"]

    assert estimate["ruleSetCode"] == "rules_2026"


def test_estimates_are_listed_newest_first(owner_client, profile, list_path, clock):
    estimate_ids = [str(uuid4()), str(uuid4())]
    for estimate_id in estimate_ids:
        owner_client.put(f"/profiles/{profile.id}/estimates/{estimate_id}", json=create_body())
        clock.advance(days=1)

    estimates = owner_client.get(list_path).json()["estimates"]

    assert [estimate["id"] for estimate in estimates] == estimate_ids[::-1]


def test_estimate_leaves_the_official_level_unchanged(owner_client, estimate_path):
    owner_client.put(estimate_path, json=create_body())

    assert owner_client.get("/profiles").json()[0]["careLevel"] == "none"


def test_deleted_estimate_is_not_listed(owner_client, estimate_path, list_path):
    owner_client.put(estimate_path, json=create_body())

    owner_client.delete(estimate_path)

    assert owner_client.get(list_path).json()["estimates"] == []


@pytest.mark.parametrize(
    "criteria",
    [
        {"7.1": 1},
        {"4.13": 3},
        {"4.4": -1},
        {"4.4": True},
        {"4.4": {"perDay": 1}},
        {"5.1": 2},
        {"5.1": {"perYear": 1}},
        {"5.13": {"perDay": 1}},
    ],
)
def test_answer_outside_the_instrument_is_refused(owner_client, estimate_path, criteria):
    body = create_body(answers={"criteria": criteria, "conditions": {}})

    assert owner_client.put(estimate_path, json=body).status_code == 422


@pytest.mark.parametrize(
    "fields",
    [{"ruleSetCode": "rules_1999"}, {"notes": {"9.9": "x"}}, {"notes": {"4.4": "x" * 1001}}],
)
def test_invalid_field_is_refused(owner_client, estimate_path, fields):
    assert owner_client.put(estimate_path, json=create_body(**fields)).status_code == 422


def test_estimate_over_the_limit_is_refused(owner_client, profile, estimate_path, monkeypatch):
    monkeypatch.setattr(service, "MAX_ESTIMATE_COUNT", 1)
    owner_client.put(estimate_path, json=create_body())

    response = owner_client.put(f"/profiles/{profile.id}/estimates/{uuid4()}", json=create_body())

    assert response.json()["code"] == "assessment_limit_reached"


def test_member_sees_no_assessments(editor_client, list_path):
    assert editor_client.get(list_path).status_code == 404


def test_estimate_of_another_profile_cannot_be_replaced(owner_client, profile, create_profile):
    estimate_id = uuid4()
    owner_client.put(f"/profiles/{profile.id}/estimates/{estimate_id}", json=create_body())

    other_path = f"/profiles/{create_profile().id}/estimates/{estimate_id}"

    assert owner_client.put(other_path, json=create_body()).status_code == 404


def test_withdrawn_consent_blocks_saving_and_reading(
    owner_client, owner, session, estimate_path, list_path
):
    owner_client.put(estimate_path, json=create_body())
    owner.health_consent_at = None
    session.add(owner)
    session.commit()

    responses = [
        owner_client.put(estimate_path, json=create_body()),
        owner_client.get(list_path),
        owner_client.get(f"{estimate_path}/preparation-sheet"),
    ]

    assert {response.json()["code"] for response in responses} == {"health_consent_required"}


def test_answers_are_encrypted_in_the_database(owner_client, session, estimate_path):
    owner_client.put(estimate_path, json=create_body(notes={"4.4": "MARKER"}))

    assert b"MARKER" not in session.execute(text("SELECT content FROM assessment")).scalar_one()


def test_application_has_one_report(owner_client, profile, list_path, create_application):
    path = f"/profiles/{profile.id}/assessor-reports/{create_application(profile).id}"
    owner_client.put(path, json=REPORT)
    owner_client.put(path, json={**REPORT, "moduleSums": [0] * 6})

    [report] = owner_client.get(list_path).json()["reports"]

    assert report["moduleSums"] == [0] * 6


def test_report_needs_an_application_of_the_profile(
    owner_client, profile, create_profile, create_application
):
    path = f"/profiles/{profile.id}/assessor-reports/{create_application(create_profile()).id}"

    assert owner_client.put(path, json=REPORT).status_code == 404


@pytest.mark.parametrize(
    "expected",
    [
        "Waschen der Haare überwiegend unselbständig",
        "Medikation 2-mal am Tag",
        "Treppensteigen unklar",
        "Kein Hilfebedarf: 4.11",
    ],
)
def test_preparation_sheet_words_answers_as_the_report_does(owner_client, estimate_path, expected):
    owner_client.put(estimate_path, json=create_body())

    assert expected in read_sheet_text(owner_client, estimate_path)


def test_preparation_sheet_prints_an_example_as_typed(owner_client, estimate_path):
    example = 'Ayşe Yılmaz <img src="x"> a <b>b'
    owner_client.put(estimate_path, json=create_body(notes={"4.4": example}))

    assert example in read_sheet_text(owner_client, estimate_path)


def test_preparation_sheet_uses_the_full_name_from_the_letters(
    session, owner_client, profile, estimate_path
):
    session.add(LetterDetails(profile_id=profile.id, values={"insuredName": "Erika Muster"}))
    session.commit()
    owner_client.put(estimate_path, json=create_body())

    assert "Erika Muster" in read_sheet_text(owner_client, estimate_path)
