"""What reviewers read. Each query uses the (agent_id, sequence) index and scans no whole thread."""

from uuid import UUID

from sqlalchemy import Select, func, select, true
from sqlalchemy.orm import aliased

from tabbas.accounts.agents import IS_ACTIVE_AGENT
from tabbas.accounts.models import Account, AgentActivity
from tabbas.extensions import db
from tabbas.messages.models import Message, Thread
from tabbas.messages.schemas import (
    MessagePage,
    MessagePageQuery,
    ThreadAgentPage,
    ThreadDetails,
    ThreadPage,
)
from tabbas.name_search import build_name_filter
from tabbas.pagination import PageQuery, SearchQuery
from tabbas.territories.models import Territory

UNREAD_COUNT = (
    select(func.count())
    .where(
        Message.agent_id == Thread.id,
        Message.sender_id == Thread.id,
        Message.sequence > Thread.reviewer_read_sequence,
    )
    .correlate(Thread)
    .scalar_subquery()
)


def select_thread_agents() -> Select[UUID, str, str, str, bool]:
    return select(
        Account.id,
        Account.agent_code,
        Account.display_name.label("agent_name"),
        Territory.name.label("territory_name"),
        Account.is_active,
    ).outerjoin_from(Account, Territory, Territory.id == Account.territory_id)


def load_active_agent_page(query: SearchQuery) -> ThreadAgentPage:
    is_match = build_name_filter(
        query.text, Account.display_name, Account.agent_code, Territory.name
    )
    statement = (
        select_thread_agents()
        .where(IS_ACTIVE_AGENT, is_match)
        .order_by(Account.display_name, Account.id)
    )
    return ThreadAgentPage(**query.load_page(statement))


def load_thread_page(query: PageQuery) -> ThreadPage:
    """List the threads that have a message: unread first, and then most recent first."""
    latest_row = (
        select(Message)
        .where(Message.agent_id == Thread.id)
        .order_by(Message.sequence.desc())
        .limit(1)
        .lateral()
    )
    latest_message = aliased(Message, latest_row, name="latest_message")
    statement = (
        select_thread_agents()
        .add_columns(latest_message, UNREAD_COUNT.label("unread_count"))
        .join(Thread, Thread.id == Account.id)
        .join(latest_message, true())
        .order_by((UNREAD_COUNT > 0).desc(), latest_message.sent_at.desc(), Account.id)
    )
    return ThreadPage(**query.load_page(statement))


def count_unread_messages() -> int:
    return int(db.session.scalar(select(func.sum(UNREAD_COUNT)).select_from(Thread)) or 0)


def load_thread_details(agent: Account) -> ThreadDetails:
    read_sequence = func.coalesce(Thread.reviewer_read_sequence, 0)
    statement = (
        select_thread_agents()
        .add_columns(AgentActivity.last_sync_at, read_sequence.label("read_sequence"))
        .outerjoin(Thread, Thread.id == Account.id)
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
