import sys
from collections import Counter
from pathlib import Path

import click
from flask.cli import AppGroup

from tabbas.places.csv_reader import PlaceFileError, read_table
from tabbas.places.row_parser import RowParser
from tabbas.places.service import ImportOutcome, PlaceRow, import_places
from tabbas.territories.geometry import Coordinates
from tabbas.transactions import commit_transaction

BATCH_SIZE = 1000

commands = AppGroup("places", help="Prospects that agents find with nearby search.")


@commands.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def run_import(file: Path) -> None:
    """Add or update places from a UTF-8 CSV file.

    The columns are name, lat, lng and category (an id or a name), and optionally address, phone
    and place_id. A row without a place_id is identified by its name and coordinates. If any row
    is invalid, nothing is imported.
    """
    parser = RowParser()
    try:
        table = read_table(file)
        with click.progressbar(table.records, label="Checking", file=sys.stderr) as records:
            rows = parser.parse_records(records)
    except PlaceFileError as error:
        raise click.ClickException(f"Nothing was imported.\n{error}") from None
    counts = import_in_batches(rows)
    commit_transaction()

    click.echo(
        f"{counts[ImportOutcome.ADDED]} added, {counts[ImportOutcome.UPDATED]} updated, "
        f"{counts[ImportOutcome.UNCHANGED]} unchanged."
    )
    if erased_count := counts[ImportOutcome.ERASED]:
        click.echo(f"{erased_count} skipped: the provider's data was erased on request.")
    positions = (Coordinates(row.lat, row.lng) for row in rows)
    if outside_count := sum(not parser.is_in_territory(position) for position in positions):
        click.echo(f"{outside_count} outside every territory, where no agent searches yet.")
    if table.ignored_columns:
        click.echo(f"Ignored columns: {', '.join(table.ignored_columns)}.")


def import_in_batches(rows: list[PlaceRow]) -> Counter[ImportOutcome]:
    counts: Counter[ImportOutcome] = Counter()
    start_indexes = range(0, len(rows), BATCH_SIZE)
    with click.progressbar(start_indexes, label="Importing", file=sys.stderr) as progress:
        for start_index in progress:
            counts += import_places(rows[start_index : start_index + BATCH_SIZE])
    return counts
