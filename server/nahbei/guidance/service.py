"""Reads the library. A row that a content editor has broken is left out, and the rest is served."""

import logging
from collections.abc import Iterable
from datetime import datetime
from typing import TypeVar

from pydantic import ValidationError
from sqlmodel import Session, col, select

from nahbei.core.schemas import ApiModel
from nahbei.core.tables import TableModel
from nahbei.guidance.models import Article, GlossaryTerm, HelpLine
from nahbei.guidance.schemas import ArticlePublic, GlossaryTermPublic, HelpLinePublic

logger = logging.getLogger(__name__)

Schema = TypeVar("Schema", bound=ApiModel)


def parse_valid_rows(rows: Iterable[TableModel], schema: type[Schema]) -> list[Schema]:
    parsed_rows = []
    for row in rows:
        try:
            parsed_rows.append(schema.model_validate(row))
        except ValidationError:
            logger.warning("Skipped a malformed %s; run `nahbei check-content`", type(row).__name__)
    return parsed_rows


def list_published_articles(session: Session, *, now: datetime) -> list[ArticlePublic]:
    statement = (
        select(Article)
        .where(col(Article.published_at) <= now)
        .order_by(col(Article.position), col(Article.slug))
    )
    return parse_valid_rows(session.exec(statement), ArticlePublic)


def list_glossary_terms(session: Session) -> list[GlossaryTermPublic]:
    statement = select(GlossaryTerm).order_by(col(GlossaryTerm.code))
    return parse_valid_rows(session.exec(statement), GlossaryTermPublic)


def list_help_lines(session: Session) -> list[HelpLinePublic]:
    statement = select(HelpLine).order_by(col(HelpLine.position))
    return parse_valid_rows(session.exec(statement), HelpLinePublic)
