from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from tabbas.extensions import db
from tabbas.media.storage import delete_media_file
from tabbas.privacy.models import ErasedMedia
from tabbas.task_queue import schedule_periodic_task
from tabbas.transactions import commit_transaction


@shared_task
def delete_erased_media_files() -> None:
    """Complete an erasure whose process ended between its commit and its file deletions."""
    for erased_media in db.session.scalars(select(ErasedMedia).with_for_update()).all():
        delete_media_file(erased_media.media_id)
        db.session.delete(erased_media)
    commit_transaction()


schedule_periodic_task(f"{__name__}.delete_erased_media_files", timedelta(hours=1))
