from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentActor, CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.pagination import Page
from shiftmark.schemas import PathId
from shiftmark.shifts import queries, service
from shiftmark.shifts.rules import count_period_minutes
from shiftmark.shifts.schemas import (
    Duration,
    DurationQuery,
    ShiftCreate,
    ShiftDetail,
    ShiftPatch,
    ShiftQuery,
    ShiftSummary,
)

router = APIRouter(prefix="/shifts", tags=["shifts"])


@router.get("")
async def list_shifts(
    query: Annotated[ShiftQuery, Query()], actor: CurrentActor, session: Session
) -> Page[ShiftSummary]:
    """An employee gets only their own shifts."""
    return await queries.list_shifts(session, actor=actor, query=query)


@router.post("", status_code=201)
async def create_shift(
    body: ShiftCreate, actor: CurrentManager, session: Session, now: Now
) -> ShiftDetail:
    return await service.create_shift(session, actor=actor, body=body, now=now)


@router.get("/duration")
async def get_duration(query: Annotated[DurationQuery, Query()], actor: CurrentActor) -> Duration:
    """The elapsed time of a typed shift or overtime, which daylight saving can change."""
    return Duration(
        minutes=count_period_minutes(query.date, query.start_time, query.end_time, actor.time_zone)
    )


@router.get("/{id}")
async def get_shift(shift_id: PathId, actor: CurrentActor, session: Session) -> ShiftDetail:
    return await queries.get_shift(session, actor=actor, shift_id=shift_id)


@router.patch("/{id}")
async def update_shift(
    shift_id: PathId, body: ShiftPatch, actor: CurrentManager, session: Session, now: Now
) -> ShiftDetail:
    return await service.update_shift(session, actor=actor, shift_id=shift_id, body=body, now=now)


@router.delete("/{id}", status_code=204)
async def delete_shift(shift_id: PathId, actor: CurrentManager, session: Session, now: Now) -> None:
    await service.delete_shift(session, actor=actor, shift_id=shift_id, now=now)
