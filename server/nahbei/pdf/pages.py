"""A4 pages with the margins of DIN 5008."""

from collections.abc import Sequence
from io import BytesIO

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from nahbei.pdf.blocks import CAPTION
from nahbei.pdf.fonts import REGULAR_FONT

PAGE_WIDTH, PAGE_HEIGHT = A4
LEFT_MARGIN = 25 * mm
RIGHT_MARGIN = 20 * mm
TOP_MARGIN = 20 * mm
BOTTOM_MARGIN = 20 * mm
TEXT_WIDTH = PAGE_WIDTH - LEFT_MARGIN - RIGHT_MARGIN
NUMBERED_PAGE_ID = "numbered"


def create_text_frame(*, top: float = TOP_MARGIN) -> Frame:
    """Return the frame from `top`, measured from the page's upper edge, to the bottom margin."""
    height = PAGE_HEIGHT - top - BOTTOM_MARGIN
    return Frame(LEFT_MARGIN, BOTTOM_MARGIN, TEXT_WIDTH, height, 0, 0, 0, 0)


def _draw_page_number(canvas: Canvas, document: BaseDocTemplate) -> None:
    canvas.saveState()
    canvas.setFont(REGULAR_FONT, CAPTION.fontSize)
    canvas.setFillColor(CAPTION.textColor)
    canvas.drawRightString(PAGE_WIDTH - RIGHT_MARGIN, 12 * mm, f"Seite {document.page}")
    canvas.restoreState()


def create_numbered_page() -> PageTemplate:
    return PageTemplate(NUMBERED_PAGE_ID, [create_text_frame()], onPage=_draw_page_number)


def render_pages(
    *, title: str, page_templates: Sequence[PageTemplate], flowables: Sequence[Flowable]
) -> bytes:
    """Lay out `flowables` as a German PDF, starting on the first of `page_templates`."""
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=list(page_templates),
        title=title,
        author="",
        subject="",
        creator="Nahbei",
        lang="de-DE",
        initialFontName=REGULAR_FONT,
    )
    document.build(list(flowables))
    return output.getvalue()
