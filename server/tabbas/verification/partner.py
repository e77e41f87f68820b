"""The interface of a verification partner. No exception message may contain a number."""

from typing import Protocol

from tabbas.verification.records import BusinessRecord, PersonRecord


class PartnerError(Exception):
    """A look-up failed, and an immediate retry would fail too."""


class PartnerUnavailableError(PartnerError):
    """A timeout, a rate limit or an unavailable registry. A retry may succeed."""


class PartnerIntegrationError(PartnerError):
    """Refused credentials, no balance or an unreadable response. Operations must act."""


class VerificationPartner(Protocol):
    """Each method returns None if the registry has no record, or raises PartnerError."""

    def fetch_bvn_record(self, bvn: str) -> PersonRecord | None: ...

    def fetch_nin_record(self, nin: str) -> PersonRecord | None: ...

    def fetch_cac_record(self, cac_number: str) -> BusinessRecord | None: ...
