from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.accidents import queries, service
from shiftmark.accidents.schemas import (
    AccidentCreate,
    AccidentDetail,
    AccidentQuery,
    AccidentSummary,
    AccidentUpdateCreate,
)
from shiftmark.auth.dependencies import CurrentActor, CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.pagination import Page
from shiftmark.schemas import PathId

router = APIRouter(prefix="/accidents", tags=["accidents"])


@router.get("")
async def list_accidents(
    query: Annotated[AccidentQuery, Query()], actor: CurrentActor, session: Session
) -> Page[AccidentSummary]:
    """An employee gets those that they reported or were injured in."""
    return await queries.list_accidents(session, actor=actor, query=query)


@router.post("", status_code=201)
async def create_accident(
    body: AccidentCreate, actor: CurrentActor, session: Session, now: Now
) -> AccidentDetail:
    return await service.create_accident(session, actor=actor, body=body, now=now)


@router.get("/{id}")
async def get_accident(
    accident_id: PathId, actor: CurrentActor, session: Session
) -> AccidentDetail:
    return await queries.get_accident(session, actor=actor, accident_id=accident_id)


@router.post("/{id}/updates", status_code=201)
async def create_accident_update(
    accident_id: PathId,
    body: AccidentUpdateCreate,
    actor: CurrentManager,
    session: Session,
    now: Now,
) -> AccidentDetail:
    """Sets the status, with an optional note."""
    return await service.create_accident_update(
        session, actor=actor, accident_id=accident_id, body=body, now=now
    )
