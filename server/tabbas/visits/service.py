from uuid import UUID

from tabbas.accounts.models import Account
from tabbas.accounts.ownership import find_owned_row
from tabbas.errors import InvalidInputError
from tabbas.extensions import db
from tabbas.notifications.live import notify_reviewers
from tabbas.providers.service import get_agent_provider
from tabbas.targets.models import ProgressKind
from tabbas.targets.progress import record_progress
from tabbas.territories.assignments import check_assignment
from tabbas.territories.geometry import Coordinates
from tabbas.territories.models import Territory
from tabbas.visits.geofence import (
    GEOFENCE_RADIUS_M,
    MAX_ACCURACY_M,
    CheckInResult,
    evaluate_check_in,
)
from tabbas.visits.models import Visit
from tabbas.visits.schemas import VisitUpsert


def save_visit(agent: Account, visit_id: UUID, upsert: VisitUpsert) -> Visit:
    """Store a check-in with its distance and territory membership recomputed. It is immutable."""
    provider = get_agent_provider(agent, upsert.provider_id)
    if existing_visit := find_owned_row(Visit, visit_id, agent):
        return existing_visit
    check_assignment(agent, [upsert.territory_id])
    result = evaluate_check_in(
        Coordinates(upsert.lat, upsert.lng),
        Coordinates(upsert.pin_lat, upsert.pin_lng),
        db.session.get_one(Territory, upsert.territory_id).polygon,
    )
    flag_reason = upsert.flag_reason or derive_flag_reason(upsert, result)
    visit = Visit(
        **upsert.model_dump(exclude={"flag_reason", "territory_id"}),
        id=visit_id,
        agent_id=agent.id,
        territory_id=provider.territory_id,
        distance_m=result.distance_m,
        inside_territory=result.inside_territory,
        flagged=flag_reason is not None,
        flag_reason=flag_reason,
    )
    db.session.add(visit)
    record_progress(ProgressKind.VISITED, agent.id, upsert.territory_id, provider.id)
    notify_reviewers()
    return visit


def derive_flag_reason(upsert: VisitUpsert, result: CheckInResult) -> str | None:
    """Return the flag reason of a visit for which the agent gave none."""
    if result.distance_m > GEOFENCE_RADIUS_M:
        raise InvalidInputError(
            f"flagReason is required at distanceM={result.distance_m:.0f}", field="flagReason"
        )
    if upsert.is_mocked:
        return "mock location"
    if upsert.accuracy_m > MAX_ACCURACY_M:
        return "low accuracy"
    if not result.inside_territory:
        # Not refused: a reviewer may have changed the polygon while the device was offline.
        return "outside the territory"
    return None
