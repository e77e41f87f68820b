"""Copies the fields and the media list of an upsert to the stored package."""

from sqlalchemy import select

from tabbas.accounts.models import Account
from tabbas.encryption import compute_keyed_hash
from tabbas.errors import InvalidInputError
from tabbas.extensions import db
from tabbas.media.models import Media
from tabbas.media.service import delete_media, register_media
from tabbas.packages.models import Package
from tabbas.packages.schemas import PackageMedia, PackageUpsert


def apply_fields(package: Package, upsert: PackageUpsert) -> None:
    package.bvn = upsert.bvn
    package.nin = upsert.nin
    package.bvn_hash = compute_keyed_hash(upsert.bvn)
    package.nin_hash = compute_keyed_hash(upsert.nin)
    package.full_name = upsert.full_name
    package.dob = upsert.dob.isoformat()
    package.cac_number = upsert.cac_number
    package.category_ids = upsert.category_ids
    package.consent_at = upsert.consent_at
    package.consent_notice_version = upsert.consent_notice_version
    package.signature_media_id = upsert.signature_media_id


def attach_media(agent: Account, package: Package, items: list[PackageMedia]) -> None:
    # One query finds the registered items, so that the others are inserted in one statement.
    registered = select(Media).where(Media.id.in_([item.id for item in items]))
    registered_by_id = {media.id: media for media in db.session.scalars(registered)}
    for item in items:
        if item.id in registered_by_id:
            media = register_media(agent, item, package.provider_id)
        else:
            media = Media(**item.model_dump(), agent_id=agent.id, provider_id=package.provider_id)
        if media.package_id not in (None, package.id):
            raise InvalidInputError(f"media {item.id} belongs to another package", field="media")
        media.caption = item.caption
        media.source = item.source
        media.quality_defect = item.quality_defect
        if media not in package.media:
            media.sort_order = len(package.media)
            package.media.append(media)


def replace_media_list(package: Package, items: list[PackageMedia]) -> None:
    """Order the attached media as items does, and delete those that it omits."""
    media_by_id = {media.id: media for media in package.media}
    package.media = [media_by_id.pop(item.id) for item in items]
    for index, media in enumerate(package.media):
        media.sort_order = index
    for media in media_by_id.values():
        delete_media(media)
