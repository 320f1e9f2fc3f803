"""The base class of request and response schemas, and field types that features share."""

import unicodedata
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError


class ApiModel(BaseModel):
    """A schema with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class Language(StrEnum):
    GERMAN = "de"
    ENGLISH = "en"


class LocalizedText(ApiModel):
    """One text in both languages. The phone picks the language."""

    de: Annotated[str, StringConstraints(min_length=1)]
    en: Annotated[str, StringConstraints(min_length=1)]

    def get_text(self, language: Language) -> str:
        return self.de if language == Language.GERMAN else self.en


def create_field_error(code: str) -> PydanticCustomError:
    """Return the error that a validator raises to report `code` for its field."""
    return PydanticCustomError("field_error", "{code}", {"code": code})


def normalize_single_line(text: str) -> str:
    """Return `text` in NFC, with each run of whitespace replaced by one space."""
    line = unicodedata.normalize("NFC", " ".join(text.split()))
    if any(unicodedata.category(character) == "Cc" for character in line):
        raise create_field_error("invalid")
    if not line:
        raise create_field_error("required")
    return line


DisplayName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=80),
    AfterValidator(normalize_single_line),
]
Postcode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{5}$")]
