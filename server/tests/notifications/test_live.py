from tabbas.notifications.live import REVIEWERS_ROOM, notify_reviewers
from tabbas.transactions import commit_transaction


def test_transaction_notifies_a_room_once(notified_rooms):
    notify_reviewers()
    notify_reviewers()

    commit_transaction()

    assert notified_rooms == [REVIEWERS_ROOM]
