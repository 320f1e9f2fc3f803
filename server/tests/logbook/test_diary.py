from io import BytesIO

from pypdf import PdfReader

from dev.logbook_factories import insert_notes
from nahbei.logbook.diary import MAX_ENTRY_COUNT


def request_diary(phone, **fields):
    phone.sync()
    body = {"startDate": "2027-01-09", "endDate": "2027-01-10", **fields}
    return phone.client.post(f"/profiles/{phone.profile_id}/care-diary", json=body)


def read_diary(phone, **fields):
    pages = PdfReader(BytesIO(request_diary(phone, **fields).content)).pages
    return " ".join(" ".join(page.extract_text() for page in pages).split())


def test_diary_prints_values_criterion_and_author(owner_phone):
    owner_phone.create_weight('Ayşe <img src="x">', criterionNumber="4.4")

    text = read_diary(owner_phone)

    assert '10:00 Gewicht 72,5 kg Ayşe <img src="x"> 4.4 Duschen und Baden' in text
    assert "Anna" in text


def test_range_follows_berlin_dates(owner_phone):
    owner_phone.create("before", occurredAt="2027-01-08T22:59:00Z")
    owner_phone.create("inside", occurredAt="2027-01-08T23:00:00Z")

    text = read_diary(owner_phone)

    assert "inside" in text
    assert "before" not in text


def test_private_entries_appear_only_when_their_author_includes_them(owner_phone, editor_phone):
    editor_phone.create("secret", visibility="private")

    assert "secret" in read_diary(editor_phone, includesPrivateEntries=True)
    assert "secret" not in read_diary(editor_phone)
    assert "secret" not in read_diary(owner_phone, includesPrivateEntries=True)


def test_evidence_only_leaves_out_untagged_entries(owner_phone):
    owner_phone.create("untagged")

    assert "keine Einträge" in read_diary(owner_phone, isEvidenceOnly=True)


def test_too_many_entries_are_refused(owner_phone, session, profile, owner, clock):
    count = MAX_ENTRY_COUNT + 1
    insert_notes(session, profile=profile, author=owner, count=count, now=clock.get_now())
    session.commit()

    response = request_diary(owner_phone, startDate="2020-01-01")

    assert response.json()["code"] == "diary_too_long"
