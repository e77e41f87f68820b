"""Role checks. They run before validation, and a route without an access rule is refused."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from flask import current_app, g, request

from tabbas.accounts.models import Account, Role
from tabbas.accounts.sessions import TokenType, decode_session_id, get_session_account
from tabbas.errors import ForbiddenError

View = TypeVar("View", bound=Callable[..., object])


@dataclass(frozen=True)
class AccessRule:
    """A route decorator that declares who may call the route."""

    roles: tuple[Role, ...] = ()
    token_type: TokenType | None = "access"

    def __call__(self, view: View) -> View:
        view.__dict__["access_rule"] = self
        return view


allow_anonymous = AccessRule(token_type=None)
allow_agents = AccessRule((Role.AGENT,))
allow_reviewers = AccessRule((Role.REVIEWER,))
allow_all_roles = AccessRule(tuple(Role))
allow_refresh_token = AccessRule(tuple(Role), "refresh")


def authorize_request() -> None:
    if request.endpoint is None:
        return
    view = current_app.view_functions[request.endpoint]
    rule: AccessRule = getattr(view, "access_rule", AccessRule())
    if rule.token_type is None:
        return
    token = request.authorization.token if request.authorization else None
    g.session_id = decode_session_id(token or "", rule.token_type)
    g.account = get_session_account(g.session_id)
    if g.account.role not in rule.roles:
        raise ForbiddenError(f"role {g.account.role} may not call {request.endpoint}")


def get_current_account() -> Account:
    account: Account = g.account
    return account


def get_current_session_id() -> UUID:
    session_id: UUID = g.session_id
    return session_id
