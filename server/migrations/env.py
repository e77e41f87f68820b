from typing import Any, Literal

from alembic import context

from tabbas.encryption import EncryptedText
from tabbas.extensions import db


def render_item(item_type: str, item: Any, _context: Any) -> str | Literal[False]:
    """Render an encrypted column by its storage type, so that no migration imports the app."""
    return "sa.LargeBinary()" if item_type == "type" and isinstance(item, EncryptedText) else False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
