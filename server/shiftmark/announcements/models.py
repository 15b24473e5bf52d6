from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord, CompanyRecord


class Announcement(AuthoredRecord):
    """A removed one is archived without its file, so that queued writes to it stay harmless."""

    __tablename__ = "announcements"
    __table_args__ = (Index(None, "company_id", "created_at", "id"),)

    title: Mapped[str]
    file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("files.id", ondelete="SET NULL"), index=True
    )
    size_bytes: Mapped[int]
    # The number of receipts, stored so that a list costs the same for any number of staff.
    read_count: Mapped[int] = mapped_column(default=0)
    archived_at: Mapped[datetime | None]


class ReadReceipt(CompanyRecord):
    """An employee's first opening of an announcement. Its author has none."""

    __tablename__ = "read_receipts"
    __table_args__ = (UniqueConstraint("announcement_id", "employee_id"),)

    announcement_id: Mapped[UUID] = mapped_column(ForeignKey("announcements.id"))
    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    read_at: Mapped[datetime]
