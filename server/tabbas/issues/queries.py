"""What reviewers read. A deletion request hides a provider's issues with the provider."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, select

from tabbas.accounts.models import Account
from tabbas.errors import NotFoundError
from tabbas.extensions import db
from tabbas.issues.models import Issue, IssueState, IssueType
from tabbas.issues.schemas import IssueCounts, IssueDetails, IssueListQuery, IssuePage
from tabbas.media.models import Media
from tabbas.providers.models import IS_PROVIDER_VISIBLE, Provider
from tabbas.territories.models import Territory

STATE_RANK = case(*((Issue.state == state, rank) for rank, state in enumerate(IssueState)))


def select_visible_issues(issue_type: IssueType | None = None) -> Select[Any]:
    statement: Select[Any] = (
        select(
            *Issue.__table__.columns,
            Account.display_name.label("agent_name"),
            Territory.name.label("territory_name"),
            Provider.business_name,
            Media.verified_at.is_not(None).label("is_photo_uploaded"),
        )
        .join(Account, Account.id == Issue.agent_id)
        .outerjoin(Territory, Territory.id == Account.territory_id)
        .outerjoin(Provider, Provider.id == Issue.provider_id)
        .outerjoin(Media, Media.id == Issue.media_id)
        .where(Issue.provider_id.is_(None) | IS_PROVIDER_VISIBLE)
    )
    return statement.where(Issue.type == issue_type) if issue_type else statement


def load_issue_page(query: IssueListQuery) -> IssuePage:
    """Order by state, open first, and then newest first."""
    statement = select_visible_issues(query.type)
    if query.state:
        statement = statement.where(Issue.state == query.state)
    statement = statement.order_by(STATE_RANK, Issue.created_at.desc(), Issue.id)
    return IssuePage(**query.load_page(statement))


def load_issue_details(issue_id: UUID) -> IssueDetails:
    row = db.session.execute(select_visible_issues().where(Issue.id == issue_id)).first()
    if row is None:
        raise NotFoundError(f"issue {issue_id} does not exist")
    return IssueDetails.model_validate(row)


def count_issues_by_state(issue_type: IssueType | None = None) -> IssueCounts:
    visible_issues = select_visible_issues(issue_type).subquery()
    statement = select(visible_issues.c.state, func.count()).group_by(visible_issues.c.state)
    counts = dict(db.session.execute(statement).all())
    return IssueCounts.model_validate({state: counts.get(state, 0) for state in IssueState})
