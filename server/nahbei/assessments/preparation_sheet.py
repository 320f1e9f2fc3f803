"""The user's answers and examples in the assessor's order. It is German, for the assessor."""

from datetime import date

from reportlab.platypus import Flowable

from nahbei.assessments.instrument_schemas import (
    AssessmentInstrument,
    AssessmentModulePublic,
    ChoiceCriterion,
    Criterion,
)
from nahbei.assessments.schemas import AssessmentAnswers, EstimateContent, Frequency
from nahbei.core.formatting import format_date
from nahbei.pdf.blocks import CAPTION, create_heading, create_paragraph, create_table
from nahbei.pdf.report import render_report

# Worded without "wir" or "ich", because a family or the person in care hands the sheet over.
INTRODUCTION = (
    "So sieht ein gewöhnlicher Tag aus. Die Angaben folgen der Reihenfolge des Gutachtens. "
    "Sie sind eine eigene Einschätzung und ersetzen die Begutachtung nicht."
)
NO_NEED = "Kein Hilfebedarf"
TABLE_HEADER = ("Nr.", "Kriterium", "Eigene Einschätzung", "Beispiel aus dem Alltag")
COLUMN_WIDTHS = (1, 5.2, 4.2, 5)


def _describe_frequency(frequency: Frequency) -> str:
    counts = {
        "am Tag": frequency.get("perDay"),
        "in der Woche": frequency.get("perWeek"),
        "im Monat": frequency.get("perMonth"),
    }
    parts = [f"{count}-mal {period}" for period, count in counts.items() if count]
    return ", ".join(parts)


def _describe_need(criterion: Criterion, answers: AssessmentAnswers) -> str | None:
    """Return the answer in the report's wording, or None if no help is needed."""
    if isinstance(criterion, ChoiceCriterion) and criterion.condition:
        condition_answer = answers.conditions.get(criterion.condition)
        if condition_answer is not True:
            return None if condition_answer is False else "unklar"

    answer = answers.criteria.get(criterion.number)
    if isinstance(criterion, ChoiceCriterion) and isinstance(answer, int):
        return criterion.options[answer].official_label if answer else None
    if isinstance(answer, dict):
        return _describe_frequency(answer) or None
    if answer in ("pending_frequency", "unknown_frequency"):
        return "Hilfe nötig, Umfang unklar"
    return "unklar"


def _create_module_blocks(
    module: AssessmentModulePublic, estimate: EstimateContent
) -> list[Flowable]:
    """Tabulate what needs talking about, and name the other criteria by number."""
    rows = []
    other_numbers = []
    for criterion in module.criteria:
        need = _describe_need(criterion, estimate.answers)
        note = estimate.notes.get(criterion.number, "")
        if need or note:
            rows.append((criterion.number, criterion.official_label, need or NO_NEED, note))
        else:
            other_numbers.append(criterion.number)
    rows += [
        ("", condition.official_label, "trifft zu", "")
        for condition in module.conditions
        if estimate.answers.conditions.get(condition.code) is True
    ]

    blocks: list[Flowable] = [create_heading(f"Modul {module.number}: {module.official_label}")]
    if module_note := estimate.notes.get(str(module.number)):
        blocks.append(create_paragraph(module_note))
    if rows:
        blocks.append(create_table(rows, column_widths=COLUMN_WIDTHS, header=TABLE_HEADER))
    if other_numbers:
        blocks.append(create_paragraph(f"{NO_NEED}: {', '.join(other_numbers)}", CAPTION))
    return blocks


def render_preparation_sheet(
    instrument: AssessmentInstrument, estimate: EstimateContent, *, name: str, today: date
) -> bytes:
    module_blocks = [
        block for module in instrument.modules for block in _create_module_blocks(module, estimate)
    ]
    return render_report(
        title="Angaben zur Begutachtung",
        subtitle=f"{name} · Stand {format_date(today)}",
        flowables=[create_paragraph(INTRODUCTION), *module_blocks],
    )
