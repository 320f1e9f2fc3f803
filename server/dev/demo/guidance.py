from sqlmodel import Session, select

from dev.demo.family import DemoFamily
from nahbei.guidance.models import Article
from nahbei.guidance.progress import set_bookmarked, set_step_done


def create_demo_data(session: Session, family: DemoFamily) -> None:
    """Anna has started on one article and bookmarked two."""
    article_ids = dict(session.exec(select(Article.slug, Article.id)).all())
    user_id = family.anna.id
    for step_id in (1, 2):
        set_step_done(
            session,
            user_id=user_id,
            article_id=article_ids["reading-the-notice"],
            step_id=step_id,
            is_done=True,
            now=family.now,
        )
    for slug in ("objecting", "drinking-enough"):
        set_bookmarked(session, user_id=user_id, article_id=article_ids[slug], bookmarked=True)
