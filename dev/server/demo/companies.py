from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from demo.records import derive_id
from shiftmark.companies.models import Company
from shiftmark.companies.regions import get_country_currency

COUNTRY = "DE"
TIME_ZONE = ZoneInfo("Europe/Berlin")
CREATED_AT = datetime(2019, 3, 1, 8, tzinfo=UTC)


@dataclass(frozen=True)
class DemoCompany:
    name: str
    domain: str
    founder_name: str

    @property
    def id(self) -> UUID:
        return self.derive_id("company")

    def derive_id(self, *key_parts: object) -> UUID:
        return derive_id(self.domain, *key_parts)

    def build_author_fields(self, created_at: datetime = CREATED_AT) -> dict[str, object]:
        """The columns of an `AuthoredRecord` that the founder created."""
        return {
            "company_id": self.id,
            "created_by": self.derive_id("employee", self.founder_name),
            "created_at": created_at,
        }


MAIN_COMPANY = DemoCompany("Spree Security & Facilities", "example.com", "Daniel Okafor")
# Keep it without inspection plans, for trying Quick Start.
SMALL_COMPANY = DemoCompany("Havel Building Care", "example.org", "Hanna Vogel")


async def seed_companies(session: AsyncSession, now: datetime) -> None:
    for company in (MAIN_COMPANY, SMALL_COMPANY):
        if await session.get(Company, company.id) is None:
            session.add(
                Company(
                    id=company.id,
                    name=company.name,
                    country=COUNTRY,
                    currency=get_country_currency(COUNTRY),
                    time_zone=TIME_ZONE.key,
                    created_at=CREATED_AT,
                )
            )
