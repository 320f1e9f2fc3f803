"""Applies a phone's queued mutations in order, each at most once and each with its own result."""

from datetime import datetime, timedelta
from typing import assert_never
from uuid import UUID

from sqlmodel import Session, col, select

from nahbei.accounts.models import User
from nahbei.benefits.tracking import save_tracking
from nahbei.core.errors import AppError, InvalidInputError, NotFoundError
from nahbei.guidance.progress import set_bookmarked, set_step_done
from nahbei.logbook.schemas import EntryDeletion, EntrySave, TaskStateChange
from nahbei.logbook.writes import WriteContext, delete_entry, save_entry, set_task_done
from nahbei.profiles.access import ProfileAccess, list_profile_accesses, require_role
from nahbei.profiles.models import CircleRole
from nahbei.sync.locks import lock_circles
from nahbei.sync.models import MutationReceipt
from nahbei.sync.schemas import (
    ArticleBookmarkChange,
    ArticleStepChange,
    BenefitTrackingChange,
    Mutation,
    MutationResult,
    ProfileChange,
    SyncRequest,
)

MAX_MUTATION_AGE = timedelta(days=3650)


def correct_phone_time(updated_at: datetime, *, sent_at: datetime, now: datetime) -> datetime:
    """Return `updated_at` on the server's clock, and never later than `now`."""
    return now - min(max(sent_at - updated_at, timedelta()), MAX_MUTATION_AGE)


def apply_mutations(
    session: Session, *, user_id: UUID, request: SyncRequest, now: datetime
) -> list[MutationResult]:
    if not request.mutations:
        return []
    changes = (mutation.change for mutation in request.mutations)
    profile_ids = {change.profile_id for change in changes if isinstance(change, ProfileChange)}
    lock_circles(session, user_id=user_id, profile_ids=profile_ids)

    # Read under the locks, so that no role or consent changes until the commit.
    user = session.get_one(User, user_id)
    accesses = {
        access.profile.id: access for access in list_profile_accesses(session, user_id=user_id)
    }
    mutation_ids = [mutation.mutation_id for mutation in request.mutations]
    receipts = _read_receipts(session, user_id=user_id, mutation_ids=mutation_ids)

    for mutation in request.mutations:
        if mutation.mutation_id in receipts:
            continue
        receipt = MutationReceipt(user_id=user_id, mutation_id=mutation.mutation_id)
        updated_at = correct_phone_time(mutation.updated_at, sent_at=request.sent_at, now=now)
        try:
            _apply_mutation(session, mutation, user, accesses, updated_at=updated_at, now=now)
        except AppError as error:
            receipt.error_code = error.code
        receipts[mutation.mutation_id] = receipt
        session.add(receipt)
        session.flush()
    return [MutationResult.model_validate(receipts[mutation_id]) for mutation_id in mutation_ids]


def _read_receipts(
    session: Session, *, user_id: UUID, mutation_ids: list[UUID]
) -> dict[UUID, MutationReceipt]:
    statement = select(MutationReceipt).where(
        MutationReceipt.user_id == user_id, col(MutationReceipt.mutation_id).in_(mutation_ids)
    )
    return {receipt.mutation_id: receipt for receipt in session.exec(statement)}


def _apply_mutation(
    session: Session,
    mutation: Mutation,
    user: User,
    accesses: dict[UUID, ProfileAccess],
    *,
    updated_at: datetime,
    now: datetime,
) -> None:
    """Every function called here raises its refusal before it writes, so nothing rolls back."""
    match change := mutation.change:
        case None:
            raise InvalidInputError({"change": "invalid"})
        case ArticleStepChange():
            set_step_done(
                session,
                user_id=user.id,
                article_id=change.article_id,
                step_id=change.step_id,
                is_done=change.is_done,
                now=updated_at,
            )
        case ArticleBookmarkChange():
            set_bookmarked(
                session, user_id=user.id, article_id=change.article_id, bookmarked=change.bookmarked
            )
        case _:
            if change.profile_id not in accesses:
                raise NotFoundError("profile", change.profile_id)
            access = accesses[change.profile_id]
            require_role(access, CircleRole.EDITOR)
            has_consent = user.health_consent_at is not None
            context = WriteContext(
                access, user.id, has_consent, mutation.mutation_id, updated_at, now
            )
            _apply_profile_change(session, change, context)


def _apply_profile_change(session: Session, change: ProfileChange, context: WriteContext) -> None:
    match change:
        case EntrySave():
            save_entry(session, change=change, context=context)
        case EntryDeletion():
            delete_entry(session, change=change, context=context)
        case TaskStateChange():
            set_task_done(session, change=change, context=context)
        case BenefitTrackingChange():
            save_tracking(
                session,
                profile_id=change.profile_id,
                benefit_code=change.benefit_code,
                value=change.value,
            )
        case _:
            assert_never(change)
