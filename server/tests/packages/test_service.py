from datetime import timedelta

import pytest
from sqlalchemy import select

from tabbas.clock import get_current_time
from tabbas.errors import ForbiddenError, InvalidInputError, StaleVersionError
from tabbas.extensions import db
from tabbas.media.models import Media
from tabbas.packages.models import Package
from tabbas.packages.schemas import PackageRecord
from tabbas.packages.service import delete_package
from tabbas.providers.service import get_provider
from tests.factories import create_agent, create_package, create_visit
from tests.payloads import build_package_media
from tests.review_factories import review_package
from tests.verification_support import create_consented_draft, submit_again, update_package


def get_days_ago(day_count):
    return (get_current_time() - timedelta(days=day_count)).isoformat()


def visit_again(agent, package):
    return create_visit(agent, get_provider(package.provider_id))


def test_verify_now_stores_a_draft(agent):
    draft = create_consented_draft(agent)

    assert (draft.state, draft.submitted_at) == ("draft", None)


def test_submission_starts_the_timeline(agent):
    assert [event.kind for event in create_package(agent).events] == ["checked_in", "submitted"]


def test_identity_data_without_a_signature_is_refused(agent):
    with pytest.raises(InvalidInputError, match="signatureMediaId"):
        create_package(agent, media=[], queuedAt=None)


def test_incomplete_submission_names_the_step(agent):
    with pytest.raises(InvalidInputError, match="incomplete steps: portfolio"):
        create_package(agent, kinds=("nin_card", "profile"))


def test_visit_age_is_measured_at_the_submit_tap(agent):
    visit = create_visit(agent, at=get_days_ago(11))

    assert create_package(agent, visit, queuedAt=get_days_ago(10)).state == "submitted"


def test_visit_older_than_7_days_is_refused(agent):
    with pytest.raises(InvalidInputError, match="incomplete steps: visit"):
        create_package(agent, create_visit(agent, at=get_days_ago(8)))


def test_visit_to_another_provider_is_refused(agent):
    with pytest.raises(InvalidInputError, match="is not a visit to provider"):
        create_package(agent, visitId=str(create_visit(agent).id))


def test_second_submission_for_a_provider_is_refused(agent):
    visit = visit_again(agent, create_package(agent))

    with pytest.raises(InvalidInputError, match="Already submitted for this provider"):
        create_package(agent, visit)


def test_rejected_provider_can_be_submitted_again(agent, reviewer):
    rejected_package = review_package(reviewer, create_package(agent), "rejected")

    package = create_package(agent, visit_again(agent, rejected_package))

    assert get_provider(package.provider_id).status == "in_progress"


def test_submitted_package_cannot_be_edited(agent):
    with pytest.raises(StaleVersionError):
        update_package(create_package(agent), full_name="Tunde Bello")


def test_resubmission_deletes_the_media_that_it_no_longer_lists(agent, reviewer):
    package = review_package(reviewer, create_package(agent), "returned")
    media = list(map(build_package_media, ["signature", "nin_card", "profile", "portfolio"]))

    submit_again(package, media=media, signature_media_id=media[0]["id"])

    stored_ids = db.session.scalars(select(Media.id))
    assert set(map(str, stored_ids)) == {item["id"] for item in media}


def test_verify_now_keeps_the_media_order_of_a_returned_package(agent, reviewer):
    media = list(map(build_package_media, ["nin_card", "profile", "portfolio", "signature"]))
    package = create_package(agent, media=media, signatureMediaId=media[-1]["id"])
    review_package(reviewer, package, "returned")

    update_package(package, media=media[-1:])

    assert [item.sort_order for item in package.media] == [0, 1, 2, 3]


def test_resubmission_keeps_the_onboarding_visit(agent, reviewer):
    first_visit = create_visit(agent)
    package = review_package(reviewer, create_package(agent, first_visit), "returned")

    submit_again(package, visit_id=visit_again(agent, package).id)

    assert package.onboarding_visit_id == first_visit.id != package.visit_id


def test_deleting_a_draft_erases_it_with_its_signature(agent):
    delete_package(agent, create_consented_draft(agent).id)

    assert [db.session.scalar(select(model)) for model in (Package, Media)] == [None, None]


def test_returned_package_cannot_be_deleted(agent, reviewer):
    package = review_package(reviewer, create_package(agent), "returned")

    with pytest.raises(StaleVersionError):
        delete_package(agent, package.id)


def test_colleague_cannot_delete_a_draft(agent, territory):
    with pytest.raises(ForbiddenError):
        delete_package(create_agent(territory), create_consented_draft(agent).id)


def test_agents_copy_of_a_decided_package_has_only_the_last_4_digits(agent, reviewer):
    package = review_package(reviewer, create_package(agent), "approved")

    record = PackageRecord.model_validate(package)

    assert (record.bvn, record.nin) == ("4821", "7730")
