from datetime import datetime
from pathlib import Path
from typing import TextIO

import click
from flask.cli import AppGroup

from tabbas.audit.service import record_audit_event
from tabbas.clock import format_month
from tabbas.reports.csv_output import write_csv
from tabbas.reports.exports import (
    ProviderRow,
    TargetRow,
    generate_provider_rows,
    generate_target_rows,
)
from tabbas.schemas import check_year_range
from tabbas.transactions import commit_transaction

commands = AppGroup("reports", help="CSV exports.")

output_option = click.option(
    "--output",
    type=click.File("w", encoding="utf-8"),
    default="-",
    help="The CSV file. Defaults to standard output.",
)


def validate_year(_context: click.Context, _option: click.Parameter, value: datetime) -> datetime:
    try:
        return check_year_range(value)
    except ValueError as error:
        raise click.BadParameter(str(error)) from error


@commands.command("export-targets")
@click.option("--month", type=click.DateTime(["%Y-%m"]), callback=validate_year, required=True)
@output_option
def run_export_targets(month: datetime, output: TextIO) -> None:
    """Write each agent's target, submissions and approvals for one month."""
    row_count = write_csv(output, TargetRow._fields, generate_target_rows(format_month(month)))
    click.echo(f"Agents exported: {row_count}", err=True)


@commands.command("export-providers")
@click.option("--since", type=click.DateTime(["%Y-%m-%d"]), callback=validate_year, required=True)
@click.option(
    "--photo-directory",
    type=click.Path(file_okay=False, writable=True, path_type=Path),
    default="provider-photos",
    show_default=True,
    help="Receives the photos. The paths in the CSV are relative to it.",
)
@output_option
def run_export_providers(since: datetime, photo_directory: Path, output: TextIO) -> None:
    """Write the providers approved since a date, with their profile and portfolio photos."""
    record_audit_event("providers.exported", None, None, since=since.date().isoformat())
    commit_transaction()
    rows = generate_provider_rows(since.date(), photo_directory)
    try:
        row_count = write_csv(output, ProviderRow._fields, rows)
    except OSError as error:
        raise click.ClickException(f"the export is incomplete: {error}") from error
    click.echo(f"Providers exported: {row_count}; photos: {photo_directory.resolve()}", err=True)
