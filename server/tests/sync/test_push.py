from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.providers.models import Provider
from tabbas.territories.assignments import assign_agent
from tests.factories import (
    create_agent,
    create_package,
    create_provider,
    create_territory,
    create_visit,
)
from tests.payloads import (
    build_package_payload,
    build_provider_payload,
    build_push_item,
    push_items,
)


def get_statuses(response):
    return [result["status"] for result in response.json["results"]]


def test_result_carries_the_current_copy(agent_client, territory):
    item = build_push_item("provider", build_provider_payload(territory.id))

    response = push_items(agent_client, item)

    assert response.json["results"][0]["current"]["providers"][0]["id"] == item["entityId"]


def test_replayed_submission_returns_the_first_outcome(agent_client, agent):
    item = build_push_item("package", build_package_payload(create_visit(agent)))
    push_items(agent_client, item)

    response = push_items(agent_client, item)

    assert get_statuses(response) == ["applied"]


def test_stale_version_answers_409_with_the_server_copy(agent_client, agent):
    visit = create_visit(agent)
    package = create_package(agent, visit, queuedAt=None, fullName="First Device")
    payload = build_package_payload(visit, fullName="Second Device")

    response = push_items(agent_client, build_push_item("package", payload, package.id))

    assert response.status_code == 409
    assert response.json["results"][0]["current"]["packages"][0]["fullName"] == "First Device"


def test_nul_in_one_caption_refuses_only_that_item(agent_client, agent, territory):
    payload = build_package_payload(create_visit(agent))
    payload["media"][3]["caption"] = "Low\x00fade"

    response = push_items(
        agent_client,
        build_push_item("package", payload),
        build_push_item("provider", build_provider_payload(territory.id)),
    )

    assert get_statuses(response) == ["refused", "applied"]
    assert response.json["results"][0]["error"]["fields"][0]["field"] == "media.3.caption"


def test_prefilled_values_do_not_overwrite_a_colleagues_edit(create_client, agent, territory):
    provider = create_provider(agent, businessName="Typed Name")
    payload = {
        "territoryId": str(territory.id),
        "initial": {"businessName": "Imported Name", "lat": 6.5, "lng": 3.37, "pinSource": "place"},
        "changes": {"address": "14 Commercial Avenue"},
    }

    push_items(
        create_client(create_agent(territory)), build_push_item("provider", payload, provider.id)
    )

    assert (provider.business_name, provider.address) == ("Typed Name", "14 Commercial Avenue")


def test_provider_in_a_territory_never_assigned_is_refused(agent_client):
    payload = build_provider_payload(create_territory("Wuse").id)

    response = push_items(agent_client, build_push_item("provider", payload))

    assert response.json["results"][0]["error"]["code"] == "outside_territory"


def test_edit_of_an_erased_provider_gets_the_result_erased(agent_client, agent, territory):
    provider = create_provider(agent)
    provider.erased_at = get_current_time()
    item = build_push_item("provider", build_provider_payload(territory.id), provider.id)

    assert get_statuses(push_items(agent_client, item)) == ["erased"]


def test_reused_item_id_does_not_reveal_another_agents_package(agent_client, agent, territory):
    item = build_push_item("package", build_package_payload(create_visit(agent)))
    push_items(agent_client, item)
    other_package = create_package(create_agent(territory))

    response = push_items(agent_client, item | {"entityId": str(other_package.id)})

    assert response.json["results"][0]["current"] == {}


def test_push_from_an_earlier_epoch_applies_nothing(agent_client, territory):
    item = build_push_item("provider", build_provider_payload(territory.id))

    push_items(agent_client, item, epoch=uuid4().hex)

    assert db.session.scalar(select(func.count(Provider.id))) == 0


def test_work_saved_before_a_reassignment_is_accepted(agent_client, agent, territory):
    item = build_push_item("provider", build_provider_payload(territory.id))
    assign_agent(agent, create_territory("Surulere").id, uuid4())

    assert get_statuses(push_items(agent_client, item)) == ["applied"]


@pytest.mark.parametrize(
    "payload",
    [{"body": "Hello", "a\x00b": 1}, {"body": "Hello", "\ud83d": 1}, {"body": "Hello \ud83d"}],
    ids=["NUL in a field name", "lone surrogate in a field name", "lone surrogate in a value"],
)
def test_text_that_postgresql_cannot_store_refuses_only_its_item(agent_client, payload):
    response = push_items(
        agent_client,
        build_push_item("message", payload),
        build_push_item("message", {"body": "OK"}),
    )

    assert get_statuses(response) == ["refused", "applied"]
