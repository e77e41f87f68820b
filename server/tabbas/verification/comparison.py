"""Compares submitted values with a registry record."""

from datetime import date
from typing import NamedTuple

from tabbas.verification.name_tokens import split_tokens
from tabbas.verification.names import compare_names
from tabbas.verification.records import BusinessRecord, RegistryRecord
from tabbas.verification.schemas import CheckKind, CheckReason

IGNORED_BUSINESS_TOKENS = {"and", "ltd", "limited", "plc", "enterprise", "enterprises", "ent"}


class CheckInput(NamedTuple):
    """Every submitted value that the result of one check depends on."""

    kind: CheckKind
    number: str
    # The person's full name, or the business name for CAC.
    name: str
    dob: date | None = None


def compare_dates(submitted_date: date | None, record_date: date) -> CheckReason | None:
    if submitted_date == record_date:
        return None
    transposed_date = f"{record_date.year}-{record_date.day:02}-{record_date.month:02}"
    is_transposed = str(submitted_date) == transposed_date
    return CheckReason.DOB_TRANSPOSED if is_transposed else CheckReason.DOB_MISMATCH


def normalize_business_name(name: str) -> str:
    return "".join(token for token in split_tokens(name) if token not in IGNORED_BUSINESS_TOKENS)


def compare_business_names(submitted_name: str, record_name: str) -> CheckReason | None:
    normalized_name = normalize_business_name(submitted_name)
    if normalized_name and normalized_name == normalize_business_name(record_name):
        return None
    return CheckReason.BUSINESS_NAME_MISMATCH


def compare_business_status(status: str) -> CheckReason | None:
    # Not a substring test: "Not Active" and "Inactive" are statuses too.
    return None if status.strip().casefold() == "active" else CheckReason.BUSINESS_INACTIVE


def list_mismatch_reasons(
    submitted: CheckInput, record: RegistryRecord | None
) -> list[CheckReason]:
    """An empty list means a match."""
    if record is None:
        return [CheckReason.NOT_FOUND]
    if isinstance(record, BusinessRecord):
        reasons = [
            compare_business_names(submitted.name, record.name),
            compare_business_status(record.status),
        ]
    else:
        reasons = [
            compare_names(submitted.name, record.name),
            compare_dates(submitted.dob, record.dob),
        ]
    return [reason for reason in reasons if reason]
