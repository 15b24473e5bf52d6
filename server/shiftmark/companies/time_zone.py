"""Shifts and patrols are typed as clock times, so upcoming ones keep those in a new time zone."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.clock import convert_to_utc, get_local_date
from shiftmark.companies.errors import TimeZoneOverlapError
from shiftmark.patrols.models import PatrolRoute
from shiftmark.patrols.scheduling import reset_schedule
from shiftmark.shifts.models import Shift, ShiftStatus


@dataclass(frozen=True, order=True)
class Period:
    start: datetime
    end: datetime
    date: date


def convert_period(
    period: Period, *, old_zone: ZoneInfo, new_zone: ZoneInfo, now: datetime
) -> Period:
    """Keeps the instants instead when the shift would otherwise have begun and so be late."""
    local_start, local_end = period.start.astimezone(old_zone), period.end.astimezone(old_zone)
    start = convert_to_utc(local_start.date(), local_start.time(), new_zone)
    end = convert_to_utc(local_end.date(), local_end.time(), new_zone)
    if not now < start < end:
        start, end = period.start, period.end
    return Period(start, end, get_local_date(start, new_zone))


def order_moves(moves: dict[Period, Period]) -> list[Period]:
    """The overlap constraint is checked row by row, so a shift moves after those in its way."""
    moving_later = [old for old, new in moves.items() if new.start > old.start]
    return sorted(moving_later, reverse=True) + sorted(moves.keys() - moving_later)


async def move_upcoming_shifts(
    session: AsyncSession,
    *,
    company_id: UUID,
    old_zone: ZoneInfo,
    new_zone: ZoneInfo,
    now: datetime,
) -> None:
    """Runs one statement for each distinct period, however many shifts share it."""
    is_planned = (Shift.company_id == company_id) & (Shift.status == ShiftStatus.PLANNED)
    rows = await session.execute(
        select(Shift.planned_start, Shift.planned_end, Shift.date)
        .distinct()
        .where(is_planned, Shift.planned_start > now)
    )
    moves = {
        period: convert_period(period, old_zone=old_zone, new_zone=new_zone, now=now)
        for period in (Period(*row) for row in rows)
    }
    try:
        for old in order_moves(moves):
            new = moves[old]
            await session.execute(
                update(Shift)
                .where(
                    is_planned,
                    Shift.date == old.date,
                    Shift.planned_start == old.start,
                    Shift.planned_end == old.end,
                )
                .values(planned_start=new.start, planned_end=new.end, date=new.date)
            )
    except IntegrityError as error:
        raise TimeZoneOverlapError(time_zone=new_zone.key) from error


async def move_scheduled_patrols(
    session: AsyncSession, *, company_id: UUID, new_zone: ZoneInfo, now: datetime
) -> None:
    routes = await session.scalars(
        select(PatrolRoute)
        .where(PatrolRoute.company_id == company_id, PatrolRoute.schedule.is_not(None))
        .with_for_update(key_share=True)
    )
    for route in routes.all():
        await reset_schedule(session, route, time_zone=new_zone, now=now)
