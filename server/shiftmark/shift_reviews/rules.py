"""Which instants a correction's typed times mean, when they are valid, and what they change."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from shiftmark.clock import convert_to_utc
from shiftmark.punches.rules import MAX_CLOCK_SKEW, is_late
from shiftmark.shift_reviews.errors import (
    CorrectionEndRequiredError,
    CorrectionInFutureError,
    CorrectionTooShortError,
)
from shiftmark.shift_reviews.schemas import ShiftCorrectionCreate
from shiftmark.shifts.models import Shift, ShiftStatus


@dataclass(frozen=True)
class CorrectedTimes:
    clock_in_at: datetime
    clock_out_at: datetime | None
    break_minutes: int


def _list_occurrences(shift: Shift, local_time: time, time_zone: ZoneInfo) -> list[datetime]:
    dates = (shift.date + timedelta(days=offset) for offset in range(-1, 3))
    return [convert_to_utc(date, local_time, time_zone) for date in dates]


def resolve_corrected_times(
    shift: Shift, body: ShiftCorrectionCreate, time_zone: ZoneInfo
) -> CorrectedTimes:
    """A time is its occurrence nearest to the plan: 00:15 on a night shift is the next day."""
    starts = _list_occurrences(shift, body.start_time, time_zone)
    clock_in_at = min(starts, key=lambda start: abs(start - shift.planned_start))
    if body.end_time is None:
        return CorrectedTimes(clock_in_at, None, 0)
    ends = (end for end in _list_occurrences(shift, body.end_time, time_zone) if end > clock_in_at)
    clock_out_at = min(ends, key=lambda end: abs(end - shift.planned_end))
    return CorrectedTimes(clock_in_at, clock_out_at, body.break_minutes)


def validate_corrected_times(shift: Shift, times: CorrectedTimes, *, now: datetime) -> None:
    for field, instant in [("startTime", times.clock_in_at), ("endTime", times.clock_out_at)]:
        if instant and instant > now + MAX_CLOCK_SKEW:
            raise CorrectionInFutureError(field=field, at=instant.isoformat())

    if times.clock_out_at:
        end, breaks = times.clock_out_at, timedelta(minutes=times.break_minutes)
    elif shift.clock_in_at is None and shift.planned_end < now:
        raise CorrectionEndRequiredError
    else:
        end = shift.clock_out_at or shift.break_started_at or now + MAX_CLOCK_SKEW
        breaks = timedelta(seconds=shift.break_seconds)
    if end - times.clock_in_at <= breaks:
        raise CorrectionTooShortError(break_minutes=breaks // timedelta(minutes=1))


def apply_corrected_times(shift: Shift, times: CorrectedTimes) -> None:
    shift.corrected = True
    shift.clock_in_at = times.clock_in_at
    shift.late = is_late(shift, times.clock_in_at)
    if times.clock_out_at:
        shift.clock_out_at = times.clock_out_at
        shift.break_started_at = None
        shift.break_seconds = times.break_minutes * 60
        shift.auto_closed = False
    shift.status = ShiftStatus.COMPLETED if shift.clock_out_at else ShiftStatus.ACTIVE
