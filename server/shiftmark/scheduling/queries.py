"""The week view."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.leave.rules import MAX_LEAVE_DAYS, list_dates
from shiftmark.pagination import Page, fetch_page
from shiftmark.points.models import VerificationPoint
from shiftmark.requests.models import RequestStatus, StaffRequest
from shiftmark.scheduling.rules import DAYS_PER_WEEK
from shiftmark.scheduling.schemas import (
    ScheduleAbsence,
    ScheduleAbsenceQuery,
    ScheduleDay,
    ScheduleFilters,
    ScheduleShiftQuery,
    ScheduleWeek,
    ScheduleWeekQuery,
)
from shiftmark.shifts.models import Shift
from shiftmark.shifts.queries import SHIFT_SUMMARIES
from shiftmark.shifts.schemas import ShiftSummary
from shiftmark.workflows.models import RequestType

# Leave stores its last date, and a medical visit its number of report days.
ABSENCE_LAST_DATE = func.coalesce(
    StaffRequest.end_date, StaffRequest.start_date + StaffRequest.report_days - 1
).label("last_date")


def is_absence_between(actor: Actor, first_date: date, last_date: date) -> ColumnElement[bool]:
    return and_(
        StaffRequest.company_id == actor.company_id,
        StaffRequest.type.in_([RequestType.LEAVE, RequestType.VISIT]),
        StaffRequest.status == RequestStatus.APPROVED,
        # The lower bound keeps earlier years out of the index scan.
        StaffRequest.start_date.between(first_date - timedelta(days=MAX_LEAVE_DAYS), last_date),
        ABSENCE_LAST_DATE >= func.greatest(first_date, StaffRequest.start_date),  # noqa: SIM300 (SQL)
    )


def build_shift_conditions(
    actor: Actor, filters: ScheduleFilters, dates: list[date]
) -> list[ColumnElement[bool]]:
    conditions = [Shift.company_id == actor.company_id, Shift.date.between(dates[0], dates[-1])]
    if filters.point_id:
        conditions.append(Shift.point_id == filters.point_id)
    if filters.department_id:
        members = select(Employee.id).where(Employee.department_id == filters.department_id)
        conditions.append(Shift.employee_id.in_(members.correlate(None)))
    return conditions


def _build_absence_conditions(
    actor: Actor, filters: ScheduleWeekQuery | ScheduleAbsenceQuery, dates: list[date]
) -> list[ColumnElement[bool]]:
    conditions = [
        is_absence_between(actor, dates[0], dates[-1]),
        Employee.id == StaffRequest.employee_id,
        Employee.status == EmployeeStatus.ACTIVE,
    ]
    if filters.department_id:
        conditions.append(Employee.department_id == filters.department_id)
    return conditions


async def get_week(
    session: AsyncSession, *, actor: Actor, query: ScheduleWeekQuery
) -> ScheduleWeek:
    """An absence has no point, so `point_id` filters only the shifts."""
    dates = list_dates(query.first_date, DAYS_PER_WEEK)
    shift_rows = await session.execute(
        select(Shift.date, func.count(), func.count().filter(Shift.needs_cover))
        .where(*build_shift_conditions(actor, query, dates))
        .group_by(Shift.date)
    )
    shift_counts = {day: counts for day, *counts in shift_rows}
    absent_columns = [
        func.count(StaffRequest.employee_id.distinct()).filter(is_absence_between(actor, day, day))
        for day in dates
    ]
    absent_counts = await session.execute(
        select(*absent_columns).where(*_build_absence_conditions(actor, query, dates))
    )

    days = []
    for day, absent_count in zip(dates, absent_counts.one(), strict=True):
        shift_count, needs_cover_count = shift_counts.get(day, (0, 0))
        days.append(
            ScheduleDay(
                date=day,
                shift_count=shift_count,
                needs_cover_count=needs_cover_count,
                absent_count=absent_count,
            )
        )
    return ScheduleWeek(days=days)


async def list_day_shifts(
    session: AsyncSession, *, actor: Actor, query: ScheduleShiftQuery
) -> Page[ShiftSummary]:
    statement = SHIFT_SUMMARIES.add_columns(VerificationPoint.name, Employee.folded_name).where(
        *build_shift_conditions(actor, query, [query.date])
    )
    if query.only_needing_cover:
        statement = statement.where(Shift.needs_cover)
    order_by = [VerificationPoint.name, Shift.planned_start, Employee.folded_name, Shift.id]
    return await fetch_page(
        session, statement, item_type=ShiftSummary, query=query, order_by=order_by
    )


async def list_day_absences(
    session: AsyncSession, *, actor: Actor, query: ScheduleAbsenceQuery
) -> Page[ScheduleAbsence]:
    statement = select(
        StaffRequest.id,
        StaffRequest.leave_type,
        StaffRequest.half_day,
        ABSENCE_LAST_DATE,
        Employee.full_name.label("employee_name"),
        Employee.folded_name,
    ).where(*_build_absence_conditions(actor, query, [query.date]))
    order_by = [Employee.folded_name, StaffRequest.id]
    return await fetch_page(
        session, statement, item_type=ScheduleAbsence, query=query, order_by=order_by
    )
