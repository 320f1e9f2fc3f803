"""A user's data as one JSON file, and the mailed link to it."""

from collections import Counter
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from fastapi import Response
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlmodel import Session, col, delete, func, select

from nahbei.accounts.errors import EmailNotVerifiedError
from nahbei.accounts.models import User
from nahbei.accounts.service import send_notice
from nahbei.core.adapters import AppContext
from nahbei.core.clock import get_berlin_date
from nahbei.core.settings import Settings
from nahbei.core.tokens import generate_token, hash_token
from nahbei.privacy.history import record_export
from nahbei.privacy.inventory import EXPORTED_TABLES, PersonalTable
from nahbei.privacy.models import ExportLink
from nahbei.privacy.schemas import CategoryCount, DataCategory
from nahbei.profiles.access import list_profile_accesses

FORMAT_VERSION = 1
EXPORT_LIMIT = "10 per hour"
LINK_LIFETIME = timedelta(hours=24)


def create_export_response(session: Session, *, user: User, context: AppContext) -> Response:
    """Return the file of `user`, whom the caller has locked, and record that in each circle."""
    context.adapters.rate_limiter.enforce(EXPORT_LIMIT, action="export", subject=user.id)
    now = context.adapters.clock.get_now()
    content = build_export(session, user_id=user.id, now=now)
    profile_ids = [access.profile.id for access in list_profile_accesses(session, user_id=user.id)]
    record_export(session, user_id=user.id, profile_ids=profile_ids, now=now)
    disposition = f'attachment; filename="nahbei-{get_berlin_date(now)}.json"'
    headers = {"Content-Disposition": disposition}
    return Response(content, media_type="application/json", headers=headers)


def build_export(session: Session, *, user_id: UUID, now: datetime) -> bytes:
    sections = {table.name: _read_rows(session, table, user_id) for table in EXPORTED_TABLES}
    return to_json({"formatVersion": FORMAT_VERSION, "exportedAt": now, **sections}, indent=2)


def count_rows_by_category(session: Session, *, user_id: UUID) -> list[CategoryCount]:
    """Count what the export of `user_id` would hold."""
    counts: Counter[DataCategory] = Counter()
    for table in EXPORTED_TABLES:
        if table.category is not None:
            statement = select(func.count()).select_from(table.model)
            condition = table.build_condition(user_id)
            counts[table.category] += session.exec(statement.where(condition)).one()
    return [CategoryCount(category=category, count=counts[category]) for category in DataCategory]


def send_export_link(session: Session, *, user: User, now: datetime, settings: Settings) -> None:
    """Mail a link, which replaces the previous one. A file would put health data in a mailbox."""
    if user.email_verified_at is None:
        raise EmailNotVerifiedError
    token = generate_token()
    session.merge(
        ExportLink(user_id=user.id, token_hash=hash_token(token), expires_at=now + LINK_LIFETIME)
    )
    url = settings.build_public_url(f"/export/{token}")
    send_notice(session, user=user, template="privacy/export_link", now=now, url=url)


def find_link_user(session: Session, *, token: str, now: datetime) -> User | None:
    return session.exec(
        select(User)
        .join(ExportLink)
        .where(
            ExportLink.token_hash == hash_token(token),
            ExportLink.expires_at > now,
            col(User.deletion_requested_at).is_(None),
        )
    ).first()


def delete_expired_export_links(session: Session, context: AppContext) -> None:
    now = context.adapters.clock.get_now()
    session.exec(delete(ExportLink).where(col(ExportLink.expires_at) <= now))


def _read_rows(session: Session, table: PersonalTable, user_id: UUID) -> list[dict[str, Any]]:
    columns = {
        name: column
        for name, column in sa.inspect(table.model, raiseerr=True).columns.items()
        if name not in table.omitted_columns
    }
    labels = [column.label(to_camel(name)) for name, column in {**columns, **table.lookups}.items()]
    result = session.connection().execute(sa.select(*labels).where(table.build_condition(user_id)))
    keys = [str(key) for key in result.keys()]  # noqa: SIM118 - a Result is no dict
    return [dict(zip(keys, row, strict=True)) for row in result]
