from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import CompanyRecord

NotificationParams = dict[str, str | int]


class NotificationKind(StrEnum):
    """Each comment names what `record_id` refers to, then `at` if it is set, then the params."""

    ACCIDENT_REPORTED = "accident_reported"  # accident; personName
    ANNOUNCEMENT_PUBLISHED = "announcement_published"  # announcement; title
    CORRECTION_DECLINED = "correction_declined"  # shift; planned start
    CORRECTION_REQUESTED = "correction_requested"  # shift; planned start; personName
    COVER_ASSIGNED = "cover_assigned"  # none; personName, startDate, endDate
    COVER_CANCELLED = "cover_cancelled"  # none; personName, startDate, endDate
    INSPECTION_ASSIGNED = "inspection_assigned"  # inspection plan; title
    LATE_REPORT = "late_report"  # shift; planned start; minutesLate
    PATROL_MISSED = "patrol_missed"  # scheduled patrol; its start; routeName
    PUNCH_REFUSED = "punch_refused"  # shift or none; capture; personName, punchKind, code
    # Each request kind also has the params of `build_request_params`.
    REQUEST_APPROVED = "request_approved"  # request; personName (who acted)
    REQUEST_AWAITING = "request_awaiting"  # request; personName (the requester)
    REQUEST_CANCELLED = "request_cancelled"  # request; personName (who acted)
    REQUEST_REJECTED = "request_rejected"  # request; personName (who acted)
    REQUEST_WITHDRAWN = "request_withdrawn"  # request; personName (the requester)
    SCHEDULE_CHANGED = "schedule_changed"  # none; count
    SHIFT_ASSIGNED = "shift_assigned"  # shift; planned start; pointName
    SHIFT_CHANGED = "shift_changed"  # shift; planned start; pointName
    SHIFT_CORRECTED = "shift_corrected"  # shift; planned start
    SHIFT_NOT_STARTED = "shift_not_started"  # shift; planned start; personName, pointName
    SHIFT_REMOVED = "shift_removed"  # none; planned start; pointName
    SHIFTS_ASSIGNED = "shifts_assigned"  # none; the first planned start; count
    SHIFTS_NEED_COVER = "shifts_need_cover"  # none; the first start; personName, count
    TASK_ASSIGNED = "task_assigned"  # task; title


class Notification(CompanyRecord):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "employee_id", "created_at", "id"),
        Index("ix_notifications_unread", "employee_id", postgresql_where=text("read_at IS NULL")),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    kind: Mapped[NotificationKind]
    record_id: Mapped[UUID | None]
    at: Mapped[datetime | None]
    params: Mapped[NotificationParams] = mapped_column(JSONB)
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class QueuedEmail(CompanyRecord):
    """Written in the business transaction, and deleted once the SMTP server has accepted it."""

    __tablename__ = "queued_emails"

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
