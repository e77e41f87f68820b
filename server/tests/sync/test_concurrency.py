from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from psycopg.errors import DeadlockDetected
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from tabbas.extensions import db
from tabbas.packages.models import PackageEvent, PackageEventKind
from tabbas.providers.models import Provider
from tests.factories import create_agent, create_provider, create_visit
from tests.payloads import (
    build_package_payload,
    build_provider_payload,
    build_push_item,
    push_items,
)


@pytest.fixture
def push_concurrently(app):
    def push_in_thread(client, item):
        with app.app_context():
            return push_items(client, item).json["results"][0]["status"]

    def push_all(clients, items):
        with ThreadPoolExecutor() as executor:
            return sorted(executor.map(push_in_thread, clients, items))

    return push_all


def test_concurrent_replays_submit_once(push_concurrently, create_client, agent):
    item = build_push_item("package", build_package_payload(create_visit(agent)))

    statuses = push_concurrently([create_client(agent) for _ in range(4)], [item] * 4)

    submission_count = select(func.count()).where(PackageEvent.kind == PackageEventKind.SUBMITTED)
    assert (statuses, db.session.scalar(submission_count)) == (["applied"] * 4, 1)


def test_two_agents_who_create_one_id_get_one_provider_with_both_edits(
    push_concurrently, create_client, territory
):
    provider_id = uuid4()
    initial = build_provider_payload(territory.id)["changes"]
    items = [
        build_push_item(
            "provider",
            {"territoryId": str(territory.id), "initial": initial, "changes": changes},
            provider_id,
        )
        for changes in ({"contactName": "Bisi"}, {"address": "3 Borno Way"})
    ]

    push_concurrently([create_client(create_agent(territory)) for _ in items], items)

    provider = db.session.scalars(select(Provider)).one()
    assert (provider.contact_name, provider.address) == ("Bisi", "3 Borno Way")


def test_one_of_two_concurrent_submissions_for_a_provider_is_refused(
    push_concurrently, create_client, agent, territory
):
    provider = create_provider(agent)
    agents = [agent, create_agent(territory)]
    items = [
        build_push_item("package", build_package_payload(create_visit(account, provider)))
        for account in agents
    ]

    assert push_concurrently([create_client(account) for account in agents], items) == [
        "applied",
        "refused",
    ]


def test_push_that_keeps_deadlocking_answers_503(agent_client, territory, monkeypatch):
    def raise_deadlock(_items):
        raise OperationalError("SELECT", {}, DeadlockDetected())

    monkeypatch.setattr("tabbas.sync.push.lock_existing_rows", raise_deadlock)

    response = push_items(
        agent_client, build_push_item("provider", build_provider_payload(territory.id))
    )

    assert response.status_code == 503
