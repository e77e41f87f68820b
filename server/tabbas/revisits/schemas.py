from uuid import UUID

from tabbas.schemas import Reason, RequestModel, ResponseModel, Timestamp


class RevisitUpsert(RequestModel):
    provider_id: UUID
    due_at: Timestamp
    reason: Reason
    done: bool


class RevisitRecord(ResponseModel):
    id: UUID
    provider_id: UUID
    due_at: Timestamp
    reason: str
    done: bool
