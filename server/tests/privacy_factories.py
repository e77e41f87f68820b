"""A provider with every kind of linked record, and deletion requests."""

from dataclasses import dataclass
from uuid import uuid4

from tabbas.clock import get_current_time
from tabbas.issues.models import Issue
from tabbas.packages.check_runner import run_checks
from tabbas.packages.models import Package
from tabbas.privacy.schemas import DeletionRequestUpsert
from tabbas.privacy.service import save_deletion_request
from tabbas.providers.models import Provider
from tabbas.revisits.models import Revisit
from tabbas.revisits.schemas import RevisitUpsert
from tabbas.revisits.service import save_revisit
from tabbas.transactions import commit_transaction
from tabbas.visits.models import Visit
from tests.factories import (
    commit_row,
    create_package,
    create_provider,
    create_visit,
    upload_package_media,
)
from tests.operations_factories import create_issue
from tests.payloads import build_media_identity
from tests.verification_support import ScriptedPartner


@dataclass
class ProviderRecords:
    provider: Provider
    visit: Visit
    package: Package
    revisit: Revisit
    issue: Issue


def create_provider_records(agent, **provider_changes):
    """The package is submitted and verified, with 4 uploaded photos. The issue has a fifth."""
    provider = create_provider(agent, **provider_changes)
    visit = create_visit(agent, provider)
    package = upload_package_media(create_package(agent, visit))
    run_checks(package.id, ScriptedPartner())
    upsert = RevisitUpsert(
        provider_id=provider.id, due_at=get_current_time(), reason="Owner was away", done=False
    )
    revisit = commit_row(save_revisit(agent, uuid4(), upsert))
    issue = create_issue(agent, providerId=provider.id, photo=build_media_identity("issue"))
    return ProviderRecords(provider, visit, package, revisit, issue)


def create_deletion_request(account, provider, note=None):
    """Return the id of the request."""
    request_id = uuid4()
    upsert = DeletionRequestUpsert(provider_id=provider.id, note=note)
    save_deletion_request(account, request_id, upsert)
    commit_transaction()
    return request_id
