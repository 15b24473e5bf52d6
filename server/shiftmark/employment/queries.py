from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from shiftmark.auth.actor import Actor
from shiftmark.clock import get_local_date
from shiftmark.employees.models import Employee
from shiftmark.employment.models import EmploymentEntry, EmploymentEntryKind, EntryStatus
from shiftmark.employment.schemas import EmploymentEntryQuery, EmploymentEntrySummary
from shiftmark.organization.models import Department, Title
from shiftmark.pagination import Page, fetch_page
from shiftmark.records import get_record
from shiftmark.requests.models import StaffRequest

HISTORY_ORDER = (EmploymentEntry.effective_date, EmploymentEntry.sequence)
IS_PENDING = EmploymentEntry.status == EntryStatus.PENDING
IS_NOT_CANCELLED = EmploymentEntry.status != EntryStatus.CANCELLED


def _is_upcoming(today: date) -> ColumnElement[bool]:
    is_future_hire = and_(
        EmploymentEntry.kind == EmploymentEntryKind.HIRE,
        EmploymentEntry.status == EntryStatus.APPLIED,
        EmploymentEntry.effective_date > today,
    )
    return or_(IS_PENDING, is_future_hire)


def _select_summaries(actor: Actor, now: datetime) -> Select[*tuple[Any, ...]]:
    previous_department, previous_title = aliased(Department), aliased(Title)
    return (
        select(
            *EmploymentEntry.__table__.columns,
            _is_upcoming(get_local_date(now, actor.time_zone)).label("is_upcoming"),
            StaffRequest.id.label("request_id"),
            Department.name.label("department_name"),
            Title.name.label("title_name"),
            previous_department.name.label("previous_department_name"),
            previous_title.name.label("previous_title_name"),
        )
        .outerjoin_from(EmploymentEntry, Department, EmploymentEntry.department_id == Department.id)
        # An exit that a resignation scheduled has the id of that request.
        .outerjoin(StaffRequest, EmploymentEntry.id == StaffRequest.id)
        .outerjoin(Title, EmploymentEntry.title_id == Title.id)
        .outerjoin(
            previous_department, EmploymentEntry.previous_department_id == previous_department.id
        )
        .outerjoin(previous_title, EmploymentEntry.previous_title_id == previous_title.id)
        .where(EmploymentEntry.company_id == actor.company_id)
    )


async def get_entry_summary(
    session: AsyncSession, *, actor: Actor, entry_id: UUID, now: datetime
) -> EmploymentEntrySummary:
    statement = _select_summaries(actor, now).where(EmploymentEntry.id == entry_id)
    return EmploymentEntrySummary.model_validate((await session.execute(statement)).one())


async def list_entries(
    session: AsyncSession, *, actor: Actor, query: EmploymentEntryQuery, now: datetime
) -> Page[EmploymentEntrySummary]:
    await get_record(session, Employee, query.employee_id, actor=actor)
    statement = _select_summaries(actor, now).where(
        EmploymentEntry.employee_id == query.employee_id, IS_NOT_CANCELLED
    )
    return await fetch_page(
        session,
        statement,
        item_type=EmploymentEntrySummary,
        query=query,
        order_by=HISTORY_ORDER,
        descending=True,
    )


async def load_history(session: AsyncSession, employee: Employee) -> list[EmploymentEntry]:
    """Returns the applied and pending entries, oldest first."""
    statement = (
        select(EmploymentEntry)
        .where(EmploymentEntry.employee_id == employee.id, IS_NOT_CANCELLED)
        .order_by(*HISTORY_ORDER)
    )
    return list(await session.scalars(statement))
