from datetime import timedelta
from itertools import count

import pytest

from tabbas.clock import get_current_time
from tabbas.providers.service import get_provider
from tabbas.reviews.risk_signals import list_risk_signals
from tabbas.reviews.tasks import recount_all_signals
from tests.factories import commit_row, create_package, create_provider, create_visit
from tests.providers.edits import edit_provider

serial_numbers = count(1000)


@pytest.fixture
def create_distinct_package(agent):
    """Create a package that shares no identifier with another, apart from the overrides."""

    def create_with_overrides(provider=None, visit=None, **overrides):
        serial = next(serial_numbers)
        saved_provider = create_provider(
            agent, **{"phone": f"+234803000{serial}"} | (provider or {})
        )
        identity = {"bvn": f"2200000{serial}", "nin": f"7000000{serial}"}
        saved_visit = create_visit(agent, saved_provider, **visit or {})
        return create_package(agent, saved_visit, **identity | overrides)

    return create_with_overrides


def format_minutes_ago(minutes):
    return (get_current_time() - timedelta(minutes=minutes)).isoformat()


def list_kinds(package):
    return [signal.kind for signal in list_risk_signals(package)]


def get_media(package, kind):
    return next(media for media in package.media if media.kind == kind)


def test_clean_package_has_no_signal(create_distinct_package):
    create_distinct_package()

    assert list_kinds(create_distinct_package()) == []


@pytest.mark.parametrize(
    ("field", "shared"),
    [
        ("bvn", {"bvn": "22111111111"}),
        ("nin", {"nin": "70111111111"}),
        ("cac", {"cacNumber": "RC123"}),
        ("phone", {"provider": {"phone": "+2348031111111"}}),
    ],
)
def test_shared_identifier_links_the_other_provider(create_distinct_package, field, shared):
    other_package = create_distinct_package(**shared)

    [signal] = list_risk_signals(create_distinct_package(**shared))

    assert signal.field == field
    assert [provider.id for provider in signal.providers] == [other_package.provider_id]


def test_number_in_an_unsubmitted_draft_is_not_a_duplicate(create_distinct_package):
    draft = create_distinct_package(queuedAt=None)

    assert list_kinds(create_distinct_package(bvn=draft.bvn)) == []


@pytest.mark.parametrize("kind", ["profile", "portfolio"])
def test_reused_photo_is_a_signal(create_distinct_package, kind):
    other_package, package = create_distinct_package(), create_distinct_package()
    get_media(package, kind).sha256 = get_media(other_package, kind).sha256

    assert [signal.field for signal in list_risk_signals(package)] == [f"{kind}_photo"]


@pytest.mark.parametrize(
    ("visit", "expected"),
    [
        ({"lat": 6.5123, "flagReason": "Provider has moved"}, "far_from_pin"),
        ({"accuracyM": 180}, "low_accuracy"),
        ({"flagReason": "Border street"}, "flagged_check_in"),
        ({"isMocked": True}, "mock_location"),
    ],
)
def test_flagged_check_in_names_its_cause(create_distinct_package, visit, expected):
    assert list_kinds(create_distinct_package(visit=visit)) == [expected]


def test_check_in_at_a_pin_outside_the_territory_is_a_signal(create_distinct_package):
    assert list_kinds(create_distinct_package(provider={"lat": 6.6})) == ["outside_territory"]


@pytest.mark.parametrize(("minutes_before", "expected"), [(10, ["pin_moved"]), (45, []), (-5, [])])
def test_pin_moved_up_to_30_minutes_before_check_in_is_a_signal(
    create_distinct_package, minutes_before, expected
):
    package = create_distinct_package(provider={"pinMovedAt": format_minutes_ago(minutes_before)})

    assert list_kinds(package) == expected


def test_pin_moved_after_check_in_states_the_distance(agent, create_distinct_package):
    package = create_distinct_package()

    edit_provider(agent, get_provider(package.provider_id), lat=6.5123)

    [signal] = list_risk_signals(package)
    assert (signal.kind, round(signal.distance_m)) == ("pin_moved_after_check_in", 311)


def test_pin_moved_at_check_in_is_one_signal(create_distinct_package):
    check_in_time = format_minutes_ago(0)

    package = create_distinct_package(
        provider={"pinMovedAt": check_in_time}, visit={"pinLat": 6.5096, "at": check_in_time}
    )

    assert list_kinds(package) == ["pin_moved"]


def test_pin_moved_after_two_check_ins_is_one_signal(agent, create_distinct_package):
    package = create_distinct_package()
    provider = get_provider(package.provider_id)
    package.visit_id = create_visit(agent, provider).id

    edit_provider(agent, provider, lat=6.5123)

    assert list_kinds(package) == ["pin_moved_after_check_in"]


@pytest.mark.parametrize(
    ("minutes_before", "expected"),
    [(10, ["impossible_travel"]), (-10, ["impossible_travel"]), (60, [])],
)
def test_55_km_between_check_ins_is_a_signal_only_when_too_fast(
    agent, create_distinct_package, minutes_before, expected
):
    create_visit(agent, create_provider(agent, lat=7.0), at=format_minutes_ago(minutes_before))

    assert list_kinds(create_distinct_package()) == expected


@pytest.mark.parametrize(
    ("skew_seconds", "expected"), [(301, ["clock_ahead"]), (-301, ["clock_behind"]), (300, [])]
)
def test_clock_skew_above_5_minutes_is_a_signal(create_distinct_package, skew_seconds, expected):
    package = create_distinct_package()
    package.clock_skew_seconds = skew_seconds

    assert list_kinds(package) == expected


def test_overridden_quality_warning_names_the_photo_and_defect(create_distinct_package):
    package = create_distinct_package()
    get_media(package, "nin_card").quality_defect = "blurry"

    [signal] = list_risk_signals(package)

    assert (signal.media_kind, signal.defect) == ("nin_card", "blurry")


def test_submission_stores_the_signal_count(create_distinct_package):
    package = create_distinct_package(visit={"isMocked": True, "accuracyM": 180})

    assert package.risk_signal_count == 2


def test_duplicate_raises_the_count_of_the_earlier_package(create_distinct_package, enqueued_tasks):
    earlier_package = create_distinct_package()
    create_distinct_package(bvn=earlier_package.bvn)

    [(task, args)] = enqueued_tasks
    task.run(*args)

    assert earlier_package.risk_signal_count == 1


def test_periodic_task_counts_a_phone_edited_after_submission(create_distinct_package):
    package = create_distinct_package(provider={"phone": "+2348031111111"})
    other_provider = get_provider(create_distinct_package().provider_id)
    other_provider.phone = "+2348031111111"
    commit_row(other_provider)

    recount_all_signals.run()

    assert package.risk_signal_count == 1


def test_agent_receives_no_risk_signal(agent_client, create_distinct_package):
    create_distinct_package(visit={"isMocked": True})

    assert "risk" not in agent_client.get("/sync/pull").text.lower()
