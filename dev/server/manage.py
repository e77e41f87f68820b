"""Prepares or drops the development database."""

import click

from dev_clock import shift_clock
from dev_database import check_redis_connection, create_database, drop_database, migrate_database
from dev_environment import load_dev_settings
from seed.database import seed_database
from tabbas.app import create_app

commands = click.Group()


@commands.command("prepare")
@click.option("--seed/--no-seed", default=True)
def run_prepare(seed: bool) -> None:
    """Create, migrate and seed the database. Existing data is kept."""
    settings = load_dev_settings()
    check_redis_connection(settings)
    create_database(settings)
    app = create_app(settings)
    migrate_database(app)
    if seed:
        with app.app_context():
            seed_database()


@commands.command("drop")
def run_drop() -> None:
    """Drop the database and its media directory."""
    drop_database(load_dev_settings())


if __name__ == "__main__":
    shift_clock()
    commands()
