"""Prepares or drops the development database."""

import json

import click

from dev_database import check_redis_connection, create_database, drop_database, migrate_database
from dev_environment import load_dev_settings
from dev_team import create_team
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


@commands.command("create-team")
@click.argument("agent_count", type=int)
def run_create_team(agent_count: int) -> None:
    """Create an empty territory with agents and a reviewer, and print their logins as JSON."""
    with create_app(load_dev_settings()).app_context():
        click.echo(json.dumps(create_team(agent_count), default=str))


@commands.command("drop")
def run_drop() -> None:
    """Drop the database and its media directory."""
    drop_database(load_dev_settings())


if __name__ == "__main__":
    commands()
