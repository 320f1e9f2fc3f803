from datetime import datetime
from http import HTTPStatus

from fastapi import APIRouter, Response
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import Session, col, func, or_, select

from nahbei.core.dependencies import Context, DatabaseSession, Now
from nahbei.core.jobs import Job
from nahbei.core.routing import TransactionRoute
from nahbei.core.schemas import ApiModel
from nahbei.core.settings import Operator

router = APIRouter(tags=["operations"], route_class=TransactionRoute)


class JobBacklog(ApiModel):
    """The jobs that are due, running or waiting for a retry."""

    job_count: int
    oldest_created_at: datetime | None


class Health(ApiModel):
    is_database_reachable: bool
    job_backlog: JobBacklog | None


@router.get("/health", responses={HTTPStatus.SERVICE_UNAVAILABLE.value: {"model": Health}})
def get_health(session: DatabaseSession, now: Now, response: Response) -> Health:
    try:
        return Health(is_database_reachable=True, job_backlog=get_job_backlog(session, now=now))
    except SQLAlchemyError:
        session.rollback()
        response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
        return Health(is_database_reachable=False, job_backlog=None)


@router.get("/operator")
async def get_operator(context: Context) -> Operator:
    """Return the details for the imprint, the privacy notice and the accessibility statement."""
    return context.settings.operator


def get_job_backlog(session: Session, *, now: datetime) -> JobBacklog:
    job_count, oldest_created_at = session.exec(
        select(func.count(), func.min(Job.created_at)).where(
            or_(col(Job.run_at) <= now, col(Job.attempt_count) > 0)
        )
    ).one()
    return JobBacklog(job_count=job_count, oldest_created_at=oldest_created_at)
