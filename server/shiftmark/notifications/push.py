from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.auth.models import AuthSession
from shiftmark.notifications.models import Notification
from shiftmark.notifications.schemas import PushMessage

# The rest of a larger burst appears only in the inbox.
MAX_MESSAGES_PER_BATCH = 5


class PushChannel:
    """Yields each notification that is created after a socket's registration, once."""

    def __init__(self) -> None:
        self._registered_at: datetime | None = None
        self._latest_ids: set[UUID] = set()

    async def register_token(
        self, session: AsyncSession, *, actor: Actor, push_token: str, now: datetime
    ) -> None:
        self._registered_at = now
        await session.execute(
            update(AuthSession)
            .where(AuthSession.id == actor.auth_session_id)
            .values(push_token=push_token)
        )

    async def load_new_messages(self, session: AsyncSession, *, actor: Actor) -> list[PushMessage]:
        if self._registered_at is None:
            return []
        latest = await session.scalars(
            select(Notification)
            .where(
                Notification.employee_id == actor.employee_id,
                Notification.created_at >= self._registered_at,
            )
            .order_by(Notification.created_at.desc(), Notification.id)
            .limit(MAX_MESSAGES_PER_BATCH)
        )
        notifications = latest.all()
        sent_ids, self._latest_ids = self._latest_ids, {row.id for row in notifications}
        return [
            PushMessage(notification=row)
            for row in reversed(notifications)
            if row.id not in sent_ids
        ]
