"""The lists of all territories and of the agents who can be assigned to one."""

from uuid import UUID

from sqlalchemy import exists, func, select

from tabbas.accounts.agents import IS_ACTIVE_AGENT
from tabbas.accounts.models import Account
from tabbas.extensions import db
from tabbas.name_search import build_name_filter
from tabbas.pagination import SearchQuery
from tabbas.providers.models import IS_PROVIDER_VISIBLE, Provider
from tabbas.territories.models import Territory
from tabbas.territory_management.schemas import (
    CandidateAgentPage,
    TerritoryCounts,
    TerritoryOutlines,
    TerritoryPage,
)

MAX_UNASSIGNED_NAME_COUNT = 10

IS_TERRITORY_AGENT = IS_ACTIVE_AGENT & (Account.territory_id == Territory.id)
IS_UNASSIGNED = Account.territory_id.is_(None)


def load_territory_page(query: SearchQuery) -> TerritoryPage:
    """Match query.text against the territory's name, or the name of one of its agents."""
    provider_count = select(func.count()).where(
        Provider.territory_id == Territory.id, IS_PROVIDER_VISIBLE
    )
    agent_names = (
        select(Account.display_name).where(IS_TERRITORY_AGENT).order_by(Account.display_name)
    )
    statement = select(
        Territory.id,
        Territory.name,
        Territory.polygon,
        provider_count.scalar_subquery().label("provider_count"),
        func.array(agent_names.scalar_subquery()).label("agent_names"),
    ).order_by(func.lower(Territory.name), Territory.id)
    if query.text:
        has_matching_agent = exists().where(
            IS_TERRITORY_AGENT, build_name_filter(query.text, Account.display_name)
        )
        statement = statement.where(
            build_name_filter(query.text, Territory.name) | has_matching_agent
        )
    return TerritoryPage(**query.load_page(statement))


def load_territory_counts() -> TerritoryCounts:
    agent_count, unassigned_agent_count = db.session.execute(
        select(func.count(), func.count().filter(IS_UNASSIGNED)).where(IS_ACTIVE_AGENT)
    ).one()
    unassigned_agent_names = db.session.scalars(
        select(Account.display_name)
        .where(IS_ACTIVE_AGENT, IS_UNASSIGNED)
        .order_by(Account.display_name)
        .limit(MAX_UNASSIGNED_NAME_COUNT)
    ).all()
    return TerritoryCounts(
        territory_count=db.session.scalars(select(func.count(Territory.id))).one(),
        agent_count=agent_count,
        unassigned_agent_count=unassigned_agent_count,
        unassigned_agent_names=unassigned_agent_names,
    )


def load_territory_outlines() -> TerritoryOutlines:
    statement = select(Territory.id, Territory.name, Territory.polygon).order_by(Territory.name)
    return TerritoryOutlines(items=db.session.execute(statement).all())


def load_candidate_agent_page(territory_id: UUID, query: SearchQuery) -> CandidateAgentPage:
    """List the active agents who do not work in the territory, the unassigned ones first."""
    statement = (
        select(
            Account.id,
            Account.display_name,
            Account.agent_code,
            Account.territory_id,
            Territory.name.label("territory_name"),
        )
        .outerjoin_from(Account, Territory, Territory.id == Account.territory_id)
        .where(IS_ACTIVE_AGENT, Account.territory_id.is_distinct_from(territory_id))
        .where(build_name_filter(query.text, Account.display_name, Account.agent_code))
        .order_by(IS_UNASSIGNED.desc(), Account.display_name, Account.id)
    )
    return CandidateAgentPage(**query.load_page(statement))
