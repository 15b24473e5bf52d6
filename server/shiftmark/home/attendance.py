"""The shift sections of Home."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.clock import get_local_date
from shiftmark.home.schemas import Attendance, ShiftCounts
from shiftmark.shifts.models import LATEST_PUNCH_FIRST, Shift, ShiftStatus
from shiftmark.shifts.queries import SHIFT_DETAILS, SHIFT_ORDER, SHIFT_SUMMARIES, load_shift_details
from shiftmark.shifts.schemas import ShiftDetail, ShiftSummary

# Enough to clock in for two weeks without a connection.
OWN_SHIFT_LIMIT = 16
NOT_IN_LIMIT = 5
TODAY_LIMIT = 8


async def list_own_shifts(
    session: AsyncSession, *, actor: Actor, now: datetime
) -> list[ShiftDetail]:
    """The active shift, and the shifts from yesterday on."""
    yesterday = get_local_date(now, actor.time_zone) - timedelta(days=1)
    statement = SHIFT_DETAILS.where(
        Shift.employee_id == actor.employee_id,
        or_(Shift.date >= yesterday, Shift.status == ShiftStatus.ACTIVE),
    )
    return await load_shift_details(
        session, statement.order_by(*SHIFT_ORDER).limit(OWN_SHIFT_LIMIT)
    )


async def _list_first_shifts(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    order_by: Sequence[SQLColumnExpression[Any]],
    limit: int,
) -> list[ShiftSummary]:
    """Returns the first shifts that meet any of `conditions`.

    Each condition selects its first ids from its own index, and names are joined only to those.
    """
    first_ids = [
        select(Shift.id).where(condition).order_by(*order_by).limit(limit).correlate(None)
        for condition in conditions
    ]
    statement = SHIFT_SUMMARIES.where(Shift.id.in_(union_all(*first_ids)))
    rows = await session.execute(statement.order_by(*order_by).limit(limit))
    return [ShiftSummary.model_validate(row) for row in rows]


async def get_attendance(session: AsyncSession, *, actor: Actor, now: datetime) -> Attendance:
    today = get_local_date(now, actor.time_zone)
    is_active = Shift.status == ShiftStatus.ACTIVE
    is_pending = (
        (Shift.status == ShiftStatus.PLANNED) & (Shift.planned_end > now) & ~Shift.needs_cover
    )
    is_not_in = is_pending & (Shift.planned_start <= now)
    is_in_company = Shift.company_id == actor.company_id
    adjacent_dates = (today - timedelta(days=1), today + timedelta(days=1))
    is_near_today = is_in_company & Shift.date.between(*adjacent_dates)
    is_today = is_near_today & or_(Shift.date == today, is_active, is_not_in)

    counts = await session.execute(
        select(
            func.count().label("total"),
            func.count().filter(is_active).label("on_shift"),
            func.count().filter(is_not_in).label("not_in"),
            func.count().filter(Shift.planned_start > now, is_pending).label("later"),
        ).where(is_today)
    )
    return Attendance(
        counts=ShiftCounts.model_validate(counts.one()),
        not_in_shifts=await _list_first_shifts(
            session, is_near_today & is_not_in, order_by=SHIFT_ORDER, limit=NOT_IN_LIMIT
        ),
        shifts=await _list_first_shifts(
            session,
            is_in_company & (Shift.date == today) & ~is_not_in,
            is_in_company & Shift.date.in_(adjacent_dates) & is_active,
            # A manager sees a clock-in as it happens.
            order_by=[LATEST_PUNCH_FIRST, *SHIFT_ORDER],
            limit=TODAY_LIMIT,
        ),
    )
