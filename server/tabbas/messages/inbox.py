"""What reviewers read. Each query uses the (agent_id, sequence) index and scans no whole thread."""

from uuid import UUID

from sqlalchemy import Select, func, select, true
from sqlalchemy.orm import aliased

from tabbas.accounts.models import Account, AgentActivity, Role
from tabbas.extensions import db
from tabbas.messages.models import Message, Thread
from tabbas.messages.schemas import (
    MessagePage,
    MessagePageQuery,
    ThreadAgentList,
    ThreadDetails,
    ThreadPage,
)
from tabbas.pagination import PageQuery
from tabbas.territories.models import Territory

# An agent has no Thread row until either side has read a message.
READ_SEQUENCE = func.coalesce(Thread.reviewer_read_sequence, 0)

UNREAD_COUNT = (
    select(func.count())
    .where(
        Message.agent_id == Account.id,
        Message.sender_id == Account.id,
        Message.sequence > READ_SEQUENCE,
    )
    .correlate(Account, Thread)
    .scalar_subquery()
    .label("unread_count")
)


def select_thread_agents() -> Select[UUID, str, str, str, bool]:
    return (
        select(
            Account.id,
            Account.agent_code,
            Account.display_name.label("agent_name"),
            Territory.name.label("territory_name"),
            Account.is_active,
        )
        .select_from(Account)
        .outerjoin(Territory, Territory.id == Account.territory_id)
        .outerjoin(Thread, Thread.id == Account.id)
        .where(Account.role == Role.AGENT)
    )


def load_active_agents() -> ThreadAgentList:
    statement = select_thread_agents().where(Account.is_active).order_by(Account.display_name)
    return ThreadAgentList.model_validate({"items": db.session.execute(statement).all()})


def load_thread_page(query: PageQuery) -> ThreadPage:
    """List the threads that have a message: unread first, and then most recent first."""
    latest_row = (
        select(Message)
        .where(Message.agent_id == Account.id)
        .order_by(Message.sequence.desc())
        .limit(1)
        .lateral()
    )
    latest_message = aliased(Message, latest_row, name="latest_message")
    statement = (
        select_thread_agents()
        .add_columns(latest_message, UNREAD_COUNT)
        .join(latest_message, true())
        .order_by((UNREAD_COUNT > 0).desc(), latest_message.sent_at.desc(), Account.id)
    )
    rows = db.session.execute(query.limit_statement(statement)).all()
    return ThreadPage.model_validate(query.build_page(rows))


def count_unread_messages() -> int:
    threads = select_thread_agents().add_columns(UNREAD_COUNT).subquery()
    return int(db.session.scalar(select(func.sum(threads.c.unread_count))) or 0)


def load_thread_details(agent: Account) -> ThreadDetails:
    statement = (
        select_thread_agents()
        .add_columns(AgentActivity.last_sync_at, READ_SEQUENCE.label("read_sequence"))
        .outerjoin(AgentActivity, AgentActivity.agent_id == Account.id)
        .where(Account.id == agent.id)
    )
    return ThreadDetails.model_validate(db.session.execute(statement).one())


def load_message_page(agent: Account, query: MessagePageQuery) -> MessagePage:
    """Page by sequence: a new message would shift every offset."""
    statement = select(Message).where(Message.agent_id == agent.id)
    if query.before_sequence is not None:
        statement = statement.where(Message.sequence < query.before_sequence)
    statement = statement.order_by(Message.sequence.desc()).limit(query.limit + 1)
    messages = db.session.scalars(statement).all()
    return MessagePage.model_validate(
        {"items": messages[: query.limit], "has_more": len(messages) > query.limit}
    )
