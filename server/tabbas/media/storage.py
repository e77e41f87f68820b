"""Encrypted media files. A partial upload is stored like a complete one."""

import os
from pathlib import Path
from uuid import UUID

from tabbas.config import get_settings
from tabbas.encryption import get_cipher

TEMPORARY_SUFFIX = ".tmp"


def get_media_path(media_id: UUID) -> Path:
    return get_settings().media_directory / media_id.hex[:2] / media_id.hex


def read_media_file(media_id: UUID) -> bytes:
    return get_cipher().decrypt(get_media_path(media_id).read_bytes())


def write_media_file(media_id: UUID, content: bytes) -> None:
    """Replace the file atomically. The caller holds the lock on the media row."""
    path = get_media_path(media_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(TEMPORARY_SUFFIX)
    with temporary_path.open("wb") as file:
        file.write(get_cipher().encrypt(content))
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)


def delete_media_file(media_id: UUID) -> None:
    """Also delete the temporary file that an interrupted write left."""
    path = get_media_path(media_id)
    path.unlink(missing_ok=True)
    path.with_suffix(TEMPORARY_SUFFIX).unlink(missing_ok=True)
