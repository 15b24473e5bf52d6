from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from shiftmark.companies.models import Company
from shiftmark.employees.models import Employee
from shiftmark.leave.holidays import get_country_holidays
from shiftmark.leave.models import AbsenceDate, AbsenceKind, AbsenceState, HalfDay, HolidayOverride
from shiftmark.leave.rules import (
    MAX_LEAVE_DAYS,
    WorkCalendar,
    list_dates,
    select_charged_dates,
    validate_leave_period,
)
from shiftmark.leave.schemas import LeavePeriod
from shiftmark.shifts.models import Shift


def _select_dates(
    column: InstrumentedAttribute[date], *conditions: ColumnElement[bool]
) -> ScalarSelect[Any]:
    is_in_range = column.between(bindparam("first_date"), bindparam("last_date"))
    return select(func.array_agg(column)).where(is_in_range, *conditions).scalar_subquery()


def _select_booked_dates(*, other_half: HalfDay) -> ScalarSelect[Any]:
    return _select_dates(
        AbsenceDate.date,
        AbsenceDate.employee_id == Employee.id,
        AbsenceDate.kind != AbsenceKind.REPORT,
        AbsenceDate.state != AbsenceState.RETAINED,
        AbsenceDate.half_day.is_distinct_from(other_half),
    )


def _select_overridden_dates(condition: ColumnElement[bool]) -> ScalarSelect[Any]:
    return _select_dates(HolidayOverride.date, HolidayOverride.company_id == Company.id, condition)


CALENDAR_STATEMENT = (
    select(
        Company.country,
        Employee.working_days,
        Employee.works_on_holidays,
        _select_overridden_dates(HolidayOverride.name.is_not(None)).label("added_holidays"),
        _select_overridden_dates(HolidayOverride.name.is_(None)).label("removed_holidays"),
        _select_dates(Shift.date, Shift.employee_id == Employee.id).label("shift_dates"),
        _select_booked_dates(other_half=HalfDay.PM).label("booked_mornings"),
        _select_booked_dates(other_half=HalfDay.AM).label("booked_afternoons"),
    )
    .join_from(Employee, Company, Employee.company_id == Company.id)
    .where(Employee.id == bindparam("employee_id"))
)


async def load_work_calendar(
    session: AsyncSession, *, employee_id: UUID, first_date: date, last_date: date
) -> WorkCalendar:
    connection = await session.connection()
    result = await connection.execute(
        CALENDAR_STATEMENT,
        {"employee_id": employee_id, "first_date": first_date, "last_date": last_date},
    )
    row = result.one()
    holidays = set(row.added_holidays or ())
    for year in range(first_date.year, last_date.year + 1):
        holidays.update(get_country_holidays(row.country, year))
    holidays.difference_update(row.removed_holidays or ())
    return WorkCalendar(
        weekdays=set(row.working_days),
        holidays=set() if row.works_on_holidays else holidays,
        shift_dates=set(row.shift_dates or ()),
        booked_mornings=set(row.booked_mornings or ()),
        booked_afternoons=set(row.booked_afternoons or ()),
    )


async def compute_charged_dates(
    session: AsyncSession, *, employee_id: UUID, period: LeavePeriod
) -> list[date]:
    validate_leave_period(period)
    calendar = await load_work_calendar(
        session, employee_id=employee_id, first_date=period.start_date, last_date=period.end_date
    )
    return select_charged_dates(period, calendar)


async def find_next_free_date(session: AsyncSession, *, employee_id: UUID, today: date) -> date:
    """The first working day after `today` without leave, or tomorrow if a year has none."""
    dates = list_dates(today + timedelta(days=1), MAX_LEAVE_DAYS)
    calendar = await load_work_calendar(
        session, employee_id=employee_id, first_date=dates[0], last_date=dates[-1]
    )
    free_dates = (
        day for day in dates if calendar.is_working_day(day) and not calendar.is_booked(day)
    )
    return next(free_dates, dates[0])
