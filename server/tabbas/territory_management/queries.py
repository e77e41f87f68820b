from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from tabbas.accounts.agents import IS_ACTIVE_AGENT
from tabbas.accounts.models import Account
from tabbas.extensions import db
from tabbas.packages.models import Package
from tabbas.providers.models import IS_PROVIDER_VISIBLE, Provider
from tabbas.providers.schemas import ProviderRecord
from tabbas.territories.models import Territory, TerritoryAssignment
from tabbas.territories.schemas import AssignableAgent, AssignmentPeriod, TerritoryRecord
from tabbas.territories.service import get_territory
from tabbas.territory_management.provider_moves import list_proposed_moves
from tabbas.territory_management.schemas import (
    ProviderMoveSummary,
    ProviderOverview,
    ProviderPackageListItem,
    TerritoryDetail,
    TerritoryProvider,
    TerritorySummary,
)
from tabbas.visits.models import Visit
from tabbas.visits.queries import list_recent_visits

MAX_HISTORY_LENGTH = 50

AGENT_NAME = Account.display_name.label("agent_name")


def list_territory_summaries() -> list[TerritorySummary]:
    rows = db.session.execute(
        select(Territory.__table__, func.count(Provider.id).label("provider_count"))
        .outerjoin(Provider, (Provider.territory_id == Territory.id) & IS_PROVIDER_VISIBLE)
        .group_by(Territory.id)
        .order_by(func.lower(Territory.name))
    )
    return [TerritorySummary.model_validate(row) for row in rows]


def list_active_agents(*conditions: ColumnElement[bool]) -> list[AssignableAgent]:
    agents = db.session.scalars(
        select(Account).where(IS_ACTIVE_AGENT, *conditions).order_by(Account.display_name)
    )
    return [AssignableAgent.model_validate(agent) for agent in agents]


def list_assignments(territory_id: UUID) -> list[AssignmentPeriod]:
    rows = db.session.execute(
        select(TerritoryAssignment.__table__, AGENT_NAME)
        .join(Account, Account.id == TerritoryAssignment.agent_id)
        .where(TerritoryAssignment.territory_id == territory_id)
        .order_by(TerritoryAssignment.started_at.desc())
        .limit(MAX_HISTORY_LENGTH)
    )
    return [AssignmentPeriod.model_validate(row) for row in rows]


def list_providers(territory_id: UUID) -> list[TerritoryProvider]:
    rows = db.session.execute(
        select(*(getattr(Provider, name) for name in TerritoryProvider.model_fields))
        .where(Provider.territory_id == territory_id, IS_PROVIDER_VISIBLE)
        .order_by(Provider.search_text)
    )
    return [TerritoryProvider.model_validate(row) for row in rows]


def list_submitted_packages(provider_id: UUID) -> list[ProviderPackageListItem]:
    rows = db.session.execute(
        select(Package.id, Package.state, Package.review_reason, Package.submitted_at, AGENT_NAME)
        .join(Account, Account.id == Package.agent_id)
        .where(Package.provider_id == provider_id, Package.submitted_at.is_not(None))
        .order_by(Package.submitted_at.desc())
    )
    return [ProviderPackageListItem.model_validate(row) for row in rows]


def build_territory_detail(territory: Territory) -> TerritoryDetail:
    return TerritoryDetail(
        **dict(TerritoryRecord.model_validate(territory)),
        agents=list_active_agents(Account.territory_id == territory.id),
        assignments=list_assignments(territory.id),
        providers=list_providers(territory.id),
        recent_visits=list_recent_visits(Visit.territory_id == territory.id, IS_PROVIDER_VISIBLE),
        proposed_moves=[
            ProviderMoveSummary(
                source_name=move.source.name,
                destination_name=move.destination.name,
                provider_count=len(move.provider_ids),
            )
            for move in list_proposed_moves(territory)
        ],
    )


def build_provider_overview(provider: Provider) -> ProviderOverview:
    return ProviderOverview(
        provider=ProviderRecord.model_validate(provider),
        territory=TerritoryRecord.model_validate(get_territory(provider.territory_id)),
        visits=list_recent_visits(Visit.provider_id == provider.id),
        packages=list_submitted_packages(provider.id),
    )
