from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tabbas import connection_pool
from tabbas.connection_pool import FairQueuePool


def create_pool(timeout=5):
    return FairQueuePool(Mock, pool_size=1, max_overflow=0, timeout=timeout)


def test_waiting_caller_gets_a_returned_connection_before_a_new_caller():
    pool = create_pool()
    served_callers = []

    def use_connection(caller):
        connection = pool.connect()
        served_callers.append(caller)
        connection.close()

    first_connection = pool.connect()
    with ThreadPoolExecutor() as executor:
        future = executor.submit(use_connection, "waiting")
        while not (future.done() or pool.checkout_lock.locked()):
            pass
        first_connection.close()
        use_connection("new")

    assert served_callers == ["waiting", "new"]


def test_caller_times_out_behind_another_waiting_caller(monkeypatch):
    monkeypatch.setattr(connection_pool, "QUEUE_TIMEOUT_SECONDS", 0)
    pool = create_pool()

    with pool.checkout_lock, pytest.raises(PoolTimeoutError):
        pool.connect()


def test_pool_serves_the_next_caller_after_a_timeout():
    pool = create_pool(timeout=0)
    first_connection = pool.connect()
    with pytest.raises(PoolTimeoutError):
        pool.connect()
    first_connection.close()

    assert pool.connect().is_valid
