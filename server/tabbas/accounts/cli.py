import click
from flask.cli import AppGroup
from sqlalchemy import select

from tabbas.accounts.lockout import list_locked_codes
from tabbas.accounts.models import Account, Role
from tabbas.accounts.service import (
    create_account,
    deactivate_account,
    generate_password,
    get_account,
    reactivate_account,
    reset_password,
    unlock_account,
)
from tabbas.command_line import open_command_transaction, parse_name, print_table
from tabbas.extensions import db

commands = AppGroup("accounts", help="Agent and reviewer accounts.")

agent_code_argument = click.argument("agent_code", type=parse_name)


def print_password(account: Account, password: str) -> None:
    click.echo(f"Password for {account.agent_code}, shown only once: {password}")


def get_status(account: Account, locked_codes: list[str]) -> str:
    if not account.is_active:
        return "deactivated"
    return "locked" if account.agent_code in locked_codes else "active"


@commands.command("create")
@agent_code_argument
@click.argument("display_name", type=parse_name)
@click.option(
    "--role", type=click.Choice(Role, case_sensitive=False), default="agent", show_default=True
)
def run_create(agent_code: str, display_name: str, role: Role) -> None:
    """Create an account with a generated password."""
    password = generate_password()
    with open_command_transaction():
        account = create_account(agent_code, display_name, role, password)
    print_password(account, password)


@commands.command("list")
def run_list() -> None:
    """List every account with its role and status."""
    accounts = db.session.scalars(select(Account).order_by(Account.agent_code)).all()
    locked_codes = list_locked_codes([account.agent_code for account in accounts])
    rows = [
        (account.agent_code, account.role, get_status(account, locked_codes), account.display_name)
        for account in accounts
    ]
    print_table(["AGENT CODE", "ROLE", "STATUS", "NAME"], rows)


@commands.command("reset-password")
@agent_code_argument
def run_reset_password(agent_code: str) -> None:
    """Generate a new password, end any lockout and revoke every session."""
    password = generate_password()
    with open_command_transaction():
        account = get_account(agent_code)
        reset_password(account, password)
    print_password(account, password)


@commands.command("unlock")
@agent_code_argument
def run_unlock(agent_code: str) -> None:
    """End the sign-in lockout that follows five wrong passwords."""
    with open_command_transaction():
        unlock_account(get_account(agent_code))
    click.echo(f"Unlocked {agent_code}.")


@commands.command("deactivate")
@agent_code_argument
def run_deactivate(agent_code: str) -> None:
    """Refuse sign-in and revoke every session. The account's work is kept."""
    with open_command_transaction():
        deactivate_account(get_account(agent_code))
    click.echo(f"Deactivated {agent_code}.")


@commands.command("reactivate")
@agent_code_argument
def run_reactivate(agent_code: str) -> None:
    """Allow sign-in again, with the same password."""
    with open_command_transaction():
        reactivate_account(get_account(agent_code))
    click.echo(f"Reactivated {agent_code}.")
