from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentActor, CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.pagination import Page
from shiftmark.schemas import PathId
from shiftmark.tasks import queries, service
from shiftmark.tasks.schemas import TaskCompletion, TaskCreate, TaskDetail, TaskPatch, TaskQuery

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("")
async def list_tasks(
    query: Annotated[TaskQuery, Query()], actor: CurrentActor, session: Session
) -> Page[TaskDetail]:
    """By due date, latest first for status=done. An employee gets only their own tasks."""
    return await queries.list_tasks(session, actor=actor, query=query)


@router.post("", status_code=201)
async def create_task(
    body: TaskCreate, actor: CurrentManager, session: Session, now: Now
) -> TaskDetail:
    return await service.create_task(session, actor=actor, body=body, now=now)


@router.get("/{id}")
async def get_task(task_id: PathId, actor: CurrentActor, session: Session) -> TaskDetail:
    return await queries.get_task(session, actor=actor, task_id=task_id)


@router.patch("/{id}")
async def update_task(
    task_id: PathId, body: TaskPatch, actor: CurrentManager, session: Session, now: Now
) -> TaskDetail:
    return await service.update_task(session, actor=actor, task_id=task_id, body=body, now=now)


@router.delete("/{id}", status_code=204)
async def delete_task(task_id: PathId, actor: CurrentManager, session: Session) -> None:
    await service.delete_task(session, actor=actor, task_id=task_id)


@router.post("/{id}/complete")
async def complete_task(
    task_id: PathId, body: TaskCompletion, actor: CurrentActor, session: Session, now: Now
) -> TaskDetail:
    return await service.complete_task(
        session, actor=actor, task_id=task_id, completed_at=body.completed_at, now=now
    )


@router.post("/{id}/reopen")
async def reopen_task(task_id: PathId, actor: CurrentActor, session: Session) -> TaskDetail:
    return await service.reopen_task(session, actor=actor, task_id=task_id)
