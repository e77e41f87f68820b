from uuid import uuid4

from sqlalchemy import update

from tabbas.extensions import db
from tabbas.providers.models import Provider
from tabbas.territories.assignments import assign_agent
from tests.factories import create_agent, create_package, create_provider, create_territory


def pull_page(client, since="", limit=250):
    return client.get("/sync/pull", query_string={"since": since, "limit": limit}).json


def get_provider_names(page):
    return [provider["businessName"] for provider in page["changes"].get("providers", [])]


def test_first_page_has_the_profile_even_when_rows_are_paged(agent_client, agent):
    create_package(agent)

    page = pull_page(agent_client, limit=1)

    assert {"accounts", "territories", "categories", "progress"} <= set(page["changes"])


def test_pull_without_a_change_is_empty(agent_client, agent):
    create_package(agent)
    cursor = pull_page(agent_client)["cursor"]

    assert pull_page(agent_client, cursor)["changes"] == {}


def test_transaction_that_commits_after_a_pull_is_in_the_next_pull(agent_client, agent):
    provider = create_provider(agent)
    with db.engine.begin() as slow_transaction:
        slow_transaction.execute(
            update(Provider).filter_by(id=provider.id).values(business_name="Late")
        )
        create_provider(agent, businessName="Early")
        cursor = pull_page(agent_client)["cursor"]

    assert get_provider_names(pull_page(agent_client, cursor)) == ["Late"]


def test_transaction_larger_than_a_page_arrives_whole(agent_client, agent):
    for _ in range(3):
        create_provider(agent)
    cursor = pull_page(agent_client)["cursor"]
    db.session.execute(update(Provider).values(business_name="Renamed"))

    first_page = pull_page(agent_client, cursor, limit=2)
    second_page = pull_page(agent_client, first_page["cursor"], limit=2)

    assert get_provider_names(first_page) + get_provider_names(second_page) == ["Renamed"] * 3


def test_reassigned_agent_receives_the_new_territorys_older_providers(agent_client, agent):
    new_territory = create_territory("Surulere")
    create_provider(create_agent(new_territory), businessName="Older")
    create_provider(agent, businessName="Newer")
    cursor = pull_page(agent_client)["cursor"]

    assign_agent(agent, new_territory.id, uuid4())

    assert get_provider_names(pull_page(agent_client, cursor)) == ["Older"]


def test_colleagues_package_is_outside_the_scope(agent_client, territory):
    create_package(create_agent(territory))

    assert "packages" not in pull_page(agent_client)["changes"]


def test_malformed_cursor_names_the_field(agent_client):
    assert pull_page(agent_client, "yesterday")["fields"][0]["field"] == "since"


def test_new_epoch_restarts_the_pull(app, agent_client):
    cursor = pull_page(agent_client)["cursor"]

    app.test_cli_runner().invoke(args=["sync", "rotate-epoch"])

    assert pull_page(agent_client, cursor)["isRestart"] is True


def test_provider_of_an_own_package_stays_in_scope_after_reassignment(agent_client, agent):
    create_package(agent)
    create_provider(agent, businessName="No package")

    assign_agent(agent, create_territory("Surulere").id, uuid4())

    assert get_provider_names(pull_page(agent_client)) == ["Kings Cut Barbers"]
