from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Integer, Select, literal_column, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from shiftmark.database import disable_generic_plans
from shiftmark.errors import ValidationFailedError
from shiftmark.schemas import RequestModel, ResponseModel, SearchText, StorableText

MAX_PAGE_SIZE = 200
# A cursor comes from the client, so its values have to fit PostgreSQL's types.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: StorableText,
    int: Annotated[int, Field(ge=-(2**63), lt=2**63)],
}

ItemT = TypeVar("ItemT", bound=ResponseModel)


class PageQuery(RequestModel):
    """The base of every list's query parameters."""

    cursor: Annotated[str, Field(max_length=8000)] | None = None
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)


class SearchQuery(PageQuery):
    search: SearchText = ""


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@cache
def _get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    item_types = tuple(CURSOR_VALUE_TYPES.get(type_, type_) for type_ in value_types)
    cursor_type: Any = GenericAlias(tuple, item_types)
    return TypeAdapter(cursor_type)


def _decode_cursor(cursor: str, order_by: Sequence[QueryableAttribute[Any]]) -> tuple[Any, ...]:
    adapter = _get_cursor_adapter(tuple(column.type.python_type for column in order_by))
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ValidationFailedError(field="cursor", detail="not a cursor of this list") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    *,
    item_type: type[ItemT],
    query: PageQuery,
    order_by: Sequence[QueryableAttribute[Any]],
    descending: bool = False,
) -> Page[ItemT]:
    """Returns one keyset page.

    `statement` selects columns named like the fields of `item_type`, and the `order_by` columns,
    which are not nullable and end with a unique one.
    """
    if query.cursor:
        key, last_key = tuple_(*order_by), _decode_cursor(query.cursor, order_by)
        statement = statement.where(key < last_key if descending else key > last_key)
    if isinstance(query, SearchQuery) and query.search:
        # No one plan suits both rare and common words.
        await disable_generic_plans(session)
    ordering = [column.desc() if descending else column.asc() for column in order_by]
    # With a bound LIMIT, PostgreSQL plans a prepared statement again for each execution.
    row_limit = literal_column(str(query.limit + 1), Integer)
    # The connection skips the ORM's result processing, and with it the session's autoflush.
    await session.flush()
    connection = await session.connection()
    result = await connection.execute(statement.order_by(*ordering).limit(row_limit))
    column_names = list(result.keys())
    rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]

    next_cursor = None
    if len(rows) > query.limit:
        rows.pop()
        next_key = [rows[-1][column.key] for column in order_by]
        next_cursor = urlsafe_b64encode(to_json(next_key)).decode()
    page_type = Page[item_type]  # type: ignore[valid-type]  # mypy needs a static type argument.
    return page_type(items=rows, next_cursor=next_cursor)
