from collections.abc import Iterator
from contextlib import contextmanager

from tabbas.accounts.authorization import (
    allow_all_roles,
    allow_anonymous,
    allow_refresh_token,
    get_current_account,
    get_current_session_id,
)
from tabbas.accounts.passwords import authenticate_account, change_password
from tabbas.accounts.rate_limit import configure_limiter, limit_sign_in_rate
from tabbas.accounts.schemas import (
    AccountRecord,
    LockoutResponse,
    LoginRequest,
    LoginResponse,
    PasswordChange,
    TokenPair,
)
from tabbas.accounts.sessions import refresh_session, revoke_session, start_session
from tabbas.api import create_blueprint
from tabbas.audit.service import record_audit_event
from tabbas.errors import ApiError
from tabbas.transactions import commit_transaction

blueprint = create_blueprint("accounts")
blueprint.record_once(configure_limiter)


@contextmanager
def commit_password_attempt() -> Iterator[None]:
    """Commit the block after a refusal too, which stores the failure count."""
    try:
        yield
    except ApiError:
        commit_transaction()
        raise
    commit_transaction()


@blueprint.post("/auth/login", responses={200: LoginResponse, 423: LockoutResponse})
@allow_anonymous
@limit_sign_in_rate
def sign_in(body: LoginRequest) -> LoginResponse:
    with commit_password_attempt():
        account = authenticate_account(body.agent_code, body.password)
        tokens = start_session(account)
        record_audit_event("account.signed_in", account.id, account.id)
    return LoginResponse(**dict(tokens), account=AccountRecord.model_validate(account))


@blueprint.post("/auth/refresh", responses={200: TokenPair})
@allow_refresh_token
def refresh_tokens() -> TokenPair:
    tokens = refresh_session(get_current_session_id())
    commit_transaction()
    return tokens


@blueprint.post("/auth/logout", responses={204: None})
@allow_refresh_token
def sign_out() -> tuple[str, int]:
    account = get_current_account()
    revoke_session(get_current_session_id())
    record_audit_event("account.signed_out", account.id, account.id)
    commit_transaction()
    return "", 204


@blueprint.put("/auth/password", responses={204: None, 423: LockoutResponse})
@allow_all_roles
def update_password(body: PasswordChange) -> tuple[str, int]:
    with commit_password_attempt():
        change_password(get_current_account(), body, get_current_session_id())
    return "", 204
