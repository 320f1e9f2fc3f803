"""What a withdrawal of the health consent hides, and its deletion."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, delete, func, select

from nahbei.accounts.models import User
from nahbei.assessments.models import Assessment
from nahbei.core.errors import ConflictError
from nahbei.core.tables import TableModel
from nahbei.letters.models import Letter
from nahbei.logbook.models import LogEntry
from nahbei.logbook.privacy import build_health_condition, delete_health_entries
from nahbei.privacy.inventory import match_owned_profile


def count_health_items(session: Session, *, user_id: UUID) -> int:
    conditions = _build_conditions(user_id)
    conditions[LogEntry] = build_health_condition(user_id)
    return sum(
        session.exec(select(func.count()).select_from(model).where(condition)).one()
        for model, condition in conditions.items()
    )


def delete_health_data(session: Session, *, user: User) -> None:
    """Delete what the withdrawal hid. The caller holds the lock on `user`."""
    if user.health_consent_at is not None:
        raise ConflictError("Withdraw the health consent before deleting the health data")
    delete_health_entries(session, user_id=user.id)
    for model, condition in _build_conditions(user.id).items():
        session.exec(delete(model).where(condition))


def _build_conditions(user_id: UUID) -> dict[type[TableModel], ColumnElement[bool]]:
    return {
        Assessment: match_owned_profile(Assessment.profile_id)(user_id),
        Letter: match_owned_profile(Letter.profile_id)(user_id) & col(Letter.has_health_details),
    }
