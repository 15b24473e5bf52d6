from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession


async def seed_inspections(session: AsyncSession, now: datetime) -> None:
    pass
