from datetime import date

from nahbei.assessments.instrument import check_instrument, get_instrument, load_instrument
from nahbei.assessments.models import AssessmentCriterion, AssessmentRuleSet


def list_criteria(session):
    return [
        criterion for module in get_instrument(session).modules for criterion in module.criteria
    ]


def test_instrument_is_public_and_in_the_assessors_order(client):
    modules = client.get("/assessment-instrument").json()["modules"]

    assert [len(module["criteria"]) for module in modules] == [5, 11, 13, 13, 16, 6]
    assert [criterion["number"] for criterion in modules[1]["criteria"]][-3:] == [
        "2.9",
        "2.10",
        "2.11",
    ]


def test_every_question_names_the_person_unless_it_addresses_the_user(session):
    for criterion in list_criteria(session):
        assert "{name}" in criterion.question.de
        assert "{name}" in criterion.question.en
        assert "{name}" not in criterion.self_question.de + criterion.self_question.en


def test_every_answer_that_states_a_need_has_its_own_example(session):
    examples = [
        option.example.de
        for criterion in list_criteria(session)
        if criterion.kind == "choice"
        for option in criterion.options[1:]
    ]

    assert len(set(examples)) == len(examples)


def test_editors_change_is_served_and_survives_loading(client, session):
    session.get_one(AssessmentRuleSet, "rules_2027").care_level_thresholds = [16, 30, 50, 70, 90]
    load_instrument(session, overwrite=False)
    session.commit()

    rule_sets = client.get("/assessment-instrument").json()["ruleSets"]

    assert rule_sets[-1]["careLevelThresholds"][0] == 16


def test_check_accepts_the_shipped_content(session, clock):
    assert check_instrument(session, clock.get_today()) == []


def test_check_reports_a_gap_between_rule_sets(session, clock):
    session.get_one(AssessmentRuleSet, "rules_2027").valid_from = date(2027, 2, 1)
    session.flush()

    [problem] = check_instrument(session, clock.get_today())

    assert "rules_2027" in problem


def test_check_reports_a_malformed_criterion(session, clock):
    criterion = session.get_one(AssessmentCriterion, "4.4")
    criterion.definition = {**criterion.definition, "options": []}
    session.flush()

    [problem] = check_instrument(session, clock.get_today())

    assert "options" in problem


def test_check_reports_an_unknown_placeholder_in_a_hint(session, clock):
    criterion = session.get_one(AssessmentCriterion, "4.4")
    hint = {"de": "{{number:missing}}", "en": "x"}
    criterion.definition = {**criterion.definition, "hint": hint}
    session.flush()

    [problem] = check_instrument(session, clock.get_today())

    assert "unknown placeholder {{number:missing}}" in problem
