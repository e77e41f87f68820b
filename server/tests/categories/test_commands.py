import pytest
from sqlalchemy import delete

from tabbas.categories.models import Category
from tabbas.extensions import db
from tests.commands import run_command


@pytest.fixture
def added_category_id():
    """The category table is not emptied between tests."""
    run_command("categories", "add", "Àdìrẹ dyeing", "--group", "Beauty and fashion")
    yield "adire_dyeing"
    db.session.execute(delete(Category).filter_by(id="adire_dyeing"))
    db.session.commit()


def test_added_category_is_listed_last(agent_client, added_category_id):
    category = agent_client.get("/categories").json["items"][-1]

    assert (category["id"], category["groupName"]) == (added_category_id, "Beauty and fashion")


def test_renamed_category_arrives_with_the_next_pull(agent_client, added_category_id):
    cursor = agent_client.get("/sync/pull").json["cursor"]

    run_command("categories", "rename", added_category_id, "Tie and dye")

    changes = agent_client.get("/sync/pull", query_string={"since": cursor}).json["changes"]
    assert [(row["id"], row["name"]) for row in changes["categories"]] == [
        (added_category_id, "Tie and dye")
    ]


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["add", "BARBING"], "category barbing already exists"),
        (["add", "?!"], "expected at least one letter or digit"),
        (["rename", "tiling", "barbing"], "category barbing already has the name"),
        (["rename", "missing", "Weaving"], "category missing does not exist"),
    ],
)
def test_invalid_change_is_refused_with_a_reason(arguments, expected_message):
    result = run_command("categories", *arguments)

    assert result.exit_code == 1
    assert expected_message in result.output
