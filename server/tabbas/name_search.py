"""Search by name among few enough rows to scan: agents, territories, a territory's providers."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select, true

from tabbas.text import fold_text


def build_name_filter(text: str, *columns: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match rows whose columns hold every word of text, ignoring case and diacritics."""
    row_text = func.lower(func.unaccent(func.concat_ws(" ", *columns)))
    # unaccent also replaces curly quotes, so it applies to the terms too. A subquery runs it once.
    terms = [select(func.unaccent(word)).scalar_subquery() for word in fold_text(text).split()]
    return and_(true(), *(func.strpos(row_text, term) > 0 for term in terms))
