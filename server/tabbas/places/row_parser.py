"""Turns the records of a places file into PlaceRow values."""

import re
import unicodedata
from collections.abc import Iterable
from difflib import get_close_matches
from hashlib import sha256

from shapely import Point, Polygon, STRtree
from sqlalchemy import select

from tabbas.categories.service import list_categories
from tabbas.extensions import db
from tabbas.places.cells import (
    InvalidRowError,
    check_cells,
    parse_degrees,
    parse_phone,
    remove_zero_fraction,
)
from tabbas.places.csv_reader import CsvRecord, PlaceFileError
from tabbas.places.service import PlaceRow
from tabbas.territories.geometry import Coordinates
from tabbas.territories.models import Territory
from tabbas.text import fold_text

NIGERIA_SOUTH_WEST = Coordinates(4.0, 2.6)
NIGERIA_NORTH_EAST = Coordinates(14.0, 14.7)
MAX_REPORTED_ROW_COUNT = 50


class RowParser:
    """Validates records against the categories and territories in the database."""

    def __init__(self) -> None:
        self.categories_by_key = {
            build_match_key(text): category
            for category in list_categories()
            for text in (category.name, category.id)
        }
        polygons = db.session.scalars(select(Territory.polygon))
        self.territory_index = STRtree([Polygon(polygon) for polygon in polygons])

    def parse_records(self, records: Iterable[CsvRecord]) -> list[PlaceRow]:
        """Return the distinct rows, or raise PlaceFileError with every invalid row."""
        first_occurrences: dict[str, tuple[int, PlaceRow]] = {}
        messages = []
        for record in records:
            try:
                row = self.parse_record(record)
            except InvalidRowError as error:
                messages.append(f"row {record.row_number}: {error}")
                continue
            row_number, first_row = first_occurrences.setdefault(row.id, (record.row_number, row))
            if row != first_row:
                messages.append(
                    f"row {record.row_number}: repeats the place of row {row_number} "
                    "with other values; remove one, or give each its own place_id"
                )
        if messages:
            raise PlaceFileError(summarize_messages(messages))
        return [row for _, row in first_occurrences.values()]

    def parse_record(self, record: CsvRecord) -> PlaceRow:
        check_cells(record)
        cells = {name: unicodedata.normalize("NFC", cell) for name, cell in record.cells.items()}
        position = self.parse_position(cells["lat"], cells["lng"])
        place_id = remove_zero_fraction(cells.get("place_id", ""))
        phone = remove_zero_fraction(cells.get("phone", ""))
        return PlaceRow(
            id=place_id or derive_place_id(cells["name"], position),
            name=cells["name"],
            lat=position.lat,
            lng=position.lng,
            category_id=self.parse_category(cells["category"]),
            address=cells.get("address", ""),
            phone=parse_phone(phone) if phone else None,
        )

    def parse_position(self, lat_cell: str, lng_cell: str) -> Coordinates:
        lat, lng = parse_degrees("lat", lat_cell), parse_degrees("lng", lng_cell)
        position, swapped_position = Coordinates(lat, lng), Coordinates(lng, lat)
        # Nigeria's latitudes and longitudes overlap, so its bounds alone miss most swaps.
        for contains in (is_in_nigeria, self.is_in_territory):
            if not contains(position) and contains(swapped_position):
                raise InvalidRowError(f"lat {lat} and lng {lng} appear to be swapped")
        if not is_in_nigeria(position):
            raise InvalidRowError(f"lat {lat}, lng {lng} is outside Nigeria")
        return position

    def parse_category(self, cell: str) -> str:
        key = build_match_key(cell)
        if key in self.categories_by_key:
            return self.categories_by_key[key].id
        message = f"category {cell!r} is unknown"
        if similar_keys := get_close_matches(key, self.categories_by_key, n=1):
            message += f"; the closest is {self.categories_by_key[similar_keys[0]].name!r}"
        raise InvalidRowError(message)

    def is_in_territory(self, position: Coordinates) -> bool:
        return len(self.territory_index.query(Point(position), predicate="intersects")) > 0


def is_in_nigeria(position: Coordinates) -> bool:
    return (
        NIGERIA_SOUTH_WEST.lat <= position.lat <= NIGERIA_NORTH_EAST.lat
        and NIGERIA_SOUTH_WEST.lng <= position.lng <= NIGERIA_NORTH_EAST.lng
    )


def build_match_key(text: str) -> str:
    """Remove case, diacritics, spacing and punctuation."""
    return re.sub(r"[\W_]+", "", fold_text(text).replace("&", "and"))


def derive_place_id(name: str, position: Coordinates) -> str:
    identity = f"{build_match_key(name)}|{position.lat:.5f}|{position.lng:.5f}"
    return sha256(identity.encode()).hexdigest()[:24]


def summarize_messages(messages: list[str]) -> str:
    lines = messages[:MAX_REPORTED_ROW_COUNT]
    if len(messages) > len(lines):
        lines.append(f"and {len(messages) - len(lines)} more")
    return "\n".join(lines)
