"""Indexes on other features' tables that only the reviewers' queue and search need."""

from sqlalchemy import Index, text

from tabbas.packages.models import Package
from tabbas.providers.models import Provider

QUEUE_INDEX = Index(
    "ix_package_review_queue",
    Package.submitted_at,
    Package.id,
    postgresql_where=text("state IN ('submitted', 'in_review')"),
)

SEARCH_INDEXES = (
    Index(None, Package.submitted_at),
    Index(None, Provider.updated_at),
    Index(None, Provider.created_by),
    # A term under 3 characters has no trigram, so it scans this index instead of the table.
    Index("ix_provider_short_search_term", Provider.search_text, postgresql_include=["id"]),
)
