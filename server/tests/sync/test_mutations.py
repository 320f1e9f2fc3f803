from datetime import timedelta

import pytest
from sqlmodel import select

from nahbei.guidance.models import Article


def test_resends_after_a_lost_response_create_one_entry_and_no_note(owner_phone):
    entry_id = owner_phone.create("first")
    owner_phone.edit(entry_id, text="second")
    for _ in range(3):
        owner_phone.send()

    assert owner_phone.pull_texts() == ["second"]


def test_repeat_returns_the_first_result(owner_phone):
    owner_phone.set_health_consent(False)
    owner_phone.create_weight()
    owner_phone.send()
    owner_phone.set_health_consent(True)

    assert owner_phone.sync() == ["health_consent_required"]


def test_invalid_second_of_five_mutations_blocks_no_other(owner_phone):
    for text in ["a", "x" * 2001, "c", "d", "e"]:
        owner_phone.create(text)

    assert owner_phone.sync() == [None, "invalid_input", None, None, None]
    assert owner_phone.texts == ["a", "c", "d", "e"]


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "  "},
        {"type": "mood", "mood": 6},
        {"type": "visit", "text": "without visitor"},
        {"type": "health", "healthKind": "weight", "healthValue": "725"},
        {"type": "health", "healthKind": "blood_pressure", "healthValue": "80/120"},
        {"text": "value without the gate", "healthValue": "72"},
        {"text": "outside the column's range", "occurredAt": "0001-01-01T00:00:00+01:00"},
    ],
)
def test_invalid_content_is_refused(owner_phone, fields):
    owner_phone.create(**fields)

    assert owner_phone.sync() == ["invalid_input"]


def test_text_length_counts_code_points(owner_phone):
    owner_phone.create("🙂" * 2000)

    assert owner_phone.pull_texts() == ["🙂" * 2000]


def test_more_than_50_mutations_are_refused(owner_phone):
    for _ in range(51):
        owner_phone.create("text")
    body = {"sentAt": owner_phone.get_time(), "mutations": owner_phone.queue, "cursors": []}

    assert owner_phone.client.post("/sync", json=body).json()["fields"] == {"mutations": "too_long"}


def test_entry_of_a_fast_phone_is_not_dated_in_the_future(owner_phone):
    owner_phone.clock_offset = timedelta(days=365)
    entry_id = owner_phone.create("text")
    owner_phone.sync()

    assert owner_phone.entries[entry_id]["occurredAt"] == "2027-01-10T09:00:00Z"


def test_article_progress_syncs(owner_phone, session):
    article_id = str(session.exec(select(Article.id)).first())
    owner_phone.enqueue("set_article_step", articleId=article_id, stepId=2, isDone=True)
    owner_phone.enqueue("set_article_bookmark", articleId=article_id, bookmarked=True)
    owner_phone.sync()

    [progress] = owner_phone.client.get("/article-progress").json()

    assert (progress["stepsDone"], progress["bookmarked"]) == ([2], True)


def test_benefit_tracking_syncs_for_an_editor_and_not_for_a_viewer(editor_phone, viewer_phone):
    for phone, status in [(editor_phone, "applied"), (viewer_phone, "used")]:
        value = {"status": status, "statusSetOn": "2027-01-10", "remindAt": None}
        phone.enqueue("save_benefit_tracking", benefitCode="relief_amount", value=value)

    assert editor_phone.sync() + viewer_phone.sync() == [None, "role_required"]
    path = f"/profiles/{editor_phone.profile_id}/benefit-tracking"
    assert [row["status"] for row in editor_phone.client.get(path).json()] == ["applied"]
