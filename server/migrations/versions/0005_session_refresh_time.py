"""Record when each session last received a refresh token."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.alter_column("auth_session", "created_at", new_column_name="refreshed_at")
    # An existing session may have been refreshed at any time since its creation.
    op.execute("UPDATE auth_session SET refreshed_at = now()")
