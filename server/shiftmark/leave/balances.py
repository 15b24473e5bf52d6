"""Balances are derived from allowances, adjustments and the dates that requests charge."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    ScalarSelect,
    SQLColumnExpression,
    bindparam,
    extract,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.employees.models import Employee
from shiftmark.leave.models import (
    AbsenceDate,
    AbsenceKind,
    AbsenceState,
    LeaveAdjustment,
    PastAllowance,
)
from shiftmark.leave.schemas import LeaveBalance

YEAR = bindparam("year", type_=Integer)


def _sum_annual_leave(condition: ColumnElement[bool]) -> ScalarSelect[Decimal]:
    return (
        select(func.coalesce(func.sum(AbsenceDate.fraction), 0))
        .where(
            AbsenceDate.employee_id == Employee.id,
            AbsenceDate.kind == AbsenceKind.ANNUAL,
            extract("year", AbsenceDate.date) == YEAR,
            condition,
        )
        .scalar_subquery()
    )


def _sum_adjustments(condition: SQLColumnExpression[bool]) -> ScalarSelect[Decimal]:
    return (
        select(func.coalesce(func.sum(LeaveAdjustment.days), 0))
        .where(LeaveAdjustment.employee_id == Employee.id, LeaveAdjustment.year == YEAR, condition)
        .scalar_subquery()
    )


PAST_ALLOWANCE = (
    select(PastAllowance.days)
    .where(PastAllowance.employee_id == Employee.id, PastAllowance.last_year >= YEAR)
    .order_by(PastAllowance.last_year)
    .limit(1)
    .scalar_subquery()
)
ADJUSTED_DAYS = _sum_adjustments(~LeaveAdjustment.counts_as_used)
IMPORTED_USED_DAYS = -_sum_adjustments(LeaveAdjustment.counts_as_used)
BALANCE_STATEMENT = select(
    Employee.id.label("employee_id"),
    YEAR.label("year"),
    (func.coalesce(PAST_ALLOWANCE, Employee.annual_leave_days) + ADJUSTED_DAYS).label("earned"),
    (_sum_annual_leave(AbsenceDate.state != AbsenceState.PENDING) + IMPORTED_USED_DAYS).label(
        "used"
    ),
    _sum_annual_leave(AbsenceDate.state == AbsenceState.PENDING).label("pending"),
).where(Employee.id == bindparam("employee_id"))


async def load_balance(session: AsyncSession, *, employee_id: UUID, year: int) -> LeaveBalance:
    connection = await session.connection()
    result = await connection.execute(BALANCE_STATEMENT, {"employee_id": employee_id, "year": year})
    return LeaveBalance.model_validate(result.one())
