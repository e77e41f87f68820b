import pytest

from tabbas.media.service import append_part
from tests.factories import create_agent, create_package, create_territory
from tests.payloads import build_jpeg
from tests.review_factories import review_package, start_review
from tests.tracking_factories import create_named_package, hide_provider_of, list_business_names


def test_queue_lists_undecided_packages_oldest_first(reviewer_client, reviewer, agent):
    oldest = create_named_package(agent, "Opened")
    create_named_package(agent, "Submitted")
    review_package(reviewer, create_named_package(agent, "Approved"), "approved")
    review_package(reviewer, create_named_package(agent, "Returned"), "returned")
    create_package(agent, queuedAt=None)
    start_review(reviewer, oldest)

    assert list_business_names(reviewer_client, "/review-queue") == ["Opened", "Submitted"]


def test_queue_continues_at_next_offset(reviewer_client, agent):
    for name in ("First", "Second", "Third"):
        create_named_package(agent, name)

    offset = reviewer_client.get("/review-queue?limit=2").json["nextOffset"]

    assert list_business_names(reviewer_client, "/review-queue", offset=offset) == ["Third"]


def test_queue_filters_by_territory(reviewer_client, agent, territory):
    create_named_package(agent, "In Yaba")
    create_named_package(create_agent(create_territory("Ikeja")), "In Ikeja")

    names = list_business_names(reviewer_client, "/review-queue", territoryId=territory.id)

    assert names == ["In Yaba"]


@pytest.mark.parametrize(
    ("has_risk_signals", "expected"), [("true", "Flagged"), ("false", "Clean")]
)
def test_queue_filters_by_risk_signals(reviewer_client, agent, has_risk_signals, expected):
    flagged, clean = create_named_package(agent, "Flagged"), create_named_package(agent, "Clean")
    flagged.risk_signal_count, clean.risk_signal_count = 2, 0

    names = list_business_names(reviewer_client, "/review-queue", hasRiskSignals=has_risk_signals)

    assert names == [expected]


@pytest.mark.parametrize("verification", ["mismatch", "error"])
def test_failed_identity_check_counts_as_a_risk_signal(reviewer_client, agent, verification):
    package = create_named_package(agent, "Unverified")
    package.verification, package.risk_signal_count = verification, 0

    names = list_business_names(reviewer_client, "/review-queue", hasRiskSignals="true")

    assert names == ["Unverified"]


def test_queue_item_counts_the_photos_that_have_arrived(reviewer_client, agent):
    photo = create_package(agent).media[0]
    append_part(photo, 0, build_jpeg(photo.id))

    [item] = reviewer_client.get("/review-queue").json["items"]

    assert (item["uploadedPhotoCount"], item["photoCount"]) == (1, 4)


def test_queue_omits_a_provider_awaiting_deletion(reviewer_client, agent):
    hide_provider_of(create_package(agent))

    assert list_business_names(reviewer_client, "/review-queue") == []


def test_queue_counts_omit_a_provider_awaiting_deletion(reviewer_client, agent):
    hide_provider_of(create_package(agent))

    assert reviewer_client.get("/review-queue/counts").json == {"territories": []}


def test_queue_is_counted_by_territory(reviewer_client, agent):
    other_agent = create_agent(create_territory("Ikeja"))
    packages = [create_package(agent), create_package(agent), create_package(other_agent)]
    for package, risk_signal_count in zip(packages, (3, 0, 0), strict=True):
        package.risk_signal_count = risk_signal_count

    territories = reviewer_client.get("/review-queue/counts").json["territories"]

    counts = [(row["name"], row["packageCount"], row["riskPackageCount"]) for row in territories]
    assert counts == [("Ikeja", 1, 0), ("Yaba", 2, 1)]
