from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.inspections.plans import get_plans_version
from shiftmark.pagination import Page
from shiftmark.schemas import ResponseModel
from shiftmark.tasks.models import TaskStatus
from shiftmark.tasks.queries import list_tasks
from shiftmark.tasks.schemas import TaskDetail, TaskQuery


class TasksHome(ResponseModel):
    """The first page of the caller's open tasks, and the version of the inspection plans."""

    open_tasks: Page[TaskDetail]
    inspection_plans_version: int


async def get_tasks_home(session: AsyncSession, *, actor: Actor, now: datetime) -> TasksHome:
    query = TaskQuery.model_construct(assignee_id=actor.employee_id, status=TaskStatus.OPEN)
    return TasksHome(
        open_tasks=await list_tasks(session, actor=actor, query=query),
        inspection_plans_version=await get_plans_version(session, actor=actor),
    )
