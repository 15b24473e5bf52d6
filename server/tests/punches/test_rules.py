import re
from contextlib import suppress
from datetime import timedelta

from hypothesis import given
from hypothesis import strategies as st

from shiftmark.errors import ConflictError
from shiftmark.punches.models import Punch, PunchKind
from shiftmark.punches.rules import apply_punch, validate_punch_order
from shiftmark.shifts.models import Shift, ShiftStatus
from shiftmark.shifts.rules import count_worked_minutes
from tests.factories.time import NOW

durations = st.integers(0, 120)


def apply_attempts(attempts):
    """Takes (minutes since the last attempt, kind). Returns the shift and the accepted kinds."""
    shift = Shift(planned_start=NOW, status=ShiftStatus.PLANNED, break_seconds=0)
    accepted_kinds = []
    punch_at = NOW
    for minutes, kind in attempts:
        punch_at += timedelta(minutes=minutes)
        with suppress(ConflictError):
            validate_punch_order(shift, kind)
            apply_punch(shift, Punch(kind=kind, at=punch_at, recorded_offline=False))
            accepted_kinds.append(kind)
    return shift, accepted_kinds


@given(st.lists(st.tuples(durations, st.sampled_from(PunchKind)), max_size=20))
def test_accepted_punches_are_in_then_whole_breaks_then_out(attempts):
    _, accepted_kinds = apply_attempts(attempts)

    assert re.fullmatch(r"(in( breakIn breakOut)*( breakIn| out)?)?", " ".join(accepted_kinds))


@given(st.lists(st.tuples(durations, durations), max_size=5), durations)
def test_worked_time_is_the_sum_of_the_periods_between_breaks(periods, last_work_minutes):
    attempts = [(0, PunchKind.IN)]
    for work_minutes, break_minutes in periods:
        attempts += [(work_minutes, PunchKind.BREAK_IN), (break_minutes, PunchKind.BREAK_OUT)]

    shift, _ = apply_attempts([*attempts, (last_work_minutes, PunchKind.OUT)])

    worked_minutes = count_worked_minutes(
        shift.clock_in_at, shift.clock_out_at, shift.break_seconds
    )
    assert worked_minutes == sum(work_minutes for work_minutes, _ in periods) + last_work_minutes
