"""Installs the server by the guide, with two API processes and two workers, and then uses it."""

import json
import time
from threading import Thread
from types import SimpleNamespace

import httpx
import pytest
from socketio import SimpleClient
from werkzeug.serving import make_server

from dev_database import create_database, drop_database
from fake_partner import REQUIRED_HEADERS, create_fake_partner
from tests.deployment.production import Deployment
from tests.factories import YABA_POLYGON
from tests.payloads import (
    PIN,
    build_jpeg,
    build_media_identity,
    build_package_payload,
    build_provider_payload,
    build_push_item,
    build_visit_payload,
    push_items,
)

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


@pytest.fixture
def clock():
    """Overrides the fixed clock, because the deployed processes read the real one."""


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    deployment = Deployment(tmp_path_factory.mktemp("deployment"))
    deployment.add_variables(deployment.run_command("flask keys generate"))
    create_database(deployment.build_settings())
    yield deployment
    deployment.kill_processes()
    drop_database(deployment.build_settings())


@pytest.fixture(scope="module")
def partner_url(deployment):
    server = make_server("127.0.0.1", 0, create_fake_partner(deployment.build_settings()))
    Thread(target=server.serve_forever).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture(scope="module")
def api_urls(deployment, partner_url):
    deployment.environment.update(
        PARTNER_BASE_URL=partner_url,
        PARTNER_APP_ID=REQUIRED_HEADERS["AppId"],
        PARTNER_API_KEY=REQUIRED_HEADERS["Authorization"],
    )
    deployment.run_command('mkdir -p -m 700 "$MEDIA_DIRECTORY"')
    deployment.run_command("flask health check")
    deployment.run_command("flask db upgrade")
    for worker_name in ("first", "second"):
        deployment.start_process(
            "celery --app tabbas.wsgi.celery_app --quiet worker",
            f"--concurrency 1 --hostname {worker_name}",
        )
    deployment.start_process(
        "celery --app tabbas.wsgi.celery_app --quiet beat",
        f"--schedule {deployment.log_path.with_name('schedule')}",
    )
    return [deployment.start_api(), deployment.start_api()]


def sign_in(api_url, agent_code, command_output):
    credentials = {"agentCode": agent_code, "password": command_output.split()[-1]}
    client = httpx.Client(base_url=api_url, timeout=TIMEOUT_SECONDS, trust_env=False)
    login = client.post("/auth/login", json=credentials).raise_for_status().json()
    client.headers["Authorization"] = f"Bearer {login['accessToken']}"
    return SimpleNamespace(client=client, id=login["account"]["id"], token=login["accessToken"])


@pytest.fixture(scope="module")
def reviewer(deployment, api_urls):
    output = deployment.run_command('flask accounts create RV-1 "Funke Adeyemi" --role reviewer')
    return sign_in(api_urls[0], "RV-1", output)


@pytest.fixture(scope="module")
def agent(deployment, api_urls):
    output = deployment.run_command('flask accounts create AG-1 "Amaka Okafor"')
    return sign_in(api_urls[0], "AG-1", output)


def assign_new_territory(reviewer, agent):
    response = reviewer.client.post("/territories", json={"name": "Yaba", "polygon": YABA_POLYGON})
    territory_id = response.raise_for_status().json()["id"]
    reviewer.client.put(
        f"/agents/{agent.id}/territory", json={"territoryId": territory_id}
    ).raise_for_status()
    return territory_id


def submit_package(agent, territory_id):
    """Push a provider, a visit and a package, upload the photos, and return the package item."""
    provider_item = build_push_item("provider", build_provider_payload(territory_id))
    provider = SimpleNamespace(id=provider_item["entityId"], territory_id=territory_id, **PIN)
    visit_item = build_push_item("visit", build_visit_payload(provider))
    visit = SimpleNamespace(id=visit_item["entityId"], provider_id=provider.id)
    package_item = build_push_item("package", build_package_payload(visit))
    push_items(agent.client, provider_item, visit_item, package_item).raise_for_status()
    for media in package_item["payload"]["media"]:
        content = build_jpeg(media["id"])
        agent.client.put(f"/media/{media['id']}", content=content).raise_for_status()
    return package_item


def pull_from_start(agent):
    return agent.client.get("/sync/pull").raise_for_status().json()


