from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from tabbas.accounts.models import Account
from tabbas.accounts.ownership import find_owned_row
from tabbas.errors import ForbiddenError
from tabbas.extensions import db
from tabbas.messages.models import Message, Thread
from tabbas.messages.schemas import MessageUpsert, ThreadUpsert
from tabbas.notifications.live import notify_reviewers


def save_agent_message(agent: Account, message_id: UUID, upsert: MessageUpsert) -> Message:
    if existing_message := find_owned_row(Message, message_id, agent):
        return existing_message
    message = Message(
        id=message_id,
        agent_id=agent.id,
        sender_id=agent.id,
        sender_name=agent.display_name,
        body=upsert.body,
    )
    db.session.add(message)
    notify_reviewers()
    return message


def save_agent_read_position(agent: Account, thread_id: UUID, upsert: ThreadUpsert) -> None:
    if thread_id != agent.id:
        raise ForbiddenError(f"thread {thread_id} belongs to another agent")
    latest_sequence = func.greatest(Thread.agent_read_sequence, upsert.read_sequence)
    db.session.execute(
        insert(Thread)
        .values(id=thread_id, agent_read_sequence=upsert.read_sequence)
        .on_conflict_do_update(
            index_elements=[Thread.id], set_={"agent_read_sequence": latest_sequence}
        )
    )
