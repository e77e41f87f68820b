from datetime import timedelta

import pytest

from tabbas.clock import get_current_date, get_current_time
from tabbas.packages.check_runner import run_checks
from tabbas.packages.service import delete_package
from tabbas.providers.service import get_provider
from tabbas.verification.limits import MAX_DAILY_LOOKUP_COUNT
from tabbas.verification.models import LookupUsage
from tests.factories import commit_row, create_package, create_visit, upload_package_media
from tests.verification_support import (
    ScriptedPartner,
    create_consented_draft,
    get_check,
    submit_again,
    update_package,
)


def verify_bvn(package):
    run_checks(package.id, ScriptedPartner())
    return get_check(package, "bvn")


def set_daily_usage(agent, lookup_count):
    today = get_current_date()
    commit_row(LookupUsage(agent_id=agent.id, day=today, lookup_count=lookup_count))


@pytest.fixture
def draft_at_limit(agent):
    draft = upload_package_media(create_package(agent, queuedAt=None))
    for index in range(5):
        assert verify_bvn(update_package(draft, bvn=f"2200000100{index}")) == ("match", [])
    return draft


def test_sixth_bvn_of_a_package_is_not_looked_up(draft_at_limit):
    update_package(draft_at_limit, bvn="22000001009")

    assert verify_bvn(draft_at_limit) == ("error", ["package_limit_reached"])


def test_earlier_bvn_still_gives_its_result_at_the_limit(draft_at_limit):
    update_package(draft_at_limit, bvn="22000001000")

    assert verify_bvn(draft_at_limit) == ("match", [])


def test_submission_is_verified_beyond_the_package_limit(agent, draft_at_limit):
    visit = create_visit(agent, get_provider(draft_at_limit.provider_id))
    verify_bvn(update_package(draft_at_limit, bvn="22000001009"))

    assert verify_bvn(submit_again(draft_at_limit, visit_id=visit.id)) == ("match", [])


def test_lookups_of_a_deleted_draft_count_towards_the_daily_limit(agent):
    set_daily_usage(agent, MAX_DAILY_LOOKUP_COUNT - 2)
    draft = create_consented_draft(agent)
    verify_bvn(draft)
    delete_package(agent, draft.id)

    assert verify_bvn(create_consented_draft(agent)) == ("error", ["daily_limit_reached"])


def test_daily_limit_ends_with_the_day(agent, time_machine):
    set_daily_usage(agent, MAX_DAILY_LOOKUP_COUNT)
    time_machine.move_to(get_current_time() + timedelta(days=1))

    assert verify_bvn(create_consented_draft(agent)) == ("match", [])


def test_submission_is_verified_beyond_the_daily_limit(agent):
    set_daily_usage(agent, MAX_DAILY_LOOKUP_COUNT)

    assert verify_bvn(upload_package_media(create_package(agent))) == ("match", [])
