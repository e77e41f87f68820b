"""Which rows an agent's device holds."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, CompoundSelect, and_, or_, select, union
from sqlalchemy.orm import selectinload

from tabbas.accounts.models import Account
from tabbas.categories.models import Category
from tabbas.extensions import Synced, db
from tabbas.issues.models import Issue
from tabbas.messages.models import Message, Thread
from tabbas.packages.models import Package
from tabbas.providers.models import Provider
from tabbas.revisits.models import Revisit
from tabbas.territories.models import Territory
from tabbas.tombstones.models import Tombstone
from tabbas.visits.models import Visit


@dataclass(frozen=True)
class PullSource:
    # The ChangeSet field that receives the rows.
    name: str
    model: type[Synced]
    build_filter: Callable[[Account], ColumnElement[bool]]


def filter_territory_providers(agent: Account) -> ColumnElement[bool]:
    return and_(Provider.territory_id == agent.territory_id, Provider.erased_at.is_(None))


def filter_referenced_providers(agent: Account) -> ColumnElement[bool]:
    """Match providers in other territories that the agent's own rows refer to."""
    referenced_ids: CompoundSelect[Any] = union(
        select(Package.provider_id).filter_by(agent_id=agent.id),
        select(Revisit.provider_id).filter_by(agent_id=agent.id),
        select(Issue.provider_id).filter_by(agent_id=agent.id),
    )
    return and_(
        Provider.id.in_(referenced_ids),
        Provider.territory_id != agent.territory_id,
        Provider.erased_at.is_(None),
    )


def filter_own_visits_elsewhere(agent: Account) -> ColumnElement[bool]:
    return and_(Visit.agent_id == agent.id, Visit.territory_id != agent.territory_id)


def filter_tombstones(agent: Account) -> ColumnElement[bool]:
    return or_(
        Tombstone.audience_id.is_(None), Tombstone.audience_id.in_([agent.id, agent.territory_id])
    )


# Small sources that every screen needs. They are not paged, so they arrive on the first page.
PROFILE_SOURCES = (
    PullSource("accounts", Account, lambda agent: Account.id == agent.id),
    PullSource("territories", Territory, lambda agent: Territory.id == agent.territory_id),
    PullSource("categories", Category, lambda _agent: Category.id.is_not(None)),
    PullSource("threads", Thread, lambda agent: Thread.id == agent.id),
)

PAGED_SOURCES = (
    PullSource("providers", Provider, filter_territory_providers),
    PullSource("providers", Provider, filter_referenced_providers),
    PullSource("visits", Visit, lambda agent: Visit.territory_id == agent.territory_id),
    PullSource("visits", Visit, filter_own_visits_elsewhere),
    PullSource("packages", Package, lambda agent: Package.agent_id == agent.id),
    PullSource("revisits", Revisit, lambda agent: Revisit.agent_id == agent.id),
    PullSource("issues", Issue, lambda agent: Issue.agent_id == agent.id),
    PullSource("messages", Message, lambda agent: Message.agent_id == agent.id),
    PullSource("tombstones", Tombstone, filter_tombstones),
)


def load_rows(model: type[Synced], *conditions: ColumnElement[bool]) -> Sequence[Any]:
    statement = select(model).where(*conditions).order_by(model.change_seq)
    if model is Package:
        statement = statement.options(selectinload(Package.media), selectinload(Package.events))
    return db.session.scalars(statement).all()
