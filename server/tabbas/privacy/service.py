"""Recording and deciding a provider's request for deletion."""

from uuid import UUID

from sqlalchemy import select, union

from tabbas.accounts.models import Account, Role
from tabbas.audit.service import record_audit_event
from tabbas.clock import get_current_time
from tabbas.errors import ConflictError, NotFoundError
from tabbas.extensions import db
from tabbas.issues.models import Issue
from tabbas.notifications.live import notify_account, notify_reviewers
from tabbas.notifications.mail import enqueue_operations_mail
from tabbas.packages.models import Package
from tabbas.packages.tasks import enqueue_verification
from tabbas.privacy.erasure import erase_provider
from tabbas.privacy.models import DeletionRequest, DeletionState
from tabbas.privacy.schemas import DeletionRequestUpsert
from tabbas.providers.models import Provider
from tabbas.providers.service import get_agent_provider, get_provider
from tabbas.revisits.models import Revisit
from tabbas.transactions import FOR_NO_KEY_UPDATE


def save_deletion_request(
    account: Account, request_id: UUID, upsert: DeletionRequestUpsert
) -> None:
    """Record the request and hide the provider. A provider has at most one pending request."""
    if account.role == Role.REVIEWER:
        provider = get_provider(upsert.provider_id)
    else:
        provider = get_agent_provider(account, upsert.provider_id)
    db.session.refresh(provider, with_for_update=FOR_NO_KEY_UPDATE)
    if provider.deletion_requested or db.session.get(DeletionRequest, request_id) is not None:
        return
    provider.deletion_requested = True
    db.session.add(
        DeletionRequest(
            id=request_id, provider_id=provider.id, requested_by=account.id, note=upsert.note
        )
    )
    record_audit_event("provider.deletion_requested", account.id, provider.id)
    notify_provider_viewers(provider)
    enqueue_operations_mail(
        "A provider has asked for their data to be deleted",
        f"{account.display_name} ({account.agent_code}) recorded the request. The provider is "
        "hidden until a reviewer confirms or declines it in Tabbas, under Deletion requests on "
        f"Home.\n\nProvider id: {provider.id}\n",
    )


def confirm_deletion(reviewer: Account, request_id: UUID) -> None:
    request = decide_request(reviewer, request_id, DeletionState.ERASED)
    provider = get_provider(request.provider_id)
    notify_provider_viewers(provider)
    erase_provider(provider)
    record_audit_event("provider.erased", reviewer.id, provider.id)


def decline_deletion(reviewer: Account, request_id: UUID, reason: str) -> None:
    request = decide_request(reviewer, request_id, DeletionState.DECLINED)
    request.decline_reason = reason
    provider = get_provider(request.provider_id)
    provider.deletion_requested = False
    # A package that arrived while the provider was hidden has not been verified.
    for package in db.session.scalars(select(Package).filter_by(provider_id=provider.id)):
        enqueue_verification(package, provider)
    notify_provider_viewers(provider)
    record_audit_event("provider.deletion_declined", reviewer.id, provider.id)


def decide_request(reviewer: Account, request_id: UUID, state: DeletionState) -> DeletionRequest:
    request = db.session.get(
        DeletionRequest, request_id, with_for_update=True, populate_existing=True
    )
    if request is None:
        raise NotFoundError(f"deletion request {request_id} does not exist")
    if request.state != DeletionState.PENDING:
        raise ConflictError(
            f"deletion request {request_id} is {request.state}; expected pending",
            code="already_decided",
        )
    request.state = state
    request.decided_by = reviewer.id
    request.decided_at = get_current_time()
    return request


def notify_provider_viewers(provider: Provider) -> None:
    """Notify reviewers, the territory's agents, and agents whose own rows refer to provider."""
    agent_ids = union(
        select(Account.id).filter_by(territory_id=provider.territory_id),
        select(Package.agent_id).filter_by(provider_id=provider.id),
        select(Revisit.agent_id).filter_by(provider_id=provider.id),
        select(Issue.agent_id).filter_by(provider_id=provider.id),
    )
    for agent_id in db.session.scalars(agent_ids):
        notify_account(agent_id)
    notify_reviewers()
