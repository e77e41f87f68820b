from uuid import UUID

from tabbas.pagination import Page
from tabbas.privacy.models import DeletionState
from tabbas.providers.models import ProviderStatus
from tabbas.schemas import Reason, RequestModel, ResponseModel, Timestamp


class Operator(ResponseModel):
    """The data controller that privacy notices name."""

    name: str
    contact: str


class DeletionRequestUpsert(RequestModel):
    provider_id: UUID
    note: Reason | None


class DeletionDecline(RequestModel):
    reason: Reason


class DeletionRequestSummary(ResponseModel):
    """After erasure, business_name is empty and note is None."""

    id: UUID
    state: DeletionState
    business_name: str
    category_ids: list[str]
    provider_status: ProviderStatus
    territory_name: str
    note: str | None
    requester_name: str
    requested_at: Timestamp
    reviewer_name: str | None
    decided_at: Timestamp | None
    decline_reason: str | None


class DeletionRequestPage(Page):
    items: list[DeletionRequestSummary]
    pending_count: int


class ErasureInventory(ResponseModel):
    """What the server holds about a provider, besides the provider's own fields."""

    package_count: int
    photo_count: int
    visit_count: int
    revisit_count: int
    issue_count: int
    place_count: int


class DeletionRequestDetails(DeletionRequestSummary):
    contact_name: str
    phone: str | None
    address: str
    inventory: ErasureInventory


class PendingDeletion(ResponseModel):
    # None if the provider has no pending request.
    request_id: UUID | None
