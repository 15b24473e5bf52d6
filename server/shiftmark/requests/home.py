from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.schemas import ResponseModel


class RequestsHome(ResponseModel):
    pass


async def get_requests_home(session: AsyncSession, *, actor: Actor, now: datetime) -> RequestsHome:
    return RequestsHome()
