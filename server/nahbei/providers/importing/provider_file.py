"""Reads a provider file: one row per offer, grouped by the provider's external id."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from pathlib import Path

from nahbei.providers.distance import Coordinates
from nahbei.providers.importing.columns import (
    HEADERS,
    OFFER_COLUMNS,
    PROVIDER_COLUMNS,
    Fields,
    parse_cells,
)
from nahbei.providers.importing.errors import CellError, ImportFileError
from nahbei.providers.importing.spreadsheet import SheetRow, detect_encoding, read_sheet_rows
from nahbei.providers.importing.validation import validate_offer, validate_provider


@dataclass(slots=True)
class ProviderRecord:
    row_number: int
    fields: Fields
    offers: list[Fields] = field(default_factory=list)


def read_provider_file(
    path: Path, *, centroids: Mapping[str, Coordinates], today: date
) -> list[ProviderRecord]:
    """Return the file's providers, or raise ImportFileError with the first problem of each row."""
    records: dict[str, ProviderRecord] = {}
    problems = []
    with path.open(encoding=detect_encoding(path)) as file:
        for row in read_sheet_rows(file, headers=list(HEADERS.values())):
            try:
                add_row(records, row, centroids=centroids, today=today)
            except CellError as error:
                problems.append(f"Row {row.number}, {error}")
    if problems or not records:
        raise ImportFileError(problems or ["The file has no rows below its header."])
    return list(records.values())


def add_row(
    records: dict[str, ProviderRecord],
    row: SheetRow,
    *,
    centroids: Mapping[str, Coordinates],
    today: date,
) -> None:
    cell_values = parse_cells(row.cells, PROVIDER_COLUMNS)
    record = records.get(cell_values.get("external_id", ""))
    if record is None:
        fields = validate_provider(cell_values, centroids=centroids, today=today)
        record = records[fields["external_id"]] = ProviderRecord(row.number, fields)
    # A provider's further rows repeat its cells or leave them empty.
    for name, value in cell_values.items():
        if value != record.fields[name]:
            cause = f"differs from row {record.row_number}, which has the same Kennung"
            raise CellError(HEADERS[name], cause)

    offer = validate_offer(parse_cells(row.cells, OFFER_COLUMNS), provider=record.fields)
    if any(other["title"].casefold() == offer["title"].casefold() for other in record.offers):
        raise CellError(HEADERS["title"], f'the provider already has "{offer["title"]}"')
    record.offers.append(offer)
