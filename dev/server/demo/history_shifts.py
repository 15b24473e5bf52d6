"""A year of worked shifts. They are written with COPY: the ORM would take ten times as long."""

from collections.abc import Sequence
from datetime import date
from random import Random
from typing import Any

from psycopg.sql import SQL, Identifier
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import TIME_ZONE
from demo.punches import BREAK_DURATION, generate_punch_times
from demo.roster import Assignment
from demo.shifts import build_shift
from shiftmark.punches.rules import is_late
from shiftmark.shifts.models import Shift, ShiftStatus
from shiftmark.shifts.rules import compute_planned_period

MISSED_PROBABILITY = 0.004
SHIFT_COLUMNS = (
    *("id", "company_id", "created_by", "created_at", "employee_id", "point_id", "date"),
    *("planned_start", "planned_end", "status", "late", "recorded_offline"),
    *("clock_in_at", "clock_out_at", "break_seconds"),
)
# The break is in the middle of the shift.
INSERT_PUNCHES = text("""
    INSERT INTO punches (
        id, company_id, shift_id, position, kind, at, received_at, recorded_offline,
        method, lat, lng
    )
    SELECT gen_random_uuid(), shifts.company_id, shifts.id, position, kind, at, at, false,
        methods[1], CASE methods[1] WHEN 'gps' THEN lat END, CASE methods[1] WHEN 'gps' THEN lng END
    FROM shifts JOIN verification_points ON verification_points.id = point_id,
        LATERAL (SELECT clock_in_at + (clock_out_at - clock_in_at) / 2 AS midpoint) AS midpoints,
        LATERAL (VALUES
            (0, 'in', clock_in_at),
            (1, 'breakIn', midpoint),
            (2, 'breakOut', midpoint + make_interval(secs => break_seconds)),
            (3, 'out', clock_out_at)
        ) AS punch(position, kind, at)
    WHERE shifts.id = ANY(:shift_ids)
""")


def build_past_shift(assignment: Assignment, day: date, random: Random) -> Shift:
    shift = build_shift(
        assignment, *compute_planned_period(day, *assignment.regular_hours, TIME_ZONE)
    )
    shift.recorded_offline = False
    if random.random() < MISSED_PROBABILITY:
        shift.status, shift.late, shift.break_seconds = ShiftStatus.MISSED, False, 0
        return shift
    (_, clock_in_at), *_, (_, clock_out_at) = generate_punch_times(shift)
    shift.status = ShiftStatus.COMPLETED
    shift.clock_in_at, shift.clock_out_at = clock_in_at, clock_out_at
    shift.late = is_late(shift, clock_in_at)
    shift.break_seconds = BREAK_DURATION.seconds
    return shift


async def insert_past_shifts(session: AsyncSession, shifts: Sequence[Shift]) -> None:
    connection = await session.connection()
    driver_connection: Any = (await connection.get_raw_connection()).driver_connection
    statement = SQL("COPY shifts ({}) FROM STDIN").format(
        SQL(", ").join(map(Identifier, SHIFT_COLUMNS))
    )
    async with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        for shift in shifts:
            row = {name: getattr(shift, name) for name in SHIFT_COLUMNS}
            # psycopg would write an enum by name.
            await copy.write_row([*(row | {"status": shift.status.value}).values()])
    worked_ids = [shift.id for shift in shifts if shift.clock_in_at]
    await connection.execute(INSERT_PUNCHES, {"shift_ids": worked_ids})
