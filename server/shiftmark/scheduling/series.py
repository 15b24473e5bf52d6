"""Reads, changes and deletes the rest of a series."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.points.models import VerificationPoint
from shiftmark.records import get_record, lock_key
from shiftmark.scheduling.conflicts import find_conflicts
from shiftmark.scheduling.models import SeriesMember
from shiftmark.scheduling.notifications import notify_of_assignment, notify_of_change
from shiftmark.scheduling.rules import AcceptedShift, CheckedBatch, ShiftDraft
from shiftmark.scheduling.schemas import ChangeSeriesPlan, ShiftSeriesRest
from shiftmark.shifts.models import Shift, ShiftStatus
from shiftmark.shifts.rules import validate_not_started
from shiftmark.shifts.service import delete_review_entries, lock_shift

# Further than any two dates that the API accepts are apart.
TEMPORARY_OFFSET = timedelta(days=100_000)


async def _load_rest(session: AsyncSession, first: Shift, *, lock: bool) -> Sequence[Shift]:
    """Leaves out the shifts that have started, and those that went to someone else."""
    series_id = select(SeriesMember.series_id).where(SeriesMember.shift_id == first.id)
    statement = (
        select(Shift)
        .join(SeriesMember)
        .where(
            SeriesMember.series_id == series_id.correlate(None).scalar_subquery(),
            Shift.employee_id == first.employee_id,
            Shift.planned_start >= first.planned_start,
            Shift.clock_in_at.is_(None),
            ~Shift.correction_requested,
        )
        .order_by(Shift.planned_start)
    )
    if lock:
        statement = statement.with_for_update(of=Shift, key_share=True)
    return (await session.scalars(statement)).all()


async def get_series_rest(
    session: AsyncSession, *, actor: Actor, shift_id: UUID
) -> ShiftSeriesRest:
    first = await get_record(session, Shift, shift_id, actor=actor)
    shifts = await _load_rest(session, first, lock=False)
    return ShiftSeriesRest(shift_count=len(shifts), last_date=shifts[-1].date if shifts else None)


async def check_series_change(
    session: AsyncSession, *, actor: Actor, plan: ChangeSeriesPlan, lock: bool
) -> CheckedBatch:
    if lock:
        await lock_shift(session, actor=actor, shift_id=plan.shift_id, employee_id=plan.employee_id)
    first = await get_record(session, Shift, plan.shift_id, actor=actor)
    validate_not_started(first)
    await get_record(session, Employee, plan.employee_id, actor=actor)
    await get_record(session, VerificationPoint, plan.point_id, actor=actor)
    drafts = [
        ShiftDraft(
            shift.id, plan.employee_id, plan.point_id, shift.date, plan.start_time, plan.end_time
        )
        for shift in await _load_rest(session, first, lock=lock)
    ]

    # A shift with a conflict keeps its times, which can then overlap an adjacent changed shift.
    conflicts = []
    while (batch := await find_conflicts(session, drafts, actor=actor, lock=lock)).conflicts:
        conflicts += batch.conflicts
        drafts = [shift.draft for shift in batch.shifts]
    return CheckedBatch(batch.shifts, conflicts)


async def save_series_change(
    session: AsyncSession,
    shifts: Sequence[AcceptedShift],
    *,
    actor: Actor,
    plan: ChangeSeriesPlan,
    now: datetime,
) -> None:
    previous_employee_id = (await session.get_one(Shift, plan.shift_id)).employee_id
    # PostgreSQL checks overlaps row by row, and a new period may overlap the next shift's old one.
    await session.execute(
        update(Shift)
        .where(Shift.id.in_([shift.draft.id for shift in shifts]))
        .values(
            planned_start=Shift.planned_start + TEMPORARY_OFFSET,
            planned_end=Shift.planned_end + TEMPORARY_OFFSET,
        )
    )
    shared_values = {
        "employee_id": plan.employee_id,
        "point_id": plan.point_id,
        "status": ShiftStatus.PLANNED,
        "needs_cover": False,
        "absence_alerted": False,
    }
    if plan.employee_id != previous_employee_id:
        shared_values["original_employee_id"] = None
    await session.execute(
        update(Shift),
        [
            {"id": draft.id, "planned_start": start, "planned_end": end, **shared_values}
            for draft, start, end in shifts
        ],
    )

    await publish_change(
        session,
        Collection.SHIFTS,
        company_id=actor.company_id,
        employee_ids=[previous_employee_id, plan.employee_id],
    )
    planned_ends = [shift.planned_end for shift in shifts]
    await notify_of_change(
        session, actor=actor, employee_id=previous_employee_id, planned_ends=planned_ends, now=now
    )
    if plan.employee_id != previous_employee_id:
        await delete_review_entries(session, [shift.draft.id for shift in shifts])
        await notify_of_assignment(session, shifts, actor=actor, now=now)


async def delete_series_rest(
    session: AsyncSession, *, actor: Actor, shift_id: UUID, now: datetime
) -> None:
    """A shift that is already gone is not an error, so the request can be repeated."""
    await lock_key(session, shift_id)
    if await session.get(Shift, shift_id) is None:
        return
    first = await lock_shift(session, actor=actor, shift_id=shift_id)
    validate_not_started(first)
    shifts = await _load_rest(session, first, lock=True)
    await session.execute(delete(Shift).where(Shift.id.in_([shift.id for shift in shifts])))
    await publish_change(
        session, Collection.SHIFTS, company_id=actor.company_id, employee_ids=[first.employee_id]
    )
    planned_ends = [shift.planned_end for shift in shifts]
    await notify_of_change(
        session, actor=actor, employee_id=first.employee_id, planned_ends=planned_ends, now=now
    )
