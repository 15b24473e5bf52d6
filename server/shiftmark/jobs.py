"""The schedule of background jobs.

The broker can drop a task, so every job is periodic, idempotent and finds its work in the database.
"""

from datetime import datetime, timedelta
from typing import Protocol

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.jobs import delete_expired_credentials


class Job(Protocol):
    __name__: str

    async def __call__(self, session: AsyncSession, *, now: datetime) -> None: ...


async def delete_consumed_broker_messages(session: AsyncSession, *, now: datetime) -> None:
    """Kombu's SQL transport keeps consumed messages. With another broker the table is absent."""
    if await session.scalar(select(func.to_regclass("kombu_message"))):
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


JOB_INTERVALS: dict[Job, timedelta] = {
    delete_consumed_broker_messages: timedelta(minutes=10),
    delete_expired_credentials: timedelta(hours=1),
}
