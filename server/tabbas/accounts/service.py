"""Account administration."""

from secrets import choice

from sqlalchemy import select
from werkzeug.security import generate_password_hash

from tabbas.accounts.lockout import acquire_failure_counter, clear_failures
from tabbas.accounts.models import Account, Role
from tabbas.accounts.sessions import revoke_account_sessions
from tabbas.audit.service import record_audit_event
from tabbas.errors import ConflictError, NotFoundError
from tabbas.extensions import db

# Omits 0, 1, i, l and o, which are confused when a password is copied from paper.
PASSWORD_ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz"


def normalize_agent_code(agent_code: str) -> str:
    return agent_code.strip().upper()


def find_account(agent_code: str) -> Account | None:
    return db.session.scalar(select(Account).filter_by(agent_code=normalize_agent_code(agent_code)))


def get_account(agent_code: str) -> Account:
    account = find_account(agent_code)
    if account is None:
        raise NotFoundError(f"no account has agent_code {normalize_agent_code(agent_code)}")
    return account


def generate_password() -> str:
    """Return four groups of four characters: 79 bits."""
    return "-".join("".join(choice(PASSWORD_ALPHABET) for _ in range(4)) for _ in range(4))


def create_account(agent_code: str, display_name: str, role: Role, password: str) -> Account:
    if existing_account := find_account(agent_code):
        raise ConflictError(f"agent_code {existing_account.agent_code} is already in use")
    account = Account(
        agent_code=normalize_agent_code(agent_code),
        display_name=display_name,
        role=role,
        password_hash=generate_password_hash(password),
    )
    db.session.add(account)
    db.session.flush()
    record_audit_event("account.created", None, account.id, role=role)
    return account


def reset_password(account: Account, password: str) -> None:
    # Waits for a sign-in that is checking the old password, so that its session is revoked too.
    acquire_failure_counter(account.agent_code)
    account.password_hash = generate_password_hash(password)
    clear_failures(account.agent_code)
    revoke_account_sessions(account)
    record_audit_event("account.password_reset", None, account.id)


def unlock_account(account: Account) -> None:
    clear_failures(account.agent_code)
    record_audit_event("account.unlocked", None, account.id)


def deactivate_account(account: Account) -> None:
    account.is_active = False
    revoke_account_sessions(account)
    record_audit_event("account.deactivated", None, account.id)


def reactivate_account(account: Account) -> None:
    account.is_active = True
    record_audit_event("account.reactivated", None, account.id)
