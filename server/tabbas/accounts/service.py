from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from tabbas.accounts.models import Account, Role
from tabbas.errors import UnauthorizedError
from tabbas.extensions import db


def normalize_agent_code(agent_code: str) -> str:
    return agent_code.strip().upper()


def find_account(agent_code: str) -> Account | None:
    return db.session.scalar(select(Account).filter_by(agent_code=normalize_agent_code(agent_code)))


def create_account(agent_code: str, display_name: str, role: Role, password: str) -> Account:
    account = Account(
        agent_code=normalize_agent_code(agent_code),
        display_name=display_name,
        role=role,
        password_hash=generate_password_hash(password),
    )
    db.session.add(account)
    db.session.flush()
    return account


def authenticate_account(agent_code: str, password: str) -> Account:
    account = find_account(agent_code)
    if not (account and account.is_active and check_password_hash(account.password_hash, password)):
        raise UnauthorizedError("agentCode or password is incorrect", code="invalid_credentials")
    return account
