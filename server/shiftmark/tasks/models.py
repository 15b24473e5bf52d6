from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord


class TaskStatus(StrEnum):
    OPEN = "open"
    DONE = "done"


class Task(AuthoredRecord):
    __tablename__ = "tasks"
    __table_args__ = (
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="has_whole_position"),
        Index(None, "company_id", "due_at", "id"),
        Index(None, "company_id", "status", "due_at", "id"),
        Index(None, "assignee_id", "status", "due_at", "id"),
    )

    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    due_at: Mapped[datetime]
    location_name: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    completed_at: Mapped[datetime | None]
    # The failed item that the task follows up.
    inspection_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("inspection_items.id"), unique=True
    )
