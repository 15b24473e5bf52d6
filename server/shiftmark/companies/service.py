from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.auth.schemas import SignedIn
from shiftmark.auth.sessions import create_auth_session
from shiftmark.auth.tokens import SetupClaims
from shiftmark.clock import get_local_date
from shiftmark.companies.models import Company
from shiftmark.companies.regions import get_country_currency, get_country_names, get_time_zone_names
from shiftmark.companies.schemas import CompanyCreate, CompanyDetail, CompanyPatch, Country, Regions
from shiftmark.companies.time_zone import move_scheduled_patrols, move_upcoming_shifts
from shiftmark.config import Settings
from shiftmark.employees.models import Employee, Role
from shiftmark.employment.hiring import record_hires
from shiftmark.errors import ForbiddenError, IdConflictError
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.records import apply_patch, lock_key

# What shows the company's name, country or time zone.
DEPENDENT_COLLECTIONS = (
    Collection.ACCOUNT,
    Collection.COMPANY,
    Collection.HOLIDAYS,
    Collection.PATROL_RUNS,
    Collection.SHIFTS,
)


async def _find_replayed_founder(
    session: AsyncSession, *, body: CompanyCreate, email: str
) -> Employee | None:
    await lock_key(session, body.id)
    if await session.get(Company, body.id) is None:
        return None
    founder = await session.scalar(
        select(Employee).where(
            Employee.company_id == body.id,
            Employee.email == email,
            Employee.created_by == Employee.id,
        )
    )
    if founder is None:
        raise IdConflictError
    return founder


async def _insert_company(
    session: AsyncSession, *, body: CompanyCreate, email: str, now: datetime
) -> Employee:
    """Returns the company's first manager."""
    session.add(
        Company(
            **body.model_dump(exclude={"manager_name"}),
            currency=get_country_currency(body.country),
            created_at=now,
        )
    )
    await session.flush()
    founder_id = uuid4()
    founder = Employee(
        id=founder_id,
        company_id=body.id,
        created_by=founder_id,
        created_at=now,
        email=email,
        full_name=body.manager_name,
        role=Role.MANAGER,
        hire_date=get_local_date(now, ZoneInfo(body.time_zone)),
    )
    session.add(founder)
    await record_hires(session, company_id=body.id, employees=Employee.id == founder_id)
    return founder


async def create_company(
    session: AsyncSession,
    *,
    claims: SetupClaims,
    body: CompanyCreate,
    settings: Settings,
    now: datetime,
) -> SignedIn:
    if not claims.can_create_company:
        raise ForbiddenError
    founder = await _find_replayed_founder(session, body=body, email=claims.email)
    if founder is None:
        founder = await _insert_company(session, body=body, email=claims.email, now=now)
    return await create_auth_session(session, employee=founder, settings=settings, now=now)


async def get_company(session: AsyncSession, *, actor: Actor) -> CompanyDetail:
    return CompanyDetail.model_validate(await session.get_one(Company, actor.company_id))


async def update_company(
    session: AsyncSession, *, actor: Actor, body: CompanyPatch, now: datetime
) -> CompanyDetail:
    company = await session.get_one(Company, actor.company_id, with_for_update={"key_share": True})
    if body.time_zone and body.time_zone != company.time_zone:
        await move_upcoming_shifts(
            session,
            company_id=company.id,
            old_zone=ZoneInfo(company.time_zone),
            new_zone=ZoneInfo(body.time_zone),
            now=now,
        )
        await move_scheduled_patrols(
            session, company_id=company.id, new_zone=ZoneInfo(body.time_zone), now=now
        )
    if body.country and body.country != company.country:
        company.currency = get_country_currency(body.country)
    apply_patch(company, body)
    for collection in DEPENDENT_COLLECTIONS:
        await publish_change(session, collection, company_id=company.id, to_everyone=True)
    return CompanyDetail.model_validate(company)


def get_regions() -> Regions:
    return Regions(
        countries=[Country(code=code, name=name) for code, name in get_country_names().items()],
        time_zones=get_time_zone_names(),
    )
