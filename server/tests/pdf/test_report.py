from io import BytesIO

from pypdf import PdfReader

from nahbei.pdf.blocks import create_table
from nahbei.pdf.report import render_report


def test_table_row_taller_than_a_page_continues_under_the_repeated_header():
    table = create_table(
        [["Montag", "Zeile\n" * 100]], column_widths=(1, 3), header=("Tag", "Text")
    )

    pdf = render_report(title="Bericht", subtitle="Januar", flowables=[table])

    page_texts = [page.extract_text() for page in PdfReader(BytesIO(pdf)).pages]
    assert [text.count("Tag") for text in page_texts] == [1, 1]
    assert "".join(page_texts).count("Zeile") == 100
