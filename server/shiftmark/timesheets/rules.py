from collections.abc import Sequence

from shiftmark.shifts.models import ShiftStatus
from shiftmark.timesheets.schemas import TimesheetDayState, TimesheetShift


def get_day_state(
    shifts: Sequence[TimesheetShift], *, has_absence: bool, has_overtime: bool, is_holiday: bool
) -> TimesheetDayState:
    """A calendar cell shows one state, so the one that matters most for pay wins."""
    if any(shift.status is ShiftStatus.MISSED for shift in shifts):
        return TimesheetDayState.MISSED
    if any(shift.late for shift in shifts):
        return TimesheetDayState.LATE
    if any(shift.clock_in_at for shift in shifts):
        return TimesheetDayState.WORKED
    if has_absence:
        return TimesheetDayState.LEAVE
    if shifts:
        return TimesheetDayState.PLANNED
    if has_overtime:
        return TimesheetDayState.OVERTIME
    return TimesheetDayState.HOLIDAY if is_holiday else TimesheetDayState.FREE
