"""For the collections whose rows are erased. An archived row answers a replay itself."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.database import AuthoredRecord
from shiftmark.deletions.models import DeletedRecord
from shiftmark.errors import NotFoundError


async def delete_record(session: AsyncSession, record: AuthoredRecord) -> None:
    await session.merge(DeletedRecord(id=record.id, company_id=record.company_id))
    await session.delete(record)


async def validate_not_deleted(
    session: AsyncSession, model: type[AuthoredRecord], record_id: UUID
) -> None:
    if await session.get(DeletedRecord, record_id):
        raise NotFoundError(collection=model.__tablename__, id=str(record_id))
