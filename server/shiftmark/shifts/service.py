from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.queries import get_active_employee
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.points.models import VerificationPoint
from shiftmark.records import find_replayed_record, get_record, lock_key
from shiftmark.shifts.models import Shift, ShiftStatus
from shiftmark.shifts.queries import get_shift
from shiftmark.shifts.rules import compute_planned_period, validate_not_started
from shiftmark.shifts.schemas import ShiftCreate, ShiftDetail, ShiftPatch


async def _lock_assignment(
    session: AsyncSession, *, actor: Actor, employee_id: UUID, point_id: UUID
) -> None:
    """Blocks the employee's exit and the point's archiving until the transaction ends."""
    await get_active_employee(session, actor=actor, employee_id=employee_id, lock=True)
    await get_record(session, VerificationPoint, point_id, actor=actor, lock=True)


async def create_shift(
    session: AsyncSession, *, actor: Actor, body: ShiftCreate, now: datetime
) -> ShiftDetail:
    if await find_replayed_record(session, Shift, body.id, actor=actor) is None:
        await _lock_assignment(
            session, actor=actor, employee_id=body.employee_id, point_id=body.point_id
        )
        planned_start, planned_end = compute_planned_period(
            body.date, body.start_time, body.end_time, actor.time_zone
        )
        session.add(
            Shift(
                **body.model_dump(exclude={"start_time", "end_time"}),
                company_id=actor.company_id,
                created_by=actor.employee_id,
                created_at=now,
                planned_start=planned_start,
                planned_end=planned_end,
            )
        )
        await publish_change(
            session, Collection.SHIFTS, company_id=actor.company_id, employee_ids=[body.employee_id]
        )
    return await get_shift(session, actor=actor, shift_id=body.id)


async def update_shift(
    session: AsyncSession, *, actor: Actor, shift_id: UUID, body: ShiftPatch
) -> ShiftDetail:
    shift = await get_record(session, Shift, shift_id, actor=actor, lock=True)
    validate_not_started(shift)
    employee_id = body.employee_id or shift.employee_id
    point_id = body.point_id or shift.point_id
    await _lock_assignment(session, actor=actor, employee_id=employee_id, point_id=point_id)
    await publish_change(
        session,
        Collection.SHIFTS,
        company_id=actor.company_id,
        employee_ids=[shift.employee_id, employee_id],
    )

    shift.employee_id = employee_id
    shift.point_id = point_id
    shift.status = ShiftStatus.PLANNED
    shift.date = body.date or shift.date
    shift.planned_start, shift.planned_end = compute_planned_period(
        shift.date,
        body.start_time or shift.planned_start.astimezone(actor.time_zone).time(),
        body.end_time or shift.planned_end.astimezone(actor.time_zone).time(),
        actor.time_zone,
    )
    return await get_shift(session, actor=actor, shift_id=shift_id)


async def delete_shift(session: AsyncSession, *, actor: Actor, shift_id: UUID) -> None:
    """A shift that is already gone is not an error, so the request can be repeated."""
    await lock_key(session, shift_id)
    if await session.get(Shift, shift_id) is None:
        return
    shift = await get_record(session, Shift, shift_id, actor=actor, lock=True)
    validate_not_started(shift)
    await session.delete(shift)
    await publish_change(
        session, Collection.SHIFTS, company_id=actor.company_id, employee_ids=[shift.employee_id]
    )
