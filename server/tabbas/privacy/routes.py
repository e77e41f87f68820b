from uuid import uuid4

from tabbas.accounts.authorization import allow_all_roles, allow_reviewers, get_current_account
from tabbas.api import create_blueprint
from tabbas.pagination import PageQuery
from tabbas.privacy.operator import get_configured_operator
from tabbas.privacy.queries import find_pending_request_id, load_request_details, load_request_page
from tabbas.privacy.schemas import (
    DeletionDecline,
    DeletionRequestDetails,
    DeletionRequestPage,
    DeletionRequestUpsert,
    Operator,
    PendingDeletion,
)
from tabbas.privacy.service import confirm_deletion, decline_deletion, save_deletion_request
from tabbas.schemas import IdPath
from tabbas.transactions import commit_transaction

blueprint = create_blueprint("privacy")


@blueprint.get("/operator", responses={200: Operator})
@allow_all_roles
def get_operator() -> Operator:
    return get_configured_operator()


@blueprint.post("/deletion-requests", responses={204: None})
@allow_reviewers
def create_deletion_request(body: DeletionRequestUpsert) -> tuple[str, int]:
    """Record a provider's request. An agent records one through /sync/push."""
    save_deletion_request(get_current_account(), uuid4(), body)
    commit_transaction()
    return "", 204


@blueprint.get("/deletion-requests", responses={200: DeletionRequestPage})
@allow_reviewers
def get_deletion_requests(query: PageQuery) -> DeletionRequestPage:
    return load_request_page(query)


@blueprint.get("/deletion-requests/<id>", responses={200: DeletionRequestDetails})
@allow_reviewers
def get_deletion_request(path: IdPath) -> DeletionRequestDetails:
    return load_request_details(path.id)


@blueprint.get("/providers/<id>/pending-deletion", responses={200: PendingDeletion})
@allow_reviewers
def get_pending_deletion(path: IdPath) -> PendingDeletion:
    return PendingDeletion(request_id=find_pending_request_id(path.id))


@blueprint.post("/deletion-requests/<id>/confirm", responses={204: None})
@allow_reviewers
def confirm_deletion_request(path: IdPath) -> tuple[str, int]:
    """Erase the provider's media and personal fields. This cannot be undone."""
    confirm_deletion(get_current_account(), path.id)
    commit_transaction()
    return "", 204


@blueprint.post("/deletion-requests/<id>/decline", responses={204: None})
@allow_reviewers
def decline_deletion_request(path: IdPath, body: DeletionDecline) -> tuple[str, int]:
    """Make the provider visible again."""
    decline_deletion(get_current_account(), path.id, body.reason)
    commit_transaction()
    return "", 204
