"""Checks and parses the cells of a places file, which a spreadsheet may have reformatted."""

import re
from contextlib import suppress

import phonenumbers

from tabbas.places.csv_reader import REQUIRED_COLUMNS, CsvRecord
from tabbas.providers.phone import is_valid_phone

# The limits of the provider fields that a place prefills.
MAX_CELL_LENGTHS = {"name": 120, "address": 250, "place_id": 120}
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f]")
DECIMAL_PATTERN = re.compile(r"[+-]?[0-9]+([.,][0-9]+)?")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]+", re.IGNORECASE)


class InvalidRowError(Exception):
    """The message states the cause. The caller adds the row number."""


def check_cells(record: CsvRecord) -> None:
    if any(record.extra_cells):
        raise InvalidRowError(
            "has more cells than the header; quote each value that contains the delimiter"
        )
    if empty_columns := [name for name in REQUIRED_COLUMNS if not record.cells[name]]:
        raise InvalidRowError(f"has no {', '.join(empty_columns)}")
    for name, max_length in MAX_CELL_LENGTHS.items():
        cell = record.cells.get(name, "")
        if len(cell) > max_length:
            raise InvalidRowError(f"{name} has {len(cell)} characters; the limit is {max_length}")
        if match := CONTROL_CHARACTER_PATTERN.search(cell):
            raise InvalidRowError(f"{name} contains the control character {match[0]!r}")
    for name in ("phone", "place_id"):
        if SCIENTIFIC_NOTATION_PATTERN.fullmatch(record.cells.get(name, "")):
            raise InvalidRowError(
                f"{name} {record.cells[name]!r} was rounded by the spreadsheet; "
                "format the column as text and enter it again"
            )


def parse_degrees(column_name: str, cell: str) -> float:
    # No coordinate reaches 1,000, so a comma is always a decimal separator.
    if not DECIMAL_PATTERN.fullmatch(cell):
        raise InvalidRowError(
            f"{column_name} is {cell!r}; expected decimal degrees, such as 6.5095"
        )
    return float(cell.replace(",", "."))


def remove_zero_fraction(cell: str) -> str:
    """Undo a number format that wrote 1001 as 1001.00."""
    return re.sub(r"^([0-9]+)[.,]0+$", r"\1", cell)


def parse_phone(cell: str) -> str:
    """Accept national and international forms, also without the leading 0 or +."""
    with suppress(phonenumbers.NumberParseException):
        number = phonenumbers.parse(cell, "NG")
        phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
        if is_valid_phone(phone):
            return phone
    raise InvalidRowError(f"phone is {cell!r}; expected a Nigerian number, such as 0803 000 0142")
