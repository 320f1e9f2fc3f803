"""The access history of a profile, which only its owner reads."""

from collections.abc import Collection, Mapping
from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, delete, insert, select

from nahbei.accounts.models import User
from nahbei.core.adapters import Adapters, AppContext
from nahbei.core.clock import BERLIN, get_berlin_date
from nahbei.core.database import open_transaction, run_after_commit
from nahbei.privacy.models import AccessEvent, AccessKind
from nahbei.privacy.schemas import AccessEventPublic
from nahbei.profiles.models import CareProfile, CircleRole
from nahbei.providers.models import Provider

RETENTION = timedelta(days=365)
VISIT_KINDS = (AccessKind.PROFILE_OPENED, AccessKind.BOOKING_OPENED)


def record_access_event(
    session: Session,
    *,
    profile_id: UUID,
    kind: AccessKind,
    now: datetime,
    member_id: UUID | None = None,
    provider_id: UUID | None = None,
    role: CircleRole | None = None,
) -> None:
    """Add a line about the user `member_id` or the provider `provider_id`."""
    session.add(
        AccessEvent(
            profile_id=profile_id,
            kind=kind,
            member_id=member_id,
            provider_id=provider_id,
            role=role,
            occurred_at=now,
        )
    )


def record_export(
    session: Session, *, user_id: UUID, profile_ids: Collection[UUID], now: datetime
) -> None:
    """Add a line about the export of `user_id` to each profile, in one statement."""
    values = {"kind": AccessKind.DATA_EXPORTED, "member_id": user_id, "occurred_at": now}
    rows = [{"profile_id": profile_id, **values} for profile_id in profile_ids]
    if rows:
        session.exec(insert(AccessEvent).values(rows))


def record_profile_visits(
    session: Session, *, user_id: UUID, roles: Mapping[UUID, CircleRole], now: datetime
) -> None:
    """Record, once a day, that `user_id` received data of profiles that others own.

    `roles` maps the id of each delivered profile to the user's role in it.
    """
    profile_ids = [profile_id for profile_id, role in roles.items() if role != CircleRole.OWNER]
    _record_visits(session, profile_ids, now, kind=AccessKind.PROFILE_OPENED, member_id=user_id)


def record_provider_visit(
    session: Session, *, profile_id: UUID, provider_id: UUID, now: datetime
) -> None:
    """Record, once a day, that `provider_id` saw the contact data of a booking."""
    kind = AccessKind.BOOKING_OPENED
    _record_visits(session, [profile_id], now, kind=kind, provider_id=provider_id)


def list_access_events(
    session: Session, *conditions: ColumnElement[bool], profile_id: UUID, limit: int
) -> list[AccessEventPublic]:
    """Return the newest `limit` events of `profile_id` that meet `conditions`."""
    is_listed = col(User.deletion_requested_at).is_(None)
    is_named_member = (col(User.id) == AccessEvent.member_id) & is_listed
    rows = session.exec(
        select(AccessEvent, User.display_name, Provider.name)
        .outerjoin(User, is_named_member)
        .outerjoin(Provider, col(Provider.id) == AccessEvent.provider_id)
        .where(AccessEvent.profile_id == profile_id, *conditions)
        .order_by(col(AccessEvent.id).desc())
        .limit(limit)
    )
    return [
        AccessEventPublic(**event.model_dump(), name=member_name or provider_name)
        for event, member_name, provider_name in rows
    ]


def delete_expired_access_events(session: Session, context: AppContext) -> None:
    cutoff = context.adapters.clock.get_now() - RETENTION
    session.exec(delete(AccessEvent).where(col(AccessEvent.occurred_at) <= cutoff))


def _record_visits(
    session: Session, profile_ids: Collection[UUID], now: datetime, **visit: Any
) -> None:
    if not profile_ids:
        return
    # Members are told that the owner sees the day, so the time is not stored.
    day_start = datetime.combine(get_berlin_date(now), time.min, BERLIN)
    missing_ids = _find_unrecorded(session, profile_ids, day_start, visit)

    # In the request's transaction, the insert's foreign keys would take shared locks that
    # deadlock with the exclusive ones that a handler takes later.
    def insert_visits(adapters: Adapters) -> None:
        with open_transaction(adapters) as own_session:
            if "member_id" in visit:
                own_session.get(User, visit["member_id"], with_for_update=True)
            locked_ids = own_session.exec(
                select(CareProfile.id).where(col(CareProfile.id).in_(missing_ids)).with_for_update()
            ).all()
            for profile_id in _find_unrecorded(own_session, locked_ids, day_start, visit):
                record_access_event(own_session, profile_id=profile_id, now=day_start, **visit)

    if missing_ids:
        run_after_commit(session, insert_visits)


def _find_unrecorded(
    session: Session, profile_ids: Collection[UUID], day_start: datetime, visit: dict[str, Any]
) -> list[UUID]:
    """Return those of `profile_ids` that have no event today with the column values `visit`."""
    recorded_ids = session.exec(
        select(AccessEvent.profile_id)
        .filter_by(**visit)
        .where(col(AccessEvent.profile_id).in_(profile_ids), AccessEvent.occurred_at >= day_start)
    ).all()
    return [profile_id for profile_id in profile_ids if profile_id not in recorded_ids]
