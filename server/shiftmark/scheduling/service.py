"""Previews and saves a batch. Both run the same checks, and a shift with a conflict is skipped."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ARRAY, Insert, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.database import Base
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.records import find_replayed_record
from shiftmark.scheduling.conflicts import find_conflicts
from shiftmark.scheduling.drafts import build_copy_drafts, build_repeat_drafts
from shiftmark.scheduling.models import SeriesMember, ShiftBatch
from shiftmark.scheduling.notifications import notify_of_assignment
from shiftmark.scheduling.rules import AcceptedShift, CheckedBatch
from shiftmark.scheduling.schemas import (
    MAX_LISTED_CONFLICTS,
    BatchPlan,
    ChangeSeriesPlan,
    CopyWeekPlan,
    RepeatPlan,
    ShiftBatchCreate,
    ShiftBatchPreview,
    ShiftBatchResult,
)
from shiftmark.scheduling.series import check_series_change, save_series_change
from shiftmark.shifts.models import Shift


async def _check_plan(
    session: AsyncSession, *, actor: Actor, plan: BatchPlan, lock: bool
) -> CheckedBatch:
    match plan:
        case RepeatPlan():
            drafts = await build_repeat_drafts(session, actor=actor, plan=plan)
        case CopyWeekPlan():
            drafts = await build_copy_drafts(session, actor=actor, plan=plan)
        case ChangeSeriesPlan():
            return await check_series_change(session, actor=actor, plan=plan, lock=lock)
    return await find_conflicts(session, drafts, actor=actor, lock=lock)


def _build_bulk_insert(model: type[Base], **values: Any) -> Insert:
    """One statement for any number of rows. A list has a value per row; the rest are shared."""
    columns = model.__table__.columns
    rows = select(
        *(
            func.unnest(literal(value, ARRAY(columns[name].type)))
            if isinstance(value, list)
            else literal(value, columns[name].type)
            for name, value in values.items()
        )
    )
    return insert(model).from_select(list(values), rows)


async def _save_new_shifts(
    session: AsyncSession, shifts: Sequence[AcceptedShift], *, actor: Actor, now: datetime
) -> None:
    drafts = [shift.draft for shift in shifts]
    employee_ids = [draft.employee_id for draft in drafts]
    await session.execute(
        _build_bulk_insert(
            Shift,
            id=[draft.id for draft in drafts],
            employee_id=employee_ids,
            point_id=[draft.point_id for draft in drafts],
            date=[draft.date for draft in drafts],
            planned_start=[shift.planned_start for shift in shifts],
            planned_end=[shift.planned_end for shift in shifts],
            company_id=actor.company_id,
            created_by=actor.employee_id,
            created_at=now,
        )
    )
    if members := [draft for draft in drafts if draft.series_id]:
        await session.execute(
            _build_bulk_insert(
                SeriesMember,
                shift_id=[draft.id for draft in members],
                series_id=[draft.series_id for draft in members],
            )
        )
    await publish_change(
        session, Collection.SHIFTS, company_id=actor.company_id, employee_ids=employee_ids
    )
    await notify_of_assignment(session, shifts, actor=actor, now=now)


async def preview_batch(
    session: AsyncSession, *, actor: Actor, plan: BatchPlan
) -> ShiftBatchPreview:
    batch = await _check_plan(session, actor=actor, plan=plan, lock=False)
    conflicts = sorted(batch.conflicts, key=lambda item: (item.date, item.employee_name))
    return ShiftBatchPreview(
        shift_count=len(batch.shifts),
        employee_count=len({shift.draft.employee_id for shift in batch.shifts}),
        conflict_count=len(conflicts),
        conflicts=conflicts[:MAX_LISTED_CONFLICTS],
    )


async def create_batch(
    session: AsyncSession, *, actor: Actor, body: ShiftBatchCreate, now: datetime
) -> ShiftBatchResult:
    if replayed := await find_replayed_record(session, ShiftBatch, body.id, actor=actor):
        return ShiftBatchResult.model_validate(replayed)

    batch = await _check_plan(session, actor=actor, plan=body.plan, lock=True)
    if batch.shifts:
        if isinstance(body.plan, ChangeSeriesPlan):
            await save_series_change(session, batch.shifts, actor=actor, plan=body.plan, now=now)
        else:
            await _save_new_shifts(session, batch.shifts, actor=actor, now=now)
    record = ShiftBatch(
        id=body.id,
        company_id=actor.company_id,
        created_by=actor.employee_id,
        created_at=now,
        shift_count=len(batch.shifts),
        conflict_count=len(batch.conflicts),
    )
    session.add(record)
    return ShiftBatchResult.model_validate(record)
