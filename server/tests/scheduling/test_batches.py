import asyncio

import pytest

from tests.factories.company import generate_id, get_refusal
from tests.factories.employment import post_exit
from tests.factories.requests import LEAVE_DATE, build_leave, build_visit, create_approved_request
from tests.factories.scheduling import (
    build_copy_plan,
    build_repeat_plan,
    create_batch,
    list_conflicts,
    list_notification_counts,
    list_shift_values,
    post_batch,
    preview_batch,
)
from tests.factories.shifts import create_point, create_shift


async def test_mondays_at_nine_stay_at_nine_across_daylight_saving(manager, employee, point):
    mondays = {"type": "weekdays", "weekdays": [1]}
    dates = {"firstDate": "2027-03-22", "lastDate": "2027-03-29"}

    await create_batch(manager, build_repeat_plan(point, employee, pattern=mondays, **dates))

    assert await list_shift_values(employee, "plannedStart") == [
        "2027-03-22T09:00:00+01:00",
        "2027-03-29T09:00:00+02:00",
    ]


async def test_rotation_alternates_days_on_and_off(manager, employee, point):
    rotation = {"type": "rotation", "daysOn": 2, "daysOff": 2}

    await create_batch(manager, build_repeat_plan(point, employee, pattern=rotation))

    assert await list_shift_values(employee, "date") == ["2027-03-08", "2027-03-09", "2027-03-12"]


async def test_department_plan_covers_only_its_members(company, manager, employee, point):
    department = await manager.create_record("/departments", name="Security")
    member = await company.create_employee(departmentId=department["id"])

    await create_batch(manager, build_repeat_plan(point, departmentId=department["id"]))

    assert await list_shift_values(manager, "employeeId") == [member.id] * 5


async def test_preview_saves_nothing(manager, employee, point):
    preview = await preview_batch(manager, build_repeat_plan(point))

    assert preview == {"shiftCount": 10, "employeeCount": 2, "conflictCount": 0, "conflicts": []}
    assert await manager.list_items("/shifts") == []


async def test_preview_lists_overlap_leave_and_exit(manager, employee, point):
    await create_shift(manager, employee, date="2027-03-07", startTime="22:00", endTime="09:30")
    await create_approved_request(manager, employee, build_leave("2027-03-10"))
    await post_exit(manager, employee, date="2027-03-11")

    assert await list_conflicts(manager, build_repeat_plan(point, employee)) == [
        ("2027-03-08", "overlap"),
        ("2027-03-10", "leave"),
        ("2027-03-12", "exit"),
    ]


@pytest.mark.parametrize(
    ("payload", "expected_dates"),
    [
        (build_leave("2027-03-12", "2027-03-15"), ["2027-03-12", "2027-03-13", "2027-03-14"]),
        (build_leave("2027-03-12", halfDay="am"), []),
        (build_visit(date="2027-03-11", reportDays=2), ["2027-03-11", "2027-03-12"]),
        (build_visit(date="2027-03-11", reportDays=0), []),
    ],
    ids=["weekend inside leave", "half day", "report days", "visit without report days"],
)
async def test_only_full_days_of_absence_conflict(
    manager, employee, point, payload, expected_dates
):
    await create_approved_request(manager, employee, payload)

    plan = build_repeat_plan(point, employee, lastDate="2027-03-14")

    assert await list_conflicts(manager, plan) == [(day, "leave") for day in expected_dates]


async def test_day_before_the_hire_date_conflicts(company, manager, point):
    newcomer = await company.create_employee(hireDate="2027-03-09")

    conflicts = await list_conflicts(manager, build_repeat_plan(point, newcomer))

    assert conflicts == [("2027-03-08", "before_hire")]


async def test_each_employee_gets_one_notification_of_the_saved_shifts(
    company, manager, employee, point
):
    colleague = await company.create_employee()
    await post_exit(manager, colleague, date="2027-03-09")

    await create_batch(manager, build_repeat_plan(point))

    assert [
        await list_notification_counts(user, "shifts_assigned")
        for user in (employee, colleague, manager)
    ] == [[5], [2], []]


