from uuid import uuid4

import pytest
from sqlalchemy import select

from tabbas.audit.models import AuditEvent
from tabbas.extensions import db
from tabbas.notifications.live import REVIEWERS_ROOM, get_account_room
from tabbas.territories.assignments import assign_agent
from tests.factories import create_agent, create_package, create_territory
from tests.review_factories import review_package


def put_target(client, agent, target_count, month="2027-01"):
    return client.put(f"/targets/{month}/agents/{agent.id}", json={"targetCount": target_count})


def get_targets(client, month="2027-01"):
    items = client.get(f"/progress/{month}/agents").json["items"]
    return {item["name"]: item["targetCount"] for item in items}


def pull_january_target(client, since):
    months = client.get("/sync/pull", query_string={"since": since}).json["changes"]["progress"]
    return next(month["targetCount"] for month in months if month["month"] == "2027-01")


@pytest.mark.parametrize(("target_count", "expected"), [(25, 25), (0, None)])
def test_changed_or_removed_target_reaches_the_device(
    reviewer_client, agent_client, agent, target_count, expected
):
    put_target(reviewer_client, agent, 10)
    cursor = agent_client.get("/sync/pull?since=").json["cursor"]

    put_target(reviewer_client, agent, target_count)

    assert pull_january_target(agent_client, cursor) == expected


def test_target_change_notifies_the_agent_and_reviewers(reviewer_client, agent, notified_rooms):
    put_target(reviewer_client, agent, 10)

    assert set(notified_rooms) == {get_account_room(agent.id), REVIEWERS_ROOM}


def test_target_change_is_audited(reviewer_client, reviewer, agent):
    put_target(reviewer_client, agent, 10)

    event = db.session.scalars(select(AuditEvent).filter_by(action="target.set")).one()
    assert (event.actor_id, event.subject_id) == (reviewer.id, agent.id)
    assert event.details == {"month": "2027-01", "target_count": 10}


@pytest.mark.parametrize("target_count", [-1, 10_000, 2.5, "ten", True, None])
def test_invalid_target_count_is_refused_by_field_name(reviewer_client, agent, target_count):
    response = put_target(reviewer_client, agent, target_count)

    assert (response.status_code, response.json["fields"][0]["field"]) == (422, "targetCount")


def test_target_of_a_past_month_cannot_be_changed(reviewer_client, agent):
    response = put_target(reviewer_client, agent, 10, month="2026-12")

    assert (response.status_code, response.json["code"]) == (422, "month_ended")


def test_agent_without_a_territory_cannot_get_a_target(reviewer_client):
    response = put_target(reviewer_client, create_agent(), 10)

    assert (response.status_code, response.json["code"]) == (422, "no_territory")


def test_existing_target_of_an_unassigned_agent_can_be_changed(reviewer_client, reviewer, agent):
    put_target(reviewer_client, agent, 10)
    assign_agent(agent, None, reviewer.id)

    put_target(reviewer_client, agent, 4)

    assert get_targets(reviewer_client) == {agent.display_name: 4}


@pytest.mark.parametrize("collection", ["agents", "territories"])
def test_target_for_an_unknown_id_is_not_found(reviewer_client, collection):
    response = reviewer_client.put(
        f"/targets/2027-01/{collection}/{uuid4()}", json={"targetCount": 1}
    )

    assert response.status_code == 404


def test_territory_target_applies_to_each_of_its_active_agents(reviewer_client, territory):
    create_agent(territory, "Ada")
    create_agent(territory, "Bola")
    create_agent(territory, "Deactivated").is_active = False
    create_agent(create_territory("Ikeja"), "Elsewhere")

    reviewer_client.put(f"/targets/2027-01/territories/{territory.id}", json={"targetCount": 30})

    assert get_targets(reviewer_client) == {"Ada": 30, "Bola": 30, "Elsewhere": None}


def test_copy_fills_only_the_missing_targets(reviewer_client, territory):
    ada, bola = create_agent(territory, "Ada"), create_agent(territory, "Bola")
    put_target(reviewer_client, ada, 10)
    put_target(reviewer_client, bola, 20)
    put_target(reviewer_client, bola, 25, month="2027-02")

    reviewer_client.post("/targets/2027-02/copy", json={})

    assert get_targets(reviewer_client, "2027-02") == {"Ada": 10, "Bola": 25}


def test_copy_can_be_limited_to_one_territory(reviewer_client, territory):
    put_target(reviewer_client, create_agent(territory, "Ada"), 10)
    put_target(reviewer_client, create_agent(create_territory("Ikeja"), "Elsewhere"), 20)

    reviewer_client.post("/targets/2027-02/copy", json={"territoryId": str(territory.id)})

    assert get_targets(reviewer_client, "2027-02") == {"Ada": 10, "Elsewhere": None}


def test_agents_are_paged_from_the_lowest_variance_to_no_target(reviewer_client, territory):
    create_agent(territory, "Ada")
    put_target(reviewer_client, create_agent(territory, "Bola"), 10)
    put_target(reviewer_client, create_agent(territory, "Chidi"), 40)

    first_page = reviewer_client.get("/progress/2027-01/agents?limit=2").json
    last_page = reviewer_client.get(
        f"/progress/2027-01/agents?limit=2&offset={first_page['nextOffset']}"
    ).json

    items = first_page["items"] + last_page["items"]
    assert [(item["name"], item["targetVariance"]) for item in items] == [
        ("Chidi", -24),
        ("Bola", -6),
        ("Ada", None),
    ]


def test_totals_add_up_all_territories(reviewer_client, reviewer, agent):
    other_agent = create_agent(create_territory("Ikeja"))
    put_target(reviewer_client, agent, 2)
    put_target(reviewer_client, other_agent, 10)
    review_package(reviewer, create_package(agent), "approved")
    create_package(other_agent)

    totals = reviewer_client.get("/progress/2027-01").json

    assert totals == {
        "territoryName": None,
        "targetCount": 12,
        "submittedCount": 2,
        "approvedCount": 1,
        "agentCount": 2,
        "negativeVarianceCount": 1,
        "copyableTargetCount": 0,
    }


def test_totals_can_be_limited_to_one_territory(reviewer_client, agent, territory):
    create_package(agent)
    create_package(create_agent(create_territory("Ikeja")))

    totals = reviewer_client.get(f"/progress/2027-01?territoryId={territory.id}").json

    assert (totals["territoryName"], totals["submittedCount"]) == ("Yaba", 1)
