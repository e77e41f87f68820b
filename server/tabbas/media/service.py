"""Media registration and resumable upload."""

from hashlib import sha256
from uuid import UUID

from blinker import Signal
from sqlalchemy import column, select, table

from tabbas.accounts.models import Account, Role
from tabbas.accounts.ownership import find_owned_row
from tabbas.clock import get_current_time
from tabbas.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from tabbas.extensions import db
from tabbas.media.images import check_jpeg
from tabbas.media.models import Media
from tabbas.media.schemas import MediaIdentity
from tabbas.media.storage import delete_media_file, read_media_file, write_media_file
from tabbas.transactions import FOR_NO_KEY_UPDATE, run_after_commit

# Sent with the Media row, inside the transaction that stores its last byte.
media_verified = Signal()

# By table name, because the packages feature imports this one.
PACKAGE_TABLE = table("package", column("id"))


def get_media(account: Account, media_id: UUID) -> Media:
    if account.role == Role.REVIEWER:
        media = db.session.get(Media, media_id)
    else:
        media = find_owned_row(Media, media_id, account)
    if media is None:
        raise NotFoundError(f"media {media_id} does not exist")
    return media


def read_media_content(account: Account, media_id: UUID) -> bytes:
    media = get_media(account, media_id)
    if media.restricted_at and account.role != Role.REVIEWER:
        raise ForbiddenError(f"media {media_id} is an identity document of a decided package")
    if not media.is_uploaded:
        raise NotFoundError(f"media {media_id} is not completely uploaded")
    return read_media_file(media_id)


def register_media(agent: Account, identity: MediaIdentity, provider_id: UUID | None) -> Media:
    """Idempotent on identity.id."""
    media = find_owned_row(Media, identity.id, agent)
    if media is None:
        media = Media(
            id=identity.id,
            agent_id=agent.id,
            provider_id=provider_id,
            kind=identity.kind,
            sha256=identity.sha256,
            bytes=identity.bytes,
        )
        db.session.add(media)
    stored = (media.kind, media.sha256, media.bytes, media.provider_id)
    if stored != (identity.kind, identity.sha256, identity.bytes, provider_id):
        raise InvalidInputError(f"media {media.id} is registered with other metadata", field="id")
    return media


def lock_media(media: Media) -> None:
    """Lock and reload the row, which may have been deleted while the request body arrived."""
    if media.package_id:
        # The package is locked first, as in a push. Its uploads then commit one at a time.
        statement = select(PACKAGE_TABLE).filter_by(id=media.package_id)
        db.session.execute(statement.with_for_update(key_share=True))
    row = db.session.get(Media, media.id, with_for_update=FOR_NO_KEY_UPDATE, populate_existing=True)
    if row is None:
        raise NotFoundError(f"media {media.id} does not exist")


def append_part(media: Media, start_offset: int, part: bytes) -> None:
    """Store part at start_offset. It may overlap bytes that an interrupted request delivered."""
    lock_media(media)
    if start_offset > media.received_bytes:
        raise ConflictError(
            f"Content-Range starts at {start_offset}; "
            f"expected received_bytes={media.received_bytes}",
            code="offset_mismatch",
        )
    if start_offset + len(part) <= media.received_bytes:
        return
    content = (read_media_file(media.id)[:start_offset] if start_offset else b"") + part
    if len(content) == media.bytes:
        check_content(media, content)
        media.verified_at = get_current_time()
    write_media_file(media.id, content)
    media.received_bytes = len(content)
    if media.is_uploaded:
        media_verified.send(media)


def check_content(media: Media, content: bytes) -> None:
    if sha256(content).hexdigest() != media.sha256:
        raise InvalidInputError(
            f"content of media {media.id} does not match its sha256",
            code="hash_mismatch",
            field="sha256",
        )
    check_jpeg(content)


def reset_upload(media: Media) -> None:
    media.received_bytes = 0


def delete_media(media: Media) -> None:
    db.session.delete(media)
    run_after_commit(lambda: delete_media_file(media.id))
