"""Who may call each route and push each entity. The rows belong to the `agent` fixture."""

import pytest

from tabbas.accounts.sessions import start_session
from tabbas.sync.schemas import PushEntity
from tests.accounts.requests import build_headers
from tests.factories import create_agent, create_package, create_territory
from tests.operations_factories import build_issue_payload, create_message
from tests.payloads import (
    build_media_identity,
    build_package_payload,
    build_provider_payload,
    build_push_item,
    build_visit_payload,
    push_items,
)

# The request passed authorization. It may still be invalid.
ALLOWED = "allowed"

# The outcomes for: anonymous, the owning agent, an agent of another territory, a reviewer.
ANYONE = (ALLOWED, ALLOWED, ALLOWED, ALLOWED)
ACCOUNTS = (401, ALLOWED, ALLOWED, ALLOWED)
AGENTS = (401, ALLOWED, ALLOWED, 403)
OWNER = (401, ALLOWED, 403, 403)
OWNER_AND_REVIEWERS = (401, ALLOWED, 403, ALLOWED)
REVIEWERS = (401, 403, 403, ALLOWED)

ROUTE_ACCESS = {
    "GET /agents/{id}/performance": REVIEWERS,
    "PUT /agents/{id}/territory": REVIEWERS,
    "POST /auth/login": ANYONE,
    "POST /auth/logout": ACCOUNTS,
    "PUT /auth/password": ACCOUNTS,
    "POST /auth/refresh": ACCOUNTS,
    "GET /categories": ACCOUNTS,
    "GET /deletion-requests": REVIEWERS,
    "POST /deletion-requests": REVIEWERS,
    "GET /deletion-requests/{id}": REVIEWERS,
    "POST /deletion-requests/{id}/confirm": REVIEWERS,
    "POST /deletion-requests/{id}/decline": REVIEWERS,
    "GET /health/live": ANYONE,
    "GET /health/ready": ANYONE,
    "GET /issues": REVIEWERS,
    "GET /issues/counts": REVIEWERS,
    "GET /issues/{id}": REVIEWERS,
    "POST /issues/{id}/acknowledgement": REVIEWERS,
    "POST /issues/{id}/resolution": REVIEWERS,
    "POST /media": OWNER,
    "GET /media/{key}": OWNER_AND_REVIEWERS,
    "PUT /media/{key}": OWNER,
    "GET /operator": ACCOUNTS,
    "GET /packages/{id}": REVIEWERS,
    "POST /packages/{id}/decision": REVIEWERS,
    "GET /packages/{id}/next": REVIEWERS,
    "POST /packages/{id}/open": REVIEWERS,
    "DELETE /packages/{id}/presence": REVIEWERS,
    "PUT /packages/{id}/presence": REVIEWERS,
    "POST /packages/{id}/recheck": REVIEWERS,
    "GET /places/nearby": AGENTS,
    "GET /progress/{month}": REVIEWERS,
    "GET /progress/{month}/agents": REVIEWERS,
    "GET /progress/{month}/territories": REVIEWERS,
    "GET /providers/{id}": REVIEWERS,
    "GET /providers/{id}/pending-deletion": REVIEWERS,
    "GET /review-queue": REVIEWERS,
    "GET /review-queue/counts": REVIEWERS,
    "GET /search/packages": REVIEWERS,
    "GET /search/providers": REVIEWERS,
    "GET /sync/pull": AGENTS,
    "POST /sync/push": AGENTS,
    "PUT /targets/{month}/agents/{id}": REVIEWERS,
    "POST /targets/{month}/copy": REVIEWERS,
    "PUT /targets/{month}/territories/{id}": REVIEWERS,
    "GET /territories": REVIEWERS,
    "POST /territories": REVIEWERS,
    "GET /territories/counts": REVIEWERS,
    "GET /territories/outlines": REVIEWERS,
    "GET /territories/{id}": REVIEWERS,
    "PUT /territories/{id}": REVIEWERS,
    "GET /territories/{id}/candidate-agents": REVIEWERS,
    "GET /territories/{id}/provider-counts": REVIEWERS,
    "POST /territories/{id}/provider-moves": REVIEWERS,
    "GET /territories/{id}/provider-pins": REVIEWERS,
    "GET /territories/{id}/providers": REVIEWERS,
    "GET /threads": REVIEWERS,
    "GET /threads/agents": REVIEWERS,
    "GET /threads/unread-count": REVIEWERS,
    "GET /threads/{id}": REVIEWERS,
    "GET /threads/{id}/messages": REVIEWERS,
    "POST /threads/{id}/messages": REVIEWERS,
    "PUT /threads/{id}/read-position": REVIEWERS,
}

REFRESH_TOKEN_ROUTES = {"POST /auth/refresh", "POST /auth/logout"}
PROFILE_TABLES = {"accounts", "territories", "categories", "progress"}

