import pytest

from tests.factories.company import get_invalid_field, get_json
from tests.factories.employment import post_exit, post_transfer
from tests.factories.requests import build_leave, build_overtime, create_approved_request
from tests.factories.time import parse_local
from tests.factories.timesheets import get_timesheet, pick_fields, record_shift


async def list_names(manager, month, **params):
    rows = await manager.list_items("/timesheets", month=month, **params)
    return [row["employeeName"] for row in rows]


async def test_worked_minutes_round_down_like_the_shift_detail(clock, manager, employee):
    punch_times = {"in": "09:00:40", "breakIn": "12:00", "breakOut": "12:29:50", "out": "17:00:20"}
    shift = await record_shift(clock, manager, employee, "2027-04-05", punch_times)

    timesheet = await get_timesheet(manager, employee)

    assert timesheet["summary"]["workedMinutes"] == shift["workedMinutes"] == 449


async def test_correction_replaces_the_times_and_ends_the_review(clock, manager, employee):
    shift = await record_shift(
        clock, manager, employee, "2027-04-05", {"in": "09:30", "out": "17:00"}
    )
    times = {"startTime": "09:00", "endTime": "17:00", "breakMinutes": 45}
    body = {"id": shift["id"], "reason": "The tag was broken", **times}
    (await manager.post(f"/shifts/{shift['id']}/corrections", json=body)).raise_for_status()

    summary = (await get_timesheet(manager, employee))["summary"]

    assert pick_fields(summary, "workedMinutes", "lateCount", "unreviewedCount") == (435, 0, 0)


async def test_exited_employee_is_listed_up_to_the_month_of_the_exit(manager, employee):
    get_json(await post_exit(manager, employee))

    assert await list_names(manager, "2027-03") == ["Daniel Okafor", "Maya Demir"]
    assert await list_names(manager, "2027-04") == ["Daniel Okafor"]


@pytest.mark.parametrize(
    "payload",
    [build_leave("2027-04-05"), build_overtime(date="2027-04-05")],
    ids=["leave", "overtime"],
)
async def test_request_approved_for_after_the_exit_is_not_on_the_payroll(
    manager, employee, payload
):
    await create_approved_request(manager, employee, payload)

    get_json(await post_exit(manager, employee))

    assert await list_names(manager, "2027-04") == ["Daniel Okafor"]


async def test_leave_that_spans_the_exit_counts_up_to_the_last_day(clock, manager, employee):
    await create_approved_request(manager, employee, build_leave("2027-04-05", "2027-04-09"))
    clock.move_to(parse_local("2027-04-06 12:00"))

    get_json(await post_exit(manager, employee, "2027-04-06"))

    assert (await get_timesheet(manager, employee))["summary"]["leaveDays"] == 2


async def test_filter_uses_the_department_at_the_end_of_the_month(clock, manager, employee):
    department = await manager.create_record("/departments", name="Facilities")
    clock.move_to(parse_local("2027-04-20 09:00"))
    get_json(await post_transfer(manager, employee, department, "2027-04-20"))

    assert await list_names(manager, "2027-03", departmentId=department["id"]) == []
    assert await list_names(manager, "2027-04", departmentId=department["id"]) == ["Maya Demir"]


async def test_list_continues_from_its_cursor(manager, employee):
    first_page = await manager.get_record("/timesheets", month="2027-04", limit=1)

    assert await list_names(manager, "2027-04", cursor=first_page["nextCursor"]) == ["Maya Demir"]


@pytest.mark.parametrize("month", ["2027-13", "2027-04-01", "0000-01"])
async def test_invalid_month_is_refused(manager, month):
    assert get_invalid_field(await manager.get("/timesheets", params={"month": month})) == "month"
