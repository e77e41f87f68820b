from uuid import UUID

from tabbas.issues.models import IssueState, IssueType
from tabbas.media.schemas import MediaIdentity
from tabbas.pagination import Page, PageQuery
from tabbas.schemas import LongText, Reason, RequestModel, ResponseModel, Timestamp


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


class IssueDetails(IssueRecord):
    """An issue as a reviewer sees it."""

    agent_id: UUID
    agent_name: str
    territory_name: str | None
    business_name: str | None
    is_photo_uploaded: bool


class IssuePage(Page):
    items: list[IssueDetails]


class IssueTypeQuery(RequestModel):
    type: IssueType | None = None


class IssueListQuery(IssueTypeQuery, PageQuery):
    state: IssueState | None = None


class IssueCounts(ResponseModel):
    open: int
    acknowledged: int
    resolved: int


class IssueResolution(RequestModel):
    note: Reason
