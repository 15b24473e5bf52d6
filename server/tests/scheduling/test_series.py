import pytest

from tests.factories.company import get_refusal
from tests.factories.scheduling import (
    build_change_plan,
    build_repeat_plan,
    create_batch,
    list_conflicts,
    list_notification_counts,
    list_shift_values,
)
from tests.factories.shift_reviews import request_correction
from tests.factories.shifts import create_shift, post_punch
from tests.factories.time import TODAY


@pytest.fixture
async def series(manager, employee, point):
    """The employee's five shifts from 8 March. The manager's series is from the same batch."""
    await create_batch(manager, build_repeat_plan(point, employee, manager))
    return await employee.list_items("/shifts")


async def list_start_times(employee):
    return [start[11:16] for start in await list_shift_values(employee, "plannedStart")]


async def test_rest_counts_the_shift_and_the_later_ones(manager, series):
    rest = await manager.get_record(f"/shifts/{series[2]['id']}/series")

    assert rest == {"shiftCount": 3, "lastDate": "2027-03-12"}


async def test_change_leaves_earlier_shifts_alone(manager, employee, series):
    await create_batch(manager, build_change_plan(series[2], startTime="10:00"))

    assert await list_start_times(employee) == ["09:00", "09:00", "10:00", "10:00", "10:00"]


async def test_changed_shift_may_reach_into_the_next_ones_old_period(manager, employee, series):
    await create_batch(manager, build_change_plan(series[0], startTime="22:00", endTime="10:00"))

    assert await list_start_times(employee) == ["22:00"] * 5


async def test_skipped_shift_blocks_the_changed_shift_before_it(manager, employee, series):
    await create_shift(manager, employee, date="2027-03-13", startTime="06:00", endTime="08:00")

    plan = build_change_plan(series[3], startTime="22:00", endTime="10:00")

    assert await list_conflicts(manager, plan) == [
        ("2027-03-11", "overlap"),
        ("2027-03-12", "overlap"),
    ]


async def test_reassignment_notifies_both_employees_once(company, manager, employee, series):
    colleague = await company.create_employee()

    await create_batch(manager, build_change_plan(series[3], employeeId=colleague.id))

    assert await list_notification_counts(employee, "schedule_changed") == [2]
    assert await list_notification_counts(colleague, "shifts_assigned") == [2]


async def test_deletion_keeps_earlier_shifts_and_other_series(manager, employee, series):
    await manager.delete(f"/shifts/{series[2]['id']}/series")

    assert await list_shift_values(employee, "date") == ["2027-03-08", "2027-03-09"]
    assert len(await manager.list_items("/shifts", employeeId=manager.id)) == 5


async def test_deletion_keeps_a_shift_that_went_to_someone_else(company, manager, series):
    colleague = await company.create_employee()
    await manager.update_record(f"/shifts/{series[4]['id']}", employeeId=colleague.id)

    await manager.delete(f"/shifts/{series[0]['id']}/series")

    assert await list_shift_values(colleague, "date") == ["2027-03-12"]


async def test_repeated_deletion_notifies_once(manager, employee, series):
    responses = [await manager.delete(f"/shifts/{series[2]['id']}/series") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await list_notification_counts(employee, "schedule_changed") == [3]


async def test_series_cannot_be_deleted_from_a_started_shift(manager, employee, point):
    await create_batch(manager, build_repeat_plan(point, employee, firstDate=TODAY))
    first = (await employee.list_items("/shifts"))[0]
    await post_punch(employee, first, "in")

    response = await manager.delete(f"/shifts/{first['id']}/series")

    assert get_refusal(response) == (409, "shift_already_started")


async def test_new_employee_does_not_see_the_previous_ones_correction_request(
    company, manager, employee, point
):
    dates = {"firstDate": "2027-02-26", "lastDate": "2027-02-26"}
    await create_batch(manager, build_repeat_plan(point, employee, **dates))
    [shift] = await employee.list_items("/shifts")
    decline = {"requestId": await request_correction(employee, shift), "reason": "Not on site"}
    await manager.post(f"/shifts/{shift['id']}/decline-correction", json=decline)
    colleague = await company.create_employee()

    await create_batch(manager, build_change_plan(shift, employeeId=colleague.id))

    assert (await colleague.get_record(f"/shifts/{shift['id']}/review"))["entries"] == []
