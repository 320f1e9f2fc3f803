from datetime import date, timedelta
from itertools import pairwise

from sqlmodel import Session

from nahbei.core.content import CONTENT_DIRECTORY, read_content_file, store_content_rows
from nahbei.legal_parameters.models import LegalParameter
from nahbei.legal_parameters.schemas import LegalParameterPublic
from nahbei.legal_parameters.service import list_parameter_rows

REVIEW_INTERVAL = timedelta(days=365)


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
        has_ended = row.valid_to is not None and row.valid_to <= today
        if not has_ended and row.reviewed_on + REVIEW_INTERVAL < today:
            problems.append(
                f"legal_parameter '{row.code}': the review of {row.reviewed_on} is overdue"
            )
    return problems
