from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.accidents.models import Accident, AccidentStatus, AccidentUpdate
from shiftmark.accidents.schemas import (
    AccidentDetail,
    AccidentQuery,
    AccidentSummary,
    AccidentUpdateDetail,
)
from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee
from shiftmark.errors import ForbiddenError
from shiftmark.pagination import Page, fetch_page
from shiftmark.records import get_record

IS_UNRESOLVED = Accident.status.in_([AccidentStatus.OPEN, AccidentStatus.INVESTIGATING])
SUMMARY_COLUMNS = [
    column for column in Accident.__table__.columns if column.key in AccidentSummary.model_fields
]


async def list_accidents(
    session: AsyncSession, *, actor: Actor, query: AccidentQuery
) -> Page[AccidentSummary]:
    statement = (
        select(*SUMMARY_COLUMNS, Employee.full_name.label("employee_name"))
        .join_from(Accident, Employee, Accident.employee_id == Employee.id)
        .where(Accident.company_id == actor.company_id)
    )
    if not actor.is_manager:
        statement = statement.where(
            (Accident.employee_id == actor.employee_id) | (Accident.created_by == actor.employee_id)
        )
    if query.is_closed is not None:
        statement = statement.where(~IS_UNRESOLVED if query.is_closed else IS_UNRESOLVED)
    return await fetch_page(
        session,
        statement,
        item_type=AccidentSummary,
        query=query,
        order_by=(Accident.occurred_at, Accident.id),
        descending=True,
    )


async def _list_updates(session: AsyncSession, *, accident_id: UUID) -> list[AccidentUpdateDetail]:
    rows = await session.execute(
        select(*AccidentUpdate.__table__.columns, Employee.full_name.label("author_name"))
        .join_from(AccidentUpdate, Employee, AccidentUpdate.created_by == Employee.id)
        .where(AccidentUpdate.accident_id == accident_id)
        .order_by(AccidentUpdate.sequence)
    )
    return [AccidentUpdateDetail.model_validate(row) for row in rows]


async def get_accident(session: AsyncSession, *, actor: Actor, accident_id: UUID) -> AccidentDetail:
    accident = await get_record(session, Accident, accident_id, actor=actor)
    if not any(map(actor.can_see_records_of, [accident.employee_id, accident.created_by])):
        raise ForbiddenError
    injured = await session.get_one(Employee, accident.employee_id)
    reporter = await session.get_one(Employee, accident.created_by)
    return AccidentDetail(
        **{column.key: getattr(accident, column.key) for column in SUMMARY_COLUMNS},
        employee_name=injured.full_name,
        description=accident.description,
        witnesses=accident.witnesses,
        reporter_name=reporter.full_name,
        created_at=accident.created_at,
        updates=await _list_updates(session, accident_id=accident_id) if actor.is_manager else [],
    )
