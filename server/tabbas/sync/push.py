"""Applies a batch of queue items, each at most once."""

from datetime import timedelta

from psycopg.errors import DeadlockDetected, UniqueViolation
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import DBAPIError

from tabbas.accounts.models import Account
from tabbas.clock import get_current_time
from tabbas.errors import ApiError, ErasedError, StaleVersionError, UnavailableError
from tabbas.extensions import db
from tabbas.packages.models import Package
from tabbas.providers.models import Provider
from tabbas.sync.epoch import get_epoch
from tabbas.sync.handlers import apply_delete, apply_upsert, load_current_copy
from tabbas.sync.models import PushReceipt, PushStatus
from tabbas.sync.schemas import (
    ChangeSet,
    PushEntity,
    PushItem,
    PushRequest,
    PushResponse,
    PushResult,
)
from tabbas.transactions import commit_transaction, open_savepoint, rollback_transaction

MAX_TRANSACTION_ATTEMPTS = 3


def commit_push(agent: Account, request: PushRequest) -> PushResponse:
    """Apply and commit the batch, retrying after a deadlock or a concurrent insert of one id."""
    epoch = get_epoch()
    if request.epoch not in (None, epoch):
        return PushResponse(epoch=epoch, results=[])
    clock_skew = request.device_time - get_current_time()
    for _ in range(MAX_TRANSACTION_ATTEMPTS):
        try:
            lock_existing_rows(request.items)
            results = [apply_item_once(agent, item, clock_skew) for item in request.items]
            commit_transaction()
            return PushResponse(epoch=epoch, results=results)
        except DBAPIError as error:
            if not isinstance(error.orig, DeadlockDetected | UniqueViolation):
                raise
            rollback_transaction()
    raise UnavailableError(f"push conflicted with other writes {MAX_TRANSACTION_ATTEMPTS} times")


def lock_existing_rows(items: list[PushItem]) -> None:
    """Lock the rows that other accounts also write: packages, then providers, in id order."""
    package_ids = [item.entity_id for item in items if item.entity == PushEntity.PACKAGE]
    provider_ids = [item.entity_id for item in items if item.entity == PushEntity.PROVIDER]
    for model, row_ids in ((Package, package_ids), (Provider, provider_ids)):
        if row_ids:
            statement = select(model.id).where(model.id.in_(row_ids)).order_by(model.id)
            db.session.execute(statement.with_for_update(key_share=True))


def apply_item_once(agent: Account, item: PushItem, clock_skew: timedelta) -> PushResult:
    operation = f"{item.op} {item.entity} {item.entity_id}"
    key = {"agent_id": agent.id, "item_id": item.id, "operation": operation}
    # A concurrent replay blocks on this insert until the first request has committed.
    receipt = db.session.scalar(
        insert(PushReceipt)
        .values(**key, status=PushStatus.APPLIED)
        .on_conflict_do_nothing()
        .returning(PushReceipt)
    )
    saved_row = None
    if receipt is None:
        receipt = db.session.get_one(PushReceipt, key)
    else:
        try:
            with open_savepoint():
                if item.op == "delete":
                    apply_delete(agent, item)
                else:
                    saved_row = apply_upsert(agent, item, clock_skew)
        except ApiError as error:
            receipt.status = get_failure_status(error)
            receipt.error = error.build_body().model_dump(mode="json")
    is_authorized = receipt.status == PushStatus.STALE or (
        receipt.status == PushStatus.APPLIED and item.op == "upsert"
    )
    current = load_current_copy(item, saved_row) if is_authorized else ChangeSet()
    return PushResult(id=item.id, status=receipt.status, error=receipt.error, current=current)


def get_failure_status(error: ApiError) -> PushStatus:
    if isinstance(error, StaleVersionError):
        return PushStatus.STALE
    if isinstance(error, ErasedError):
        return PushStatus.ERASED
    return PushStatus.REFUSED
