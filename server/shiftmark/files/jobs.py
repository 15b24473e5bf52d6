from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.files.models import StoredFile

# An outbox entry uploads its files again with every attempt, so nothing depends on an old upload.
UNATTACHED_RETENTION = timedelta(days=7)


async def delete_unattached_files(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(
        delete(StoredFile).where(
            StoredFile.owner_id.is_(None), StoredFile.created_at < now - UNATTACHED_RETENTION
        )
    )
