"""A database connection pool that serves waiting requests in order of arrival."""

import threading
from typing import Any

from sqlalchemy import PoolProxiedConnection, QueuePool
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

# Their sum is below the app's 20 s request timeout, so that it receives the 503.
QUEUE_TIMEOUT_SECONDS = 13
CHECKOUT_TIMEOUT_SECONDS = 5


class FairQueuePool(QueuePool):
    """Lets one caller at a time wait for a connection.

    QueuePool gives a returned connection to a caller that has just arrived, and moves the caller
    that it woke to the end of the queue. Under load, some requests then time out.
    """

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # Under gevent, a waiter keeps its position in this lock's queue.
        self.checkout_lock = threading.Lock()

    def connect(self) -> PoolProxiedConnection:
        if not self.checkout_lock.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
            raise PoolTimeoutError(f"no database connection within {QUEUE_TIMEOUT_SECONDS} s")
        try:
            return super().connect()
        finally:
            self.checkout_lock.release()
