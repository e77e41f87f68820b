from collections.abc import Sequence

from sqlalchemy import select

from tabbas.categories.models import Category
from tabbas.errors import InvalidInputError
from tabbas.extensions import db


def list_categories() -> Sequence[Category]:
    return db.session.scalars(select(Category).order_by(Category.sort_order)).all()


def check_category_ids(category_ids: list[str]) -> None:
    known_ids = db.session.scalars(select(Category.id).where(Category.id.in_(category_ids)))
    unknown_ids = sorted(set(category_ids) - set(known_ids))
    if unknown_ids:
        raise InvalidInputError(f"categoryIds has unknown ids {unknown_ids}", field="categoryIds")
