from uuid import UUID

from tabbas.accounts.models import Account
from tabbas.accounts.ownership import find_owned_row
from tabbas.audit.service import record_audit_event
from tabbas.clock import get_current_time
from tabbas.errors import ConflictError, InvalidInputError, NotFoundError
from tabbas.extensions import db
from tabbas.issues.models import Issue, IssueState
from tabbas.issues.schemas import IssueUpsert
from tabbas.media.models import MediaKind
from tabbas.media.service import register_media
from tabbas.notifications.live import notify_account, notify_reviewers
from tabbas.providers.service import get_agent_provider


def save_issue(agent: Account, issue_id: UUID, upsert: IssueUpsert) -> Issue:
    """Store a new issue. An agent cannot change it afterwards."""
    if upsert.provider_id:
        get_agent_provider(agent, upsert.provider_id)
    if existing_issue := find_owned_row(Issue, issue_id, agent):
        return existing_issue
    if upsert.photo:
        if upsert.photo.kind != MediaKind.ISSUE:
            raise InvalidInputError(
                f"photo.kind is {upsert.photo.kind}; expected issue", field="photo.kind"
            )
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


def lock_issue(issue_id: UUID) -> Issue:
    issue = db.session.get(Issue, issue_id, with_for_update=True)
    if issue is None:
        raise NotFoundError(f"issue {issue_id} does not exist")
    return issue


def change_state(reviewer: Account, issue: Issue, state: IssueState) -> None:
    if issue.state == IssueState.RESOLVED:
        raise ConflictError(f"issue {issue.id} is already resolved", code="already_resolved")
    issue.state = state
    record_audit_event(f"issue.{state}", reviewer.id, issue.id)
    notify_account(issue.agent_id)
    notify_reviewers()


def acknowledge_issue(reviewer: Account, issue_id: UUID) -> None:
    """A repeated call keeps the first acknowledged_at."""
    issue = lock_issue(issue_id)
    if issue.state != IssueState.ACKNOWLEDGED:
        change_state(reviewer, issue, IssueState.ACKNOWLEDGED)
        issue.acknowledged_at = get_current_time()


def resolve_issue(reviewer: Account, issue_id: UUID, note: str) -> None:
    """A repeated call with the same note succeeds, so a lost response can be retried."""
    issue = lock_issue(issue_id)
    if issue.resolution_note != note:
        change_state(reviewer, issue, IssueState.RESOLVED)
        issue.resolved_at = get_current_time()
        issue.resolution_note = note
