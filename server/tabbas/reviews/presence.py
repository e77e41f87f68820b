"""Which reviewer has which package open. It informs, and never blocks a decision."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from tabbas.accounts.models import Account
from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.reviews.models import ReviewPresence

# Three times the app's heartbeat interval.
PRESENCE_TIMEOUT = timedelta(seconds=45)


def record_presence(reviewer: Account, package_id: UUID) -> None:
    values = {"package_id": package_id, "expires_at": get_current_time() + PRESENCE_TIMEOUT}
    statement = insert(ReviewPresence).values(reviewer_id=reviewer.id, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["reviewer_id"], set_=values))


def clear_presence(reviewer: Account, package_id: UUID) -> None:
    statement = delete(ReviewPresence).filter_by(reviewer_id=reviewer.id, package_id=package_id)
    db.session.execute(statement)


def is_other_viewer(reviewer: Account) -> ColumnElement[bool]:
    is_current = ReviewPresence.expires_at > get_current_time()
    return is_current & (ReviewPresence.reviewer_id != reviewer.id)


def list_other_viewer_names(reviewer: Account, package_id: UUID) -> list[str]:
    statement = (
        select(Account.display_name)
        .join(ReviewPresence, ReviewPresence.reviewer_id == Account.id)
        .where(ReviewPresence.package_id == package_id, is_other_viewer(reviewer))
        .order_by(Account.display_name)
    )
    return list(db.session.scalars(statement))
