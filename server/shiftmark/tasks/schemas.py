from uuid import UUID

from shiftmark.pagination import PageQuery
from shiftmark.schemas import (
    UNSET,
    CapturedInstant,
    FreeText,
    Instant,
    Latitude,
    LocalDate,
    LocalTime,
    Longitude,
    Name,
    RequestModel,
    ResponseModel,
)
from shiftmark.tasks.models import TaskStatus


class OptionalTaskFields(RequestModel):
    description: FreeText = ""
    location_name: Name | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class TaskCreate(OptionalTaskFields):
    id: UUID
    title: Name
    assignee_id: UUID
    due_date: LocalDate
    due_time: LocalTime
    inspection_item_id: UUID | None = None


class TaskPatch(OptionalTaskFields):
    title: Name = UNSET
    assignee_id: UUID = UNSET
    due_date: LocalDate = UNSET
    due_time: LocalTime = UNSET


class TaskCompletion(RequestModel):
    completed_at: CapturedInstant


class TaskQuery(PageQuery):
    assignee_id: UUID | None = None
    status: TaskStatus | None = None


class TaskDetail(ResponseModel):
    id: UUID
    title: str
    description: str
    assignee_id: UUID
    assignee_name: str
    author_name: str
    due_at: Instant
    location_name: str | None
    lat: float | None
    lng: float | None
    status: TaskStatus
    completed_at: Instant | None
