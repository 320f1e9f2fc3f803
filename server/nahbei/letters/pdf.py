"""Lays out a letter by DIN 5008, form B, so that the address shows in a window envelope."""

from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.platypus import (
    Flowable,
    HRFlowable,
    KeepTogether,
    NextPageTemplate,
    PageTemplate,
    Spacer,
)

from nahbei.letters.document import BlockStyle, LetterDocument
from nahbei.letters.letterhead import draw_letterhead
from nahbei.pdf.blocks import (
    HEADING,
    SECONDARY_COLOR,
    SMALL,
    SMALL_BOLD,
    create_bullet,
    create_heading,
    create_paragraph,
)
from nahbei.pdf.pages import (
    NUMBERED_PAGE_ID,
    create_numbered_page,
    create_text_frame,
    render_pages,
)

SUBJECT_TOP = 98.5 * mm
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
        onPage=lambda canvas, _: draw_letterhead(canvas, letter),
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
