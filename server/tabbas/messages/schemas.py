from uuid import UUID

from pydantic import Field

from tabbas.schemas import LongText, RequestModel, ResponseModel, Timestamp


class MessageUpsert(RequestModel):
    body: LongText


class ThreadUpsert(RequestModel):
    read_sequence: int = Field(ge=0, le=2**53)


class MessageRecord(ResponseModel):
    id: UUID
    sender_id: UUID
    sender_name: str
    body: str
    sequence: int
    sent_at: Timestamp


class ThreadRecord(ResponseModel):
    agent_read_sequence: int
