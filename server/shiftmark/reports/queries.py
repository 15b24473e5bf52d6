from datetime import date
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    Label,
    Numeric,
    Select,
    Subquery,
    Uuid,
    bindparam,
    cast,
    func,
    literal_column,
    null,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.types import TypeEngine

from shiftmark.auth.actor import Actor
from shiftmark.database import disable_generic_plans
from shiftmark.employees.models import Employee
from shiftmark.employment.departments import join_department_on_date
from shiftmark.errors import ValidationFailedError
from shiftmark.leave.rules import list_dates
from shiftmark.organization.models import Department
from shiftmark.records import get_record
from shiftmark.reports.facts import (
    ABSENCES,
    ACCIDENTS,
    COMPANY_ID,
    OVERTIME,
    SHIFTS,
    DateRange,
    build_parameters,
)
from shiftmark.reports.schemas import (
    Report,
    ReportBucket,
    ReportDepartment,
    ReportInterval,
    ReportQuery,
    ReportTotals,
)

MAX_DAY_COUNT = 366
DEPARTMENT_ID = bindparam("department_id", type_=Uuid)
METRIC_TYPES: dict[str, TypeEngine[Any]] = {
    "leave_days": Numeric(),
    "overtime_minutes": Integer(),
    "late_count": Integer(),
    "accident_count": Integer(),
}
ONE: ColumnElement[int] = literal_column("1")


def _select_metric(facts: Subquery, **values: ColumnElement[Any]) -> Select[*tuple[Any, ...]]:
    """Has a column for each metric. Those that `values` does not name are null."""
    return select(
        facts.c.employee_id,
        facts.c.date,
        *(
            values.get(name, cast(null(), type_)).label(name)
            for name, type_ in METRIC_TYPES.items()
        ),
    )


METRIC_VALUES = union_all(
    _select_metric(ABSENCES, leave_days=ABSENCES.c.days).where(ABSENCES.c.is_leave),
    _select_metric(OVERTIME, overtime_minutes=OVERTIME.c.minutes),
    _select_metric(SHIFTS, late_count=ONE).where(SHIFTS.c.late),
    _select_metric(ACCIDENTS, accident_count=ONE),
).subquery("metric_values")


def _sum_metrics(rows: Subquery) -> list[Label[Any]]:
    return [func.coalesce(func.sum(rows.c[name]), 0).label(name) for name in METRIC_TYPES]


def _sum_by_bucket_and_department(interval: ReportInterval, *, is_filtered: bool) -> Subquery:
    values = METRIC_VALUES.c
    bucket = func.date_trunc(literal_column(f"'{interval}'"), cast(values.date, DateTime))
    statement, department_id = join_department_on_date(
        select(bucket.label("bucket"), *_sum_metrics(METRIC_VALUES))
        .join_from(METRIC_VALUES, Employee, values.employee_id == Employee.id)
        .where(Employee.company_id == COMPANY_ID),
        values.date,
        company_id=COMPANY_ID,
    )
    if is_filtered:
        statement = statement.where(department_id == DEPARTMENT_ID)
    return (
        statement.add_columns(department_id.label("department_id"))
        .group_by(bucket, department_id)
        .subquery("sums")
    )


@cache
def _build_statement(interval: ReportInterval, *, is_filtered: bool) -> Select[*tuple[Any, ...]]:
    """Returns a row for each bucket, and one without a date for each department."""
    sums = _sum_by_bucket_and_department(interval, is_filtered=is_filtered)
    bucket_date = cast(sums.c.bucket, Date)
    return (
        select(bucket_date.label("date"), Department.id, Department.name, *_sum_metrics(sums))
        .outerjoin_from(sums, Department, sums.c.department_id == Department.id)
        .group_by(func.grouping_sets(sums.c.bucket, tuple_(Department.id, Department.name)))
        .order_by(Department.name)
    )


def _list_bucket_dates(dates: DateRange, interval: ReportInterval) -> list[date]:
    days = list_dates(dates.first_date, dates.day_count)
    if interval is ReportInterval.DAY:
        return days
    return sorted({day.replace(day=1) for day in days})


async def get_report(session: AsyncSession, *, actor: Actor, query: ReportQuery) -> Report:
    dates = DateRange(query.from_date, query.to_date)
    if not 1 <= dates.day_count <= MAX_DAY_COUNT:
        raise ValidationFailedError(
            field="toDate", detail=f"the range must span 1 to {MAX_DAY_COUNT} days"
        )
    if query.department_id:
        await get_record(
            session, Department, query.department_id, actor=actor, include_archived=True
        )
    # A generic plan expects few records in a range, and compares each with every transfer.
    await disable_generic_plans(session)
    connection = await session.connection()
    result = await connection.execute(
        _build_statement(query.interval, is_filtered=query.department_id is not None),
        build_parameters(actor, dates) | {DEPARTMENT_ID.key: query.department_id},
    )

    rows = result.all()
    buckets = {row.date: ReportBucket.model_validate(row) for row in rows if row.date}
    departments = [ReportDepartment.model_validate(row) for row in rows if not row.date]
    return Report(
        totals=ReportTotals(
            **{name: sum(getattr(row, name) for row in departments) for name in METRIC_TYPES}
        ),
        buckets=[
            buckets.get(day) or ReportBucket(date=day)
            for day in _list_bucket_dates(dates, query.interval)
        ],
        departments=departments,
    )
