from anyascii import anyascii
from sqlalchemy import ColumnElement, Index, SQLColumnExpression, or_


def fold_text(text: str) -> str:
    """Returns the form that searching and sorting compare: lowercase ASCII, without accents."""
    return anyascii(text).lower()


def build_search_index(name: str, *column_names: str) -> Index:
    """A trigram index, which serves `build_search_conditions` for words of 3 or more characters."""
    operator_classes = dict.fromkeys(column_names, "gin_trgm_ops")
    return Index(name, *column_names, postgresql_using="gin", postgresql_ops=operator_classes)


def build_search_conditions(
    search: str, *folded_columns: SQLColumnExpression[str]
) -> list[ColumnElement[bool]]:
    """Each word of `search` has to occur in one of `folded_columns`, in any order."""
    return [
        or_(*(column.contains(word, autoescape=True) for column in folded_columns))
        for word in fold_text(search).split()
    ]
