from uuid import UUID

from tabbas.accounts.models import Account
from tabbas.extensions import db
from tabbas.notifications.live import notify_reviewers
from tabbas.privacy.models import DeletionRequest
from tabbas.privacy.schemas import DeletionRequestUpsert
from tabbas.providers.service import get_agent_provider
from tabbas.territories.assignments import notify_territory_agents


def save_deletion_request(
    account: Account, request_id: UUID, upsert: DeletionRequestUpsert
) -> None:
    """Record the request and hide the provider until a reviewer decides it."""
    provider = get_agent_provider(account, upsert.provider_id)
    if provider.deletion_requested or db.session.get(DeletionRequest, request_id) is not None:
        return
    provider.deletion_requested = True
    db.session.add(
        DeletionRequest(
            id=request_id, provider_id=provider.id, requested_by=account.id, note=upsert.note
        )
    )
    notify_territory_agents(provider.territory_id)
    notify_reviewers()
