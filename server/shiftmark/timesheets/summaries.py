"""The statement behind the timesheet list, one employee's timesheet and the export's summary."""

from typing import Any

from sqlalchemy import ColumnElement, FromClause, Subquery, and_, exists, func, or_, select, true

from shiftmark.employees.models import Employee
from shiftmark.employment.departments import join_department_on_date
from shiftmark.leave.models import LeaveType
from shiftmark.organization.models import Department
from shiftmark.reports.facts import (
    ABSENCES,
    ADVANCES,
    COMPANY_ID,
    FIRST_DATE,
    LAST_DATE,
    OVERTIME,
    SHIFTS,
)
from shiftmark.requests.models import OvertimeType
from shiftmark.shifts.models import ShiftStatus


def sum_values(value: ColumnElement[Any], *conditions: ColumnElement[bool]) -> ColumnElement[Any]:
    return func.coalesce(func.sum(value).filter(*conditions), 0)


def _aggregate_per_employee(facts: Subquery, **totals: ColumnElement[Any]) -> FromClause:
    columns = (total.label(name) for name, total in totals.items())
    return select(*columns).where(facts.c.employee_id == Employee.id).correlate(Employee).lateral()


SHIFT_TOTALS = _aggregate_per_employee(
    SHIFTS,
    planned_minutes=sum_values(SHIFTS.c.planned_minutes),
    worked_minutes=sum_values(SHIFTS.c.worked_minutes),
    break_minutes=sum_values(SHIFTS.c.break_minutes),
    worked_count=func.count(SHIFTS.c.worked_minutes),
    missed_count=func.count().filter(SHIFTS.c.status == ShiftStatus.MISSED),
    late_count=func.count().filter(SHIFTS.c.late),
    late_minutes=sum_values(SHIFTS.c.late_minutes),
    unreviewed_count=func.count().filter(SHIFTS.c.needs_review),
)
OVERTIME_TOTALS = _aggregate_per_employee(
    OVERTIME,
    overtime_minutes=sum_values(OVERTIME.c.minutes),
    **{
        f"{type_}_overtime_minutes": sum_values(OVERTIME.c.minutes, OVERTIME.c.type == type_)
        for type_ in OvertimeType
    },
)
ABSENCE_TOTALS = _aggregate_per_employee(
    ABSENCES,
    leave_days=sum_values(ABSENCES.c.days, ABSENCES.c.is_leave),
    report_days=sum_values(ABSENCES.c.days, ~ABSENCES.c.is_leave),
    **{
        f"{type_}_leave_days": sum_values(ABSENCES.c.days, ABSENCES.c.kind == type_.value)
        for type_ in LeaveType
    },
)

EMPLOYEES, department_id_at_month_end = join_department_on_date(
    select(Employee.id, Employee.folded_name).where(Employee.company_id == COMPANY_ID),
    LAST_DATE,
    company_id=COMPANY_ID,
)
SUMMARIES = (
    EMPLOYEES.add_columns(
        Employee.full_name.label("employee_name"),
        Department.name.label("department_name"),
        SHIFT_TOTALS,
        OVERTIME_TOTALS,
        ABSENCE_TOTALS,
    )
    .outerjoin_from(Employee, Department, Department.id == department_id_at_month_end)
    .join_from(Employee, SHIFT_TOTALS, true())
    .join_from(Employee, OVERTIME_TOTALS, true())
    .join_from(Employee, ABSENCE_TOTALS, true())
)

# Records count outside the employment's dates too, since a rehire replaces those.
IS_ON_PAYROLL = or_(
    and_(
        Employee.hire_date <= LAST_DATE,
        or_(Employee.exit_date.is_(None), Employee.exit_date >= FIRST_DATE),
    ),
    *(
        exists().where(facts.c.employee_id == Employee.id)
        for facts in (SHIFTS, ABSENCES, OVERTIME, ADVANCES)
    ),
)
