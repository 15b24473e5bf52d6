from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord


class VerificationMethod(StrEnum):
    GPS = "gps"
    QR = "qr"
    NFC = "nfc"
    BLUETOOTH = "bluetooth"


class VerificationPoint(AuthoredRecord):
    __tablename__ = "verification_points"
    __table_args__ = (
        CheckConstraint("cardinality(methods) > 0", name="has_method"),
        Index(None, "company_id", "name", "id"),
    )

    name: Mapped[str]
    methods: Mapped[list[str]] = mapped_column(ARRAY(Text))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    radius_m: Mapped[int | None]
    qr_code: Mapped[str]
    nfc_tag_id: Mapped[str | None]
    beacon_uuid: Mapped[UUID | None]
    archived_at: Mapped[datetime | None]
