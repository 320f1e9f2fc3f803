"""The timeline after an editor has removed a legal parameter."""

import pytest
from sqlmodel import col, delete

from nahbei.legal_parameters.models import LegalParameter


@pytest.fixture
def get_timeline_without(session, save_application, owner_client, profile):
    def get_timeline(code):
        save_application(sentOn="2026-11-02", noticeOn="2027-01-04", decidedCareLevel=2)
        session.exec(delete(LegalParameter).where(col(LegalParameter.code) == code))
        session.commit()
        return owner_client.get(f"/profiles/{profile.id}/care-timeline")

    return get_timeline


def test_missing_parameter_is_named_in_the_error(get_timeline_without):
    response = get_timeline_without("objection_months")

    assert (response.status_code, response.json()["code"]) == (503, "legal_parameter_missing")
    assert "'objection_months'" in response.json()["message"]


def test_repealed_advice_visit_leaves_the_other_deadlines(get_timeline_without):
    timeline = get_timeline_without("advice_visit_min_care_level").json()

    assert timeline["applications"][0]["deadlines"]["objection"]["dueOn"] == "2027-02-08"
