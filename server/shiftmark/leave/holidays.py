"""A company's holidays are its country's, with its managers' edits."""

from datetime import date
from functools import cache

from holidays import country_holidays
from sqlalchemy import extract, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.companies.models import Company
from shiftmark.leave.models import HolidayOverride
from shiftmark.leave.schemas import Holiday
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change


@cache
def get_country_holidays(country: str, year: int) -> dict[date, str]:
    try:
        return dict(country_holidays(country, years=year, language="en_US"))
    except NotImplementedError:
        # The package has no calendar for a few territories.
        return {}


async def list_holidays(session: AsyncSession, *, actor: Actor, year: int) -> list[Holiday]:
    company = await session.get_one(Company, actor.company_id)
    overrides = await session.scalars(
        select(HolidayOverride).where(
            HolidayOverride.company_id == company.id, extract("year", HolidayOverride.date) == year
        )
    )
    names = get_country_holidays(company.country, year) | {
        override.date: override.name for override in overrides
    }
    return [Holiday(date=day, name=name) for day, name in sorted(names.items()) if name]


async def override_holiday(
    session: AsyncSession, *, actor: Actor, holiday_date: date, name: str | None
) -> None:
    """Existing requests keep the dates that they charged."""
    await session.execute(
        insert(HolidayOverride)
        .values(company_id=actor.company_id, date=holiday_date, name=name)
        .on_conflict_do_update(index_elements=["company_id", "date"], set_={"name": name})
    )
    await publish_change(
        session, Collection.HOLIDAYS, company_id=actor.company_id, to_everyone=True
    )
