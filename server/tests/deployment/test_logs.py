import json
import logging
from io import StringIO
from uuid import uuid4

import pytest
from celery import shared_task
from sqlalchemy import text

from tabbas.extensions import db
from tabbas.logs import JsonFormatter

FULL_NAME = "Kingsley Chidi Obi"


@pytest.fixture
def log_output(caplog):
    caplog.set_level(logging.INFO)
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(JsonFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def parse_entries(log_output):
    return [json.loads(line) for line in log_output.getvalue().splitlines()]


def raise_database_error(**_arguments):
    """Run a statement whose error message quotes FULL_NAME."""
    db.session.execute(text("SELECT CAST(CAST(:name AS text) AS integer)"), {"name": FULL_NAME})


@pytest.fixture
def failed_response(anonymous_client, log_output, monkeypatch):
    monkeypatch.setattr("tabbas.health.routes.probe_database", raise_database_error)
    return anonymous_client.get("/health/ready")


def test_a_request_is_logged_by_its_route_without_ids_or_query(agent_client, log_output):
    media_id = uuid4()

    agent_client.get(f"/media/{media_id}?thumbnail=true")

    [entry] = parse_entries(log_output)
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/media/<key>", 404)
    assert str(media_id) not in log_output.getvalue()


def test_a_successful_response_has_no_request_id(anonymous_client):
    assert "X-Request-Id" not in anonymous_client.get("/health/live").headers


def test_a_failed_response_names_its_log_entries(failed_response, log_output):
    request_ids = [entry["request_id"] for entry in parse_entries(log_output)]

    assert request_ids == [failed_response.headers["X-Request-Id"]] * 2


@pytest.mark.usefixtures("failed_response")
def test_a_database_error_is_logged_by_type_without_its_values(log_output):
    assert "psycopg.errors.InvalidTextRepresentation" in log_output.getvalue()
    assert FULL_NAME not in log_output.getvalue()


def test_a_failed_task_is_logged_without_the_exception_text(log_output):
    shared_task(raise_database_error).apply()

    assert "raised unexpected" in log_output.getvalue()
    assert FULL_NAME not in log_output.getvalue()


@pytest.mark.parametrize(
    ("message", "expected_message"),
    [
        ("BVN 22000004821 failed", "BVN [redacted] failed"),
        ("called +2348030000142", "called +[redacted]"),
        ("GET /packages?q=Kingsley failed", "GET /packages[redacted] failed"),
    ],
)
def test_a_message_is_redacted(log_output, message, expected_message):
    logging.getLogger(__name__).error(message)

    assert parse_entries(log_output)[0]["message"] == expected_message


@pytest.mark.parametrize(("trusted_proxy_count", "is_used"), [(0, False), (1, True)])
def test_only_a_trusted_proxy_sets_the_request_id(
    anonymous_client, log_output, monkeypatch, settings, trusted_proxy_count, is_used
):
    monkeypatch.setattr(settings, "trusted_proxy_count", trusted_proxy_count)

    anonymous_client.get("/health/live", headers={"X-Request-Id": "proxy-id-1"})

    assert (parse_entries(log_output)[0]["request_id"] == "proxy-id-1") == is_used
