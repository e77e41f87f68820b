from tabbas.accounts.authorization import allow_reviewers, get_current_account
from tabbas.api import create_blueprint
from tabbas.issues.queries import count_issues_by_state, load_issue_details, load_issue_page
from tabbas.issues.schemas import (
    IssueCounts,
    IssueDetails,
    IssueListQuery,
    IssuePage,
    IssueResolution,
    IssueTypeQuery,
)
from tabbas.issues.service import acknowledge_issue, resolve_issue
from tabbas.schemas import IdPath
from tabbas.transactions import commit_transaction

blueprint = create_blueprint("issues")


@blueprint.get("/issues", responses={200: IssuePage})
@allow_reviewers
def list_issues(query: IssueListQuery) -> IssuePage:
    return load_issue_page(query)


@blueprint.get("/issues/counts", responses={200: IssueCounts})
@allow_reviewers
def get_issue_counts(query: IssueTypeQuery) -> IssueCounts:
    return count_issues_by_state(query.type)


@blueprint.get("/issues/<id>", responses={200: IssueDetails})
@allow_reviewers
def get_issue(path: IdPath) -> IssueDetails:
    return load_issue_details(path.id)


@blueprint.post("/issues/<id>/acknowledgement", responses={200: IssueDetails})
@allow_reviewers
def create_issue_acknowledgement(path: IdPath) -> IssueDetails:
    acknowledge_issue(get_current_account(), path.id)
    details = load_issue_details(path.id)
    commit_transaction()
    return details


@blueprint.post("/issues/<id>/resolution", responses={200: IssueDetails})
@allow_reviewers
def create_issue_resolution(path: IdPath, body: IssueResolution) -> IssueDetails:
    resolve_issue(get_current_account(), path.id, body.note)
    details = load_issue_details(path.id)
    commit_transaction()
    return details
