"""The family's answers and examples in the assessor's order. It is German, for the assessor."""

from datetime import date

from reportlab.platypus import Flowable

from nahbei.assessments.instrument_schemas import (
    AssessmentInstrument,
    AssessmentModulePublic,
    ChoiceCriterion,
    Criterion,
)
from nahbei.assessments.schemas import AssessmentAnswers, EstimateContent, Frequency
from nahbei.pdf.blocks import create_heading, create_paragraph, create_table
from nahbei.pdf.report import render_report

INTRODUCTION = (
    "So erleben wir einen gewöhnlichen Tag. Die Angaben folgen der Reihenfolge des Gutachtens. "
    "Sie sind unsere eigene Einschätzung und ersetzen die Begutachtung nicht."
)
TABLE_HEADER = ("Nr.", "Kriterium", "Unsere Einschätzung", "Beispiel aus dem Alltag")
COLUMN_WIDTHS = (1, 5, 3.6, 5.4)


def _describe_frequency(frequency: Frequency) -> str:
    counts = {
        "am Tag": frequency.get("perDay"),
        "in der Woche": frequency.get("perWeek"),
        "im Monat": frequency.get("perMonth"),
    }
    parts = [f"{count}-mal {period}" for period, count in counts.items() if count]
    return ", ".join(parts) or "entfällt oder selbständig"


def _describe_answer(criterion: Criterion, answers: AssessmentAnswers) -> str:
    answer = answers.criteria.get(criterion.number)
    if isinstance(criterion, ChoiceCriterion):
        condition_answer = (
            answers.conditions.get(criterion.condition) if criterion.condition else True
        )
        if condition_answer is not True:
            return "trifft nicht zu" if condition_answer is False else "unklar"
        if isinstance(answer, int):
            return criterion.options[answer].official_label
    if isinstance(answer, dict):
        return _describe_frequency(answer)
    if answer in ("pending_frequency", "unknown_frequency"):
        return "Hilfe nötig, Umfang unklar"
    return "unklar"


def _create_module_blocks(
    module: AssessmentModulePublic, estimate: EstimateContent
) -> list[Flowable]:
    blocks: list[Flowable] = [create_heading(f"Modul {module.number}: {module.official_label}")]
    if module_note := estimate.notes.get(str(module.number)):
        blocks.append(create_paragraph(module_note))
    rows = [
        (
            criterion.number,
            criterion.official_label,
            _describe_answer(criterion, estimate.answers),
            estimate.notes.get(criterion.number, ""),
        )
        for criterion in module.criteria
    ]
    rows += [
        ("", condition.official_label, "trifft zu", "")
        for condition in module.conditions
        if estimate.answers.conditions.get(condition.code) is True
    ]
    return [*blocks, create_table(rows, column_widths=COLUMN_WIDTHS, header=TABLE_HEADER)]


def render_preparation_sheet(
    instrument: AssessmentInstrument, estimate: EstimateContent, *, name: str, today: date
) -> bytes:
    module_blocks = [
        block for module in instrument.modules for block in _create_module_blocks(module, estimate)
    ]
    return render_report(
        title="Unsere Angaben zur Begutachtung",
        subtitle=f"{name} · Stand {today:%d.%m.%Y}",
        flowables=[create_paragraph(INTRODUCTION), *module_blocks],
    )
