"""Ends a shift that has no clock-out, and undoes that when a queued punch arrives."""

from collections.abc import Sequence
from datetime import datetime

from shiftmark.punches.models import Punch, PunchKind
from shiftmark.punches.rules import count_seconds, end_break, find_last_activity
from shiftmark.shifts.models import Shift, ShiftStatus


def close_shift(shift: Shift, punches: Sequence[Punch], *, not_after: datetime) -> None:
    """Ends it at `not_after` or its planned end, whichever is first, but not before a punch."""
    closed_at = min(shift.planned_end, not_after)
    closed_at = max(closed_at, find_last_activity(shift, punches) or closed_at)
    end_break(shift, closed_at)
    shift.status = ShiftStatus.COMPLETED
    shift.clock_out_at = closed_at
    shift.auto_closed = True
    shift.needs_review = True


def reopen_shift(shift: Shift, punches: Sequence[Punch]) -> datetime | None:
    """Reverses `close_shift`, and returns the time that it had set."""
    closed_at = shift.clock_out_at
    if closed_at and punches and punches[-1].kind is PunchKind.BREAK_IN:
        shift.break_started_at = punches[-1].at
        shift.break_seconds -= count_seconds(punches[-1].at, closed_at)
    shift.status = ShiftStatus.ACTIVE
    shift.clock_out_at = None
    shift.auto_closed = False
    return closed_at
