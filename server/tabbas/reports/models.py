"""Indexes on other features' tables that only the reviewers' lists need."""

from sqlalchemy import Index, text

from tabbas.packages.models import Package
from tabbas.providers.models import Provider

QUEUE_INDEX = Index(
    "ix_package_review_queue",
    Package.submitted_at,
    Package.id,
    postgresql_include=["provider_id", "risk_signal_count", "verification"],
    postgresql_where=text("state IN ('submitted', 'in_review')"),
)

IN_PROGRESS_PROVIDER_INDEX = Index(
    "ix_provider_in_progress",
    Provider.id,
    postgresql_include=["territory_id"],
    postgresql_where=text(
        "status = 'in_progress' AND NOT deletion_requested AND erased_at IS NULL"
    ),
)

SEARCH_INDEXES = (
    Index(None, Package.submitted_at),
    Index(None, Provider.updated_at),
    Index(None, Provider.created_by),
)

HIDDEN_PROVIDER_INDEX = Index(
    "ix_provider_hidden",
    Provider.id,
    postgresql_where=text("deletion_requested OR erased_at IS NOT NULL"),
)
