import socket

import pytest
from pydantic import SecretStr
from sqlalchemy import event, text

from tabbas.extensions import db


@pytest.fixture
def closed_port():
    """A port that this test has bound without listening, so that connections are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def database_outage(closed_port):
    def redirect_connection(_dialect, _record, _arguments, parameters):
        return db.engine.dialect.connect(**parameters | {"host": "127.0.0.1", "port": closed_port})

    db.session.close()
    db.engine.dispose()
    event.listen(db.engine, "do_connect", redirect_connection)
    yield
    event.remove(db.engine, "do_connect", redirect_connection)


@pytest.fixture
def redis_outage(closed_port, monkeypatch, settings):
    monkeypatch.setattr(settings, "redis_url", SecretStr(f"redis://127.0.0.1:{closed_port}"))


def test_the_server_is_ready_when_every_service_is_available(anonymous_client):
    assert anonymous_client.get("/health/ready").json == {"status": "ok"}


def test_the_server_is_live_without_the_database(anonymous_client, database_outage):
    assert anonymous_client.get("/health/live").status_code == 200


def test_the_server_is_not_ready_without_the_database(anonymous_client, database_outage):
    assert anonymous_client.get("/health/ready").status_code == 503


def test_the_server_is_not_ready_without_the_media_directory(
    anonymous_client, monkeypatch, settings, tmp_path
):
    monkeypatch.setattr(settings, "media_directory", tmp_path / "unmounted")

    assert anonymous_client.get("/health/ready").status_code == 503


def test_the_server_is_degraded_without_redis(anonymous_client, redis_outage):
    response = anonymous_client.get("/health/ready")

    assert (response.status_code, response.json["status"]) == (200, "degraded")


def test_a_request_answers_503_without_the_database(agent_client, database_outage):
    response = agent_client.get("/sync/pull")

    assert (response.status_code, response.json["code"]) == (503, "unavailable")


def test_a_request_succeeds_after_the_database_closed_its_connections(agent_client):
    with db.engine.connect() as pooled_connection, db.engine.connect() as other_connection:
        backend_pid = pooled_connection.scalar(text("SELECT pg_backend_pid()"))
        pooled_connection.close()
        other_connection.execute(
            text("SELECT pg_terminate_backend(:pid, 5000)"), {"pid": backend_pid}
        )

    responses = [agent_client.get("/categories") for _ in range(db.engine.pool.size())]

    assert {response.status_code for response in responses} == {200}


def test_a_command_names_the_unavailable_database_in_one_line(app, database_outage):
    result = app.test_cli_runner().invoke(args="sync rotate-epoch")

    assert result.output.splitlines() == [
        "Error: Cannot connect to PostgreSQL. Start it, or correct DATABASE_URL."
    ]


def test_the_check_command_names_unavailable_redis(app, redis_outage):
    result = app.test_cli_runner().invoke(args="health check")

    assert result.exit_code == 1
    assert result.output == "Cannot connect to Redis. Start it, or correct REDIS_URL.\n"
