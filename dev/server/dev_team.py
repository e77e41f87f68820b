"""Accounts with generated passwords, for tests and benchmarks that need their own data."""

from secrets import token_hex, token_urlsafe
from typing import Any, cast

from redis import Redis
from werkzeug.security import generate_password_hash

from tabbas.accounts.models import Account, Role
from tabbas.config import get_settings
from tabbas.extensions import db
from tabbas.territories.assignments import assign_agent
from tabbas.territories.models import Territory
from tabbas.transactions import commit_transaction

# Contains the simulated phone's default position.
POLYGON = [[6.49, 3.36], [6.53, 3.36], [6.53, 3.40], [6.49, 3.40]]


def build_account(role: Role, display_name: str, password: str) -> Account:
    """Hash with one PBKDF2 iteration. A hash names its method, so the server needs no setting."""
    return Account(
        role=role,
        agent_code=f"T-{token_hex(4).upper()}",
        display_name=display_name,
        password_hash=generate_password_hash(password, "pbkdf2:sha256:1"),
    )


def create_login(role: Role, display_name: str) -> tuple[Account, dict[str, Any]]:
    password = token_urlsafe()
    account = build_account(role, display_name, password)
    db.session.add(account)
    db.session.flush()
    login = {
        "id": account.id,
        "agentCode": account.agent_code,
        "password": password,
        "displayName": display_name,
    }
    return account, login


def generate_team_number() -> int:
    """Return a new five-digit number, so that no team's name is a prefix of another's."""
    settings = get_settings()
    with Redis.from_url(settings.redis_url.get_secret_value()) as redis:
        return 10_000 + cast(int, redis.incr(f"{settings.redis_key_prefix}team_count"))


def create_team(agent_count: int) -> dict[str, Any]:
    team_number = generate_team_number()
    reviewer, reviewer_login = create_login(Role.REVIEWER, f"Ngozi Eze {team_number}")
    territory = Territory(name=f"Zone {team_number}", polygon=POLYGON, created_by=reviewer.id)
    db.session.add(territory)
    agent_logins = []
    for index in range(agent_count):
        agent, login = create_login(Role.AGENT, f"Tunde Bello {team_number}-{index + 1}")
        assign_agent(agent, territory.id, reviewer.id)
        agent_logins.append(login)
    commit_transaction()
    return {
        "territory": {"id": territory.id, "name": territory.name},
        "agents": agent_logins,
        "reviewer": reviewer_login,
    }
