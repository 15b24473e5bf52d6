"""One employee's April 2027, small enough to compute by hand, as each reader sees it."""

from functools import partial

import pytest

from shiftmark.shift_reviews.jobs import mark_missed_shifts
from tests.factories.company import get_json
from tests.factories.requests import (
    build_advance,
    build_leave,
    build_overtime,
    build_visit,
    create_approved_request,
    create_request,
)
from tests.factories.shifts import create_shift
from tests.factories.time import parse_local
from tests.factories.timesheets import (
    APRIL,
    get_timesheet,
    read_csv,
    read_sheet,
    record_accident,
    record_shift,
)

IBAN = "DE89370400440532013000"


@pytest.fixture(autouse=True)
async def april(clock, run_job, manager, employee):
    record = partial(record_shift, clock, manager, employee)
    approve = partial(create_approved_request, manager, employee)
    get_json(await employee.put(f"/employees/{employee.id}/iban", json={"iban": IBAN}))
    (await manager.put("/holidays/2027-04-30", json={"name": "Open Day"})).raise_for_status()

    # 7.5 + 7.5 + 8 worked hours, of 4 x 8 planned.
    await record(
        "2027-04-05", {"in": "09:00", "breakIn": "12:00", "breakOut": "12:30", "out": "17:00"}
    )
    await record("2027-04-06", {"in": "09:30", "out": "17:00"})
    await record("2027-04-07", {"in": "09:10", "out": "17:10"})
    await create_shift(manager, employee, date="2027-04-08")
    # Leave displaces this one, so it is neither planned nor missed.
    await create_shift(manager, employee, date="2027-04-12")

    # 2 + 1 + 0.5 days of leave, and 3 report days.
    await approve(build_leave("2027-04-12", "2027-04-13"))
    await approve(build_leave("2027-04-14", leaveType="sick"))
    await approve(build_leave("2027-04-15", leaveType="unpaid", halfDay="am"))
    await approve(build_visit(date="2027-04-19", reportDays=3))
    # 2 + 4.5 hours of overtime.
    await approve(build_overtime(date="2027-04-07", startTime="18:00", endTime="20:00"))
    await approve(
        build_overtime(
            date="2027-04-10", startTime="08:00", endTime="12:30", overtimeType="weekend"
        )
    )
    await approve(build_advance(amount="250.50"))
    await approve(build_advance(amount="100"))
    await approve(build_advance(amount="40", currency="USD"))
    for pending in (build_leave("2027-04-26"), build_overtime(date="2027-04-27"), build_advance()):
        await create_request(employee, pending)

    clock.move_to(parse_local("2027-05-03 09:00"))
    await record_accident(manager, employee, "2027-04-06")
    await run_job(mark_missed_shifts)


async def test_timesheet_and_its_list_row_have_the_expected_totals(manager, employee):
    timesheet = await get_timesheet(employee, employee)
    rows = await manager.list_items("/timesheets", month="2027-04", search="maya")

    assert rows == [timesheet["summary"]]
    assert timesheet["summary"] == {
        "id": employee.id,
        "employeeName": "Maya Demir",
        "departmentName": None,
        "plannedMinutes": 32 * 60,
        "workedMinutes": 23 * 60,
        "breakMinutes": 30,
        "workedCount": 3,
        "missedCount": 1,
        "lateCount": 1,
        "lateMinutes": 30,
        "unreviewedCount": 1,
        "overtimeMinutes": 390,
        "weekdayOvertimeMinutes": 120,
        "weekendOvertimeMinutes": 270,
        "holidayOvertimeMinutes": 0,
        "nightOvertimeMinutes": 0,
        "leaveDays": 3.5,
        "annualLeaveDays": 2,
        "sickLeaveDays": 1,
        "unpaidLeaveDays": 0.5,
        "otherLeaveDays": 0,
        "reportDays": 3,
    }


async def test_calendar_has_the_expected_states(employee):
    days = (await get_timesheet(employee, employee))["days"]

    states = {int(day["date"][-2:]): day["state"] for day in days if day["state"] != "free"}
    assert states == {
        5: "worked",
        6: "late",
        7: "worked",
        8: "missed",
        10: "overtime",
        **dict.fromkeys([12, 13, 14, 15, 19, 20, 21], "leave"),
        30: "holiday",
    }


async def test_export_summary_has_the_expected_totals(manager, employee):
    _, row = await read_sheet(manager, "Summary")

    assert row == {
        "Employee": "Maya Demir",
        "E-mail": employee.email,
        "Department": None,
        "IBAN": IBAN,
        "Shifts to review": 1,
        "Planned hours": 32,
        "Worked hours": 23,
        "Break hours": 0.5,
        "Worked shifts": 3,
        "Missed shifts": 1,
        "Late arrivals": 1,
        "Late minutes": 30,
        "Weekday overtime hours": 2,
        "Weekend overtime hours": 4.5,
        "Holiday overtime hours": 0,
        "Night overtime hours": 0,
        "Annual leave days": 2,
        "Sick leave days": 1,
        "Unpaid leave days": 0.5,
        "Other leave days": 0,
        "Report days": 3,
        "Advances EUR": 350.5,
        "Advances USD": 40,
    }


async def test_export_has_the_expected_shift_rows(manager):
    rows = await read_csv(manager, "shifts")

    headings = ["Date", "Status", "Review", "Planned hours", "Worked hours", "Late minutes"]
    assert [[row[heading] for heading in headings] for row in rows] == [
        ["2027-04-05", "Completed", "", "8", "7,5", "0"],
        ["2027-04-06", "Completed", "To review", "8", "7,5", "30"],
        ["2027-04-07", "Completed", "", "8", "8", "0"],
        ["2027-04-08", "Missed", "", "8", "", "0"],
        ["2027-04-12", "On leave", "", "0", "", "0"],
    ]


async def test_report_has_the_expected_totals(manager):
    report = await manager.get_record("/reports", **APRIL)

    totals = {"leaveDays": 3.5, "overtimeMinutes": 390, "lateCount": 1, "accidentCount": 1}
    assert report["totals"] == totals
    assert report["departments"] == [{"id": None, "name": None, **totals}]
