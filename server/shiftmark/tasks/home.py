from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.schemas import ResponseModel


class TasksHome(ResponseModel):
    pass


async def get_tasks_home(session: AsyncSession, *, actor: Actor, now: datetime) -> TasksHome:
    return TasksHome()
