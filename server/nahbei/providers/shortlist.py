"""A profile's shortlist, and its checklists per provider."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete, select

from nahbei.core.errors import ConflictError, NotFoundError
from nahbei.profiles.changes import lock_profile
from nahbei.providers.checklist_models import ProviderChecklist, ShortlistEntry
from nahbei.providers.checklist_schemas import ProviderChecklistValue
from nahbei.providers.models import Provider, ProviderCategory

MAX_SHORTLIST_LENGTH = 30


class ShortlistFullError(ConflictError):
    code = "shortlist_full"

    def __init__(self) -> None:
        super().__init__(f"A shortlist holds at most {MAX_SHORTLIST_LENGTH} providers")


def list_shortlisted_ids(session: Session, *, profile_id: UUID) -> Sequence[UUID]:
    statement = (
        select(ShortlistEntry.provider_id)
        .where(ShortlistEntry.profile_id == profile_id)
        .order_by(col(ShortlistEntry.created_at), col(ShortlistEntry.provider_id))
    )
    return session.exec(statement).all()


def add_entry(session: Session, *, profile_id: UUID, provider_id: UUID, now: datetime) -> None:
    require_provider(session, provider_id)
    lock_profile(session, profile_id=profile_id)
    provider_ids = list_shortlisted_ids(session, profile_id=profile_id)
    if provider_id in provider_ids:
        return
    if len(provider_ids) >= MAX_SHORTLIST_LENGTH:
        raise ShortlistFullError
    session.add(ShortlistEntry(profile_id=profile_id, provider_id=provider_id, created_at=now))


def delete_entry(session: Session, *, profile_id: UUID, provider_id: UUID) -> None:
    session.exec(delete(ShortlistEntry).filter_by(profile_id=profile_id, provider_id=provider_id))


def list_checklists(session: Session, *, profile_id: UUID) -> Sequence[ProviderChecklist]:
    statement = select(ProviderChecklist).where(col(ProviderChecklist.profile_id) == profile_id)
    return session.exec(statement).all()


def save_checklist(
    session: Session,
    *,
    profile_id: UUID,
    provider_id: UUID,
    category: ProviderCategory,
    value: ProviderChecklistValue,
) -> ProviderChecklist:
    require_provider(session, provider_id)
    lock_profile(session, profile_id=profile_id)
    checklist = ProviderChecklist(
        profile_id=profile_id,
        provider_id=provider_id,
        category=category,
        checked_codes=list(dict.fromkeys(value.checked_codes)),
        note=value.note,
    )
    return session.merge(checklist)


def require_provider(session: Session, provider_id: UUID) -> None:
    if session.exec(select(Provider.id).where(Provider.id == provider_id)).first() is None:
        raise NotFoundError("provider", provider_id)
