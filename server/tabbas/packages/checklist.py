"""The submission checklist. The app applies the same rules before it enables Submit."""

from datetime import datetime, timedelta

from tabbas.clock import compute_age, get_lagos_date
from tabbas.media.models import IDENTITY_DOCUMENT_KINDS, MediaKind, MediaSource
from tabbas.packages.schemas import PackageUpsert
from tabbas.visits.models import Visit

MIN_AGE_YEARS = 18
MAX_VISIT_AGE = timedelta(days=7)
MAX_PORTFOLIO_COUNT = 20


def is_visit_valid(visit: Visit | None, queued_at: datetime) -> bool:
    if visit is None or queued_at - visit.at > MAX_VISIT_AGE:
        return False
    return not visit.flagged or bool(visit.flag_reason)


def has_signature(upsert: PackageUpsert) -> bool:
    return any(
        item.id == upsert.signature_media_id and item.kind == MediaKind.SIGNATURE
        for item in upsert.media
    )


def list_incomplete_steps(
    upsert: PackageUpsert, visit: Visit | None, provider_phone: str | None, queued_at: datetime
) -> list[str]:
    """Evaluate the rules at queued_at, the time of the Submit tap, and not at arrival."""
    profile_sources = [item.source for item in upsert.media if item.kind == MediaKind.PROFILE]
    captions = [item.caption for item in upsert.media if item.kind == MediaKind.PORTFOLIO]
    results = {
        "visit": is_visit_valid(visit, queued_at),
        "phone": provider_phone is not None,
        "identity": compute_age(upsert.dob, get_lagos_date(queued_at)) >= MIN_AGE_YEARS,
        "documents": any(item.kind in IDENTITY_DOCUMENT_KINDS for item in upsert.media),
        "profile": profile_sources == [MediaSource.CAMERA],
        "categories": len(upsert.category_ids) > 0,
        "portfolio": 1 <= len(captions) <= MAX_PORTFOLIO_COUNT and all(captions),
        "consent": has_signature(upsert),
    }
    return [step for step, is_complete in results.items() if not is_complete]
