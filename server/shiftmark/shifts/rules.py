from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from shiftmark.clock import convert_to_utc
from shiftmark.shifts.errors import (
    CorrectionPendingError,
    ShiftAfterExitError,
    ShiftAlreadyStartedError,
    ShiftDurationError,
)
from shiftmark.shifts.models import Shift

MAX_SHIFT_DURATION = timedelta(hours=24)
# A shift still open this long after its planned end is closed by a job, and delays no exit.
OPEN_SHIFT_TIMEOUT = timedelta(hours=4)


def convert_period_to_utc(
    start_date: date, start_time: time, end_time: time, time_zone: ZoneInfo
) -> tuple[datetime, datetime]:
    """An `end_time` not after `start_time` is on the next day."""
    end_date = start_date if end_time > start_time else start_date + timedelta(days=1)
    return (
        convert_to_utc(start_date, start_time, time_zone),
        convert_to_utc(end_date, end_time, time_zone),
    )


def compute_planned_period(
    start_date: date, start_time: time, end_time: time, time_zone: ZoneInfo
) -> tuple[datetime, datetime]:
    """Returns the start and end in UTC, provided that a shift may last that long."""
    planned_start, planned_end = convert_period_to_utc(start_date, start_time, end_time, time_zone)
    duration = planned_end - planned_start
    if not timedelta() < duration <= MAX_SHIFT_DURATION:
        raise ShiftDurationError(duration_minutes=duration // timedelta(minutes=1))
    return planned_start, planned_end


def count_period_minutes(
    start_date: date, start_time: time, end_time: time, time_zone: ZoneInfo
) -> int:
    """Is at least 0, although a start_time that daylight saving skips can follow end_time."""
    start, end = convert_period_to_utc(start_date, start_time, end_time, time_zone)
    return max((end - start) // timedelta(minutes=1), 0)


def move_to_cover(shift: Shift, cover_id: UUID) -> None:
    """Keeps the first employee through several covers, until the shift returns to them."""
    original_id = shift.original_employee_id or shift.employee_id
    shift.employee_id = cover_id
    shift.original_employee_id = None if cover_id == original_id else original_id


def validate_not_after_exit(shift_date: date, exit_date: date | None) -> None:
    if exit_date and shift_date > exit_date:
        raise ShiftAfterExitError(date=exit_date.isoformat())


def validate_not_started(shift: Shift) -> None:
    if shift.clock_in_at is not None:
        raise ShiftAlreadyStartedError(shift_id=str(shift.id))
    if shift.correction_requested:
        raise CorrectionPendingError(shift_id=str(shift.id))


def count_worked_minutes(
    clock_in_at: datetime | None, clock_out_at: datetime | None, break_seconds: int
) -> int | None:
    """Clock-in to clock-out, less breaks. None until the shift has ended."""
    if clock_in_at is None or clock_out_at is None:
        return None
    return (clock_out_at - clock_in_at - timedelta(seconds=break_seconds)) // timedelta(minutes=1)
