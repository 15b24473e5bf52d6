from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.schemas import ResponseModel


class AccidentsHome(ResponseModel):
    pass


async def get_accidents_home(
    session: AsyncSession, *, actor: Actor, now: datetime
) -> AccidentsHome:
    return AccidentsHome()
