from datetime import timedelta
from unittest.mock import Mock

import pytest
from celery import Task
from kombu.exceptions import OperationalError

from tabbas.clock import get_current_time
from tabbas.packages.check_runner import run_checks
from tabbas.packages.tasks import enqueue_failed_checks, enqueue_pending_checks, verify_package
from tabbas.providers.service import get_provider
from tabbas.verification.partner import PartnerUnavailableError
from tests.factories import (
    commit_row,
    create_package,
    create_provider,
    create_visit,
    upload_package_media,
)
from tests.payloads import build_jpeg, build_package_payload, build_push_item, push_items
from tests.review_factories import review_package
from tests.verification_support import ScriptedPartner, create_consented_draft


@pytest.fixture
def list_jobs(enqueued_tasks):
    """Return the package ids of the verification jobs enqueued so far."""
    return lambda: [args[0] for task, args in enqueued_tasks if task == verify_package]


@pytest.fixture
def run_recovery(enqueued_tasks, list_jobs, time_machine):
    """Run both periodic tasks after a delay, and return the jobs that they enqueue."""

    def run_periodic_tasks(minutes_later):
        time_machine.move_to(get_current_time() + timedelta(minutes=minutes_later))
        enqueued_tasks.clear()
        enqueue_pending_checks()
        enqueue_failed_checks()
        return list_jobs()

    return run_periodic_tasks


@pytest.fixture
def submission_item(agent):
    return build_push_item("package", build_package_payload(create_visit(agent)))


@pytest.fixture
def failed_package(agent):
    package = upload_package_media(create_package(agent))
    run_checks(package.id, None)
    return package


@pytest.fixture
def hidden_package(agent):
    provider = create_provider(agent)
    provider.deletion_requested = True
    return upload_package_media(create_package(agent, create_visit(agent, provider)))


def upload_signature(client, item):
    media_id = item["payload"]["signatureMediaId"]
    return client.put(f"/media/{media_id}", data=build_jpeg(media_id), content_type="image/jpeg")


def test_replayed_requests_enqueue_one_verification_job(agent_client, submission_item, list_jobs):
    for _ in range(2):
        push_items(agent_client, submission_item)
        upload_signature(agent_client, submission_item)

    assert list_jobs() == [submission_item["entityId"]]


def test_submission_during_a_broker_outage_is_verified_afterwards(
    agent_client, submission_item, monkeypatch, run_recovery
):
    with monkeypatch.context() as outage:
        outage.setattr(Task, "apply_async", Mock(side_effect=OperationalError))
        assert push_items(agent_client, submission_item).status_code == 200
        assert upload_signature(agent_client, submission_item).status_code == 200

    assert run_recovery(minutes_later=2) == [submission_item["entityId"]]


def test_package_of_a_hidden_provider_is_accepted_without_verifying(hidden_package):
    partner = ScriptedPartner()

    run_checks(hidden_package.id, partner)

    assert (hidden_package.state, partner.requested_numbers) == ("submitted", [])


def test_verification_starts_once_the_provider_is_visible(hidden_package, run_recovery):
    provider = get_provider(hidden_package.provider_id)
    provider.deletion_requested = False
    commit_row(provider)

    assert run_recovery(minutes_later=2) == [str(hidden_package.id)]


def test_task_enqueues_its_own_retry(agent, monkeypatch, list_jobs):
    draft = create_consented_draft(agent)
    partner = ScriptedPartner({draft.bvn: PartnerUnavailableError()})
    monkeypatch.setattr("tabbas.packages.tasks.get_configured_partner", lambda: partner)
    [first_job] = list_jobs()

    verify_package.run(first_job)

    assert list_jobs() == [first_job, first_job]


def test_package_without_a_stored_signature_is_not_enqueued(agent, run_recovery):
    create_package(agent)

    assert run_recovery(minutes_later=2) == []


@pytest.mark.usefixtures("failed_package")
def test_failed_check_waits_while_the_partner_has_not_answered(run_recovery):
    assert run_recovery(minutes_later=2) == []


def test_failed_check_runs_again_once_the_partner_answers(agent, failed_package, run_recovery):
    run_checks(create_consented_draft(agent).id, ScriptedPartner())

    assert run_recovery(minutes_later=0) == [str(failed_package.id)]


def test_failed_check_probes_an_unresponsive_partner_after_a_delay(failed_package, run_recovery):
    assert run_recovery(minutes_later=6) == [str(failed_package.id)]


def test_failed_check_of_a_decided_package_is_not_run_again(reviewer, failed_package, run_recovery):
    review_package(reviewer, failed_package, "approved")

    assert run_recovery(minutes_later=6) == []
