"""The reviewers' routes. A thread's id is its agent's id. Agents use sync instead."""

from tabbas.accounts.agents import get_agent
from tabbas.accounts.authorization import allow_reviewers, get_current_account
from tabbas.api import create_blueprint
from tabbas.messages.inbox import (
    count_unread_messages,
    load_active_agent_page,
    load_message_page,
    load_thread_details,
    load_thread_page,
)
from tabbas.messages.schemas import (
    MessagePage,
    MessagePageQuery,
    MessageRecord,
    ReviewerMessageUpsert,
    ThreadAgentPage,
    ThreadDetails,
    ThreadPage,
    ThreadUpsert,
    UnreadMessageCount,
)
from tabbas.messages.service import save_reviewer_message, save_reviewer_read_position
from tabbas.pagination import PageQuery, SearchQuery
from tabbas.schemas import IdPath
from tabbas.transactions import commit_transaction

blueprint = create_blueprint("messages")


@blueprint.get("/threads", responses={200: ThreadPage})
@allow_reviewers
def list_threads(query: PageQuery) -> ThreadPage:
    return load_thread_page(query)


@blueprint.get("/threads/unread-count", responses={200: UnreadMessageCount})
@allow_reviewers
def get_unread_message_count() -> UnreadMessageCount:
    return UnreadMessageCount(count=count_unread_messages())


@blueprint.get("/threads/agents", responses={200: ThreadAgentPage})
@allow_reviewers
def list_thread_agents(query: SearchQuery) -> ThreadAgentPage:
    """List the agents with whom a thread can be started."""
    return load_active_agent_page(query)


@blueprint.get("/threads/<id>", responses={200: ThreadDetails})
@allow_reviewers
def get_thread(path: IdPath) -> ThreadDetails:
    return load_thread_details(get_agent(path.id))


@blueprint.put("/threads/<id>/read-position", responses={200: ThreadDetails})
@allow_reviewers
def update_read_position(path: IdPath, body: ThreadUpsert) -> ThreadDetails:
    save_reviewer_read_position(path.id, body)
    commit_transaction()
    return load_thread_details(get_agent(path.id))


@blueprint.get("/threads/<id>/messages", responses={200: MessagePage})
@allow_reviewers
def list_messages(path: IdPath, query: MessagePageQuery) -> MessagePage:
    return load_message_page(get_agent(path.id), query)


@blueprint.post("/threads/<id>/messages", responses={200: MessageRecord})
@allow_reviewers
def create_message(path: IdPath, body: ReviewerMessageUpsert) -> MessageRecord:
    message = save_reviewer_message(get_current_account(), path.id, body)
    commit_transaction()
    return MessageRecord.model_validate(message)
