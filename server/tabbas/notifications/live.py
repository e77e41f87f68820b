"""Socket.IO events. They carry no data: a device responds by pulling or refetching."""

from uuid import UUID

from tabbas.extensions import socketio
from tabbas.transactions import run_after_commit

REVIEWERS_ROOM = "reviewers"


def get_account_room(account_id: UUID) -> str:
    return f"account:{account_id}"


def notify_room(room: str) -> None:
    run_after_commit(lambda: socketio.emit("changed", to=room))


def notify_account(account_id: UUID) -> None:
    notify_room(get_account_room(account_id))


def notify_reviewers() -> None:
    notify_room(REVIEWERS_ROOM)
