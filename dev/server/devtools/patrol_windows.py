from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.patrols.jobs import mark_missed_patrols
from shiftmark.patrols.models import ScheduledPatrol


async def close_patrol_windows(session: AsyncSession, *, company_id: UUID, now: datetime) -> None:
    """Ends the company's open windows now and runs the job, so that nobody waits for a miss."""
    await session.execute(
        update(ScheduledPatrol)
        .where(
            ScheduledPatrol.company_id == company_id,
            ScheduledPatrol.starts_at <= now,
            ScheduledPatrol.ends_at > now,
        )
        .values(ends_at=now)
    )
    await mark_missed_patrols(session, now=now)
