import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from shiftmark.schemas import DayCount, LocalDate, RequestModel, ResponseModel


class ReportInterval(StrEnum):
    DAY = "day"
    MONTH = "month"


class ReportQuery(RequestModel):
    from_date: LocalDate
    to_date: LocalDate
    interval: ReportInterval
    department_id: UUID | None = None


class ReportTotals(ResponseModel):
    leave_days: DayCount = Decimal(0)
    overtime_minutes: int = 0
    late_count: int = 0
    accident_count: int = 0


class ReportBucket(ReportTotals):
    # The day, or the first day of the month.
    date: dt.date


class ReportDepartment(ReportTotals):
    # Both are None for the records of staff without a department.
    id: UUID | None
    name: str | None


class Report(ResponseModel):
    totals: ReportTotals
    # One for each interval of the range, with or without records.
    buckets: list[ReportBucket]
    # Those with records, by name.
    departments: list[ReportDepartment]
