"""The legal parameter checks of `nahbei check-content`."""

from collections.abc import Iterator, Sequence
from datetime import date
from itertools import pairwise

from sqlmodel import Session

from nahbei.legal_parameters.content import read_parameter_files
from nahbei.legal_parameters.models import LegalParameter
from nahbei.legal_parameters.reviews import list_review_problems
from nahbei.legal_parameters.service import list_parameter_rows
from nahbei.legal_parameters.succession import is_plausible_change, list_validity_problems


def check_legal_parameters(session: Session, today: date) -> list[str]:
    rows = list_parameter_rows(session)
    row_problems = [
        (later, text)
        for earlier, later in pairwise(rows)
        if earlier.code == later.code
        for text in _check_change(earlier, later)
    ]
    row_problems += [
        (row, text)
        for row in rows
        if row.valid_to is None or today < row.valid_to
        for text in list_review_problems(row.reviewed_on, today=today)
    ]
    return [
        *(
            f"legal_parameter '{row.code}' from {row.valid_from}: {text}"
            for row, text in row_problems
        ),
        *_check_required_codes(rows),
    ]


def _check_change(earlier: LegalParameter, later: LegalParameter) -> Iterator[str]:
    yield from list_validity_problems(earlier, later)
    if not is_plausible_change(earlier.value, later.value):
        yield f"implausible change from {earlier.value} to {later.value}"


def _check_required_codes(rows: Sequence[LegalParameter]) -> Iterator[str]:
    """Calculations and texts rely on each figure that this release ships without an end."""
    required_codes = {row.code for row in read_parameter_files() if row.valid_to is None}
    for code in sorted(required_codes - {row.code for row in rows if row.valid_to is None}):
        yield f"legal_parameter '{code}': needs a last row whose valid_to is NULL"
