"""Lays out a letter by DIN 5008, form B, so that the address shows in a window envelope."""

from functools import partial

from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    HRFlowable,
    KeepInFrame,
    KeepTogether,
    NextPageTemplate,
    PageTemplate,
    Spacer,
    Table,
)

from nahbei.letters.document import BlockStyle, LetterDocument
from nahbei.pdf.blocks import (
    BODY,
    CAPTION,
    HEADING,
    RULE_COLOR,
    SECONDARY_COLOR,
    SMALL,
    SMALL_BOLD,
    create_bullet,
    create_heading,
    create_paragraph,
)
from nahbei.pdf.fonts import REGULAR_FONT
from nahbei.pdf.pages import (
    LEFT_MARGIN,
    NUMBERED_PAGE_ID,
    PAGE_HEIGHT,
    TEXT_WIDTH,
    create_frame,
    create_numbered_page,
    create_text_frame,
    render_pages,
)

# Distances from the upper left corner of the page. The envelope's window shows the return address
# and the recipient; the references lie outside it.
SENDER_AREA = {"left": LEFT_MARGIN, "top": 20 * mm, "width": TEXT_WIDTH, "height": 22 * mm}
RETURN_ADDRESS_AREA = {"left": LEFT_MARGIN, "top": 55 * mm, "width": 80 * mm, "height": 7 * mm}
RECIPIENT_AREA = {"left": LEFT_MARGIN, "top": 62.7 * mm, "width": 80 * mm, "height": 27.3 * mm}
REFERENCES_AREA = {"left": 125 * mm, "top": 50 * mm, "width": 75 * mm, "height": 44 * mm}
SUBJECT_TOP = 98.5 * mm
FOLD_MARK_TOPS = (105 * mm, 210 * mm)

ADDRESS = ParagraphStyle("address", BODY, leading=13, spaceAfter=0)
RETURN_ADDRESS = ParagraphStyle("return_address", CAPTION, fontSize=7.5, leading=9)
SUBJECT = ParagraphStyle("subject", HEADING, spaceAfter=16)

BLOCK_FACTORIES = {
    BlockStyle.PARAGRAPH: create_paragraph,
    BlockStyle.HEADING: create_heading,
    BlockStyle.BULLET: create_bullet,
}


def render_letter_pdf(letter: LetterDocument) -> bytes:
    first_page = PageTemplate(
        "first",
        [create_text_frame(top=SUBJECT_TOP)],
        onPage=partial(_draw_letterhead, letter),
    )
    *opening_blocks, last_block = (
        BLOCK_FACTORIES[block.style](block.text) for block in letter.body
    )
    flowables = [
        NextPageTemplate(NUMBERED_PAGE_ID),
        create_paragraph(letter.subject, SUBJECT),
        create_paragraph(letter.salutation),
        *opening_blocks,
        # A signature never stands on a page without text.
        KeepTogether([last_block, *_create_closing(letter)]),
    ]
    return render_pages(
        title=letter.subject,
        page_templates=[first_page, create_numbered_page()],
        flowables=flowables,
    )


def _create_closing(letter: LetterDocument) -> list[Flowable]:
    closing = [
        create_paragraph(letter.closing),
        Spacer(0, 11 * mm),
        HRFlowable(
            width=70 * mm, thickness=0.5, color=SECONDARY_COLOR, hAlign="LEFT", spaceAfter=3
        ),
        create_paragraph(letter.signature, SMALL),
    ]
    if letter.enclosures:
        closing += [
            Spacer(0, 5 * mm),
            create_paragraph("Anlagen" if len(letter.enclosures) > 1 else "Anlage", SMALL_BOLD),
            create_paragraph("\n".join(label.de for label in letter.enclosures), SMALL),
        ]
    return closing


def _draw_letterhead(letter: LetterDocument, canvas: Canvas, _: BaseDocTemplate) -> None:
    return_address = create_paragraph(" · ".join(letter.sender), RETURN_ADDRESS)
    _draw_in_area(canvas, create_paragraph("\n".join(letter.sender), ADDRESS), SENDER_AREA)
    _draw_in_area(canvas, return_address, RETURN_ADDRESS_AREA)
    _draw_in_area(canvas, create_paragraph("\n".join(letter.recipient), ADDRESS), RECIPIENT_AREA)
    _draw_in_area(canvas, _create_references(letter), REFERENCES_AREA)
    canvas.saveState()
    canvas.setStrokeColor(RULE_COLOR)
    for top in FOLD_MARK_TOPS:
        canvas.line(5 * mm, PAGE_HEIGHT - top, 10 * mm, PAGE_HEIGHT - top)
    canvas.restoreState()


def _create_references(letter: LetterDocument) -> Table:
    return Table(
        [
            [create_paragraph(reference.label, CAPTION), create_paragraph(reference.text, SMALL)]
            for reference in letter.references
        ],
        colWidths=["44%", "56%"],
        style=[
            ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            *(
                (f"{side}PADDING", (0, 0), (-1, -1), 0)
                for side in ("LEFT", "RIGHT", "TOP", "BOTTOM")
            ),
        ],
    )


def _draw_in_area(canvas: Canvas, flowable: Flowable, area: dict[str, float]) -> None:
    """Draw `flowable` inside `area`, scaled down if it would overflow."""
    fitted = KeepInFrame(area["width"], area["height"], [flowable], mode="shrink")
    create_frame(**area).addFromList([fitted], canvas)
