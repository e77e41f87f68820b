import pytest

from tabbas.territory_management import provider_lists
from tests.factories import create_agent, create_provider, create_territory
from tests.tracking_factories import create_named_package, list_business_names


@pytest.fixture(params=["providers", "provider-pins"])
def path(request, territory):
    return f"/territories/{territory.id}/{request.param}"


def test_only_the_territorys_visible_providers_are_listed(reviewer_client, agent, path):
    create_provider(agent, businessName="Visible")
    create_provider(agent, businessName="Hidden").deletion_requested = True
    create_provider(create_agent(create_territory("Ikeja")), businessName="Elsewhere")

    assert list_business_names(reviewer_client, path) == ["Visible"]


@pytest.mark.parametrize("text", ["BISI", "bisi's", "bisi\u2019s", "%"])
def test_provider_is_found_by_business_name(reviewer_client, agent, path, text):
    create_provider(agent, businessName="Bísí's 100% Juice")
    create_provider(agent, businessName="Other")

    assert list_business_names(reviewer_client, path, text=text) == ["Bísí's 100% Juice"]


def test_providers_are_filtered_by_status(reviewer_client, agent, path):
    create_provider(agent, businessName="Prospect")
    create_named_package(agent, "In progress")

    assert list_business_names(reviewer_client, path, status="prospect") == ["Prospect"]


def test_providers_are_paged_by_name(reviewer_client, agent, territory):
    for name in ("Chidi", "Ada", "Bola"):
        create_provider(agent, businessName=name)

    names = list_business_names(reviewer_client, f"/territories/{territory.id}/providers", offset=1)

    assert names == ["Bola", "Chidi"]


def test_pins_beyond_the_limit_are_reported(reviewer_client, agent, territory, monkeypatch):
    monkeypatch.setattr(provider_lists, "MAX_PIN_COUNT", 1)
    create_provider(agent)
    create_provider(agent)

    pins = reviewer_client.get(f"/territories/{territory.id}/provider-pins").json

    assert (len(pins["items"]), pins["hasMore"]) == (1, True)


def test_matching_providers_are_counted_by_status(reviewer_client, agent, territory):
    create_provider(agent, businessName="Ada Cakes")
    create_named_package(agent, "Bola Cakes")
    create_provider(agent, businessName="Other")

    counts = reviewer_client.get(f"/territories/{territory.id}/provider-counts?text=cakes").json

    assert counts == {"prospect": 1, "inProgress": 1, "onboarded": 0, "rejected": 0}
