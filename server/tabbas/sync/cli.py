import click
from flask.cli import AppGroup

from tabbas.sync.epoch import rotate_epoch
from tabbas.transactions import commit_transaction

commands = AppGroup("sync", help="Device synchronization.")


@commands.command("rotate-epoch")
def run_rotate_epoch() -> None:
    """After a restore, make every device pull again and resend what the server lacks."""
    epoch = rotate_epoch()
    commit_transaction()
    click.echo(f"The sync epoch is now {epoch}.")
