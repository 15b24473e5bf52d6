from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shiftmark.files.schemas import FileUrl
from shiftmark.inspections.models import InspectionResult
from shiftmark.pagination import Page, PageQuery
from shiftmark.schemas import (
    UNSET,
    CapturedInstant,
    FreeText,
    Instant,
    LocalDate,
    Name,
    RequestModel,
    ResponseModel,
)
from shiftmark.tasks.models import TaskStatus

MAX_ITEM_COUNT = 500

ItemLabels = Annotated[list[Name], Field(min_length=1, max_length=MAX_ITEM_COUNT)]


class OptionalPlanFields(RequestModel):
    assignee_id: UUID | None = None
    due_date: LocalDate | None = None


class InspectionPlanCreate(OptionalPlanFields):
    id: UUID
    name: Name
    items: ItemLabels


class InspectionPlanPatch(OptionalPlanFields):
    name: Name = UNSET
    items: ItemLabels = UNSET


class InspectionPlanDetail(ResponseModel):
    id: UUID
    name: str
    items: list[str]
    assignee_id: UUID | None
    assignee_name: str | None
    due_date: date | None
    last_inspected_at: Instant | None
    is_inspected: bool = Field(description="Inspected since the assignee or due date was set")


class InspectionPlanPage(Page[InspectionPlanDetail]):
    version: int


class InspectionAnswer(RequestModel):
    label: Name
    result: InspectionResult
    note: FreeText = ""
    photo_id: UUID | None = None


class InspectionSync(RequestModel):
    id: UUID
    plan_id: UUID | None = None
    title: Name
    started_at: CapturedInstant
    completed_at: CapturedInstant
    items: Annotated[
        list[InspectionAnswer], Field(min_length=1, max_length=MAX_ITEM_COUNT, fail_fast=True)
    ]


class InspectionQuery(PageQuery):
    plan_id: UUID | None = None
    failures_first: bool = False


class InspectionSummary(ResponseModel):
    id: UUID
    plan_id: UUID | None
    quick: bool
    title: str
    employee_id: UUID
    employee_name: str
    started_at: Instant
    completed_at: Instant
    item_count: int
    fail_count: int


class InspectionItemDetail(ResponseModel):
    id: UUID
    label: str
    result: InspectionResult
    note: str
    photo_url: FileUrl | None
    task_id: UUID | None
    task_status: TaskStatus | None


class InspectionDetail(InspectionSummary):
    items: list[InspectionItemDetail]
