from typing import Any
from uuid import UUID

from sqlalchemy import Select, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.errors import EmployeeNotActiveError
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.employees.schemas import (
    Colleague,
    EmployeeDetail,
    EmployeeQuery,
    EmployeeSummary,
)
from shiftmark.errors import ForbiddenError, NotFoundError
from shiftmark.organization.models import Department, Title
from shiftmark.pagination import Page, SearchQuery, fetch_page
from shiftmark.records import get_record
from shiftmark.text import build_search_conditions

NAME_ORDER = (Employee.folded_name, Employee.id)


def _select_employees(actor: Actor, search: str = "") -> Select[*tuple[Any, ...]]:
    return (
        select(
            *Employee.__table__.columns,
            Department.name.label("department_name"),
            Title.name.label("title_name"),
        )
        .outerjoin_from(Employee, Department, Employee.department_id == Department.id)
        .outerjoin(Title, Employee.title_id == Title.id)
        .where(
            Employee.company_id == actor.company_id,
            *build_search_conditions(search, Employee.folded_name),
        )
    )


async def list_employees(
    session: AsyncSession, *, actor: Actor, query: EmployeeQuery
) -> Page[EmployeeSummary]:
    statement = _select_employees(actor, query.search)
    if query.department_id:
        statement = statement.where(Employee.department_id == query.department_id)
    if query.status:
        # Inlined, because a prepared statement would read exited staff with the plan for active.
        status = literal(query.status, Employee.status.type, literal_execute=True)
        statement = statement.where(Employee.status == status)
    return await fetch_page(
        session, statement, item_type=EmployeeSummary, query=query, order_by=NAME_ORDER
    )


async def list_colleagues(
    session: AsyncSession, *, actor: Actor, query: SearchQuery
) -> Page[Colleague]:
    statement = _select_employees(actor, query.search).where(
        Employee.status == EmployeeStatus.ACTIVE
    )
    return await fetch_page(
        session, statement, item_type=Colleague, query=query, order_by=NAME_ORDER
    )


async def get_employee(session: AsyncSession, *, actor: Actor, employee_id: UUID) -> EmployeeDetail:
    result = await session.execute(_select_employees(actor).where(Employee.id == employee_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(collection=Employee.__tablename__, id=str(employee_id))
    if not actor.can_see_records_of(employee_id):
        raise ForbiddenError
    return EmployeeDetail.model_validate(row)


async def get_active_employee(
    session: AsyncSession, *, actor: Actor, employee_id: UUID, lock: bool = False
) -> Employee:
    employee = await get_record(session, Employee, employee_id, actor=actor, lock=lock)
    if employee.status is not EmployeeStatus.ACTIVE:
        raise EmployeeNotActiveError(full_name=employee.full_name)
    return employee


async def get_visible_employee(
    session: AsyncSession, *, actor: Actor, employee_id: UUID
) -> Employee:
    employee = await get_record(session, Employee, employee_id, actor=actor)
    if not actor.can_see_records_of(employee_id):
        raise ForbiddenError
    return employee
