"""Search of all packages and providers, newest first."""

import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Text,
    Uuid,
    and_,
    any_,
    cast,
    func,
    select,
    union,
)
from sqlalchemy.orm import InstrumentedAttribute

from tabbas.accounts.models import Account, Role
from tabbas.extensions import db
from tabbas.name_search import build_name_filter
from tabbas.packages.models import Package
from tabbas.pagination import SearchQuery
from tabbas.providers.models import IS_PROVIDER_VISIBLE, Provider
from tabbas.reports.package_list import select_package_items, select_visible_package_ids
from tabbas.reports.planner import configure_planner
from tabbas.reports.schemas import (
    PackageListPage,
    PackageSearchQuery,
    ProviderSearchPage,
    ProviderSearchQuery,
)
from tabbas.territories.models import Territory
from tabbas.text import fold_text

PHONE_PATTERN = re.compile(r"[+(]*[0-9][0-9 ()-]{3,}")
MAX_RESOLVED_ID_COUNT = 1000
TRIGRAM_LENGTH = 3


def split_search_terms(text: str) -> list[str]:
    """Return folded words. A phone number is one term, without the 0 that +234 replaces."""
    if PHONE_PATTERN.fullmatch(text):
        return [re.sub(r"[^0-9]", "", text).removeprefix("0")]
    return fold_text(text).split()


def build_term_filter(term: str) -> ColumnElement[bool]:
    """A word under TRIGRAM_LENGTH is matched as a prefix, the only form that the index serves."""
    if len(term) < TRIGRAM_LENGTH and term.isalnum():
        return Provider.search_text.startswith(term) | Provider.search_text.contains(f" {term}")
    return Provider.search_text.contains(term, autoescape=True)


def build_provider_filter(
    terms: list[str], provider_column: InstrumentedAttribute[UUID]
) -> ColumnElement[bool]:
    """Resolve rare terms to ids. The planner could scan all rows by date and never fill a page."""
    has_terms = and_(*map(build_term_filter, terms))
    matches = select(Provider.id).where(has_terms).limit(MAX_RESOLVED_ID_COUNT + 1).subquery()
    # The ids stay one string, because converting each in Python takes longer than the query.
    match_count, joined_ids = db.session.execute(
        select(func.count(), func.string_agg(cast(matches.c.id, Text), ","))
    ).one()
    if match_count > MAX_RESOLVED_ID_COUNT:
        return has_terms
    return provider_column == any_(cast(func.string_to_array(joined_ids or "", ","), ARRAY(Uuid)))


def find_agent_ids(text: str) -> Sequence[UUID]:
    is_match = build_name_filter(text, Account.display_name, Account.agent_code)
    return db.session.scalars(select(Account.id).where(Account.role == Role.AGENT, is_match)).all()


def select_page_ids(
    sorted_ids: Select[UUID],
    provider_column: InstrumentedAttribute[UUID],
    agent_column: InstrumentedAttribute[UUID],
    query: SearchQuery,
) -> Select[UUID]:
    """Select one page of sorted_ids whose provider or agent matches every term of query.text."""
    terms = split_search_terms(query.text)
    if not terms:
        return query.limit_statement(sorted_ids)
    configure_planner()
    provider_matches = sorted_ids.where(build_provider_filter(terms, provider_column))
    agent_ids = find_agent_ids(query.text)
    if not agent_ids:
        return query.limit_statement(provider_matches)
    agent_matches = sorted_ids.where(agent_column.in_(agent_ids))
    # Each side of a UNION uses its own index; an OR across two tables would use none.
    row_limit = query.offset + query.limit + 1
    candidate_ids = union(
        provider_matches.limit(row_limit).correlate(None),
        agent_matches.limit(row_limit).correlate(None),
    )
    return query.limit_statement(
        sorted_ids.where(sorted_ids.selected_columns.id.in_(candidate_ids))
    )


def search_packages(query: PackageSearchQuery) -> PackageListPage:
    """A draft that was only verified still belongs to its agent and is not listed."""
    newest_first = (Package.submitted_at.desc(), Package.id)
    package_ids = select_visible_package_ids().where(Package.submitted_at.is_not(None))
    if query.state:
        package_ids = package_ids.where(Package.state == query.state)
    page_ids = select_page_ids(
        package_ids.order_by(*newest_first), Package.provider_id, Package.agent_id, query
    )
    rows = db.session.execute(select_package_items(page_ids).order_by(*newest_first)).all()
    return PackageListPage(**query.build_page(rows))


def search_providers(query: ProviderSearchQuery) -> ProviderSearchPage:
    newest_first = (Provider.updated_at.desc(), Provider.id)
    provider_ids = select(Provider.id).where(IS_PROVIDER_VISIBLE)
    if query.status:
        provider_ids = provider_ids.where(Provider.status == query.status)
    page_ids = select_page_ids(
        provider_ids.order_by(*newest_first), Provider.id, Provider.created_by, query
    )
    items = (
        select(
            Provider.id,
            Provider.status,
            Provider.business_name,
            Provider.phone,
            Provider.category_ids,
            Territory.name.label("territory_name"),
            Account.display_name.label("agent_name"),
        )
        .select_from(Provider)
        .join(Territory, Territory.id == Provider.territory_id)
        .join(Account, Account.id == Provider.created_by)
        .where(Provider.id.in_(page_ids.correlate(None)))
        .order_by(*newest_first)
    )
    return ProviderSearchPage(**query.build_page(db.session.execute(items).all()))
