from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee
from shiftmark.errors import ForbiddenError, NotFoundError
from shiftmark.files.models import FileKind, OwnerKind
from shiftmark.files.service import attach_file
from shiftmark.inspections.models import Inspection, InspectionItem, InspectionResult
from shiftmark.inspections.plans import mark_plan_inspected
from shiftmark.inspections.schemas import (
    InspectionDetail,
    InspectionQuery,
    InspectionSummary,
    InspectionSync,
)
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.pagination import Page, fetch_page
from shiftmark.records import find_replayed_record
from shiftmark.tasks.models import Task

INSPECTION_SUMMARIES: Select[*tuple[Any, ...]] = select(
    *Inspection.__table__.columns,
    Inspection.plan_id.is_(None).label("quick"),
    Employee.id.label("employee_id"),
    Employee.full_name.label("employee_name"),
).join_from(Inspection, Employee, Inspection.created_by == Employee.id)

ITEM_DETAILS: Select[*tuple[Any, ...]] = (
    select(
        *InspectionItem.__table__.columns,
        InspectionItem.photo_id.label("photo_url"),
        Task.id.label("task_id"),
        Task.status.label("task_status"),
    )
    .outerjoin_from(InspectionItem, Task, Task.inspection_item_id == InspectionItem.id)
    .order_by(InspectionItem.position)
)


async def list_inspections(
    session: AsyncSession, *, actor: Actor, query: InspectionQuery
) -> Page[InspectionSummary]:
    conditions = [Inspection.company_id == actor.company_id]
    if not actor.is_manager:
        conditions.append(Inspection.created_by == actor.employee_id)
    if query.plan_id:
        conditions.append(Inspection.plan_id == query.plan_id)
    order_by: list[QueryableAttribute[Any]] = [Inspection.completed_at, Inspection.id]
    if query.failures_first:
        order_by.insert(0, Inspection.has_failures)
    return await fetch_page(
        session,
        INSPECTION_SUMMARIES.where(*conditions),
        item_type=InspectionSummary,
        query=query,
        order_by=order_by,
        descending=True,
    )


async def get_inspection(
    session: AsyncSession, *, actor: Actor, inspection_id: UUID
) -> InspectionDetail:
    result = await session.execute(
        INSPECTION_SUMMARIES.where(
            Inspection.id == inspection_id, Inspection.company_id == actor.company_id
        )
    )
    summary = result.mappings().one_or_none()
    if summary is None:
        raise NotFoundError(collection=Inspection.__tablename__, id=str(inspection_id))
    if not actor.can_see_records_of(summary["employee_id"]):
        raise ForbiddenError
    items = await session.execute(ITEM_DETAILS.where(InspectionItem.inspection_id == inspection_id))
    return InspectionDetail.model_validate({**summary, "items": items.all()})


async def _attach_photos(session: AsyncSession, *, actor: Actor, body: InspectionSync) -> None:
    for item in body.items:
        if item.photo_id:
            await attach_file(
                session,
                actor=actor,
                file_id=item.photo_id,
                kind=FileKind.PHOTO,
                owner_kind=OwnerKind.INSPECTION,
                owner_id=body.id,
            )


async def _store_inspection(
    session: AsyncSession, *, actor: Actor, body: InspectionSync, now: datetime
) -> None:
    # A phone with a wrong clock must not lose the record, so its times are clamped, not refused.
    completed_at = min(body.completed_at, now)
    if body.plan_id:
        await mark_plan_inspected(
            session, actor=actor, plan_id=body.plan_id, completed_at=completed_at
        )
    await _attach_photos(session, actor=actor, body=body)
    fail_count = sum(item.result is InspectionResult.FAIL for item in body.items)
    session.add(
        Inspection(
            **body.model_dump(include={"id", "plan_id", "title"}),
            company_id=actor.company_id,
            created_by=actor.employee_id,
            created_at=now,
            started_at=min(body.started_at, completed_at),
            completed_at=completed_at,
            item_count=len(body.items),
            fail_count=fail_count,
            has_failures=fail_count > 0,
        )
    )
    await session.flush()
    session.add_all(
        InspectionItem(
            **item.model_dump(),
            id=uuid4(),
            company_id=actor.company_id,
            inspection_id=body.id,
            position=position,
        )
        for position, item in enumerate(body.items)
    )
    await session.flush()


async def sync_inspection(
    session: AsyncSession, *, actor: Actor, body: InspectionSync, now: datetime
) -> InspectionDetail:
    if await find_replayed_record(session, Inspection, body.id, actor=actor) is None:
        await _store_inspection(session, actor=actor, body=body, now=now)
        await publish_change(
            session,
            Collection.INSPECTIONS,
            company_id=actor.company_id,
            employee_ids=[actor.employee_id],
        )
    return await get_inspection(session, actor=actor, inspection_id=body.id)
