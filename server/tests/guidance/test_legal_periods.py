"""Legal periods in the shipped texts must be placeholders, so that they follow the dated rows."""

import re

from sqlmodel import select

from nahbei.assessments.instrument import get_instrument
from nahbei.guidance.models import Article, GlossaryTerm

PERIOD_PATTERN = re.compile(
    r"\b(?:\d+\.?|ein(?:e[mnrs]?)?|zwei|drei|vier|fünf|sechs|sieben|acht|zehn|zwölf|dritten|vierten)"
    r" (?:Tage?n?|(?:Werk|Arbeits)tage?n?|Wochen?|Monat(?:s|en?)?|Jahr(?:en?)?|Geburtstag)\b",
    re.IGNORECASE,
)

# Advice, examples, and wording that belongs to a row's meaning, such as the answers of module 3.
EXPECTED_PERIODS = {
    "assessment-visit": {"zwei wochen", "sieben tagen"},
    "choosing-a-care-home": {"eines monats", "vierten jahr"},
    "choosing-a-care-service": {"vier wochen", "einem monat"},
    "first-week-after-hospital": {"sieben tage"},
    "incontinence": {"drei tage"},
    "medication-routine": {"zwei wochen"},
    "module 3": {"zwei wochen"},
    "module 6": {"einen geburtstag"},
    "overload": {"zwei tage"},
    "restless-nights": {"eine woche"},
    "taking-a-break": {"zwei wochen"},
    "your-own-sleep": {"einem monat", "eine woche"},
}


def list_legal_texts(session):
    for article in session.exec(select(Article)):
        if any("§" in source["label"]["de"] for source in article.sources):
            texts = [
                article.summary,
                article.body_markdown,
                *(step["text"] for step in article.steps),
            ]
            yield article.slug, " ".join(text["de"] for text in texts)
    for term in session.exec(select(GlossaryTerm)):
        yield term.code, term.definition["de"]
    for module in get_instrument(session).modules:
        yield f"module {module.number}", " ".join(row.hint.de for row in (module, *module.criteria))


def test_no_legal_period_is_written_out(session):
    periods = {
        name: {period.lower() for period in PERIOD_PATTERN.findall(text)}
        for name, text in list_legal_texts(session)
        if PERIOD_PATTERN.search(text)
    }

    assert periods == EXPECTED_PERIODS
