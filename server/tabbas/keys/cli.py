"""Key commands. pyproject.toml registers them as a Flask plugin, which needs no configured app."""

import secrets

import click
from cryptography.fernet import Fernet
from flask.cli import AppGroup

KEY_BYTE_COUNT = 32

commands = AppGroup("keys", help="Signing and encryption keys.")


@commands.command("generate", with_appcontext=False)
def run_generate() -> None:
    """Print new keys as lines for an environment file."""
    click.echo(f"JWT_SECRET_KEY={secrets.token_hex(KEY_BYTE_COUNT)}")
    click.echo(f"ENCRYPTION_KEYS={Fernet.generate_key().decode()}")
    click.echo(f"HMAC_KEY={secrets.token_hex(KEY_BYTE_COUNT)}")
