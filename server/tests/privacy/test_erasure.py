import pytest
from sqlalchemy import select

from tabbas.extensions import db
from tabbas.media.storage import get_media_path
from tabbas.privacy.service import confirm_deletion
from tabbas.privacy.tasks import delete_erased_media_files
from tabbas.transactions import commit_transaction, get_pending_callbacks
from tabbas.visits.models import Visit
from tests.commands import run_command
from tests.concurrency import commit_during_request
from tests.operations_factories import pull_rows
from tests.payloads import build_provider_payload, build_push_item, build_visit_payload, push_items
from tests.privacy_factories import create_deletion_request, create_provider_records


@pytest.fixture
def request_id(agent, records):
    return create_deletion_request(agent, records.provider)


@pytest.fixture
def erase_provider(reviewer_client, request_id):
    return lambda: reviewer_client.post(f"/deletion-requests/{request_id}/confirm")


def test_pull_carries_only_a_tombstone_for_the_provider(agent_client, records, erase_provider):
    erase_provider()

    changes = agent_client.get("/sync/pull").json["changes"]
    assert changes.keys().isdisjoint(["providers", "visits", "packages", "revisits", "issues"])
    assert changes["tombstones"] == [
        {"kind": "provider_erased", "entityId": str(records.provider.id)}
    ]


def test_erasure_changes_no_progress_count(agent_client, erase_provider):
    expected_progress = pull_rows(agent_client, "progress")

    erase_provider()

    assert pull_rows(agent_client, "progress") == expected_progress


def test_erasure_keeps_the_records_of_other_providers(agent, agent_client, erase_provider):
    other_package = create_provider_records(agent).package

    erase_provider()

    assert [row["id"] for row in pull_rows(agent_client, "packages")] == [str(other_package.id)]
    assert all(get_media_path(media.id).exists() for media in other_package.media)


def test_erasure_is_in_the_audit_log(reviewer, records, erase_provider):
    erase_provider()

    output = run_command("audit", "list", "--action", "provider.erased").output
    assert output.splitlines()[1].split()[2:4] == [reviewer.agent_code, str(records.provider.id)]


def test_late_edit_does_not_restore_the_provider(agent, agent_client, records, erase_provider):
    payload = build_provider_payload(agent.territory_id)
    erase_provider()

    response = push_items(agent_client, build_push_item("provider", payload, records.provider.id))

    assert (response.json["results"][0]["status"], records.provider.business_name) == ("erased", "")


def test_push_during_an_erasure_leaves_no_visit(agent_client, reviewer, records, request_id):
    item = build_push_item("visit", build_visit_payload(records.provider))
    confirm_deletion(reviewer, request_id)

    commit_during_request(agent_client, lambda client: push_items(client, item))

    assert db.session.scalars(select(Visit)).all() == []


def test_task_deletes_the_files_of_an_interrupted_erasure(reviewer, records, request_id):
    path = get_media_path(records.package.signature_media_id)
    confirm_deletion(reviewer, request_id)
    get_pending_callbacks().clear()
    commit_transaction()
    assert path.exists()

    delete_erased_media_files()

    assert not path.exists()
