from typing import Annotated

from fastapi import APIRouter, Path, Query

from shiftmark.auth.dependencies import CurrentActor, CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.leave import holidays, service
from shiftmark.leave.schemas import (
    Holiday,
    HolidayQuery,
    HolidayUpdate,
    LeaveAdjustmentCreate,
    LeaveAdjustmentQuery,
    LeaveAdjustmentSummary,
    LeaveBalance,
    LeaveBalanceQuery,
    LeavePreview,
    LeavePreviewQuery,
)
from shiftmark.pagination import Page
from shiftmark.schemas import LocalDate

router = APIRouter(tags=["leave"])

PathDate = Annotated[LocalDate, Path(alias="date")]


@router.get("/leave-balance")
async def get_leave_balance(
    query: Annotated[LeaveBalanceQuery, Query()], actor: CurrentActor, session: Session
) -> LeaveBalance:
    return await service.get_leave_balance(session, actor=actor, query=query)


@router.get("/leave-preview")
async def preview_leave(
    query: Annotated[LeavePreviewQuery, Query()], actor: CurrentActor, session: Session
) -> LeavePreview:
    """Counts the days that a request would charge, beside each year's balance before it."""
    return await service.preview_leave(session, actor=actor, query=query)


@router.get("/leave-adjustments")
async def list_leave_adjustments(
    query: Annotated[LeaveAdjustmentQuery, Query()], actor: CurrentActor, session: Session
) -> Page[LeaveAdjustmentSummary]:
    return await service.list_leave_adjustments(session, actor=actor, query=query)


@router.post("/leave-adjustments", status_code=201)
async def create_leave_adjustment(
    body: LeaveAdjustmentCreate, actor: CurrentManager, session: Session, now: Now
) -> LeaveAdjustmentSummary:
    return await service.create_leave_adjustment(session, actor=actor, body=body, now=now)


@router.get("/holidays")
async def list_holidays(
    query: Annotated[HolidayQuery, Query()], actor: CurrentActor, session: Session
) -> list[Holiday]:
    return await holidays.list_holidays(session, actor=actor, year=query.year)


@router.put("/holidays/{date}")
async def save_holiday(
    holiday_date: PathDate, body: HolidayUpdate, actor: CurrentManager, session: Session
) -> Holiday:
    await holidays.override_holiday(session, actor=actor, holiday_date=holiday_date, name=body.name)
    return Holiday(date=holiday_date, name=body.name)


@router.delete("/holidays/{date}", status_code=204)
async def delete_holiday(holiday_date: PathDate, actor: CurrentManager, session: Session) -> None:
    await holidays.override_holiday(session, actor=actor, holiday_date=holiday_date, name=None)
