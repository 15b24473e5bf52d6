from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.clock import convert_to_utc
from shiftmark.deletions.service import delete_record, validate_not_deleted
from shiftmark.employees.queries import get_active_employee
from shiftmark.errors import ForbiddenError, ValidationFailedError
from shiftmark.inspections.models import InspectionItem
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import send_notification
from shiftmark.records import find_replayed_record, get_record, lock_key
from shiftmark.tasks.errors import ItemHasTaskError
from shiftmark.tasks.models import Task, TaskStatus
from shiftmark.tasks.queries import get_task
from shiftmark.tasks.schemas import TaskCreate, TaskDetail, TaskPatch

DUE_FIELDS = {"due_date", "due_time"}


def _validate_position(task: Task) -> None:
    if (task.lat is None) != (task.lng is None):
        raise ValidationFailedError(field="lat", detail="lat and lng must be set together")


async def _validate_item_has_no_task(session: AsyncSession, *, actor: Actor, item_id: UUID) -> None:
    await get_record(session, InspectionItem, item_id, actor=actor, lock=True)
    if await session.scalar(select(Task.id).where(Task.inspection_item_id == item_id)):
        raise ItemHasTaskError(inspection_item_id=str(item_id))


async def _publish_task_change(session: AsyncSession, task: Task) -> None:
    await publish_change(
        session, Collection.TASKS, company_id=task.company_id, employee_ids=[task.assignee_id]
    )


async def _notify_assignee(
    session: AsyncSession, task: Task, *, actor: Actor, now: datetime
) -> None:
    if task.assignee_id != actor.employee_id:
        await send_notification(
            session,
            NotificationKind.TASK_ASSIGNED,
            company_id=task.company_id,
            recipient_ids=[task.assignee_id],
            now=now,
            record_id=task.id,
            params={"title": task.title},
        )


async def _lock_visible_task(session: AsyncSession, *, actor: Actor, task_id: UUID) -> Task:
    task = await get_record(session, Task, task_id, actor=actor, lock=True)
    if not actor.can_see_records_of(task.assignee_id):
        raise ForbiddenError
    return task


async def create_task(
    session: AsyncSession, *, actor: Actor, body: TaskCreate, now: datetime
) -> TaskDetail:
    if await find_replayed_record(session, Task, body.id, actor=actor) is None:
        await validate_not_deleted(session, Task, body.id)
        await get_active_employee(session, actor=actor, employee_id=body.assignee_id)
        if body.inspection_item_id:
            await _validate_item_has_no_task(session, actor=actor, item_id=body.inspection_item_id)
        task = Task(
            **body.model_dump(exclude=DUE_FIELDS),
            company_id=actor.company_id,
            created_by=actor.employee_id,
            created_at=now,
            due_at=convert_to_utc(body.due_date, body.due_time, actor.time_zone),
        )
        _validate_position(task)
        session.add(task)
        await _notify_assignee(session, task, actor=actor, now=now)
        await _publish_task_change(session, task)
    return await get_task(session, actor=actor, task_id=body.id)


async def update_task(
    session: AsyncSession, *, actor: Actor, task_id: UUID, body: TaskPatch, now: datetime
) -> TaskDetail:
    task = await get_record(session, Task, task_id, actor=actor, lock=True)
    is_reassigned = body.assignee_id not in (None, task.assignee_id)
    if is_reassigned:
        await get_active_employee(session, actor=actor, employee_id=body.assignee_id)
        # Reaches the previous assignee.
        await _publish_task_change(session, task)

    for name, value in body.model_dump(exclude_unset=True, exclude=DUE_FIELDS).items():
        setattr(task, name, value)
    local_due_at = task.due_at.astimezone(actor.time_zone)
    task.due_at = convert_to_utc(
        body.due_date or local_due_at.date(), body.due_time or local_due_at.time(), actor.time_zone
    )
    _validate_position(task)

    if is_reassigned and task.status is TaskStatus.OPEN:
        await _notify_assignee(session, task, actor=actor, now=now)
    await _publish_task_change(session, task)
    return await get_task(session, actor=actor, task_id=task_id)


async def complete_task(
    session: AsyncSession, *, actor: Actor, task_id: UUID, completed_at: datetime, now: datetime
) -> TaskDetail:
    task = await _lock_visible_task(session, actor=actor, task_id=task_id)
    if task.status is TaskStatus.OPEN:
        task.status = TaskStatus.DONE
        # The phone's clock can be ahead.
        task.completed_at = min(completed_at, now)
        await _publish_task_change(session, task)
    return await get_task(session, actor=actor, task_id=task_id)


async def reopen_task(session: AsyncSession, *, actor: Actor, task_id: UUID) -> TaskDetail:
    task = await _lock_visible_task(session, actor=actor, task_id=task_id)
    task.status = TaskStatus.OPEN
    task.completed_at = None
    await _publish_task_change(session, task)
    return await get_task(session, actor=actor, task_id=task_id)


async def delete_task(session: AsyncSession, *, actor: Actor, task_id: UUID) -> None:
    """A task that is already gone is not an error, so the request can be repeated."""
    await lock_key(session, task_id)
    if await session.get(Task, task_id) is None:
        return
    task = await get_record(session, Task, task_id, actor=actor, lock=True)
    await delete_record(session, task)
    await _publish_task_change(session, task)
