import asyncio
from uuid import UUID

import pytest
from sqlalchemy import select, update

from shiftmark.employees.models import Employee
from shiftmark.job import lock_each_row
from shiftmark.patrols.jobs import mark_missed_patrols
from shiftmark.patrols.models import ScheduledPatrol
from shiftmark.shift_reviews.jobs import alert_missing_clock_ins
from shiftmark.shifts.models import Shift
from tests.factories.patrols import build_schedule, create_route
from tests.factories.polling import wait_until_blocked
from tests.factories.shifts import create_shift
from tests.factories.time import TODAY, parse_local

UNALERTED_SHIFTS = select(Shift).where(~Shift.absence_alerted)


@pytest.fixture
async def two_shifts(manager, shift):
    return shift, await create_shift(manager, manager, pointId=shift["pointId"])


@pytest.fixture
def count_locked_rows(manager, clock, run_job, session_factory):
    """Counts while `job` sends its first notification, which waits for the manager's row."""

    async def count_during_job(job, model):
        clock.move_to(parse_local(f"{TODAY} 12:00"))
        async with session_factory.begin() as session:
            await session.get(Employee, UUID(manager.id), with_for_update=True)
            task = asyncio.create_task(run_job(job))
            await wait_until_blocked(session_factory)
            all_ids = set(await session.scalars(select(model.id)))
            free_ids = set(
                await session.scalars(select(model.id).with_for_update(skip_locked=True))
            )
        await task
        return len(all_ids - free_ids)

    return count_during_job


async def test_clock_in_alerts_lock_one_shift_at_a_time(two_shifts, count_locked_rows):
    assert await count_locked_rows(alert_missing_clock_ins, Shift) == 1


async def test_missed_patrols_are_locked_one_at_a_time(manager, count_locked_rows):
    await create_route(manager, schedule=build_schedule("09:00", "10:00"))

    assert await count_locked_rows(mark_missed_patrols, ScheduledPatrol) == 1


async def test_row_is_released_before_the_next_is_yielded(two_shifts, session_factory):
    free_counts = []
    async with session_factory() as session:
        async for _ in lock_each_row(session, Shift, UNALERTED_SHIFTS):
            async with session_factory() as other_session:
                free_ids = await other_session.scalars(
                    select(Shift.id).with_for_update(skip_locked=True)
                )
                free_counts.append(len(free_ids.all()))

    assert free_counts == [1, 1]


async def test_row_that_stops_matching_during_the_run_is_skipped(two_shifts, session_factory):
    row_count = 0
    async with session_factory() as session:
        async for _ in lock_each_row(session, Shift, UNALERTED_SHIFTS):
            row_count += 1
            await session.execute(update(Shift).values(absence_alerted=True))

    assert row_count == 1


async def test_row_that_is_locked_elsewhere_is_skipped(two_shifts, session_factory):
    locked_shift, free_shift = two_shifts
    async with session_factory() as other_session, session_factory() as session:
        await other_session.get(Shift, UUID(locked_shift["id"]), with_for_update=True)

        rows = [row async for row in lock_each_row(session, Shift, UNALERTED_SHIFTS)]

    assert [str(shift.id) for (shift,) in rows] == [free_shift["id"]]
