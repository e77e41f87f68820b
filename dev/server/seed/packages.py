"""Packages in every state."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from fake_partner import OUTCOMES
from seed.fieldwork import Fieldwork
from seed.photos import draw_package_photos, draw_signature_photo
from seed.timeline import commit_at, get_time_ago, get_time_of_day
from tabbas.accounts.models import Account
from tabbas.clock import get_current_date, get_day_start, get_month_start
from tabbas.packages.models import PackageState
from tabbas.reviews.decisions import decide_package
from tabbas.reviews.schemas import PackageDecision
from tabbas.reviews.service import open_package

DECISIONS = {
    PackageState.APPROVED: {"decision": "approved"},
    PackageState.REJECTED: {
        "decision": "rejected",
        "reason": "The person in the photo is not the card holder.",
    },
    PackageState.RETURNED: {
        "decision": "returned",
        "reason": "NIN blurred",
        "reasonCode": "document_unreadable",
        "steps": ["documents"],
    },
}
ABANDONED_DECISION = {"decision": "rejected", "reason": "Not fixed in time"}


@dataclass(frozen=True)
class PackagePlan:
    state: PackageState
    checked_in_at: datetime
    flag_reason: str | None = None
    # A key of dev/partnerNumbers.json.
    nin_outcome: str | None = None
    # The reviewer rejects the returned package three days later.
    is_abandoned: bool = False


def plan_approvals(approvals_per_day: float) -> list[PackagePlan]:
    """Spread approvals unevenly over the mornings of this month, up to yesterday."""
    elapsed_days = get_current_date().day - 1
    return [
        PackagePlan(
            PackageState.APPROVED,
            get_time_of_day(-1 - int(index / approvals_per_day), 8 + index % 3 * 1.3),
        )
        for index in range(max(1, int(elapsed_days * approvals_per_day)))
    ]


def plan_main_agent_packages() -> list[PackagePlan]:
    return [
        PackagePlan(PackageState.DRAFT, get_time_ago(0.6)),
        PackagePlan(PackageState.RETURNED, get_time_ago(7)),
        PackagePlan(PackageState.SUBMITTED, get_time_ago(1.7)),
        PackagePlan(PackageState.SUBMITTED, get_time_ago(3)),
        PackagePlan(PackageState.IN_REVIEW, get_time_ago(5)),
        PackagePlan(PackageState.DRAFT, get_time_ago(6.2 * 24)),
        PackagePlan(PackageState.REJECTED, get_time_of_day(-3, 15), nin_outcome="nameMismatch"),
        *plan_approvals(1.1),
    ]


def plan_first_month_packages() -> list[PackagePlan]:
    """The main agent started on the 20th of last month."""
    first_check_in_at = get_day_start(get_month_start(get_current_date(), -1)) + timedelta(
        days=19, hours=10
    )
    return [
        PackagePlan(PackageState.RETURNED, first_check_in_at, is_abandoned=True),
        *(
            PackagePlan(PackageState.APPROVED, first_check_in_at + timedelta(days=day_offset))
            for day_offset in (1, 2, 4, 7, 8)
        ),
    ]


def plan_other_agent_packages(agent_index: int) -> list[PackagePlan]:
    flag_reason = "Provider has moved" if agent_index == 1 else None
    return [
        PackagePlan(
            PackageState.SUBMITTED,
            get_time_ago(10 - agent_index),
            flag_reason,
            nin_outcome="dobMismatch" if agent_index == 2 else None,
        ),
        PackagePlan(PackageState.SUBMITTED, get_time_ago(1 + agent_index)),
        *plan_approvals(0.55 if agent_index == 1 else 0.3),
    ]


def seed_package(fieldwork: Fieldwork, reviewer: Account, plan: PackagePlan) -> None:
    business = next(fieldwork.businesses)
    if plan.nin_outcome:
        business = replace(business, nin=OUTCOMES[plan.nin_outcome]["nin"])
    provider = fieldwork.add_provider(
        business, plan.checked_in_at - timedelta(minutes=5), is_started=True
    )
    visit = fieldwork.record_visit(provider, plan.checked_in_at, plan.flag_reason)
    is_submission = plan.state != PackageState.DRAFT
    if is_submission:
        photos = draw_package_photos(
            business, fieldwork.random, plan.state == PackageState.RETURNED
        )
    else:
        photos = [draw_signature_photo(business)]
    package = fieldwork.send_package(business, visit, photos, is_submission)

    if plan.state not in (PackageState.DRAFT, PackageState.SUBMITTED):
        with commit_at(visit.at + timedelta(hours=4)):
            open_package(reviewer, package.id)
    if plan.state in DECISIONS:
        with commit_at(visit.at + timedelta(hours=4, minutes=7)):
            decide_package(
                reviewer, package.id, PackageDecision.model_validate(DECISIONS[plan.state])
            )
    if plan.is_abandoned:
        with commit_at(visit.at + timedelta(days=3)):
            decide_package(reviewer, package.id, PackageDecision.model_validate(ABANDONED_DECISION))
