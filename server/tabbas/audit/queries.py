from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from tabbas.audit.models import AuditEvent
from tabbas.clock import get_current_time
from tabbas.extensions import db


def has_recent_event(action: str, actor_id: UUID, subject_id: UUID, max_age: timedelta) -> bool:
    event_exists = exists().where(
        AuditEvent.action == action,
        AuditEvent.actor_id == actor_id,
        AuditEvent.subject_id == subject_id,
        AuditEvent.occurred_at > get_current_time() - max_age,
    )
    return db.session.scalars(select(event_exists)).one()
