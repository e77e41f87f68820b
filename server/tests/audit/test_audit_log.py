from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError

from tabbas.audit.models import AuditEvent
from tabbas.audit.service import record_audit_event
from tabbas.extensions import db
from tests.accounts.requests import post_login
from tests.commands import run_command
from tests.factories import create_agent


def commit_event(action, actor_id=None, subject_id=None):
    record_audit_event(action, actor_id, subject_id)
    db.session.commit()


def list_actions(*options):
    lines = run_command("audit", "list", *options).output.splitlines()
    return [line.split()[1] for line in lines[1:]]


@pytest.mark.parametrize("statement", [update(AuditEvent).values(action="x"), delete(AuditEvent)])
def test_database_refuses_to_change_an_event(statement):
    commit_event("package.approved")

    with pytest.raises(DBAPIError, match="audit_event is append-only"):
        db.session.execute(statement)


def test_sign_in_attempts_are_listed_newest_first(anonymous_client):
    password = uuid4().hex
    agent = create_agent(password=password)

    post_login(anonymous_client, agent.agent_code, "incorrect")
    post_login(anonymous_client, agent.agent_code, password)

    assert list_actions() == ["account.signed_in", "account.password_refused"]


def test_list_filters_by_action_prefix():
    commit_event("package.approved")
    commit_event("provider.erased")

    assert list_actions("--action", "package") == ["package.approved"]


def test_list_filters_by_the_agent_code_of_the_actor(reviewer):
    commit_event("package.approved", actor_id=reviewer.id)
    commit_event("provider.erased")

    assert list_actions("--actor", reviewer.agent_code.lower()) == ["package.approved"]


def test_list_filters_by_subject(agent):
    commit_event("provider.erased", subject_id=uuid4())

    assert list_actions("--subject", agent.id) == ["agent.assigned"]


def test_list_filters_by_days_in_lagos():
    for action, instant in [
        ("before", "2027-01-18T22:59:00Z"),
        ("first", "2027-01-18T23:00:00Z"),
        ("last", "2027-01-19T22:59:00Z"),
        ("after", "2027-01-19T23:00:00Z"),
    ]:
        with time_machine.travel(instant):
            commit_event(action)

    assert list_actions("--since", "2027-01-19", "--until", "2027-01-19") == ["last", "first"]
