from math import degrees
from uuid import uuid4

import pytest

from tabbas.errors import ForbiddenError, InvalidInputError
from tabbas.notifications.live import REVIEWERS_ROOM
from tabbas.territories.assignments import assign_agent
from tabbas.territories.geometry import EARTH_RADIUS_M
from tabbas.visits.schemas import VisitUpsert
from tabbas.visits.service import save_visit
from tests.factories import create_agent, create_provider, create_territory, create_visit
from tests.payloads import PIN, build_push_item, build_visit_payload, push_items


def offset_lat(north_m):
    return PIN["lat"] + degrees(north_m / EARTH_RADIUS_M)


def store_visit(agent, visit_id, provider, **overrides):
    return save_visit(
        agent, visit_id, VisitUpsert.model_validate(build_visit_payload(provider, **overrides))
    )


def test_accurate_visit_at_the_pin_is_not_flagged(agent):
    visit = create_visit(agent, accuracyM=100)

    assert (visit.flagged, visit.flag_reason) == (False, None)


def test_acceptance_check_4_distant_visit_with_a_reason_is_flagged(agent):
    visit = create_visit(agent, lat=offset_lat(400), flagReason="Road closed")

    assert (round(visit.distance_m), visit.flagged, visit.flag_reason) == (400, True, "Road closed")


def test_visit_just_inside_the_radius_needs_no_reason(agent):
    assert not create_visit(agent, lat=offset_lat(149.9)).flagged


def test_visit_just_outside_the_radius_needs_a_reason(agent):
    with pytest.raises(InvalidInputError, match="flagReason is required at distanceM=150"):
        create_visit(agent, lat=offset_lat(150.1))


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [({"accuracyM": 101}, "low accuracy"), ({"isMocked": True}, "mock location")],
)
def test_unreliable_fix_is_flagged(agent, overrides, expected_reason):
    visit = create_visit(agent, **overrides)

    assert (visit.flagged, visit.flag_reason) == (True, expected_reason)


def test_visit_outside_the_current_polygon_is_flagged(agent):
    visit = create_visit(agent, create_provider(agent, lat=6.6))

    assert (visit.inside_territory, visit.flag_reason) == (False, "outside the territory")


def test_distance_uses_the_pin_as_it_was_at_the_visit(agent):
    moved_provider = create_provider(agent, lat=offset_lat(400))

    visit = create_visit(agent, moved_provider, pinLat=PIN["lat"], flagReason="Provider has moved")

    assert (visit.pin_lat, round(visit.distance_m)) == (PIN["lat"], 400)


def test_device_cannot_set_the_distance(agent_client, agent):
    payload = build_visit_payload(create_provider(agent), distanceM=0)

    response = push_items(agent_client, build_push_item("visit", payload))

    assert response.json["results"][0]["error"]["fields"][0]["field"] == "distanceM"


def test_stored_visit_is_immutable(agent):
    provider = create_provider(agent)
    visit = create_visit(agent, provider, lat=offset_lat(400), flagReason="Road closed")

    repeated_visit = store_visit(agent, visit.id, provider)

    assert repeated_visit.flag_reason == "Road closed"


def test_visit_made_before_a_reassignment_is_checked_against_its_own_territory(agent, reviewer):
    provider = create_provider(agent)
    wuse = create_territory("Wuse", [[9.05, 7.45], [9.09, 7.45], [9.09, 7.49]])
    assign_agent(agent, wuse.id, reviewer.id)

    visit = store_visit(agent, uuid4(), provider)

    assert visit.inside_territory


def test_visit_to_a_provider_of_another_territory_is_refused(agent):
    provider = create_provider(create_agent(create_territory("Surulere")))

    with pytest.raises(ForbiddenError):
        create_visit(agent, provider)


def test_visit_notifies_reviewers(agent, notified_rooms):
    provider = create_provider(agent)
    notified_rooms.clear()

    create_visit(agent, provider)

    assert notified_rooms == [REVIEWERS_ROOM]
