"""The pull cursor. Devices treat its encoded form as opaque."""

from hashlib import blake2s
from typing import NamedTuple

from tabbas.errors import InvalidInputError

MAX_CHANGE_SEQ = 2**63 - 1


class Cursor(NamedTuple):
    # A digest of the epoch and the territory. When it changes, the pull starts again.
    scope_digest: str
    # A digest of the values that change without a row: the operator and the current month.
    context_digest: str
    profile_seq: int
    page_seq: int


def compute_digest(*values: object) -> str:
    return blake2s("|".join(map(str, values)).encode(), digest_size=5).hexdigest()


def encode_cursor(cursor: Cursor) -> str:
    return ".".join(map(str, cursor))


def decode_cursor(since: str) -> Cursor | None:
    if not since:
        return None
    parts = since.split(".")
    if len(parts) != len(Cursor._fields) or not all(map(is_change_seq, parts[2:])):
        raise InvalidInputError("since is not a cursor from an earlier pull", field="since")
    return Cursor(parts[0], parts[1], int(parts[2]), int(parts[3]))


def is_change_seq(text: str) -> bool:
    return text.isdecimal() and int(text) <= MAX_CHANGE_SEQ
