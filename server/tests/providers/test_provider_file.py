import csv
import io
from datetime import date

import pytest

from nahbei.core.settings import SERVER_DIRECTORY
from nahbei.providers.distance import Coordinates
from nahbei.providers.importing import cell_parsers
from nahbei.providers.importing.errors import ImportFileError
from nahbei.providers.importing.provider_file import read_provider_file

SAMPLE = (SERVER_DIRECTORY / "samples" / "providers.csv").read_text(encoding="utf-8")
CENTROIDS = {"04109": Coordinates(51.34, 12.37), "01067": Coordinates(51.06, 13.72)}


@pytest.fixture
def read(tmp_path):
    def read_providers(text, encoding="utf-8"):
        path = tmp_path / "providers.csv"
        path.write_bytes(text.encode(encoding))
        records = read_provider_file(path, centroids=CENTROIDS, today=date(2027, 1, 10))
        return [(record.fields, record.offers) for record in records]

    return read_providers


def convert_to_commas(text):
    output = io.StringIO()
    csv.writer(output).writerows(csv.reader(io.StringIO(text), delimiter=";"))
    return output.getvalue()


def test_rows_with_one_external_id_are_one_provider(read):
    provider, offers = read(SAMPLE)[0]

    assert (provider["phone"], provider["languages"]) == ("+491713920001", ["de", "tr"])
    assert [(offer["price_cents"], offer["private_share_cents"]) for offer in offers] == [
        (9750, 1900),
        (None, 0),
    ]


def test_provider_without_coordinates_gets_the_centroid(read):
    provider, _ = read(SAMPLE)[2]

    assert (provider["lat"], provider["lng"]) == CENTROIDS["01067"]


@pytest.mark.parametrize("encoding", ["utf-8-sig", "cp1252"])
def test_encoding_does_not_change_the_result(read, encoding):
    assert read(SAMPLE, encoding) == read(SAMPLE)


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(convert_to_commas(SAMPLE), id="commas"),
        pytest.param(SAMPLE.replace("\n", "\r\n;;;\r\n\r\n"), id="empty rows"),
        pytest.param(f"Anbieter, Stand Januar;;\n\n{SAMPLE}", id="title"),
        pytest.param(SAMPLE.replace(";04109;", ";4109;"), id="postcode without zero"),
        pytest.param(SAMPLE.replace(";0171 ", ";171"), id="phone without zero"),
        pytest.param(SAMPLE.replace("Straße;PLZ", "STRASSE; plz "), id="header case"),
        pytest.param(SAMPLE.replace(";ja;", ";JA;").replace("L-001;;", "l-001;;"), id="value case"),
        pytest.param(SAMPLE.replace("08.01.2027", "8.1.27 00:00"), id="short date"),
    ],
)
def test_excel_variant_does_not_change_the_result(read, text):
    assert read(text) == read(SAMPLE)


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [("97", 9700), ("97,5", 9750), ("97.50", 9750), ("1.190,00 €", 119000), ("45,- EUR", 4500)],
)
def test_parse_cents(text, expected_cents):
    assert cell_parsers.parse_cents(text) == expected_cents


@pytest.mark.parametrize(
    ("original", "replacement", "expected_problem"),
    [
        ("97,50", "97,500", "Row 2, column \"Preis\": '97,500' is no amount"),
        ("97,50", "", 'Row 2, column "Preis": a paid offer needs a price'),
        ("19,00", "190,00", 'Row 2, column "Privatanteil": the amount is above the price'),
        (";01067;", ";99999;", 'Row 5, column "PLZ": 99999 is not in the postcode table'),
        ("0171 3920002", "4,91714E+11", 'Row 4, column "Telefon"'),
        ("0171 3920002", "+43 1 1234567", 'Row 4, column "Telefon"'),
        ("Alltagshilfe Müller", "", 'Row 4, column "Name": the cell is empty'),
        ("Müller", "Müller\x00", "holds an invisible control character"),
        ("Demenz, F", "Yoga, F", "holds 'Yoga', which is none of: Demenz"),
        ("L-001;;", "L-001;Anders;", 'Row 3, column "Name": differs from row 2'),
        ("Schnuppertag", "Tagespflege, ganzer Tag", 'Row 3, column "Angebot"'),
        ("01.03.2027", "03/01/2027", "Row 4, column \"Frei ab\": '03/01/2027' is no date"),
        ("01.03.2027", "", 'Row 4, column "Frei ab": needs a date'),
        ("08.01.2027", "08.01.2028", 'Row 2, column "Stand": 2028-01-08 is in the future'),
        ("51,3412;12,3651", "12,3651;51,3412", 'Row 2, column "Breitengrad"'),
        (";ja;ja;", ";ja;nein;", 'Tagespflege needs "ja" in "Versorgungsvertrag"'),
        ("Pflegekasse;97", "App;97", 'Row 2, column "Abrechnung"'),
        ("Mit Mittagessen.", "Mit Essen; gern", "Row 3: a value has no column header"),
        (";Privatanteil;", ";Eigenanteil;", 'column "Privatanteil": the column is missing'),
    ],
)
def test_problem_names_row_column_and_cause(read, original, replacement, expected_problem):
    with pytest.raises(ImportFileError) as error:
        read(SAMPLE.replace(original, replacement))

    assert expected_problem in str(error.value)


def test_file_without_rows_is_refused(read):
    with pytest.raises(ImportFileError, match="no rows"):
        read(SAMPLE.splitlines()[0])
