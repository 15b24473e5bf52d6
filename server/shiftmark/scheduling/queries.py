"""The week view."""

from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Date, Select, any_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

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


def _select_member_ids(actor: Actor, department_id: UUID) -> Select[UUID]:
    return (
        select(Employee.id)
        .where(Employee.company_id == actor.company_id, Employee.department_id == department_id)
        .correlate(None)
    )


def _is_member(
    actor: Actor, employee_id: QueryableAttribute[UUID], department_id: UUID
) -> ColumnElement[bool]:
    """IS TRUE makes it a lookup in a hash table. A bare IN is a join with an index scan per row."""
    return employee_id.in_(_select_member_ids(actor, department_id)).is_(True)


def _build_filter_conditions(actor: Actor, filters: ScheduleFilters) -> list[ColumnElement[bool]]:
    conditions = []
    if filters.point_id:
        conditions.append(Shift.point_id == filters.point_id)
    if filters.department_id:
        conditions.append(_is_member(actor, Shift.employee_id, filters.department_id))
    return conditions


def _build_absence_conditions(
    actor: Actor, filters: ScheduleWeekQuery | ScheduleAbsenceQuery, dates: list[date]
) -> list[ColumnElement[bool]]:
    former_staff = select(Employee.id).where(
        Employee.company_id == actor.company_id, Employee.status == EmployeeStatus.EXITED
    )
    conditions = [
        is_absence_between(actor.company_id, dates[0], dates[-1]),
        StaffRequest.employee_id.not_in(former_staff.correlate(None)),
    ]
    if filters.department_id:
        conditions.append(_is_member(actor, StaffRequest.employee_id, filters.department_id))
    return conditions


def _select_counts_by_date(dates: list[date]) -> Select[date, int]:
    return (
        select(Shift.date, func.count())
        .where(Shift.date.between(dates[0], dates[-1]))
        .group_by(Shift.date)
    )


def _select_department_shift_counts(
    actor: Actor, department_id: UUID, dates: list[date]
) -> Select[date, int]:
    """Scoped by the members' company, it reads only the index by employee."""
    member_ids = func.array(_select_member_ids(actor, department_id).scalar_subquery())
    return _select_counts_by_date(dates).where(Shift.employee_id == any_(member_ids))


def _select_point_shift_counts(
    actor: Actor, filters: ScheduleFilters, dates: list[date]
) -> Select[date, int]:
    """Counts one range of the index by point for each date, which is faster than grouping."""
    day = func.unnest(literal(dates, ARRAY(Date))).column_valued("day")
    point_ids = select(VerificationPoint.id).where(VerificationPoint.company_id == actor.company_id)
    shift_count = select(func.count()).where(
        Shift.point_id == any_(func.array(point_ids.scalar_subquery())),
        Shift.date == day,
        *_build_filter_conditions(actor, filters),
    )
    return select(day, shift_count.scalar_subquery())


async def _load_counts(session: AsyncSession, statement: Select[date, int]) -> dict[date, int]:
    return dict((await session.execute(statement)).all())


async def get_week(
    session: AsyncSession, *, actor: Actor, query: ScheduleWeekQuery
) -> ScheduleWeek:
    """An absence has no point, so `point_id` filters only the shifts."""
    dates = list_dates(query.first_date, DAYS_PER_WEEK)
    shift_counts = await _load_counts(
        session,
        _select_department_shift_counts(actor, query.department_id, dates)
        if query.department_id and not query.point_id
        else _select_point_shift_counts(actor, query, dates),
    )
    # Counted apart, because `needs_cover` is in neither of those indexes.
    needs_cover_counts = await _load_counts(
        session,
        _select_counts_by_date(dates).where(
            Shift.company_id == actor.company_id,
            Shift.needs_cover,
            *_build_filter_conditions(actor, query),
        ),
    )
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
        Shift.date == query.date,
        *_build_filter_conditions(actor, query),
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
    statement = (
        select(
            StaffRequest.id,
            StaffRequest.leave_type,
            StaffRequest.half_day,
            ABSENCE_LAST_DATE,
            Employee.full_name.label("employee_name"),
            Employee.folded_name,
        )
        .join_from(StaffRequest, Employee, StaffRequest.employee_id == Employee.id)
        .where(*_build_absence_conditions(actor, query, [query.date]))
    )
    order_by = [Employee.folded_name, StaffRequest.id]
    return await fetch_page(
        session, statement, item_type=ScheduleAbsence, query=query, order_by=order_by
    )
