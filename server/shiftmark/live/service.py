from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.live.schemas import Collection

CHANNEL = "shiftmark_changes"
# A NOTIFY payload is limited to 8,000 bytes.
EMPLOYEE_IDS_PER_NOTIFICATION = 150

NOTIFY_STATEMENT = select(func.pg_notify(CHANNEL, bindparam("payload")))


class Change(BaseModel):
    company_id: UUID
    collection: Collection
    employee_ids: list[UUID]
    to_managers: bool
    to_everyone: bool


async def publish_change(
    session: AsyncSession,
    collection: Collection,
    *,
    company_id: UUID,
    employee_ids: Iterable[UUID] = (),
    to_managers: bool = True,
    to_everyone: bool = False,
) -> None:
    """Tells the managers and `employee_ids` to refetch `collection`, if the transaction commits."""
    recipient_ids = list(set(employee_ids))
    for start in range(0, max(len(recipient_ids), 1), EMPLOYEE_IDS_PER_NOTIFICATION):
        change = Change(
            company_id=company_id,
            collection=collection,
            employee_ids=recipient_ids[start : start + EMPLOYEE_IDS_PER_NOTIFICATION],
            to_managers=to_managers,
            to_everyone=to_everyone,
        )
        await session.execute(NOTIFY_STATEMENT, {"payload": change.model_dump_json()})


async def publish_account_change(
    session: AsyncSession, *, company_id: UUID, employee_id: UUID
) -> None:
    """Makes the employee's open sockets authenticate again, and their app refetch the account."""
    await publish_change(
        session,
        Collection.ACCOUNT,
        company_id=company_id,
        employee_ids=[employee_id],
        to_managers=False,
    )
