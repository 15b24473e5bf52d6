from collections import defaultdict
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee
from shiftmark.employees.queries import NAME_ORDER, get_visible_employee
from shiftmark.leave.holidays import list_holidays
from shiftmark.leave.rules import list_dates
from shiftmark.pagination import Page, fetch_page
from shiftmark.points.models import VerificationPoint
from shiftmark.reports.facts import ABSENCES, OVERTIME, SHIFTS, DateRange, build_parameters
from shiftmark.schemas import ResponseModel
from shiftmark.text import build_search_conditions
from shiftmark.timesheets.rules import get_day_state
from shiftmark.timesheets.schemas import (
    Timesheet,
    TimesheetDay,
    TimesheetQuery,
    TimesheetShift,
    TimesheetSummary,
)
from shiftmark.timesheets.summaries import (
    EMPLOYEES,
    IS_ON_PAYROLL,
    SUMMARIES,
    department_id_at_month_end,
)

SHIFT_ROWS = (
    select(
        SHIFTS,
        Employee.full_name.label("employee_name"),
        VerificationPoint.name.label("point_name"),
    )
    .join_from(SHIFTS, Employee, SHIFTS.c.employee_id == Employee.id)
    .join(VerificationPoint, SHIFTS.c.point_id == VerificationPoint.id)
    .order_by(*NAME_ORDER, SHIFTS.c.planned_start)
)


class EmployeeKey(ResponseModel):
    id: UUID


async def list_timesheets(
    session: AsyncSession, *, actor: Actor, query: TimesheetQuery
) -> Page[TimesheetSummary]:
    statement = EMPLOYEES.where(
        IS_ON_PAYROLL, *build_search_conditions(query.search, Employee.folded_name)
    )
    if query.department_id:
        statement = statement.where(department_id_at_month_end == query.department_id)
    parameters = build_parameters(actor, query.dates)
    page = await fetch_page(
        session,
        statement.params(parameters),
        item_type=EmployeeKey,
        query=query,
        order_by=NAME_ORDER,
    )
    # In a single statement, PostgreSQL may total every matching employee before it sorts them.
    is_on_page = Employee.id.in_([employee.id for employee in page.items])
    summaries = await session.execute(SUMMARIES.where(is_on_page).order_by(*NAME_ORDER), parameters)
    return Page[TimesheetSummary](items=summaries.all(), next_cursor=page.next_cursor)


async def _load_days(
    session: AsyncSession, *, actor: Actor, employee_id: UUID, dates: DateRange
) -> list[TimesheetDay]:
    async def load_by_date(statement: Select[*tuple[Any, ...]]) -> dict[date, list[Row[Any]]]:
        statement = statement.where(statement.selected_columns.employee_id == employee_id)
        rows_by_date = defaultdict(list)
        for row in await session.execute(statement, build_parameters(actor, dates)):
            rows_by_date[row.date].append(row)
        return rows_by_date

    shift_rows = await load_by_date(SHIFT_ROWS)
    absences = await load_by_date(select(ABSENCES).order_by(ABSENCES.c.half_day, ABSENCES.c.kind))
    overtime = await load_by_date(select(OVERTIME).order_by(OVERTIME.c.type))
    holidays = await list_holidays(session, actor=actor, year=dates.first_date.year)
    holiday_names = {holiday.date: holiday.name for holiday in holidays}

    def build_day(day: date) -> TimesheetDay:
        shifts = [TimesheetShift.model_validate(row) for row in shift_rows[day]]
        return TimesheetDay(
            date=day,
            state=get_day_state(
                shifts,
                has_absence=bool(absences[day]),
                has_overtime=bool(overtime[day]),
                is_holiday=day in holiday_names,
            ),
            holiday_name=holiday_names.get(day),
            shifts=shifts,
            absences=absences[day],
            overtime=overtime[day],
        )

    return [build_day(day) for day in list_dates(dates.first_date, dates.day_count)]


async def get_timesheet(
    session: AsyncSession, *, actor: Actor, employee_id: UUID, dates: DateRange
) -> Timesheet:
    await get_visible_employee(session, actor=actor, employee_id=employee_id)
    summaries = await session.execute(
        SUMMARIES.where(Employee.id == employee_id), build_parameters(actor, dates)
    )
    return Timesheet(
        summary=summaries.one(),
        days=await _load_days(session, actor=actor, employee_id=employee_id, dates=dates),
    )
