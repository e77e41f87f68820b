"""Move packages through review with the services that the API uses."""

from tabbas.reviews.decisions import decide_package
from tabbas.reviews.schemas import PackageDecision
from tabbas.reviews.service import open_package
from tests.factories import commit_row, upload_package_media


def start_review(reviewer, package):
    """Upload the package's photos and open it."""
    return commit_row(open_package(reviewer, upload_package_media(package).id))


def review_package(reviewer, package, decision, reason="NIN blurred", **fields):
    """Upload the package's photos, open it and decide it."""
    request = PackageDecision(decision=decision, reason=reason, **fields)
    return commit_row(decide_package(reviewer, start_review(reviewer, package).id, request))
