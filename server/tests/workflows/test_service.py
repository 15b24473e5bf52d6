import pytest

from tests.factories.company import get_refusal
from tests.factories.requests import build_leave, create_request, create_step, save_workflow


@pytest.fixture
async def step(manager):
    return await create_step(manager, "HR Manager")


async def test_workflow_reports_a_step_that_nobody_holds(manager, step):
    assert (await save_workflow(manager, step))["hasVacantStep"] is True


async def test_holders_are_the_active_employees_with_the_department_and_title(
    company, manager, step
):
    await company.create_employee(fullName="Priya Nair", **step)
    await company.create_employee(titleId=step["titleId"])
    await company.mark_exited(await company.create_employee(**step))

    holders = await manager.get_record("/step-holders", **step)

    assert holders == {"count": 1, "names": ["Priya Nair"]}


async def test_title_in_a_workflow_cannot_be_deleted(manager, step):
    await save_workflow(manager, step)

    response = await manager.delete(f"/titles/{step['titleId']}")

    assert get_refusal(response) == (409, "used_by_workflow")


async def test_department_in_a_pending_request_cannot_be_deleted(manager, employee, step):
    await save_workflow(manager, step)
    await create_request(employee, build_leave())
    await save_workflow(manager)

    response = await manager.delete(f"/departments/{step['departmentId']}")

    assert get_refusal(response) == (409, "used_by_request")


async def test_target_of_a_pending_transfer_cannot_be_deleted(manager, employee, step):
    await manager.create_record(
        "/transfers", employeeId=employee.id, effectiveDate="2027-04-01", **step
    )

    response = await manager.delete(f"/departments/{step['departmentId']}")

    assert get_refusal(response) == (409, "used_by_transfer")
