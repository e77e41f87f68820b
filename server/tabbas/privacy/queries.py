"""Deletion requests as a reviewer sees them."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from tabbas.accounts.models import Account
from tabbas.errors import NotFoundError
from tabbas.extensions import Base, db
from tabbas.issues.models import Issue
from tabbas.media.models import Media
from tabbas.packages.models import Package
from tabbas.pagination import PageQuery
from tabbas.places.models import Place
from tabbas.privacy.models import DeletionRequest, DeletionState
from tabbas.privacy.schemas import DeletionRequestDetails, DeletionRequestPage, ErasureInventory
from tabbas.providers.models import Provider
from tabbas.revisits.models import Revisit
from tabbas.territories.models import Territory
from tabbas.visits.models import Visit

Requester = aliased(Account)
Reviewer = aliased(Account)

SELECT_REQUESTS = (
    select(
        *DeletionRequest.__table__.columns,
        Provider.business_name,
        Provider.contact_name,
        Provider.phone,
        Provider.address,
        Provider.category_ids,
        Provider.external_place_id,
        Provider.status.label("provider_status"),
        Territory.name.label("territory_name"),
        Requester.display_name.label("requester_name"),
        Reviewer.display_name.label("reviewer_name"),
    )
    .select_from(DeletionRequest)
    .join(Provider, Provider.id == DeletionRequest.provider_id)
    .join(Territory, Territory.id == Provider.territory_id)
    .join(Requester, Requester.id == DeletionRequest.requested_by)
    .outerjoin(Reviewer, Reviewer.id == DeletionRequest.decided_by)
)


def count_rows(model: type[Base], **column_values: object) -> int:
    statement = select(func.count()).select_from(model).filter_by(**column_values)
    return db.session.execute(statement).scalar_one()


def load_request_page(query: PageQuery) -> DeletionRequestPage:
    """List the pending requests oldest first, then the decided ones newest first."""
    statement = SELECT_REQUESTS.order_by(
        DeletionRequest.decided_at.desc().nulls_first(),
        DeletionRequest.requested_at,
        DeletionRequest.id,
    )
    pending_count = count_rows(DeletionRequest, state=DeletionState.PENDING)
    return DeletionRequestPage(**query.load_page(statement), pending_count=pending_count)


def find_pending_request_id(provider_id: UUID) -> UUID | None:
    return db.session.scalar(
        select(DeletionRequest.id).filter_by(provider_id=provider_id, state=DeletionState.PENDING)
    )


def load_request_details(request_id: UUID) -> DeletionRequestDetails:
    row = db.session.execute(SELECT_REQUESTS.where(DeletionRequest.id == request_id)).first()
    if row is None:
        raise NotFoundError(f"deletion request {request_id} does not exist")
    inventory = ErasureInventory(
        package_count=count_rows(Package, provider_id=row.provider_id),
        photo_count=count_rows(Media, provider_id=row.provider_id),
        visit_count=count_rows(Visit, provider_id=row.provider_id),
        revisit_count=count_rows(Revisit, provider_id=row.provider_id),
        issue_count=count_rows(Issue, provider_id=row.provider_id),
        place_count=count_rows(Place, id=row.external_place_id),
    )
    return DeletionRequestDetails(**row._asdict(), inventory=inventory)
