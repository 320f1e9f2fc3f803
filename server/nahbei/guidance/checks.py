"""What `nahbei check-content` reports about articles, the glossary and the help lines."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import date

from pydantic import ValidationError
from sqlmodel import Session, col, select

from nahbei.benefits.catalogue import read_catalogue
from nahbei.benefits.placeholders import (
    PLACEHOLDER_PATTERN,
    list_known_placeholders,
    list_text_problems,
)
from nahbei.core.schemas import ApiModel, Language
from nahbei.guidance import service
from nahbei.guidance.figures import list_known_figures
from nahbei.guidance.models import Article, GlossaryTerm, HelpLine
from nahbei.guidance.schemas import (
    ArticleActionKind,
    ArticlePublic,
    GlossaryTermPublic,
    HelpLinePublic,
)
from nahbei.legal_parameters.reviews import list_review_problems
from nahbei.letters.models import LetterType
from nahbei.providers.models import ProviderCategory

MIN_WORD_COUNT, MAX_WORD_COUNT = 300, 600
MIN_STEP_COUNT, MAX_STEP_COUNT = 4, 8
EMERGENCY_LINK = "tel:112"

LINK_TARGET_PATTERN = re.compile(r"\]\(([^)]*)\)")
UNSUPPORTED_MARKUP_PATTERN = re.compile(r"</?[a-zA-Z!]|!\[|^\||^```", re.MULTILINE)
LITERAL_POINTS_PATTERN = re.compile(r"\d\s(?:Punkt|points)")
WORD_PATTERN = re.compile(r"\S*\w\S*")


@dataclass(frozen=True)
class KnownReferences:
    placeholders: set[str]
    link_targets: set[str]
    # None stands for an action without a code.
    action_codes: Mapping[ArticleActionKind, set[str | None]]


def read_known_references(session: Session) -> KnownReferences:
    slugs = session.exec(select(Article.slug).where(col(Article.published_at).is_not(None)))
    phone_numbers = (line.phone_number for line in service.list_help_lines(session))
    return KnownReferences(
        placeholders=list_known_placeholders(session) | list_known_figures(session),
        link_targets={
            EMERGENCY_LINK,
            *(f"article:{slug}" for slug in slugs),
            *(f"glossary:{term.code}" for term in service.list_glossary_terms(session)),
            *(f"tel:{phone_number.replace(' ', '')}" for phone_number in phone_numbers),
        },
        action_codes={
            ArticleActionKind.ASSESSMENT: {None},
            ArticleActionKind.LETTER: set(session.exec(select(LetterType.code))),
            ArticleActionKind.BENEFIT: {row.code for row in read_catalogue(session).benefits},
            ArticleActionKind.PROVIDERS: {None, *ProviderCategory},
        },
    )


def find_body_problems(body: str, known: KnownReferences) -> Iterator[str]:
    word_count = len(WORD_PATTERN.findall(body))
    if not MIN_WORD_COUNT <= word_count <= MAX_WORD_COUNT:
        yield f"has {word_count} words, expected {MIN_WORD_COUNT} to {MAX_WORD_COUNT}"
    if UNSUPPORTED_MARKUP_PATTERN.search(body):
        yield "contains HTML, an image, a table or code, which the app does not show"
    if LITERAL_POINTS_PATTERN.search(body):
        yield "contains a number of points; use a placeholder"
    for target in LINK_TARGET_PATTERN.findall(body):
        if target not in known.link_targets and not target.startswith("https://"):
            yield f"links to the unknown target '{target}'"


def find_translation_problems(article: ArticlePublic) -> Iterator[str]:
    body = article.body_markdown
    texts = [article.title, article.summary, body, *(step.text for step in article.steps)]
    if any(text.de == text.en for text in texts):
        yield "a text is the same in de and en"
    for name, pattern in (("placeholders", PLACEHOLDER_PATTERN), ("links", LINK_TARGET_PATTERN)):
        if set(pattern.findall(body.de)) != set(pattern.findall(body.en)):
            yield f"the de and en bodies have different {name}"


def find_article_problems(article: ArticlePublic, known: KnownReferences) -> Iterator[str]:
    for language in Language:
        for problem in find_body_problems(article.body_markdown.get_text(language), known):
            yield f"the {language} body {problem}"
    yield from find_translation_problems(article)

    fillable_texts = [article.body_markdown, *(step.text for step in article.steps)]
    yield from list_text_problems(
        (text.get_text(language) for text in fillable_texts for language in Language),
        known_placeholders=known.placeholders,
    )
    if PLACEHOLDER_PATTERN.search(f"{article.title} {article.summary}"):
        yield "placeholders are not filled in the title or the summary"

    if not MIN_STEP_COUNT <= len(article.steps) <= MAX_STEP_COUNT:
        yield f"has {len(article.steps)} steps, expected {MIN_STEP_COUNT} to {MAX_STEP_COUNT}"
    if not article.sources:
        yield "has no source"
    if article.action and article.action.code not in known.action_codes[article.action.kind]:
        yield f"the {article.action.kind} action has the unknown code '{article.action.code}'"


def find_term_problems(term: GlossaryTermPublic, known: KnownReferences) -> Iterator[str]:
    definitions = [term.definition.de, term.definition.en]
    yield from list_text_problems(definitions, known_placeholders=known.placeholders)
    if term.article_slug and f"article:{term.article_slug}" not in known.link_targets:
        yield f"links to the unknown article '{term.article_slug}'"


def find_row_problems(
    row: object, schema: type[ApiModel], known: KnownReferences, today: date
) -> Iterator[str]:
    try:
        content = schema.model_validate(row)
    except ValidationError as error:
        for detail in error.errors():
            yield f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        return
    if isinstance(content, ArticlePublic):
        yield from find_article_problems(content, known)
    elif isinstance(content, GlossaryTermPublic):
        yield from find_term_problems(content, known)
    else:
        return
    yield from list_review_problems(content.reviewed_on, today=today)


def check_guidance(session: Session, today: date) -> list[str]:
    known = read_known_references(session)
    articles = session.exec(select(Article)).all()
    terms = session.exec(select(GlossaryTerm)).all()
    help_lines = session.exec(select(HelpLine)).all()
    named_rows: list[tuple[str, object, type[ApiModel]]] = [
        *((f"article '{row.slug}'", row, ArticlePublic) for row in articles),
        *((f"glossary_term '{row.code}'", row, GlossaryTermPublic) for row in terms),
        *((f"help_line '{row.code}'", row, HelpLinePublic) for row in help_lines),
    ]
    return [
        f"{name}: {problem}"
        for name, row, schema in named_rows
        for problem in find_row_problems(row, schema, known, today)
    ]
