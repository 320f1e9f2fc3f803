from datetime import date
from itertools import pairwise

from sqlmodel import Session

from nahbei.core.content import CONTENT_DIRECTORY, read_content_file, store_content_rows
from nahbei.legal_parameters.models import LegalParameter
from nahbei.legal_parameters.reviews import list_review_problems
from nahbei.legal_parameters.schemas import LegalParameterPublic
from nahbei.legal_parameters.service import list_parameter_rows


def load_legal_parameters(session: Session, *, overwrite: bool) -> int:
    rows = [
        LegalParameter(**parameter.model_dump(by_alias=False))
        for path in sorted((CONTENT_DIRECTORY / "legal_parameters").glob("*.yaml"))
        for parameter in read_content_file(path, list[LegalParameterPublic])
    ]
    return store_content_rows(session, rows, key_fields=("code", "valid_from"), overwrite=overwrite)


def check_legal_parameters(session: Session, today: date) -> list[str]:
    rows = list_parameter_rows(session)
    problems = []
    for earlier, later in pairwise(rows):
        if earlier.code == later.code and earlier.valid_to != later.valid_from:
            has_gap = earlier.valid_to is not None and earlier.valid_to < later.valid_from
            problems.append(
                f"legal_parameter '{later.code}': the row from {later.valid_from} "
                f"{'leaves a gap after' if has_gap else 'overlaps'} the row from "
                f"{earlier.valid_from}"
            )
    for row in rows:
        if row.valid_to is None or today < row.valid_to:
            review_problems = list_review_problems(row.reviewed_on, today=today)
            problems += [f"legal_parameter '{row.code}': {text}" for text in review_problems]
    return problems
