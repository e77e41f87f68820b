import re
from collections.abc import Sequence

from sqlalchemy import func, select

from tabbas.categories.models import Category
from tabbas.errors import ConflictError, InvalidInputError, NotFoundError
from tabbas.extensions import db
from tabbas.text import fold_text


def list_categories() -> Sequence[Category]:
    return db.session.scalars(select(Category).order_by(Category.sort_order)).all()


def check_category_ids(category_ids: list[str]) -> None:
    known_ids = db.session.scalars(select(Category.id).where(Category.id.in_(category_ids)))
    unknown_ids = sorted(set(category_ids) - set(known_ids))
    if unknown_ids:
        raise InvalidInputError(f"categoryIds has unknown ids {unknown_ids}", field="categoryIds")


def check_name_is_unused(name: str, category_id: str) -> None:
    for category in list_categories():
        if category.id != category_id and fold_text(category.name) == fold_text(name):
            raise ConflictError(f"category {category.id} already has the name {name!r}")


def add_category(name: str, group_name: str) -> Category:
    category_id = "_".join(re.findall("[a-z0-9]+", fold_text(name)))
    if not category_id:
        raise InvalidInputError(f"name is {name!r}; expected at least one letter or digit")
    if db.session.get(Category, category_id):
        raise ConflictError(f"category {category_id} already exists")
    check_name_is_unused(name, category_id)
    last_sort_order = db.session.scalar(select(func.max(Category.sort_order))) or 0
    category = Category(
        id=category_id, name=name, group_name=group_name, sort_order=last_sort_order + 1
    )
    db.session.add(category)
    return category


def rename_category(category_id: str, name: str) -> None:
    """The id stays the same, so providers and packages keep the category."""
    category = db.session.get(Category, category_id)
    if category is None:
        raise NotFoundError(f"category {category_id} does not exist")
    check_name_is_unused(name, category_id)
    category.name = name
