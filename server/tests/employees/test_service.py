import asyncio

import pytest

from tests.factories.company import get_json, get_refusal
from tests.factories.records import post_record
from tests.factories.requests import get_balance


async def post_demotion(user, target):
    return await user.patch(f"/employees/{target.id}", json={"role": "employee"})


async def test_new_employee_is_active_and_works_monday_to_friday(manager):
    record = get_json(await post_record(manager, "/employees"))

    assert (record["role"], record["status"]) == ("employee", "active")
    assert record["workingDays"] == [1, 2, 3, 4, 5]


async def test_email_is_unique_within_the_company(manager, employee):
    response = await post_record(manager, "/employees", email=employee.email.upper())

    assert get_refusal(response) == (409, "duplicate_email")


async def test_refused_email_change_keeps_the_sessions(manager, employee):
    response = await manager.patch(f"/employees/{employee.id}", json={"email": manager.email})

    assert get_refusal(response) == (409, "duplicate_email")
    assert (await employee.get("/auth/account")).status_code == 200


async def test_patch_changes_only_the_fields_sent(company, manager):
    title = await manager.create_record("/titles", name="Guard")
    path = f"/employees/{(await company.create_employee(titleId=title['id'])).id}"
    original = await manager.get_record(path)

    await manager.update_record(path, annualLeaveDays=20.5, workingDays=[7, 6, 6])

    expected = original | {"annualLeaveDays": 20.5, "workingDays": [6, 7]}
    assert await manager.get_record(path) == expected


@pytest.mark.parametrize("unit", ["department", "title"])
async def test_null_clears_an_optional_field(company, manager, unit):
    record = await manager.create_record(f"/{unit}s", name="Security")
    employee = await company.create_employee(**{f"{unit}Id": record["id"]})

    await manager.update_record(f"/employees/{employee.id}", **{f"{unit}Id": None})

    stored = await manager.get_record(f"/employees/{employee.id}")
    assert (stored[f"{unit}Id"], stored[f"{unit}Name"]) == (None, None)


async def test_new_allowance_leaves_past_years_alone(manager, employee):
    await manager.update_record(f"/employees/{employee.id}", annualLeaveDays=20)

    assert [(await get_balance(employee, year))["earned"] for year in (2026, 2027)] == [14, 20]


async def test_last_active_manager_cannot_be_demoted(company, manager, other_company):
    await company.mark_exited(await company.create_employee(role="manager"))

    assert get_refusal(await post_demotion(manager, manager)) == (409, "last_manager")


async def test_one_of_two_simultaneous_demotions_is_refused(company, manager):
    second_manager = await company.create_employee(role="manager")

    responses = await asyncio.gather(
        post_demotion(manager, manager), post_demotion(second_manager, second_manager)
    )

    assert sorted(map(get_refusal, responses)) == [(200, None), (409, "last_manager")]
