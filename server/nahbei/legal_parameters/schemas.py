from datetime import date

from nahbei.core.schemas import ApiModel


class LegalParameterPublic(ApiModel):
    """A legal figure that holds on the days `validFrom <= day < validTo`."""

    code: str
    value: int
    valid_from: date
    valid_to: date | None = None
    legal_basis: str
    reviewed_on: date
