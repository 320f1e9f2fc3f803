from sqlmodel import Session

from nahbei.core.content import CONTENT_DIRECTORY, read_content_file, store_content_rows
from nahbei.guidance.models import Article, GlossaryTerm, HelpLine
from nahbei.guidance.schemas import ArticleContent, GlossaryTermPublic, HelpLinePublic


def load_articles(session: Session, *, overwrite: bool) -> int:
    rows = [
        Article(**read_content_file(path, ArticleContent).model_dump(by_alias=False))
        for path in sorted((CONTENT_DIRECTORY / "articles").glob("*.yaml"))
    ]
    return store_content_rows(session, rows, key_fields=("slug",), overwrite=overwrite)


def load_glossary(session: Session, *, overwrite: bool) -> int:
    path = CONTENT_DIRECTORY / "guidance" / "glossary.yaml"
    terms = read_content_file(path, list[GlossaryTermPublic])
    rows = [GlossaryTerm(**term.model_dump(by_alias=False)) for term in terms]
    return store_content_rows(session, rows, key_fields=("code",), overwrite=overwrite)


def load_help_lines(session: Session, *, overwrite: bool) -> int:
    path = CONTENT_DIRECTORY / "guidance" / "help_lines.yaml"
    lines = read_content_file(path, list[HelpLinePublic])
    rows = [HelpLine(**line.model_dump(by_alias=False)) for line in lines]
    return store_content_rows(session, rows, key_fields=("code",), overwrite=overwrite)
