from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.announcements import queries, service
from shiftmark.announcements.schemas import (
    AnnouncementCreate,
    AnnouncementDetail,
    AnnouncementQuery,
    AnnouncementReader,
    AnnouncementReaderQuery,
    AnnouncementSummary,
)
from shiftmark.auth.dependencies import CurrentActor, CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.pagination import Page, PageQuery
from shiftmark.schemas import PathId

router = APIRouter(prefix="/announcements", tags=["announcements"])


@router.get("")
async def list_announcements(
    query: Annotated[PageQuery, Query()], actor: CurrentActor, session: Session
) -> Page[AnnouncementSummary]:
    return await queries.list_announcements(session, actor=actor, query=query)


@router.post("", status_code=201)
async def create_announcement(
    body: AnnouncementCreate, actor: CurrentManager, session: Session, now: Now
) -> AnnouncementDetail:
    return await service.create_announcement(session, actor=actor, body=body, now=now)


@router.get("/{id}")
async def get_announcement(
    announcement_id: PathId,
    query: Annotated[AnnouncementQuery, Query()],
    actor: CurrentActor,
    session: Session,
) -> AnnouncementDetail:
    return await queries.get_announcement(
        session, actor=actor, announcement_id=announcement_id, include_read_by=query.include_read_by
    )


@router.delete("/{id}", status_code=204)
async def delete_announcement(
    announcement_id: PathId, actor: CurrentManager, session: Session, now: Now
) -> None:
    await service.remove_announcement(
        session, actor=actor, announcement_id=announcement_id, now=now
    )


@router.post("/{id}/read", status_code=204)
async def mark_announcement_read(
    announcement_id: PathId, actor: CurrentActor, session: Session, now: Now
) -> None:
    await service.mark_announcement_read(
        session, actor=actor, announcement_id=announcement_id, now=now
    )


@router.get("/{id}/readers")
async def list_announcement_readers(
    announcement_id: PathId,
    query: Annotated[AnnouncementReaderQuery, Query()],
    actor: CurrentManager,
    session: Session,
) -> Page[AnnouncementReader]:
    """Those who have read it or, with `hasRead=false`, the active staff who have not."""
    return await queries.list_readers(
        session, actor=actor, announcement_id=announcement_id, query=query
    )
