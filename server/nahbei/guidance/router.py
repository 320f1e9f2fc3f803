from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from nahbei.accounts.dependencies import CurrentUser
from nahbei.core.dependencies import DatabaseSession, Now
from nahbei.core.routing import TransactionRoute
from nahbei.guidance import progress, service
from nahbei.guidance.schemas import (
    ArticleProgressPublic,
    ArticlePublic,
    BookmarkUpdate,
    GlossaryTermPublic,
    HelpLinePublic,
    StepId,
    StepUpdate,
)

router = APIRouter(tags=["guidance"], route_class=TransactionRoute)


@router.get("/articles")
def list_articles(session: DatabaseSession, now: Now) -> list[ArticlePublic]:
    """List all published articles in full, so that the phone can read and search offline."""
    return service.list_published_articles(session, now=now)


@router.get("/glossary-terms")
def list_glossary_terms(session: DatabaseSession) -> list[GlossaryTermPublic]:
    return service.list_glossary_terms(session)


@router.get("/help-lines")
def list_help_lines(session: DatabaseSession) -> list[HelpLinePublic]:
    return service.list_help_lines(session)


@router.get("/article-progress")
def list_article_progress(
    user: CurrentUser, session: DatabaseSession
) -> list[ArticleProgressPublic]:
    rows = progress.list_article_progress(session, user_id=user.id)
    return [ArticleProgressPublic.model_validate(row) for row in rows]


@router.put("/article-progress/{article_id}/steps/{step_id}", status_code=HTTPStatus.NO_CONTENT)
def set_article_step(
    article_id: UUID,
    step_id: StepId,
    body: StepUpdate,
    user: CurrentUser,
    session: DatabaseSession,
    now: Now,
) -> None:
    progress.set_step_done(
        session,
        user_id=user.id,
        article_id=article_id,
        step_id=step_id,
        is_done=body.is_done,
        now=now,
    )


@router.put("/article-progress/{article_id}/bookmark", status_code=HTTPStatus.NO_CONTENT)
def set_article_bookmark(
    article_id: UUID, body: BookmarkUpdate, user: CurrentUser, session: DatabaseSession
) -> None:
    progress.set_bookmarked(
        session, user_id=user.id, article_id=article_id, bookmarked=body.bookmarked
    )
