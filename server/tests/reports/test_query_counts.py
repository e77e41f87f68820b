import pytest
from sqlalchemy import event

from tabbas.clock import get_current_month
from tabbas.extensions import db
from tests.factories import create_agent, create_package, create_territory


def count_items_and_queries(client, url):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    item_count = len(client.get(url).json["items"])
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return item_count, len(statements)


@pytest.mark.parametrize(
    "path",
    [
        "/review-queue",
        "/search/packages",
        "/search/providers",
        "/progress/{month}/agents",
        "/progress/{month}/territories",
        "/territories",
        "/threads/agents",
    ],
)
def test_query_count_does_not_grow_with_the_rows_returned(reviewer_client, path):
    for name in ("Yaba", "Ikeja", "Wuse"):
        create_package(create_agent(create_territory(name)))
    url = path.format(month=get_current_month())

    _, query_count = count_items_and_queries(reviewer_client, f"{url}?limit=1")

    assert count_items_and_queries(reviewer_client, url) == (3, query_count)
