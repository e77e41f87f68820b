"""Reads the records of a places file as a spreadsheet saves it."""

import csv
import re
from collections.abc import Iterator
from io import StringIO
from itertools import islice, zip_longest
from pathlib import Path
from typing import NamedTuple

REQUIRED_COLUMNS = ("name", "lat", "lng", "category")
OPTIONAL_COLUMNS = ("address", "phone", "place_id")
COLUMN_ALIASES = {
    "business_name": "name",
    "latitude": "lat",
    "longitude": "lng",
    "long": "lng",
    "lon": "lng",
    "phone_number": "phone",
    "placeid": "place_id",
}
DELIMITERS = (",", ";", "\t")
MAX_HEADER_ROW_NUMBER = 20


class PlaceFileError(Exception):
    """The file cannot be imported. The message names each row and cause."""


class Header(NamedTuple):
    row_number: int
    delimiter: str
    column_names: list[str]

    @property
    def missing_columns(self) -> list[str]:
        return [name for name in REQUIRED_COLUMNS if name not in self.column_names]


class CsvRecord(NamedTuple):
    # Counted as a spreadsheet does: from 1, with title rows and empty rows.
    row_number: int
    cells: dict[str, str]
    # Cells after the header's last column, which an unquoted delimiter produces.
    extra_cells: list[str]


class CsvTable(NamedTuple):
    records: list[CsvRecord]
    ignored_columns: list[str]


def read_table(path: Path) -> CsvTable:
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise PlaceFileError(
            f'{path.name} is not UTF-8 at byte {error.start}; save it as "CSV UTF-8"'
        ) from None
    header = find_header(text)
    names = header.column_names
    records = [
        CsvRecord(
            row_number,
            cells=dict(zip_longest(names, cells[: len(names)], fillvalue="")),
            extra_cells=cells[len(names) :],
        )
        for row_number, cells in islice(split_rows(text, header.delimiter), header.row_number, None)
        if any(cells)
    ]
    if not records:
        raise PlaceFileError(f"{path.name} has no rows below its header")
    known_columns = REQUIRED_COLUMNS + OPTIONAL_COLUMNS
    return CsvTable(records, [name for name in names if name and name not in known_columns])


def find_header(text: str) -> Header:
    """Return the row and delimiter that yield the most required column names."""
    candidates = [
        Header(row_number, delimiter, [normalize_column_name(cell) for cell in cells])
        for delimiter in DELIMITERS
        for row_number, cells in islice(
            split_rows(text, delimiter, is_strict=False), MAX_HEADER_ROW_NUMBER
        )
    ]
    if not candidates:
        raise PlaceFileError("the file is empty")
    header = min(candidates, key=lambda candidate: len(candidate.missing_columns))
    if header.missing_columns:
        raise PlaceFileError(
            f"row {header.row_number}: the header lacks {', '.join(header.missing_columns)}; "
            f"expected the columns {', '.join(REQUIRED_COLUMNS)}, "
            "separated by commas, semicolons or tabs"
        )
    for name in REQUIRED_COLUMNS + OPTIONAL_COLUMNS:
        if header.column_names.count(name) > 1:
            raise PlaceFileError(f"row {header.row_number}: the header repeats the column {name}")
    return header


def split_rows(
    text: str, delimiter: str, is_strict: bool = True
) -> Iterator[tuple[int, list[str]]]:
    """Yield each row's number and its cells, with whitespace collapsed."""
    reader = csv.reader(
        StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, [" ".join(cell.split()) for cell in cells]
    except csv.Error as error:
        raise PlaceFileError(f"row {row_number + 1}: {error}; check its quotation marks") from None


def normalize_column_name(cell: str) -> str:
    name = re.sub(r"\W+", "_", cell.casefold()).strip("_")
    return COLUMN_ALIASES.get(name, name)
