from datetime import date
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.leave.models import AbsenceDate, AbsenceState


async def list_charged_dates(session: AsyncSession, request_id: UUID) -> list[date]:
    statement = select(AbsenceDate.date).where(AbsenceDate.request_id == request_id)
    return list(await session.scalars(statement.order_by(AbsenceDate.date)))


async def set_absence_state(session: AsyncSession, request_id: UUID, state: AbsenceState) -> None:
    await session.execute(
        update(AbsenceDate).where(AbsenceDate.request_id == request_id).values(state=state)
    )


async def delete_absence_dates(session: AsyncSession, request_id: UUID) -> None:
    await session.execute(delete(AbsenceDate).where(AbsenceDate.request_id == request_id))
