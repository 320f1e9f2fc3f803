from fastapi import APIRouter

from nahbei.accounts.dependencies import CurrentUser
from nahbei.core.dependencies import DatabaseSession, Now
from nahbei.guidance import progress, service
from nahbei.guidance.schemas import (
    ArticleProgressPublic,
    ArticlePublic,
    GlossaryTermPublic,
    HelpLinePublic,
)

router = APIRouter(tags=["guidance"])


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
