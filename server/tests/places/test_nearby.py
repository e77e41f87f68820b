from math import degrees
from uuid import uuid4

import pytest

from tabbas.clock import get_current_time
from tabbas.places.nearby import MAX_PLACE_COUNT
from tabbas.places.service import PlaceRow, import_places
from tabbas.territories.geometry import EARTH_RADIUS_M
from tests.factories import create_agent, create_provider, create_territory
from tests.payloads import PIN


def create_place(name="Bisi Couture", north_m=0, **overrides):
    lat = PIN["lat"] + degrees(north_m / EARTH_RADIUS_M)
    row = PlaceRow(uuid4().hex, name, lat, PIN["lng"], "tailoring")._replace(**overrides)
    import_places([row])
    return row


def search_nearby(client, **parameters):
    return client.get("/places/nearby", query_string=PIN | parameters)


def list_names(response):
    return [item["name"] for item in response.json["items"]]


def test_result_has_the_fields_that_prefill_a_provider(agent_client):
    place = create_place(address="3 Herbert Macaulay Way", phone="+2348030000199")

    response = search_nearby(agent_client)

    assert response.json["items"] == [
        {
            "placeId": place.id,
            "name": "Bisi Couture",
            **PIN,
            "category": "tailoring",
            "address": "3 Herbert Macaulay Way",
            "phone": "+2348030000199",
            "distanceM": 0,
            "providerId": None,
        }
    ]


def test_places_and_providers_are_sorted_by_distance(agent_client, agent):
    create_place("Far", north_m=800)
    create_place("Near", north_m=-50)
    create_provider(agent, businessName="Middle", lat=PIN["lat"] + 0.003)

    assert list_names(search_nearby(agent_client)) == ["Near", "Middle", "Far"]


def test_radius_excludes_a_farther_place(agent_client):
    create_place("Inside", north_m=499)
    create_place("Outside", north_m=501)
    create_place("Corner of the bounding box", north_m=450, lng=PIN["lng"] + 0.004)

    assert list_names(search_nearby(agent_client, radius=500)) == ["Inside"]


def test_category_filters_places_and_providers(agent_client, agent):
    create_place("Tailor")
    create_place("Barber", north_m=10, category_id="barbing")
    create_provider(agent, businessName="Saved barber", categoryIds=["laundry", "barbing"])
    create_provider(agent, businessName="Saved tailor", categoryIds=["tailoring"])

    response = search_nearby(agent_client, category="barbing")

    assert list_names(response) == ["Saved barber", "Barber"]


def test_place_outside_the_territory_is_excluded(agent_client):
    create_place(north_m=3000)

    assert list_names(search_nearby(agent_client, radius=5000)) == []


def test_provider_of_another_territory_is_excluded(agent_client):
    create_provider(create_agent(create_territory("Surulere")))

    assert list_names(search_nearby(agent_client)) == []


def test_saved_place_is_listed_once_with_its_provider_id(agent_client, agent):
    provider = create_provider(agent, externalPlaceId=create_place().id)

    response = search_nearby(agent_client)

    assert [item["providerId"] for item in response.json["items"]] == [str(provider.id)]


def test_deletion_request_hides_the_provider_and_its_place(agent_client, agent):
    create_provider(agent, externalPlaceId=create_place().id).deletion_requested = True

    assert list_names(search_nearby(agent_client)) == []


def test_erased_provider_is_excluded(agent_client, agent):
    create_provider(agent).erased_at = get_current_time()

    assert list_names(search_nearby(agent_client)) == []


def create_numbered_places(place_count):
    for index in reversed(range(place_count)):
        create_place(str(index), north_m=index)


def test_truncated_result_keeps_the_nearest_places(agent_client):
    create_numbered_places(MAX_PLACE_COUNT + 1)

    response = search_nearby(agent_client)

    assert list_names(response) == [str(index) for index in range(MAX_PLACE_COUNT)]


@pytest.mark.parametrize(
    ("place_count", "expected"), [(MAX_PLACE_COUNT, False), (MAX_PLACE_COUNT + 1, True)]
)
def test_only_a_truncated_result_has_more(agent_client, place_count, expected):
    create_numbered_places(place_count)

    assert search_nearby(agent_client).json["hasMore"] == expected


def test_agent_without_a_territory_finds_nothing(create_client):
    create_place()

    assert list_names(search_nearby(create_client(create_agent()))) == []


@pytest.mark.parametrize("position", [{"lat": 90, "lng": 180}, {"lat": 5e-324, "lng": 5e-324}])
def test_extreme_position_finds_nothing(agent_client, position):
    create_place()

    assert list_names(search_nearby(agent_client, **position)) == []


@pytest.mark.parametrize(("field", "value"), [("lat", 91), ("lng", "nan"), ("radius", 10_001)])
def test_invalid_parameter_is_named(agent_client, field, value):
    response = search_nearby(agent_client, **{field: value})

    assert response.status_code == 422
    assert response.json["fields"][0]["field"] == field
