"""The regular schedule: worked shifts before the current time, and planned ones after it.

The seed never changes a shift that a user planned, and never deletes one that has punches.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import TIME_ZONE
from demo.punches import complete_shift
from demo.records import insert_missing, is_seeded
from demo.roster import ROSTER, Assignment
from demo.shift_reviews import seed_flagged_shifts
from shiftmark.clock import get_local_date
from shiftmark.scheduling.models import SeriesMember
from shiftmark.shifts.models import Shift, ShiftStatus
from shiftmark.shifts.rules import compute_planned_period

PAST_DAY_COUNT = 14
FUTURE_DAY_COUNT = 14
MIN_REST = timedelta(hours=8)


def build_shift(assignment: Assignment, planned_start: datetime, planned_end: datetime) -> Shift:
    company = assignment.person.company
    return Shift(
        **company.build_author_fields(planned_start - timedelta(days=FUTURE_DAY_COUNT + 1)),
        id=company.derive_id("shift", assignment.full_name, planned_start.isoformat()),
        employee_id=assignment.person.id,
        point_id=assignment.point.id,
        date=get_local_date(planned_start, TIME_ZONE),
        planned_start=planned_start,
        planned_end=planned_end,
    )


async def load_shifts(session: AsyncSession, assignment: Assignment) -> Sequence[Shift]:
    statement = select(Shift).where(Shift.employee_id == assignment.person.id)
    return (await session.scalars(statement)).all()


def is_overlapping(shift: Shift, start: datetime, end: datetime) -> bool:
    return shift.planned_start < end and shift.planned_end > start


async def seed_regular_shifts(session: AsyncSession, now: datetime) -> None:
    """The regular shifts of each person form one series."""
    today = get_local_date(now, TIME_ZONE)
    for assignment in ROSTER:
        stored_shifts = await load_shifts(session, assignment)
        shifts = []
        for day_offset in range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT + 1):
            day = today + timedelta(days=day_offset)
            start, end = compute_planned_period(day, *assignment.regular_hours, TIME_ZONE)
            is_free = not any(
                is_overlapping(shift, start - MIN_REST, end + MIN_REST) for shift in stored_shifts
            )
            is_working_day = day.isoweekday() in assignment.person.working_days
            if is_working_day and is_free and not start <= now < end:
                shifts.append(build_shift(assignment, start, end))
        series_id = assignment.person.company.derive_id("series", assignment.full_name)
        session.add_all(
            SeriesMember(shift_id=shift.id, series_id=series_id)
            for shift in await insert_missing(session, shifts)
        )


async def complete_past_shifts(session: AsyncSession, now: datetime) -> None:
    """Includes the shifts that an earlier start left active."""
    await seed_flagged_shifts(session, now)
    shifts = await session.scalars(
        select(Shift).where(
            Shift.status.in_([ShiftStatus.PLANNED, ShiftStatus.ACTIVE]), Shift.planned_end <= now
        )
    )
    with session.no_autoflush:
        for shift in filter(is_seeded, shifts):
            await complete_shift(session, shift, now=now)
