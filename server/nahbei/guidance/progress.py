"""Step ticks and bookmarks. Each write sets an absolute value, so a repeat changes nothing."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, select

from nahbei.accounts.service import lock_user
from nahbei.core.errors import NotFoundError
from nahbei.guidance.models import Article, ArticleProgress


def list_article_progress(session: Session, *, user_id: UUID) -> Sequence[ArticleProgress]:
    return session.exec(select(ArticleProgress).where(ArticleProgress.user_id == user_id)).all()


def lock_progress(session: Session, *, user_id: UUID, article_id: UUID) -> ArticleProgress:
    """Return the progress row, creating it if needed. The user's lock orders parallel writes."""
    if session.exec(select(Article.id).where(Article.id == article_id)).first() is None:
        raise NotFoundError("article", article_id)
    lock_user(session, user_id=user_id)
    progress = session.get(ArticleProgress, (user_id, article_id))
    if progress is None:
        progress = ArticleProgress(user_id=user_id, article_id=article_id)
        session.add(progress)
    return progress


def set_step_done(
    session: Session, *, user_id: UUID, article_id: UUID, step_id: int, is_done: bool, now: datetime
) -> ArticleProgress:
    """Tick or untick one step.

    `step_id` is not compared with the article: an offline phone may tick a step that an editor
    has removed since, and the app ignores such ids.
    """
    progress = lock_progress(session, user_id=user_id, article_id=article_id)
    other_step_ids = set(progress.steps_done) - {step_id}
    progress.steps_done = sorted(other_step_ids | {step_id} if is_done else other_step_ids)
    progress.steps_changed_at = now
    return progress


def set_bookmarked(
    session: Session, *, user_id: UUID, article_id: UUID, bookmarked: bool
) -> ArticleProgress:
    progress = lock_progress(session, user_id=user_id, article_id=article_id)
    progress.bookmarked = bookmarked
    return progress
