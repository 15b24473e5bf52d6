"""The schedule of background jobs.

The broker can drop a task, so every job is periodic, idempotent and finds its work in the database.
"""

from datetime import datetime, timedelta

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.jobs import delete_expired_credentials
from shiftmark.employment.jobs import EMPLOYMENT_JOBS
from shiftmark.files.jobs import delete_unattached_files
from shiftmark.job import Job
from shiftmark.notifications.jobs import send_queued_emails
from shiftmark.patrols.jobs import PATROLS_JOBS
from shiftmark.shift_reviews.jobs import SHIFT_REVIEWS_JOBS


async def delete_consumed_broker_messages(session: AsyncSession, *, now: datetime) -> None:
    """Kombu's SQL transport keeps consumed messages. With another broker the table is absent."""
    if await session.scalar(select(func.to_regclass("kombu_message"))):
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


JOB_INTERVALS: dict[Job, timedelta] = {
    delete_consumed_broker_messages: timedelta(minutes=10),
    delete_expired_credentials: timedelta(hours=1),
    delete_unattached_files: timedelta(hours=1),
    send_queued_emails: timedelta(seconds=10),
    **EMPLOYMENT_JOBS,
    **PATROLS_JOBS,
    **SHIFT_REVIEWS_JOBS,
}
