from tabbas.accounts.authorization import (
    allow_anonymous,
    allow_refresh_token,
    get_current_session_id,
)
from tabbas.accounts.schemas import AccountRecord, LoginRequest, LoginResponse, TokenPair
from tabbas.accounts.service import authenticate_account
from tabbas.accounts.sessions import issue_tokens, revoke_session, start_session
from tabbas.api import create_blueprint
from tabbas.audit.service import record_audit_event
from tabbas.transactions import commit_transaction

blueprint = create_blueprint("accounts")


@blueprint.post("/auth/login", responses={200: LoginResponse})
@allow_anonymous
def sign_in(body: LoginRequest) -> LoginResponse:
    account = authenticate_account(body.agent_code, body.password)
    tokens = start_session(account)
    record_audit_event("account.signed_in", account.id, account.id)
    commit_transaction()
    return LoginResponse(**dict(tokens), account=AccountRecord.model_validate(account))


@blueprint.post("/auth/refresh", responses={200: TokenPair})
@allow_refresh_token
def refresh_tokens() -> TokenPair:
    return issue_tokens(get_current_session_id())


@blueprint.post("/auth/logout", responses={204: None})
@allow_refresh_token
def sign_out() -> tuple[str, int]:
    revoke_session(get_current_session_id())
    commit_transaction()
    return "", 204
