from fastapi import APIRouter
from sqlalchemy import text

from shiftmark.database import Session

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def check_liveness() -> None:
    """Answers without the database."""


@router.get("/health/ready", status_code=204)
async def check_readiness(session: Session) -> None:
    await session.execute(text("SELECT 1"))
