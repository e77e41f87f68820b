from datetime import UTC, datetime

import pytest

from tabbas.extensions import db
from tabbas.targets.progress import list_agent_progress
from tabbas.targets.service import set_agent_target
from tabbas.targets.team_progress import select_progress_by_agent, select_progress_by_territory
from tabbas.territories.assignments import assign_agent
from tests.factories import create_package, create_provider, create_territory, create_visit
from tests.review_factories import review_package
from tests.tracking_factories import erase_provider_of, hide_provider_of, resubmit_package


def get_device_month(agent, month="2027-01"):
    return next(progress for progress in list_agent_progress(agent.id) if progress.month == month)


def list_progress_by_agent(month):
    return db.session.execute(select_progress_by_agent(month)).all()


def list_progress_by_territory(month):
    return db.session.execute(select_progress_by_territory(month)).all()


def assert_counts(agent, month, *, submitted, approved):
    """Check the figures that the device receives and those in the reviewer's list."""
    [listed] = [progress for progress in list_progress_by_agent(month) if progress.id == agent.id]
    for progress in (get_device_month(agent, month), listed):
        assert (progress.submitted_count, progress.approved_count) == (submitted, approved)


@pytest.mark.parametrize(
    ("instant", "counted_month", "other_month"),
    [
        (datetime(2027, 1, 31, 22, 59, 59, tzinfo=UTC), "2027-01", "2027-02"),
        (datetime(2027, 1, 31, 23, 0, 0, tzinfo=UTC), "2027-02", "2027-01"),
    ],
)
def test_month_ends_at_23_utc_on_its_last_day(
    clock, agent, reviewer, instant, counted_month, other_month
):
    clock.move_to(instant)

    review_package(reviewer, create_package(agent), "approved")

    assert_counts(agent, counted_month, submitted=1, approved=1)
    assert_counts(agent, other_month, submitted=0, approved=0)


def test_submission_and_approval_each_count_in_their_own_month(clock, agent, reviewer):
    package = create_package(agent)
    clock.move_to(datetime(2027, 2, 2, tzinfo=UTC))

    review_package(reviewer, package, "approved")

    assert_counts(agent, "2027-01", submitted=1, approved=0)
    assert_counts(agent, "2027-02", submitted=0, approved=1)


def test_submission_counts_when_it_arrives_and_not_when_it_was_queued(agent):
    visit = create_visit(agent, at="2026-12-30T10:00:00Z")

    create_package(agent, visit, queuedAt="2026-12-30T11:00:00Z")

    assert_counts(agent, "2026-12", submitted=0, approved=0)
    assert_counts(agent, "2027-01", submitted=1, approved=0)


def test_verification_request_is_not_a_submission(agent):
    create_package(agent, queuedAt=None)

    assert_counts(agent, "2027-01", submitted=0, approved=0)


def test_resubmission_is_not_counted_again(clock, agent, reviewer):
    package = review_package(reviewer, create_package(agent), "returned")
    clock.move_to(datetime(2027, 2, 2, tzinfo=UTC))

    resubmit_package(agent, package)

    assert_counts(agent, "2027-01", submitted=1, approved=0)
    assert_counts(agent, "2027-02", submitted=0, approved=0)


def test_approval_after_a_return_is_not_a_first_time_approval(agent, reviewer):
    review_package(reviewer, create_package(agent), "approved")
    package = review_package(reviewer, create_package(agent), "returned")

    review_package(reviewer, resubmit_package(agent, package), "approved")

    progress = get_device_month(agent)
    assert (progress.approved_count, progress.approved_first_time_count) == (2, 1)


def test_return_reasons_are_listed_most_common_first(agent, reviewer):
    for reason_code in ("wrong_category", "document_unreadable", "document_unreadable"):
        review_package(reviewer, create_package(agent), "returned", reason_code=reason_code)

    reasons = get_device_month(agent).return_reasons

    assert [(reason.reason_code, reason.count) for reason in reasons] == [
        ("document_unreadable", 2),
        ("wrong_category", 1),
    ]


def test_provider_visited_twice_counts_once(agent):
    provider = create_provider(agent)

    create_visit(agent, provider)
    create_visit(agent, provider)

    assert get_device_month(agent).visited_count == 1


@pytest.fixture
def moved_agent(agent, reviewer):
    """An agent with a target of 10, one approval in Yaba, and then two in Ikeja."""
    set_agent_target(reviewer, "2027-01", agent.id, 10)
    review_package(reviewer, create_package(agent), "approved")
    assign_agent(agent, create_territory("Ikeja").id, reviewer.id)
    for _ in range(2):
        review_package(reviewer, create_package(agent), "approved")
    return agent


def test_agent_moved_mid_month_keeps_all_counts_and_the_target(moved_agent):
    assert_counts(moved_agent, "2027-01", submitted=3, approved=3)
    assert get_device_month(moved_agent).target_count == 10


@pytest.mark.usefixtures("moved_agent")
def test_territory_keeps_the_work_done_in_it_after_its_agent_moves():
    territories = list_progress_by_territory("2027-01")

    assert {row.name: row.approved_count for row in territories} == {"Yaba": 1, "Ikeja": 2}


@pytest.mark.usefixtures("moved_agent")
def test_target_moves_to_the_new_territory_with_its_agent():
    territories = list_progress_by_territory("2027-01")

    assert {row.name: row.target_count for row in territories} == {"Yaba": None, "Ikeja": 10}


def test_target_of_a_past_month_stays_in_its_territory(clock, agent, reviewer):
    set_agent_target(reviewer, "2027-01", agent.id, 10)
    clock.move_to(datetime(2027, 2, 2, tzinfo=UTC))

    assign_agent(agent, create_territory("Ikeja").id, reviewer.id)

    assert [row.territory_name for row in list_progress_by_agent("2027-01")] == ["Yaba"]


@pytest.mark.parametrize("remove_provider", [hide_provider_of, erase_provider_of])
def test_hiding_or_erasing_a_provider_changes_no_count(agent, reviewer, remove_provider):
    package = review_package(reviewer, create_package(agent), "approved")
    expected = get_device_month(agent)

    remove_provider(package)

    assert get_device_month(agent) == expected
    assert_counts(agent, "2027-01", submitted=1, approved=1)
