"""What a reviewer should look at. No signal decides a package."""

from collections.abc import Iterator

from tabbas.extensions import db
from tabbas.packages.models import Package
from tabbas.providers.models import Provider
from tabbas.reviews.duplicate_signals import list_duplicate_signals
from tabbas.reviews.signal_schemas import QualitySignal, RiskSignal, TimingSignal
from tabbas.reviews.visit_signals import (
    find_check_in_signals,
    find_impossible_travel,
    find_pin_move,
)
from tabbas.visits.models import Visit

MAX_CLOCK_SKEW_SECONDS = 5 * 60


def list_package_visits(package: Package) -> list[Visit]:
    """Return the onboarding visit, then the visit of the resubmission if that is another."""
    visit_ids = dict.fromkeys([package.onboarding_visit_id, package.visit_id])
    return [db.session.get_one(Visit, visit_id) for visit_id in visit_ids if visit_id]


def find_clock_skew(package: Package) -> TimingSignal | None:
    seconds = package.clock_skew_seconds
    if abs(seconds) <= MAX_CLOCK_SKEW_SECONDS:
        return None
    return TimingSignal(kind="clock_ahead" if seconds > 0 else "clock_behind", seconds=abs(seconds))


def find_quality_signals(package: Package) -> Iterator[QualitySignal]:
    defects = dict.fromkeys((media.kind, media.quality_defect) for media in package.media)
    for media_kind, defect in defects:
        if defect:
            yield QualitySignal(kind="quality_overridden", media_kind=media_kind, defect=defect)


def list_risk_signals(package: Package) -> list[RiskSignal]:
    provider = db.session.get_one(Provider, package.provider_id)
    signals: list[RiskSignal | None] = [*list_duplicate_signals(package, provider)]
    visits = list_package_visits(package)
    for visit in visits:
        signals += [*find_check_in_signals(visit), find_impossible_travel(visit)]
    signals += [find_pin_move(visits, provider), find_clock_skew(package)]
    signals += find_quality_signals(package)
    return [signal for signal in signals if signal]
