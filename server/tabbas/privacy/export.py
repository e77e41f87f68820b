"""A provider's own copy of their data, for the right of access."""

import json
from collections.abc import Sequence
from io import BytesIO
from typing import Any, TypeVar
from zipfile import ZipFile

from sqlalchemy import select

from tabbas.extensions import Base, db
from tabbas.issues.models import Issue
from tabbas.issues.schemas import IssueRecord
from tabbas.media.models import Media
from tabbas.media.storage import read_media_file
from tabbas.packages.models import Package
from tabbas.packages.schemas import UnmaskedPackage
from tabbas.privacy.models import DeletionRequest, DeletionState
from tabbas.providers.models import Provider
from tabbas.providers.schemas import ProviderRecord
from tabbas.revisits.models import Revisit
from tabbas.revisits.schemas import RevisitRecord
from tabbas.schemas import ResponseModel, Timestamp
from tabbas.verification.models import RegistryLookup
from tabbas.visits.models import Visit
from tabbas.visits.schemas import VisitRecord

Model = TypeVar("Model", bound=Base)


class ExportedDeletionRequest(ResponseModel):
    state: DeletionState
    requested_at: Timestamp
    note: str | None
    decline_reason: str | None


class ProviderExport(ResponseModel):
    provider: ProviderRecord
    visits: list[VisitRecord]
    packages: list[UnmaskedPackage]
    registry_records: list[dict[str, Any]]
    revisits: list[RevisitRecord]
    issues: list[IssueRecord]
    deletion_requests: list[ExportedDeletionRequest]


def list_provider_rows(model: type[Model], provider: Provider) -> Sequence[Model]:
    return db.session.scalars(select(model).filter_by(provider_id=provider.id)).all()


def list_registry_records(provider: Provider) -> list[dict[str, Any]]:
    records = db.session.scalars(
        select(RegistryLookup.record).join(Package).where(Package.provider_id == provider.id)
    )
    return [json.loads(record) for record in records if record]


def build_export_archive(provider: Provider) -> bytes:
    """Return an unencrypted ZIP file with data.json and the uploaded photos."""
    export = ProviderExport(
        provider=provider,
        visits=list_provider_rows(Visit, provider),
        packages=list_provider_rows(Package, provider),
        registry_records=list_registry_records(provider),
        revisits=list_provider_rows(Revisit, provider),
        issues=list_provider_rows(Issue, provider),
        deletion_requests=list_provider_rows(DeletionRequest, provider),
    )
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("data.json", export.model_dump_json(indent=2))
        for media in list_provider_rows(Media, provider):
            if media.is_uploaded:
                archive.writestr(f"photos/{media.kind}-{media.id}.jpg", read_media_file(media.id))
    return output.getvalue()
