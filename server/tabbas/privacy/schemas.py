from uuid import UUID

from tabbas.schemas import Reason, RequestModel


class DeletionRequestUpsert(RequestModel):
    provider_id: UUID
    note: Reason | None
