"""A letter's finished wording. The app's preview and the PDF both show exactly this."""

from enum import StrEnum

from nahbei.core.schemas import ApiModel, LocalizedText


class BlockStyle(StrEnum):
    PARAGRAPH = "paragraph"
    HEADING = "heading"
    BULLET = "bullet"


class LetterBlock(ApiModel):
    style: BlockStyle
    text: str


class LetterReference(ApiModel):
    label: str
    text: str


class LetterDocument(ApiModel):
    sender: list[str]
    recipient: list[str]
    references: list[LetterReference]
    subject: str
    salutation: str
    body: list[LetterBlock]
    closing: str
    signature: str
    enclosures: list[LocalizedText]
