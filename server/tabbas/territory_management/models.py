"""Indexes on other features' tables that only a territory's counts and lists need."""

from sqlalchemy import Index, text

from tabbas.providers.models import Provider
from tabbas.visits.models import Visit

PROVIDER_COUNT_INDEX = Index(
    "ix_provider_visible_territory_id",
    Provider.territory_id,
    postgresql_where=text("NOT deletion_requested AND erased_at IS NULL"),
)

RECENT_VISIT_INDEX = Index(None, Visit.territory_id, Visit.at)
