from uuid import uuid4

import pytest

from tabbas.notifications.live import get_account_room
from tests.factories import commit_row, create_agent
from tests.operations_factories import MIXED_TEXT, create_message, pull_rows
from tests.payloads import build_push_item, push_items


def post_message(client, agent, body="Please call me", message_id=None):
    return client.post(
        f"/threads/{agent.id}/messages", json={"id": str(message_id or uuid4()), "body": body}
    )


def list_bodies(client, agent, **query):
    page = client.get(f"/threads/{agent.id}/messages", query_string=query).json
    return [message["body"] for message in page["items"]]


def test_agent_text_reaches_the_reviewer_unchanged(agent, agent_client, reviewer_client):
    push_items(agent_client, build_push_item("message", {"body": MIXED_TEXT}))

    assert list_bodies(reviewer_client, agent) == [MIXED_TEXT]


def test_agent_pulls_a_reply_with_its_sender(agent, agent_client, reviewer, reviewer_client):
    post_message(reviewer_client, agent, MIXED_TEXT)

    [message] = pull_rows(agent_client, "messages")

    assert (message["senderName"], message["body"]) == (reviewer.display_name, MIXED_TEXT)


def test_reply_notifies_the_agent(agent, reviewer_client, notified_rooms):
    post_message(reviewer_client, agent)

    assert get_account_room(agent.id) in notified_rooms


def test_wrong_device_clock_does_not_reorder_the_thread(agent, agent_client, reviewer_client):
    post_message(reviewer_client, agent, "Question")

    item = build_push_item("message", {"body": "Answer"})
    push_items(agent_client, item, deviceTime="1970-01-01T00:00:00Z")

    assert list_bodies(reviewer_client, agent) == ["Answer", "Question"]


def test_retried_reply_is_stored_once(agent, reviewer_client):
    message_id = uuid4()
    post_message(reviewer_client, agent, "Hello", message_id)

    post_message(reviewer_client, agent, "Hello", message_id)

    assert list_bodies(reviewer_client, agent) == ["Hello"]


def test_message_id_of_another_thread_is_refused(agent, reviewer_client):
    other_message = create_message(create_agent())

    assert post_message(reviewer_client, agent, message_id=other_message.id).status_code == 403


def test_body_of_2000_emoji_is_accepted(agent, reviewer_client):
    assert post_message(reviewer_client, agent, "🙏" * 2000).status_code == 200


@pytest.mark.parametrize("body", [" ", "x" * 2001, "a\x00b"])
def test_invalid_body_is_refused_with_its_field(agent, reviewer_client, body):
    response = post_message(reviewer_client, agent, body)

    assert (response.status_code, response.json["fields"][0]["field"]) == (422, "body")


def test_deactivated_agent_cannot_be_messaged(agent, reviewer_client):
    agent.is_active = False
    commit_row(agent)

    assert post_message(reviewer_client, agent).json["code"] == "agent_inactive"


def test_reviewer_account_has_no_thread(reviewer, reviewer_client):
    assert post_message(reviewer_client, reviewer).status_code == 404


def test_new_message_does_not_shift_the_next_page(agent, reviewer_client):
    messages = [create_message(agent, body) for body in ("1", "2", "3")]
    create_message(agent, "4")

    bodies = list_bodies(reviewer_client, agent, beforeSequence=messages[2].sequence, limit=2)

    assert bodies == ["2", "1"]


@pytest.mark.parametrize(("limit", "expected"), [(1, True), (2, False)])
def test_page_reports_whether_older_messages_exist(agent, reviewer_client, limit, expected):
    create_message(agent)
    create_message(agent)

    page = reviewer_client.get(f"/threads/{agent.id}/messages?limit={limit}").json

    assert page["hasMore"] is expected
