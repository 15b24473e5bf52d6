"""Expands a plan into the shifts that it would create."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.errors import NotFoundError
from shiftmark.organization.models import Department
from shiftmark.points.models import VerificationPoint
from shiftmark.records import get_record
from shiftmark.scheduling.rules import (
    DAYS_PER_WEEK,
    ShiftDraft,
    list_pattern_dates,
    validate_batch_size,
)
from shiftmark.scheduling.schemas import CopyWeekPlan, RepeatPlan
from shiftmark.shifts.models import Shift

# A cover stands in for one absence, so a copy goes to the employee whose shift it was.
REGULAR_EMPLOYEE_ID = func.coalesce(Shift.original_employee_id, Shift.employee_id)


async def _list_employee_ids(
    session: AsyncSession, *, actor: Actor, plan: RepeatPlan
) -> list[UUID]:
    statement = select(Employee.id).where(Employee.company_id == actor.company_id)
    if plan.department_id:
        await get_record(session, Department, plan.department_id, actor=actor)
        statement = statement.where(Employee.department_id == plan.department_id)
    if plan.employee_ids is None:
        statement = statement.where(Employee.status == EmployeeStatus.ACTIVE)
        return list(await session.scalars(statement))

    # Someone who has exited since being picked stays in, so that the preview names them.
    employee_ids = list(await session.scalars(statement.where(Employee.id.in_(plan.employee_ids))))
    if unknown_ids := set(plan.employee_ids).difference(employee_ids):
        raise NotFoundError(collection=Employee.__tablename__, id=str(min(unknown_ids)))
    return employee_ids


async def build_repeat_drafts(
    session: AsyncSession, *, actor: Actor, plan: RepeatPlan
) -> list[ShiftDraft]:
    dates = list_pattern_dates(plan.pattern, plan.first_date, plan.last_date)
    await get_record(session, VerificationPoint, plan.point_id, actor=actor)
    employee_ids = await _list_employee_ids(session, actor=actor, plan=plan)
    validate_batch_size(len(employee_ids) * len(dates))
    series_ids = {employee_id: uuid4() for employee_id in employee_ids}
    return [
        ShiftDraft(
            uuid4(), employee_id, plan.point_id, day, plan.start_time, plan.end_time, series_id
        )
        for employee_id, series_id in series_ids.items()
        for day in dates
    ]


def _build_source_conditions(actor: Actor, plan: CopyWeekPlan) -> list[ColumnElement[bool]]:
    last_date = plan.source_date + timedelta(days=DAYS_PER_WEEK - 1)
    conditions = [
        Shift.company_id == actor.company_id,
        Shift.date.between(plan.source_date, last_date),
    ]
    if plan.point_id:
        conditions.append(Shift.point_id == plan.point_id)
    if plan.department_id:
        members = select(Employee.id).where(Employee.department_id == plan.department_id)
        conditions.append(REGULAR_EMPLOYEE_ID.in_(members))
    return conditions


async def build_copy_drafts(
    session: AsyncSession, *, actor: Actor, plan: CopyWeekPlan
) -> list[ShiftDraft]:
    conditions = _build_source_conditions(actor, plan)
    shift_count = await session.execute(select(func.count()).where(*conditions))
    validate_batch_size(shift_count.scalar_one())
    source_shifts = await session.execute(
        select(
            REGULAR_EMPLOYEE_ID.label("employee_id"),
            Shift.point_id,
            Shift.date,
            Shift.planned_start,
            Shift.planned_end,
        )
        .where(*conditions)
        .order_by(Shift.planned_start)
    )
    offset = plan.target_date - plan.source_date
    return [
        ShiftDraft(
            id=uuid4(),
            employee_id=shift.employee_id,
            point_id=shift.point_id,
            date=shift.date + offset,
            start_time=shift.planned_start.astimezone(actor.time_zone).time(),
            end_time=shift.planned_end.astimezone(actor.time_zone).time(),
        )
        for shift in source_shifts
    ]
