import asyncio

import pytest

from tests.factories.company import get_json, get_refusal
from tests.factories.requests import (
    LEAVE_DATE,
    build_leave,
    create_request,
    get_balance,
    post_request,
)
from tests.factories.shifts import create_shift

SATURDAY = "2027-03-06"
EASTER_WEEK = build_leave("2027-03-29", "2027-04-02")


async def test_pending_half_day_reduces_the_remaining_days(employee):
    await create_request(employee, build_leave(halfDay="am"))

    balance = await get_balance(employee)
    assert [balance[name] for name in ("earned", "used", "pending", "remaining")] == [
        14,
        0,
        0.5,
        13.5,
    ]


@pytest.mark.parametrize(
    ("leave", "code"),
    [
        (build_leave(SATURDAY, halfDay="am"), "no_working_days"),
        (build_leave("2027-03-10", "2027-03-11", halfDay="am"), "half_day_range"),
        (build_leave("2027-03-10", "2027-03-09"), "leave_range"),
        (build_leave("2027-03-10", "2028-03-10", leaveType="unpaid"), "leave_range"),
    ],
)
async def test_invalid_period_is_refused(employee, leave, code):
    assert get_refusal(await post_request(employee, leave)) == (422, code)
    assert (await get_balance(employee))["remaining"] == 14


async def test_morning_and_afternoon_of_one_date_are_both_accepted(employee):
    await create_request(employee, build_leave(halfDay="am"))
    await create_request(employee, build_leave(halfDay="pm"))

    assert (await get_balance(employee))["remaining"] == 13


@pytest.mark.parametrize(("first", "second"), [("am", "am"), ("pm", None), (None, "pm")])
async def test_overlapping_leave_is_refused(employee, first, second):
    await create_request(employee, build_leave(halfDay=first, leaveType="sick"))

    response = await post_request(employee, build_leave(halfDay=second))

    assert get_refusal(response) == (409, "leave_overlap")


async def test_pending_days_count_against_the_balance(company):
    employee = await company.create_employee(annualLeaveDays=2)
    await create_request(employee, build_leave("2027-06-07", "2027-06-08"))

    response = await post_request(employee, build_leave("2027-06-09"))

    assert get_refusal(response) == (422, "insufficient_balance")


async def test_parallel_requests_cannot_share_the_last_day(company):
    employee = await company.create_employee(annualLeaveDays=1)
    leaves = [build_leave("2027-06-07"), build_leave("2027-06-08")]

    responses = await asyncio.gather(*(post_request(employee, leave) for leave in leaves))

    assert sorted(response.status_code for response in responses) == [201, 422]


async def test_each_date_counts_in_its_own_year(employee):
    await create_request(employee, build_leave("2027-12-27", "2028-01-04"))

    assert [(await get_balance(employee, year))["pending"] for year in (2027, 2028)] == [5, 2]


async def test_only_annual_leave_uses_the_balance(company):
    employee = await company.create_employee(annualLeaveDays=0)

    await create_request(employee, build_leave(leaveType="unpaid"))

    assert (await get_balance(employee))["pending"] == 0


@pytest.mark.parametrize(
    ("fields", "expected_days"),
    [({}, 4), ({"worksOnHolidays": True}, 5), ({"workingDays": [2, 3]}, 2)],
)
async def test_days_follow_the_employees_working_days(company, fields, expected_days):
    employee = await company.create_employee(**fields)

    assert (await create_request(employee, EASTER_WEEK))["leaveDays"] == expected_days


async def test_date_with_a_shift_is_a_working_day(manager, employee):
    await create_shift(manager, employee, date=SATURDAY)

    assert (await create_request(employee, build_leave(SATURDAY)))["leaveDays"] == 1


async def test_added_holiday_is_not_charged(manager, employee):
    get_json(await manager.put("/holidays/2027-03-30", json={"name": "Founders' Day"}))

    assert (await create_request(employee, EASTER_WEEK))["leaveDays"] == 3


async def test_removed_holiday_is_charged(manager, employee):
    await manager.delete("/holidays/2027-03-29")

    assert (await create_request(employee, EASTER_WEEK))["leaveDays"] == 5


async def test_holiday_list_applies_the_edits_to_the_countrys(manager):
    await manager.delete("/holidays/2027-03-26")
    await manager.put("/holidays/2027-02-01", json={"name": "Founders' Day"})

    holidays = await manager.get_record("/holidays", year=2027)

    names = [holiday["name"] for holiday in holidays[:3]]
    assert names == ["New Year's Day", "Founders' Day", "Easter Monday"]


async def test_preview_counts_the_days_of_each_year(employee):
    preview = await employee.get_record(
        "/leave-preview", employeeId=employee.id, startDate="2027-12-27", endDate="2028-01-04"
    )

    charges = [(charge["balance"]["year"], charge["days"]) for charge in preview["years"]]
    assert (preview["days"], charges) == (7, [(2027, 5), (2028, 2)])


async def test_form_opens_on_the_next_free_working_day(employee):
    await create_request(employee, build_leave("2027-03-02", "2027-03-09"))

    context = await employee.get_record("/request-context", type="leave", employeeId=employee.id)

    assert context["nextFreeDate"] == LEAVE_DATE