# The outcomes for the four callers above, then for a colleague in the owner's territory.
PUSH_ACCESS = {
    "upsert provider": (*OWNER, ALLOWED),
    "upsert deletion_request": (*OWNER, ALLOWED),
    "upsert visit": (*OWNER, 403),
    "upsert package": (*OWNER, 403),
    "delete package": (*OWNER, 403),
    "upsert revisit": (*OWNER, 403),
    "delete revisit": (*OWNER, 403),
    "upsert issue": (*OWNER, 403),
    "upsert message": (*OWNER, 403),
    "upsert thread": (*OWNER, 403),
}


@pytest.fixture
def other_agent():
    return create_agent(create_territory("Ikeja"))


@pytest.fixture
def push_item_by_entity(agent, records):
    provider, visit, revisit = records.provider, records.visit, records.revisit
    link = {"providerId": provider.id}
    revisit_payload = {**link, "dueAt": revisit.due_at.isoformat(), "reason": "Away", "done": True}
    rows = {
        "provider": (provider.id, build_provider_payload(agent.territory_id)),
        "deletion_request": (None, {**link, "note": None}),
        "visit": (visit.id, build_visit_payload(provider)),
        "package": (
            create_package(agent, visit, queuedAt=None).id,
            build_package_payload(visit, queuedAt=None),
        ),
        "revisit": (revisit.id, revisit_payload),
        "issue": (records.issue.id, build_issue_payload()),
        "message": (create_message(agent).id, {"body": "Good morning"}),
        "thread": (agent.id, {"readSequence": 0}),
    }
    return {
        entity: build_push_item(entity, payload, entity_id, version=2)
        for entity, (entity_id, payload) in rows.items()
    }


def get_outcome(response):
    assert response.status_code < 500
    assert response.headers["Cache-Control"] == "no-store"
    return response.status_code if response.status_code in (401, 403, 404) else ALLOWED


def get_push_outcome(response):
    if "results" not in response.json:
        return response.status_code
    [result] = response.json["results"]
    if result["status"] == "applied":
        return ALLOWED
    return 403 if result["error"]["code"] in ("forbidden", "outside_territory") else result


def test_table_lists_every_route(app):
    routes = {
        f"{method} {rule.rule}".replace("<", "{").replace(">", "}")
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == set(ROUTE_ACCESS)


def test_table_lists_every_push_entity():
    assert {operation.split()[1] for operation in PUSH_ACCESS} == set(PushEntity)


@pytest.mark.parametrize("route", ROUTE_ACCESS)
def test_route_access(anonymous_client, agent, other_agent, reviewer, records, find_path_id, route):
    method, path = route.split()
    url = path.format(id=find_path_id(path), key=find_path_id(path), month="2027-01")
    # Only POST /media decides access from its body.
    body = {**build_media_identity("profile"), "providerId": records.provider.id}

    def send_request(account):
        tokens = start_session(account)
        token = tokens.refresh_token if route in REFRESH_TOKEN_ROUTES else tokens.access_token
        return anonymous_client.open(url, method=method, json=body, headers=build_headers(token))

    responses = [
        anonymous_client.open(url, method=method, json=body),
        *map(send_request, [agent, other_agent, reviewer]),
    ]

    assert tuple(map(get_outcome, responses)) == ROUTE_ACCESS[route]


@pytest.mark.parametrize("operation", PUSH_ACCESS)
def test_push_access(
    anonymous_client,
    create_client,
    territory,
    agent,
    other_agent,
    reviewer,
    push_item_by_entity,
    operation,
):
    op, entity = operation.split()
    item = push_item_by_entity[entity] | {"op": op}
    accounts = [agent, other_agent, reviewer, create_agent(territory)]
    clients = [anonymous_client, *map(create_client, accounts)]

    # In reverse order, so that the row exists until the owner deletes it.
    outcomes = [get_push_outcome(push_items(client, item)) for client in reversed(clients)]

    assert tuple(reversed(outcomes)) == PUSH_ACCESS[operation]


@pytest.mark.parametrize(
    ("entity", "field", "value"),
    [
        ("provider", "createdBy", None),
        ("provider", "changes", {"status": "onboarded"}),
        ("provider", "changes", {"deletionRequested": False}),
        ("visit", "flagged", False),
        ("package", "agentId", None),
        ("package", "state", "approved"),
        ("package", "verification", "match"),
        ("issue", "state", "resolved"),
        ("message", "senderId", None),
        ("deletion_request", "state", "erased"),
    ],
)
def test_push_refuses_a_server_owned_field(agent_client, push_item_by_entity, entity, field, value):
    item = push_item_by_entity[entity]
    item["payload"][field] = value

    [result] = push_items(agent_client, item).json["results"]

    assert result["error"]["fields"][0]["field"].startswith(field)


@pytest.mark.usefixtures("push_item_by_entity")
def test_colleague_pulls_only_the_providers_and_visits(create_client, territory):
    changes = create_client(create_agent(territory)).get("/sync/pull").json["changes"]

    assert changes.keys() - PROFILE_TABLES == {"providers", "visits"}


@pytest.mark.usefixtures("push_item_by_entity")
def test_agent_of_another_territory_pulls_none_of_the_rows(create_client, other_agent):
    changes = create_client(other_agent).get("/sync/pull").json["changes"]

    assert changes.keys() == PROFILE_TABLES
