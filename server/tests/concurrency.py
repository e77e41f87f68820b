"""Runs a request in another thread while the test's own transaction holds its locks."""

from concurrent.futures import ThreadPoolExecutor

from flask.testing import FlaskClient
from sqlalchemy import text

from tabbas.extensions import db
from tabbas.transactions import commit_transaction

IS_BLOCKING = text("""
    SELECT EXISTS (
      SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
    )
""")


def commit_during_request(client, send_request):
    """Commit once send_request(client) has finished or is waiting for this transaction."""
    concurrent_client = FlaskClient(client.application)
    concurrent_client.environ_base = client.environ_base
    db.session.flush()
    with ThreadPoolExecutor() as executor:
        future = executor.submit(send_request, concurrent_client)
        while not (future.done() or db.session.scalar(IS_BLOCKING)):
            pass
        commit_transaction()
    db.session.expire_all()
    return future.result()
