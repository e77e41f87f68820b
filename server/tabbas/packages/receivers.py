from sqlalchemy import update

from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.media.models import Media, MediaKind
from tabbas.media.service import media_verified
from tabbas.notifications.live import notify_reviewers
from tabbas.packages.models import Package
from tabbas.packages.tasks import enqueue_verification
from tabbas.providers.models import Provider


@media_verified.connect
def publish_upload_progress(media: Media) -> None:
    """Mark the package as changed, so that the agent's next pull has each photo's state."""
    if media.package_id:
        db.session.execute(
            update(Package).filter_by(id=media.package_id).values(updated_at=get_current_time())
        )
        notify_reviewers()


@media_verified.connect
def verify_after_consent(media: Media) -> None:
    if media.kind == MediaKind.SIGNATURE and media.package_id:
        package = db.session.get_one(Package, media.package_id)
        enqueue_verification(package, db.session.get_one(Provider, package.provider_id))
