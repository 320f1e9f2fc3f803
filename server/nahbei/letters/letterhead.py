"""The fixed areas of a letter's first page, by DIN 5008, form B.

They are drawn directly, which takes a fraction of the time of paragraphs in frames.
"""

from collections.abc import Sequence
from dataclasses import dataclass

from reportlab.lib.colors import Color, black
from reportlab.lib.units import mm
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas

from nahbei.letters.document import LetterDocument
from nahbei.pdf.blocks import RULE_COLOR, SECONDARY_COLOR
from nahbei.pdf.fonts import REGULAR_FONT
from nahbei.pdf.pages import LEFT_MARGIN, PAGE_HEIGHT, TEXT_WIDTH

LINE_SPACING = 1.25
SHRINK_FACTOR = 0.95


@dataclass(frozen=True)
class Area:
    """A rectangle, measured from the upper left corner of the page."""

    left: float
    top: float
    width: float
    height: float
    font_size: float


# The envelope's window shows the return address and the recipient, and nothing else.
SENDER_AREA = Area(LEFT_MARGIN, 20 * mm, TEXT_WIDTH, 22 * mm, font_size=11)
RETURN_ADDRESS_AREA = Area(LEFT_MARGIN, 55 * mm, 80 * mm, 7 * mm, font_size=7.5)
RECIPIENT_AREA = Area(LEFT_MARGIN, 62.7 * mm, 80 * mm, 27.3 * mm, font_size=11)
REFERENCE_LABEL_AREA = Area(125 * mm, 50 * mm, 33 * mm, 44 * mm, font_size=9.5)
REFERENCE_TEXT_AREA = Area(158 * mm, 50 * mm, 42 * mm, 44 * mm, font_size=9.5)
FOLD_MARK_TOPS = (105 * mm, 210 * mm)


def draw_letterhead(canvas: Canvas, letter: LetterDocument) -> None:
    canvas.saveState()
    _draw_texts(canvas, letter.sender, SENDER_AREA)
    _draw_texts(canvas, [" · ".join(letter.sender)], RETURN_ADDRESS_AREA, SECONDARY_COLOR)
    _draw_texts(canvas, letter.recipient, RECIPIENT_AREA)
    _draw_references(canvas, letter)
    canvas.setStrokeColor(RULE_COLOR)
    for top in FOLD_MARK_TOPS:
        canvas.line(5 * mm, PAGE_HEIGHT - top, 10 * mm, PAGE_HEIGHT - top)
    canvas.restoreState()


def _draw_texts(canvas: Canvas, texts: Sequence[str], area: Area, color: Color = black) -> None:
    font_size, wrapped_texts = _fit_texts(texts, area)
    lines = [line for text_lines in wrapped_texts for line in text_lines]
    _draw_lines(canvas, lines, area, top=area.top, font_size=font_size, color=color)


def _draw_references(canvas: Canvas, letter: LetterDocument) -> None:
    texts = [reference.text for reference in letter.references]
    font_size, wrapped_texts = _fit_texts(texts, REFERENCE_TEXT_AREA)
    top = REFERENCE_TEXT_AREA.top
    for reference, lines in zip(letter.references, wrapped_texts, strict=True):
        _draw_lines(
            canvas,
            [reference.label],
            REFERENCE_LABEL_AREA,
            top=top,
            font_size=font_size,
            color=SECONDARY_COLOR,
        )
        _draw_lines(canvas, lines, REFERENCE_TEXT_AREA, top=top, font_size=font_size, color=black)
        top += len(lines) * font_size * LINE_SPACING


def _fit_texts(texts: Sequence[str], area: Area) -> tuple[float, list[list[str]]]:
    """Return the largest font size at which `texts` fit `area`, and the lines of each text."""
    font_size = area.font_size
    while True:
        wrapped_texts = [simpleSplit(text, REGULAR_FONT, font_size, area.width) for text in texts]
        widths = [
            stringWidth(line, REGULAR_FONT, font_size) for lines in wrapped_texts for line in lines
        ]
        if len(widths) * font_size * LINE_SPACING <= area.height and max(widths) <= area.width:
            return font_size, wrapped_texts
        font_size *= SHRINK_FACTOR


def _draw_lines(
    canvas: Canvas, lines: list[str], area: Area, *, top: float, font_size: float, color: Color
) -> None:
    text = canvas.beginText(area.left, PAGE_HEIGHT - top - font_size)
    text.setFont(REGULAR_FONT, font_size, leading=font_size * LINE_SPACING)
    text.setFillColor(color)
    text.textLines(lines)
    canvas.drawText(text)
