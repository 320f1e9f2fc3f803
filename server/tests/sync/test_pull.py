from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from dev.logbook_factories import insert_notes
from nahbei.logbook.pull import PAGE_SIZE


def test_first_sync_arrives_in_pages(owner_phone, session, profile, owner, clock):
    insert_notes(session, profile=profile, author=owner, count=PAGE_SIZE + 1, now=clock.get_now())
    session.commit()

    first_response = owner_phone.send()

    assert (len(first_response["page"]["entries"]), first_response["hasMore"]) == (PAGE_SIZE, True)
    assert len(owner_phone.pull_texts()) == PAGE_SIZE + 1


def test_incremental_sync_returns_only_the_change(owner_phone, editor_phone, share_entry):
    share_entry("old")
    editor_phone.create("new")
    editor_phone.sync()

    assert [entry["text"] for entry in owner_phone.send()["page"]["entries"]] == ["new"]


def test_pull_takes_three_queries(owner_phone, share_entry, record_queries):
    for _ in range(3):
        share_entry()
    owner_phone.cursors = {}

    with record_queries() as queries:
        owner_phone.send()

    assert len(queries) == 3


def test_every_profile_is_pulled(owner_phone, create_profile):
    other_profile = create_profile()

    owner_phone.sync()

    assert set(owner_phone.cursors) == {owner_phone.profile_id, str(other_profile.id)}


def test_cursor_from_before_a_database_restore_replaces_the_replica(owner_phone, share_entry):
    share_entry()
    owner_phone.cursors[owner_phone.profile_id]["syncCounter"] += 10
    owner_phone.replica[str(uuid4())] = {"text": "lost in the restore"}

    assert owner_phone.pull_texts() == ["original"]


def test_every_row_of_eight_parallel_writers_arrives(
    owner_phone, create_phone, create_client, add_member, profile
):
    phones = [create_phone(create_client(add_member(profile, "editor"))) for _ in range(8)]

    def write_tasks(index):
        # Each writer's foreign key points at the next writer, which could deadlock.
        for number in range(4):
            phones[index].create(
                f"{index}-{number}", type="task", assigneeId=phones[index - 1].user_id
            )
            assert phones[index].sync() == [None]

    with ThreadPoolExecutor(len(phones)) as executor:
        futures = [executor.submit(write_tasks, index) for index in range(len(phones))]
        while not all(future.done() for future in futures):
            owner_phone.sync()

    assert [future.exception() for future in futures] == [None] * 8
    assert len(owner_phone.pull_texts()) == 32


def test_entries_are_also_a_rest_resource(owner_phone, stranger_client, share_entry):
    share_entry("first")
    share_entry("second")
    path = f"/profiles/{owner_phone.profile_id}/log-entries"

    page = owner_phone.client.get(path, params={"after": 1}).json()

    assert [entry["text"] for entry in page["entries"]] == ["second"]
    assert stranger_client.get(path).status_code == 404
