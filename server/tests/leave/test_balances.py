import random
from datetime import date, timedelta
from uuid import UUID

import pytest

from shiftmark.employees.models import Employee
from shiftmark.leave.allowances import preserve_past_allowances
from tests.factories.company import generate_id, get_json
from tests.factories.requests import (
    build_leave,
    create_approved_request,
    get_balance,
    post_approval,
    post_cancellation,
    post_rejection,
    post_request,
)
from tests.factories.time import TODAY


async def post_adjustment(user, employee):
    fields = {"employeeId": employee.id, "year": 2027, "days": 2.5, "reason": "Carry-over"}
    return await user.post("/leave-adjustments", json={"id": generate_id(), **fields})


async def test_adjustment_changes_the_earned_days_of_its_year(manager, employee):
    get_json(await post_adjustment(manager, employee))

    assert [(await get_balance(employee, year))["earned"] for year in (2027, 2028)] == [16.5, 14]


async def test_past_years_keep_their_allowance(session_factory, employee):
    async with session_factory.begin() as session:
        record = await session.get_one(Employee, UUID(employee.id))
        for year, days in [(2026, 20), (2027, 25), (2027, 30)]:
            await preserve_past_allowances(session, employee=record, today=date(year, 3, 1))
            record.annual_leave_days = days

    earned = [(await get_balance(employee, year))["earned"] for year in (2025, 2026, 2027)]
    assert earned == [14, 20, 30]


@pytest.mark.parametrize(("start_date", "expected_used"), [("2027-03-02", 0), (TODAY, 3)])
async def test_cancelled_leave_returns_its_days_only_before_its_start(
    manager, employee, start_date, expected_used
):
    request = await create_approved_request(
        manager, employee, build_leave(start_date, "2027-03-03")
    )

    get_json(await post_cancellation(manager, request))

    assert (await get_balance(employee))["used"] == expected_used


def build_random_leave(generator):
    start_date = date(2027, 6, 1) + timedelta(days=generator.randrange(30))
    half_day = generator.choice(["am", "pm", None, None])
    end_date = start_date + timedelta(days=0 if half_day else generator.randrange(5))
    return build_leave(str(start_date), str(end_date), halfDay=half_day)


@pytest.mark.parametrize("seed", [1, 2])
async def test_random_actions_keep_the_balance_exact_and_never_overdraw_it(company, manager, seed):
    generator = random.Random(seed)
    employee = await company.create_employee(annualLeaveDays=6)
    requests_by_id = {}

    for _ in range(40):
        if not requests_by_id or generator.random() < 0.5:
            response = await post_request(employee, build_random_leave(generator))
        else:
            action = generator.choice([post_approval] * 2 + [post_rejection, post_cancellation])
            response = await action(manager, generator.choice([*requests_by_id.values()][-3:]))
        if response.is_success:
            requests_by_id[response.json()["id"]] = response.json()

        used, pending = (
            sum(item["leaveDays"] for item in requests_by_id.values() if item["status"] == status)
            for status in ("approved", "pending")
        )
        balance = await get_balance(employee)
        assert (balance["used"], balance["pending"]) == (used, pending)
        assert balance["remaining"] == 6 - used - pending >= 0
