import pytest

GRANTED = {"status": "granted", "statusSetOn": "2027-01-10", "remindAt": "2027-02-01"}


@pytest.fixture
def url(profile):
    return f"/profiles/{profile.id}/benefit-tracking"


def test_save_tracking_replaces_the_earlier_value(owner_client, url):
    used = {"status": "used", "statusSetOn": "2027-01-10", "remindAt": None}
    owner_client.put(f"{url}/care_allowance", json=GRANTED)

    owner_client.put(f"{url}/care_allowance", json=used)

    assert owner_client.get(url).json() == [{"benefitCode": "care_allowance", **used}]


def test_viewer_sees_what_an_editor_saved(editor_client, viewer_client, url):
    editor_client.put(f"{url}/care_allowance", json=GRANTED)

    assert viewer_client.get(url).json() == [{"benefitCode": "care_allowance", **GRANTED}]


def test_viewer_cannot_save_tracking(viewer_client, url):
    assert viewer_client.put(f"{url}/care_allowance", json=GRANTED).status_code == 403


def test_stranger_cannot_list_trackings(stranger_client, url):
    assert stranger_client.get(url).status_code == 404


def test_save_tracking_refuses_an_unknown_benefit(owner_client, url):
    assert owner_client.put(f"{url}/unknown_benefit", json=GRANTED).status_code == 404
