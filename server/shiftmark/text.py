from anyascii import anyascii
from sqlalchemy import ColumnElement, SQLColumnExpression, or_


def fold_text(text: str) -> str:
    """Returns the form that searching and sorting compare: lowercase ASCII, without accents."""
    return anyascii(text).lower()


def build_search_conditions(
    search: str, *folded_columns: SQLColumnExpression[str]
) -> list[ColumnElement[bool]]:
    """Each word of `search` has to occur in one of `folded_columns`, in any order."""
    return [
        or_(*(column.contains(word, autoescape=True) for column in folded_columns))
        for word in fold_text(search).split()
    ]
