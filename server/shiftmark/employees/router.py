from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentActor, CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.employees import iban, queries, service
from shiftmark.employees.schemas import (
    BankAccount,
    BankAccountUpdate,
    Colleague,
    EmployeeCreate,
    EmployeeDetail,
    EmployeePatch,
    EmployeeQuery,
    EmployeeSummary,
)
from shiftmark.pagination import Page, SearchQuery
from shiftmark.schemas import PathId

router = APIRouter(tags=["employees"])


@router.get("/employees")
async def list_employees(
    query: Annotated[EmployeeQuery, Query()], actor: CurrentManager, session: Session
) -> Page[EmployeeSummary]:
    return await queries.list_employees(session, actor=actor, query=query)


@router.post("/employees", status_code=201)
async def create_employee(
    body: EmployeeCreate, actor: CurrentManager, session: Session, now: Now
) -> EmployeeDetail:
    return await service.create_employee(session, actor=actor, body=body, now=now)


@router.get("/employees/{id}")
async def get_employee(
    employee_id: PathId, actor: CurrentActor, session: Session
) -> EmployeeDetail:
    return await queries.get_employee(session, actor=actor, employee_id=employee_id)


@router.patch("/employees/{id}")
async def update_employee(
    employee_id: PathId, body: EmployeePatch, actor: CurrentManager, session: Session, now: Now
) -> EmployeeDetail:
    """After the first day of work, a new department or title is recorded as a transfer today."""
    return await service.update_employee(
        session, actor=actor, employee_id=employee_id, body=body, now=now
    )


@router.get("/employees/{id}/iban")
async def get_bank_account(
    employee_id: PathId, actor: CurrentActor, session: Session
) -> BankAccount:
    """For its owner and managers."""
    return await iban.get_bank_account(session, actor=actor, employee_id=employee_id)


@router.put("/employees/{id}/iban")
async def update_bank_account(
    employee_id: PathId, body: BankAccountUpdate, actor: CurrentActor, session: Session, now: Now
) -> BankAccount:
    """For its owner only, who gets an e-mail about the change."""
    return await iban.update_bank_account(
        session, actor=actor, employee_id=employee_id, body=body, now=now
    )


@router.get("/colleagues")
async def list_colleagues(
    query: Annotated[SearchQuery, Query()], actor: CurrentActor, session: Session
) -> Page[Colleague]:
    """Active staff, for pickers."""
    return await queries.list_colleagues(session, actor=actor, query=query)
