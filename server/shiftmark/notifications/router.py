from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentActor
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.notifications import service
from shiftmark.notifications.schemas import NotificationSummary, ReadReceipt
from shiftmark.pagination import Page, PageQuery
from shiftmark.schemas import PathId

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    query: Annotated[PageQuery, Query()], actor: CurrentActor, session: Session
) -> Page[NotificationSummary]:
    return await service.list_notifications(session, actor=actor, query=query)


@router.post("/{id}/read", status_code=204)
async def mark_notification_read(
    notification_id: PathId, body: ReadReceipt, actor: CurrentActor, session: Session, now: Now
) -> None:
    await service.mark_notification_read(
        session, actor=actor, notification_id=notification_id, body=body, now=now
    )
