"""Background work. A job is a row, written in the transaction that causes it."""

import logging
from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import Field, Session, col, delete, select, update

from nahbei.core.adapters import Adapters, AppContext
from nahbei.core.columns import EncryptedJson, Timestamp
from nahbei.core.database import open_transaction, run_after_commit
from nahbei.core.tables import TableModel, create_id_field

logger = logging.getLogger(__name__)

# A claimed job becomes due again after this time, which covers a killed worker and a restart
# of the database. A job that runs longer is not claimed twice, because its row stays locked.
LEASE_DURATION = timedelta(minutes=1)
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
# For a job that holds an address. Shorter than the delay of an account's purge, which it must
# not outlive.
MESSAGE_RETRY_PERIOD = timedelta(days=7)

JobPayload = dict[str, Any]
JobHandler = Callable[[Session, AppContext, JobPayload], None]
ScheduledTask = Callable[[Session, AppContext], None]


class Job(TableModel, table=True):
    """Work that is still to be done. The row is deleted when its handler succeeds."""

    id: UUID = create_id_field()
    kind: str = Field(max_length=64)
    payload: JobPayload = Field(sa_type=EncryptedJson)
    attempt_count: int = 0
    run_at: datetime = Field(sa_type=Timestamp, index=True)
    # A job that still fails at this instant is dropped. NULL retries until it succeeds.
    retry_until: datetime | None = Field(default=None, sa_type=Timestamp)
    created_at: datetime = Field(sa_type=Timestamp)


@dataclass(frozen=True)
class ClaimedJob:
    id: UUID
    kind: str
    attempt: int


def enqueue_job(
    session: Session,
    *,
    kind: str,
    payload: JobPayload,
    now: datetime,
    run_at: datetime | None = None,
    retry_period: timedelta | None = None,
) -> None:
    """Have the handler of `kind` run at least once with the JSON object `payload`."""
    run_at = run_at or now
    retry_until = run_at + retry_period if retry_period else None
    session.add(
        Job(kind=kind, payload=payload, run_at=run_at, retry_until=retry_until, created_at=now)
    )
    run_after_commit(session, lambda adapters: adapters.job_notifier.notify())


def run_due_jobs(context: AppContext, handlers: Mapping[str, JobHandler]) -> None:
    """Run jobs until none is due. Several runners may do this at the same time."""
    while job := _claim_next_job(context.adapters):
        try:
            with open_transaction(context.adapters) as session:
                payload = session.get_one(Job, job.id, with_for_update=True).payload
                handlers[job.kind](session, context, payload)
                session.exec(delete(Job).where(col(Job.id) == job.id))
        except Exception:
            logger.exception("Job %s (%s) failed in attempt %d", job.id, job.kind, job.attempt)
            _schedule_retry(context.adapters, job)


def run_scheduled_tasks(context: AppContext, tasks: Iterable[ScheduledTask]) -> None:
    """Run each of `tasks` in its own transaction, so that one failure stops no other."""
    for task in tasks:
        try:
            with open_transaction(context.adapters) as session:
                task(session, context)
        except Exception:
            logger.exception("Scheduled task %s failed", task.__name__)


def _claim_next_job(adapters: Adapters) -> ClaimedJob | None:
    now = adapters.clock.get_now()
    with open_transaction(adapters) as session:
        row = session.exec(
            select(Job.id, Job.kind, Job.attempt_count)
            .where(Job.run_at <= now)
            .order_by(col(Job.run_at))
            .limit(1)
            .with_for_update(skip_locked=True)
        ).first()
        if row is None:
            return None
        job_id, kind, attempt_count = row
        job = ClaimedJob(id=job_id, kind=kind, attempt=attempt_count + 1)
        session.exec(
            update(Job)
            .where(col(Job.id) == job.id)
            .values(attempt_count=job.attempt, run_at=now + LEASE_DURATION)
        )
        return job


def _schedule_retry(adapters: Adapters, job: ClaimedJob) -> None:
    backoff_factor = min(2 ** (job.attempt - 1), MAX_RETRY_DELAY // FIRST_RETRY_DELAY)
    run_at = adapters.clock.get_now() + FIRST_RETRY_DELAY * backoff_factor
    is_job = col(Job.id) == job.id
    with open_transaction(adapters) as session:
        if session.exec(delete(Job).where(is_job, col(Job.retry_until) < run_at)).rowcount:
            logger.error("Job %s (%s) is dropped after %d attempts", job.id, job.kind, job.attempt)
        else:
            session.exec(update(Job).where(is_job).values(run_at=run_at))
