"""Socket.IO events. They carry no data: a device responds by pulling or refetching."""

from dataclasses import dataclass
from uuid import UUID

from tabbas.extensions import socketio
from tabbas.transactions import get_pending_callbacks, run_after_commit

REVIEWERS_ROOM = "reviewers"


@dataclass(frozen=True)
class RoomNotification:
    room: str

    def __call__(self) -> None:
        socketio.emit("changed", to=self.room)


def get_account_room(account_id: UUID) -> str:
    return f"account:{account_id}"


def notify_room(room: str) -> None:
    """Emit one event after the commit, however many changes the transaction holds."""
    notification = RoomNotification(room)
    if notification not in get_pending_callbacks():
        run_after_commit(notification)


def notify_account(account_id: UUID) -> None:
    notify_room(get_account_room(account_id))


def notify_reviewers() -> None:
    notify_room(REVIEWERS_ROOM)
