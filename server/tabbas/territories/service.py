from uuid import UUID

from sqlalchemy import exists, func, select

from tabbas.accounts.models import Account
from tabbas.audit.service import record_audit_event
from tabbas.errors import ConflictError, InvalidInputError, NotFoundError
from tabbas.extensions import db
from tabbas.notifications.live import notify_reviewers
from tabbas.territories.assignments import notify_territory_agents
from tabbas.territories.geometry import find_polygon_error
from tabbas.territories.models import Territory
from tabbas.territories.schemas import TerritoryUpsert

POLYGON_ERROR_MESSAGES = {
    "too_few_points": "polygon must have at least 3 distinct points",
    "no_area": "polygon must not have all its points on one line",
    "self_crossing": "polygon must not cross or touch itself",
}


def get_territory(territory_id: UUID) -> Territory:
    territory = db.session.get(Territory, territory_id)
    if territory is None:
        raise NotFoundError(f"territory {territory_id} does not exist")
    return territory


def create_territory(reviewer: Account, upsert: TerritoryUpsert) -> Territory:
    territory = Territory(created_by=reviewer.id)
    apply_upsert(territory, upsert)
    db.session.add(territory)
    db.session.flush()
    record_audit_event("territory.created", reviewer.id, territory.id)
    notify_reviewers()
    return territory


def update_territory(reviewer: Account, territory_id: UUID, upsert: TerritoryUpsert) -> Territory:
    territory = get_territory(territory_id)
    apply_upsert(territory, upsert)
    record_audit_event("territory.updated", reviewer.id, territory.id)
    notify_territory_agents(territory.id)
    notify_reviewers()
    return territory


def apply_upsert(territory: Territory, upsert: TerritoryUpsert) -> None:
    if code := find_polygon_error(upsert.polygon):
        raise InvalidInputError(POLYGON_ERROR_MESSAGES[code], code=code, field="polygon")
    has_duplicate_name = exists().where(
        func.lower(Territory.name) == func.lower(upsert.name), Territory.id != territory.id
    )
    if db.session.scalar(select(has_duplicate_name)):
        raise ConflictError(
            f"another territory is named {upsert.name!r}", code="name_taken", field="name"
        )
    territory.name = upsert.name
    territory.polygon = [list(vertex) for vertex in upsert.polygon]
