from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee
from shiftmark.employees.queries import get_active_employee
from shiftmark.errors import ForbiddenError
from shiftmark.inspections.models import InspectionPlan
from shiftmark.inspections.schemas import (
    InspectionPlanCreate,
    InspectionPlanDetail,
    InspectionPlanPage,
    InspectionPlanPatch,
)
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import send_notification
from shiftmark.pagination import PageQuery, fetch_page
from shiftmark.records import apply_patch, find_replayed_record, get_record

IS_INSPECTED = (InspectionPlan.last_inspected_at >= InspectionPlan.scheduled_at).is_(True)

PLAN_DETAILS: Select[*tuple[Any, ...]] = select(
    *InspectionPlan.__table__.columns,
    Employee.full_name.label("assignee_name"),
    IS_INSPECTED.label("is_inspected"),
).outerjoin_from(InspectionPlan, Employee, InspectionPlan.assignee_id == Employee.id)


async def get_plans_version(session: AsyncSession, *, actor: Actor) -> int:
    """0 until the company has a plan. The app refetches its offline copy when this changes."""
    version = await session.scalar(
        select(func.sum(InspectionPlan.revision)).where(
            InspectionPlan.company_id == actor.company_id
        )
    )
    return version or 0


async def list_plans(
    session: AsyncSession, *, actor: Actor, query: PageQuery
) -> InspectionPlanPage:
    # Read first, so that a concurrent change makes the version older than the page, never newer.
    version = await get_plans_version(session, actor=actor)
    statement = PLAN_DETAILS.where(
        InspectionPlan.company_id == actor.company_id, InspectionPlan.archived_at.is_(None)
    )
    if not actor.is_manager:
        statement = statement.where(
            or_(
                InspectionPlan.assignee_id.is_(None),
                InspectionPlan.assignee_id == actor.employee_id,
            )
        )
    order_by = (InspectionPlan.name, InspectionPlan.id)
    page = await fetch_page(
        session, statement, item_type=InspectionPlanDetail, query=query, order_by=order_by
    )
    return InspectionPlanPage(items=page.items, next_cursor=page.next_cursor, version=version)


async def _load_plan_detail(session: AsyncSession, plan_id: UUID) -> InspectionPlanDetail:
    await session.flush()
    result = await session.execute(PLAN_DETAILS.where(InspectionPlan.id == plan_id))
    return InspectionPlanDetail.model_validate(result.one())


async def get_plan(session: AsyncSession, *, actor: Actor, plan_id: UUID) -> InspectionPlanDetail:
    plan = await get_record(session, InspectionPlan, plan_id, actor=actor)
    if plan.assignee_id and not actor.can_see_records_of(plan.assignee_id):
        raise ForbiddenError
    return await _load_plan_detail(session, plan_id)


async def _publish_plan_change(session: AsyncSession, plan: InspectionPlan) -> None:
    await publish_change(
        session, Collection.INSPECTION_PLANS, company_id=plan.company_id, to_everyone=True
    )


async def _notify_assignee(
    session: AsyncSession, plan: InspectionPlan, *, actor: Actor, now: datetime
) -> None:
    if plan.assignee_id not in (None, actor.employee_id):
        await send_notification(
            session,
            NotificationKind.INSPECTION_ASSIGNED,
            company_id=plan.company_id,
            recipient_ids=[plan.assignee_id],
            now=now,
            record_id=plan.id,
            params={"title": plan.name},
        )


async def create_plan(
    session: AsyncSession, *, actor: Actor, body: InspectionPlanCreate, now: datetime
) -> InspectionPlanDetail:
    if await find_replayed_record(session, InspectionPlan, body.id, actor=actor) is None:
        if body.assignee_id:
            await get_active_employee(session, actor=actor, employee_id=body.assignee_id)
        plan = InspectionPlan(
            **body.model_dump(),
            company_id=actor.company_id,
            created_by=actor.employee_id,
            created_at=now,
            scheduled_at=now,
        )
        session.add(plan)
        await _notify_assignee(session, plan, actor=actor, now=now)
        await _publish_plan_change(session, plan)
    return await _load_plan_detail(session, body.id)


async def update_plan(
    session: AsyncSession, *, actor: Actor, plan_id: UUID, body: InspectionPlanPatch, now: datetime
) -> InspectionPlanDetail:
    plan = await get_record(session, InspectionPlan, plan_id, actor=actor, lock=True)
    if body.assignee_id and body.assignee_id != plan.assignee_id:
        await get_active_employee(session, actor=actor, employee_id=body.assignee_id)
    previous_schedule = (plan.assignee_id, plan.due_date)
    apply_patch(plan, body)
    plan.revision += 1
    if (plan.assignee_id, plan.due_date) != previous_schedule:
        plan.scheduled_at = now
        await _notify_assignee(session, plan, actor=actor, now=now)
    await _publish_plan_change(session, plan)
    return await _load_plan_detail(session, plan_id)


async def archive_plan(
    session: AsyncSession, *, actor: Actor, plan_id: UUID, now: datetime
) -> None:
    plan = await get_record(
        session, InspectionPlan, plan_id, actor=actor, lock=True, include_archived=True
    )
    plan.archived_at = plan.archived_at or now
    plan.revision += 1
    await _publish_plan_change(session, plan)


async def mark_plan_inspected(
    session: AsyncSession, *, actor: Actor, plan_id: UUID, completed_at: datetime
) -> None:
    """Accepts an archived or reassigned plan, because the run may have been queued before that."""
    plan = await get_record(
        session, InspectionPlan, plan_id, actor=actor, lock=True, include_archived=True
    )
    if plan.assignee_id and not actor.can_see_records_of(plan.assignee_id):
        # The plan stays due for its assignee.
        return
    plan.last_inspected_at = max(completed_at, plan.last_inspected_at or completed_at)
    plan.revision += 1
    await publish_change(
        session,
        Collection.INSPECTION_PLANS,
        company_id=plan.company_id,
        employee_ids=[plan.assignee_id or actor.employee_id],
    )
