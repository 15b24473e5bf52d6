"""Decides where a verified address leads."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.codes import consume_code
from shiftmark.auth.errors import EmployeeExitedError, UnknownEmailError
from shiftmark.auth.schemas import CodeVerification, Membership, SetupRequired, SignedIn
from shiftmark.auth.sessions import create_auth_session, has_exited
from shiftmark.auth.tokens import SetupClaims, encode_setup_token
from shiftmark.companies.models import Company
from shiftmark.config import Settings
from shiftmark.employees.models import Employee, Role
from shiftmark.errors import NotFoundError


async def verify_code(
    session: AsyncSession, *, body: CodeVerification, settings: Settings, now: datetime
) -> SignedIn | SetupRequired:
    await consume_code(session, email=body.email, code=body.code, now=now)
    result = await session.execute(
        select(Employee, Company.name)
        .join(Company, Employee.company_id == Company.id)
        .where(Employee.email == body.email)
        .order_by(Company.name)
    )
    company_names = {row.Employee: row.name for row in result}
    employees = [
        employee for employee in company_names if not await has_exited(session, employee, now=now)
    ]
    if company_names and not employees:
        raise EmployeeExitedError
    if not employees and body.role is Role.EMPLOYEE:
        raise UnknownEmailError

    is_manager_anywhere = any(employee.role is Role.MANAGER for employee in employees)
    can_create_company = body.role is Role.MANAGER and not is_manager_anywhere
    if len(employees) == 1 and not can_create_company:
        return await create_auth_session(session, employee=employees[0], settings=settings, now=now)

    claims = SetupClaims(
        email=body.email,
        employee_ids=[employee.id for employee in employees],
        can_create_company=can_create_company,
    )
    return SetupRequired(
        setup_token=encode_setup_token(claims, settings=settings, now=now),
        can_create_company=can_create_company,
        memberships=[
            Membership(
                company_id=employee.company_id,
                company_name=company_names[employee],
                role=employee.role,
            )
            for employee in employees
        ],
    )


async def select_company(
    session: AsyncSession,
    *,
    claims: SetupClaims,
    company_id: UUID,
    settings: Settings,
    now: datetime,
) -> SignedIn:
    employee = await session.scalar(
        select(Employee).where(
            Employee.id.in_(claims.employee_ids),
            Employee.company_id == company_id,
            Employee.email == claims.email,
        )
    )
    if employee is None:
        raise NotFoundError(collection=Company.__tablename__, id=str(company_id))
    return await create_auth_session(session, employee=employee, settings=settings, now=now)
