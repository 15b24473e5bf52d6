import pytest

from tests.factories.requests import create_step, save_workflow


@pytest.fixture
async def lead_step(manager):
    return await create_step(manager, "Operations Lead")


@pytest.fixture
async def lead(company, manager, lead_step):
    """Holds the first step of a two-step leave workflow, whose second step nobody holds."""
    await save_workflow(manager, lead_step, await create_step(manager, "HR Manager"))
    return await company.create_employee(fullName="Priya Nair", **lead_step)
