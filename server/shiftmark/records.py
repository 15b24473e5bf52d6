"""Company-scoped loading, idempotent creation and patching."""

from typing import Literal, TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.database import AuthoredRecord, Base, CompanyRecord
from shiftmark.errors import IdConflictError, NotFoundError
from shiftmark.schemas import RequestModel

RecordT = TypeVar("RecordT", bound=CompanyRecord)
AuthoredT = TypeVar("AuthoredT", bound=AuthoredRecord)


async def get_record(
    session: AsyncSession,
    model: type[RecordT],
    record_id: UUID,
    *,
    actor: Actor,
    lock: bool | Literal["shared"] = False,
    include_archived: bool = False,
) -> RecordT:
    """Loads a row of the actor's company. Use it for every id in a path or a body."""
    statement = select(model).where(model.id == record_id, model.company_id == actor.company_id)
    if lock:
        # FOR SHARE blocks writers only. FOR NO KEY UPDATE blocks the other lockers too.
        is_shared = lock == "shared"
        statement = statement.with_for_update(read=is_shared, key_share=not is_shared)
        statement = statement.execution_options(populate_existing=True)
    record = await session.scalar(statement)
    if record is None or (getattr(record, "archived_at", None) and not include_archived):
        raise NotFoundError(collection=model.__tablename__, id=str(record_id))
    return record


async def lock_key(session: AsyncSession, key: UUID | str) -> None:
    """Serializes transactions on a key that may have no row to lock."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(key), 0))))


async def find_replayed_record(
    session: AsyncSession, model: type[AuthoredT], record_id: UUID, *, actor: Actor
) -> AuthoredT | None:
    """Returns the row that an earlier or concurrent copy of the actor's create request wrote."""
    await lock_key(session, record_id)
    record = await session.get(model, record_id)
    if record is not None and record.created_by != actor.employee_id:
        raise IdConflictError
    return record


def apply_patch(record: Base, patch: RequestModel) -> None:
    """Copies the fields that the client sent. An explicit null clears the stored value."""
    for name, value in patch.model_dump(exclude_unset=True).items():
        setattr(record, name, value)
