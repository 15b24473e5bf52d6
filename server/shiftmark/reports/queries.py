from collections import defaultdict
from datetime import date
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Select,
    Subquery,
    Uuid,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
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
ONE: ColumnElement[int] = literal_column("1")

# Values by the name of their field in `ReportTotals`.
Metrics = dict[str, Decimal]


def _select_metric(
    name: str, facts: Subquery, value: ColumnElement[Any]
) -> Select[*tuple[Any, ...]]:
    metric: ColumnElement[str] = literal_column(f"'{name}'")
    return select(metric.label("metric"), facts.c.employee_id, facts.c.date, value.label("value"))


METRIC_VALUES = union_all(
    _select_metric("leave_days", ABSENCES, ABSENCES.c.days).where(ABSENCES.c.is_leave),
    _select_metric("overtime_minutes", OVERTIME, OVERTIME.c.minutes),
    _select_metric("late_count", SHIFTS, ONE).where(SHIFTS.c.late),
    _select_metric("accident_count", ACCIDENTS, ONE),
).subquery("metric_values")


def _sum_by_date_and_department(*, is_filtered: bool) -> Subquery:
    values = METRIC_VALUES.c
    statement, department_id = join_department_on_date(
        select(values.metric, values.date, func.sum(values.value).label("value"))
        .join_from(METRIC_VALUES, Employee, values.employee_id == Employee.id)
        .where(Employee.company_id == COMPANY_ID),
        values.date,
        company_id=COMPANY_ID,
    )
    if is_filtered:
        statement = statement.where(department_id == DEPARTMENT_ID)
    return (
        statement.add_columns(department_id.label("department_id"))
        .group_by(values.metric, values.date, department_id)
        .subquery("daily_sums")
    )


@cache
def _build_statement(interval: ReportInterval, *, is_filtered: bool) -> Select[*tuple[Any, ...]]:
    """Returns a row for each metric and bucket, and one without a bucket for each department."""
    daily_sums = _sum_by_date_and_department(is_filtered=is_filtered)
    sums = daily_sums.c
    bucket = cast(func.date_trunc(literal_column(f"'{interval}'"), cast(sums.date, DateTime)), Date)
    return (
        select(sums.metric, bucket, Department.id, Department.name, func.sum(sums.value))
        .outerjoin_from(daily_sums, Department, sums.department_id == Department.id)
        .group_by(sums.metric, func.grouping_sets(bucket, tuple_(Department.id, Department.name)))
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
    connection = await session.connection()
    result = await connection.execute(
        _build_statement(query.interval, is_filtered=query.department_id is not None),
        build_parameters(actor, dates) | {DEPARTMENT_ID.key: query.department_id},
    )

    totals: Metrics = defaultdict(Decimal)
    buckets: dict[date, Metrics] = {day: {} for day in _list_bucket_dates(dates, query.interval)}
    departments: dict[tuple[UUID | None, str | None], Metrics] = defaultdict(dict)
    for metric, bucket_date, department_id, department_name, value in result.all():
        if bucket_date:
            buckets[bucket_date][metric] = value
            totals[metric] += value
        else:
            departments[department_id, department_name][metric] = value
    return Report(
        totals=ReportTotals(**totals),
        buckets=[ReportBucket(date=day, **metrics) for day, metrics in buckets.items()],
        departments=[
            ReportDepartment(id=id_, name=name, **metrics)
            for (id_, name), metrics in departments.items()
        ],
    )
