from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentActor
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.punches import service
from shiftmark.punches.schemas import PunchCreate
from shiftmark.shifts.schemas import ShiftDetail

router = APIRouter(tags=["punches"])


@router.post("/punches", status_code=201)
async def create_punch(
    body: PunchCreate, actor: CurrentActor, session: Session, now: Now
) -> ShiftDetail:
    """Records a punch on the caller's own shift, and returns that shift."""
    return await service.create_punch(session, actor=actor, body=body, now=now)
