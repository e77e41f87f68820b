import pytest

from tabbas.media.service import append_part
from tests.concurrency import commit_during_request
from tests.factories import commit_row, create_package, create_visit
from tests.payloads import build_jpeg, build_package_payload, build_push_item, push_items
from tests.review_factories import review_package


def download_photo(client, package, kind):
    [media] = [media for media in package.media if media.kind == kind]
    return client.get(f"/media/{media.id}")


def test_last_two_photos_arriving_together_make_the_agent_pull_the_package(agent_client, agent):
    package = create_package(agent)
    *earlier_photos, second_last_photo, last_photo = package.media
    for photo in earlier_photos:
        append_part(photo, 0, build_jpeg(photo.id))
    previous_update_time = commit_row(package).updated_at
    url, content = f"/media/{last_photo.id}", build_jpeg(last_photo.id)

    append_part(second_last_photo, 0, build_jpeg(second_last_photo.id))
    commit_during_request(agent_client, lambda client: client.put(url, data=content))

    assert package.updated_at > previous_update_time


def test_draft_cannot_list_the_media_of_a_submitted_package(agent_client, agent):
    payload = build_package_payload(create_visit(agent))
    push_items(agent_client, build_push_item("package", payload))

    response = push_items(agent_client, build_push_item("package", payload | {"queuedAt": None}))

    [result] = response.json["results"]
    assert result["status"] == "refused"
    assert "belongs to another package" in result["error"]["message"]


@pytest.mark.parametrize("decision", ["approved", "rejected"])
@pytest.mark.parametrize("kind", ["bvn_slip", "nin_card"])
def test_agent_cannot_download_an_identity_document_after_a_final_decision(
    agent_client, agent, reviewer, decision, kind
):
    package = create_package(agent, kinds=(kind, "profile", "portfolio"))

    review_package(reviewer, package, decision)

    assert download_photo(agent_client, package, kind).status_code == 403


@pytest.mark.parametrize(("decision", "kind"), [("returned", "nin_card"), ("approved", "profile")])
def test_agent_can_download_the_other_photos(agent_client, agent, reviewer, decision, kind):
    package = review_package(reviewer, create_package(agent), decision)

    assert download_photo(agent_client, package, kind).status_code == 200


def test_reviewer_can_download_an_identity_document_after_approval(
    reviewer_client, agent, reviewer
):
    package = review_package(reviewer, create_package(agent), "approved")

    assert download_photo(reviewer_client, package, "nin_card").status_code == 200
