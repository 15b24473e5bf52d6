"""When a punch counts, which kind may come next, and what it does to the shift."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from math import ceil

from shiftmark.punches.errors import (
    AlreadyClockedInError,
    BreakOpenError,
    CaptureTimeInFutureError,
    CaptureTimeOutOfOrderError,
    ClockInClosedError,
    ClockInNotOpenError,
    NoOpenBreakError,
    ShiftNotActiveError,
)
from shiftmark.punches.models import Punch, PunchKind
from shiftmark.punches.schemas import PunchCreate
from shiftmark.shifts.models import Shift, ShiftStatus

CLOCK_IN_LEAD = timedelta(minutes=60)
LATE_GRACE = timedelta(minutes=10)
MAX_CLOCK_SKEW = timedelta(minutes=5)


def resolve_punch_time(
    body: PunchCreate, *, previous_at: datetime | None, now: datetime
) -> datetime:
    if not body.is_queued:
        # A queued predecessor can be up to MAX_CLOCK_SKEW ahead of the server.
        return max(now, previous_at or now)
    if body.captured_at > now + MAX_CLOCK_SKEW:
        raise CaptureTimeInFutureError(captured_at=body.captured_at.isoformat())
    if previous_at and body.captured_at < previous_at:
        raise CaptureTimeOutOfOrderError(
            captured_at=body.captured_at.isoformat(), previous_at=previous_at.isoformat()
        )
    return body.captured_at


def validate_clock_in_window(shift: Shift, punch_at: datetime) -> None:
    opens_at = shift.planned_start - CLOCK_IN_LEAD
    if punch_at < opens_at:
        raise ClockInNotOpenError(early_minutes=ceil((opens_at - punch_at) / timedelta(minutes=1)))
    if punch_at > shift.planned_end:
        raise ClockInClosedError(planned_end=shift.planned_end.isoformat())


def validate_punch_order(shift: Shift, kind: PunchKind) -> None:
    is_on_break = shift.break_started_at is not None
    if kind is PunchKind.IN:
        if shift.clock_in_at is not None:
            raise AlreadyClockedInError
    elif shift.status is not ShiftStatus.ACTIVE:
        raise ShiftNotActiveError(kind=kind, status=shift.status)
    elif kind is PunchKind.BREAK_OUT:
        if not is_on_break:
            raise NoOpenBreakError
    elif is_on_break:
        raise BreakOpenError(kind=kind)


def is_late(shift: Shift, clock_in_at: datetime) -> bool:
    return not shift.needs_cover and clock_in_at - shift.planned_start > LATE_GRACE


def count_seconds(start: datetime, end: datetime) -> int:
    return int((end - start).total_seconds())


def end_break(shift: Shift, ended_at: datetime) -> None:
    if shift.break_started_at:
        shift.break_seconds += count_seconds(shift.break_started_at, ended_at)
        shift.break_started_at = None


def find_last_activity(shift: Shift, punches: Sequence[Punch]) -> datetime | None:
    """The time of the last punch, or of a clock-in that a correction recorded after it."""
    times = [punch.at for punch in punches]
    return max([*times, shift.clock_in_at]) if shift.clock_in_at else None


def apply_punch(shift: Shift, punch: Punch) -> None:
    shift.recorded_offline = shift.recorded_offline or punch.recorded_offline
    shift.needs_review = shift.needs_review or punch.recorded_offline
    match punch.kind:
        case PunchKind.IN:
            shift.status = ShiftStatus.ACTIVE
            shift.clock_in_at = punch.at
            shift.late = is_late(shift, punch.at)
            shift.needs_review = shift.needs_review or shift.late
        case PunchKind.BREAK_IN:
            shift.break_started_at = punch.at
        case PunchKind.BREAK_OUT:
            end_break(shift, punch.at)
        case PunchKind.OUT:
            shift.status = ShiftStatus.COMPLETED
            shift.clock_out_at = punch.at
