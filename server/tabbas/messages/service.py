from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from tabbas.accounts.agents import get_agent
from tabbas.accounts.models import Account
from tabbas.errors import ConflictError, ForbiddenError
from tabbas.extensions import db
from tabbas.messages.models import Message, Thread
from tabbas.messages.schemas import MessageUpsert, ReviewerMessageUpsert, ThreadUpsert
from tabbas.notifications.live import notify_account, notify_reviewers


def save_message(agent: Account, sender: Account, message_id: UUID, body: str) -> Message:
    """Append to the thread of agent. Idempotent on message_id."""
    if existing_message := db.session.get(Message, message_id):
        if (existing_message.agent_id, existing_message.sender_id) != (agent.id, sender.id):
            raise ForbiddenError(f"message {message_id} belongs to another sender or thread")
        return existing_message
    message = Message(
        id=message_id,
        agent_id=agent.id,
        sender_id=sender.id,
        sender_name=sender.display_name,
        body=body,
    )
    db.session.add(message)
    db.session.execute(insert(Thread).values(id=agent.id).on_conflict_do_nothing())
    notify_account(agent.id)
    notify_reviewers()
    return message


def save_agent_message(agent: Account, message_id: UUID, upsert: MessageUpsert) -> Message:
    return save_message(agent, agent, message_id, upsert.body)


def save_reviewer_message(
    reviewer: Account, agent_id: UUID, upsert: ReviewerMessageUpsert
) -> Message:
    agent = get_agent(agent_id)
    if not agent.is_active:
        raise ConflictError(f"agent {agent_id} is deactivated", code="agent_inactive")
    return save_message(agent, reviewer, upsert.id, upsert.body)


def advance_read_position(
    agent_id: UUID, column: InstrumentedAttribute[int], read_sequence: int
) -> None:
    """The position never decreases, and never passes the thread's latest message."""
    latest_sequence = db.session.scalar(
        select(func.max(Message.sequence)).where(Message.agent_id == agent_id)
    )
    position = min(read_sequence, latest_sequence or 0)
    db.session.execute(
        insert(Thread)
        .values({Thread.id: agent_id, column: position})
        .on_conflict_do_update(
            index_elements=[Thread.id], set_={column: func.greatest(column, position)}
        )
    )


def save_agent_read_position(agent: Account, thread_id: UUID, upsert: ThreadUpsert) -> None:
    if thread_id != agent.id:
        raise ForbiddenError(f"thread {thread_id} belongs to another agent")
    advance_read_position(agent.id, Thread.agent_read_sequence, upsert.read_sequence)


def save_reviewer_read_position(agent_id: UUID, upsert: ThreadUpsert) -> None:
    """Reviewers share one inbox, so they share one read position in each thread."""
    agent = get_agent(agent_id)
    advance_read_position(agent.id, Thread.reviewer_read_sequence, upsert.read_sequence)
    notify_reviewers()
