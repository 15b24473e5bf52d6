from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, StringConstraints, model_validator

from shiftmark.employees.schemas import Weekdays
from shiftmark.pagination import PageQuery
from shiftmark.patrols.models import PatrolRunStatus, ScheduledPatrolStatus
from shiftmark.points.identifiers import TagId
from shiftmark.schemas import (
    UNSET,
    CapturedInstant,
    Instant,
    Latitude,
    LocalDate,
    Longitude,
    Name,
    RequestModel,
    ResponseModel,
)

MAX_CHECKPOINT_COUNT = 500
MAX_TRACK_POINT_COUNT = 10_000
MAX_START_TIME_COUNT = 48

StartTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class PatrolScheduleFields(RequestModel):
    weekdays: Weekdays
    start_times: Annotated[
        list[StartTime],
        Field(min_length=1, max_length=MAX_START_TIME_COUNT),
        AfterValidator(lambda start_times: sorted(set(start_times))),
    ]
    window_minutes: Annotated[int, Field(ge=5, le=720)]


class PatrolCheckpointFields(RequestModel):
    name: Name
    nfc_tag_id: TagId
    lat: Latitude
    lng: Longitude


Checkpoints = Annotated[
    list[PatrolCheckpointFields],
    Field(min_length=1, max_length=MAX_CHECKPOINT_COUNT, fail_fast=True),
]


class PatrolRouteCreate(RequestModel):
    id: UUID
    name: Name
    checkpoints: Checkpoints
    schedule: PatrolScheduleFields | None = None


class PatrolRoutePatch(RequestModel):
    name: Name = UNSET
    checkpoints: Checkpoints = UNSET
    schedule: PatrolScheduleFields | None = None


class PatrolSchedule(ResponseModel):
    weekdays: list[int]
    start_times: list[str]
    window_minutes: int


class PublicCheckpointFields(ResponseModel):
    name: str
    lat: float
    lng: float


class PatrolCheckpointDetail(PublicCheckpointFields):
    nfc_tag_id: str


class PatrolCheckpointCheck(PublicCheckpointFields):
    nfc_tag_digest: str


class PublicRouteFields(ResponseModel):
    id: UUID
    name: str
    version: int
    schedule: PatrolSchedule | None


class PatrolRouteDetail(PublicRouteFields):
    """For managers only."""

    checkpoints: list[PatrolCheckpointDetail]


class PatrolRouteCheck(PublicRouteFields):
    """What the app needs to walk a route offline, with SHA-256 digests in place of tag ids."""

    checkpoints: list[PatrolCheckpointCheck]


class PatrolScan(RequestModel):
    tag_id: TagId
    at: CapturedInstant
    lat: Latitude | None = None
    lng: Longitude | None = None


class PatrolSkip(RequestModel):
    checkpoint_index: Annotated[int, Field(ge=0)]
    at: CapturedInstant
    reason: Name


class PatrolTrackPoint(RequestModel):
    at: CapturedInstant
    lat: Latitude
    lng: Longitude


class PatrolRunSync(RequestModel):
    """The whole run so far. Copies may arrive repeatedly and in any order."""

    id: UUID
    route_id: UUID
    route_version: Annotated[int, Field(ge=1, le=1_000_000)]
    started_at: CapturedInstant
    ended_at: CapturedInstant | None = None
    scans: Annotated[list[PatrolScan], Field(max_length=MAX_CHECKPOINT_COUNT, fail_fast=True)]
    skips: Annotated[list[PatrolSkip], Field(max_length=MAX_CHECKPOINT_COUNT, fail_fast=True)]
    track: Annotated[
        list[PatrolTrackPoint], Field(max_length=MAX_TRACK_POINT_COUNT, fail_fast=True)
    ]


class CheckpointVisit(BaseModel):
    """The stored form of a scan, or of a skip when it has `skip_reason`."""

    checkpoint_index: int
    at: datetime
    lat: float | None = None
    lng: float | None = None
    skip_reason: str | None = None


class PatrolRunQuery(PageQuery):
    route_id: UUID | None = None
    employee_id: UUID | None = None
    status: PatrolRunStatus | None = None
    from_date: LocalDate | None = None
    to_date: LocalDate | None = None


class PatrolRunSummary(ResponseModel):
    id: UUID
    route_id: UUID
    route_name: str
    employee_id: UUID
    employee_name: str
    status: PatrolRunStatus
    started_at: Instant
    ended_at: Instant | None
    checkpoint_count: int
    scanned_count: int


class PatrolCheckpointResult(PublicCheckpointFields):
    """`visited_at` is the time of the scan, or of the skip when `skip_reason` is set."""

    visited_at: Instant | None = None
    skip_reason: str | None = None


class PatrolPosition(ResponseModel):
    lat: float
    lng: float


class PatrolRunDetail(PatrolRunSummary):
    synced_at: Instant
    checkpoints: list[PatrolCheckpointResult]
    track: list[PatrolPosition]


class ScheduledPatrolQuery(PageQuery):
    status: ScheduledPatrolStatus
    route_id: UUID | None = None
    from_date: LocalDate | None = None
    to_date: LocalDate | None = None


class ScheduledPatrolSummary(ResponseModel):
    id: UUID
    route_id: UUID
    route_name: str
    starts_at: Instant
    ends_at: Instant
    status: ScheduledPatrolStatus


class ScheduledPatrolDetail(ScheduledPatrolSummary):
    runs: list[PatrolRunSummary]


class PatrolReportQuery(RequestModel):
    route_id: UUID
    from_date: LocalDate
    to_date: LocalDate

    @model_validator(mode="after")
    def validate_period(self) -> Self:
        if self.to_date < self.from_date:
            raise ValueError(f"to_date={self.to_date} is before from_date={self.from_date}")
        return self
