from datetime import date, datetime
from functools import partial
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.deletions.service import delete_record, validate_not_deleted
from shiftmark.employees.models import Employee
from shiftmark.employees.queries import get_active_employee
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import send_notification
from shiftmark.points.models import VerificationPoint
from shiftmark.records import find_replayed_record, get_record, lock_key
from shiftmark.requests.absences import load_away_dates
from shiftmark.shift_reviews.models import ShiftReviewEntry
from shiftmark.shifts.models import Shift, ShiftStatus
from shiftmark.shifts.queries import get_shift
from shiftmark.shifts.rules import (
    compute_planned_period,
    move_to_cover,
    validate_not_after_exit,
    validate_not_started,
)
from shiftmark.shifts.schemas import ShiftCreate, ShiftDetail, ShiftPatch


async def lock_shift(
    session: AsyncSession, *, actor: Actor, shift_id: UUID, employee_id: UUID | None = None
) -> Shift:
    """Locks its employee, or the new `employee_id`, first: exits and approvals use that order."""
    shift = await get_record(session, Shift, shift_id, actor=actor)
    await get_record(session, Employee, employee_id or shift.employee_id, actor=actor, lock=True)
    return await get_record(session, Shift, shift_id, actor=actor, lock=True)


async def delete_review_entries(session: AsyncSession, shift_ids: list[UUID]) -> None:
    """For reassigned shifts: declined correction requests are the previous employee's records."""
    await session.execute(delete(ShiftReviewEntry).where(ShiftReviewEntry.shift_id.in_(shift_ids)))


async def _lock_assignment(
    session: AsyncSession, *, actor: Actor, employee_id: UUID, point_id: UUID, shift_date: date
) -> None:
    """Blocks the employee's exit and the point's archiving until the transaction ends."""
    employee = await get_active_employee(session, actor=actor, employee_id=employee_id, lock=True)
    validate_not_after_exit(shift_date, employee.exit_date)
    await get_record(session, VerificationPoint, point_id, actor=actor, lock=True)


async def _is_away(
    session: AsyncSession, *, actor: Actor, employee_id: UUID, shift_date: date
) -> bool:
    away_dates = await load_away_dates(
        session,
        company_id=actor.company_id,
        employee_ids=[employee_id],
        first_date=shift_date,
        last_date=shift_date,
    )
    return shift_date in away_dates[employee_id]


async def _notify_employee(
    session: AsyncSession,
    kind: NotificationKind,
    *,
    actor: Actor,
    shift: ShiftDetail,
    now: datetime,
) -> None:
    """Nobody is notified of their own action, or of a shift that is over."""
    if shift.employee_id == actor.employee_id or shift.planned_end <= now:
        return
    await send_notification(
        session,
        kind,
        company_id=actor.company_id,
        recipient_ids=[shift.employee_id],
        now=now,
        record_id=None if kind is NotificationKind.SHIFT_REMOVED else shift.id,
        at=shift.planned_start,
        params={"pointName": shift.point_name},
    )


async def _notify_of_update(
    session: AsyncSession, *, actor: Actor, before: ShiftDetail, after: ShiftDetail, now: datetime
) -> None:
    notify = partial(_notify_employee, session, actor=actor, now=now)
    if after.employee_id != before.employee_id:
        await notify(NotificationKind.SHIFT_REMOVED, shift=before)
        await notify(NotificationKind.SHIFT_ASSIGNED, shift=after)
    elif after != before:
        await notify(NotificationKind.SHIFT_CHANGED, shift=after)


async def create_shift(
    session: AsyncSession, *, actor: Actor, body: ShiftCreate, now: datetime
) -> ShiftDetail:
    if await find_replayed_record(session, Shift, body.id, actor=actor):
        return await get_shift(session, actor=actor, shift_id=body.id)
    await validate_not_deleted(session, Shift, body.id)
    await _lock_assignment(
        session,
        actor=actor,
        employee_id=body.employee_id,
        point_id=body.point_id,
        shift_date=body.date,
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
            needs_cover=await _is_away(
                session, actor=actor, employee_id=body.employee_id, shift_date=body.date
            ),
        )
    )
    await publish_change(
        session, Collection.SHIFTS, company_id=actor.company_id, employee_ids=[body.employee_id]
    )
    detail = await get_shift(session, actor=actor, shift_id=body.id)
    await _notify_employee(
        session, NotificationKind.SHIFT_ASSIGNED, actor=actor, shift=detail, now=now
    )
    return detail


async def update_shift(
    session: AsyncSession, *, actor: Actor, shift_id: UUID, body: ShiftPatch, now: datetime
) -> ShiftDetail:
    shift = await lock_shift(session, actor=actor, shift_id=shift_id, employee_id=body.employee_id)
    validate_not_started(shift)
    before = await get_shift(session, actor=actor, shift_id=shift_id)
    employee_id = body.employee_id or shift.employee_id
    point_id = body.point_id or shift.point_id
    shift_date = body.date or shift.date
    await _lock_assignment(
        session, actor=actor, employee_id=employee_id, point_id=point_id, shift_date=shift_date
    )
    await publish_change(
        session,
        Collection.SHIFTS,
        company_id=actor.company_id,
        employee_ids=[shift.employee_id, employee_id],
    )

    if shift.needs_cover or shift.original_employee_id:
        move_to_cover(shift, employee_id)
    else:
        shift.employee_id = employee_id
    shift.point_id = point_id
    shift.status = ShiftStatus.PLANNED
    shift.date = shift_date
    shift.planned_start, shift.planned_end = compute_planned_period(
        shift.date,
        body.start_time or shift.planned_start.astimezone(actor.time_zone).time(),
        body.end_time or shift.planned_end.astimezone(actor.time_zone).time(),
        actor.time_zone,
    )
    if (employee_id, shift.planned_start) != (before.employee_id, before.planned_start):
        shift.absence_alerted = False
    if employee_id != before.employee_id:
        await delete_review_entries(session, [shift_id])
    shift.needs_cover = await _is_away(
        session, actor=actor, employee_id=employee_id, shift_date=shift.date
    )

    after = await get_shift(session, actor=actor, shift_id=shift_id)
    await _notify_of_update(session, actor=actor, before=before, after=after, now=now)
    return after


async def delete_shift(
    session: AsyncSession, *, actor: Actor, shift_id: UUID, now: datetime
) -> None:
    """A shift that is already gone is not an error, so the request can be repeated."""
    await lock_key(session, shift_id)
    if await session.get(Shift, shift_id) is None:
        return
    shift = await get_record(session, Shift, shift_id, actor=actor, lock=True)
    validate_not_started(shift)
    detail = await get_shift(session, actor=actor, shift_id=shift_id)
    await delete_record(session, shift)
    await publish_change(
        session, Collection.SHIFTS, company_id=actor.company_id, employee_ids=[shift.employee_id]
    )
    await _notify_employee(
        session, NotificationKind.SHIFT_REMOVED, actor=actor, shift=detail, now=now
    )
