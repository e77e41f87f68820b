"""Removes a provider's personal data. Progress events and the audit log hold none, and stay."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete, select, update

from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.issues.models import Issue
from tabbas.media.models import Media
from tabbas.media.storage import delete_media_file
from tabbas.packages.models import Package
from tabbas.places.models import Place
from tabbas.privacy.models import DeletionRequest, ErasedMedia
from tabbas.providers.models import Provider
from tabbas.revisits.models import Revisit
from tabbas.tombstones.models import TombstoneKind
from tabbas.tombstones.service import record_tombstone
from tabbas.transactions import run_after_commit
from tabbas.visits.models import Visit


def erase_provider(provider: Provider) -> None:
    lock_provider_rows(provider)
    erase_media(provider.id)
    # Deleting a package cascades to its timeline, registry look-ups and review data.
    for model in (Package, Visit, Revisit, Issue):
        db.session.execute(delete(model).filter_by(provider_id=provider.id))
    db.session.execute(delete(Place).filter_by(id=provider.external_place_id))
    db.session.execute(
        update(DeletionRequest)
        .filter_by(provider_id=provider.id)
        .values(note=None, decline_reason=None)
    )
    clear_personal_fields(provider)
    record_tombstone(TombstoneKind.PROVIDER_ERASED, provider.id, audience_id=None)


def lock_provider_rows(provider: Provider) -> None:
    """Lock in the order of a push. FOR UPDATE waits for a push that is adding a child row."""
    db.session.execute(
        select(Package.id).filter_by(provider_id=provider.id).order_by(Package.id).with_for_update()
    )
    db.session.refresh(provider, with_for_update=True)


def erase_media(provider_id: UUID) -> None:
    statement = delete(Media).filter_by(provider_id=provider_id).returning(Media.id)
    for media_id in db.session.scalars(statement).all():
        db.session.add(ErasedMedia(media_id=media_id))
        run_after_commit(partial(delete_media_file, media_id))


def clear_personal_fields(provider: Provider) -> None:
    """Keep the row and external_place_id, so that no late item or import recreates the provider."""
    provider.business_name = ""
    provider.contact_name = ""
    provider.phone = None
    provider.address = ""
    provider.search_text = ""
    provider.lat = 0
    provider.lng = 0
    provider.pin_moved_at = None
    provider.category_ids = []
    provider.active_agent_id = None
    provider.erased_at = get_current_time()
