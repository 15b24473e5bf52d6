from collections.abc import AsyncIterator
from datetime import datetime
from typing import Any, Protocol

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.database import CompanyRecord

# Bounds one run, so that a backlog does not hold up the other jobs.
MAX_ROWS_PER_RUN = 500


class Job(Protocol):
    """A background job. The worker commits its session afterwards."""

    __name__: str

    async def __call__(self, session: AsyncSession, *, now: datetime) -> None: ...


async def lock_each_row(
    session: AsyncSession, model: type[CompanyRecord], statement: Select[*tuple[Any, ...]]
) -> AsyncIterator[Row[*tuple[Any, ...]]]:
    """Yields each row of `statement` with its `model` record locked, and commits after each.

    A request therefore waits for one row's work at most. A row that is locked elsewhere, or that
    no longer matches `statement`, is skipped.
    """
    ids_statement = statement.with_only_columns(model.id).limit(MAX_ROWS_PER_RUN)
    locking_statement = statement.with_for_update(of=model, key_share=True, skip_locked=True)
    for record_id in (await session.scalars(ids_statement)).all():
        result = await session.execute(locking_statement.where(model.id == record_id))
        if row := result.one_or_none():
            yield row
            await session.commit()
