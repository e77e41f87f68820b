from datetime import date, timedelta

import pytest
from sqlalchemy import text

from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.packages.check_runner import run_checks
from tabbas.packages.models import Package
from tabbas.packages.service import delete_package
from tabbas.providers.service import get_provider
from tabbas.transactions import commit_transaction
from tabbas.verification.lookups import LEASE_DURATION
from tabbas.verification.partner import (
    PartnerError,
    PartnerIntegrationError,
    PartnerUnavailableError,
)
from tests.factories import create_package
from tests.verification_support import (
    PERSON,
    ScriptedPartner,
    create_consented_draft,
    get_check,
    update_package,
)

OTHER_BVN = "22000009999"
CAC_NUMBER = "BN3104472"


@pytest.fixture
def draft(agent):
    return create_consented_draft(agent, cacNumber=CAC_NUMBER)


def list_statuses(package):
    return [check["status"] for check in package.checks]


def test_matching_records_give_a_match(draft):
    run_checks(draft.id, ScriptedPartner())

    assert (draft.verification, list_statuses(draft)) == ("match", ["match"] * 3)


def test_agent_learns_which_field_differs_but_not_the_registry_value(agent_client, draft):
    record = PERSON.model_copy(update={"dob": date(1988, 3, 12)})
    run_checks(draft.id, ScriptedPartner({draft.nin: record}))

    response = agent_client.get("/sync/pull")

    assert "dob_mismatch" in response.text
    assert "1988-03-12" not in response.text


def test_registry_values_are_encrypted_at_rest(draft):
    run_checks(draft.id, ScriptedPartner())

    stored_records = db.session.scalars(text("SELECT record FROM registry_lookup")).all()

    assert [b"KINGS" in record for record in stored_records] == [False] * 3


@pytest.mark.parametrize(
    ("bvn_outcome", "nin_outcome", "expected"),
    [
        (None, PartnerUnavailableError(), "mismatch"),
        (PartnerError(), PartnerUnavailableError(), "pending"),
        (PERSON, PartnerError(), "error"),
    ],
)
def test_bvn_and_nin_combine_by_precedence(draft, bvn_outcome, nin_outcome, expected):
    run_checks(draft.id, ScriptedPartner({draft.bvn: bvn_outcome, draft.nin: nin_outcome}))

    assert draft.verification == expected


def test_cac_result_stays_out_of_the_combined_result(draft):
    run_checks(draft.id, ScriptedPartner({CAC_NUMBER: None}))

    assert get_check(draft, "cac") == ("mismatch", ["not_found"])
    assert draft.verification == "match"


def test_no_configured_partner_is_an_error(draft):
    run_checks(draft.id, None)

    assert draft.verification == "error"


def test_partner_is_not_called_before_the_signature_is_stored(agent):
    partner = ScriptedPartner()

    run_checks(create_package(agent).id, partner)

    assert partner.requested_numbers == []


def test_unchanged_number_is_never_looked_up_again(draft):
    partner = ScriptedPartner()
    run_checks(draft.id, partner)

    update_package(draft, full_name="Tunde Bello")
    run_checks(draft.id, partner)

    assert get_check(draft, "bvn") == ("mismatch", ["name_mismatch"])
    assert len(partner.requested_numbers) == 3


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"bvn": OTHER_BVN}, ["pending", "match", "match"]),
        ({"full_name": "Kingsley Obi"}, ["pending", "pending", "match"]),
        ({"dob": date(1990, 1, 1)}, ["pending", "pending", "match"]),
        ({"cac_number": "RC3104472"}, ["match", "match", "pending"]),
        ({"cac_number": None}, ["match", "match"]),
        ({"category_ids": []}, ["match", "match", "match"]),
    ],
)
def test_edit_resets_only_the_checks_that_depended_on_it(draft, changes, expected):
    run_checks(draft.id, ScriptedPartner())

    assert list_statuses(update_package(draft, **changes)) == expected


def test_renamed_business_resets_the_cac_check(draft):
    run_checks(draft.id, ScriptedPartner())
    get_provider(draft.provider_id).business_name = "Queens Cut"

    assert list_statuses(update_package(draft)) == ["match", "match", "pending"]


@pytest.fixture
def run_checks_during(app, draft):
    """Run the draft's checks while action commits from another session during the BVN call."""

    def run_checks_with_action(action):
        def answer_after_action():
            with app.app_context():
                action(db.session.get_one(Package, draft.id))
                commit_transaction()
            return PERSON

        return run_checks(draft.id, ScriptedPartner({draft.bvn: answer_after_action}))

    return run_checks_with_action


def test_late_answer_for_an_old_number_is_discarded(draft, run_checks_during):
    run_checks_during(lambda package: update_package(package, bvn=OTHER_BVN))

    assert list_statuses(draft) == ["pending", "match", "match"]


def test_late_answer_is_compared_with_the_current_name(draft, run_checks_during):
    run_checks_during(lambda package: update_package(package, full_name="Tunde Bello"))

    assert get_check(draft, "bvn") == ("mismatch", ["name_mismatch"])


def test_concurrent_task_makes_no_second_call(run_checks_during):
    second_partner = ScriptedPartner()

    run_checks_during(lambda package: run_checks(package.id, second_partner))

    assert second_partner.requested_numbers == []


def test_answer_for_a_deleted_draft_is_not_stored(agent, run_checks_during):
    run_checks_during(lambda package: delete_package(agent, package.id))

    assert db.session.scalar(text("SELECT count(*) FROM registry_lookup")) == 0


def test_lookup_of_a_crashed_worker_resumes_after_its_lease(draft, time_machine):
    with pytest.raises(MemoryError):
        run_checks(draft.id, ScriptedPartner({draft.bvn: MemoryError()}))
    time_machine.move_to(get_current_time() + LEASE_DURATION)

    run_checks(draft.id, ScriptedPartner())

    assert draft.verification == "match"


def test_unavailable_partner_stays_pending_for_two_retries_then_fails(draft, time_machine):
    partner = ScriptedPartner({draft.bvn: PartnerUnavailableError()})
    retries = []

    while retry_delay := run_checks(draft.id, partner):
        retries.append((draft.verification, retry_delay.seconds))
        time_machine.move_to(get_current_time() + retry_delay)

    assert retries == [("pending", 2), ("pending", 4)]
    assert get_check(draft, "bvn") == ("error", ["partner_unavailable"])


def test_next_upsert_retries_a_failed_check(draft):
    run_checks(draft.id, None)

    run_checks(update_package(draft).id, ScriptedPartner())

    assert draft.verification == "match"


@pytest.mark.parametrize(("minutes_later", "expected_mail_count"), [(59, 1), (61, 2)])
def test_operations_is_mailed_at_most_once_an_hour(
    draft, enqueued_tasks, time_machine, minutes_later, expected_mail_count
):
    error = PartnerIntegrationError("the account with the partner has no balance")
    partner = ScriptedPartner({draft.bvn: error, draft.nin: error})
    run_checks(draft.id, partner)
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes_later))

    run_checks(update_package(draft).id, partner)

    assert sum("no balance" in args[-1] for _, args in enqueued_tasks) == expected_mail_count


def test_timeline_records_a_result_once(draft):
    run_checks(draft.id, ScriptedPartner())

    run_checks(update_package(draft, full_name="Kingsley Obi").id, ScriptedPartner())

    assert [(event.kind, event.verification) for event in draft.events] == [("verified", "match")]


def test_result_on_a_draft_notifies_only_its_agent(agent, draft, notified_rooms):
    run_checks(draft.id, ScriptedPartner())

    assert notified_rooms == [f"account:{agent.id}"]
