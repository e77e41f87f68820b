import pytest

from tabbas.clock import get_current_time
from tests.factories import create_package, create_provider, create_visit
from tests.review_factories import review_package, start_review
from tests.tracking_factories import hide_provider_of


def get_performance(client, agent):
    return client.get(f"/agents/{agent.id}/performance").json


def test_reviewer_receives_the_months_that_the_device_pulls(
    reviewer_client, agent_client, reviewer, agent
):
    review_package(reviewer, create_package(agent), "approved")

    months = get_performance(reviewer_client, agent)["months"]

    assert months == agent_client.get("/sync/pull?since=").json["changes"]["progress"]
    assert sum(month["approvedCount"] for month in months) == 1


def test_submitted_and_opened_packages_are_awaiting_review(reviewer_client, reviewer, agent):
    create_package(agent)
    start_review(reviewer, create_package(agent))
    review_package(reviewer, create_package(agent), "returned")

    assert get_performance(reviewer_client, agent)["awaitingReviewCount"] == 2


def test_last_sync_time_is_absent_until_the_first_pull(reviewer_client, agent_client, agent):
    assert get_performance(reviewer_client, agent)["lastSyncAt"] is None

    agent_client.get("/sync/pull?since=")

    assert get_performance(reviewer_client, agent)["lastSyncAt"] is not None


def test_recent_visits_are_listed_latest_first(reviewer_client, agent):
    create_visit(agent, create_provider(agent, businessName="Later"), at="2026-06-02T10:00:00Z")
    create_visit(agent, create_provider(agent, businessName="Earlier"), at="2026-06-01T10:00:00Z")

    visits = get_performance(reviewer_client, agent)["recentVisits"]

    assert [visit["businessName"] for visit in visits] == ["Later", "Earlier"]


def test_recent_visits_omit_a_provider_awaiting_deletion(reviewer_client, agent):
    hide_provider_of(create_package(agent))

    assert get_performance(reviewer_client, agent)["recentVisits"] == []


def test_reviewer_account_has_no_performance(reviewer_client, reviewer):
    assert reviewer_client.get(f"/agents/{reviewer.id}/performance").status_code == 404


@pytest.mark.parametrize(("seconds_later", "is_updated"), [(30, False), (61, True)])
def test_last_sync_time_is_updated_at_most_once_a_minute(
    reviewer_client, agent_client, agent, time_machine, seconds_later, is_updated
):
    time_machine.move_to(get_current_time(), tick=False)
    agent_client.get("/sync/pull")
    first_time = get_performance(reviewer_client, agent)["lastSyncAt"]
    time_machine.shift(seconds_later)

    agent_client.get("/sync/pull")

    assert (get_performance(reviewer_client, agent)["lastSyncAt"] != first_time) == is_updated
