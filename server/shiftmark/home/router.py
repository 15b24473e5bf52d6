from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentActor
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.home import service
from shiftmark.home.schemas import Home

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(actor: CurrentActor, session: Session, now: Now) -> Home:
    """Everything on the caller's Home screen."""
    return await service.get_home(session, actor=actor, now=now)
