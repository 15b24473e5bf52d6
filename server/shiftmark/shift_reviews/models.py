from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord, CompanyRecord


class ShiftReviewAction(StrEnum):
    CORRECTION_REQUESTED = "correction_requested"
    CORRECTION_DECLINED = "correction_declined"
    CORRECTED = "corrected"
    APPROVED = "approved"


class ShiftReviewEntry(AuthoredRecord):
    """One step of a shift's review. Never changed."""

    __tablename__ = "shift_review_entries"

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id", ondelete="CASCADE"), index=True)
    # Orders the entries, which can share one instant.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    action: Mapped[ShiftReviewAction]
    reason: Mapped[str | None]
    # The requested or corrected times. Without clock_out_at, only the clock-in is corrected.
    clock_in_at: Mapped[datetime | None]
    clock_out_at: Mapped[datetime | None]
    break_minutes: Mapped[int] = mapped_column(default=0)


class LateReport(CompanyRecord):
    __tablename__ = "late_reports"

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), unique=True)
    # As at sent_at; a later correction does not change it.
    minutes_late: Mapped[int]
    clock_in_at: Mapped[datetime]
    sent_by: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    sent_at: Mapped[datetime]
