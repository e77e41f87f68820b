import pytest

from tests.factories import (
    YABA_POLYGON,
    create_agent,
    create_provider,
    create_territory,
    create_visit,
)
from tests.rule_cases import load_rule_cases

OUTLINE_CASES = load_rule_cases("territoryOutline")
TRIANGLE = [[6.4, 3.3], [6.6, 3.3], [6.5, 3.5]]


def build_body(name="Surulere", polygon=YABA_POLYGON):
    return {"name": name, "polygon": polygon}


def test_created_territory_is_listed(reviewer_client):
    reviewer_client.post("/territories", json=build_body("Surulere", TRIANGLE))

    [listed] = reviewer_client.get("/territories").json["items"]

    assert (listed["name"], listed["polygon"]) == ("Surulere", TRIANGLE)


@pytest.mark.parametrize("case", OUTLINE_CASES, ids=lambda case: case["name"])
def test_outline_is_validated(reviewer_client, case):
    response = reviewer_client.post("/territories", json=build_body(polygon=case["polygon"]))

    assert response.status_code == (422 if case["expectedError"] else 201)
    assert response.json.get("code") == case["expectedError"]


def test_name_of_another_territory_is_refused(reviewer_client):
    create_territory("Yaba")

    response = reviewer_client.post("/territories", json=build_body("YABA"))

    assert (response.status_code, response.json["code"]) == (409, "name_taken")


def test_changed_outline_reaches_the_agent(reviewer_client, agent_client, territory):
    cursor = agent_client.get("/sync/pull").json["cursor"]

    reviewer_client.put(f"/territories/{territory.id}", json=build_body(territory.name, TRIANGLE))

    changes = agent_client.get("/sync/pull", query_string={"since": cursor}).json["changes"]
    assert changes["territories"][0]["polygon"] == TRIANGLE


def test_detail_has_only_the_providers_and_visits_of_the_territory(reviewer_client, agent):
    visit = create_visit(agent)
    create_visit(create_agent(create_territory("Surulere")))

    detail = reviewer_client.get(f"/territories/{agent.territory_id}").json

    assert [pin["id"] for pin in detail["providerPins"]["items"]] == [str(visit.provider_id)]
    assert [item["id"] for item in detail["recentVisits"]] == [str(visit.id)]


def test_detail_leaves_out_a_hidden_provider_and_its_visits(reviewer_client, agent):
    provider = create_provider(agent)
    create_visit(agent, provider)
    provider.deletion_requested = True

    detail = reviewer_client.get(f"/territories/{agent.territory_id}").json

    assert (detail["providerPins"]["items"], detail["recentVisits"]) == ([], [])


def test_detail_keeps_a_former_agent_in_the_history(reviewer_client, agent, territory):
    reviewer_client.put(f"/agents/{agent.id}/territory", json={"territoryId": None})

    [assignment] = reviewer_client.get(f"/territories/{territory.id}").json["assignments"]

    assert assignment["agentName"] == agent.display_name
    assert assignment["endedAt"] is not None
