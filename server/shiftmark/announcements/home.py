from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.schemas import ResponseModel


class AnnouncementsHome(ResponseModel):
    pass


async def get_announcements_home(
    session: AsyncSession, *, actor: Actor, now: datetime
) -> AnnouncementsHome:
    return AnnouncementsHome()
