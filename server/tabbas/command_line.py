"""Argument types, error handling and output shared by the flask commands."""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager

import click
from pydantic import TypeAdapter, ValidationError

from tabbas.errors import ApiError
from tabbas.schemas import Name
from tabbas.transactions import commit_transaction


def parse_name(text: str) -> str:
    """A click parameter type that applies the API's rules for a name."""
    try:
        return TypeAdapter(Name).validate_python(text)
    except ValidationError as error:
        raise click.BadParameter(error.errors()[0]["msg"]) from None


@contextmanager
def open_command_transaction() -> Iterator[None]:
    """Commit the block. A service's refusal exits with its message instead of a traceback."""
    try:
        yield
    except ApiError as error:
        raise click.ClickException(str(error)) from None
    commit_transaction()


def print_table(headers: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    lines = [headers, *([str(cell or "-") for cell in row] for row in rows)]
    column_widths = [max(map(len, column)) for column in zip(*lines, strict=True)]
    for line in lines:
        click.echo("  ".join(map(str.ljust, line, column_widths)).rstrip())
