from uuid import UUID

from tabbas.audit.models import AuditEvent
from tabbas.extensions import db


def record_audit_event(
    action: str, actor_id: UUID | None, subject_id: UUID | None, **details: str | int | None
) -> None:
    """Append an event. The log outlives erasure, so details must hold no personal data."""
    db.session.add(
        AuditEvent(action=action, actor_id=actor_id, subject_id=subject_id, details=details)
    )
