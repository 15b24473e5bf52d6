"""An employee's department on a past date, for reports."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    case,
    func,
    literal_column,
    select,
)

from shiftmark.employees.models import Employee
from shiftmark.employment.models import EmploymentEntry, EmploymentEntryKind, EntryStatus
from shiftmark.employment.queries import HISTORY_ORDER

# Inlined, because the plan of a prepared statement would read every hire to find the few moves.
MOVE_KINDS = [
    literal_column(f"'{kind}'", Text)
    for kind in (EmploymentEntryKind.TRANSFER, EmploymentEntryKind.REHIRE)
]


def join_department_on_date(
    statement: Select[*tuple[Any, ...]],
    record_date: SQLColumnExpression[date],
    *,
    company_id: SQLColumnExpression[UUID] | UUID,
) -> tuple[Select[*tuple[Any, ...]], ColumnElement[UUID | None]]:
    """Returns `statement`, which must join `Employee`, and the department's id on `record_date`.

    Only ended periods are joined, and few employees have any; other dates use the current value.
    """
    previous_move_date = func.lag(EmploymentEntry.effective_date, 1, date.min).over(
        partition_by=EmploymentEntry.employee_id, order_by=HISTORY_ORDER
    )
    ended_periods = (
        select(
            EmploymentEntry.employee_id,
            EmploymentEntry.previous_department_id.label("department_id"),
            previous_move_date.label("start_date"),
            EmploymentEntry.effective_date.label("end_date"),
        )
        .where(
            EmploymentEntry.company_id == company_id,
            EmploymentEntry.kind.in_(MOVE_KINDS),
            EmploymentEntry.status == EntryStatus.APPLIED,
        )
        .subquery()
    )
    period = ended_periods.c
    contains_record = and_(
        period.employee_id == Employee.id,
        period.start_date <= record_date,
        record_date < period.end_date,
    )
    department_id = case(
        (period.employee_id.is_(None), Employee.department_id), else_=period.department_id
    )
    return statement.outerjoin(ended_periods, contains_record), department_id
