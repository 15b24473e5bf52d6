from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentActor, CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.pagination import Page, PageQuery
from shiftmark.schemas import PathId
from shiftmark.shift_reviews import queries, service
from shiftmark.shift_reviews.schemas import (
    ShiftApproval,
    ShiftCorrectionCreate,
    ShiftCorrectionDecline,
    ShiftReview,
)
from shiftmark.shifts.schemas import FlaggedShift

router = APIRouter(tags=["shift_reviews"])


@router.get("/shift-reviews")
async def list_flagged_shifts(
    query: Annotated[PageQuery, Query()], actor: CurrentManager, session: Session
) -> Page[FlaggedShift]:
    """The shifts that await the caller's review, newest first."""
    return await queries.list_flagged_shifts(session, actor=actor, query=query)


@router.get("/shifts/{id}/review")
async def get_shift_review(shift_id: PathId, actor: CurrentActor, session: Session) -> ShiftReview:
    return await queries.get_shift_review(session, actor=actor, shift_id=shift_id)


@router.post("/shifts/{id}/correction-requests", status_code=204)
async def request_correction(
    shift_id: PathId, body: ShiftCorrectionCreate, actor: CurrentActor, session: Session, now: Now
) -> None:
    """For the caller's own shift. It replaces an earlier request that is still pending."""
    await service.request_correction(session, actor=actor, shift_id=shift_id, body=body, now=now)


@router.post("/shifts/{id}/corrections", status_code=204)
async def correct_shift(
    shift_id: PathId, body: ShiftCorrectionCreate, actor: CurrentManager, session: Session, now: Now
) -> None:
    """Replaces the shift's times and ends its review. The punches stay as they are."""
    await service.correct_shift(session, actor=actor, shift_id=shift_id, body=body, now=now)


@router.post("/shifts/{id}/approve", status_code=204)
async def approve_shift(
    shift_id: PathId, body: ShiftApproval, actor: CurrentManager, session: Session, now: Now
) -> None:
    await service.approve_shift(session, actor=actor, shift_id=shift_id, body=body, now=now)


@router.post("/shifts/{id}/decline-correction", status_code=204)
async def decline_correction(
    shift_id: PathId,
    body: ShiftCorrectionDecline,
    actor: CurrentManager,
    session: Session,
    now: Now,
) -> None:
    """Keeps the recorded times and ends the review."""
    await service.decline_correction(session, actor=actor, shift_id=shift_id, body=body, now=now)


@router.post("/shifts/{id}/late-report", status_code=204)
async def send_late_report(
    shift_id: PathId, actor: CurrentManager, session: Session, now: Now
) -> None:
    await service.send_late_report(session, actor=actor, shift_id=shift_id, now=now)
