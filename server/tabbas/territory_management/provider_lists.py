"""One territory's visible providers, searched by business name."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select

from tabbas.extensions import db
from tabbas.name_search import build_name_filter
from tabbas.providers.models import IS_PROVIDER_VISIBLE, Provider, ProviderStatus
from tabbas.territory_management.schemas import (
    ProviderCounts,
    ProviderPins,
    TerritoryProviderFilter,
    TerritoryProviderPage,
    TerritoryProviderQuery,
)

MAX_PIN_COUNT = 2000


def build_provider_filter(territory_id: UUID, text: str) -> ColumnElement[bool]:
    return and_(
        Provider.territory_id == territory_id,
        IS_PROVIDER_VISIBLE,
        build_name_filter(text, Provider.business_name),
    )


def select_providers(
    territory_id: UUID, query: TerritoryProviderFilter
) -> Select[*tuple[Any, ...]]:
    statement = select(
        Provider.id,
        Provider.business_name,
        Provider.lat,
        Provider.lng,
        Provider.status,
        Provider.category_ids,
    ).where(build_provider_filter(territory_id, query.text))
    return statement.where(Provider.status == query.status) if query.status else statement


def load_provider_page(territory_id: UUID, query: TerritoryProviderQuery) -> TerritoryProviderPage:
    # search_text starts with the folded business name.
    statement = select_providers(territory_id, query).order_by(Provider.search_text, Provider.id)
    return TerritoryProviderPage(**query.load_page(statement))


def load_provider_pins(territory_id: UUID, query: TerritoryProviderFilter) -> ProviderPins:
    """Ids are random, so the first MAX_PIN_COUNT are an even sample of a larger territory."""
    statement = select_providers(territory_id, query).order_by(Provider.id)
    rows = db.session.execute(statement.limit(MAX_PIN_COUNT + 1)).all()
    return ProviderPins(items=rows[:MAX_PIN_COUNT], has_more=len(rows) > MAX_PIN_COUNT)


def count_providers_by_status(territory_id: UUID, text: str = "") -> ProviderCounts:
    statement = (
        select(Provider.status, func.count())
        .where(build_provider_filter(territory_id, text))
        .group_by(Provider.status)
    )
    counts = dict(db.session.execute(statement).all())
    return ProviderCounts(**{status: counts.get(status, 0) for status in ProviderStatus})
