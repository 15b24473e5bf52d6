from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.organization.models import Department, OrganizationUnit, Title
from shiftmark.organization.service import lock_units
from shiftmark.records import get_record
from shiftmark.workflows.models import ApprovalWorkflow, RequestType, Step
from shiftmark.workflows.schemas import (
    StepHolders,
    Workflow,
    WorkflowStep,
    WorkflowStepInput,
    WorkflowUpdate,
)

MAX_HOLDER_NAMES = 3


async def _load_unit_names(
    session: AsyncSession, model: type[OrganizationUnit], unit_ids: Sequence[UUID | None]
) -> dict[UUID | None, str]:
    units = await session.scalars(select(model).where(model.id.in_(unit_ids)))
    return {unit.id: unit.name for unit in units}


async def describe_steps(session: AsyncSession, steps: Sequence[Step]) -> list[WorkflowStep]:
    if not steps:
        return []
    departments = await _load_unit_names(
        session, Department, [step.department_id for step in steps]
    )
    titles = await _load_unit_names(session, Title, [step.title_id for step in steps])
    return [
        WorkflowStep(
            department_id=step.department_id,
            department_name=departments.get(step.department_id),
            title_id=step.title_id,
            title_name=titles[step.title_id],
        )
        for step in steps
    ]


async def load_workflow_steps(
    session: AsyncSession, *, company_id: UUID, request_type: RequestType
) -> list[Step]:
    workflow = await session.scalar(
        select(ApprovalWorkflow).where(
            ApprovalWorkflow.company_id == company_id, ApprovalWorkflow.type == request_type
        )
    )
    return workflow.steps if workflow else []


async def summarize_employees(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> StepHolders:
    result = await session.execute(
        select(Employee.full_name, func.count().over().label("total"))
        .where(*conditions)
        .order_by(Employee.folded_name)
        .limit(MAX_HOLDER_NAMES)
    )
    rows = result.all()
    return StepHolders(count=rows[0].total if rows else 0, names=[row.full_name for row in rows])


async def _summarize_holders(session: AsyncSession, step: Step) -> StepHolders:
    return await summarize_employees(
        session,
        Employee.status == EmployeeStatus.ACTIVE,
        Employee.title_id == step.title_id,
        Employee.department_id == step.department_id
        if step.department_id
        else Employee.department_id.is_not(None),
    )


async def get_step_holders(
    session: AsyncSession, *, actor: Actor, query: WorkflowStepInput
) -> StepHolders:
    await get_record(session, Title, query.title_id, actor=actor)
    if query.department_id:
        await get_record(session, Department, query.department_id, actor=actor)
    return await _summarize_holders(session, Step(query.department_id, query.title_id))


async def _load_held_steps(session: AsyncSession, steps: Sequence[Step]) -> set[Step]:
    placements = await session.execute(
        select(Employee.department_id, Employee.title_id)
        .distinct()
        .where(
            Employee.title_id.in_([step.title_id for step in steps]),
            Employee.department_id.is_not(None),
            Employee.status == EmployeeStatus.ACTIVE,
        )
    )
    held_steps = {
        Step(department_id, title_id) for department_id, title_id in placements if title_id
    }
    return held_steps | {Step(None, step.title_id) for step in held_steps}


async def list_workflows(session: AsyncSession, *, actor: Actor) -> list[Workflow]:
    stored_workflows = await session.scalars(
        select(ApprovalWorkflow).where(ApprovalWorkflow.company_id == actor.company_id)
    )
    steps_by_type = {workflow.type: workflow.steps for workflow in stored_workflows}
    all_steps = [step for steps in steps_by_type.values() for step in steps]
    descriptions = dict(zip(all_steps, await describe_steps(session, all_steps), strict=True))
    held_steps = await _load_held_steps(session, all_steps)
    return [
        Workflow(
            type=request_type,
            steps=[descriptions[step] for step in steps_by_type.get(request_type, [])],
            has_vacant_step=not held_steps.issuperset(steps_by_type.get(request_type, [])),
        )
        for request_type in RequestType
    ]


async def save_workflow(
    session: AsyncSession, *, actor: Actor, request_type: RequestType, body: WorkflowUpdate
) -> Workflow:
    """Pending requests keep the steps that they copied."""
    for step in body.steps:
        await lock_units(
            session, actor=actor, department_id=step.department_id, title_id=step.title_id
        )
    step_columns = {
        "step_department_ids": [step.department_id for step in body.steps],
        "step_title_ids": [step.title_id for step in body.steps],
    }
    await session.execute(
        insert(ApprovalWorkflow)
        .values(id=uuid4(), company_id=actor.company_id, type=request_type, **step_columns)
        .on_conflict_do_update(index_elements=["company_id", "type"], set_=step_columns)
    )
    await publish_change(
        session, Collection.WORKFLOWS, company_id=actor.company_id, to_everyone=True
    )
    workflows = await list_workflows(session, actor=actor)
    return next(workflow for workflow in workflows if workflow.type is request_type)
