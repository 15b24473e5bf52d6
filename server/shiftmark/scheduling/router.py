from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.pagination import Page
from shiftmark.scheduling import queries, series, service
from shiftmark.scheduling.schemas import (
    ScheduleAbsence,
    ScheduleAbsenceQuery,
    ScheduleShiftQuery,
    ScheduleWeek,
    ScheduleWeekQuery,
    ShiftBatchCreate,
    ShiftBatchDraft,
    ShiftBatchPreview,
    ShiftBatchResult,
    ShiftSeriesRest,
)
from shiftmark.schemas import PathId
from shiftmark.shifts.schemas import ShiftSummary

router = APIRouter(tags=["scheduling"])


@router.get("/schedule/week")
async def get_schedule_week(
    query: Annotated[ScheduleWeekQuery, Query()], actor: CurrentManager, session: Session
) -> ScheduleWeek:
    return await queries.get_week(session, actor=actor, query=query)


@router.get("/schedule/shifts")
async def list_schedule_shifts(
    query: Annotated[ScheduleShiftQuery, Query()], actor: CurrentManager, session: Session
) -> Page[ShiftSummary]:
    """One day's shifts, ordered by point."""
    return await queries.list_day_shifts(session, actor=actor, query=query)


@router.get("/schedule/absences")
async def list_schedule_absences(
    query: Annotated[ScheduleAbsenceQuery, Query()], actor: CurrentManager, session: Session
) -> Page[ScheduleAbsence]:
    return await queries.list_day_absences(session, actor=actor, query=query)


@router.post("/shift-batches/preview")
async def preview_shift_batch(
    body: ShiftBatchDraft, actor: CurrentManager, session: Session
) -> ShiftBatchPreview:
    """Saves nothing."""
    return await service.preview_batch(session, actor=actor, plan=body.plan)


@router.post("/shift-batches", status_code=201)
async def create_shift_batch(
    body: ShiftBatchCreate, actor: CurrentManager, session: Session, now: Now
) -> ShiftBatchResult:
    return await service.create_batch(session, actor=actor, body=body, now=now)


@router.get("/shifts/{id}/series")
async def get_series_rest(
    shift_id: PathId, actor: CurrentManager, session: Session
) -> ShiftSeriesRest:
    """A shift outside any series has a `shiftCount` of 0."""
    return await series.get_series_rest(session, actor=actor, shift_id=shift_id)


@router.delete("/shifts/{id}/series", status_code=204)
async def delete_series_rest(
    shift_id: PathId, actor: CurrentManager, session: Session, now: Now
) -> None:
    await series.delete_series_rest(session, actor=actor, shift_id=shift_id, now=now)
