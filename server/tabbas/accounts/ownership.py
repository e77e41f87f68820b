from typing import TypeVar
from uuid import UUID

from tabbas.accounts.models import Account, AgentOwned
from tabbas.errors import ForbiddenError
from tabbas.extensions import db

Row = TypeVar("Row", bound=AgentOwned)


def find_owned_row(model: type[Row], row_id: UUID, agent: Account) -> Row | None:
    """Return the row, or None if it does not exist. Another agent's row raises ForbiddenError."""
    row = db.session.get(model, row_id)
    if row is not None and row.agent_id != agent.id:
        raise ForbiddenError(f"{model.__name__.lower()} {row_id} belongs to another agent")
    return row
