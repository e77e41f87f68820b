"""Indexes on other features' tables that only the reviewers' search needs."""

from sqlalchemy import Index

from tabbas.packages.models import Package
from tabbas.providers.models import Provider

SEARCH_INDEXES = (
    Index(None, Package.submitted_at),
    Index(None, Provider.updated_at),
    Index(None, Provider.created_by),
)
