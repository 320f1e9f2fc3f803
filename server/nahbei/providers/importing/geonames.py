"""Reads the postcode file DE.txt of GeoNames."""

import re
from collections import defaultdict
from pathlib import Path
from statistics import fmean

from nahbei.providers.distance import Coordinates
from nahbei.providers.importing.cell_parsers import create_degrees_parser
from nahbei.providers.importing.columns import LAT_RANGE, LNG_RANGE
from nahbei.providers.importing.errors import ImportFileError
from nahbei.providers.importing.spreadsheet import detect_encoding

COLUMN_COUNT = 12
POSTCODE_INDEX, LAT_INDEX, LNG_INDEX = 1, 9, 10

parse_lat = create_degrees_parser(*LAT_RANGE)
parse_lng = create_degrees_parser(*LNG_RANGE)


def read_geonames_centroids(path: Path) -> dict[str, Coordinates]:
    """Return each postcode's mean position. The file has one line per locality."""
    points = defaultdict(list)
    problems = []
    lines = path.read_text(encoding=detect_encoding(path)).splitlines()
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        try:
            postcode, point = parse_geonames_line(line)
            points[postcode].append(point)
        except ValueError as error:
            problems.append(f"Line {line_number}: {error}")
    if problems or not points:
        raise ImportFileError(problems or ["The file has no postcodes."])
    return {
        postcode: Coordinates(*map(fmean, zip(*group, strict=True)))
        for postcode, group in points.items()
    }


def parse_geonames_line(line: str) -> tuple[str, Coordinates]:
    cells = line.split("\t")
    if len(cells) != COLUMN_COUNT or cells[0] != "DE":
        raise ValueError(f'expected {COLUMN_COUNT} tab-separated columns that start with "DE"')
    postcode, lat, lng = cells[POSTCODE_INDEX], cells[LAT_INDEX], cells[LNG_INDEX]
    if not re.fullmatch(r"[0-9]{5}", postcode):
        raise ValueError(f'"{postcode}" is no postcode of five digits')
    try:
        return postcode, Coordinates(parse_lat(lat), parse_lng(lng))
    except ValueError:
        raise ValueError(f'"{lat}", "{lng}" is no position in Germany') from None
