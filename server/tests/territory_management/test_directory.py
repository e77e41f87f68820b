import pytest

from tests.factories import YABA_POLYGON, create_agent, create_provider, create_territory


def list_values(client, path, field, **query):
    return [item[field] for item in client.get(path, query_string=query).json["items"]]


def test_territories_are_paged_by_name(reviewer_client):
    for name in ("Wuse", "apapa", "Ikeja"):
        create_territory(name)

    assert list_values(reviewer_client, "/territories", "name", offset=1, limit=1) == ["Ikeja"]


@pytest.mark.parametrize("text", ["OYO", "Ọ̀yọ́", "danladi"])
def test_territory_is_found_by_its_name_or_an_agents_name(reviewer_client, text):
    create_agent(create_territory("Ọ̀yọ́"), "Hauwa Ɗanladi")
    create_agent(create_territory("Ikeja"), "Sani Bello")

    assert list_values(reviewer_client, "/territories", "name", text=text) == ["Ọ̀yọ́"]


def test_provider_count_leaves_out_hidden_providers(reviewer_client, agent):
    create_provider(agent)
    create_provider(agent).deletion_requested = True

    assert list_values(reviewer_client, "/territories", "providerCount") == [1]


def test_territory_names_only_its_active_agents(reviewer_client, territory):
    create_agent(territory, "Amaka Okafor")
    create_agent(territory, "Sani Bello").is_active = False
    create_agent(display_name="Unassigned")

    assert list_values(reviewer_client, "/territories", "agentNames") == [["Amaka Okafor"]]


def test_counts_cover_territories_and_active_agents(reviewer_client, territory):
    create_agent(territory)
    create_agent(display_name="Unassigned")
    create_agent(display_name="Deactivated").is_active = False

    assert reviewer_client.get("/territories/counts").json == {
        "territoryCount": 1,
        "agentCount": 2,
        "unassignedAgentCount": 1,
        "unassignedAgentNames": ["Unassigned"],
    }


def test_outlines_have_each_territorys_polygon(reviewer_client):
    create_territory()

    assert list_values(reviewer_client, "/territories/outlines", "polygon") == [YABA_POLYGON]


def test_candidates_are_unassigned_agents_then_those_of_other_territories(
    reviewer_client, territory
):
    create_agent(territory, "Already here")
    create_agent(create_territory("Ikeja"), "Elsewhere")
    create_agent(display_name="Unassigned")
    create_agent(display_name="Deactivated").is_active = False

    names = list_values(
        reviewer_client, f"/territories/{territory.id}/candidate-agents", "displayName"
    )

    assert names == ["Unassigned", "Elsewhere"]


def test_candidate_is_found_by_name(reviewer_client, territory):
    create_agent(display_name="Amaka Okafor")
    create_agent(display_name="Sani Bello")
    path = f"/territories/{territory.id}/candidate-agents"

    assert list_values(reviewer_client, path, "displayName", text="bello") == ["Sani Bello"]
