from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentActor
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.pagination import Page
from shiftmark.requests import context, decisions, details, impact, queries, service
from shiftmark.requests.schemas import (
    CoverAvailability,
    CoverQuery,
    RequestApproval,
    RequestCancellation,
    RequestContext,
    RequestContextQuery,
    RequestCreate,
    RequestDetail,
    RequestQuery,
    RequestRejection,
    RequestSummary,
)
from shiftmark.schemas import PathId

router = APIRouter(tags=["requests"])


@router.get("/requests")
async def list_requests(
    query: Annotated[RequestQuery, Query()], actor: CurrentActor, session: Session
) -> Page[RequestSummary]:
    """An employee gets their own requests, or with `scope=awaiting_me` those to decide."""
    return await queries.list_requests(session, actor=actor, query=query)


@router.post("/requests", status_code=201)
async def create_request(
    body: RequestCreate, actor: CurrentActor, session: Session, now: Now
) -> RequestSummary:
    return await service.create_request(session, actor=actor, body=body, now=now)


@router.get("/requests/{id}")
async def get_request(
    request_id: PathId, actor: CurrentActor, session: Session, now: Now
) -> RequestDetail:
    return await details.get_request(session, actor=actor, request_id=request_id, now=now)


@router.post("/requests/{id}/approve")
async def approve_request(
    request_id: PathId, body: RequestApproval, actor: CurrentActor, session: Session, now: Now
) -> RequestDetail:
    return await decisions.approve_request(
        session, actor=actor, request_id=request_id, body=body, now=now
    )


@router.post("/requests/{id}/reject")
async def reject_request(
    request_id: PathId, body: RequestRejection, actor: CurrentActor, session: Session, now: Now
) -> RequestDetail:
    return await decisions.reject_request(
        session, actor=actor, request_id=request_id, body=body, now=now
    )


@router.post("/requests/{id}/cancel")
async def cancel_request(
    request_id: PathId, body: RequestCancellation, actor: CurrentActor, session: Session, now: Now
) -> RequestDetail:
    return await decisions.cancel_request(
        session, actor=actor, request_id=request_id, body=body, now=now
    )


@router.get("/requests/{id}/cover")
async def get_cover_availability(
    request_id: PathId,
    query: Annotated[CoverQuery, Query()],
    actor: CurrentActor,
    session: Session,
    now: Now,
) -> CoverAvailability:
    """Refuses a cover that an approval would refuse."""
    return await impact.get_cover_availability(
        session, actor=actor, request_id=request_id, cover_id=query.employee_id, now=now
    )


@router.get("/request-context")
async def get_request_context(
    query: Annotated[RequestContextQuery, Query()], actor: CurrentActor, session: Session, now: Now
) -> RequestContext:
    return await context.get_request_context(session, actor=actor, query=query, now=now)
