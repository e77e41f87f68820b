from enum import StrEnum
from typing import Any, Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from tabbas.accounts.schemas import AccountRecord
from tabbas.categories.schemas import CategoryRecord
from tabbas.issues.schemas import IssueRecord, IssueUpsert
from tabbas.messages.schemas import MessageRecord, MessageUpsert, ThreadRecord, ThreadUpsert
from tabbas.packages.schemas import PackageRecord, PackageUpsert
from tabbas.privacy.schemas import DeletionRequestUpsert, Operator
from tabbas.providers.schemas import ProviderRecord, ProviderUpsert
from tabbas.revisits.schemas import RevisitRecord, RevisitUpsert
from tabbas.schemas import ErrorResponse, RequestModel, ResponseModel, Timestamp
from tabbas.sync.models import PushStatus
from tabbas.targets.schemas import MonthProgress
from tabbas.territories.schemas import TerritoryRecord
from tabbas.tombstones.schemas import TombstoneRecord
from tabbas.visits.schemas import VisitRecord, VisitUpsert


class PushEntity(StrEnum):
    PROVIDER = "provider"
    VISIT = "visit"
    PACKAGE = "package"
    REVISIT = "revisit"
    ISSUE = "issue"
    MESSAGE = "message"
    THREAD = "thread"
    DELETION_REQUEST = "deletion_request"


def omit_if_empty() -> Any:
    return Field(default_factory=list, exclude_if=lambda records: not records)


class ChangeSet(ResponseModel):
    accounts: list[AccountRecord] = omit_if_empty()
    territories: list[TerritoryRecord] = omit_if_empty()
    categories: list[CategoryRecord] = omit_if_empty()
    progress: list[MonthProgress] = omit_if_empty()
    providers: list[ProviderRecord] = omit_if_empty()
    visits: list[VisitRecord] = omit_if_empty()
    packages: list[PackageRecord] = omit_if_empty()
    revisits: list[RevisitRecord] = omit_if_empty()
    issues: list[IssueRecord] = omit_if_empty()
    messages: list[MessageRecord] = omit_if_empty()
    threads: list[ThreadRecord] = omit_if_empty()
    tombstones: list[TombstoneRecord] = omit_if_empty()


class PullQuery(RequestModel):
    since: str = Field(default="", max_length=200)
    limit: int = Field(default=250, ge=1, le=4000)


class PullResponse(ResponseModel):
    epoch: str
    cursor: str
    has_more: bool
    # True on the first page of a pull that starts from the beginning.
    is_restart: bool
    # Present only when it differs from the value that the cursor was issued with.
    operator: Operator | None
    changes: ChangeSet


class PushItem(RequestModel):
    id: UUID
    entity: PushEntity
    entity_id: UUID
    op: Literal["upsert", "delete"]
    version: int | None = Field(default=None, ge=1, le=1_000_000)
    # Validated item by item, so that one invalid payload does not refuse the batch.
    payload: SkipValidation[
        ProviderUpsert
        | VisitUpsert
        | PackageUpsert
        | RevisitUpsert
        | IssueUpsert
        | MessageUpsert
        | ThreadUpsert
        | DeletionRequestUpsert
        | None
    ] = None


class PushRequest(RequestModel):
    # None before the device's first pull.
    epoch: str | None
    device_time: Timestamp
    items: list[PushItem] = Field(max_length=50)


class PushResult(ResponseModel):
    id: UUID
    status: PushStatus
    error: ErrorResponse | None
    # The server's current copy of the item's row.
    current: ChangeSet


class PushResponse(ResponseModel):
    epoch: str
    # Empty when the request's epoch differs: the device must pull before it pushes.
    results: list[PushResult]
