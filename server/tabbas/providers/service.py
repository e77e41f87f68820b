from typing import Any
from uuid import UUID

from blinker import Signal
from pydantic.alias_generators import to_camel

from tabbas.accounts.models import Account
from tabbas.categories.service import check_category_ids
from tabbas.errors import ErasedError, InvalidInputError, NotFoundError
from tabbas.extensions import db
from tabbas.notifications.live import notify_reviewers
from tabbas.providers.models import Provider, ProviderStatus
from tabbas.providers.schemas import ProviderRecord, ProviderUpsert
from tabbas.targets.models import ProgressKind
from tabbas.targets.progress import record_progress
from tabbas.territories.assignments import check_assignment
from tabbas.text import fold_text
from tabbas.transactions import FOR_KEY_SHARE

REQUIRED_FIELDS = ("business_name", "lat", "lng", "pin_source")
# Folding expands some characters, and every trigram of the result is an index entry.
MAX_SEARCH_TEXT_LENGTH = 600

# Sent with the Provider, the agent, and the ProviderRecord from before the edit as previous.
onboarded_provider_edited = Signal()
# Sent with the Provider after it became a prospect, because its agent discarded a draft.
onboarding_cancelled = Signal()


def get_provider(provider_id: UUID) -> Provider:
    return require_provider(db.session.get(Provider, provider_id), provider_id)


def require_provider(provider: Provider | None, provider_id: UUID) -> Provider:
    if provider is None:
        raise NotFoundError(f"provider {provider_id} does not exist", code="provider_not_found")
    if provider.erased_at:
        raise ErasedError(f"provider {provider_id} was erased")
    return provider


def get_agent_provider(agent: Account, provider_id: UUID) -> Provider:
    """Return the provider if it is, or was, in a territory where agent has worked."""
    # The lock waits for a running erasure, so the caller adds no rows to an erased provider.
    row = db.session.get(
        Provider, provider_id, with_for_update=FOR_KEY_SHARE, populate_existing=True
    )
    provider = require_provider(row, provider_id)
    check_assignment(agent, [provider.territory_id, *provider.former_territory_ids])
    return provider


def save_provider(agent: Account, provider_id: UUID, upsert: ProviderUpsert) -> Provider:
    notify_reviewers()
    if db.session.get(Provider, provider_id) is None:
        return create_provider(agent, provider_id, upsert)
    return update_provider(agent, provider_id, upsert)


def update_provider(agent: Account, provider_id: UUID, upsert: ProviderUpsert) -> Provider:
    provider = get_agent_provider(agent, provider_id)
    previous = ProviderRecord.model_validate(provider)
    apply_fields(provider, agent, upsert.changes.model_dump(exclude_none=True))
    if provider.status == ProviderStatus.ONBOARDED:
        onboarded_provider_edited.send(provider, agent=agent, previous=previous)
    return provider


def create_provider(agent: Account, provider_id: UUID, upsert: ProviderUpsert) -> Provider:
    check_assignment(agent, [upsert.territory_id])
    fields = upsert.initial.model_dump(exclude_none=True) if upsert.initial else {}
    fields |= upsert.changes.model_dump(exclude_none=True)
    for name in REQUIRED_FIELDS:
        if name not in fields:
            field = to_camel(name)
            raise InvalidInputError(f"{field} is required for a new provider", field=field)
    provider = Provider(
        id=provider_id,
        territory_id=upsert.territory_id,
        created_by=agent.id,
        status=ProviderStatus.PROSPECT,
    )
    apply_fields(provider, agent, fields)
    db.session.add(provider)
    record_progress(ProgressKind.ADDED, agent.id, provider.territory_id, provider.id)
    return provider


def apply_fields(provider: Provider, agent: Account, fields: dict[str, Any]) -> None:
    if fields.get("category_ids"):
        check_category_ids(fields["category_ids"])
    requested_status = fields.pop("status", None)
    for name, value in fields.items():
        setattr(provider, name, value)
    provider.search_text = build_search_text(provider)
    if requested_status == ProviderStatus.IN_PROGRESS:
        start_onboarding(provider, agent)
    elif requested_status == ProviderStatus.PROSPECT:
        cancel_onboarding(provider, agent)


def build_search_text(provider: Provider) -> str:
    values = (provider.business_name, provider.contact_name, provider.phone, provider.address)
    return fold_text(" ".join(filter(None, values)))[:MAX_SEARCH_TEXT_LENGTH]


def start_onboarding(provider: Provider, agent: Account) -> None:
    if provider.status in (ProviderStatus.PROSPECT, ProviderStatus.REJECTED):
        provider.status = ProviderStatus.IN_PROGRESS
        provider.active_agent_id = agent.id


def cancel_onboarding(provider: Provider, agent: Account) -> None:
    if provider.status == ProviderStatus.IN_PROGRESS and provider.active_agent_id == agent.id:
        provider.status = ProviderStatus.PROSPECT
        provider.active_agent_id = None
        onboarding_cancelled.send(provider)
