from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord, CompanyRecord


class InspectionResult(StrEnum):
    PASS = "pass"
    FAIL = "fail"
    NA = "na"


class InspectionPlan(AuthoredRecord):
    __tablename__ = "inspection_plans"
    __table_args__ = (Index(None, "company_id", "name", "id"),)

    name: Mapped[str]
    items: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Without an assignee, everyone can run the plan.
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("employees.id"))
    due_date: Mapped[date | None]
    # When the assignee or the due date last changed. An earlier inspection does not count for them.
    scheduled_at: Mapped[datetime]
    last_inspected_at: Mapped[datetime | None]
    # Increases with every change; see `get_plans_version`.
    revision: Mapped[int] = mapped_column(default=1)
    archived_at: Mapped[datetime | None]


class Inspection(AuthoredRecord):
    """Immutable. It holds its own title and labels, so later changes to the plan leave it valid."""

    __tablename__ = "inspections"
    __table_args__ = (
        Index(None, "company_id", "has_failures", "completed_at", "id"),
        Index(None, "company_id", "completed_at", "id"),
        Index(None, "created_by", "completed_at", "id"),
        Index(None, "plan_id", "completed_at", "id"),
    )

    # Null for a quick inspection.
    plan_id: Mapped[UUID | None] = mapped_column(ForeignKey("inspection_plans.id"))
    title: Mapped[str]
    started_at: Mapped[datetime]
    completed_at: Mapped[datetime]

    # The rest summarizes the items, so that lists need not read them.
    item_count: Mapped[int]
    fail_count: Mapped[int]
    has_failures: Mapped[bool]


class InspectionItem(CompanyRecord):
    __tablename__ = "inspection_items"
    __table_args__ = (UniqueConstraint("inspection_id", "position"),)

    inspection_id: Mapped[UUID] = mapped_column(ForeignKey("inspections.id"))
    position: Mapped[int]
    label: Mapped[str]
    result: Mapped[InspectionResult]
    note: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"), index=True)
