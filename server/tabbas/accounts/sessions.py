"""JWT access and refresh tokens. Each token's subject is the id of an AuthSession."""

from typing import Literal
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, select, update

from tabbas.accounts.models import Account, AuthSession
from tabbas.accounts.schemas import TokenPair
from tabbas.clock import get_current_time
from tabbas.errors import UnauthorizedError
from tabbas.extensions import db
from tabbas.notifications.live import notify_account

TokenType = Literal["access", "refresh"]


def start_session(account: Account) -> TokenPair:
    session = AuthSession(account_id=account.id)
    db.session.add(session)
    db.session.flush()
    return issue_tokens(session.id)


def refresh_session(session_id: UUID) -> TokenPair:
    """Earlier refresh tokens stay valid, so a lost response does not end the session."""
    db.session.execute(
        update(AuthSession).filter_by(id=session_id).values(refreshed_at=get_current_time())
    )
    return issue_tokens(session_id)


def issue_tokens(session_id: UUID) -> TokenPair:
    return TokenPair(
        access_token=create_access_token(str(session_id)),
        refresh_token=create_refresh_token(str(session_id)),
    )


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).filter_by(id=session_id))


def revoke_account_sessions(account: Account, kept_session_id: UUID | None = None) -> None:
    db.session.execute(
        delete(AuthSession).where(
            AuthSession.account_id == account.id, AuthSession.id != kept_session_id
        )
    )
    # A connected device responds with a request, whose 401 returns it to sign-in.
    notify_account(account.id)


def decode_session_id(token: str, token_type: TokenType) -> UUID:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        raise UnauthorizedError(f"{token_type} token is missing, invalid or expired") from None
    if claims["type"] != token_type:
        raise UnauthorizedError(f"token type is {claims['type']}; expected {token_type}")
    return UUID(claims["sub"])


def get_session_account(session_id: UUID) -> Account:
    account = db.session.scalar(
        select(Account).join(AuthSession).where(AuthSession.id == session_id, Account.is_active)
    )
    if account is None:
        raise UnauthorizedError("session is revoked")
    return account
