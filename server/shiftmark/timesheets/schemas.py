import datetime as dt
from calendar import monthrange
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from shiftmark.leave.models import AbsenceKind, HalfDay
from shiftmark.pagination import SearchQuery
from shiftmark.reports.facts import DateRange
from shiftmark.requests.models import OvertimeType
from shiftmark.schemas import DayCount, RequestModel, ResponseModel
from shiftmark.shifts.schemas import ShiftSummary


class MonthQuery(RequestModel):
    month: Annotated[str, StringConstraints(pattern=r"^(19|20)[0-9]{2}-(0[1-9]|1[0-2])$")]

    @property
    def dates(self) -> DateRange:
        first_date = dt.date.fromisoformat(f"{self.month}-01")
        _, day_count = monthrange(first_date.year, first_date.month)
        return DateRange(first_date, first_date.replace(day=day_count))


class TimesheetQuery(MonthQuery, SearchQuery):
    department_id: UUID | None = None


class PayrollTable(StrEnum):
    SUMMARY = "summary"
    SHIFTS = "shifts"


class PayrollCsvQuery(MonthQuery):
    table: PayrollTable


class TimesheetSummary(ResponseModel):
    # The employee's.
    id: UUID
    employee_name: str
    # On the last day of the month.
    department_name: str | None

    planned_minutes: int
    worked_minutes: int
    break_minutes: int
    worked_count: int
    missed_count: int
    late_count: int
    late_minutes: int
    unreviewed_count: int

    overtime_minutes: int
    weekday_overtime_minutes: int
    weekend_overtime_minutes: int
    holiday_overtime_minutes: int
    night_overtime_minutes: int

    leave_days: DayCount
    annual_leave_days: DayCount
    sick_leave_days: DayCount
    unpaid_leave_days: DayCount
    other_leave_days: DayCount
    report_days: DayCount


class TimesheetDayState(StrEnum):
    MISSED = "missed"
    LATE = "late"
    WORKED = "worked"
    LEAVE = "leave"
    PLANNED = "planned"
    OVERTIME = "overtime"
    HOLIDAY = "holiday"
    FREE = "free"


class TimesheetShift(ShiftSummary):
    # None until the shift has ended.
    worked_minutes: int | None
    late_minutes: int
    needs_review: bool


class TimesheetAbsence(ResponseModel):
    kind: AbsenceKind
    half_day: HalfDay | None


class TimesheetOvertime(ResponseModel):
    type: OvertimeType
    minutes: int


class TimesheetDay(ResponseModel):
    date: dt.date
    state: TimesheetDayState
    holiday_name: str | None
    shifts: list[TimesheetShift]
    absences: list[TimesheetAbsence]
    overtime: list[TimesheetOvertime]


class Timesheet(ResponseModel):
    summary: TimesheetSummary
    # Every date of the month.
    days: list[TimesheetDay]
