import click
from flask.cli import AppGroup

from tabbas.health.service import probe_database, probe_media_directory, probe_redis

commands = AppGroup("health", help="The services that the server depends on.")


@commands.command("check")
def run_check() -> None:
    """Check PostgreSQL, Redis and the media directory, and print one line for each failure."""
    results = [probe_database(), probe_redis(), probe_media_directory()]
    if failures := [result for result in results if result]:
        raise SystemExit("\n".join(failures))
    click.echo("PostgreSQL, Redis and the media directory are available.")