def pull_package(agent):
    [package] = pull_from_start(agent)["changes"]["packages"]
    return package


def wait_until(is_complete):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_complete():
        assert time.monotonic() < deadline, f"is_complete stayed false for {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)


@pytest.fixture(scope="module")
def package_item(agent, reviewer):
    """The first package, submitted and verified."""
    package_item = submit_package(agent, assign_new_territory(reviewer, agent))
    wait_until(lambda: pull_package(agent)["verification"] != "pending")
    return package_item


@pytest.fixture
def photo(agent):
    """A photo that is registered and not yet uploaded."""
    identity = build_media_identity("issue")
    upload_url = agent.client.post("/media", json=identity).json()["uploadUrl"]
    return SimpleNamespace(url=upload_url, content=build_jpeg(identity["id"]))


def upload_part(agent, api_url, photo, start_offset, end_offset):
    agent.client.put(
        api_url + photo.url,
        content=photo.content[start_offset:end_offset],
        headers={"Content-Range": f"bytes {start_offset}-{end_offset - 1}/{len(photo.content)}"},
    ).raise_for_status()


def test_the_api_refuses_to_start_without_its_keys(request, tmp_path):
    deployment = Deployment(tmp_path)
    request.addfinalizer(deployment.kill_processes)

    deployment.start_api()

    assert deployment.processes[0].wait(TIMEOUT_SECONDS) != 0
    assert "ENCRYPTION_KEYS: Field required" in deployment.log_path.read_text()


def test_the_guide_leads_from_an_empty_database_to_an_approval(agent, reviewer, package_item):
    package_url = f"/packages/{package_item['entityId']}"

    reviewer.client.post(f"{package_url}/open")
    reviewer.client.post(f"{package_url}/decision", json={"decision": "approved"})

    package = pull_package(agent)
    assert (package["state"], package["verification"]) == ("approved", "match")


def test_the_logs_of_a_verification_hold_no_identity_data(deployment, package_item):
    log_text = deployment.log_path.read_text()

    entries = [json.loads(line) for line in log_text.splitlines() if line.startswith("{")]
    assert any(entry.get("route") == "/sync/push" for entry in entries)
    assert any("verify_package" in entry["message"] for entry in entries)
    for field in ("bvn", "nin", "fullName", "dob"):
        assert package_item["payload"][field] not in log_text


def test_an_upload_begun_on_one_api_process_finishes_on_the_other(agent, api_urls, photo):
    upload_part(agent, api_urls[0], photo, 0, 100)
    upload_part(agent, api_urls[1], photo, 100, len(photo.content))

    assert agent.client.get(photo.url).content == photo.content


def test_a_socket_on_one_api_process_receives_an_event_from_the_other(agent, reviewer, api_urls):
    with SimpleClient(reconnection=False, request_timeout=TIMEOUT_SECONDS) as reviewer_socket:
        reviewer_socket.connect(
            api_urls[1], auth={"token": reviewer.token}, transports=["websocket"]
        )

        push_items(agent.client, build_push_item("message", {"body": "The market is closed."}))

        assert reviewer_socket.receive(timeout=TIMEOUT_SECONDS) == ["changed"]


def test_a_restore_returns_the_photos_under_a_new_sync_epoch(deployment, agent, photo):
    agent.client.put(photo.url, content=photo.content)
    epoch = pull_from_start(agent)["epoch"]
    deployment.run_command('pg_dump -Fc --file "$BACKUP_DIRECTORY/database.dump" "$DATABASE_URL"')
    deployment.run_command('tar -cf "$BACKUP_DIRECTORY/media.tar" -C "$MEDIA_DIRECTORY" .')
    drop_database(deployment.build_settings())
    create_database(deployment.build_settings())

    deployment.run_command('mkdir -p -m 700 "$MEDIA_DIRECTORY"')
    deployment.run_command('tar -xf "$BACKUP_DIRECTORY/media.tar" -C "$MEDIA_DIRECTORY"')
    deployment.run_command(
        'pg_restore --no-owner --dbname "$DATABASE_URL" "$BACKUP_DIRECTORY/database.dump"'
    )
    deployment.run_command("flask sync rotate-epoch")

    assert agent.client.get(photo.url).content == photo.content
    assert pull_from_start(agent)["epoch"] != epoch
