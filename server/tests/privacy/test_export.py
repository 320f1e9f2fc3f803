import re

import pytest

from dev.factories import PASSWORD
from nahbei.privacy.inventory import EXPORTED_TABLES


@pytest.fixture
def request_link(owner_client, run_jobs, mailbox):
    """Has the link mailed, and returns its path."""

    def request():
        owner_client.post("/me/export/mail")
        run_jobs()
        return re.search(r"https://api.example.org(/export/\S+)", mailbox.messages[-1].text)[1]

    return request


def test_export_holds_the_decrypted_data_of_every_feature(demo_users, create_client):
    export = create_client(demo_users["Anna"]).post("/me/export").json()

    assert export["profiles"][0]["displayName"] == "Mama"
    for section in ("assessments", "letters", "careApplications", "bookings", "logEntries"):
        assert export[section], section


def test_export_of_a_member_holds_nothing_that_is_the_owners(demo_users, create_client):
    export = create_client(demo_users["Jonas"]).post("/me/export").json()

    filled_sections = {table.name for table in EXPORTED_TABLES if export[table.name]}
    own_sections = {"account", "consents", "devices", "circleMembers", "accessHistory"}
    assert filled_sections == own_sections | {"logEntries"}
    assert {entry["authorName"] for entry in export["logEntries"]} == {"Jonas"}


def test_export_holds_no_secret_and_no_other_address(demo_users, create_client):
    text = create_client(demo_users["Anna"]).post("/me/export").text

    assert re.findall(r'"\w*(?:[hH]ash|[tT]oken|authUid)\w*":', text) == []
    assert set(re.findall(r"[\w.]+@[\w.]+", text)) == {"anna@example.org"}


def test_export_holds_no_private_entry_of_someone_else(owner_client, owner, editor, create_entry):
    create_entry(owner, text="own private", visibility="private")
    create_entry(editor, text="shared")
    create_entry(editor, text="other private", visibility="private")

    entries = owner_client.post("/me/export").json()["logEntries"]

    assert {entry["text"] for entry in entries} == {"own private", "shared"}


def test_summary_counts_no_private_entry_of_someone_else(owner_client, editor, create_entry):
    create_entry(editor, text="shared")
    create_entry(editor, text="other private", visibility="private")

    categories = owner_client.get("/me/data-summary").json()["categories"]

    counts = {row["category"]: row["count"] for row in categories if row["count"]}
    assert counts == {"profiles": 1, "logEntries": 1, "devices": 1}


def test_exports_are_rate_limited(owner_client):
    statuses = [owner_client.post("/me/export").status_code for _ in range(11)]

    assert statuses[-2:] == [200, 429]


def test_unverified_address_gets_no_link(create_client, create_user):
    response = create_client(create_user(is_email_verified=False)).post("/me/export/mail")

    assert response.json()["code"] == "email_not_verified"


def test_link_alone_shows_no_data(client, profile, request_link):
    page = client.get(request_link())

    assert page.status_code == 200
    assert not re.search("Oma|Anna|anna@", page.text)


def test_link_yields_the_file_after_the_password(client, profile, request_link):
    response = client.post(request_link(), data={"password": PASSWORD})

    assert (
        response.headers["Content-Disposition"] == 'attachment; filename="nahbei-2027-01-10.json"'
    )
    assert response.json()["profiles"][0]["displayName"] == "Oma"


def test_wrong_password_is_explained_on_the_page(client, request_link):
    response = client.post(request_link(), data={"password": "not it"})

    assert (response.status_code, "Das Passwort stimmt nicht" in response.text) == (422, True)


def test_link_expires_after_24_hours(client, request_link, clock):
    path = request_link()
    clock.advance(hours=24)

    assert "gilt nicht mehr" in client.post(path, data={"password": PASSWORD}).text


def test_new_link_replaces_the_previous_one(client, request_link, clock):
    first_path = request_link()
    request_link()

    assert client.get(first_path).status_code == 404


def test_link_ends_with_the_account(client, owner_client, request_link, delete_account):
    path = request_link()
    delete_account(owner_client)

    assert client.post(path, data={"password": PASSWORD}).status_code == 404
