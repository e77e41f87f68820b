"""CSV that a spreadsheet opens without evaluating any cell."""

import csv
from collections.abc import Iterable, Sequence
from typing import TextIO

Cell = str | int | float | None

FORMULA_PREFIXES = ("=", "+", "-", "@")


def escape_cell(cell: Cell) -> Cell:
    """Prefix text that would start a formula with an apostrophe. A number stays a number."""
    if isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{cell}"
    return cell


def write_csv(output: TextIO, column_names: Sequence[str], rows: Iterable[Sequence[Cell]]) -> int:
    """Write a header line and rows, and return the row count."""
    # Quoting all text keeps a cell whole in a spreadsheet that also splits at semicolons.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC, lineterminator="\n")
    writer.writerow(column_names)
    row_count = 0
    for row in rows:
        writer.writerow(map(escape_cell, row))
        row_count += 1
    return row_count
