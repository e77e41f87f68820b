"""Limits on paid look-ups for Verify now. A submission is verified whatever the limits."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from tabbas.clock import get_current_date
from tabbas.extensions import db
from tabbas.verification.models import LookupUsage, RegistryLookup
from tabbas.verification.schemas import CheckKind, CheckReason

# Applies to each of BVN, NIN and CAC.
MAX_PACKAGE_LOOKUP_COUNT = 5
MAX_DAILY_LOOKUP_COUNT = 100


def find_reached_limit(agent_id: UUID, package_id: UUID, kind: CheckKind) -> CheckReason | None:
    package_count = select(func.count(RegistryLookup.id)).filter_by(
        package_id=package_id, kind=kind
    )
    if db.session.scalars(package_count).one() >= MAX_PACKAGE_LOOKUP_COUNT:
        return CheckReason.PACKAGE_LIMIT_REACHED
    today = get_current_date()
    daily_count = select(LookupUsage.lookup_count).filter_by(agent_id=agent_id, day=today)
    if (db.session.scalar(daily_count) or 0) >= MAX_DAILY_LOOKUP_COUNT:
        return CheckReason.DAILY_LIMIT_REACHED
    return None


def record_lookup_usage(agent_id: UUID) -> None:
    today = get_current_date()
    statement = insert(LookupUsage).values(agent_id=agent_id, day=today, lookup_count=1)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["agent_id", "day"], set_={"lookup_count": LookupUsage.lookup_count + 1}
        )
    )
