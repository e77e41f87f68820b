from datetime import UTC, datetime
from uuid import uuid4

import pytest
from celery import Task
from flask.testing import FlaskClient
from hypothesis import settings as hypothesis_settings
from pydantic import SecretStr
from sqlalchemy import text

from dev_database import connect_to_cluster, create_database, drop_database, migrate_database
from dev_environment import generate_temporary_database_url, load_dev_settings
from tabbas.accounts.sessions import start_session
from tabbas.app import create_app
from tabbas.extensions import db, socketio
from tests.factories import create_agent, create_reviewer, create_territory
from tests.privacy_factories import create_provider_records

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")

CLOCK_START = datetime(2027, 1, 9, 10, tzinfo=UTC)
MIGRATED_DATA_TABLES = {"category", "sync_epoch"}


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as in production."""

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    return load_dev_settings().model_copy(
        update={
            "database_url": SecretStr(generate_temporary_database_url()),
            "media_directory": tmp_path_factory.mktemp("media"),
            "partner_base_url": None,
            "mail_server": None,
        }
    )


@pytest.fixture(scope="session")
def app(settings):
    create_database(settings)
    with connect_to_cluster(settings) as connection:
        database_name = settings.sqlalchemy_url.database
        connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
    app = create_app(settings)
    app.test_client_class = IsolatedClient
    migrate_database(app)
    yield app
    drop_database(settings)


def delete_test_rows():
    """Empty the tables in one round trip. TRUNCATE would wait for the disk."""
    table_names = [table.name for table in reversed(db.metadata.sorted_tables)]
    statements = [
        "ALTER TABLE audit_event DISABLE TRIGGER refuse_audit_change",
        *(f"DELETE FROM {name}" for name in table_names if name not in MIGRATED_DATA_TABLES),
        "ALTER TABLE audit_event ENABLE TRIGGER refuse_audit_change",
    ]
    db.session.execute(text("; ".join(statements)))
    db.session.commit()


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield
        db.session.rollback()
        delete_test_rows()


@pytest.fixture(autouse=True)
def clock(time_machine):
    """A fixed start keeps results independent of the time of day and the day of the month."""
    time_machine.move_to(CLOCK_START, tick=True)


@pytest.fixture(autouse=True)
def enqueued_tasks(monkeypatch):
    """The (task, args) pairs that would have been sent to the broker."""
    calls = []
    monkeypatch.setattr(
        Task, "apply_async", lambda task, args=(), *_, **__: calls.append((task, args))
    )
    return calls


@pytest.fixture
def notified_rooms(monkeypatch):
    rooms = []
    monkeypatch.setattr(socketio, "emit", lambda _event, to: rooms.append(to))
    return rooms


@pytest.fixture
def territory():
    return create_territory()


@pytest.fixture
def password():
    return uuid4().hex


@pytest.fixture
def agent(territory, password):
    return create_agent(territory, password=password)


@pytest.fixture
def reviewer():
    return create_reviewer()


@pytest.fixture
def records(agent):
    return create_provider_records(agent)


@pytest.fixture
def create_client(app):
    def create_signed_in_client(account):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {start_session(account).access_token}"
        db.session.commit()
        return client

    return create_signed_in_client


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def agent_client(create_client, agent):
    return create_client(agent)


@pytest.fixture
def reviewer_client(create_client, reviewer):
    return create_client(reviewer)
