"""The embedded typeface. The PDF standard fonts lack letters such as ı, Ł and ễ."""

import unicodedata

from font_roboto import font_files
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "Roboto"
BOLD_FONT = "RobotoBold"

_regular_font = TTFont(REGULAR_FONT, font_files[REGULAR_FONT])
pdfmetrics.registerFont(_regular_font)
pdfmetrics.registerFont(TTFont(BOLD_FONT, font_files[BOLD_FONT]))


def find_unprintable_character(text: str) -> str | None:
    """Return the first visible character of `text` for which the font has no glyph."""
    for character in unicodedata.normalize("NFC", text):
        if not character.isspace() and ord(character) not in _regular_font.face.charToGlyph:
            return character
    return None
