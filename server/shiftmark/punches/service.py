from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.errors import ForbiddenError, NotFoundError
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.points.models import VerificationPoint
from shiftmark.punches.models import Punch, PunchKind
from shiftmark.punches.rules import (
    apply_punch,
    resolve_punch_time,
    validate_clock_in_window,
    validate_punch_order,
)
from shiftmark.punches.schemas import GpsProof, PunchCreate
from shiftmark.punches.verification import validate_proof
from shiftmark.shifts.models import Shift
from shiftmark.shifts.queries import SHIFT_DETAILS, build_shift_detail, load_punches
from shiftmark.shifts.schemas import ShiftDetail

LOCK_SHIFT_STATEMENT = SHIFT_DETAILS.where(
    Shift.id == bindparam("shift_id"), Shift.company_id == bindparam("company_id")
).with_for_update(of=Shift, key_share=True)


def _build_valid_punch(
    body: PunchCreate,
    shift: Shift,
    point: VerificationPoint,
    earlier_punches: Sequence[Punch],
    now: datetime,
) -> Punch:
    validate_punch_order(shift, body.kind)
    previous_at = earlier_punches[-1].at if earlier_punches else None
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


async def create_punch(
    session: AsyncSession, *, actor: Actor, body: PunchCreate, now: datetime
) -> ShiftDetail:
    result = await session.execute(
        LOCK_SHIFT_STATEMENT, {"shift_id": body.shift_id, "company_id": actor.company_id}
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(collection=Shift.__tablename__, id=str(body.shift_id))
    shift, point, employee_name = row
    if shift.employee_id != actor.employee_id:
        raise ForbiddenError

    punches = (await load_punches(session, [shift]))[shift.id]
    is_replay = any(punch.id == body.id for punch in punches)
    if not is_replay:
        punch = _build_valid_punch(body, shift, point, punches, now)
        session.add(punch)
        apply_punch(shift, punch)
        punches.append(punch)
        await publish_change(
            session,
            Collection.SHIFTS,
            company_id=actor.company_id,
            employee_ids=[actor.employee_id],
        )
    return build_shift_detail(shift, point, employee_name, punches)
