import pytest
from sqlalchemy import select

from tabbas.audit.models import AuditEvent
from tabbas.extensions import db
from tabbas.issues.models import Issue
from tabbas.providers.service import get_provider
from tests.factories import create_package, create_provider
from tests.providers.edits import edit_provider
from tests.review_factories import review_package


@pytest.fixture
def onboarded_provider(agent, reviewer):
    return get_provider(review_package(reviewer, create_package(agent), "approved").provider_id)


def list_issues():
    return db.session.scalars(select(Issue)).all()


def test_edit_after_approval_is_applied(agent, onboarded_provider):
    edit_provider(agent, onboarded_provider, phone="+2348031111111")

    assert onboarded_provider.phone == "+2348031111111"


def test_edit_after_approval_opens_an_issue_for_the_provider(agent, onboarded_provider):
    edit_provider(agent, onboarded_provider, phone="+2348031111111")

    [issue] = list_issues()
    assert (issue.state, issue.agent_id, issue.provider_id) == (
        "open",
        agent.id,
        onboarded_provider.id,
    )


@pytest.mark.parametrize(
    ("changes", "expected_line"),
    [
        ({"businessName": "Queens Cut"}, "Business name: was Kings Cut Barbers, now Queens Cut"),
        ({"contactName": "Bisi Ade"}, "Contact name: was Kingsley Obi, now Bisi Ade"),
        ({"phone": "+2348031111111"}, "Phone: was +2348030000142, now +2348031111111"),
        ({"address": "2 Queens Street"}, "Address: was empty, now 2 Queens Street"),
        ({"lat": 6.5123}, "Pin: was 6.50950, 3.37920, now 6.51230, 3.37920"),
    ],
)
def test_issue_states_the_previous_and_current_value(
    agent, onboarded_provider, changes, expected_line
):
    edit_provider(agent, onboarded_provider, **changes)

    [issue] = list_issues()
    assert issue.text.splitlines()[1:] == [expected_line]


def test_edit_after_approval_is_audited_without_its_values(agent, onboarded_provider):
    edit_provider(agent, onboarded_provider, phone="+2348031111111", lng=3.38)

    event = db.session.scalars(select(AuditEvent).filter_by(subject_id=onboarded_provider.id)).one()
    assert (event.action, event.actor_id, event.details) == (
        "provider.edited_after_approval",
        agent.id,
        {"fields": "phone,pin"},
    )


def test_unchanged_value_opens_no_issue(agent, onboarded_provider):
    edit_provider(agent, onboarded_provider, phone=onboarded_provider.phone)

    assert list_issues() == []


def test_edit_before_approval_opens_no_issue(agent):
    edit_provider(agent, create_provider(agent), phone="+2348031111111")

    assert list_issues() == []
