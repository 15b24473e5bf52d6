"""The inbox."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.errors import ForbiddenError
from shiftmark.notifications.models import Notification
from shiftmark.notifications.schemas import NotificationSummary, ReadReceipt
from shiftmark.pagination import Page, PageQuery, fetch_page
from shiftmark.records import get_record


async def list_notifications(
    session: AsyncSession, *, actor: Actor, query: PageQuery
) -> Page[NotificationSummary]:
    return await fetch_page(
        session,
        select(*Notification.__table__.columns).where(
            Notification.employee_id == actor.employee_id
        ),
        item_type=NotificationSummary,
        query=query,
        order_by=[Notification.created_at, Notification.id],
        descending=True,
    )


async def count_unread_notifications(session: AsyncSession, *, actor: Actor) -> int:
    result = await session.execute(
        select(func.count()).where(
            Notification.employee_id == actor.employee_id, Notification.read_at.is_(None)
        )
    )
    return result.scalar_one()


async def mark_notification_read(
    session: AsyncSession, *, actor: Actor, notification_id: UUID, body: ReadReceipt, now: datetime
) -> None:
    notification = await get_record(session, Notification, notification_id, actor=actor)
    if notification.employee_id != actor.employee_id:
        raise ForbiddenError
    is_selected = (
        Notification.created_at <= notification.created_at
        if body.include_older
        else Notification.id == notification_id
    )
    await session.execute(
        update(Notification)
        .where(
            Notification.employee_id == actor.employee_id,
            Notification.read_at.is_(None),
            is_selected,
        )
        .values(read_at=now)
    )
