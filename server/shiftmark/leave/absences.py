from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.leave.models import AbsenceDate, AbsenceState


async def load_away_dates(
    session: AsyncSession, *, employee_ids: Iterable[UUID], first_date: date, last_date: date
) -> defaultdict[UUID, set[date]]:
    """The dates on which each employee is away all day, on approved leave or report days."""
    result = await session.execute(
        select(AbsenceDate.employee_id, AbsenceDate.date)
        .where(
            AbsenceDate.employee_id.in_(employee_ids),
            AbsenceDate.date.between(first_date, last_date),
            AbsenceDate.state == AbsenceState.APPROVED,
        )
        .group_by(AbsenceDate.employee_id, AbsenceDate.date)
        .having(func.sum(AbsenceDate.fraction) >= 1)
    )
    away_dates: defaultdict[UUID, set[date]] = defaultdict(set)
    for employee_id, away_date in result:
        away_dates[employee_id].add(away_date)
    return away_dates


async def list_charged_dates(session: AsyncSession, request_id: UUID) -> list[date]:
    statement = select(AbsenceDate.date).where(AbsenceDate.request_id == request_id)
    return list(await session.scalars(statement.order_by(AbsenceDate.date)))


async def set_absence_state(session: AsyncSession, request_id: UUID, state: AbsenceState) -> None:
    await session.execute(
        update(AbsenceDate).where(AbsenceDate.request_id == request_id).values(state=state)
    )


async def delete_absence_dates(session: AsyncSession, request_id: UUID) -> None:
    await session.execute(delete(AbsenceDate).where(AbsenceDate.request_id == request_id))
