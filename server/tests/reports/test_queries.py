import pytest

from tests.factories.company import get_invalid_field, get_json
from tests.factories.employment import post_exit, post_transfer
from tests.factories.requests import (
    build_leave,
    build_overtime,
    create_approved_request,
    post_cancellation,
)
from tests.factories.time import parse_local
from tests.factories.timesheets import APRIL, record_accident

YEAR = {"fromDate": "2027-01-01", "toDate": "2027-12-31", "interval": "month"}
ZERO_TOTALS = {"leaveDays": 0, "overtimeMinutes": 0, "lateCount": 0, "accidentCount": 0}


def get_nonzero_values(rows, key, metric):
    return {row[key]: row[metric] for row in rows if row[metric]}


@pytest.fixture
async def facilities(clock, company, manager):
    """Its employee came from Operations on Wed 14 April, during a week of leave."""
    operations = await manager.create_record("/departments", name="Operations")
    facilities = await manager.create_record("/departments", name="Facilities")
    employee = await company.create_employee(departmentId=operations["id"])
    await create_approved_request(manager, employee, build_leave("2027-04-12", "2027-04-16"))
    clock.move_to(parse_local("2027-04-14 09:00"))
    get_json(await post_transfer(manager, employee, facilities, "2027-04-14"))
    return facilities


async def test_period_without_records_has_a_zero_for_each_day(manager):
    report = await manager.get_record("/reports", **APRIL)

    buckets = [{"date": f"2027-04-{day:02}", **ZERO_TOTALS} for day in range(1, 31)]
    assert report == {"totals": ZERO_TOTALS, "buckets": buckets, "departments": []}


async def test_leave_counts_in_the_month_of_each_date(manager, employee):
    await create_approved_request(manager, employee, build_leave("2027-06-29", "2027-07-05"))

    buckets = (await manager.get_record("/reports", **YEAR))["buckets"]

    assert [bucket["leaveDays"] for bucket in buckets] == [0, 0, 0, 0, 0, 2, 3, 0, 0, 0, 0, 0]


async def test_accident_counts_on_its_local_date(clock, manager, employee):
    clock.move_to(parse_local("2027-05-03 09:00"))
    await record_accident(manager, employee, "2027-04-01", "00:30")
    await record_accident(manager, employee, "2027-05-01", "00:30")

    buckets = (await manager.get_record("/reports", **APRIL))["buckets"]

    assert get_nonzero_values(buckets, "date", "accidentCount") == {"2027-04-01": 1}


async def test_record_counts_for_the_department_on_its_date(manager, facilities):
    departments = (await manager.get_record("/reports", **YEAR))["departments"]

    assert get_nonzero_values(departments, "name", "leaveDays") == {
        "Facilities": 3,
        "Operations": 2,
    }


async def test_filter_keeps_only_the_dates_in_that_department(manager, facilities):
    report = await manager.get_record("/reports", **APRIL, departmentId=facilities["id"])

    days = get_nonzero_values(report["buckets"], "date", "leaveDays")
    assert days == {"2027-04-14": 1, "2027-04-15": 1, "2027-04-16": 1}


async def test_exited_employee_stays_in(clock, manager, employee):
    await create_approved_request(manager, employee, build_overtime(date="2027-04-05"))
    clock.move_to(parse_local("2027-05-03 09:00"))
    get_json(await post_exit(manager, employee, "2027-04-30"))

    assert (await manager.get_record("/reports", **APRIL))["totals"]["overtimeMinutes"] == 120


async def test_cancelled_requests_do_not_count(manager, employee):
    for payload in (build_leave("2027-04-05"), build_overtime(date="2027-04-06")):
        request = await create_approved_request(manager, employee, payload)
        get_json(await post_cancellation(manager, request))

    assert (await manager.get_record("/reports", **APRIL))["totals"] == ZERO_TOTALS


async def test_other_companies_do_not_count(facilities, other_company):
    assert (await other_company.manager.get_record("/reports", **APRIL))["totals"] == ZERO_TOTALS


@pytest.mark.parametrize("to_date", ["2026-12-31", "2028-01-02"])
async def test_reversed_or_longer_range_is_refused(manager, to_date):
    response = await manager.get("/reports", params=YEAR | {"toDate": to_date})

    assert get_invalid_field(response) == "toDate"
