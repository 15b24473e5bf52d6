from datetime import date
from uuid import UUID

import pytest
from sqlalchemy import literal, select

from shiftmark.employees.models import Employee
from shiftmark.employment.departments import join_department_on_date
from tests.factories.company import generate_id, get_json, get_refusal
from tests.factories.employment import (
    get_employee_field,
    list_history,
    post_cancellation,
    post_exit,
    post_transfer,
)
from tests.factories.time import TODAY

HIRE = ("hire", "2026-01-01", "Security")


async def test_transfer_dated_today_applies_at_once(manager, employee, cleaning):
    entry = get_json(await post_transfer(manager, employee, cleaning))

    assert (entry["previousDepartmentName"], entry["isUpcoming"]) == ("Security", False)
    assert await get_employee_field(manager, employee, "departmentName") == "Cleaning"


@pytest.mark.parametrize(
    ("local_time", "expected"), [("2027-03-09 23:59", "Security"), ("2027-03-10 00:00", "Cleaning")]
)
async def test_future_transfer_applies_when_its_local_date_begins(
    manager, employee, cleaning, run_job_at, local_time, expected
):
    await post_transfer(manager, employee, cleaning, "2027-03-10")

    await run_job_at(local_time)

    assert await get_employee_field(manager, employee, "departmentName") == expected


async def test_cancelled_transfer_never_applies(manager, employee, cleaning, run_job_at):
    entry = get_json(await post_transfer(manager, employee, cleaning, "2027-03-10"))
    await post_cancellation(manager, entry)

    await run_job_at("2027-03-10 09:00")

    assert await get_employee_field(manager, employee, "departmentName") == "Security"
    assert await list_history(manager, employee) == [HIRE]


async def test_applied_transfer_cannot_be_cancelled(manager, employee, cleaning):
    entry = get_json(await post_transfer(manager, employee, cleaning))

    assert get_refusal(await post_cancellation(manager, entry)) == (409, "entry_already_applied")


async def test_new_transfer_replaces_the_pending_one(manager, employee, cleaning):
    await post_transfer(manager, employee, cleaning, "2027-03-10")

    await post_transfer(manager, employee, cleaning, "2027-04-01")

    assert await list_history(manager, employee) == [HIRE, ("transfer", "2027-04-01", "Cleaning")]


async def test_repeated_transfer_is_recorded_once(manager, employee, cleaning):
    entry_id = generate_id()
    first = get_json(await post_transfer(manager, employee, cleaning, id=entry_id))

    assert get_json(await post_transfer(manager, employee, cleaning, id=entry_id)) == first


async def test_transfer_that_changes_nothing_is_refused(manager, employee, security):
    response = await post_transfer(manager, employee, security)

    assert get_refusal(response) == (422, "transfer_unchanged")


async def test_transfer_before_the_latest_entry_is_refused(manager, employee, cleaning):
    response = await post_transfer(manager, employee, cleaning, "2025-12-31")

    assert get_refusal(response) == (422, "entry_too_early")


async def test_transfer_after_the_scheduled_exit_is_refused(manager, employee, cleaning):
    await post_exit(manager, employee, "2027-03-31")

    response = await post_transfer(manager, employee, cleaning, "2027-04-01")

    assert get_refusal(response) == (422, "transfer_after_exit")


async def test_editing_the_department_records_a_transfer_today(manager, employee, cleaning):
    await manager.update_record(f"/employees/{employee.id}", departmentId=cleaning["id"])

    assert await list_history(manager, employee) == [HIRE, ("transfer", TODAY, "Cleaning")]


async def test_editing_the_department_on_the_first_day_corrects_the_hire(
    company, manager, cleaning
):
    newcomer = await company.create_employee(hireDate=TODAY)

    await manager.update_record(f"/employees/{newcomer.id}", departmentId=cleaning["id"])

    assert await list_history(manager, newcomer) == [("hire", TODAY, "Cleaning")]


async def test_department_on_a_date_follows_the_applied_transfers(
    company, manager, employee, security, cleaning, session_factory
):
    await post_transfer(manager, employee, cleaning, "2026-06-01")
    await post_transfer(manager, employee, {"id": None}, "2026-09-01")
    await post_transfer(manager, employee, security, "2026-12-01")
    await post_transfer(manager, employee, cleaning, "2027-04-01")
    expected = {
        "2026-05-31": UUID(security["id"]),
        "2026-06-01": UUID(cleaning["id"]),
        "2026-09-01": None,
        "2026-12-01": UUID(security["id"]),
        "2027-05-01": UUID(security["id"]),
    }

    async def load_department_id(day):
        statement, department_id = join_department_on_date(
            select(Employee.id).where(Employee.id == UUID(employee.id)),
            literal(date.fromisoformat(day)),
            company_id=UUID(company.id),
        )
        async with session_factory() as session:
            return (await session.execute(statement.add_columns(department_id))).one()[1]

    assert {day: await load_department_id(day) for day in expected} == expected
