from datetime import date

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from nahbei.core.tables import TableModel, create_table_args


class LegalParameter(TableModel, table=True):
    __table_args__ = create_table_args(
        CheckConstraint("valid_to IS NULL OR valid_to > valid_from", name="validity"),
        comment="Legal figures and periods that are no benefit. One row per code and validity.",
    )

    code: str = Field(
        primary_key=True,
        max_length=80,
        sa_column_kwargs={"comment": "Ends in the unit of the value, such as _days or _cents."},
    )
    valid_from: date = Field(primary_key=True, sa_column_kwargs={"comment": "First valid day."})
    valid_to: date | None = Field(
        sa_column_kwargs={"comment": "First day that is no longer valid. NULL is open-ended."}
    )
    value: int
    legal_basis: str
    reviewed_on: date = Field(
        sa_column_kwargs={"comment": "When the row was last compared with the law."}
    )
