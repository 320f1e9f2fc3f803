"""Loads, reads and checks the content table `checklist_template`."""

from datetime import date

from pydantic import ValidationError
from sqlmodel import Session, select

from nahbei.benefits.placeholders import list_known_placeholders, list_text_problems
from nahbei.core.content import CONTENT_DIRECTORY, read_content_file, store_content_rows
from nahbei.legal_parameters.reviews import list_review_problems
from nahbei.providers.checklist_models import ChecklistTemplate
from nahbei.providers.checklist_schemas import ChecklistTemplatePublic
from nahbei.providers.models import ProviderCategory

TEMPLATES_PATH = CONTENT_DIRECTORY / "providers" / "checklists.yaml"


def load_checklist_templates(session: Session, *, overwrite: bool) -> int:
    rows = [
        ChecklistTemplate(
            category=template.category,
            definition=template.model_dump(mode="json", by_alias=False, exclude={"category"}),
        )
        for template in read_content_file(TEMPLATES_PATH, list[ChecklistTemplatePublic])
    ]
    return store_content_rows(session, rows, key_fields=("category",), overwrite=overwrite)


def list_valid_templates(session: Session) -> list[ChecklistTemplatePublic]:
    """Leave out a malformed row, so that it cannot hide the others. The content check names it."""
    templates = []
    for row in session.exec(select(ChecklistTemplate)):
        try:
            fields = {**row.definition, "category": row.category}
            templates.append(ChecklistTemplatePublic.model_validate(fields))
        except (TypeError, ValidationError):
            continue
    return templates


def check_checklist_templates(session: Session, today: date) -> list[str]:
    templates = {template.category: template for template in list_valid_templates(session)}
    known_placeholders = list_known_placeholders(session)
    return [
        f"checklist_template '{category}': {problem}"
        for category in ProviderCategory
        for problem in list_template_problems(templates.get(category), known_placeholders, today)
    ]


def list_template_problems(
    template: ChecklistTemplatePublic | None, known_placeholders: set[str], today: date
) -> list[str]:
    if template is None:
        return ["the row is missing or malformed"]
    texts = [text for right in template.rights for text in (right.text.de, right.text.en)]
    problems = list_text_problems(texts, known_placeholders=known_placeholders)
    if len({question.code for question in template.questions}) < len(template.questions):
        problems.append("two questions have the same code")
    return problems + list_review_problems(template.reviewed_on, today=today)
