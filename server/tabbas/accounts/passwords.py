"""Password checks. A refusal updates the failure counter, so the caller commits after it too."""

from uuid import UUID

from werkzeug.security import check_password_hash, generate_password_hash

from tabbas.accounts.lockout import (
    acquire_failure_counter,
    check_lockout,
    clear_failures,
    record_failure,
)
from tabbas.accounts.models import Account
from tabbas.accounts.schemas import PasswordChange
from tabbas.accounts.service import find_account, normalize_agent_code
from tabbas.accounts.sessions import revoke_account_sessions
from tabbas.audit.service import record_audit_event
from tabbas.errors import InvalidInputError, UnauthorizedError


def is_password_correct(account: Account | None, password: str) -> bool:
    if account is None:
        # Takes as long as a check, so that the response time does not reveal an unknown code.
        generate_password_hash(password)
        return False
    return check_password_hash(account.password_hash, password)


def authenticate_account(agent_code: str, password: str) -> Account:
    counter = acquire_failure_counter(normalize_agent_code(agent_code))
    check_lockout(counter)
    account = find_account(agent_code)
    # Checked first, so that an unknown or deactivated code costs the same hashing work.
    is_correct = is_password_correct(account, password)
    if account and account.is_active and is_correct:
        clear_failures(account.agent_code)
        return account
    record_failure(counter)
    record_audit_event("account.password_refused", None, account.id if account else None)
    check_lockout(counter)
    raise UnauthorizedError("agentCode or password is incorrect", code="invalid_credentials")


def change_password(account: Account, change: PasswordChange, session_id: UUID) -> None:
    """Set the new password and revoke every session of account except session_id."""
    try:
        authenticate_account(account.agent_code, change.current_password)
    except UnauthorizedError:
        # After a 401 the device would refresh its token and repeat the attempt.
        raise InvalidInputError(
            "currentPassword is incorrect", code="invalid_credentials", field="currentPassword"
        ) from None
    if change.new_password == change.current_password:
        raise InvalidInputError("newPassword must differ from currentPassword", field="newPassword")
    account.password_hash = generate_password_hash(change.new_password)
    revoke_account_sessions(account, kept_session_id=session_id)
    record_audit_event("account.password_changed", account.id, account.id)
