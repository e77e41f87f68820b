from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from tabbas.audit.models import AuditEvent
from tabbas.extensions import db
from tabbas.providers.service import get_provider
from tabbas.targets.models import ProgressEvent
from tests.factories import create_package, create_reviewer
from tests.review_factories import review_package
from tests.verification_support import submit_again

APPROVAL = {"decision": "approved"}
REJECTION = {"decision": "rejected", "reason": "Not a real business"}
RETURN = {
    "decision": "returned",
    "reason": "NIN blurred",
    "reasonCode": "document_unreadable",
    "steps": ["documents"],
}


def post_decision(client, package, body):
    return client.post(f"/packages/{package.id}/decision", json=body)


def list_progress_kinds():
    return set(db.session.scalars(select(ProgressEvent.kind)))


@pytest.mark.parametrize("decision", ["returned", "rejected"])
@pytest.mark.parametrize("reason", [None, "   "])
def test_return_and_rejection_require_a_reason(
    reviewer_client, package_in_review, decision, reason
):
    body = {"decision": decision, "reason": reason}

    response = post_decision(reviewer_client, package_in_review, body)

    assert response.status_code == 422
    assert response.json["fields"][0]["field"] == "reason"


def test_approval_onboards_the_provider_with_the_package_categories(
    reviewer_client, package_in_review
):
    post_decision(reviewer_client, package_in_review, APPROVAL)

    provider = get_provider(package_in_review.provider_id)
    assert (provider.status, provider.category_ids) == ("onboarded", ["barbing"])


def test_rejection_rejects_the_provider(reviewer_client, package_in_review):
    post_decision(reviewer_client, package_in_review, REJECTION)

    assert get_provider(package_in_review.provider_id).status == "rejected"


def test_agent_pulls_the_reason_and_steps_of_a_return(
    reviewer_client, agent_client, package_in_review
):
    post_decision(reviewer_client, package_in_review, RETURN)

    [package] = agent_client.get("/sync/pull").json["changes"]["packages"]

    assert package["state"] == "returned"
    assert (package["reviewReason"], package["reviewSteps"]) == ("NIN blurred", ["documents"])


def test_decision_raises_the_version(reviewer_client, package_in_review):
    opened_version = package_in_review.version

    response = post_decision(reviewer_client, package_in_review, RETURN)

    assert response.json["version"] == opened_version + 1


def test_decision_on_another_version_is_refused(reviewer_client, package_in_review):
    response = post_decision(reviewer_client, package_in_review, APPROVAL | {"version": 1})

    assert (response.status_code, response.json["code"]) == (409, "stale_version")


def test_unopened_package_cannot_be_decided(reviewer_client, agent):
    response = post_decision(reviewer_client, create_package(agent), REJECTION)

    assert (response.status_code, response.json["code"]) == (409, "invalid_transition")


def test_abandoned_returned_package_can_be_rejected(reviewer_client, reviewer, agent):
    package = review_package(reviewer, create_package(agent), "returned")

    assert post_decision(reviewer_client, package, REJECTION).json["state"] == "rejected"


def test_decision_is_refused_while_deletion_is_requested(reviewer_client, package_in_review):
    get_provider(package_in_review.provider_id).deletion_requested = True

    response = post_decision(reviewer_client, package_in_review, APPROVAL)

    assert (response.status_code, response.json["code"]) == (409, "deletion_requested")


def test_only_one_of_two_concurrent_decisions_is_stored(app, create_client, package_in_review):
    clients = [create_client(create_reviewer()) for _ in range(2)]
    path = f"/packages/{package_in_review.id}/decision"

    def send_decision(client, body):
        with app.app_context():
            return client.post(path, json=body).status_code

    with ThreadPoolExecutor() as executor:
        status_codes = executor.map(send_decision, clients, [APPROVAL, REJECTION])

    assert sorted(status_codes) == [200, 409]
    assert len(list_progress_kinds() & {"approved", "rejected"}) == 1


def test_approval_without_a_return_counts_as_first_time(reviewer_client, package_in_review):
    post_decision(reviewer_client, package_in_review, APPROVAL)

    assert list_progress_kinds() >= {"approved", "approved_first_time"}


def test_approval_after_a_return_does_not_count_as_first_time(reviewer, package_in_review):
    submit_again(review_package(reviewer, package_in_review, "returned"))

    review_package(reviewer, package_in_review, "approved")

    assert list_progress_kinds() & {"approved", "approved_first_time"} == {"approved"}


def test_return_is_counted_under_its_reason_code(reviewer_client, package_in_review):
    post_decision(reviewer_client, package_in_review, RETURN)

    event = db.session.scalars(select(ProgressEvent).filter_by(kind="returned")).one()
    assert event.reason_code == "document_unreadable"


def test_decision_is_audited(reviewer_client, reviewer, package_in_review):
    post_decision(reviewer_client, package_in_review, REJECTION)

    event = db.session.scalars(select(AuditEvent).filter_by(action="package.rejected")).one()
    assert (event.actor_id, event.subject_id) == (reviewer.id, package_in_review.id)


def test_decision_notifies_the_agent_and_reviewers(
    reviewer_client, agent, package_in_review, notified_rooms
):
    post_decision(reviewer_client, package_in_review, RETURN)

    assert set(notified_rooms) == {f"account:{agent.id}", "reviewers"}
