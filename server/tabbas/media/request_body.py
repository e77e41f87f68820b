"""Reads the byte range and the body of an upload request."""

from contextlib import suppress

from flask import request
from werkzeug.exceptions import ClientDisconnected
from werkzeug.http import parse_content_range_header

from tabbas.errors import InvalidInputError

READ_SIZE_BYTES = 1024


def parse_start_offset(total_bytes: int) -> int:
    """Return 0 for a request without Content-Range, which must carry the whole file."""
    header = request.headers.get("Content-Range", f"bytes 0-{total_bytes - 1}/{total_bytes}")
    content_range = parse_content_range_header(header)
    if (
        content_range is None
        or content_range.start is None
        or content_range.stop is None
        or content_range.length != total_bytes
        or content_range.stop > total_bytes
        or content_range.stop - content_range.start != request.content_length
    ):
        raise InvalidInputError(
            f"Content-Range must cover Content-Length={request.content_length} "
            f"of bytes={total_bytes}",
            field="Content-Range",
        )
    return content_range.start


def read_available_body(total_bytes: int) -> bytes:
    """Return the bytes that arrived, even if the client disconnected before the last one."""
    request.max_content_length = total_bytes + 1
    body = bytearray()
    with suppress(ClientDisconnected):
        while chunk := request.stream.read(READ_SIZE_BYTES):
            body += chunk
    return bytes(body)
