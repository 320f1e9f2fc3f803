"""The placeholders that only guidance texts use. The app fills them (lib/guidance/figures.ts)."""

from sqlmodel import Session, select

from nahbei.assessments.models import AssessmentRuleSet
from nahbei.benefits.catalogue import read_catalogue
from nahbei.legal_parameters.service import list_parameter_rows


def list_known_figures(session: Session) -> set[str]:
    parameters = list_parameter_rows(session)
    benefits = read_catalogue(session).benefits
    names = {
        *(f"months:{row.code}" for row in parameters if row.code.endswith("_months")),
        *(f"age:{row.code}" for row in benefits if row.age_limit),
        *(f"until:{row.code}" for row in parameters if row.valid_to),
        *(f"until:{row.code}" for row in benefits if row.valid_to),
    }
    for rule_set_code in session.exec(select(AssessmentRuleSet.code)):
        for care_level in range(1, 6):
            names |= {f"points:{care_level}", f"points:{care_level}:{rule_set_code}"}
    return {"{{" + name + "}}" for name in names}
