"""The schemas of the posted forms."""

from collections.abc import Mapping
from datetime import date
from typing import Annotated, TypeVar

from pydantic import BeforeValidator, Field, StringConstraints, ValidationError

from nahbei.accounts.schemas import Email, NewPassword, Password
from nahbei.bookings.schemas import Note
from nahbei.core.error_handlers import get_field_code
from nahbei.core.errors import InvalidInputError
from nahbei.core.schemas import ApiModel, create_field_error
from nahbei.providers.importing.cell_parsers import parse_cents
from nahbei.providers.models import Availability

Form = TypeVar("Form", bound=ApiModel)


def parse_form(schema: type[Form], values: Mapping[str, str]) -> Form:
    """Validate `values` as `schema`. An empty field counts as missing."""
    try:
        return schema.model_validate({name: value for name, value in values.items() if value})
    except ValidationError as error:
        fields = {str(detail["loc"][0]): get_field_code(detail) for detail in error.errors()}
        raise InvalidInputError(fields) from None


def _parse_amount(text: str) -> int:
    try:
        return parse_cents(text)
    except ValueError:
        raise create_field_error("invalid_amount") from None


class ResetForm(ApiModel):
    email: Email


class SignInForm(ResetForm):
    password: Password


class PasswordForm(ApiModel):
    password: NewPassword


class ConfirmationForm(ApiModel):
    slot_index: int


class QuoteForm(ConfirmationForm):
    amount: Annotated[int, Field(gt=0), BeforeValidator(_parse_amount)]


class ReasonForm(ApiModel):
    reason: Annotated[Note, StringConstraints(min_length=1)]


class AvailabilityForm(ApiModel):
    availability: Availability
    available_from: date | None = None
