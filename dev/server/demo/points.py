from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import MAIN_COMPANY, SMALL_COMPANY, DemoCompany
from demo.records import derive_id, insert_missing
from shiftmark.points.models import VerificationMethod, VerificationPoint

GPS = VerificationMethod.GPS
QR = VerificationMethod.QR
NFC = VerificationMethod.NFC
BLUETOOTH = VerificationMethod.BLUETOOTH
RADIUS_M = 100


@dataclass(frozen=True)
class DemoPoint:
    name: str
    lat: float
    lng: float
    methods: tuple[VerificationMethod, ...]
    company: DemoCompany = MAIN_COMPANY

    @property
    def id(self) -> UUID:
        return self.company.derive_id("point", self.name)


NORTH_GATE = DemoPoint("North Gate", 52.5312, 13.3682, (GPS, QR, NFC, BLUETOOTH))
SOUTH_GATE = DemoPoint("South Gate", 52.5274, 13.3701, (GPS, QR))
LOBBY = DemoPoint("Lobby", 52.5293, 13.3690, (QR, NFC))
CAR_PARK = DemoPoint("Car park", 52.5288, 13.3661, (GPS, BLUETOOTH))
WAREHOUSE = DemoPoint("Warehouse B", 52.5301, 13.3724, (QR,))
CONTROL_ROOM = DemoPoint("Control room", 52.5296, 13.3697, (NFC,))
WORKSHOP = DemoPoint("Workshop", 52.5361, 13.2046, (GPS, QR), SMALL_COMPANY)
POINTS = [NORTH_GATE, SOUTH_GATE, LOBBY, CAR_PARK, WAREHOUSE, CONTROL_ROOM, WORKSHOP]


def derive_tag_id(record_id: UUID) -> str:
    """A normalized 7-byte NFC tag ID."""
    return "04" + derive_id(record_id, "tag").hex[:12].upper()


def _build_point(point: DemoPoint) -> VerificationPoint:
    return VerificationPoint(
        **point.company.build_author_fields(),
        id=point.id,
        name=point.name,
        methods=list(point.methods),
        lat=point.lat,
        lng=point.lng,
        radius_m=RADIUS_M if GPS in point.methods else None,
        qr_code=derive_id(point.id, "qr").hex,
        nfc_tag_id=derive_tag_id(point.id) if NFC in point.methods else None,
        beacon_uuid=derive_id(point.id, "beacon") if BLUETOOTH in point.methods else None,
    )


async def seed_points(session: AsyncSession, now: datetime) -> None:
    await insert_missing(session, [_build_point(point) for point in POINTS])
