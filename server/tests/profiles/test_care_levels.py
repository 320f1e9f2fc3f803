from datetime import date

import pytest

from nahbei.profiles.care_levels import record_care_level
from nahbei.profiles.models import CareLevel

UNDATED_LEVEL_2 = [("2", None)]
UPGRADE = [("2", None), ("3", "2026-06-01")]


@pytest.fixture
def record_levels(session, profile):
    def record(periods):
        for level, start in periods:
            start_date = date.fromisoformat(start) if start else None
            record_care_level(
                session, profile=profile, care_level=CareLevel(level), start_date=start_date
            )
        session.commit()

    return record


def get_history(profile_body):
    return [(item["careLevel"], item["startDate"]) for item in profile_body["careLevelHistory"]]


@pytest.mark.parametrize(
    ("recorded", "expected"),
    [
        pytest.param(UPGRADE, UPGRADE, id="upgrade"),
        pytest.param([*UPGRADE, ("3", "2026-12-01")], UPGRADE, id="same level again"),
        pytest.param(
            [*UPGRADE, ("4", "2026-05-01")], [("2", None), ("4", "2026-05-01")], id="backdated"
        ),
        pytest.param([*UPGRADE, ("2", "2026-06-01")], UNDATED_LEVEL_2, id="upgrade reverted"),
        pytest.param([("applied", None)], [], id="applied is no period"),
    ],
)
def test_record_care_level(owner_client, record_levels, recorded, expected):
    record_levels(recorded)

    [profile] = owner_client.get("/profiles").json()

    assert (profile["careLevel"], get_history(profile)) == (recorded[-1][0], expected)


@pytest.mark.parametrize(
    ("recorded", "level", "start", "expected"),
    [
        pytest.param([], "3", None, [("3", None)], id="first level"),
        pytest.param(UNDATED_LEVEL_2, "1", None, [("1", None)], id="typing error"),
        pytest.param(UNDATED_LEVEL_2, "3", "2026-06-01", UPGRADE, id="change from a date"),
        pytest.param(UNDATED_LEVEL_2, None, "2025-03-01", [("2", "2025-03-01")], id="start added"),
        pytest.param(UNDATED_LEVEL_2, "applied", None, [], id="no level after all"),
        pytest.param(UPGRADE, "3", None, UPGRADE, id="unchanged"),
        pytest.param(UPGRADE, "4", None, [("2", None), ("4", "2026-06-01")], id="level corrected"),
        pytest.param(UPGRADE, "2", None, UNDATED_LEVEL_2, id="upgrade undone"),
        pytest.param(
            UPGRADE, "3", "2026-08-01", [("2", None), ("3", "2026-08-01")], id="start corrected"
        ),
        pytest.param(
            UPGRADE, "none", "2027-01-01", [*UPGRADE, ("none", "2027-01-01")], id="level ended"
        ),
    ],
)
def test_profile_form_edits_the_history(
    owner_client, profile, record_levels, recorded, level, start, expected
):
    record_levels(recorded)

    body = {"careLevel": level, "careLevelStartDate": start}
    response = owner_client.patch(f"/profiles/{profile.id}", json=body)

    assert get_history(response.json()) == expected
