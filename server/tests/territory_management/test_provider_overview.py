from tabbas.clock import get_current_time
from tests.factories import create_package, create_provider


def test_overview_lists_the_visits_and_packages_of_the_provider(reviewer_client, agent):
    package = create_package(agent)
    create_package(agent)

    overview = reviewer_client.get(f"/providers/{package.provider_id}").json

    assert [visit["id"] for visit in overview["visits"]] == [str(package.visit_id)]
    assert [item["id"] for item in overview["packages"]] == [str(package.id)]


def test_overview_leaves_out_a_package_that_was_never_submitted(reviewer_client, agent):
    draft = create_package(agent, queuedAt=None)

    assert reviewer_client.get(f"/providers/{draft.provider_id}").json["packages"] == []


def test_erased_provider_is_gone(reviewer_client, agent):
    provider = create_provider(agent)
    provider.erased_at = get_current_time()

    assert reviewer_client.get(f"/providers/{provider.id}").status_code == 410
