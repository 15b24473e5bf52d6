from typing import Annotated

from fastapi import APIRouter, Path, Query

from shiftmark.auth.dependencies import CurrentManager
from shiftmark.database import Session
from shiftmark.workflows import service
from shiftmark.workflows.models import RequestType
from shiftmark.workflows.schemas import StepHolders, Workflow, WorkflowStepInput, WorkflowUpdate

router = APIRouter(tags=["workflows"])


@router.get("/workflows")
async def list_workflows(actor: CurrentManager, session: Session) -> list[Workflow]:
    """One workflow for each request type."""
    return await service.list_workflows(session, actor=actor)


@router.put("/workflows/{type}")
async def save_workflow(
    request_type: Annotated[RequestType, Path(alias="type")],
    body: WorkflowUpdate,
    actor: CurrentManager,
    session: Session,
) -> Workflow:
    return await service.save_workflow(session, actor=actor, request_type=request_type, body=body)


@router.get("/step-holders")
async def get_step_holders(
    query: Annotated[WorkflowStepInput, Query()], actor: CurrentManager, session: Session
) -> StepHolders:
    return await service.get_step_holders(session, actor=actor, query=query)
