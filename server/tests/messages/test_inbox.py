import pytest

from tests.factories import commit_row, create_agent, create_territory
from tests.operations_factories import create_message, pull_rows
from tests.payloads import build_push_item, push_items


def put_read_position(client, agent, read_sequence):
    client.put(f"/threads/{agent.id}/read-position", json={"readSequence": read_sequence})


def get_unread_count(client):
    return client.get("/threads/unread-count").json["count"]


def list_agent_names(client, url):
    return [item["agentName"] for item in client.get(url).json["items"]]


def test_unread_thread_comes_before_a_more_recent_read_one(reviewer, reviewer_client):
    create_message(create_agent(display_name="Unread"))
    create_message(create_agent(display_name="Answered"), sender=reviewer)

    assert list_agent_names(reviewer_client, "/threads") == ["Unread", "Answered"]


def test_thread_summary_has_the_latest_message(agent, reviewer_client):
    create_message(agent, "Earlier")
    create_message(agent, "Later")

    [thread] = reviewer_client.get("/threads").json["items"]

    assert thread["latestMessage"]["body"] == "Later"


def test_thread_summary_counts_the_unread_messages(agent, reviewer_client):
    create_message(agent)
    create_message(agent)

    [thread] = reviewer_client.get("/threads").json["items"]

    assert thread["unreadCount"] == 2


def test_inbox_omits_an_agent_without_messages(reviewer_client):
    create_agent()

    assert list_agent_names(reviewer_client, "/threads") == []


def test_thread_can_be_started_with_any_active_agent(reviewer_client):
    create_agent(display_name="Unassigned")
    deactivated_agent = create_agent(display_name="Deactivated")
    deactivated_agent.is_active = False
    commit_row(deactivated_agent)

    assert list_agent_names(reviewer_client, "/threads/agents") == ["Unassigned"]


@pytest.mark.parametrize("text", ["DANLADI hauwa", "ag-77", "ikeja"])
def test_recipient_is_found_by_name_code_or_territory(reviewer_client, text):
    create_agent(create_territory("Ìkẹjà"), "Hauwa Ɗanladi").agent_code = "AG-77"
    create_agent(display_name="Other")

    assert list_agent_names(reviewer_client, f"/threads/agents?text={text}") == ["Hauwa Ɗanladi"]


def test_recipients_are_paged_by_name(reviewer_client):
    for name in ("Chidi", "Ada", "Bola"):
        create_agent(display_name=name)

    assert list_agent_names(reviewer_client, "/threads/agents?offset=1&limit=1") == ["Bola"]


def test_unread_count_sums_agents_messages_only(agent, reviewer, reviewer_client):
    create_message(agent)
    create_message(create_agent())
    create_message(agent, sender=reviewer)

    assert get_unread_count(reviewer_client) == 2


def test_messages_after_the_read_position_stay_unread(agent, reviewer_client):
    read_message = create_message(agent)
    create_message(agent)

    put_read_position(reviewer_client, agent, read_message.sequence)

    assert get_unread_count(reviewer_client) == 1


def test_read_position_never_decreases(agent, reviewer_client):
    put_read_position(reviewer_client, agent, create_message(agent).sequence)

    put_read_position(reviewer_client, agent, 0)

    assert get_unread_count(reviewer_client) == 0


def test_read_position_cannot_cover_future_messages(agent, reviewer_client):
    put_read_position(reviewer_client, agent, 2**40)

    create_message(agent)

    assert get_unread_count(reviewer_client) == 1


def test_agent_read_position_returns_in_a_pull(agent, agent_client, reviewer):
    sequence = create_message(agent, sender=reviewer).sequence

    push_items(agent_client, build_push_item("thread", {"readSequence": sequence}, agent.id))

    assert pull_rows(agent_client, "threads") == [{"agentReadSequence": sequence}]
