"""Loads, reads and checks the instrument's content tables."""

from collections import defaultdict
from datetime import date
from itertools import pairwise

from pydantic import ValidationError
from sqlmodel import Session, col, select

from nahbei.assessments.instrument_schemas import (
    AssessmentInstrument,
    AssessmentModulePublic,
    FrequencyCriterion,
    RuleSetPublic,
)
from nahbei.assessments.models import AssessmentCriterion, AssessmentModule, AssessmentRuleSet
from nahbei.benefits.placeholders import list_known_placeholders, list_text_problems
from nahbei.core.content import CONTENT_DIRECTORY, read_content_file, store_content_rows

INSTRUMENT_DIRECTORY = CONTENT_DIRECTORY / "assessment"


def load_instrument(session: Session, *, overwrite: bool) -> int:
    rule_sets = read_content_file(INSTRUMENT_DIRECTORY / "rule_sets.yaml", list[RuleSetPublic])
    modules = [
        read_content_file(path, AssessmentModulePublic)
        for path in sorted((INSTRUMENT_DIRECTORY / "modules").glob("*.yaml"))
    ]
    rule_set_rows = [
        AssessmentRuleSet(**rule_set.model_dump(by_alias=False)) for rule_set in rule_sets
    ]
    module_rows = [
        AssessmentModule(
            number=module.number, definition=module.model_dump(exclude={"number", "criteria"})
        )
        for module in modules
    ]
    criterion_rows = [
        AssessmentCriterion(
            number=criterion.number, definition=criterion.model_dump(exclude={"number"})
        )
        for module in modules
        for criterion in module.criteria
    ]
    return (
        store_content_rows(session, rule_set_rows, key_fields=("code",), overwrite=overwrite)
        + store_content_rows(session, module_rows, key_fields=("number",), overwrite=overwrite)
        + store_content_rows(session, criterion_rows, key_fields=("number",), overwrite=overwrite)
    )


def _parse_criterion_number(number: str) -> tuple[int, int]:
    module_number, _, index = number.partition(".")
    return int(module_number), int(index)


def get_instrument(session: Session) -> AssessmentInstrument:
    """Return the whole instrument. A malformed row raises: a level needs every criterion."""
    criterion_rows = session.exec(select(AssessmentCriterion))
    criteria_by_module = defaultdict(list)
    for row in sorted(criterion_rows, key=lambda row: _parse_criterion_number(row.number)):
        module_number, _ = _parse_criterion_number(row.number)
        criteria_by_module[module_number].append({**row.definition, "number": row.number})

    modules = [
        {**row.definition, "number": row.number, "criteria": criteria_by_module[row.number]}
        for row in session.exec(select(AssessmentModule).order_by(col(AssessmentModule.number)))
    ]
    rule_sets = session.exec(select(AssessmentRuleSet).order_by(col(AssessmentRuleSet.valid_from)))
    return AssessmentInstrument.model_validate({"rule_sets": list(rule_sets), "modules": modules})


def _list_hint_problems(session: Session, instrument: AssessmentInstrument) -> list[str]:
    hints = [module.hint for module in instrument.modules] + [
        criterion.hint for module in instrument.modules for criterion in module.criteria
    ]
    problems = list_text_problems(
        (text for hint in hints for text in (hint.de, hint.en)),
        known_placeholders=list_known_placeholders(session),
    )
    return [f"assessment hints: {problem}" for problem in problems]


def check_instrument(session: Session, today: date) -> list[str]:
    try:
        instrument = get_instrument(session)
    except ValidationError as error:
        return [f"assessment instrument: {error}"]

    rule_sets = instrument.rule_sets
    problems = [
        f"assessment_rule_set '{later.code}': valid_from differs from valid_to of '{earlier.code}'"
        for earlier, later in pairwise(rule_sets)
        if earlier.valid_to != later.valid_from
    ]
    if not any(rule_set.valid_to is None or today < rule_set.valid_to for rule_set in rule_sets):
        problems.append(f"assessment_rule_set: no row is valid on {today}")

    groups = {
        criterion.group
        for module in instrument.modules
        for criterion in module.criteria
        if isinstance(criterion, FrequencyCriterion)
    }
    for rule_set in rule_sets:
        for group in sorted(groups - {scale.code for scale in rule_set.frequency_scales}):
            problems.append(f"assessment_rule_set '{rule_set.code}': no frequency scale '{group}'")
    return problems + _list_hint_problems(session, instrument)
