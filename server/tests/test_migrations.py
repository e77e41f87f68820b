from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from tabbas.extensions import db


def test_migrations_produce_the_schema_of_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_every_synced_table_has_both_triggers():
    synced_tables = {name for name, table in db.metadata.tables.items() if "change_seq" in table.c}

    tables_with_both_triggers = db.session.scalars(
        text("""
            SELECT tgrelid::regclass::text FROM pg_trigger
            WHERE tgname LIKE 'assign_change_seq_on_%' GROUP BY tgrelid HAVING count(*) = 2
        """)
    )

    assert set(tables_with_both_triggers) == synced_tables
