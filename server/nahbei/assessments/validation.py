"""Checks saved answers against the instrument. Scoring them is the app's job."""

from nahbei.assessments.instrument_schemas import AssessmentInstrument, ChoiceCriterion, Criterion
from nahbei.assessments.schemas import Answer, AssessmentAnswers, EstimateContent
from nahbei.core.errors import InvalidInputError


def _map_criteria(instrument: AssessmentInstrument) -> dict[str, Criterion]:
    return {
        criterion.number: criterion
        for module in instrument.modules
        for criterion in module.criteria
    }


def _is_valid_answer(criterion: Criterion, answer: Answer) -> bool:
    if isinstance(answer, str):
        return True
    if isinstance(criterion, ChoiceCriterion):
        return isinstance(answer, int) and answer < len(criterion.options)
    return isinstance(answer, dict) and not (
        answer.get("perDay") and criterion.weights.per_day is None
    )


def validate_answers(instrument: AssessmentInstrument, answers: AssessmentAnswers) -> None:
    criteria = _map_criteria(instrument)
    if not all(
        number in criteria and _is_valid_answer(criteria[number], answer)
        for number, answer in answers.criteria.items()
    ):
        raise InvalidInputError({"answers": "invalid"})


def validate_estimate(instrument: AssessmentInstrument, estimate: EstimateContent) -> None:
    if estimate.rule_set_code not in {rule_set.code for rule_set in instrument.rule_sets}:
        raise InvalidInputError({"ruleSetCode": "invalid"})
    module_keys = {str(module.number) for module in instrument.modules}
    if not estimate.notes.keys() <= module_keys | _map_criteria(instrument).keys():
        raise InvalidInputError({"notes": "invalid"})
    validate_answers(instrument, estimate.answers)
