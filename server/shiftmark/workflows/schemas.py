from uuid import UUID

from pydantic import Field

from shiftmark.schemas import RequestModel, ResponseModel
from shiftmark.workflows.models import RequestType

MAX_STEP_COUNT = 10


class WorkflowStepInput(RequestModel):
    """Without a `departmentId`, the step is held in the requester's department."""

    department_id: UUID | None = None
    title_id: UUID


class WorkflowUpdate(RequestModel):
    """Without steps, any manager decides."""

    steps: list[WorkflowStepInput] = Field(max_length=MAX_STEP_COUNT)


class WorkflowStep(ResponseModel):
    department_id: UUID | None
    department_name: str | None
    title_id: UUID
    title_name: str


class StepHolders(ResponseModel):
    """`names` has the first few of `count` people."""

    count: int
    names: list[str]


class Workflow(ResponseModel):
    type: RequestType
    steps: list[WorkflowStep]
    has_vacant_step: bool
