"""The details of one territory and of one provider."""

from uuid import UUID

from sqlalchemy import select

from tabbas.accounts.agents import IS_ACTIVE_AGENT
from tabbas.accounts.models import Account
from tabbas.extensions import db
from tabbas.packages.models import Package
from tabbas.providers.models import IS_PROVIDER_VISIBLE, Provider
from tabbas.providers.schemas import ProviderRecord
from tabbas.territories.models import Territory, TerritoryAssignment
from tabbas.territories.schemas import AssignableAgent, AssignmentPeriod, TerritoryRecord
from tabbas.territories.service import get_territory
from tabbas.territory_management.provider_lists import count_providers_by_status, load_provider_pins
from tabbas.territory_management.provider_moves import list_proposed_moves
from tabbas.territory_management.schemas import (
    ProviderMoveSummary,
    ProviderOverview,
    ProviderPackageListItem,
    TerritoryDetail,
    TerritoryProviderFilter,
)
from tabbas.visits.models import Visit
from tabbas.visits.queries import list_recent_visits

MAX_HISTORY_LENGTH = 50

AGENT_NAME = Account.display_name.label("agent_name")


def list_active_agents(territory_id: UUID) -> list[AssignableAgent]:
    agents = db.session.scalars(
        select(Account)
        .where(IS_ACTIVE_AGENT, Account.territory_id == territory_id)
        .order_by(Account.display_name)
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
        agents=list_active_agents(territory.id),
        assignments=list_assignments(territory.id),
        provider_counts=count_providers_by_status(territory.id),
        provider_pins=load_provider_pins(territory.id, TerritoryProviderFilter()),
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
