from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord


class AccidentSeverity(StrEnum):
    MINOR = "minor"
    LOST_TIME = "lostTime"
    SERIOUS = "serious"


class AccidentStatus(StrEnum):
    OPEN = "open"
    INVESTIGATING = "investigating"
    CLOSED = "closed"


class Accident(AuthoredRecord):
    __tablename__ = "accidents"
    __table_args__ = (
        Index(None, "company_id", "occurred_at", "id"),
        Index(None, "company_id", "status"),
        Index(None, "created_by"),
    )

    # The injured employee. The reporter is created_by.
    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"), index=True)
    occurred_at: Mapped[datetime]
    location: Mapped[str]
    description: Mapped[str]
    severity: Mapped[AccidentSeverity]
    witnesses: Mapped[list[str]] = mapped_column(ARRAY(Text))
    status: Mapped[AccidentStatus] = mapped_column(default=AccidentStatus.OPEN)


class AccidentUpdate(AuthoredRecord):
    """A manager's status change or note. Never changed."""

    __tablename__ = "accident_updates"

    accident_id: Mapped[UUID] = mapped_column(ForeignKey("accidents.id"), index=True)
    # Orders the updates, which can share one instant.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    status: Mapped[AccidentStatus]
    note: Mapped[str]
