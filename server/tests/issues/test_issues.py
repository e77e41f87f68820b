from uuid import uuid4

import pytest

from tabbas.notifications.live import REVIEWERS_ROOM, get_account_room
from tests.factories import commit_row, create_provider
from tests.operations_factories import MIXED_TEXT, build_issue_payload, create_issue, pull_rows
from tests.payloads import build_jpeg, build_media_identity, build_push_item, push_items


def list_issue_ids(client, **query):
    return [item["id"] for item in client.get("/issues", query_string=query).json["items"]]


def post_resolution(client, issue, note="The gate opens at 10:00"):
    return client.post(f"/issues/{issue.id}/resolution", json={"note": note})


def test_list_puts_open_issues_before_newer_resolved_ones(agent, reviewer_client):
    open_issue = create_issue(agent)
    resolved_issue = create_issue(agent)
    post_resolution(reviewer_client, resolved_issue)

    assert list_issue_ids(reviewer_client) == [str(open_issue.id), str(resolved_issue.id)]


def test_list_filters_by_state(agent, reviewer_client):
    create_issue(agent)
    resolved_issue = create_issue(agent)
    post_resolution(reviewer_client, resolved_issue)

    assert list_issue_ids(reviewer_client, state="resolved") == [str(resolved_issue.id)]


def test_list_filters_by_type(agent, reviewer_client):
    create_issue(agent, type="access")
    app_issue = create_issue(agent, type="app")

    assert list_issue_ids(reviewer_client, type="app") == [str(app_issue.id)]


def test_list_omits_issues_of_a_hidden_provider(agent, reviewer_client):
    provider = create_provider(agent)
    create_issue(agent, providerId=provider.id)
    provider.deletion_requested = True
    commit_row(provider)

    assert list_issue_ids(reviewer_client) == []


def test_counts_follow_the_type_filter(agent, reviewer_client):
    create_issue(agent, type="access")
    create_issue(agent, type="app")
    post_resolution(reviewer_client, create_issue(agent, type="app"))

    counts = reviewer_client.get("/issues/counts?type=app").json

    assert counts == {"open": 1, "acknowledged": 0, "resolved": 1}


def test_pushed_text_reaches_the_reviewer_unchanged(agent_client, reviewer_client):
    item = build_push_item("issue", build_issue_payload(text=MIXED_TEXT))
    push_items(agent_client, item)

    assert reviewer_client.get(f"/issues/{item['entityId']}").json["text"] == MIXED_TEXT


def test_push_refuses_a_photo_of_another_kind(agent_client):
    payload = build_issue_payload(photo=build_media_identity("nin_card"))

    response = push_items(agent_client, build_push_item("issue", payload))

    assert response.json["results"][0]["error"]["fields"][0]["field"] == "photo.kind"


def test_photo_is_not_uploaded_until_its_bytes_arrive(agent, reviewer_client):
    issue = create_issue(agent, photo=build_media_identity("issue"))

    assert reviewer_client.get(f"/issues/{issue.id}").json["isPhotoUploaded"] is False


def test_photo_upload_notifies_reviewers(agent, agent_client, notified_rooms):
    issue = create_issue(agent, photo=build_media_identity("issue"))
    notified_rooms.clear()

    agent_client.put(f"/media/{issue.media_id}", data=build_jpeg(issue.media_id))

    assert notified_rooms == [REVIEWERS_ROOM]


def test_acknowledgement_notifies_the_agent(agent, reviewer_client, notified_rooms):
    reviewer_client.post(f"/issues/{create_issue(agent).id}/acknowledgement")

    assert get_account_room(agent.id) in notified_rooms


def test_repeated_acknowledgement_keeps_the_first_time(agent, reviewer_client):
    url = f"/issues/{create_issue(agent).id}/acknowledgement"
    first_time = reviewer_client.post(url).json["acknowledgedAt"]

    assert reviewer_client.post(url).json["acknowledgedAt"] == first_time


def test_resolved_issue_cannot_be_acknowledged(agent, reviewer_client):
    issue = create_issue(agent)
    post_resolution(reviewer_client, issue)

    response = reviewer_client.post(f"/issues/{issue.id}/acknowledgement")

    assert (response.status_code, response.json["code"]) == (409, "already_resolved")


def test_agent_pulls_the_resolution_note(agent, agent_client, reviewer_client):
    post_resolution(reviewer_client, create_issue(agent), MIXED_TEXT)

    [issue] = pull_rows(agent_client, "issues")

    assert (issue["state"], issue["resolutionNote"]) == ("resolved", MIXED_TEXT)


@pytest.mark.parametrize("note", ["", "   ", "x" * 501])
def test_resolution_requires_a_note_of_1_to_500_characters(agent, reviewer_client, note):
    response = post_resolution(reviewer_client, create_issue(agent), note)

    assert (response.status_code, response.json["fields"][0]["field"]) == (422, "note")


def test_repeated_resolution_with_the_same_note_succeeds(agent, reviewer_client):
    issue = create_issue(agent)
    post_resolution(reviewer_client, issue)

    assert post_resolution(reviewer_client, issue).status_code == 200


def test_second_resolution_does_not_replace_the_note(agent, reviewer_client):
    issue = create_issue(agent)
    post_resolution(reviewer_client, issue, "First note")

    response = post_resolution(reviewer_client, issue, "Second note")

    assert (response.status_code, issue.resolution_note) == (409, "First note")


def test_unknown_issue_is_not_found(reviewer_client):
    assert reviewer_client.get(f"/issues/{uuid4()}").status_code == 404
