import pytest
from sqlmodel import select

from nahbei.guidance.models import Article


@pytest.fixture
def get_article(session):
    return lambda slug: session.exec(select(Article).where(Article.slug == slug)).one()


@pytest.fixture
def edit_article(session, get_article):
    def edit(slug, **fields):
        get_article(slug).sqlmodel_update(fields)
        session.commit()

    return edit
