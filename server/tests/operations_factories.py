"""Issues and messages, created through the services that the API uses."""

from uuid import uuid4

from tabbas.clock import get_current_time
from tabbas.issues.schemas import IssueUpsert
from tabbas.issues.service import save_issue
from tabbas.messages.service import save_message
from tests.factories import commit_row

MIXED_TEXT = 'Ẹ káàárọ̀ 🙏🏾 <b>Ɗanjuma\'s</b> "shop" & 100%; --\nsecond line'


def build_issue_payload(**overrides):
    return {
        "providerId": None,
        "type": "access",
        "text": "The market gate is locked",
        "photo": None,
        "createdAt": get_current_time().isoformat(),
        **overrides,
    }


def create_issue(agent, **overrides):
    upsert = IssueUpsert.model_validate(build_issue_payload(**overrides))
    return commit_row(save_issue(agent, uuid4(), upsert))


def create_message(agent, body="Good morning", sender=None):
    return commit_row(save_message(agent, sender or agent, uuid4(), body))


def pull_rows(agent_client, table_name):
    return agent_client.get("/sync/pull").json["changes"].get(table_name, [])
