from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import CompanyRecord
from shiftmark.points.models import VerificationMethod


class PunchKind(StrEnum):
    IN = "in"
    OUT = "out"
    BREAK_IN = "breakIn"
    BREAK_OUT = "breakOut"


class Punch(CompanyRecord):
    """Never changed or deleted."""

    __tablename__ = "punches"
    __table_args__ = (UniqueConstraint("shift_id", "position"),)

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"))
    # The index among the shift's punches, which can share one instant.
    position: Mapped[int]
    kind: Mapped[PunchKind]
    at: Mapped[datetime]
    received_at: Mapped[datetime]
    recorded_offline: Mapped[bool]
    method: Mapped[VerificationMethod]
    lat: Mapped[float | None]
    lng: Mapped[float | None]


class RefusedPunch(CompanyRecord):
    """The id of a queued punch that the managers were notified of, so that a retry is silent."""

    __tablename__ = "refused_punches"

    received_at: Mapped[datetime]
