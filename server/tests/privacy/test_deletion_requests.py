import pytest

from tabbas.notifications.live import REVIEWERS_ROOM, get_account_room
from tests.factories import create_package, create_provider, create_visit, upload_package_media
from tests.operations_factories import pull_rows
from tests.payloads import build_push_item, push_items
from tests.privacy_factories import create_deletion_request, create_provider_records

DECLINE_BODY = {"reason": "Legal duty to keep the records"}


@pytest.fixture
def provider(agent):
    return create_provider(agent)


def list_requests(reviewer_client):
    return reviewer_client.get("/deletion-requests").json["items"]


def test_request_that_an_agent_pushes_reaches_reviewers(agent_client, reviewer_client, provider):
    payload = {"providerId": str(provider.id), "note": "In person"}

    push_items(agent_client, build_push_item("deletion_request", payload))

    [request] = list_requests(reviewer_client)
    assert (request["state"], request["note"]) == ("pending", "In person")


def test_request_of_a_reviewer_hides_the_provider(agent_client, reviewer_client, provider):
    reviewer_client.post("/deletion-requests", json={"providerId": provider.id, "note": None})

    assert pull_rows(agent_client, "providers")[0]["deletionRequested"]


def test_request_removes_the_package_from_the_review_queue(reviewer_client, agent, provider):
    create_package(agent, create_visit(agent, provider))

    create_deletion_request(agent, provider)

    assert reviewer_client.get("/review-queue").json["items"] == []


def test_provider_has_at_most_one_pending_request(reviewer_client, agent, reviewer, provider):
    create_deletion_request(agent, provider)
    create_deletion_request(reviewer, provider)

    assert reviewer_client.get("/deletion-requests").json["pendingCount"] == 1


def test_pending_deletion_is_the_request_of_that_provider(reviewer_client, agent, provider):
    create_deletion_request(agent, create_provider(agent))
    request_id = create_deletion_request(agent, provider)

    response = reviewer_client.get(f"/providers/{provider.id}/pending-deletion")

    assert response.json == {"requestId": str(request_id)}


def test_declined_request_is_not_a_pending_deletion(reviewer_client, agent, provider):
    request_id = create_deletion_request(agent, provider)
    reviewer_client.post(f"/deletion-requests/{request_id}/decline", json=DECLINE_BODY)

    response = reviewer_client.get(f"/providers/{provider.id}/pending-deletion")

    assert response.json == {"requestId": None}


def test_request_notifies_agents_and_reviewers(agent, provider, notified_rooms):
    create_deletion_request(agent, provider)

    assert notified_rooms == [get_account_room(agent.id), REVIEWERS_ROOM]


def test_mail_to_operations_has_the_id_and_no_personal_data(agent, provider, enqueued_tasks):
    create_deletion_request(agent, provider, note="Kingsley asked by phone")

    [(_task, (_subject, body))] = enqueued_tasks
    assert str(provider.id) in body
    assert "Kings" not in body


def test_list_puts_pending_requests_first_and_oldest_first(reviewer_client, agent):
    first_id, second_id, third_id = [
        str(create_deletion_request(agent, create_provider(agent))) for _ in range(3)
    ]

    reviewer_client.post(f"/deletion-requests/{first_id}/confirm")

    listed_ids = [request["id"] for request in list_requests(reviewer_client)]
    assert listed_ids == [second_id, third_id, first_id]


def test_details_list_what_will_be_erased(reviewer_client, agent):
    request_id = create_deletion_request(agent, create_provider_records(agent).provider)

    assert reviewer_client.get(f"/deletion-requests/{request_id}").json["inventory"] == {
        "packageCount": 1,
        "photoCount": 5,
        "visitCount": 1,
        "revisitCount": 1,
        "issueCount": 1,
        "placeCount": 0,
    }


def test_decline_restores_the_provider(agent_client, reviewer_client, agent, provider):
    request_id = create_deletion_request(agent, provider)

    reviewer_client.post(f"/deletion-requests/{request_id}/decline", json=DECLINE_BODY)

    assert not pull_rows(agent_client, "providers")[0]["deletionRequested"]


def test_decline_starts_the_verification_of_work_that_arrived_meanwhile(
    reviewer_client, agent, provider, enqueued_tasks
):
    request_id = create_deletion_request(agent, provider)
    package = upload_package_media(create_package(agent, create_visit(agent, provider)))
    enqueued_tasks.clear()

    reviewer_client.post(f"/deletion-requests/{request_id}/decline", json=DECLINE_BODY)

    assert [arguments for _task, arguments in enqueued_tasks] == [(str(package.id),)]


def test_decline_requires_a_reason(reviewer_client, agent, provider):
    url = f"/deletion-requests/{create_deletion_request(agent, provider)}/decline"

    response = reviewer_client.post(url, json={"reason": "  "})

    assert response.json["fields"][0]["field"] == "reason"


def test_declined_request_cannot_be_confirmed(reviewer_client, agent, provider):
    request_id = create_deletion_request(agent, provider)
    reviewer_client.post(f"/deletion-requests/{request_id}/decline", json=DECLINE_BODY)

    response = reviewer_client.post(f"/deletion-requests/{request_id}/confirm")

    assert (response.status_code, provider.erased_at) == (409, None)
