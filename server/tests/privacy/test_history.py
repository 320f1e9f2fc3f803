from concurrent.futures import ThreadPoolExecutor

from sqlmodel import select

from nahbei.privacy.history import record_access_event
from nahbei.privacy.models import AccessEvent, AccessKind
from nahbei.privacy.router import HISTORY_PAGE_SIZE

EDITOR_VISIT = ("profile_opened", "Editor")


def test_parallel_requests_of_a_member_make_one_event(editor_client, profile, list_history):
    paths = ["/profiles", f"/profiles/{profile.id}/care-timeline"] * 3

    with ThreadPoolExecutor(len(paths)) as pool:
        list(pool.map(editor_client.get, paths))

    assert list_history() == [EDITOR_VISIT]


def test_each_berlin_day_gets_its_own_event(editor_client, clock, list_history):
    editor_client.get("/profiles")
    clock.set_now(clock.get_now().replace(hour=23, minute=1))

    editor_client.get("/profiles")

    assert list_history() == [EDITOR_VISIT, EDITOR_VISIT]


def test_visit_keeps_the_day_and_not_the_time(editor_client, owner_client, profile):
    editor_client.get("/profiles")

    [event] = owner_client.get(f"/profiles/{profile.id}/access-history").json()["items"]

    assert event["occurredAt"] == "2027-01-09T23:00:00Z"


def test_sync_counts_as_a_visit(editor_phone, list_history):
    editor_phone.sync()

    assert list_history() == [EDITOR_VISIT]


def test_private_entry_leaves_no_event(editor_phone, list_history):
    editor_phone.sync()

    editor_phone.create(text="Nur für mich", visibility="private")
    editor_phone.sync()

    assert list_history() == [EDITOR_VISIT]


def test_visits_of_the_owner_are_not_recorded(owner_client, list_history):
    owner_client.get("/profiles")

    assert list_history() == []


def test_provider_that_opens_a_booking_is_recorded(create_booking, provider_browser, list_history):
    path = f"/provider/bookings/{create_booking().id}"

    provider_browser.get(path)
    provider_browser.get(path)

    assert list_history() == [("booking_opened", "Demenzhilfe am Park")]


def test_export_of_a_member_is_recorded(editor_client, list_history):
    editor_client.post("/me/export")

    assert list_history() == [("data_exported", "Editor")]


def test_events_are_deleted_after_a_year(editor_client, clock, run_scheduled_tasks, session):
    editor_client.get("/profiles")
    clock.advance(days=365)

    run_scheduled_tasks()

    assert session.exec(select(AccessEvent)).all() == []


def test_history_is_paged(owner_client, owner, profile, session, clock):
    for _ in range(HISTORY_PAGE_SIZE + 1):
        kind, now = AccessKind.DATA_EXPORTED, clock.get_now()
        record_access_event(session, profile_id=profile.id, kind=kind, member_id=owner.id, now=now)
    session.commit()
    path = f"/profiles/{profile.id}/access-history"

    first_page = owner_client.get(path).json()
    second_page = owner_client.get(path, params={"cursor": first_page["nextCursor"]}).json()

    assert (len(first_page["items"]), len(second_page["items"])) == (HISTORY_PAGE_SIZE, 1)
    assert second_page["nextCursor"] is None
