from uuid import UUID

from pydantic import Field

from tabbas.accounts.models import Role
from tabbas.schemas import ErrorResponse, Name, RequestModel, ResponseModel, Timestamp

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200


class AccountRecord(ResponseModel):
    id: UUID
    role: Role
    agent_code: str
    display_name: str
    territory_id: UUID | None


class LoginRequest(RequestModel):
    agent_code: Name
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class TokenPair(ResponseModel):
    access_token: str
    refresh_token: str


class LoginResponse(TokenPair):
    account: AccountRecord


class LockoutResponse(ErrorResponse):
    locked_until: Timestamp = Field(alias="locked_until")
    # For the countdown on a device whose clock is wrong.
    retry_after_seconds: int


class PasswordChange(RequestModel):
    current_password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)
    new_password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
