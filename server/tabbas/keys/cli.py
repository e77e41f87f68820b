"""Key commands. pyproject.toml registers them as a Flask plugin, which needs no configured app."""

import secrets

import click
from cryptography.fernet import Fernet
from flask.cli import AppGroup

from tabbas.command_line import open_command_transaction
from tabbas.keys.rotation import rotate_columns, rotate_media_files

KEY_BYTE_COUNT = 32

commands = AppGroup("keys", help="Signing and encryption keys.")


@commands.command("generate", with_appcontext=False)
def run_generate() -> None:
    """Print new keys as lines for an environment file."""
    click.echo(f"JWT_SECRET_KEY={secrets.token_hex(KEY_BYTE_COUNT)}")
    click.echo(f"ENCRYPTION_KEYS={Fernet.generate_key().decode()}")
    click.echo(f"HMAC_KEY={secrets.token_hex(KEY_BYTE_COUNT)}")


@commands.command("rotate")
def run_rotate() -> None:
    """Encrypt stored values and media again with the first of ENCRYPTION_KEYS."""
    with open_command_transaction():
        row_count = rotate_columns()
        file_count = rotate_media_files()
    click.echo(f"Encrypted {row_count} rows and {file_count} files with the first key.")
