from sqlalchemy import ColumnElement, select

from tabbas.accounts.models import Account
from tabbas.extensions import db
from tabbas.providers.models import Provider
from tabbas.visits.models import Visit
from tabbas.visits.schemas import VisitListItem


def list_recent_visits(*conditions: ColumnElement[bool], limit: int = 50) -> list[VisitListItem]:
    """List the latest visits first. conditions may refer to Visit and Provider."""
    rows = db.session.execute(
        select(Visit.__table__, Provider.business_name, Account.display_name.label("agent_name"))
        .join(Provider, Provider.id == Visit.provider_id)
        .join(Account, Account.id == Visit.agent_id)
        .where(*conditions)
        .order_by(Visit.at.desc())
        .limit(limit)
    )
    return [VisitListItem.model_validate(row) for row in rows]
