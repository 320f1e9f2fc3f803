"""Fills an account with any number of rows, for benchmarks and query count tests."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlmodel import Session, delete

from dev.booking_factories import create_booking
from dev.letter_examples import get_example_values
from dev.logbook_factories import insert_notes
from nahbei.accounts.models import User
from nahbei.benefits.expenses import save_expense
from nahbei.benefits.profile_models import ReliefServiceType
from nahbei.benefits.schemas import ExpenseValue
from nahbei.bookings.models import BookingEvent
from nahbei.bookings.schemas import BookingCreate
from nahbei.bookings.transitions import accept_booking, apply_event
from nahbei.core.jobs import Job
from nahbei.letters.schemas import LetterSave
from nahbei.letters.service import save_letter
from nahbei.logbook.schemas import EntryContent, EntrySave, LogbookCursor
from nahbei.profiles.models import CareProfile
from nahbei.providers.models import Offer
from nahbei.sync.schemas import Mutation, SyncRequest

USUAL_ROW_COUNT = 20
ENTRIES_PER_ROW = 50


def fill_account(
    session: Session,
    *,
    owner: User,
    profile: CareProfile,
    offers: Sequence[Offer],
    row_count: int,
    now: datetime,
) -> None:
    """Add `row_count` letters, expenses and bookings, and ENTRIES_PER_ROW times as many entries."""
    for index in range(row_count):
        created_at = now - timedelta(days=index + 10)
        add_letter(session, profile=profile, now=created_at)
        add_expense(session, profile=profile, now=created_at)
        add_closed_booking(
            session, profile=profile, offer=offers[index % len(offers)], now=created_at
        )
    insert_notes(session, profile=profile, author=owner, count=row_count * ENTRIES_PER_ROW, now=now)
    # The mails about these past bookings are not part of the data.
    session.exec(delete(Job))


def add_letter(session: Session, *, profile: CareProfile, now: datetime) -> None:
    letter_type = "power_of_attorney"
    request = LetterSave(letter_type=letter_type, values=get_example_values(letter_type))
    save_letter(
        session,
        profile=profile,
        has_health_consent=True,
        letter_id=uuid4(),
        request=request,
        now=now,
    )


def add_expense(session: Session, *, profile: CareProfile, now: datetime) -> None:
    value = ExpenseValue(
        benefit_code="relief_amount",
        provider_name="Alltagshilfe Sonnenschein",
        service_date=now.date(),
        amount_cents=3400,
        service_type=ReliefServiceType.EVERYDAY_SUPPORT,
    )
    save_expense(session, profile_id=profile.id, expense_id=uuid4(), value=value, now=now)


def add_closed_booking(
    session: Session, *, profile: CareProfile, offer: Offer, now: datetime
) -> None:
    slots = [now + timedelta(days=5), now + timedelta(days=6)]
    note = "Bitte vorher kurz anrufen, die Klingel ist leise."
    booking = create_booking(session, profile=profile, offer=offer, slots=slots, now=now, note=note)
    accept_booking(
        session, booking=booking, slot_index=0, amount_cents=booking.amount_cents, now=now
    )
    apply_event(session, booking=booking, event=BookingEvent.PROVIDER_CANCELLED, now=now)


def build_sync_body(
    profiles: Sequence[CareProfile], *, missing_count: int, now: datetime
) -> dict[str, object]:
    """Return the pull of a phone that lacks the last `missing_count` changes of `profiles[0]`."""
    cursors = [
        LogbookCursor(
            profile_id=profile.id,
            access_version=profile.access_version,
            sync_counter=profile.sync_counter - (missing_count if index == 0 else 0),
        )
        for index, profile in enumerate(profiles)
    ]
    return SyncRequest(sent_at=now, mutations=[], cursors=cursors).model_dump(mode="json")


def build_note_mutation(profile_id: UUID, *, entry_id: UUID, now: datetime) -> dict[str, object]:
    """Return the mutation of `POST /sync` that creates a shared note."""
    content = dict.fromkeys(EntryContent.model_fields) | {
        "type": "note",
        "occurred_at": now,
        "text": "Gut geschlafen, zum Frühstück zwei Tassen Tee getrunken.",
        "visibility": "circle",
    }
    change = EntrySave(
        kind="save_entry",
        profile_id=profile_id,
        entry_id=entry_id,
        base_version=None,
        content=content,
    )
    return Mutation(mutation_id=uuid4(), updated_at=now, change=change).model_dump(mode="json")


def build_booking_body(
    booking_id: UUID, *, profile_id: UUID, offer_id: UUID, slot: datetime
) -> dict[str, object]:
    return BookingCreate(
        id=booking_id,
        profile_id=profile_id,
        offer_id=offer_id,
        slots=[slot],
        contact_name="Anna Berger",
        contact_phone="+491713920099",
    ).model_dump(mode="json")
