from uuid import UUID

from tabbas.issues.models import IssueState, IssueType
from tabbas.media.schemas import MediaIdentity
from tabbas.schemas import LongText, RequestModel, ResponseModel, Timestamp


class IssueUpsert(RequestModel):
    provider_id: UUID | None
    type: IssueType
    text: LongText
    photo: MediaIdentity | None
    created_at: Timestamp


class IssueRecord(ResponseModel):
    id: UUID
    provider_id: UUID | None
    media_id: UUID | None
    type: IssueType
    text: str
    state: IssueState
    created_at: Timestamp
    acknowledged_at: Timestamp | None
    resolved_at: Timestamp | None
    resolution_note: str | None
