import pytest

from tabbas.clock import get_current_time
from tabbas.providers.service import get_provider
from tabbas.reviews.presence import PRESENCE_TIMEOUT
from tests.factories import (
    create_agent,
    create_package,
    create_reviewer,
    create_territory,
    upload_package_media,
)


@pytest.fixture
def packages(agent):
    """Three complete waiting packages, oldest first."""
    return [upload_package_media(create_package(agent)) for _ in range(3)]


@pytest.fixture
def colleague_client(create_client):
    return create_client(create_reviewer("Ngozi Eze"))


def get_next_id(client, package, **query):
    next_package = client.get(f"/packages/{package.id}/next", query_string=query).json["package"]
    return next_package and next_package["id"]


def put_presence(client, package):
    return client.put(f"/packages/{package.id}/presence").json["names"]


def test_review_has_its_position_in_the_queue(reviewer_client, packages):
    review = reviewer_client.get(f"/packages/{packages[1].id}").json

    assert review["queuePosition"] == {"index": 1, "totalCount": 3}


def test_next_package_is_the_oldest_other_one(reviewer_client, packages):
    assert get_next_id(reviewer_client, packages[0]) == str(packages[1].id)


def test_next_package_is_in_the_requested_territory(reviewer_client, packages):
    territory = create_territory("Surulere")
    newest_package = upload_package_media(create_package(create_agent(territory)))

    next_id = get_next_id(reviewer_client, packages[0], territoryId=territory.id)

    assert next_id == str(newest_package.id)


def test_next_package_is_not_one_that_a_colleague_has_open(
    reviewer_client, colleague_client, packages
):
    put_presence(colleague_client, packages[1])

    assert get_next_id(reviewer_client, packages[0]) == str(packages[2].id)


def test_next_package_is_not_of_a_hidden_provider(reviewer_client, packages):
    get_provider(packages[1].provider_id).deletion_requested = True

    assert get_next_id(reviewer_client, packages[0]) == str(packages[2].id)


def test_package_with_missing_photos_is_not_offered(reviewer_client, agent, package_in_review):
    create_package(agent)

    assert get_next_id(reviewer_client, package_in_review) is None


def test_presence_names_the_other_viewers(reviewer_client, colleague_client, package_in_review):
    put_presence(colleague_client, package_in_review)

    assert put_presence(reviewer_client, package_in_review) == ["Ngozi Eze"]


def test_presence_ends_when_the_viewer_leaves(reviewer_client, colleague_client, package_in_review):
    put_presence(colleague_client, package_in_review)

    colleague_client.delete(f"/packages/{package_in_review.id}/presence")

    assert put_presence(reviewer_client, package_in_review) == []


def test_presence_expires_without_a_heartbeat(
    reviewer_client, colleague_client, package_in_review, time_machine
):
    put_presence(colleague_client, package_in_review)

    time_machine.move_to(get_current_time() + PRESENCE_TIMEOUT)

    assert put_presence(reviewer_client, package_in_review) == []
