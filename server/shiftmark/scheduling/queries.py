"""The week view."""

from datetime import date

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.leave.rules import list_dates
from shiftmark.pagination import Page, fetch_page
from shiftmark.points.models import VerificationPoint
from shiftmark.requests.absences import is_absence_between
from shiftmark.requests.models import ABSENCE_LAST_DATE, StaffRequest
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


def _build_filter_conditions(
    filters: ScheduleFilters, dates: list[date]
) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [Shift.date.between(dates[0], dates[-1])]
    if filters.point_id:
        conditions.append(Shift.point_id == filters.point_id)
    if filters.department_id:
        members = select(Employee.id).where(Employee.department_id == filters.department_id)
        conditions.append(Shift.employee_id.in_(members.correlate(None)))
    return conditions


def build_shift_conditions(
    actor: Actor, filters: ScheduleFilters, dates: list[date]
) -> list[ColumnElement[bool]]:
    return [Shift.company_id == actor.company_id, *_build_filter_conditions(filters, dates)]


def _build_absence_conditions(
    actor: Actor, filters: ScheduleWeekQuery | ScheduleAbsenceQuery, dates: list[date]
) -> list[ColumnElement[bool]]:
    conditions = [
        is_absence_between(actor.company_id, dates[0], dates[-1]),
        Employee.id == StaffRequest.employee_id,
        Employee.status == EmployeeStatus.ACTIVE,
    ]
    if filters.department_id:
        conditions.append(Employee.department_id == filters.department_id)
    return conditions


async def _count_shifts_by_date(
    session: AsyncSession, *conditions: SQLColumnExpression[bool]
) -> dict[date, int]:
    statement = select(Shift.date, func.count()).where(*conditions).group_by(Shift.date)
    return dict((await session.execute(statement)).all())


async def get_week(
    session: AsyncSession, *, actor: Actor, query: ScheduleWeekQuery
) -> ScheduleWeek:
    """An absence has no point, so `point_id` filters only the shifts."""
    dates = list_dates(query.first_date, DAYS_PER_WEEK)
    # Counted apart, each total is read from an index without visiting the table.
    conditions = build_shift_conditions(actor, query, dates)
    shift_counts = await _count_shifts_by_date(session, *conditions)
    needs_cover_counts = await _count_shifts_by_date(session, *conditions, Shift.needs_cover)
    absent_columns = [
        func.count(StaffRequest.employee_id.distinct()).filter(
            StaffRequest.start_date <= day, day <= ABSENCE_LAST_DATE
        )
        for day in dates
    ]
    absent_counts = await session.execute(
        select(*absent_columns).where(*_build_absence_conditions(actor, query, dates))
    )

    days = [
        ScheduleDay(
            date=day,
            shift_count=shift_counts.get(day, 0),
            needs_cover_count=needs_cover_counts.get(day, 0),
            absent_count=absent_count,
        )
        for day, absent_count in zip(dates, absent_counts.one(), strict=True)
    ]
    return ScheduleWeek(days=days)


async def list_day_shifts(
    session: AsyncSession, *, actor: Actor, query: ScheduleShiftQuery
) -> Page[ShiftSummary]:
    statement = SHIFT_SUMMARIES.add_columns(VerificationPoint.name, Employee.folded_name).where(
        # Scoped by the point's company, PostgreSQL reads point by point until the page is full.
        VerificationPoint.company_id == actor.company_id,
        *_build_filter_conditions(query, [query.date]),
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
