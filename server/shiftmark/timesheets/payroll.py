"""The payroll export's two tables. Their headings and labels are text that users read."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import Any

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, case, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.companies.models import Company
from shiftmark.employees.models import Employee
from shiftmark.employees.queries import NAME_ORDER
from shiftmark.employment.departments import join_department_on_date
from shiftmark.leave.models import LeaveType
from shiftmark.organization.models import Department
from shiftmark.points.models import VerificationPoint
from shiftmark.reports.facts import (
    ADVANCES,
    COMPANY_ID,
    SHIFTS,
    DateRange,
    build_parameters,
    convert_to_local,
)
from shiftmark.requests.models import OvertimeType
from shiftmark.shifts.models import ShiftStatus
from shiftmark.timesheets.queries import SHIFT_ROWS
from shiftmark.timesheets.schemas import PayrollTable
from shiftmark.timesheets.spreadsheets import CellFormat, Table, write_csv, write_xlsx
from shiftmark.timesheets.summaries import IS_ON_PAYROLL, SUMMARIES, sum_values

BATCH_SIZE = 500


@dataclass(frozen=True)
class Column:
    heading: str
    value: SQLColumnExpression[Any]
    cell_format: CellFormat = CellFormat.NUMBER


def _build_hours_column(heading: str, minutes: ColumnElement[int]) -> Column:
    """Hours are not rounded, so the shifts add up to the summary."""
    return Column(heading, cast(minutes, Double) / 60.0, CellFormat.DECIMAL)


def _build_advance_column(currency: str) -> Column:
    total = select(sum_values(ADVANCES.c.amount)).where(
        ADVANCES.c.employee_id == Employee.id, ADVANCES.c.currency == currency
    )
    return Column(f"Advances {currency}", total.scalar_subquery(), CellFormat.AMOUNT)


PERSON_COLUMNS = [
    Column("Employee", Employee.full_name, CellFormat.TEXT),
    # Names can repeat; addresses cannot.
    Column("E-mail", Employee.email, CellFormat.TEXT),
    Column("Department", Department.name, CellFormat.SHORT_TEXT),
]

_totals = SUMMARIES.selected_columns
SUMMARY_COLUMNS = [
    *PERSON_COLUMNS,
    Column("IBAN", Employee.iban, CellFormat.TEXT),
    Column("Shifts to review", _totals.unreviewed_count),
    _build_hours_column("Planned hours", _totals.planned_minutes),
    _build_hours_column("Worked hours", _totals.worked_minutes),
    _build_hours_column("Break hours", _totals.break_minutes),
    Column("Worked shifts", _totals.worked_count),
    Column("Missed shifts", _totals.missed_count),
    Column("Late arrivals", _totals.late_count),
    Column("Late minutes", _totals.late_minutes),
    *(
        _build_hours_column(f"{type_.title()} overtime hours", _totals[f"{type_}_overtime_minutes"])
        for type_ in OvertimeType
    ),
    *(Column(f"{type_.title()} leave days", _totals[f"{type_}_leave_days"]) for type_ in LeaveType),
    Column("Report days", _totals.report_days),
]

STATUS_LABEL = case(
    (SHIFTS.c.displaced, "On leave"),
    *((SHIFTS.c.status == status, status.title()) for status in ShiftStatus),
)
SHIFT_COLUMNS = [
    *PERSON_COLUMNS,
    Column("Date", SHIFTS.c.date, CellFormat.DATE),
    Column("Point", VerificationPoint.name, CellFormat.SHORT_TEXT),
    Column("Status", STATUS_LABEL, CellFormat.SHORT_TEXT),
    Column("Review", case((SHIFTS.c.needs_review, "To review")), CellFormat.SHORT_TEXT),
    Column("Planned start", convert_to_local(SHIFTS.c.planned_start), CellFormat.DATE_TIME),
    Column("Planned end", convert_to_local(SHIFTS.c.planned_end), CellFormat.DATE_TIME),
    Column("Clock-in", convert_to_local(SHIFTS.c.clock_in_at), CellFormat.DATE_TIME),
    Column("Clock-out", convert_to_local(SHIFTS.c.clock_out_at), CellFormat.DATE_TIME),
    _build_hours_column("Planned hours", SHIFTS.c.planned_minutes),
    _build_hours_column("Worked hours", SHIFTS.c.worked_minutes),
    _build_hours_column("Break hours", SHIFTS.c.break_minutes),
    Column("Late minutes", SHIFTS.c.late_minutes),
]


async def _build_table(
    session: AsyncSession, table: PayrollTable, *, actor: Actor, dates: DateRange
) -> Table:
    parameters = build_parameters(actor, dates)
    columns: Sequence[Column]
    if table is PayrollTable.SUMMARY:
        currencies = await session.scalars(
            select(ADVANCES.c.currency).distinct().order_by(ADVANCES.c.currency), parameters
        )
        columns = [*SUMMARY_COLUMNS, *map(_build_advance_column, currencies)]
        statement = SUMMARIES.where(IS_ON_PAYROLL).order_by(*NAME_ORDER)
    else:
        columns = SHIFT_COLUMNS
        statement, department_id = join_department_on_date(
            SHIFT_ROWS, SHIFTS.c.date, company_id=COMPANY_ID
        )
        statement = statement.outerjoin(Department, Department.id == department_id)
    statement = statement.with_only_columns(*(column.value for column in columns))
    connection = await session.connection()
    result = await connection.stream(statement, parameters)
    return Table(
        name=table.title(),
        formats_by_heading={column.heading: column.cell_format for column in columns},
        fetch_batch=partial(result.fetchmany, BATCH_SIZE),
    )


async def export_xlsx(
    session: AsyncSession, *, actor: Actor, dates: DateRange, output_path: Path
) -> None:
    tables = [
        await _build_table(session, table, actor=actor, dates=dates) for table in PayrollTable
    ]
    await write_xlsx(tables, output_path, title=f"Payroll, {dates.first_date:%B %Y}")


async def export_csv(
    session: AsyncSession, *, actor: Actor, dates: DateRange, table: PayrollTable, output_path: Path
) -> None:
    company = await session.get_one(Company, actor.company_id)
    await write_csv(
        await _build_table(session, table, actor=actor, dates=dates),
        output_path,
        country=company.country,
    )
