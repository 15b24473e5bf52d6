"""Loads what a batch can conflict with, in a constant number of statements."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.points.models import VerificationPoint
from shiftmark.requests.absences import load_away_dates
from shiftmark.scheduling.rules import ONE_DAY, Availability, CheckedBatch, ShiftDraft, check_drafts
from shiftmark.shifts.models import Shift


async def _load_employees(
    session: AsyncSession, employee_ids: Collection[UUID], *, lock: bool
) -> dict[UUID, Availability]:
    statement = select(
        Employee.id, Employee.full_name, Employee.status, Employee.hire_date, Employee.exit_date
    ).where(Employee.id.in_(employee_ids))
    if lock:
        # One order for every transaction, so that two batches cannot deadlock.
        statement = statement.order_by(Employee.id).with_for_update(key_share=True)
    return {
        row.id: Availability(
            row.full_name, row.status is EmployeeStatus.ACTIVE, row.hire_date, row.exit_date
        )
        for row in await session.execute(statement)
    }


async def _load_archived_point_ids(
    session: AsyncSession, point_ids: Collection[UUID], *, lock: bool
) -> set[UUID]:
    point = VerificationPoint
    statement = select(point.id, point.archived_at).where(point.id.in_(point_ids))
    if lock:
        statement = statement.order_by(point.id).with_for_update(key_share=True)
    return {row.id for row in await session.execute(statement) if row.archived_at}


async def find_conflicts(
    session: AsyncSession, drafts: Sequence[ShiftDraft], *, actor: Actor, lock: bool
) -> CheckedBatch:
    """A draft with a stored shift's id replaces it. With `lock`, the result holds until commit."""
    if not drafts:
        return CheckedBatch()
    first_date = min(draft.date for draft in drafts)
    last_date = max(draft.date for draft in drafts)
    employees = await _load_employees(session, {draft.employee_id for draft in drafts}, lock=lock)
    archived_point_ids = await _load_archived_point_ids(
        session, {draft.point_id for draft in drafts}, lock=lock
    )
    away_dates = await load_away_dates(
        session,
        company_id=actor.company_id,
        employee_ids=list(employees),
        first_date=first_date,
        last_date=last_date,
    )
    for employee_id, dates in away_dates.items():
        employees[employee_id].away_dates.update(dates)

    draft_ids = {draft.id for draft in drafts}
    stored_shifts = select(
        Shift.id, Shift.employee_id, Shift.date, Shift.planned_start, Shift.planned_end
    ).where(
        Shift.employee_id.in_(list(employees)),
        Shift.date.between(first_date - ONE_DAY, last_date + ONE_DAY),
    )
    for shift_id, employee_id, day, start, end in await session.execute(stored_shifts):
        if shift_id not in draft_ids:
            employees[employee_id].periods_by_date[day].append((start, end))

    return check_drafts(
        drafts,
        employees=employees,
        archived_point_ids=archived_point_ids,
        time_zone=actor.time_zone,
    )
