from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord, CompanyRecord

JsonObject = dict[str, Any]


class PatrolRunStatus(StrEnum):
    IN_PROGRESS = "in_progress"
    COMPLETE = "complete"
    INCOMPLETE = "incomplete"


class ScheduledPatrolStatus(StrEnum):
    PENDING = "pending"
    STARTED = "started"
    MISSED = "missed"


class PatrolRoute(AuthoredRecord):
    __tablename__ = "patrol_routes"
    __table_args__ = (Index(None, "company_id", "name", "id"),)

    name: Mapped[str]
    # The number of the current PatrolRouteVersion. Every edit increases it.
    version: Mapped[int]
    # A PatrolSchedule.
    schedule: Mapped[JsonObject | None] = mapped_column(JSONB(none_as_null=True))
    # ScheduledPatrol rows exist up to this instant. Null without a schedule and once archived.
    scheduled_until: Mapped[datetime | None]
    archived_at: Mapped[datetime | None]


class PatrolRouteVersion(CompanyRecord):
    """Immutable, so that editing a route never invalidates a run that waits on a phone."""

    __tablename__ = "patrol_route_versions"
    __table_args__ = (UniqueConstraint("route_id", "version"),)

    route_id: Mapped[UUID] = mapped_column(ForeignKey("patrol_routes.id"))
    version: Mapped[int]
    # PatrolCheckpointFields, in walking order.
    checkpoints: Mapped[list[JsonObject]] = mapped_column(JSONB)


class PatrolRun(AuthoredRecord):
    """`created_by` is the guard."""

    __tablename__ = "patrol_runs"
    __table_args__ = (
        ForeignKeyConstraint(
            ["route_id", "route_version"],
            ["patrol_route_versions.route_id", "patrol_route_versions.version"],
        ),
        Index(None, "company_id", "started_at", "id"),
        Index(None, "company_id", "status", "started_at", "id"),
        Index(None, "created_by", "started_at", "id"),
        Index(None, "route_id", "started_at", "id"),
        Index(
            "ix_patrol_runs_in_progress",
            "synced_at",
            postgresql_where=text("status = 'in_progress'"),
        ),
    )

    route_id: Mapped[UUID]
    route_version: Mapped[int]
    status: Mapped[PatrolRunStatus]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    synced_at: Mapped[datetime]
    checkpoint_count: Mapped[int]
    scanned_count: Mapped[int]
    # CheckpointVisits, at most one per checkpoint.
    visits: Mapped[list[JsonObject]] = mapped_column(JSONB)
    # PatrolTrackPoints, oldest first.
    track: Mapped[list[JsonObject]] = mapped_column(JSONB)


class ScheduledPatrol(CompanyRecord):
    """One window of a route's schedule. It includes `starts_at` and excludes `ends_at`."""

    __tablename__ = "scheduled_patrols"
    __table_args__ = (
        UniqueConstraint("route_id", "starts_at"),
        Index(None, "company_id", "status", "starts_at", "id"),
        Index(
            "ix_scheduled_patrols_pending", "ends_at", postgresql_where=text("status = 'pending'")
        ),
    )

    route_id: Mapped[UUID] = mapped_column(ForeignKey("patrol_routes.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    status: Mapped[ScheduledPatrolStatus]
