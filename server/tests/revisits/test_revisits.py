from uuid import uuid4

from tests.factories import create_agent, create_provider
from tests.operations_factories import pull_rows
from tests.payloads import build_push_item, push_items


def push_revisit(client, provider, revisit_id, **overrides):
    payload = {
        "providerId": str(provider.id),
        "dueAt": "2027-01-19T10:30:00Z",
        "reason": "Owner was away",
        "done": False,
        **overrides,
    }
    return push_items(client, build_push_item("revisit", payload, revisit_id)).json["results"][0]


def test_revisit_that_became_due_while_offline_is_accepted(agent, agent_client):
    result = push_revisit(
        agent_client, create_provider(agent), uuid4(), dueAt="2020-01-01T09:00:00Z"
    )

    assert result["status"] == "applied"


def test_later_push_updates_the_revisit(agent, agent_client):
    provider, revisit_id = create_provider(agent), uuid4()
    push_revisit(agent_client, provider, revisit_id)

    push_revisit(agent_client, provider, revisit_id, done=True)

    assert [revisit["done"] for revisit in pull_rows(agent_client, "revisits")] == [True]


def test_deletion_reaches_another_device_as_a_tombstone(agent, agent_client):
    revisit_id = uuid4()
    push_revisit(agent_client, create_provider(agent), revisit_id)
    cursor = agent_client.get("/sync/pull").json["cursor"]

    push_items(agent_client, build_push_item("revisit", None, revisit_id, op="delete"))

    changes = agent_client.get("/sync/pull", query_string={"since": cursor}).json["changes"]
    assert changes["tombstones"] == [{"kind": "revisit_deleted", "entityId": str(revisit_id)}]


def test_colleague_cannot_change_a_revisit(agent, agent_client, territory, create_client):
    provider, revisit_id = create_provider(agent), uuid4()
    push_revisit(agent_client, provider, revisit_id)

    result = push_revisit(create_client(create_agent(territory)), provider, revisit_id, done=True)

    assert result["error"]["code"] == "forbidden"
