"""The HTTP client of the verification partner. docs/verification.md states the contract."""

import logging
import re
from functools import cache
from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from tabbas.config import get_settings
from tabbas.verification.name_tokens import PersonName
from tabbas.verification.partner import (
    PartnerIntegrationError,
    PartnerUnavailableError,
    VerificationPartner,
)
from tabbas.verification.partner_responses import BusinessResponse, FailureResponse, PersonResponse
from tabbas.verification.records import BusinessRecord, PersonRecord

TIMEOUT_SECONDS = 10
COMPANY_TYPES = {"RC": "COMPANY", "BN": "BUSINESS_NAME"}
NOT_FOUND_ERROR = re.compile(r"not found|no record|(wrong|invalid) (bvn|nin|rc)", re.IGNORECASE)
RETRYABLE_STATUSES = {
    HTTPStatus.REQUEST_TIMEOUT,
    HTTPStatus.FAILED_DEPENDENCY,
    HTTPStatus.TOO_MANY_REQUESTS,
}
FAILURE_MESSAGES: dict[int, str] = {
    HTTPStatus.UNAUTHORIZED: "the partner refused the credentials",
    HTTPStatus.PAYMENT_REQUIRED: "the account with the partner has no balance",
    HTTPStatus.FORBIDDEN: "the partner refused access to this look-up",
}

Body = TypeVar("Body", bound=BaseModel)

# httpx logs each URL at INFO, and the URL holds the identity number.
logging.getLogger("httpx").setLevel(logging.WARNING)


def parse_body(response: httpx.Response, schema: type[Body]) -> Body:
    try:
        return schema.model_validate_json(response.content)
    except ValidationError:
        raise PartnerIntegrationError(
            f"the partner sent an unreadable response (HTTP {response.status_code})"
        ) from None


def is_not_found(response: httpx.Response) -> bool:
    if response.status_code == HTTPStatus.BAD_REQUEST:
        return NOT_FOUND_ERROR.search(parse_body(response, FailureResponse).error) is not None
    # An HTML 404 comes from a gateway or a wrong PARTNER_BASE_URL, and not from the registry.
    is_html = response.headers.get("Content-Type", "").startswith("text/html")
    return response.status_code == HTTPStatus.NOT_FOUND and not is_html


def check_status(response: httpx.Response) -> None:
    if response.is_server_error or response.status_code in RETRYABLE_STATUSES:
        raise PartnerUnavailableError(f"the partner is unavailable (HTTP {response.status_code})")
    if not response.is_success:
        message = FAILURE_MESSAGES.get(response.status_code, "the partner refused the request")
        raise PartnerIntegrationError(f"{message} (HTTP {response.status_code})")


class HttpPartner:
    def __init__(self, client: httpx.Client) -> None:
        self.client = client

    def fetch_bvn_record(self, bvn: str) -> PersonRecord | None:
        return self.fetch_person("/kyc/bvn/full", {"bvn": bvn})

    def fetch_nin_record(self, nin: str) -> PersonRecord | None:
        return self.fetch_person("/kyc/nin", {"nin": nin})

    def fetch_cac_record(self, cac_number: str) -> BusinessRecord | None:
        query = {"rc_number": cac_number[2:], "company_type": COMPANY_TYPES[cac_number[:2]]}
        body = self.fetch_body("/kyc/cac/basic", query, BusinessResponse)
        if body is None:
            return None
        return BusinessRecord(name=body.entity.company_name, status=body.entity.status)

    def fetch_person(self, path: str, query: dict[str, str]) -> PersonRecord | None:
        body = self.fetch_body(path, query, PersonResponse)
        if body is None:
            return None
        person = body.entity
        name = PersonName(person.first_name, person.middle_name or "", person.last_name)
        return PersonRecord(name=name, dob=person.date_of_birth)

    def fetch_body(self, path: str, query: dict[str, str], schema: type[Body]) -> Body | None:
        try:
            response = self.client.get(path, params=query)
        except httpx.HTTPError as error:
            raise PartnerUnavailableError(f"request failed with {type(error).__name__}") from None
        if is_not_found(response):
            return None
        check_status(response)
        return parse_body(response, schema)


@cache
def create_http_partner(base_url: str, app_id: str, api_key: str) -> HttpPartner:
    """Cached, so that a worker reuses its connections."""
    headers = {"AppId": app_id, "Authorization": api_key}
    return HttpPartner(httpx.Client(base_url=base_url, headers=headers, timeout=TIMEOUT_SECONDS))


def get_configured_partner() -> VerificationPartner | None:
    settings = get_settings()
    if not (settings.partner_base_url and settings.partner_app_id and settings.partner_api_key):
        return None
    api_key = settings.partner_api_key.get_secret_value()
    return create_http_partner(settings.partner_base_url, settings.partner_app_id, api_key)
