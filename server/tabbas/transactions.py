"""Transaction boundaries, and side effects that run only after a commit."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from tabbas.extensions import db

logger = logging.getLogger(__name__)

Callback = Callable[[], object]

# Values of with_for_update. FOR NO KEY UPDATE does not block the insert of a child row.
FOR_NO_KEY_UPDATE = {"key_share": True}
FOR_KEY_SHARE = {"read": True, "key_share": True}


def get_pending_callbacks() -> list[Callback]:
    callbacks: list[Callback] = db.session.info.setdefault("after_commit_callbacks", [])
    return callbacks


def run_after_commit(callback: Callback) -> None:
    get_pending_callbacks().append(callback)


def commit_transaction() -> None:
    """Commit, then run the callbacks. Routes, tasks and commands call this; services do not."""
    db.session.commit()
    for callback in db.session.info.pop("after_commit_callbacks", []):
        try:
            callback()
        except Exception:
            # The data is committed, so an unreachable Redis must not fail the request.
            logger.exception("after-commit callback failed")


def rollback_transaction() -> None:
    db.session.rollback()
    get_pending_callbacks().clear()


@contextmanager
def open_savepoint() -> Iterator[None]:
    """On an exception, discard the block's writes and the callbacks that it registered."""
    callback_count = len(get_pending_callbacks())
    try:
        with db.session.begin_nested():
            yield
    except Exception:
        del get_pending_callbacks()[callback_count:]
        raise
