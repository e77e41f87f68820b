from uuid import UUID

from tabbas.accounts.models import Account
from tabbas.accounts.ownership import find_owned_row
from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.issues.models import Issue
from tabbas.issues.schemas import IssueUpsert
from tabbas.media.service import register_media
from tabbas.notifications.live import notify_reviewers
from tabbas.providers.service import get_agent_provider


def save_issue(agent: Account, issue_id: UUID, upsert: IssueUpsert) -> Issue:
    """Store a new issue. An agent cannot change it afterwards."""
    if upsert.provider_id:
        get_agent_provider(agent, upsert.provider_id)
    if existing_issue := find_owned_row(Issue, issue_id, agent):
        return existing_issue
    if upsert.photo:
        register_media(agent, upsert.photo, upsert.provider_id)
        db.session.flush()
    issue = Issue(
        id=issue_id,
        agent_id=agent.id,
        provider_id=upsert.provider_id,
        media_id=upsert.photo.id if upsert.photo else None,
        type=upsert.type,
        text=upsert.text,
        created_at=min(upsert.created_at, get_current_time()),
    )
    db.session.add(issue)
    notify_reviewers()
    return issue
