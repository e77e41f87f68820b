"""The BVN, NIN and CAC results stored on a package."""

from datetime import date

from tabbas.clock import get_current_time
from tabbas.encryption import compute_keyed_hash
from tabbas.packages.models import Package, PackageEvent, PackageEventKind
from tabbas.providers.models import Provider
from tabbas.verification.comparison import CheckInput
from tabbas.verification.schemas import CheckKind, CheckReason, CheckResult, VerificationStatus

STATUS_PRECEDENCE = (
    VerificationStatus.MISMATCH,
    VerificationStatus.PENDING,
    VerificationStatus.ERROR,
    VerificationStatus.MATCH,
)


class StoredCheck(CheckResult):
    # Identifies the submitted values that the result is for. Responses omit it.
    input_hash: str


def list_check_inputs(package: Package, provider: Provider) -> list[CheckInput]:
    dob = date.fromisoformat(package.dob)
    inputs = [
        CheckInput(CheckKind.BVN, package.bvn, package.full_name, dob),
        CheckInput(CheckKind.NIN, package.nin, package.full_name, dob),
    ]
    if package.cac_number:
        inputs.append(CheckInput(CheckKind.CAC, package.cac_number, provider.business_name))
    return inputs


def build_check(
    check_input: CheckInput, status: VerificationStatus, *reasons: CheckReason
) -> StoredCheck:
    return StoredCheck(
        kind=check_input.kind,
        status=status,
        reasons=list(reasons),
        checked_at=None if status == VerificationStatus.PENDING else get_current_time(),
        input_hash=compute_keyed_hash("\n".join(map(str, check_input))),
    )


def read_checks(package: Package) -> dict[CheckKind, StoredCheck]:
    return {check.kind: check for check in map(StoredCheck.model_validate, package.checks)}


def write_checks(package: Package, checks: dict[CheckKind, StoredCheck]) -> None:
    package.checks = [check.model_dump(mode="json") for check in checks.values()]
    statuses = (checks[CheckKind.BVN].status, checks[CheckKind.NIN].status)
    package.verification = min(statuses, key=STATUS_PRECEDENCE.index)


def has_pending_check(package: Package) -> bool:
    return any(check["status"] == VerificationStatus.PENDING for check in package.checks)


def reset_checks(package: Package, provider: Provider, *, keeps_errors: bool = False) -> None:
    """Make every check pending, except those with a verdict on the current values."""
    kept = {
        check.input_hash: check
        for check in read_checks(package).values()
        if keeps_errors or check.status != VerificationStatus.ERROR
    }
    inputs = list_check_inputs(package, provider)
    pending_checks = [build_check(item, VerificationStatus.PENDING) for item in inputs]
    write_checks(
        package, {check.kind: kept.get(check.input_hash, check) for check in pending_checks}
    )


def store_check(package: Package, check: StoredCheck) -> None:
    write_checks(package, read_checks(package) | {check.kind: check})


def record_verification_event(package: Package) -> None:
    """Add the combined result to the timeline once it is complete and differs from the last."""
    if has_pending_check(package):
        return
    results = [event.verification for event in package.events if event.verification]
    if results[-1:] != [package.verification]:
        package.events.append(
            PackageEvent(kind=PackageEventKind.VERIFIED, verification=package.verification)
        )
