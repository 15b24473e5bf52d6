from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.pagination import Page, PageQuery
from shiftmark.points import service
from shiftmark.points.schemas import PointCreate, PointDetail, PointPatch
from shiftmark.schemas import PathId

router = APIRouter(prefix="/points", tags=["points"])


@router.get("")
async def list_points(
    query: Annotated[PageQuery, Query()], actor: CurrentManager, session: Session
) -> Page[PointDetail]:
    return await service.list_points(session, actor=actor, query=query)


@router.post("", status_code=201)
async def create_point(
    body: PointCreate, actor: CurrentManager, session: Session, now: Now
) -> PointDetail:
    return await service.create_point(session, actor=actor, body=body, now=now)


@router.get("/{id}")
async def get_point(point_id: PathId, actor: CurrentManager, session: Session) -> PointDetail:
    return await service.get_point(session, actor=actor, point_id=point_id)


@router.patch("/{id}")
async def update_point(
    point_id: PathId, body: PointPatch, actor: CurrentManager, session: Session
) -> PointDetail:
    return await service.update_point(session, actor=actor, point_id=point_id, body=body)


@router.delete("/{id}", status_code=204)
async def delete_point(point_id: PathId, actor: CurrentManager, session: Session, now: Now) -> None:
    await service.archive_point(session, actor=actor, point_id=point_id, now=now)
