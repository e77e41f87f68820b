"""Support the reviewers' paged lists: name search, indexes, and a row for every thread."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.drop_index("ix_provider_short_search_term")
    op.create_index(
        "ix_provider_hidden",
        "provider",
        ["id"],
        postgresql_where=sa.text("deletion_requested OR erased_at IS NOT NULL"),
    )
    op.create_index(
        "ix_provider_visible_territory_id",
        "provider",
        ["territory_id"],
        postgresql_where=sa.text("NOT deletion_requested AND erased_at IS NULL"),
    )
    op.create_index("ix_visit_territory_id_at", "visit", ["territory_id", "at"])
    op.execute("""
        INSERT INTO thread (id, agent_read_sequence, reviewer_read_sequence)
        SELECT DISTINCT agent_id, 0, 0 FROM message
        ON CONFLICT DO NOTHING
    """)
