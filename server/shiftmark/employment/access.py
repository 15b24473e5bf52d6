"""Decides when an employment is over, whether or not the job has applied its exit yet."""

from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.clock import get_local_date
from shiftmark.shifts.models import Shift, ShiftStatus
from shiftmark.shifts.rules import OPEN_SHIFT_TIMEOUT


async def is_exit_due(
    session: AsyncSession,
    *,
    employee_id: UUID,
    exit_date: date | None,
    time_zone: ZoneInfo,
    now: datetime,
) -> bool:
    """A scheduled exit is due after its day ends, and never during a shift."""
    if exit_date is None or exit_date >= get_local_date(now, time_zone):
        return False
    is_on_shift = exists().where(
        Shift.employee_id == employee_id,
        Shift.status == ShiftStatus.ACTIVE,
        Shift.planned_end > now - OPEN_SHIFT_TIMEOUT,
    )
    return not await session.scalar(select(is_on_shift))
