from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession


async def seed_history(session: AsyncSession, now: datetime) -> None:
    pass
