from tabbas.accounts.authorization import allow_reviewers, get_current_account
from tabbas.api import create_blueprint
from tabbas.reviews.decisions import decide_package
from tabbas.reviews.details import read_package_review
from tabbas.reviews.presence import clear_presence, list_other_viewer_names, record_presence
from tabbas.reviews.queue import find_next_package
from tabbas.reviews.schemas import (
    NextPackageQuery,
    NextPackageResponse,
    PackageDecision,
    PackageReview,
    PackageStatus,
    PackageViewers,
)
from tabbas.reviews.service import lock_submitted_package, open_package, recheck_package
from tabbas.schemas import IdPath
from tabbas.transactions import commit_transaction

blueprint = create_blueprint("reviews")


@blueprint.get("/packages/<id>", responses={200: PackageReview})
@allow_reviewers
def get_package_review(path: IdPath) -> PackageReview:
    review = read_package_review(get_current_account(), path.id)
    commit_transaction()
    return review


@blueprint.post("/packages/<id>/open", responses={200: PackageStatus})
@allow_reviewers
def start_package_review(path: IdPath) -> PackageStatus:
    package = open_package(get_current_account(), path.id)
    commit_transaction()
    return PackageStatus.model_validate(package)


@blueprint.post("/packages/<id>/decision", responses={200: PackageStatus})
@allow_reviewers
def create_package_decision(path: IdPath, body: PackageDecision) -> PackageStatus:
    package = decide_package(get_current_account(), path.id, body)
    commit_transaction()
    return PackageStatus.model_validate(package)


@blueprint.post("/packages/<id>/recheck", responses={200: PackageStatus})
@allow_reviewers
def request_package_recheck(path: IdPath) -> PackageStatus:
    package = recheck_package(get_current_account(), path.id)
    commit_transaction()
    return PackageStatus.model_validate(package)


@blueprint.get("/packages/<id>/next", responses={200: NextPackageResponse})
@allow_reviewers
def get_next_package(path: IdPath, query: NextPackageQuery) -> NextPackageResponse:
    package = find_next_package(get_current_account(), path.id, query.territory_id)
    return NextPackageResponse(package=package)


@blueprint.put("/packages/<id>/presence", responses={200: PackageViewers})
@allow_reviewers
def update_review_presence(path: IdPath) -> PackageViewers:
    reviewer = get_current_account()
    record_presence(reviewer, lock_submitted_package(path.id).id)
    commit_transaction()
    return PackageViewers(names=list_other_viewer_names(reviewer, path.id))


@blueprint.delete("/packages/<id>/presence", responses={204: None})
@allow_reviewers
def delete_review_presence(path: IdPath) -> tuple[str, int]:
    clear_presence(get_current_account(), path.id)
    commit_transaction()
    return "", 204
