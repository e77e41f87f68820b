import json
from datetime import datetime, timedelta
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from tabbas.audit.models import AuditEvent
from tabbas.clock import LAGOS_TIMEZONE, get_day_start
from tabbas.command_line import print_table
from tabbas.extensions import db

commands = AppGroup("audit", help="The append-only audit log.")

DATE = click.DateTime(["%Y-%m-%d"])


@commands.command("list")
@click.option("--action", help="An action or its prefix, such as package.")
@click.option("--actor", help="The agent code of the account that acted.")
@click.option("--subject", type=click.UUID, help="The id of a package, provider or account.")
@click.option("--since", type=DATE, help="The first day, in Africa/Lagos.")
@click.option("--until", type=DATE, help="The last day, in Africa/Lagos.")
@click.option("--limit", type=click.IntRange(1, 1_000_000), default=100, show_default=True)
def run_list(
    action: str | None,
    actor: str | None,
    subject: UUID | None,
    since: datetime | None,
    until: datetime | None,
    limit: int,
) -> None:
    """List the events that match every filter, newest first."""
    # By table name, because the accounts package imports this one.
    accounts = db.metadata.tables["account"]
    statement = (
        select(AuditEvent, accounts.c.agent_code)
        .outerjoin(accounts, accounts.c.id == AuditEvent.actor_id)
        .order_by(AuditEvent.id.desc())
    )
    if action:
        statement = statement.where(AuditEvent.action.startswith(action, autoescape=True))
    if actor:
        statement = statement.where(accounts.c.agent_code == actor.strip().upper())
    if subject:
        statement = statement.where(AuditEvent.subject_id == subject)
    if since:
        statement = statement.where(AuditEvent.occurred_at >= get_day_start(since.date()))
    if until:
        end_time = get_day_start(until.date()) + timedelta(days=1)
        statement = statement.where(AuditEvent.occurred_at < end_time)
    rows = [format_event(*row) for row in db.session.execute(statement.limit(limit))]
    print_table(["TIME", "ACTION", "ACTOR", "SUBJECT", "DETAILS"], rows)


def format_event(event: AuditEvent, actor_code: str | None) -> list[object]:
    return [
        event.occurred_at.astimezone(LAGOS_TIMEZONE).isoformat(timespec="seconds"),
        event.action,
        actor_code,
        event.subject_id,
        json.dumps(event.details) if event.details else None,
    ]
