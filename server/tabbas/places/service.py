from collections import Counter
from collections.abc import Sequence
from enum import StrEnum
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tabbas.extensions import db
from tabbas.places.models import Place
from tabbas.providers.models import Provider


class PlaceRow(NamedTuple):
    id: str
    name: str
    lat: float
    lng: float
    category_id: str
    address: str = ""
    phone: str | None = None


class ImportOutcome(StrEnum):
    ADDED = "added"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    # Importing the row would restore personal data that was erased on request.
    ERASED = "erased"


def import_places(rows: Sequence[PlaceRow]) -> Counter[ImportOutcome]:
    """Insert or update rows by id. The ids must be distinct."""
    outcomes = classify_rows(rows)
    changed_rows = [
        row._asdict()
        for row, outcome in zip(rows, outcomes, strict=True)
        if outcome in (ImportOutcome.ADDED, ImportOutcome.UPDATED)
    ]
    if changed_rows:
        statement = insert(Place)
        upsert = statement.on_conflict_do_update(
            index_elements=[Place.id], set_=dict(statement.excluded)
        )
        db.session.connection().execute(upsert, changed_rows)
    return Counter(outcomes)


def classify_rows(rows: Sequence[PlaceRow]) -> list[ImportOutcome]:
    place_ids = [row.id for row in rows]
    columns = [getattr(Place, name) for name in PlaceRow._fields]
    stored_rows = {
        values.id: PlaceRow(*values)
        for values in db.session.execute(select(*columns).where(Place.id.in_(place_ids)))
    }
    erased_ids = set(
        db.session.scalars(
            select(Provider.external_place_id).where(
                Provider.external_place_id.in_(place_ids), Provider.erased_at.is_not(None)
            )
        )
    )

    def classify_row(row: PlaceRow) -> ImportOutcome:
        if row.id in erased_ids:
            return ImportOutcome.ERASED
        if row.id not in stored_rows:
            return ImportOutcome.ADDED
        return ImportOutcome.UNCHANGED if stored_rows[row.id] == row else ImportOutcome.UPDATED

    return [classify_row(row) for row in rows]
