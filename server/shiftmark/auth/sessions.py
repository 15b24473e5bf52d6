"""Creates, checks and revokes auth sessions."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.auth.errors import EmployeeExitedError
from shiftmark.auth.models import AuthSession
from shiftmark.auth.schemas import Account, SignedIn
from shiftmark.auth.tokens import decode_session_token, encode_session_token
from shiftmark.companies.models import Company
from shiftmark.config import Settings
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.employment.access import is_exit_due
from shiftmark.errors import InvalidTokenError
from shiftmark.live.service import publish_account_change

SESSION_LIFETIME = timedelta(days=90)

# Built once, because every request runs it.
ACTOR_STATEMENT = (
    select(
        Employee.id,
        Employee.company_id,
        Employee.role,
        Employee.status,
        Employee.exit_date,
        Employee.full_name,
        Employee.department_id,
        Employee.title_id,
        Company.time_zone,
    )
    .join_from(AuthSession, Employee, AuthSession.employee_id == Employee.id)
    .join(Company, Employee.company_id == Company.id)
    .where(
        AuthSession.id == bindparam("auth_session_id"), AuthSession.expires_at > bindparam("now")
    )
)


async def authenticate_token(
    session: AsyncSession, *, token: str, settings: Settings, now: datetime
) -> Actor:
    auth_session_id = decode_session_token(token, settings=settings)
    connection = await session.connection()
    result = await connection.execute(
        ACTOR_STATEMENT, {"auth_session_id": auth_session_id, "now": now}
    )
    row = result.one_or_none()
    if row is None:
        raise InvalidTokenError
    time_zone = ZoneInfo(row.time_zone)
    if row.status is EmployeeStatus.EXITED or await is_exit_due(
        session, employee_id=row.id, exit_date=row.exit_date, time_zone=time_zone, now=now
    ):
        raise EmployeeExitedError
    return Actor(
        auth_session_id=auth_session_id,
        employee_id=row.id,
        company_id=row.company_id,
        role=row.role,
        full_name=row.full_name,
        department_id=row.department_id,
        title_id=row.title_id,
        time_zone=time_zone,
    )


async def has_exited(session: AsyncSession, employee: Employee, *, now: datetime) -> bool:
    company = await session.get_one(Company, employee.company_id)
    return employee.status is EmployeeStatus.EXITED or await is_exit_due(
        session,
        employee_id=employee.id,
        exit_date=employee.exit_date,
        time_zone=ZoneInfo(company.time_zone),
        now=now,
    )


async def get_account(session: AsyncSession, *, employee_id: UUID) -> Account:
    result = await session.execute(
        select(
            Employee.id.label("employee_id"),
            Employee.full_name,
            Employee.role,
            Employee.company_id,
            Company.name.label("company_name"),
        )
        .join(Company, Employee.company_id == Company.id)
        .where(Employee.id == employee_id)
    )
    return Account.model_validate(result.one())


async def create_auth_session(
    session: AsyncSession, *, employee: Employee, settings: Settings, now: datetime
) -> SignedIn:
    if await has_exited(session, employee, now=now):
        raise EmployeeExitedError
    auth_session = AuthSession(
        id=uuid4(),
        company_id=employee.company_id,
        employee_id=employee.id,
        expires_at=now + SESSION_LIFETIME,
    )
    session.add(auth_session)
    token = encode_session_token(
        auth_session.id, expires_at=auth_session.expires_at, settings=settings
    )
    return SignedIn(token=token, account=await get_account(session, employee_id=employee.id))


async def revoke_auth_session(session: AsyncSession, *, actor: Actor) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == actor.auth_session_id))
    await publish_account_change(
        session, company_id=actor.company_id, employee_id=actor.employee_id
    )


async def revoke_all_auth_sessions(session: AsyncSession, *, employee: Employee) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.employee_id == employee.id))
    await publish_account_change(session, company_id=employee.company_id, employee_id=employee.id)
