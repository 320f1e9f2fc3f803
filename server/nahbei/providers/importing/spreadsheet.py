"""Reads the rows of a CSV file that Excel has saved."""

import csv
import unicodedata
from collections.abc import Iterator, Sequence
from contextlib import suppress
from itertools import islice, zip_longest
from pathlib import Path
from typing import NamedTuple, TextIO

from nahbei.providers.importing.errors import ImportFileError

ENCODINGS = ("utf-8-sig", "cp1252")
DELIMITERS = ";,\t"
MAX_HEADER_ROW_NUMBER = 30
UMLAUT_SPELLINGS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})


class SheetRow(NamedTuple):
    # As Excel counts it: a cell with line breaks is one row.
    number: int
    cells: dict[str, str]


def normalize_label(text: str) -> str:
    """Return a key that ignores case, spaces, punctuation and the spelling of umlauts."""
    return "".join(filter(str.isalnum, text.casefold().translate(UMLAUT_SPELLINGS)))


def read_sheet_rows(file: TextIO, *, headers: Sequence[str]) -> Iterator[SheetRow]:
    """Yield the non-empty rows below the header, with their cells keyed by `headers`."""
    delimiter, header_number, labels = find_header_row(file, headers)
    check_labels(labels, headers, row_number=header_number)
    indexes = {header: labels.index(normalize_label(header)) for header in headers}
    for number, cells in islice(split_rows(file, delimiter), header_number, None):
        if any(cell and not label for cell, label in zip_longest(cells, labels)):
            cause = f"a value has no column header; is a {delimiter!r} inside a value unquoted?"
            raise ImportFileError([f"Row {number}: {cause}"])
        if any(cells):
            padded_cells = cells + [""] * len(labels)
            yield SheetRow(number, {name: padded_cells[index] for name, index in indexes.items()})


def detect_encoding(path: Path) -> str:
    """Tell Excel's "CSV UTF-8" from its plain "CSV", which is Windows-1252."""
    data = path.read_bytes()
    for encoding in ENCODINGS:
        with suppress(UnicodeDecodeError):
            data.decode(encoding)
            return encoding
    raise ImportFileError(['Unknown encoding. Save the file as "CSV UTF-8".'])


def split_rows(file: TextIO, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yield the numbered rows of `file`, from its start."""
    file.seek(0)
    reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True)
    try:
        for number, cells in enumerate(reader, start=1):
            yield number, [unicodedata.normalize("NFC", cell.strip()) for cell in cells]
    except csv.Error as error:
        raise ImportFileError([f"Line {reader.line_num}: {error}"]) from None


def find_header_row(file: TextIO, headers: Sequence[str]) -> tuple[str, int, list[str]]:
    """Return the delimiter, the number and the labels of the first row with several `headers`."""
    expected_labels = {normalize_label(header) for header in headers}
    for delimiter in DELIMITERS:
        for number, cells in islice(split_rows(file, delimiter), MAX_HEADER_ROW_NUMBER):
            labels = [normalize_label(cell) for cell in cells]
            if len(expected_labels.intersection(labels)) >= 3:
                return delimiter, number, labels
    cause = f'No header row found. Save the file as "CSV UTF-8", with: {", ".join(headers)}'
    raise ImportFileError([cause])


def check_labels(labels: list[str], headers: Sequence[str], *, row_number: int) -> None:
    problems = [
        f'Row {row_number}, column "{header}": the column is {"repeated" if count else "missing"}'
        for header in headers
        if (count := labels.count(normalize_label(header))) != 1
    ]
    if problems:
        raise ImportFileError(problems)
