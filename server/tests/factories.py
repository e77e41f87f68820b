"""Create committed rows through the services that the API uses."""

from datetime import timedelta
from uuid import uuid4

from dev_team import build_account
from tabbas.accounts.models import Role
from tabbas.extensions import db
from tabbas.media.service import append_part
from tabbas.packages.schemas import PackageUpsert
from tabbas.packages.service import save_package
from tabbas.providers.schemas import ProviderUpsert
from tabbas.providers.service import save_provider
from tabbas.territories.assignments import assign_agent
from tabbas.territories.models import Territory
from tabbas.transactions import commit_transaction
from tabbas.visits.schemas import VisitUpsert
from tabbas.visits.service import save_visit
from tests.payloads import (
    build_jpeg,
    build_package_payload,
    build_provider_payload,
    build_visit_payload,
)

YABA_POLYGON = [[6.49, 3.36], [6.53, 3.36], [6.53, 3.40], [6.49, 3.40]]


def commit_row(row):
    db.session.add(row)
    commit_transaction()
    return row


def create_territory(name="Yaba", polygon=YABA_POLYGON):
    return commit_row(Territory(name=name, polygon=polygon, created_by=uuid4()))


def create_account(role, display_name, password=None):
    return commit_row(build_account(role, display_name, password or uuid4().hex))


def create_reviewer(display_name="Funke Adeyemi", password=None):
    return create_account(Role.REVIEWER, display_name, password)


def create_agent(territory=None, display_name="Amaka Okafor", password=None):
    agent = create_account(Role.AGENT, display_name, password)
    if territory:
        assign_agent(agent, territory.id, territory.created_by)
    return commit_row(agent)


def create_provider(agent, **changes):
    upsert = ProviderUpsert.model_validate(build_provider_payload(agent.territory_id, **changes))
    return commit_row(save_provider(agent, uuid4(), upsert))


def create_visit(agent, provider=None, **overrides):
    payload = build_visit_payload(provider or create_provider(agent), **overrides)
    return commit_row(save_visit(agent, uuid4(), VisitUpsert.model_validate(payload)))


def create_package(agent, visit=None, **overrides):
    """Create a submitted package whose photos have not been uploaded."""
    payload = build_package_payload(visit or create_visit(agent), **overrides)
    upsert = PackageUpsert.model_validate(payload)
    return commit_row(save_package(agent, uuid4(), upsert, 1, timedelta()))


def upload_package_media(package):
    for media in package.media:
        append_part(media, 0, build_jpeg(media.id))
    return commit_row(package)
