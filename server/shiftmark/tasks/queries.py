from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee
from shiftmark.errors import ForbiddenError, NotFoundError
from shiftmark.pagination import Page, fetch_page
from shiftmark.tasks.models import Task, TaskStatus
from shiftmark.tasks.schemas import TaskDetail, TaskQuery

Author = aliased(Employee)

TASK_DETAILS: Select[*tuple[Any, ...]] = (
    select(
        *Task.__table__.columns,
        Employee.full_name.label("assignee_name"),
        Author.full_name.label("author_name"),
    )
    .join_from(Task, Employee, Task.assignee_id == Employee.id)
    .join(Author, Task.created_by == Author.id)
)


async def list_tasks(session: AsyncSession, *, actor: Actor, query: TaskQuery) -> Page[TaskDetail]:
    conditions = [Task.company_id == actor.company_id]
    if not actor.is_manager:
        conditions.append(Task.assignee_id == actor.employee_id)
    if query.assignee_id:
        conditions.append(Task.assignee_id == query.assignee_id)
    if query.status:
        conditions.append(Task.status == query.status)
    return await fetch_page(
        session,
        TASK_DETAILS.where(*conditions),
        item_type=TaskDetail,
        query=query,
        order_by=(Task.due_at, Task.id),
        descending=query.status is TaskStatus.DONE,
    )


async def get_task(session: AsyncSession, *, actor: Actor, task_id: UUID) -> TaskDetail:
    await session.flush()
    result = await session.execute(
        TASK_DETAILS.where(Task.id == task_id, Task.company_id == actor.company_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(collection=Task.__tablename__, id=str(task_id))
    if not actor.can_see_records_of(row.assignee_id):
        raise ForbiddenError
    return TaskDetail.model_validate(row)
