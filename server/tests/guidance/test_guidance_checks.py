from datetime import date

import pytest

from nahbei.guidance.checks import check_guidance
from nahbei.guidance.models import GlossaryTerm, HelpLine

TODAY = date(2027, 1, 10)
LABEL = {"de": "Weiter", "en": "Next"}


def test_shipped_content_has_no_problems(session):
    assert check_guidance(session, TODAY) == []


@pytest.mark.parametrize(
    ("addition", "expected_problem"),
    [
        ("[x](article:missing)", "unknown target 'article:missing'"),
        ("[x](glossary:missing)", "unknown target 'glossary:missing'"),
        ("[x](tel:0900123)", "unknown target 'tel:0900123'"),
        ("[x](http://example.org)", "unknown target 'http://example.org'"),
        ("{{benefit:missing}}", "unknown placeholder {{benefit:missing}}"),
        ("{{benefit:care_allowance:2}}", "different placeholders"),
        ("[x](article:guilt)", "different links"),
        ("{{points:6}}", "unknown placeholder {{points:6}}"),
        ("{{months:notice_delivery_days}}", "unknown placeholder"),
        ("ab 30 Punkten", "contains a number of points"),
        ("347 €", "contains an amount"),
        ("<b>x</b>", "contains HTML"),
        ("![x](https://example.org/x.png)", "an image"),
        ("Wort " * 400, "expected 300 to 600"),
    ],
)
def test_fault_in_body_is_reported(session, get_article, edit_article, addition, expected_problem):
    body = get_article("washing").body_markdown
    edit_article("washing", body_markdown={**body, "de": f"{body['de']}\n{addition}"})

    assert expected_problem in "\n".join(check_guidance(session, TODAY))


@pytest.mark.parametrize(
    ("fields", "expected_problem"),
    [
        ({"title": {"de": "Waschen"}}, "title.en: Field required"),
        ({"title": {"de": "Waschen", "en": "Waschen"}}, "the same in de and en"),
        ({"summary": {"de": "{{benefit:relief_amount}}", "en": "x"}}, "not filled"),
        ({"steps": [{"n": 1, "text": {"de": "a", "en": "b"}}]}, "has 1 steps"),
        ({"steps": [{"n": 1, "text": {"de": "a", "en": "b"}}] * 4}, "the same n"),
        (
            {"action": {"kind": "letter", "code": "missing", "label": LABEL}},
            "unknown code 'missing'",
        ),
        ({"action": {"kind": "benefit", "label": LABEL}}, "unknown code 'None'"),
        (
            {"action": {"kind": "providers", "code": "missing", "label": LABEL}},
            "unknown code 'missing'",
        ),
        ({"sources": []}, "has no source"),
        ({"reviewed_on": date(2025, 1, 1)}, "is overdue"),
    ],
)
def test_fault_in_field_is_reported(session, edit_article, fields, expected_problem):
    edit_article("washing", **fields)

    (problem,) = check_guidance(session, TODAY)

    assert problem.startswith("article 'washing': ")
    assert expected_problem in problem


def test_link_to_unpublished_article_is_reported(session, edit_article):
    edit_article("objecting", published_at=None)

    assert "unknown target 'article:objecting'" in "\n".join(check_guidance(session, TODAY))


def test_changed_help_line_number_is_reported_in_articles_that_link_to_it(session):
    session.get_one(HelpLine, "dementia").phone_number = "030 123"

    assert "article 'talking-with-dementia'" in "\n".join(check_guidance(session, TODAY))


def test_glossary_link_to_unknown_article_is_reported(session):
    session.get_one(GlossaryTerm, "objection").article_slug = "missing"

    assert check_guidance(session, TODAY) == [
        "glossary_term 'objection': links to the unknown article 'missing'"
    ]
