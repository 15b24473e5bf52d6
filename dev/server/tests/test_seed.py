from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from demo.people import PEOPLE_BY_NAME
from demo.punches import add_punches
from demo.seed import seed_database
from shiftmark.models import metadata
from shiftmark.punches.models import PunchKind
from shiftmark.punches.rules import CLOCK_IN_LEAD
from shiftmark.shifts.models import Shift, ShiftStatus

NOW = datetime(2027, 3, 1, 8, 5, tzinfo=UTC)
EXPECTED_COUNTS = {"on_shift": 15, "on_break": 1, "not_in": 1, "overdue": 0}


async def count_current_shifts(session, now):
    is_active = Shift.status == ShiftStatus.ACTIVE
    is_unstarted = Shift.status == ShiftStatus.PLANNED
    result = await session.execute(
        select(
            func.count().filter(is_active).label("on_shift"),
            func.count(Shift.break_started_at).label("on_break"),
            func.count().filter(is_unstarted, Shift.planned_start <= now).label("not_in"),
            func.count().filter(is_active, Shift.planned_end <= now).label("overdue"),
        )
    )
    return result.one()._asdict()


async def list_mayas_open_shifts(session, now):
    shifts = await session.scalars(
        select(Shift).where(
            Shift.employee_id == PEOPLE_BY_NAME["Maya Demir"].id,
            Shift.status == ShiftStatus.PLANNED,
            Shift.planned_start <= now + CLOCK_IN_LEAD,
        )
    )
    return shifts.all()


async def read_all_rows(session):
    return {
        name: sorted(map(repr, await session.execute(select(table))))
        for name, table in metadata.tables.items()
    }


@pytest.mark.parametrize(
    "now",
    [
        pytest.param(datetime(2026, 12, 31, 23, 5, tzinfo=UTC), id="after midnight"),
        pytest.param(datetime(2027, 10, 31, 1, 30, tzinfo=UTC), id="repeated hour"),
    ],
)
async def test_first_start_fills_the_current_hour(database_url, session, now):
    await seed_database(database_url, now=now)

    assert await count_current_shifts(session, now) == EXPECTED_COUNTS


@pytest.mark.parametrize("elapsed", [timedelta(hours=5), timedelta(days=3, hours=14)], ids=str)
async def test_later_start_fills_the_current_hour(database_url, session, elapsed):
    await seed_database(database_url, now=NOW)

    await seed_database(database_url, now=NOW + elapsed)

    assert await count_current_shifts(session, NOW + elapsed) == EXPECTED_COUNTS


async def test_repeated_start_changes_nothing(database_url, session):
    await seed_database(database_url, now=NOW)
    rows = await read_all_rows(session)

    await seed_database(database_url, now=NOW)

    assert await read_all_rows(session) == rows


async def test_maya_can_clock_in_again_after_a_restart(database_url, session):
    await seed_database(database_url, now=NOW)
    [shift] = await list_mayas_open_shifts(session, NOW)
    await add_punches(session, shift, [(PunchKind.IN, NOW)])
    await session.commit()

    await seed_database(database_url, now=NOW + timedelta(minutes=2))

    assert len(await list_mayas_open_shifts(session, NOW)) == 1


async def test_shift_that_a_user_planned_is_kept(database_url, session):
    await seed_database(database_url, now=NOW)
    [shift] = await list_mayas_open_shifts(session, NOW)
    shift.id = uuid4()
    await session.commit()

    await seed_database(database_url, now=NOW + timedelta(hours=1))

    assert await list_mayas_open_shifts(session, NOW + timedelta(hours=1)) == [shift]
