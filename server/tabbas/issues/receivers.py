from tabbas.media.models import Media, MediaKind
from tabbas.media.service import media_verified
from tabbas.notifications.live import notify_reviewers


@media_verified.connect
def publish_issue_photo(media: Media) -> None:
    """An issue's photo arrives after the issue, which a reviewer may already have open."""
    if media.kind == MediaKind.ISSUE:
        notify_reviewers()
