from datetime import datetime
from typing import Protocol

from sqlalchemy.ext.asyncio import AsyncSession


class Job(Protocol):
    """A background job. The worker commits its session afterwards."""

    __name__: str

    async def __call__(self, session: AsyncSession, *, now: datetime) -> None: ...
