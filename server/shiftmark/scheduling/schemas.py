import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shiftmark.employees.schemas import Weekdays
from shiftmark.leave.models import HalfDay, LeaveType
from shiftmark.pagination import PageQuery
from shiftmark.schemas import LocalDate, LocalTime, RequestModel, ResponseModel

MAX_BATCH_SIZE = 20_000
MAX_LISTED_CONFLICTS = 50

RotationDayCount = Annotated[int, Field(ge=1, le=31)]


class ScheduleFilters(RequestModel):
    department_id: UUID | None = None
    point_id: UUID | None = None


class ScheduleWeekQuery(ScheduleFilters):
    first_date: LocalDate


class ScheduleShiftQuery(ScheduleFilters, PageQuery):
    date: LocalDate
    only_needing_cover: bool = False


class ScheduleAbsenceQuery(PageQuery):
    date: LocalDate
    department_id: UUID | None = None


class ScheduleDay(ResponseModel):
    date: dt.date
    shift_count: int
    needs_cover_count: int
    absent_count: int


class ScheduleWeek(ResponseModel):
    days: list[ScheduleDay]


class ScheduleAbsence(ResponseModel):
    """An approved request. Without `leave_type`, it is a medical visit with report days."""

    id: UUID
    employee_name: str
    leave_type: LeaveType | None
    half_day: HalfDay | None
    last_date: dt.date


class WeekdayPattern(RequestModel):
    type: Literal["weekdays"]
    weekdays: Weekdays


class RotationPattern(RequestModel):
    """The first day on is the plan's `first_date`."""

    type: Literal["rotation"]
    days_on: RotationDayCount
    days_off: RotationDayCount


class RepeatPlan(RequestModel):
    """For the active employees that match `employee_ids` and `department_id`; null matches all."""

    action: Literal["repeat"]
    employee_ids: (
        Annotated[list[UUID], Field(min_length=1, max_length=MAX_BATCH_SIZE, fail_fast=True)] | None
    )
    department_id: UUID | None
    point_id: UUID
    first_date: LocalDate
    last_date: LocalDate
    start_time: LocalTime
    end_time: LocalTime
    pattern: Annotated[WeekdayPattern | RotationPattern, Field(discriminator="type")]


class CopyWeekPlan(ScheduleFilters):
    """Copies the seven days from `source_date` to the seven days from `target_date`."""

    action: Literal["copyWeek"]
    source_date: LocalDate
    target_date: LocalDate


class ChangeSeriesPlan(RequestModel):
    """Gives these values to the shift and the rest of its series. Each keeps its date."""

    action: Literal["changeSeries"]
    shift_id: UUID
    employee_id: UUID
    point_id: UUID
    start_time: LocalTime
    end_time: LocalTime


BatchPlan = RepeatPlan | CopyWeekPlan | ChangeSeriesPlan


class ShiftBatchDraft(RequestModel):
    plan: Annotated[BatchPlan, Field(discriminator="action")]


class ShiftBatchCreate(ShiftBatchDraft):
    id: UUID


class ShiftConflictReason(StrEnum):
    EXIT = "exit"
    BEFORE_HIRE = "before_hire"
    LEAVE = "leave"
    POINT_ARCHIVED = "point_archived"
    # Daylight saving makes the shift empty, or longer than 24 hours.
    CLOCK_CHANGE = "clock_change"
    OVERLAP = "overlap"


class ShiftConflict(ResponseModel):
    employee_name: str
    date: dt.date
    reason: ShiftConflictReason


class ShiftBatchResult(ResponseModel):
    """`shift_count` excludes the shifts with a conflict, which the batch skips."""

    shift_count: int
    conflict_count: int


class ShiftBatchPreview(ShiftBatchResult):
    employee_count: int
    conflicts: list[ShiftConflict] = Field(
        description=f"The earliest {MAX_LISTED_CONFLICTS} conflicts."
    )


class ShiftSeriesRest(ResponseModel):
    """The employee's unstarted shifts of the series, from the given shift on."""

    shift_count: int
    last_date: dt.date | None
