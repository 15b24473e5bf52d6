"""Writes punches through the product's rules, so that each shift's summary matches them."""

from datetime import datetime, timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from demo.records import derive_id
from shiftmark.points.models import VerificationMethod, VerificationPoint
from shiftmark.punches.models import Punch, PunchKind
from shiftmark.punches.rules import apply_punch, validate_punch_order
from shiftmark.shifts.models import Shift
from shiftmark.shifts.queries import load_punches

LATE_PROBABILITY = 0.08
BREAK_DURATION = timedelta(minutes=30)

PunchTimes = list[tuple[PunchKind, datetime]]


async def add_punches(
    session: AsyncSession,
    shift: Shift,
    punch_times: PunchTimes,
    *,
    received_at: datetime | None = None,
) -> list[Punch]:
    """A time before the previous punch moves up to it. With `received_at`, they were queued."""
    punches = (await load_punches(session, [shift]))[shift.id]
    point = await session.get_one(VerificationPoint, shift.point_id)
    method = VerificationMethod(Random(str(shift.id)).choice(point.methods))
    is_gps = method is VerificationMethod.GPS
    for kind, requested_at in punch_times:
        validate_punch_order(shift, kind)
        punch_at = max(requested_at, punches[-1].at) if punches else requested_at
        punch = Punch(
            id=derive_id(shift.id, "punch", len(punches)),
            company_id=shift.company_id,
            shift_id=shift.id,
            position=len(punches),
            kind=kind,
            at=punch_at,
            received_at=received_at or punch_at,
            recorded_offline=received_at is not None,
            method=method,
            lat=point.lat if is_gps else None,
            lng=point.lng if is_gps else None,
        )
        session.add(punch)
        apply_punch(shift, punch)
        punches.append(punch)
    return punches


def generate_punch_times(shift: Shift) -> PunchTimes:
    """A whole shift with one break. The same shift always gets the same times."""
    random = Random(str(shift.id))
    is_late = random.random() < LATE_PROBABILITY
    delay_minutes = random.randint(12, 35) if is_late else random.randint(-9, 4)
    midpoint = shift.planned_start + (shift.planned_end - shift.planned_start) / 2
    break_start = midpoint + timedelta(minutes=random.randint(-30, 20))
    return [
        (PunchKind.IN, shift.planned_start + timedelta(minutes=delay_minutes)),
        (PunchKind.BREAK_IN, break_start),
        (PunchKind.BREAK_OUT, break_start + BREAK_DURATION),
        (PunchKind.OUT, shift.planned_end + timedelta(minutes=random.randint(0, 6))),
    ]


async def complete_shift(session: AsyncSession, shift: Shift, *, now: datetime) -> None:
    """Adds the punches that an unstarted or active shift lacks, none of them after `now`."""
    punch_times = generate_punch_times(shift)
    if shift.clock_in_at:
        punch_times = punch_times[-1:]
    if shift.break_started_at:
        punch_times.insert(0, (PunchKind.BREAK_OUT, shift.break_started_at + BREAK_DURATION))
    await add_punches(session, shift, [(kind, min(at, now)) for kind, at in punch_times])
