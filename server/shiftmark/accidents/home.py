from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.accidents.models import Accident
from shiftmark.accidents.queries import IS_UNRESOLVED
from shiftmark.auth.actor import Actor
from shiftmark.schemas import ResponseModel


class AccidentsHome(ResponseModel):
    # Includes those under investigation.
    open_count: int


async def get_accidents_home(
    session: AsyncSession, *, actor: Actor, now: datetime
) -> AccidentsHome:
    result = await session.execute(
        select(func.count()).where(Accident.company_id == actor.company_id, IS_UNRESOLVED)
    )
    return AccidentsHome(open_count=result.scalar_one())
