"""Puts everyone on the roster into their `CurrentState`, whatever the day and the hour."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import TIME_ZONE
from demo.punches import BREAK_DURATION, add_punches, complete_shift, generate_punch_times
from demo.records import insert_missing, is_seeded
from demo.roster import NIGHT, ROSTER, Assignment, CurrentState
from demo.shifts import MIN_REST, build_shift, is_overlapping, load_shifts
from shiftmark.clock import convert_to_utc, get_local_date
from shiftmark.punches.models import PunchKind
from shiftmark.shifts.models import Shift, ShiftStatus

SHIFT_DURATION = timedelta(hours=8)
ELAPSED_BREAK_TIME = timedelta(minutes=8)
WORKING_STATES = (CurrentState.ON_SHIFT, CurrentState.ON_BREAK)


def _choose_start(assignment: Assignment, now: datetime) -> datetime:
    hour_start = now.replace(minute=0, second=0, microsecond=0)
    quarter_start = hour_start.replace(minute=now.minute // 15 * 15)
    match assignment.state:
        case CurrentState.ON_SHIFT:
            return hour_start - timedelta(hours=Random(assignment.full_name).randint(1, 5))
        case CurrentState.ON_BREAK:
            return hour_start - timedelta(hours=3)
        case CurrentState.NOT_IN:
            return quarter_start - timedelta(minutes=15)
        case CurrentState.ABOUT_TO_START:
            return quarter_start + timedelta(minutes=15)
        case CurrentState.LATER:
            return hour_start + timedelta(hours=3)
        case CurrentState.TONIGHT:
            today = get_local_date(now, TIME_ZONE)
            days = (today, today + timedelta(days=1))
            starts = (convert_to_utc(day, NIGHT[0], TIME_ZONE) for day in days)
            return next(start for start in starts if start > now)


async def _end_started_shifts(
    session: AsyncSession, shifts: Sequence[Shift], now: datetime
) -> None:
    """Shortens their planned periods too, because the next shift must not overlap them."""
    for shift in shifts:
        if shift.status is ShiftStatus.ACTIVE:
            await complete_shift(session, shift, now=now)
        if shift.clock_in_at and shift.planned_end > now:
            earliest_end = shift.planned_start + timedelta(minutes=1)
            shift.planned_end = max(now.replace(second=0, microsecond=0), earliest_end)


async def _plan_current_shift(
    session: AsyncSession, assignment: Assignment, shifts: Sequence[Shift], now: datetime
) -> Shift | None:
    """Returns None where a user has planned or edited a shift in that period."""
    seeded_shifts = [shift for shift in shifts if is_seeded(shift)]
    await _end_started_shifts(session, seeded_shifts, now)
    worked_ends = [shift.planned_end for shift in seeded_shifts if shift.clock_in_at]
    start = max([_choose_start(assignment, now), *worked_ends])
    end = start + SHIFT_DURATION
    if any(
        shift.status is ShiftStatus.ACTIVE or is_overlapping(shift, start, end)
        for shift in shifts
        if not is_seeded(shift)
    ):
        return None

    for shift in seeded_shifts:
        is_too_close = is_overlapping(shift, min(start - MIN_REST, now), end + MIN_REST)
        if is_too_close and not shift.clock_in_at:
            await session.delete(shift)
    await session.flush()
    new_shifts = await insert_missing(session, [build_shift(assignment, start, end)])
    return new_shifts[0] if new_shifts else None


async def _clock_in(
    session: AsyncSession, shift: Shift, state: CurrentState, now: datetime
) -> None:
    clock_in, break_in, break_out, _ = generate_punch_times(shift)
    punch_times = [(PunchKind.IN, min(clock_in[1], now))]
    if state is CurrentState.ON_SHIFT and break_out[1] < now:
        punch_times += [break_in, break_out]
    await add_punches(session, shift, punch_times)


async def _start_break(session: AsyncSession, shift: Shift, now: datetime) -> None:
    """Ends an earlier start's break if it has lasted too long to be believable."""
    if shift.break_started_at and now - shift.break_started_at > 2 * BREAK_DURATION:
        break_end = shift.break_started_at + BREAK_DURATION
        await add_punches(session, shift, [(PunchKind.BREAK_OUT, break_end)])
    if not shift.break_started_at:
        await add_punches(session, shift, [(PunchKind.BREAK_IN, now - ELAPSED_BREAK_TIME)])


async def seed_current_shifts(session: AsyncSession, now: datetime) -> None:
    for assignment in ROSTER:
        shifts = await load_shifts(session, assignment)
        if assignment.state not in WORKING_STATES:
            await _plan_current_shift(session, assignment, shifts, now)
            continue

        running_shifts = (
            shift
            for shift in shifts
            if is_seeded(shift) and shift.status is ShiftStatus.ACTIVE and shift.planned_end > now
        )
        shift = next(running_shifts, None) or await _plan_current_shift(
            session, assignment, shifts, now
        )
        if shift and not shift.clock_in_at:
            await _clock_in(session, shift, assignment.state, now)
        if shift and assignment.state is CurrentState.ON_BREAK:
            await _start_break(session, shift, now)
