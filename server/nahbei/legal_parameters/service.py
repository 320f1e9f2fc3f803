import logging
from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date

from sqlmodel import Session, col, select

from nahbei.core.errors import AppError
from nahbei.legal_parameters.models import LegalParameter

logger = logging.getLogger(__name__)


class LegalParameterMissingError(AppError):
    status_code = 503
    code = "legal_parameter_missing"


class LegalParameters:
    """Looks up legal figures by code and date, without further queries."""

    def __init__(self, rows: Iterable[LegalParameter]) -> None:
        self._rows_by_code: defaultdict[str, list[LegalParameter]] = defaultdict(list)
        for row in rows:
            self._rows_by_code[row.code].append(row)

    def find_row(self, code: str, *, on: date) -> LegalParameter | None:
        """Of overlapping rows the newest wins, as it does on the phone."""
        valid_rows = (
            row
            for row in self._rows_by_code.get(code, ())
            if row.valid_from <= on and (row.valid_to is None or on < row.valid_to)
        )
        return max(valid_rows, key=lambda row: row.valid_from, default=None)

    def get_row(self, code: str, *, on: date) -> LegalParameter:
        row = self.find_row(code, on=on)
        if row is None:
            logger.error("The legal parameter '%s' has a gap. Run: nahbei check-content", code)
            raise LegalParameterMissingError(f"No legal parameter '{code}' is valid on {on}")
        return row

    def get_value(self, code: str, *, on: date) -> int:
        return self.get_row(code, on=on).value


def list_parameter_rows(session: Session) -> Sequence[LegalParameter]:
    order = (col(LegalParameter.code), col(LegalParameter.valid_from))
    return session.exec(select(LegalParameter).order_by(*order)).all()


def get_legal_parameters(session: Session) -> LegalParameters:
    return LegalParameters(list_parameter_rows(session))
