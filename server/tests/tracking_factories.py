"""Packages in the states that the counting and report tests need."""

from datetime import timedelta

from tabbas.extensions import db
from tabbas.packages.schemas import PackageUpsert
from tabbas.packages.service import save_package
from tabbas.privacy.service import confirm_deletion
from tabbas.providers.models import Provider
from tabbas.transactions import commit_transaction
from tests.factories import (
    commit_row,
    create_package,
    create_provider,
    create_reviewer,
    create_visit,
)
from tests.payloads import build_package_payload
from tests.privacy_factories import create_deletion_request


def create_named_package(agent, business_name):
    provider = create_provider(agent, businessName=business_name)
    return create_package(agent, create_visit(agent, provider))


def resubmit_package(agent, package):
    visit = create_visit(agent, db.session.get_one(Provider, package.provider_id))
    upsert = PackageUpsert.model_validate(build_package_payload(visit))
    return commit_row(save_package(agent, package.id, upsert, package.version + 1, timedelta()))


def hide_provider_of(package):
    """Return the id of the deletion request."""
    provider = db.session.get_one(Provider, package.provider_id)
    return create_deletion_request(create_reviewer(), provider)


def erase_provider_of(package):
    confirm_deletion(create_reviewer(), hide_provider_of(package))
    commit_transaction()


def list_business_names(client, path, **query):
    return [item["businessName"] for item in client.get(path, query_string=query).json["items"]]
