from datetime import timedelta

import pytest
from sqlalchemy import select

from tabbas.audit.models import AuditEvent
from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.media.service import append_part
from tabbas.packages.check_runner import run_checks
from tabbas.packages.schemas import PackageMedia
from tabbas.packages.tasks import verify_package
from tabbas.providers.service import get_provider
from tests.factories import create_package, create_reviewer, upload_package_media
from tests.payloads import build_jpeg, build_package_media
from tests.review_factories import review_package, start_review
from tests.verification_support import (
    ScriptedPartner,
    create_consented_draft,
    get_check,
    submit_again,
    update_package,
)


@pytest.fixture
def read_review(reviewer_client):
    return lambda package: reviewer_client.get(f"/packages/{package.id}").json


@pytest.fixture
def returned_package(agent, reviewer):
    return review_package(reviewer, create_package(agent), "returned")


@pytest.fixture
def package_with_4_of_20_photos(agent):
    package = create_package(agent, kinds=("nin_card", "profile", *["portfolio"] * 17))
    for media in package.media[:4]:
        append_part(media, 0, build_jpeg(media.id))
    return package


def list_read_events():
    return db.session.scalars(select(AuditEvent).filter_by(action="package.read")).all()


def test_opening_twice_starts_the_review_once(reviewer_client, agent):
    path = f"/packages/{create_package(agent).id}/open"

    results = [reviewer_client.post(path).json for _ in range(2)]

    assert [(result["state"], result["version"]) for result in results] == [("in_review", 2)] * 2


def test_opening_resets_the_cac_check_of_a_renamed_business(agent, reviewer):
    package = upload_package_media(create_package(agent, cacNumber="BN3104472"))
    run_checks(package.id, ScriptedPartner())
    get_provider(package.provider_id).business_name = "Queens Cut"

    start_review(reviewer, package)

    assert get_check(package, "cac") == ("pending", [])


def test_reviewer_cannot_read_a_draft(read_review, agent):
    assert read_review(create_consented_draft(agent))["code"] == "not_found"


def test_agent_cannot_read_the_review(agent_client, package_in_review):
    assert agent_client.get(f"/packages/{package_in_review.id}").status_code == 403


def test_numbers_stay_unmasked_after_a_decision(read_review, reviewer, package_in_review):
    review_package(reviewer, package_in_review, "approved")

    assert read_review(package_in_review)["package"]["bvn"] == "22000004821"


def test_review_has_the_registry_values(read_review, package_in_review):
    run_checks(package_in_review.id, ScriptedPartner())

    bvn_values, _ = read_review(package_in_review)["registryValues"]

    assert (bvn_values["name"], bvn_values["dob"]) == ("KINGSLEY CHIDI OBI", "1991-11-04")


def test_read_is_audited(read_review, reviewer, package_in_review):
    read_review(package_in_review)

    [event] = list_read_events()
    assert (event.actor_id, event.subject_id) == (reviewer.id, package_in_review.id)


def test_reviewer_sees_how_many_photos_arrived(read_review, package_with_4_of_20_photos):
    media = read_review(package_with_4_of_20_photos)["package"]["media"]

    assert [item["isUploaded"] for item in media] == [True] * 4 + [False] * 16


def test_approval_needs_every_photo(reviewer_client, package_with_4_of_20_photos):
    path = f"/packages/{package_with_4_of_20_photos.id}"
    reviewer_client.post(f"{path}/open")

    response = reviewer_client.post(f"{path}/decision", json={"decision": "approved"})

    assert (response.status_code, response.json["code"]) == (409, "media_incomplete")


def test_reviewer_sees_who_else_decided(read_review, package_in_review):
    review_package(create_reviewer("Ngozi Eze"), package_in_review, "approved")

    event = read_review(package_in_review)["history"][-1]

    assert (event["kind"], event["actorName"]) == ("approved", "Ngozi Eze")


def test_recheck_runs_a_failed_check_again(reviewer_client, package_in_review, enqueued_tasks):
    run_checks(package_in_review.id, None)
    enqueued_tasks.clear()

    reviewer_client.post(f"/packages/{package_in_review.id}/recheck")

    assert package_in_review.verification == "pending"
    assert enqueued_tasks == [(verify_package, (str(package_in_review.id),))]


def test_recheck_keeps_a_verdict(reviewer_client, package_in_review):
    run_checks(package_in_review.id, ScriptedPartner())

    reviewer_client.post(f"/packages/{package_in_review.id}/recheck")

    assert package_in_review.verification == "match"


def test_returned_package_has_no_changes_until_it_is_resubmitted(read_review, returned_package):
    assert read_review(update_package(returned_package, nin="70000007731"))["changes"] is None


def test_changes_include_an_edit_that_verify_now_sent_earlier(read_review, returned_package):
    update_package(returned_package, nin="70000007731")

    changes = read_review(submit_again(returned_package))["changes"]

    assert changes["identity"] == [
        {"field": "nin", "previous": "70000007730", "current": "70000007731"}
    ]


def test_changes_mark_a_retaken_document(read_review, returned_package):
    retake = build_package_media("nin_card")
    media = [
        retake
        if item.kind == "nin_card"
        else PackageMedia.model_validate(item, from_attributes=True)
        for item in returned_package.media
    ]

    changes = read_review(submit_again(returned_package, media=media))["changes"]

    assert (changes["steps"], changes["addedMediaIds"]) == (["documents"], [retake["id"]])


def test_timeline_names_the_steps_that_a_resubmission_changed(returned_package):
    submit_again(returned_package, category_ids=["tailoring"])

    assert returned_package.events[-1].steps == ["categories"]


@pytest.mark.parametrize(("minutes_later", "expected_event_count"), [(4, 1), (6, 2)])
def test_repeated_read_is_audited_again_after_5_minutes(
    read_review, package_in_review, time_machine, minutes_later, expected_event_count
):
    read_review(package_in_review)
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes_later))

    read_review(package_in_review)

    assert len(list_read_events()) == expected_event_count


def test_read_by_another_reviewer_is_audited(read_review, create_client, package_in_review):
    read_review(package_in_review)

    create_client(create_reviewer()).get(f"/packages/{package_in_review.id}")

    assert len(list_read_events()) == 2


def test_read_of_another_package_is_audited(read_review, agent, package_in_review):
    read_review(package_in_review)

    read_review(create_package(agent))

    assert len(list_read_events()) == 2
