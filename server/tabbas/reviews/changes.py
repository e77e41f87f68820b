"""What changed between a return and the resubmission."""

from uuid import UUID

from tabbas.extensions import db
from tabbas.media.models import MediaKind
from tabbas.packages.models import Package, PackageEventKind, PackageStep
from tabbas.reviews.models import ReturnedContent
from tabbas.reviews.schemas import IdentityChange, IdentityField, ResubmissionChanges
from tabbas.schemas import ResponseModel

STEP_MEDIA_KINDS = {
    PackageStep.DOCUMENTS: {MediaKind.BVN_SLIP, MediaKind.NIN_CARD, MediaKind.CAC_DOC},
    PackageStep.PROFILE: {MediaKind.PROFILE},
    PackageStep.PORTFOLIO: {MediaKind.PORTFOLIO},
    PackageStep.CONSENT: {MediaKind.SIGNATURE},
}


class MediaSnapshot(ResponseModel):
    id: UUID
    kind: MediaKind
    caption: str | None


class PackageSnapshot(ResponseModel):
    identity: dict[IdentityField, str | None]
    category_ids: set[str]
    media: list[MediaSnapshot]

    def get_step_content(self, step: PackageStep) -> object:
        if step == PackageStep.IDENTITY:
            return self.identity
        if step == PackageStep.CATEGORIES:
            return self.category_ids
        return [item for item in self.media if item.kind in STEP_MEDIA_KINDS[step]]


def create_snapshot(package: Package) -> PackageSnapshot:
    return PackageSnapshot(
        identity={field: getattr(package, field) for field in IdentityField},
        category_ids=set(package.category_ids),
        media=[MediaSnapshot.model_validate(media) for media in package.media],
    )


def store_returned_content(package: Package) -> None:
    snapshot = create_snapshot(package).model_dump_json()
    db.session.merge(ReturnedContent(package_id=package.id, snapshot=snapshot))


def is_resubmission(package: Package) -> bool:
    kinds = [event.kind for event in package.events]
    return 0 < kinds.count(PackageEventKind.RETURNED) < kinds.count(PackageEventKind.SUBMITTED)


def find_changes(package: Package) -> ResubmissionChanges | None:
    """Return None unless the package was submitted again after its latest return."""
    returned = db.session.get(ReturnedContent, package.id) if is_resubmission(package) else None
    if returned is None:
        return None
    before, after = PackageSnapshot.model_validate_json(returned.snapshot), create_snapshot(package)
    previous_media_ids = {item.id for item in before.media}
    return ResubmissionChanges(
        steps=[
            step
            for step in PackageStep
            if before.get_step_content(step) != after.get_step_content(step)
        ],
        identity=[
            IdentityChange(field=field, previous=previous, current=after.identity[field])
            for field, previous in before.identity.items()
            if previous != after.identity[field]
        ],
        added_category_ids=sorted(after.category_ids - before.category_ids),
        removed_category_ids=sorted(before.category_ids - after.category_ids),
        added_media_ids=[item.id for item in after.media if item.id not in previous_media_ids],
    )
