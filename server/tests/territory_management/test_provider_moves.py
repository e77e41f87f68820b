import pytest

from tabbas.territory_management import provider_moves
from tests.factories import (
    YABA_POLYGON,
    commit_row,
    create_agent,
    create_provider,
    create_territory,
    create_visit,
)

DISTANT_POLYGON = [[9.0, 7.4], [9.1, 7.4], [9.1, 7.5]]
EXPECTED_MOVE = {"sourceName": "Yaba", "destinationName": "Sabo", "providerCount": 1}


@pytest.fixture
def provider(agent):
    return create_provider(agent)


@pytest.fixture
def destination(territory, provider):
    """A territory that covers provider, whose own territory no longer does."""
    territory.polygon = DISTANT_POLYGON
    return create_territory("Sabo", YABA_POLYGON)


def get_proposed_moves(client, territory):
    return client.get(f"/territories/{territory.id}").json["proposedMoves"]


def move_providers(client, territory):
    return client.post(f"/territories/{territory.id}/provider-moves").json["movedCount"]


def pull_changes(client):
    return client.get("/sync/pull").json["changes"]


def test_saving_an_outline_proposes_a_move_without_making_it(reviewer_client, territory, provider):
    create_territory("Sabo", YABA_POLYGON)

    response = reviewer_client.put(
        f"/territories/{territory.id}", json={"name": "Yaba", "polygon": DISTANT_POLYGON}
    )

    assert response.json["proposedMoves"] == [EXPECTED_MOVE]
    assert provider.territory_id == territory.id


def test_destination_is_offered_the_same_move(reviewer_client, destination):
    assert get_proposed_moves(reviewer_client, destination) == [EXPECTED_MOVE]


def test_provider_in_an_overlap_stays_in_its_territory(reviewer_client, provider):
    overlapping_territory = create_territory("Sabo", YABA_POLYGON)

    assert get_proposed_moves(reviewer_client, overlapping_territory) == []


def test_provider_outside_every_outline_stays(reviewer_client, territory, provider):
    territory.polygon = DISTANT_POLYGON

    assert get_proposed_moves(reviewer_client, territory) == []


def test_smallest_covering_territory_is_proposed(reviewer_client, territory, destination):
    create_territory("Lagos", [[6, 3], [7, 3], [7, 4], [6, 4]])

    assert get_proposed_moves(reviewer_client, territory) == [EXPECTED_MOVE]


def test_new_territory_pulls_the_provider_and_its_visits(
    reviewer_client, create_client, agent, provider, destination
):
    visit = create_visit(agent, provider)

    move_providers(reviewer_client, destination)

    changes = pull_changes(create_client(create_agent(destination)))
    assert [row["id"] for row in changes["providers"]] == [str(provider.id)]
    assert [row["id"] for row in changes["visits"]] == [str(visit.id)]


def test_former_territory_pulls_a_tombstone(reviewer_client, agent_client, provider, destination):
    move_providers(reviewer_client, destination)

    expected_tombstone = {"kind": "provider_moved", "entityId": str(provider.id)}
    assert pull_changes(agent_client)["tombstones"] == [expected_tombstone]


def test_unsent_visit_from_the_former_territory_is_accepted(
    reviewer_client, agent, territory, provider, destination
):
    move_providers(reviewer_client, destination)

    visit = create_visit(agent, provider, territoryId=str(territory.id))

    assert visit.territory_id == destination.id


def test_moving_back_withdraws_the_tombstone(reviewer_client, agent_client, territory, destination):
    move_providers(reviewer_client, destination)
    territory.polygon, destination.polygon = YABA_POLYGON, DISTANT_POLYGON
    commit_row(territory)

    move_providers(reviewer_client, territory)

    assert not pull_changes(agent_client).get("tombstones")


def test_every_batch_is_moved(reviewer_client, agent, destination, monkeypatch):
    monkeypatch.setattr(provider_moves, "BATCH_SIZE", 2)
    for _ in range(4):
        create_provider(agent)

    assert move_providers(reviewer_client, destination) == 5


def test_repeated_request_moves_nothing(reviewer_client, destination):
    move_providers(reviewer_client, destination)

    assert move_providers(reviewer_client, destination) == 0
