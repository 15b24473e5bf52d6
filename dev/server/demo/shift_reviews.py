from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession


async def seed_shift_reviews(session: AsyncSession, now: datetime) -> None:
    pass
