"""A plain document with a title and page numbers, for sheets that are not letters."""

from collections.abc import Sequence

from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Spacer

from nahbei.pdf.blocks import CAPTION, TITLE, create_paragraph
from nahbei.pdf.pages import create_numbered_page, render_pages


def render_report(*, title: str, subtitle: str, flowables: Sequence[Flowable]) -> bytes:
    heading = [
        create_paragraph(title, TITLE),
        create_paragraph(subtitle, CAPTION),
        Spacer(0, 5 * mm),
    ]
    return render_pages(
        title=title, page_templates=[create_numbered_page()], flowables=[*heading, *flowables]
    )
