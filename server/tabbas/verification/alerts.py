from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.notifications.mail import enqueue_operations_mail
from tabbas.verification.models import PartnerAlert
from tabbas.verification.partner import PartnerIntegrationError

MIN_ALERT_INTERVAL = timedelta(hours=1)


def alert_operations(error: PartnerIntegrationError) -> None:
    """Mail operations, at most once in MIN_ALERT_INTERVAL across all workers."""
    now = get_current_time()
    statement = (
        insert(PartnerAlert)
        .values(id=1, sent_at=now)
        .on_conflict_do_update(
            index_elements=["id"],
            set_={"sent_at": now},
            where=PartnerAlert.sent_at <= now - MIN_ALERT_INTERVAL,
        )
        .returning(PartnerAlert.id)
    )
    if db.session.scalar(statement):
        enqueue_operations_mail(
            "Tabbas: identity checks are failing",
            f"Identity checks are failing because {error}.\n\n"
            "Check the balance and the credentials with the verification partner. Agents can "
            "still submit. Checks on undecided packages run again once the partner answers.",
        )
