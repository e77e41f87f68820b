from uuid import UUID, uuid4

import pytest

from tabbas.clock import get_current_time
from tabbas.media.schemas import MediaIdentity
from tabbas.media.service import register_media
from tabbas.media.storage import TEMPORARY_SUFFIX, delete_media_file, get_media_path
from tests.concurrency import commit_during_request
from tests.factories import create_provider
from tests.payloads import build_jpeg, build_media_identity


@pytest.fixture
def identity(agent_client):
    identity = build_media_identity("issue")
    agent_client.post("/media", json=identity)
    return identity


@pytest.fixture
def content(identity):
    return build_jpeg(identity["id"])


def put_part(client, identity, part, start_offset):
    content_range = f"bytes {start_offset}-{start_offset + len(part) - 1}/{identity['bytes']}"
    return client.put(
        f"/media/{identity['id']}", data=part, headers={"Content-Range": content_range}
    )


def test_whole_file_upload_can_be_downloaded(agent_client, identity, content):
    agent_client.put(f"/media/{identity['id']}", data=content)

    assert agent_client.get(f"/media/{identity['id']}").data == content


def test_registration_needs_only_the_kind_hash_and_size(agent_client, identity, content):
    metadata = {name: identity[name] for name in ("kind", "sha256", "bytes")}

    upload_url = agent_client.post("/media", json=metadata).json["uploadUrl"]

    assert agent_client.put(upload_url, data=content).status_code == 200


def test_registration_reports_the_bytes_already_received(agent_client, identity, content):
    put_part(agent_client, identity, content[:100], 0)

    assert agent_client.post("/media", json=identity).json["receivedBytes"] == 100


def test_overlapping_parts_assemble_the_original(agent_client, identity, content):
    put_part(agent_client, identity, content[:200], 0)
    put_part(agent_client, identity, content[150:], 150)

    assert agent_client.get(f"/media/{identity['id']}").data == content


def test_part_after_a_gap_is_refused(agent_client, identity, content):
    assert put_part(agent_client, identity, content[100:], 100).json["code"] == "offset_mismatch"


def test_hash_mismatch_resets_the_upload(agent_client, identity, content):
    put_part(agent_client, identity, bytes(100), 0)

    response = put_part(agent_client, identity, content[100:], 100)

    assert response.json["code"] == "hash_mismatch"
    assert agent_client.post("/media", json=identity).json["receivedBytes"] == 0


def test_content_that_is_not_a_jpeg_is_refused(agent_client):
    identity = build_media_identity("issue", b"plain text")
    agent_client.post("/media", json=identity)

    assert put_part(agent_client, identity, b"plain text", 0).json["code"] == "invalid_image"


def test_partial_upload_is_encrypted_on_disk(agent_client, identity, content):
    put_part(agent_client, identity, content[:100], 0)

    assert content[:20] not in get_media_path(UUID(identity["id"])).read_bytes()


def test_interrupted_request_keeps_the_bytes_that_arrived(agent_client, identity, content):
    agent_client.put(
        f"/media/{identity['id']}",
        data=content[:120],
        environ_overrides={"CONTENT_LENGTH": str(len(content))},
    )

    assert agent_client.post("/media", json=identity).json["receivedBytes"] == 120


def test_photo_for_an_erased_provider_is_refused(agent_client, agent):
    provider = create_provider(agent)
    provider.erased_at = get_current_time()
    registration = build_media_identity("profile") | {"providerId": str(provider.id)}

    assert agent_client.post("/media", json=registration).json["code"] == "erased"


def test_deletion_removes_the_temporary_file_of_an_interrupted_write():
    media_id = uuid4()
    temporary_path = get_media_path(media_id).with_suffix(TEMPORARY_SUFFIX)
    temporary_path.parent.mkdir(exist_ok=True)
    temporary_path.touch()

    delete_media_file(media_id)

    assert not temporary_path.exists()


def test_concurrent_registration_of_one_id_answers_503(agent_client, agent):
    identity = build_media_identity("issue")
    register_media(agent, MediaIdentity.model_validate(identity), None)

    response = commit_during_request(
        agent_client, lambda client: client.post("/media", json=identity)
    )

    assert response.status_code == 503
