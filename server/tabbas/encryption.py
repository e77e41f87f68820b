"""Encryption at rest for columns and media files, and keyed hashes for duplicate detection."""

import hmac
from functools import cache

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from tabbas.config import get_settings


@cache
def create_cipher(encryption_keys: str) -> MultiFernet:
    return MultiFernet([Fernet(key.strip()) for key in encryption_keys.split(",")])


def get_cipher() -> MultiFernet:
    return create_cipher(get_settings().encryption_keys.get_secret_value())


def uses_primary_key(ciphertext: bytes) -> bool:
    primary_key = get_settings().encryption_keys.get_secret_value().split(",")[0]
    try:
        create_cipher(primary_key).decrypt(ciphertext)
    except InvalidToken:
        return False
    return True


def compute_keyed_hash(value: str) -> str:
    """Return the HMAC of value. An unkeyed hash of 11 digits could be enumerated."""
    key = get_settings().hmac_key.get_secret_value()
    return hmac.new(key.encode(), value.encode(), "sha256").hexdigest()


class EncryptedText(TypeDecorator[str]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else get_cipher().encrypt(value.encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else get_cipher().decrypt(value).decode()
