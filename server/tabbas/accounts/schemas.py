from uuid import UUID

from pydantic import Field

from tabbas.accounts.models import Role
from tabbas.schemas import Name, RequestModel, ResponseModel


class AccountRecord(ResponseModel):
    id: UUID
    role: Role
    agent_code: str
    display_name: str
    territory_id: UUID | None


class LoginRequest(RequestModel):
    agent_code: Name
    password: str = Field(min_length=1, max_length=200)


class TokenPair(ResponseModel):
    access_token: str
    refresh_token: str


class LoginResponse(TokenPair):
    account: AccountRecord
