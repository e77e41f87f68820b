"""Encrypts stored data again with the first of ENCRYPTION_KEYS.

Each batch commits and current data is skipped, so a rotation can run beside the API and can be
repeated after an interruption.
"""

from cryptography.fernet import InvalidToken
from sqlalchemy import Table, column, select, table, update

from tabbas.encryption import EncryptedText, get_cipher, uses_primary_key
from tabbas.errors import ConflictError
from tabbas.extensions import db
from tabbas.media.models import Media
from tabbas.media.storage import get_media_path, write_media_file
from tabbas.transactions import FOR_NO_KEY_UPDATE, commit_transaction

BATCH_SIZE = 100


def decrypt_value(ciphertext: bytes, location: str) -> bytes:
    try:
        return get_cipher().decrypt(ciphertext)
    except InvalidToken:
        raise ConflictError(f"no key in ENCRYPTION_KEYS decrypts {location}") from None


def rotate_columns() -> int:
    """Return the number of rows that were encrypted again."""
    row_count = 0
    for model_table in db.metadata.sorted_tables:
        names = [item.name for item in model_table.c if isinstance(item.type, EncryptedText)]
        if names:
            row_count += rotate_table(model_table, names)
    return row_count


def rotate_table(model_table: Table, column_names: list[str]) -> int:
    (primary_key,) = model_table.primary_key
    # Untyped columns carry the ciphertext itself, and leave updated_at unchanged.
    raw_table = table(model_table.name, *map(column, [primary_key.name, *column_names]))
    id_column = raw_table.c[primary_key.name]
    row_ids = db.session.scalars(select(id_column).order_by(id_column)).all()
    row_count = 0
    for start_index in range(0, len(row_ids), BATCH_SIZE):
        batch = db.session.execute(
            select(raw_table)
            .where(id_column.in_(row_ids[start_index : start_index + BATCH_SIZE]))
            .order_by(id_column)
            .with_for_update(key_share=True)
        )
        for row_id, *ciphertexts in batch.all():
            changes = {
                name: get_cipher().encrypt(decrypt_value(ciphertext, f"{raw_table} {row_id}"))
                for name, ciphertext in zip(column_names, ciphertexts, strict=True)
                if ciphertext and not uses_primary_key(ciphertext)
            }
            if changes:
                db.session.execute(update(raw_table).where(id_column == row_id).values(changes))
                row_count += 1
        commit_transaction()
    return row_count


def rotate_media_files() -> int:
    """Return the number of files, partial uploads included, that were encrypted again."""
    file_count = 0
    for media_id in db.session.scalars(select(Media.id)).all():
        media = db.session.get(Media, media_id, with_for_update=FOR_NO_KEY_UPDATE)
        path = get_media_path(media_id)
        if media and path.exists() and not uses_primary_key(ciphertext := path.read_bytes()):
            write_media_file(media_id, decrypt_value(ciphertext, str(path)))
            file_count += 1
        commit_transaction()
    return file_count
