from datetime import date, datetime, timedelta
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from demo.people import PEOPLE_BY_NAME
from demo.records import insert_missing
from shiftmark.assets.models import Asset
from shiftmark.assets.service import fold_asset_text
from shiftmark.text import fold_text


class Handover(NamedTuple):
    full_name: str
    item: str
    serial: str | None
    given_days_ago: int
    returned_days_ago: int | None = None


HANDOVERS = [
    Handover("Maya Demir", "Two-way radio", "MTR-20417", 34),
    Handover("Maya Demir", "North Gate key set", "K-112", 210),
    Handover("Maya Demir", "Winter jacket, size M", None, 95),
    Handover("Maya Demir", "Two-way radio", "MTR-18330", 420, 34),
    Handover("Jonas Silva", "Two-way radio", "MTR-20421", 120),
    Handover("Jonas Silva", "Body camera", "BC-7731", 12),
    Handover("Lena Fischer", "Access card", "AC-004182", 300),
    Handover("Omar Haddad", "Torch", "LED-5520", 60),
    Handover("Sofia Rossi", "Cordless drill", "DR-88214", 150),
    Handover("Jürgen Weiß", "Service van", "B-SP 2041", 365),
    Handover("Katarzyna Nowak", "Tablet", "TB-10-5583", 44),
    Handover("Daniel Okafor", "Laptop", "LT-14-9921", 500),
    Handover("Priya Nair", "Laptop", "LT-14-9934", 380),
    Handover("Tobias Krüger", "Two-way radio", "MTR-18302", 330, 40),
    Handover("Tobias Krüger", "South Gate key set", "K-087", 88),
    Handover("Erik Lindqvist", "Master key", "MK-03", 200),
]


def _build_asset(handover: Handover, today: date) -> Asset:
    person = PEOPLE_BY_NAME[handover.full_name]
    returned_days_ago = handover.returned_days_ago
    return Asset(
        **person.company.build_author_fields(),
        id=person.company.derive_id("asset", handover.full_name, handover.item, handover.serial),
        employee_id=person.id,
        item=handover.item,
        serial=handover.serial,
        folded_text=fold_asset_text(handover.item, handover.serial),
        folded_holder_name=fold_text(handover.full_name),
        given_at=today - timedelta(days=handover.given_days_ago),
        returned_at=today - timedelta(days=returned_days_ago) if returned_days_ago else None,
    )


async def seed_assets(session: AsyncSession, now: datetime) -> None:
    await insert_missing(session, [_build_asset(handover, now.date()) for handover in HANDOVERS])
