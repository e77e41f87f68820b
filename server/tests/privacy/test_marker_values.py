"""Runs the onboarding flow with marker values, then searches everything that the server stores."""

import logging
from uuid import UUID

import pytest
from redis import Redis

from tabbas.encryption import compute_keyed_hash
from tabbas.packages.check_runner import run_checks
from tabbas.places.service import PlaceRow, import_places
from tests.accounts.requests import post_login
from tests.factories import create_provider, create_visit
from tests.operations_factories import build_issue_payload
from tests.payloads import PIN, build_jpeg, build_package_payload, build_push_item, push_items
from tests.privacy.storage_dumps import (
    dump_database,
    dump_media_directory,
    dump_redis,
    list_redis_keys,
)
from tests.privacy_factories import create_deletion_request
from tests.verification_support import ScriptedPartner

IDENTITY = {"bvn": "22917364058", "nin": "70461938275", "dob": "1983-07-29"}
NAME = "Zubairumarker"
PHONE = "+2348039174652"
ADDRESS = "Markerstreet"


@pytest.fixture(autouse=True)
def enqueued_tasks():
    """Overrides the shared fixture, so that tasks reach Redis."""


@pytest.fixture
def dump_storage(settings, caplog, monkeypatch, tmp_path):
    caplog.set_level(logging.DEBUG)
    monkeypatch.setattr(settings, "media_directory", tmp_path)

    def dump_logs():
        records = [*caplog.get_records("setup"), *caplog.records]
        return repr([(caplog.handler.format(item), vars(item)) for item in records]).encode()

    with Redis.from_url(settings.redis_url.get_secret_value()) as redis:
        yield lambda: {
            "database": dump_database(),
            "media": dump_media_directory(),
            "redis": dump_redis(redis),
            "logs": dump_logs(),
        }
        redis.delete(*list_redis_keys(redis))


@pytest.fixture
def provider(agent):
    import_places([PlaceRow("place-1", NAME, *PIN.values(), "barbing", ADDRESS, PHONE)])
    fields = {"businessName": NAME, "contactName": NAME, "phone": PHONE, "address": ADDRESS}
    return create_provider(agent, externalPlaceId="place-1", **fields)


@pytest.fixture
def package_payload(agent, provider):
    visit = create_visit(agent, provider, accuracyM=400, flagReason=NAME)
    payload = build_package_payload(visit, fullName=NAME, **IDENTITY)
    payload["media"][-1]["caption"] = NAME
    return payload


@pytest.fixture(autouse=True)
def complete_onboarding(dump_storage, agent_client, reviewer_client, package_payload):
    """Push a refused package and a valid one, upload its photos, verify it and return it."""
    package_item = build_push_item("package", package_payload)
    link = {"providerId": package_payload["providerId"]}
    revisit = {**link, "dueAt": package_payload["queuedAt"], "reason": NAME, "done": False}
    response = push_items(
        agent_client,
        build_push_item("package", package_payload | {"bvn": f"{IDENTITY['bvn']}0"}),
        package_item,
        build_push_item("issue", build_issue_payload(**link, text=f"{NAME} {PHONE}")),
        build_push_item("revisit", revisit),
    )
    assert [item["status"] for item in response.json["results"]] == ["refused", *["applied"] * 3]
    for media in package_payload["media"]:
        agent_client.put(f"/media/{media['id']}", data=build_jpeg(media["id"]))
    run_checks(UUID(package_item["entityId"]), ScriptedPartner())
    package_url = f"/packages/{package_item['entityId']}"
    reviewer_client.post(f"{package_url}/open")
    decision = {"decision": "returned", "reason": NAME}
    assert reviewer_client.post(f"{package_url}/decision", json=decision).status_code == 200


def find_markers(dumps, markers):
    """Return (store, marker) for each marker that a dump holds, as it is or in hexadecimal."""
    encoded_markers = [item if isinstance(item, bytes) else str(item).encode() for item in markers]
    return [
        (store, marker)
        for store, dump in dumps.items()
        for marker in encoded_markers
        if marker.lower() in dump.lower() or marker.hex().encode() in dump
    ]


def test_search_reads_every_store_and_finds_a_plaintext_value(dump_storage):
    dumps = dump_storage()

    assert all(dumps.values())
    assert find_markers(dumps, [NAME]) == [("database", NAME.encode())]


def test_no_store_holds_the_identity_numbers_or_the_date_of_birth(dump_storage):
    assert find_markers(dump_storage(), IDENTITY.values()) == []


def test_no_store_holds_photo_bytes(dump_storage, package_payload):
    fragments = [build_jpeg(media["id"])[-40:] for media in package_payload["media"]]

    assert find_markers(dump_storage(), fragments) == []


def test_no_store_holds_a_password_or_a_token(dump_storage, anonymous_client, agent, password):
    post_login(anonymous_client, agent_code=password, password=agent.agent_code)
    tokens = post_login(anonymous_client, agent.agent_code, password).json

    secrets = [password, tokens["accessToken"], tokens["refreshToken"]]
    assert find_markers(dump_storage(), secrets) == []


def test_no_store_holds_personal_data_after_erasure(dump_storage, reviewer_client, agent, provider):
    declined_id = create_deletion_request(agent, provider, note=NAME)
    reviewer_client.post(f"/deletion-requests/{declined_id}/decline", json={"reason": NAME})

    reviewer_client.post(f"/deletion-requests/{create_deletion_request(agent, provider)}/confirm")

    dumps = dump_storage()
    keyed_hashes = map(compute_keyed_hash, IDENTITY.values())
    assert find_markers(dumps, [NAME, PHONE, ADDRESS, f"\t{PIN['lat']}\t", *keyed_hashes]) == []
    assert dumps["media"] == b""
