"""Let the review queue's counts read two small indexes and no table."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.drop_index("ix_package_review_queue")
    op.create_index(
        "ix_package_review_queue",
        "package",
        ["submitted_at", "id"],
        postgresql_include=["provider_id", "risk_signal_count", "verification"],
        postgresql_where=sa.text("state IN ('submitted', 'in_review')"),
    )
    op.create_index(
        "ix_provider_in_progress",
        "provider",
        ["id"],
        postgresql_include=["territory_id"],
        postgresql_where=sa.text(
            "status = 'in_progress' AND NOT deletion_requested AND erased_at IS NULL"
        ),
    )
