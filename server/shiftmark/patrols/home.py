from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.schemas import ResponseModel


class PatrolsHome(ResponseModel):
    pass


async def get_patrols_home(session: AsyncSession, *, actor: Actor, now: datetime) -> PatrolsHome:
    return PatrolsHome()
