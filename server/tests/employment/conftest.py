import pytest

from shiftmark.employment.jobs import apply_employment_entries
from tests.factories.time import parse_local


@pytest.fixture
async def security(manager):
    return await manager.create_record("/departments", name="Security")


@pytest.fixture
async def cleaning(manager):
    return await manager.create_record("/departments", name="Cleaning")


@pytest.fixture
async def employee(company, security):
    """Hired into Security on 2026-01-01."""
    return await company.create_employee(fullName="Maya Demir", departmentId=security["id"])


@pytest.fixture
def run_job_at(run_job, clock):
    async def move_clock_and_run(local_time):
        clock.move_to(parse_local(local_time))
        await run_job(apply_employment_entries)

    return move_clock_and_run
