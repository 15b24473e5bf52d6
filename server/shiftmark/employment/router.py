from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.employment import actions, queries
from shiftmark.employment.models import EmploymentEntryKind
from shiftmark.employment.schemas import (
    EmploymentEntryQuery,
    EmploymentEntrySummary,
    ExitCreate,
    PlacementCreate,
)
from shiftmark.pagination import Page
from shiftmark.schemas import PathId

router = APIRouter(tags=["employment"])


@router.get("/employment-entries")
async def list_employment_entries(
    query: Annotated[EmploymentEntryQuery, Query()],
    actor: CurrentManager,
    session: Session,
    now: Now,
) -> Page[EmploymentEntrySummary]:
    """One employee's history, newest first."""
    return await queries.list_entries(session, actor=actor, query=query, now=now)


@router.post("/employment-entries/{id}/cancel", status_code=204)
async def cancel_employment_entry(
    entry_id: PathId, actor: CurrentManager, session: Session, now: Now
) -> None:
    """Cancels an upcoming entry. Cancelling a hire ends the newcomer's access."""
    await actions.cancel_entry(session, actor=actor, entry_id=entry_id, now=now)


@router.post("/transfers", status_code=201)
async def create_transfer(
    body: PlacementCreate, actor: CurrentManager, session: Session, now: Now
) -> EmploymentEntrySummary:
    """Replaces the employee's pending transfer."""
    return await actions.create_placement(
        session, EmploymentEntryKind.TRANSFER, actor=actor, body=body, now=now
    )


@router.post("/exits", status_code=201)
async def create_exit(
    body: ExitCreate, actor: CurrentManager, session: Session, now: Now
) -> EmploymentEntrySummary:
    """Replaces the employee's pending exit. Dated today or earlier, it applies at once."""
    return await actions.create_exit(session, actor=actor, body=body, now=now)


@router.post("/rehires", status_code=201)
async def create_rehire(
    body: PlacementCreate, actor: CurrentManager, session: Session, now: Now
) -> EmploymentEntrySummary:
    """Replaces the employee's pending rehire."""
    return await actions.create_placement(
        session, EmploymentEntryKind.REHIRE, actor=actor, body=body, now=now
    )
