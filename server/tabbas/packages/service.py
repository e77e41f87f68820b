"""Saving and deleting an agent's package."""

from datetime import timedelta
from uuid import UUID

from tabbas.accounts.models import Account
from tabbas.accounts.ownership import find_owned_row
from tabbas.categories.service import check_category_ids
from tabbas.errors import InvalidInputError, StaleVersionError
from tabbas.extensions import db
from tabbas.media.service import delete_media
from tabbas.packages.checklist import has_signature
from tabbas.packages.checks import reset_checks
from tabbas.packages.content import apply_fields, attach_media, replace_media_list
from tabbas.packages.models import Package, PackageState
from tabbas.packages.schemas import PackageUpsert
from tabbas.packages.states import EDITABLE_STATES
from tabbas.packages.submission import check_submission, get_submission_visit, submit_package
from tabbas.packages.tasks import enqueue_verification
from tabbas.providers.service import get_agent_provider
from tabbas.tombstones.models import TombstoneKind
from tabbas.tombstones.service import record_tombstone


def save_package(
    agent: Account, package_id: UUID, upsert: PackageUpsert, version: int, clock_skew: timedelta
) -> Package:
    provider = get_agent_provider(agent, upsert.provider_id)
    package = find_owned_row(Package, package_id, agent) or Package(
        id=package_id,
        provider_id=provider.id,
        agent_id=agent.id,
        state=PackageState.DRAFT,
        version=0,
        checks=[],
        # Set here so that neither relationship is loaded with a query after a flush.
        media=[],
        events=[],
    )
    check_upsert(package, upsert, version)
    # Otherwise each query in this block would first write the incomplete package.
    with db.session.no_autoflush:
        package.version = version
        apply_fields(package, upsert)
        reset_checks(package, provider)
        db.session.add(package)
        attach_media(agent, package, upsert.media)
        if upsert.queued_at:
            visit = get_submission_visit(agent, provider, upsert.visit_id)
            check_submission(package, provider, visit, upsert, upsert.queued_at)
            replace_media_list(package, upsert.media)
            submit_package(package, provider, visit, clock_skew)
    enqueue_verification(package, provider)
    return package


def check_upsert(package: Package, upsert: PackageUpsert, version: int) -> None:
    if version <= package.version or package.state not in EDITABLE_STATES:
        raise StaleVersionError(
            f"version is {version}; package is {package.state} at version {package.version}"
        )
    if upsert.provider_id != package.provider_id:
        raise InvalidInputError(f"providerId must stay {package.provider_id}", field="providerId")
    if not has_signature(upsert):
        raise InvalidInputError("media must list signatureMediaId", field="signatureMediaId")
    if len({item.id for item in upsert.media}) < len(upsert.media):
        raise InvalidInputError("media must not list an id twice", field="media")
    check_category_ids(upsert.category_ids)


def delete_package(agent: Account, package_id: UUID) -> None:
    package = find_owned_row(Package, package_id, agent)
    if package is None:
        return
    if package.submitted_at:
        raise StaleVersionError(f"package {package_id} was submitted and cannot be deleted")
    for media in package.media:
        delete_media(media)
    db.session.delete(package)
    record_tombstone(TombstoneKind.PACKAGE_DELETED, package_id, agent.id)
