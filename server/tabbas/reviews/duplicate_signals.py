"""Finds other providers with the same identifier or photo, in one query."""

from collections import defaultdict

from sqlalchemy import ColumnElement, bindparam, literal, select, union_all

from tabbas.extensions import db
from tabbas.media.models import Media, MediaKind
from tabbas.packages.models import Package
from tabbas.providers.models import Provider
from tabbas.reviews.signal_schemas import DuplicateField, DuplicateProvider, DuplicateSignal

MAX_LINKED_PROVIDER_COUNT = 3


def has_submission(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Drafts are ignored: one may hold a mistyped number that the agent then corrects."""
    is_submitted = Package.submitted_at.is_not(None)
    return Provider.id.in_(select(Package.provider_id).where(is_submitted, *conditions))


def has_photo(parameter_name: str) -> ColumnElement[bool]:
    hashes = bindparam(parameter_name, expanding=True, type_=Media.sha256.type)
    return has_submission(Media.package_id == Package.id, Media.sha256.in_(hashes))


CONDITIONS = {
    DuplicateField.BVN: has_submission(Package.bvn_hash == bindparam("bvn_hash")),
    DuplicateField.NIN: has_submission(Package.nin_hash == bindparam("nin_hash")),
    DuplicateField.CAC: has_submission(Package.cac_number == bindparam("cac_number")),
    DuplicateField.PHONE: Provider.phone == bindparam("phone"),
    DuplicateField.PROFILE_PHOTO: has_photo("profile_hashes"),
    DuplicateField.PORTFOLIO_PHOTO: has_photo("portfolio_hashes"),
}

# Built once, because every submission runs it.
DUPLICATES_STATEMENT = union_all(
    *(
        select(literal(field.value), Provider.id, Provider.business_name)
        .where(condition, Provider.id != bindparam("provider_id"), Provider.erased_at.is_(None))
        .limit(MAX_LINKED_PROVIDER_COUNT + 1)
        for field, condition in CONDITIONS.items()
    )
)


def list_photo_hashes(package: Package, kind: MediaKind) -> list[str]:
    return [media.sha256 for media in package.media if media.kind == kind]


def list_duplicate_signals(package: Package, provider: Provider) -> list[DuplicateSignal]:
    parameters = {
        "provider_id": provider.id,
        "bvn_hash": package.bvn_hash,
        "nin_hash": package.nin_hash,
        "cac_number": package.cac_number,
        "phone": provider.phone,
        "profile_hashes": list_photo_hashes(package, MediaKind.PROFILE),
        "portfolio_hashes": list_photo_hashes(package, MediaKind.PORTFOLIO),
    }
    providers_by_field = defaultdict(list)
    for field_name, provider_id, name in db.session.execute(DUPLICATES_STATEMENT, parameters):
        providers_by_field[field_name].append(DuplicateProvider(id=provider_id, business_name=name))
    return [
        DuplicateSignal(
            kind="duplicate",
            field=field,
            providers=providers[:MAX_LINKED_PROVIDER_COUNT],
            has_more=len(providers) > MAX_LINKED_PROVIDER_COUNT,
        )
        for field in DuplicateField
        if (providers := providers_by_field[field])
    ]
