from pathlib import Path
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from tabbas.audit.service import record_audit_event
from tabbas.command_line import open_command_transaction, parse_name, print_table
from tabbas.extensions import db
from tabbas.privacy.export import build_export_archive
from tabbas.providers.models import Provider
from tabbas.providers.service import get_provider
from tabbas.text import fold_text

commands = AppGroup("providers", help="Providers' requests for their data.")


@commands.command("find")
@click.argument("text", type=parse_name)
def run_find(text: str) -> None:
    """List the ids of the providers whose name, address or +234 phone number contains TEXT."""
    providers = db.session.scalars(
        select(Provider)
        .where(Provider.search_text.contains(fold_text(text), autoescape=True))
        .order_by(Provider.business_name)
    )
    rows = [(row.id, row.phone, row.business_name, row.contact_name) for row in providers]
    print_table(["ID", "PHONE", "BUSINESS", "CONTACT"], rows)


@commands.command("export")
@click.argument("provider_id", type=click.UUID)
@click.option(
    "--output",
    "output_path",
    type=click.Path(path_type=Path),
    help="A file that does not exist yet. Defaults to provider-PROVIDER_ID.zip.",
)
def run_export(provider_id: UUID, output_path: Path | None) -> None:
    """Write a provider's data and photos to a ZIP file that only its owner can read."""
    output_path = output_path or Path(f"provider-{provider_id}.zip")
    with open_command_transaction():
        archive = build_export_archive(get_provider(provider_id))
        try:
            output_path.touch(mode=0o600, exist_ok=False)
            output_path.write_bytes(archive)
        except OSError as error:
            raise click.FileError(str(output_path), error.strerror) from None
        record_audit_event("provider.exported", None, provider_id)
    click.echo(f"Wrote {output_path}. It is not encrypted; delete it once the provider has it.")
