"""Building blocks of every PDF. All of them take plain text, never markup."""

import unicodedata
from collections.abc import Sequence
from xml.sax.saxutils import escape

from reportlab.lib import colors
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.platypus import Paragraph, Table

from nahbei.pdf.fonts import BOLD_FONT, REGULAR_FONT

SECONDARY_COLOR = colors.HexColor("#555555")
RULE_COLOR = colors.HexColor("#BBBBBB")

BODY = ParagraphStyle(
    "body",
    fontName=REGULAR_FONT,
    fontSize=11,
    leading=14.5,
    spaceBefore=8,
    spaceAfter=8,
    allowWidows=False,
)
TITLE = ParagraphStyle("title", BODY, fontName=BOLD_FONT, fontSize=18, leading=23, spaceAfter=4)
HEADING = ParagraphStyle(
    "heading", BODY, fontName=BOLD_FONT, spaceBefore=16, spaceAfter=4, keepWithNext=True
)
BULLET = ParagraphStyle(
    "bullet", BODY, leftIndent=5 * mm, bulletFontName=REGULAR_FONT, spaceBefore=4, spaceAfter=4
)
SMALL = ParagraphStyle("small", BODY, fontSize=9.5, leading=12.5, spaceBefore=0, spaceAfter=0)
SMALL_BOLD = ParagraphStyle("small_bold", SMALL, fontName=BOLD_FONT)
CAPTION = ParagraphStyle("caption", SMALL, textColor=SECONDARY_COLOR)


def _convert_to_markup(text: str) -> str:
    # Paragraph parses markup and would embed a local file named in an <img> tag. It also draws
    # combining marks beside their base letter, so the text is composed first.
    return "<br/>".join(escape(unicodedata.normalize("NFC", text)).splitlines())


def create_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Return a paragraph that prints `text` literally and keeps its line breaks."""
    return Paragraph(_convert_to_markup(text), style)


def create_heading(text: str) -> Paragraph:
    """Return a bold line that stays on the same page as the block after it."""
    return create_paragraph(text, HEADING)


def create_bullet(text: str) -> Paragraph:
    return Paragraph(_convert_to_markup(text), BULLET, bulletText="•")


def create_table(
    rows: Sequence[Sequence[str]], *, column_widths: Sequence[float], header: Sequence[str]
) -> Table:
    """Return a table that repeats `header` on each page and splits tall rows across pages.

    `column_widths` are relative: `(1, 3)` gives the first column a quarter of the text width.
    """
    total_width = sum(column_widths)
    return Table(
        [
            [create_paragraph(cell, SMALL_BOLD) for cell in header],
            *([create_paragraph(cell, SMALL) for cell in row] for row in rows),
        ],
        colWidths=[f"{100 * width / total_width}%" for width in column_widths],
        repeatRows=1,
        splitInRow=1,
        spaceAfter=BODY.spaceAfter,
        style=[
            ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 4),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
            ("LINEBELOW", (0, 0), (-1, -1), 0.4, RULE_COLOR),
        ],
    )
