from uuid import UUID

from sqlmodel import Field

from nahbei.core.columns import UUID_TYPE
from nahbei.core.tables import TableModel, create_foreign_key_field


class MutationReceipt(TableModel, table=True):
    """The result of a mutation, which a repeat returns. A phone may repeat one after any time."""

    user_id: UUID = create_foreign_key_field("user.id", primary_key=True)
    mutation_id: UUID = Field(sa_type=UUID_TYPE, primary_key=True)
    # NULL for an applied mutation.
    error_code: str | None = Field(default=None, max_length=80)