async def test_replayed_batch_returns_the_first_result(manager, employee, point):
    plan, batch_id = build_repeat_plan(point, employee), generate_id()

    results = await asyncio.gather(*(create_batch(manager, plan, id=batch_id) for _ in range(2)))

    assert results == [{"shiftCount": 5, "conflictCount": 0}] * 2
    assert await list_notification_counts(employee, "shifts_assigned") == [5]


async def test_simultaneous_batches_skip_each_others_shifts(manager, employee, point):
    plan = build_repeat_plan(point, employee)

    results = await asyncio.gather(*(create_batch(manager, plan) for _ in range(2)))

    assert sorted(result["conflictCount"] for result in results) == [0, 5]


async def test_batch_over_the_limit_is_refused(monkeypatch, manager, employee, point):
    monkeypatch.setattr("shiftmark.scheduling.rules.MAX_BATCH_SIZE", 9)

    response = await post_batch(manager, build_repeat_plan(point))

    assert get_refusal(response) == (422, "batch_too_large")
    assert response.json()["params"] == {"shiftCount": 10, "limit": 9}


@pytest.mark.parametrize("last_date", ["2027-03-07", "2028-03-08"])
async def test_reversed_or_overlong_period_is_refused(manager, point, last_date):
    response = await post_batch(manager, build_repeat_plan(point, lastDate=last_date))

    assert get_refusal(response) == (422, "repeat_period")


async def test_copied_week_keeps_wall_clock_times(manager, employee):
    await create_shift(manager, employee, date="2027-03-27", startTime="22:00", endTime="06:00")

    await create_batch(manager, build_copy_plan("2027-03-22", "2027-03-29"))

    copy = (await employee.list_items("/shifts"))[-1]
    assert (copy["plannedStart"], copy["plannedEnd"]) == (
        "2027-04-03T22:00:00+02:00",
        "2027-04-04T06:00:00+02:00",
    )


async def list_employees_of_copied_week(manager, **filters):
    await create_batch(manager, build_copy_plan("2027-03-08", "2027-03-15", **filters))
    copies = await manager.list_items("/shifts", fromDate="2027-03-15")
    return [copy["employeeId"] for copy in copies]


async def test_covered_shift_is_copied_to_its_original_employee(manager, employee):
    await create_shift(manager, employee, date=LEAVE_DATE)
    await create_approved_request(manager, employee, build_leave(), coverEmployeeId=manager.id)

    assert await list_employees_of_copied_week(manager) == [employee.id]


async def test_shift_covered_by_hand_is_copied_to_its_original_employee(manager, employee):
    await create_approved_request(manager, employee, build_leave())
    shift = await create_shift(manager, employee, date=LEAVE_DATE)
    await manager.update_record(f"/shifts/{shift['id']}", employeeId=manager.id)

    assert await list_employees_of_copied_week(manager) == [employee.id]


async def test_reassigned_shift_is_copied_to_its_new_employee(manager, employee):
    shift = await create_shift(manager, employee, date=LEAVE_DATE)
    await manager.update_record(f"/shifts/{shift['id']}", employeeId=manager.id)

    assert await list_employees_of_copied_week(manager) == [manager.id]


async def test_copy_of_a_department_includes_its_covered_shifts(company, manager):
    department = await manager.create_record("/departments", name="Operations")
    member = await company.create_employee(departmentId=department["id"])
    await create_shift(manager, member, date=LEAVE_DATE)
    await create_approved_request(manager, member, build_leave(), coverEmployeeId=manager.id)

    employee_ids = await list_employees_of_copied_week(manager, departmentId=department["id"])

    assert employee_ids == [member.id]


async def test_copy_follows_the_point_filter(manager, employee, point):
    await create_batch(manager, build_repeat_plan(point, employee))
    lobby = await create_point(manager, name="Lobby")
    await create_shift(manager, employee, date="2027-03-14", pointId=lobby["id"])

    plan = build_copy_plan("2027-03-08", "2027-03-15", pointId=lobby["id"])

    assert await create_batch(manager, plan) == {"shiftCount": 1, "conflictCount": 0}


async def test_copy_to_a_deleted_point_conflicts(manager, employee, point):
    await create_shift(manager, employee, date="2027-02-22", pointId=point["id"])
    await manager.delete(f"/points/{point['id']}")

    conflicts = await list_conflicts(manager, build_copy_plan("2027-02-22", "2027-03-08"))

    assert conflicts == [("2027-03-08", "point_archived")]
