"""Deterministic ids, and inserts that can be repeated."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import NAMESPACE_DNS, UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.database import CompanyRecord

NAMESPACE = uuid5(NAMESPACE_DNS, "demo.shiftmark.example.com")

RecordT = TypeVar("RecordT", bound=CompanyRecord)


def derive_id(*key_parts: object) -> UUID:
    return uuid5(NAMESPACE, "/".join(str(part) for part in key_parts))


def is_seeded(record: CompanyRecord) -> bool:
    """The app generates version 4 ids."""
    return record.id.version == 5


async def insert_missing(session: AsyncSession, records: Sequence[RecordT]) -> list[RecordT]:
    """Inserts and returns the records, all of one model, whose ids are new. Edits survive."""
    if not records:
        return []
    model = type(records[0])
    statement = select(model.id).where(model.id.in_([record.id for record in records]))
    stored_ids = set(await session.scalars(statement))
    new_records = [record for record in records if record.id not in stored_ids]
    session.add_all(new_records)
    await session.flush()
    return new_records
