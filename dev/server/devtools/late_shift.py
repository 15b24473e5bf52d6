from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.clock import get_local_date
from shiftmark.errors import ConflictError, RuleError
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.points.models import VerificationPoint
from shiftmark.shifts.models import Shift, ShiftStatus

DELAY = timedelta(minutes=25)
DURATION = timedelta(hours=8)


# The panel shows these messages as they are.
class AlreadyWorkedError(ConflictError):
    code = "dev_already_worked"
    template = "{full_name} has already clocked in to a shift at this time. Use another login."


class NoPointError(RuleError):
    code = "dev_no_point"
    template = "Add a verification point first."


async def _choose_point_id(session: AsyncSession, *, actor: Actor, now: datetime) -> UUID:
    """The point of the actor's nearest shift, or else any point of the company."""
    point_id = await session.scalar(
        select(VerificationPoint.id)
        .outerjoin(
            Shift,
            (Shift.point_id == VerificationPoint.id) & (Shift.employee_id == actor.employee_id),
        )
        .where(
            VerificationPoint.company_id == actor.company_id,
            VerificationPoint.archived_at.is_(None),
        )
        .order_by(func.abs(func.extract("epoch", Shift.planned_start - now)).nulls_last())
        .limit(1)
    )
    if point_id is None:
        raise NoPointError
    return point_id


async def plan_late_shift(session: AsyncSession, *, actor: Actor, now: datetime) -> None:
    """Replaces the actor's unstarted shifts that overlap the new one."""
    planned_start = now.replace(second=0, microsecond=0) - DELAY
    planned_end = planned_start + DURATION
    point_id = await _choose_point_id(session, actor=actor, now=now)

    is_overlapping = (Shift.planned_start < planned_end) & (Shift.planned_end > planned_start)
    conflicting_shifts = await session.scalars(
        select(Shift)
        .where(
            Shift.employee_id == actor.employee_id,
            is_overlapping | (Shift.status == ShiftStatus.ACTIVE),
        )
        .with_for_update()
    )
    for shift in conflicting_shifts:
        if shift.clock_in_at:
            raise AlreadyWorkedError(full_name=actor.full_name)
        await session.delete(shift)
    await session.flush()

    session.add(
        Shift(
            id=uuid4(),
            company_id=actor.company_id,
            created_by=actor.employee_id,
            created_at=now,
            employee_id=actor.employee_id,
            point_id=point_id,
            date=get_local_date(planned_start, actor.time_zone),
            planned_start=planned_start,
            planned_end=planned_end,
        )
    )
    await publish_change(
        session, Collection.SHIFTS, company_id=actor.company_id, employee_ids=[actor.employee_id]
    )
