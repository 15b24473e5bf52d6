from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from shiftmark.auth.actor import Actor
from shiftmark.errors import ApiError, ForbiddenError, NotFoundError
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.points.models import VerificationPoint
from shiftmark.punches.closing import close_shift, reopen_shift
from shiftmark.punches.models import Punch, PunchKind
from shiftmark.punches.refusals import report_refused_punch
from shiftmark.punches.rules import (
    apply_punch,
    find_last_activity,
    resolve_punch_time,
    validate_clock_in_window,
    validate_punch_order,
)
from shiftmark.punches.schemas import GpsProof, PunchCreate
from shiftmark.punches.verification import validate_proof
from shiftmark.shifts.models import Shift, ShiftStatus
from shiftmark.shifts.queries import SHIFT_DETAILS, build_shift_detail, load_punches
from shiftmark.shifts.schemas import ShiftDetail

_other_shift = aliased(Shift)
# With a bound status, a prepared statement could not use the partial index uq_shifts_one_active.
ACTIVE_SHIFT_ID = (
    select(_other_shift.id)
    .where(
        _other_shift.employee_id == Shift.employee_id,
        _other_shift.status == literal_column("'active'"),
    )
    .scalar_subquery()
)
LOCK_SHIFT_STATEMENT = (
    SHIFT_DETAILS.add_columns(ACTIVE_SHIFT_ID)
    .where(Shift.id == bindparam("shift_id"), Shift.company_id == bindparam("company_id"))
    .with_for_update(of=Shift, key_share=True)
)


def _build_valid_punch(
    body: PunchCreate,
    shift: Shift,
    point: VerificationPoint,
    earlier_punches: Sequence[Punch],
    now: datetime,
) -> Punch:
    validate_punch_order(shift, body.kind)
    previous_at = find_last_activity(shift, earlier_punches)
    punch_at = resolve_punch_time(body, previous_at=previous_at, now=now)
    if body.kind is PunchKind.IN:
        validate_clock_in_window(shift, punch_at)
    validate_proof(body, point, punch_at=punch_at)

    fix = body.proof if isinstance(body.proof, GpsProof) else None
    return Punch(
        id=body.id,
        company_id=shift.company_id,
        shift_id=shift.id,
        position=len(earlier_punches),
        kind=body.kind,
        at=punch_at,
        received_at=now,
        recorded_offline=body.is_queued,
        method=body.proof.method,
        lat=fix.lat if fix else None,
        lng=fix.lng if fix else None,
    )


async def _close_previous_shift(
    session: AsyncSession, *, active_shift_id: UUID, clock_in_at: datetime
) -> datetime | None:
    """Closes the employee's active shift, unless that began later. Then it returns its clock-in."""
    active_shift = await session.get_one(
        Shift, active_shift_id, with_for_update={"key_share": True}
    )
    if active_shift.clock_in_at and active_shift.clock_in_at > clock_in_at:
        return active_shift.clock_in_at
    if active_shift.status is ShiftStatus.ACTIVE:
        punches = (await load_punches(session, [active_shift]))[active_shift.id]
        close_shift(active_shift, punches, not_after=clock_in_at)
        # uq_shifts_one_active is checked for each row, so this update has to come first.
        await session.flush()
    return None


async def _record_punch(
    session: AsyncSession, *, actor: Actor, body: PunchCreate, now: datetime
) -> ShiftDetail:
    result = await session.execute(
        LOCK_SHIFT_STATEMENT, {"shift_id": body.shift_id, "company_id": actor.company_id}
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(collection=Shift.__tablename__, id=str(body.shift_id))
    shift, point, employee_name, active_shift_id = row
    if shift.employee_id != actor.employee_id:
        raise ForbiddenError

    punches = (await load_punches(session, [shift]))[shift.id]
    is_replay = any(punch.id == body.id for punch in punches)
    if is_replay:
        return build_shift_detail(shift, point, employee_name, punches)

    # Set when this punch arrives too late to leave the shift active.
    closes_at = reopen_shift(shift, punches) if shift.auto_closed and body.is_queued else None
    punch = _build_valid_punch(body, shift, point, punches, now)
    if punch.kind is PunchKind.IN and active_shift_id:
        closes_at = await _close_previous_shift(
            session, active_shift_id=active_shift_id, clock_in_at=punch.at
        )
    session.add(punch)
    apply_punch(shift, punch)
    punches.append(punch)
    if closes_at and shift.status is ShiftStatus.ACTIVE:
        close_shift(shift, punches, not_after=closes_at)
    await publish_change(
        session, Collection.SHIFTS, company_id=actor.company_id, employee_ids=[actor.employee_id]
    )
    return build_shift_detail(shift, point, employee_name, punches)


async def create_punch(
    session: AsyncSession, *, actor: Actor, body: PunchCreate, now: datetime
) -> ShiftDetail:
    try:
        return await _record_punch(session, actor=actor, body=body, now=now)
    except ApiError as error:
        if body.is_queued:
            # The notification has its own transaction, because the request goes on to fail.
            await session.rollback()
            await report_refused_punch(session, actor=actor, body=body, code=error.code, now=now)
            await session.commit()
        raise
