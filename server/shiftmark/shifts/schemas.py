import datetime as dt
from uuid import UUID

from shiftmark.pagination import PageQuery
from shiftmark.points.schemas import PointCheck
from shiftmark.punches.schemas import PunchSummary
from shiftmark.schemas import UNSET, Instant, LocalDate, LocalTime, RequestModel, ResponseModel
from shiftmark.shifts.models import ShiftStatus


class ShiftCreate(RequestModel):
    id: UUID
    employee_id: UUID
    point_id: UUID
    date: LocalDate
    start_time: LocalTime
    end_time: LocalTime


class ShiftPatch(RequestModel):
    employee_id: UUID = UNSET
    point_id: UUID = UNSET
    date: LocalDate = UNSET
    start_time: LocalTime = UNSET
    end_time: LocalTime = UNSET


class ShiftQuery(PageQuery):
    from_date: LocalDate | None = None
    to_date: LocalDate | None = None
    employee_id: UUID | None = None
    point_id: UUID | None = None
    department_id: UUID | None = None
    status: ShiftStatus | None = None
    newest_first: bool = False


class DurationQuery(RequestModel):
    date: LocalDate
    start_time: LocalTime
    end_time: LocalTime


class Duration(ResponseModel):
    minutes: int


class ShiftSummary(ResponseModel):
    id: UUID
    employee_id: UUID
    employee_name: str
    point_id: UUID
    point_name: str
    date: dt.date
    planned_start: Instant
    planned_end: Instant
    status: ShiftStatus
    needs_cover: bool
    late: bool
    recorded_offline: bool
    clock_in_at: Instant | None
    clock_out_at: Instant | None
    break_started_at: Instant | None
    break_seconds: int


class FlaggedShift(ShiftSummary):
    needs_review: bool
    auto_closed: bool
    correction_requested: bool
    corrected: bool


class ShiftDetail(FlaggedShift):
    worked_minutes: int | None
    point: PointCheck
    punches: list[PunchSummary]
