from io import BytesIO

import pytest
from pypdf import PdfReader
from reportlab.lib.units import mm

from dev.letter_examples import ANSWERS
from nahbei.letters.models import LetterType

# The window of a DL envelope over a page that is folded by DIN 5008, form B.
WINDOW_RIGHT = 110 * mm
WINDOW_TOP, WINDOW_BOTTOM = (297 - 45) * mm, (297 - 90) * mm


@pytest.fixture
def read_pages(owner_client, get_letter_path):
    def read(response):
        pdf = owner_client.get(f"{get_letter_path(response)}/pdf")
        assert pdf.headers["content-type"] == "application/pdf"
        return PdfReader(BytesIO(pdf.content)).pages

    return read


def extract_text(pages):
    return " ".join(" ".join(page.extract_text() for page in pages).split())


def extract_window_lines(page):
    lines = []

    def visit_text(text, matrix, text_matrix, *_):
        left = matrix[0] * text_matrix[4] + matrix[4]
        baseline = matrix[3] * text_matrix[5] + matrix[5]
        if text.strip() and left < WINDOW_RIGHT and WINDOW_BOTTOM < baseline < WINDOW_TOP:
            lines.append(text.strip())

    page.extract_text(visitor_text=visit_text)
    return lines


def test_envelope_window_shows_only_the_addresses(save_letter, read_pages):
    [page] = read_pages(save_letter("initial_application"))

    assert extract_window_lines(page) == [
        "Anna Muster · Am Park 3 · 04229 Leipzig",
        "Pflegekasse Muster",
        "Beispielweg 1",
        "04109 Leipzig",
    ]


def test_longest_address_still_fits_the_window(save_letter, read_pages):
    long_line = "Wortgruppe " * 9
    response = save_letter(
        "objection", fundName=long_line, fundStreet=long_line, fundCity=long_line
    )

    window_text = " ".join(extract_window_lines(read_pages(response)[0]))

    assert window_text.count("Wortgruppe") == 27


@pytest.mark.parametrize(
    "text",
    [
        "Ayşe Yılmaz",
        "Łukasz Nguyễn",
        "Ștefan Țăranu",
        "Ελένη Παπαδοπούλου",
        "Олена Коваль",
        "„Oma“ O’Neill – Straße",
        '<img src="x">',
        "a <b>b &amp; c",
    ],
)
def test_text_is_printed_as_typed(text, save_letter, read_pages):
    pages = read_pages(save_letter("objection", insuredName=text))

    assert f"im Namen von {text} Widerspruch" in extract_text(pages)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Mu\u0308ller", "Müller"),
        ("Erika\u00a0von\u202fMus\u00adter", "Erika von Muster"),
        ("\uf0b7 Erika ● Muster", "• Erika • Muster"),
    ],
)
def test_pasted_text_is_normalized(text, expected, save_letter, read_pages):
    pages = read_pages(save_letter("objection", insuredName=text))

    assert expected in extract_text(pages)


@pytest.mark.parametrize(
    "example", ["QZ " * 667, "QZ" * 1000, "QZ\n" * 667], ids=["words", "one_word", "lines"]
)
def test_2000_characters_continue_on_further_pages(example, save_letter, read_pages):
    difference = {**ANSWERS["objection_reasons"]["differences"][0], "example": example}

    pages = read_pages(save_letter("objection_reasons", differences=[difference]))

    assert extract_text(pages).count("Q") == example.count("Q")
    assert f"Seite {len(pages)}" in pages[-1].extract_text()
    assert "Mit freundlichen Grüßen" in pages[-1].extract_text()


def test_sent_letter_keeps_its_wording(
    save_letter, read_pages, owner_client, get_letter_path, session, clock
):
    letter = save_letter("objection")
    owner_client.put(f"{get_letter_path(letter)}/sending", json={"sentOn": "2027-01-10"})
    original_text = extract_text(read_pages(letter))

    letter_type = session.get_one(LetterType, "objection")
    letter_type.definition = {**letter_type.definition, "subject": "Neuer Betreff"}
    session.commit()
    save_letter("power_of_attorney", insuredName="Erika Neu", birthDate="1942-01-01")
    clock.advance(days=3)

    assert extract_text(read_pages(letter)) == original_text
