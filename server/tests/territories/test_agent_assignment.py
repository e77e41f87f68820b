from uuid import uuid4

from sqlalchemy import select

from tabbas.extensions import db
from tabbas.notifications.live import get_account_room
from tabbas.territories.models import TerritoryAssignment
from tests.factories import create_territory


def assign_territory(client, agent, territory_id):
    return client.put(f"/agents/{agent.id}/territory", json={"territoryId": territory_id})


def list_history(agent):
    assignments = db.session.scalars(
        select(TerritoryAssignment).filter_by(agent_id=agent.id).order_by("started_at")
    )
    return [(row.territory_id, "ended" if row.ended_at else "open") for row in assignments]


def test_moving_an_agent_ends_the_previous_assignment(reviewer_client, agent, territory):
    surulere = create_territory("Surulere")

    assign_territory(reviewer_client, agent, surulere.id)

    assert agent.territory_id == surulere.id
    assert list_history(agent) == [(territory.id, "ended"), (surulere.id, "open")]


def test_assigning_the_current_territory_adds_no_history(reviewer_client, agent, territory):
    assign_territory(reviewer_client, agent, territory.id)

    assert list_history(agent) == [(territory.id, "open")]


def test_null_territory_unassigns_the_agent(reviewer_client, agent, territory):
    assign_territory(reviewer_client, agent, None)

    assert agent.territory_id is None
    assert list_history(agent) == [(territory.id, "ended")]


def test_moving_an_agent_notifies_their_phone(reviewer_client, agent, notified_rooms):
    assign_territory(reviewer_client, agent, create_territory("Surulere").id)

    assert get_account_room(agent.id) in notified_rooms


def test_unknown_territory_is_not_found(reviewer_client, agent):
    assert assign_territory(reviewer_client, agent, uuid4()).status_code == 404


def test_reviewer_cannot_be_assigned(reviewer_client, reviewer, territory):
    assert assign_territory(reviewer_client, reviewer, territory.id).status_code == 404


def test_agent_cannot_change_own_territory(agent_client, agent):
    assert assign_territory(agent_client, agent, None).status_code == 403
