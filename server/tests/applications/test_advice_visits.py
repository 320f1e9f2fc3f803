import pytest


@pytest.fixture
def save_advice_visit(owner_client, create_profile):
    url = f"/profiles/{create_profile(care_level='2').id}/advice-visit"

    def save(**fields):
        body = {"lastVisitOn": None, "receivesCareAllowance": True, **fields}
        return owner_client.put(url, json=body)

    return save


@pytest.mark.parametrize(
    ("fields", "expected_due_on"),
    [
        ({"care_level": "2"}, "2027-06-30"),
        ({"care_level": "5", "living_situation": "home"}, "2027-06-30"),
        ({"care_level": "1"}, None),
        ({"care_level": "3", "living_situation": "facility"}, None),
    ],
)
def test_advice_visit_is_due_from_level_2_at_home(
    owner_client, create_profile, fields, expected_due_on
):
    timeline = owner_client.get(f"/profiles/{create_profile(**fields).id}/care-timeline").json()

    advice_visit = timeline["adviceVisit"]
    assert (advice_visit and advice_visit["deadline"]["dueOn"]) == expected_due_on


def test_recorded_visit_moves_the_deadline_to_the_next_half_year(save_advice_visit):
    response = save_advice_visit(lastVisitOn="2027-01-08")

    assert response.json()["adviceVisit"]["deadline"]["dueOn"] == "2027-12-31"


def test_no_visit_is_due_without_the_care_allowance(save_advice_visit):
    response = save_advice_visit(receivesCareAllowance=False)

    assert response.json()["adviceVisit"]["deadline"] is None


def test_future_visit_is_refused(save_advice_visit):
    response = save_advice_visit(lastVisitOn="2027-01-11")

    assert response.json()["fields"] == {"lastVisitOn": "date_in_future"}
