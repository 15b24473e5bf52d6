from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.announcements.models import Announcement
from shiftmark.announcements.queries import build_read_condition, select_summaries
from shiftmark.announcements.schemas import AnnouncementSummary
from shiftmark.auth.actor import Actor
from shiftmark.schemas import ResponseModel

MAX_UNREAD_COUNT = 10


class AnnouncementsHome(ResponseModel):
    unread: list[AnnouncementSummary]


async def get_announcements_home(
    session: AsyncSession, *, actor: Actor, now: datetime
) -> AnnouncementsHome:
    result = await session.execute(
        select_summaries(actor)
        .where(~build_read_condition(actor))
        .order_by(Announcement.created_at.desc(), Announcement.id.desc())
        .limit(MAX_UNREAD_COUNT)
    )
    return AnnouncementsHome(unread=[AnnouncementSummary.model_validate(row) for row in result])
