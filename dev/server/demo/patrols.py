from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession


async def seed_patrols(session: AsyncSession, now: datetime) -> None:
    pass
