from datetime import timedelta

import pytest


def list_notes(phone):
    phone.sync()
    return [entry for entry in phone.entries.values() if entry["isConflictNote"]]


def test_consecutive_edits_ignore_clocks_and_make_no_note(owner_phone, editor_phone, share_entry):
    entry_id = share_entry()
    owner_phone.clock_offset = timedelta(days=-1)
    owner_phone.edit(entry_id, text="edited")
    owner_phone.clock_offset = timedelta()
    owner_phone.sync()

    assert editor_phone.pull_texts() == ["edited"]


@pytest.mark.parametrize("sync_order", [1, -1])
def test_really_later_edit_beats_a_phone_one_year_fast(
    owner_phone, editor_phone, share_entry, clock, sync_order
):
    entry_id = share_entry()
    editor_phone.clock_offset = timedelta(days=365)
    editor_phone.edit(entry_id, text="earlier")
    clock.advance(minutes=5)
    owner_phone.edit(entry_id, text="later")
    for phone in [owner_phone, editor_phone][::sync_order]:
        clock.advance(minutes=5)
        phone.sync()

    [note] = list_notes(owner_phone)

    assert owner_phone.entries[entry_id]["text"] == "later"
    assert (note["text"], note["authorId"]) == ("earlier", editor_phone.user_id)


def test_equal_edits_make_no_note(owner_phone, editor_phone, share_entry):
    entry_id = share_entry()
    for phone in (owner_phone, editor_phone):
        phone.edit(entry_id, text="same")
        phone.sync()

    assert owner_phone.pull_texts() == ["same"]


def test_note_of_a_private_health_entry_keeps_its_value_and_stays_private(
    owner_phone, editor_phone, create_phone
):
    second_phone = create_phone(editor_phone.client)
    entry_id = editor_phone.create_weight(visibility="private")
    editor_phone.sync()
    second_phone.sync()
    editor_phone.edit(entry_id, text="loser", healthValue="70")
    second_phone.edit(entry_id, text="winner", healthValue="71")
    editor_phone.sync()

    [note] = list_notes(second_phone)

    assert (note["type"], note["text"], note["healthValue"]) == ("note", "loser", "70")
    assert owner_phone.pull_texts() == []


def test_note_inherits_the_health_gate(owner_phone, editor_phone, viewer_phone, share_entry):
    entry_id = share_entry(type="health", healthKind="pain", healthValue="3")
    owner_phone.edit(entry_id, text="loser")
    editor_phone.edit(entry_id, text="winner")
    owner_phone.sync()
    editor_phone.sync()

    viewer_phone.set_health_consent(False)

    assert owner_phone.pull_texts() == ["loser", "winner"]
    assert viewer_phone.pull_texts() == []


@pytest.mark.parametrize("sync_order", [1, -1])
def test_edit_against_delete_becomes_a_private_note(
    owner_phone, editor_phone, share_entry, sync_order
):
    entry_id = share_entry()
    owner_phone.delete(entry_id)
    editor_phone.edit(entry_id, text="unseen")
    for phone in [owner_phone, editor_phone][::sync_order]:
        phone.sync()

    [note] = list_notes(editor_phone)

    assert (note["visibility"], editor_phone.texts) == ("private", ["unseen"])
    assert owner_phone.pull_texts() == []


@pytest.mark.parametrize("sync_order", [1, -1])
def test_private_beats_circle(owner_phone, editor_phone, viewer_phone, share_entry, sync_order):
    entry_id = share_entry()
    owner_phone.edit(entry_id, text="by owner")
    editor_phone.edit(entry_id, text="secret", visibility="private")
    for phone in [owner_phone, editor_phone][::sync_order]:
        phone.sync()

    assert "secret" not in owner_phone.pull_texts()
    assert viewer_phone.pull_texts() == []


def test_second_queued_edit_does_not_share_an_entry_made_private_elsewhere(
    owner_phone, editor_phone, create_phone, share_entry
):
    entry_id = share_entry()
    offline_phone = create_phone(editor_phone.client)
    offline_phone.sync()
    editor_phone.edit(entry_id, visibility="private")
    editor_phone.sync()
    offline_phone.edit(entry_id, text="first")
    offline_phone.edit(entry_id, text="second")
    offline_phone.sync()

    assert owner_phone.pull_texts() == []


def test_tick_and_text_edit_both_hold(owner_phone, editor_phone):
    task_id = owner_phone.create("task", type="task", assigneeId=editor_phone.user_id)
    owner_phone.sync()
    editor_phone.tick(task_id)
    owner_phone.edit(task_id, text="edited")
    editor_phone.sync()

    assert owner_phone.pull_texts() == ["edited"]
    assert owner_phone.entries[task_id]["done"] is True


def test_late_tick_does_not_undo_a_newer_one(owner_phone, editor_phone, share_entry, clock):
    task_id = share_entry(type="task")
    editor_phone.tick(task_id, is_done=False)
    clock.advance(hours=1)
    owner_phone.tick(task_id)
    owner_phone.sync()
    editor_phone.sync()

    assert editor_phone.entries[task_id]["done"] is True
