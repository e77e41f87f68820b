"""Offset paging for the reviewers' lists."""

from collections.abc import Sequence
from typing import Any, TypeVar

from pydantic import Field
from sqlalchemy import GenerativeSelect, Select

from tabbas.extensions import db
from tabbas.schemas import OptionalName, RequestModel, ResponseModel

Statement = TypeVar("Statement", bound=GenerativeSelect)


class PageQuery(RequestModel):
    offset: int = Field(default=0, ge=0, le=1_000_000)
    limit: int = Field(default=30, ge=1, le=100)

    def limit_statement(self, statement: Statement) -> Statement:
        """Select one row more than limit, which shows whether another page follows."""
        return statement.offset(self.offset).limit(self.limit + 1)

    def build_page(self, rows: Sequence[Any]) -> dict[str, Any]:
        """Return the fields of a Page, given the rows of limit_statement."""
        next_offset = self.offset + self.limit if len(rows) > self.limit else None
        return {"items": rows[: self.limit], "next_offset": next_offset}

    def load_page(self, statement: Select[*tuple[Any, ...]]) -> dict[str, Any]:
        """Return the fields of a Page of statement's rows."""
        return self.build_page(db.session.execute(self.limit_statement(statement)).all())


class SearchQuery(PageQuery):
    text: OptionalName = ""


class Page(ResponseModel):
    """A subclass declares items."""

    next_offset: int | None
