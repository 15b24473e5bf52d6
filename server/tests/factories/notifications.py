from sqlalchemy import select

from shiftmark.notifications.models import QueuedEmail


async def list_notification_kinds(user):
    """Sorted by name, because the frozen clock gives notifications one creation time."""
    return sorted(item["kind"] for item in await user.list_items("/notifications"))


async def list_queued_emails(session_factory, user):
    async with session_factory() as session:
        return list(
            await session.scalars(select(QueuedEmail).where(QueuedEmail.recipient == user.email))
        )
