from uuid import UUID

import pytest
from sqlmodel import select

from nahbei.accounts.models import User
from nahbei.logbook.models import LogEntry
from nahbei.logbook.privacy import build_export_condition, delete_health_entries
from nahbei.profiles.changes import record_member_access_change
from nahbei.profiles.models import CircleMember, MemberStatus


@pytest.fixture
def assigned_task_id(owner_phone, editor_phone):
    task_id = owner_phone.create("task", type="task", assigneeId=editor_phone.user_id)
    owner_phone.sync()
    editor_phone.sync()
    return task_id


def test_private_entry_reaches_neither_the_owner_nor_their_live_events(
    owner_phone, editor_phone, event_bus
):
    event_bus.events.clear()
    editor_phone.create("secret", visibility="private")
    editor_phone.sync()

    assert owner_phone.pull_texts() == []
    assert [event.user_ids for event in event_bus.events] == [[UUID(editor_phone.user_id)]]


def test_entry_made_private_leaves_other_replicas(owner_phone, editor_phone, share_entry):
    editor_phone.edit(share_entry(), visibility="private")
    editor_phone.sync()

    assert owner_phone.pull_texts() == []


def test_only_the_author_makes_an_entry_private(owner_phone, share_entry):
    owner_phone.edit(share_entry(), visibility="private")

    assert owner_phone.sync() == ["not_entry_author"]


def test_viewer_cannot_write(viewer_phone):
    viewer_phone.create("text")

    assert viewer_phone.sync() == ["role_required"]


def test_assigned_editor_ticks_and_changes_nothing_else(editor_phone, assigned_task_id):
    editor_phone.tick(assigned_task_id)
    editor_phone.edit(assigned_task_id, text="changed")
    editor_phone.delete(assigned_task_id)

    assert editor_phone.sync() == [None, "not_entry_author", "not_entry_author"]


def test_editor_cannot_tick_the_task_of_someone_else(owner_phone, editor_phone):
    editor_phone.tick(owner_phone.create("task", type="task"))
    owner_phone.sync()

    assert editor_phone.sync() == ["not_entry_author"]


def test_assignee_is_notified_once(owner_phone, assigned_task_id, run_jobs, push_sender):
    owner_phone.edit(assigned_task_id, text="same assignee")
    owner_phone.sync()
    run_jobs()

    [message] = push_sender.messages

    assert str(message.user_id) == owner_phone.entries[assigned_task_id]["assigneeId"]


def test_assignee_outside_the_circle_is_dropped(owner_phone, create_user):
    task_id = owner_phone.create("task", type="task", assigneeId=str(create_user().id))
    owner_phone.sync()

    assert owner_phone.entries[task_id]["assigneeId"] is None


def test_entry_id_of_another_profile_is_not_found(
    owner_phone, share_entry, create_phone, create_profile
):
    entry_id = share_entry()
    other_phone = create_phone(owner_phone.client, create_profile())
    other_phone.replica = owner_phone.replica
    other_phone.edit(entry_id, text="moved")

    assert other_phone.sync() == ["not_found"]


def test_removed_member_is_refused_and_loses_the_profile(editor_phone, share_entry, session):
    share_entry()
    editor_phone.create("first")
    editor_phone.create("second")
    is_editor = CircleMember.user_id == UUID(editor_phone.user_id)
    session.exec(select(CircleMember).where(is_editor)).one().status = MemberStatus.REMOVED
    session.commit()

    assert editor_phone.sync() == ["not_found", "not_found"]
    assert editor_phone.texts == []


def test_delete_empties_the_row(editor_phone, session):
    editor_phone.delete(editor_phone.create_weight(criterionNumber="4.4"))
    editor_phone.sync()

    entry = session.exec(select(LogEntry)).one()

    assert (entry.text, entry.health_value, entry.criterion_number) == ("", None, None)


def test_health_entry_needs_the_consent_of_the_owner(owner_phone, editor_phone):
    owner_phone.set_health_consent(False)
    editor_phone.create_weight()

    assert editor_phone.sync() == ["owner_health_consent_required"]


@pytest.mark.parametrize("phone_name", ["owner_phone", "editor_phone", "viewer_phone"])
def test_withdrawal_by_owner_author_or_reader_hides_until_renewed(
    editor_phone, viewer_phone, request, phone_name
):
    editor_phone.create_weight()
    editor_phone.sync()
    viewer_phone.sync()
    withdrawing_phone = request.getfixturevalue(phone_name)

    withdrawing_phone.set_health_consent(False)
    hidden_texts = viewer_phone.pull_texts()
    withdrawing_phone.set_health_consent(True)

    assert (hidden_texts, viewer_phone.pull_texts()) == ([], ["weight"])


def test_entries_of_a_deleted_account_leave_other_replicas(
    owner_phone, editor_phone, share_entry, session, clock
):
    share_entry()
    editor = session.get_one(User, UUID(editor_phone.user_id))
    editor.deletion_requested_at = clock.get_now()
    record_member_access_change(session, user_id=editor.id)
    session.commit()

    assert owner_phone.pull_texts() == []


def test_deleting_the_owners_health_entries_spares_private_ones_of_others(
    editor_phone, owner, session
):
    editor_phone.create_weight("shared")
    editor_phone.create_weight("private", visibility="private")
    editor_phone.create("note")
    editor_phone.sync()

    delete_health_entries(session, user_id=owner.id)
    session.commit()

    assert editor_phone.pull_texts() == ["note", "private"]


def test_export_holds_no_private_entry_of_someone_else(owner_phone, editor_phone, owner, session):
    owner_phone.create("own", visibility="private")
    editor_phone.create("shared")
    editor_phone.create("secret", visibility="private")
    owner_phone.sync()
    editor_phone.sync()

    texts = session.exec(select(LogEntry.text).where(build_export_condition(owner.id)))

    assert sorted(texts) == ["own", "shared"]
