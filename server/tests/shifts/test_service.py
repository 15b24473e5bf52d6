import asyncio

import pytest

from tests.factories.company import get_refusal
from tests.factories.employment import post_exit
from tests.factories.records import post_record
from tests.factories.shifts import create_shift, post_punch


async def test_overnight_shift_belongs_to_its_start_date(manager, employee):
    shift = await create_shift(
        manager, employee, date="2027-03-27", startTime="22:00", endTime="06:00"
    )

    assert (shift["date"], shift["plannedStart"], shift["plannedEnd"]) == (
        "2027-03-27",
        "2027-03-27T22:00:00+01:00",
        "2027-03-28T06:00:00+02:00",
    )


async def test_shift_may_start_in_the_past(manager, employee):
    assert (await create_shift(manager, employee, startTime="07:00"))["status"] == "planned"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"startTime": "16:59", "endTime": "20:00"}, (409, "shift_overlap")),
        ({"date": "2027-02-28", "startTime": "22:00", "endTime": "09:01"}, (409, "shift_overlap")),
        ({"startTime": "17:00", "endTime": "20:00"}, (201, None)),
    ],
)
async def test_shifts_of_one_employee_cannot_overlap(manager, employee, shift, fields, expected):
    response = await post_record(manager, "/shifts", employeeId=employee.id, **fields)

    assert get_refusal(response) == expected


async def test_one_of_two_simultaneous_overlapping_shifts_is_refused(manager):
    responses = await asyncio.gather(*(post_record(manager, "/shifts") for _ in range(2)))

    assert sorted(map(get_refusal, responses)) == [(201, None), (409, "shift_overlap")]


async def test_exited_employee_cannot_be_planned(company, manager, employee):
    await company.mark_exited(employee)

    response = await post_record(manager, "/shifts", employeeId=employee.id)

    assert get_refusal(response) == (409, "employee_not_active")


@pytest.mark.parametrize(
    ("date", "expected"), [("2027-03-31", (201, None)), ("2027-04-01", (422, "shift_after_exit"))]
)
async def test_shift_cannot_follow_a_scheduled_exit(manager, employee, date, expected):
    await post_exit(manager, employee, "2027-03-31")

    response = await post_record(manager, "/shifts", employeeId=employee.id, date=date)

    assert get_refusal(response) == expected


async def test_shift_cannot_be_moved_past_a_scheduled_exit(manager, employee, shift):
    await post_exit(manager, employee, "2027-03-31")

    response = await manager.patch(f"/shifts/{shift['id']}", json={"date": "2027-04-01"})

    assert get_refusal(response) == (422, "shift_after_exit")


@pytest.mark.parametrize(
    ("patch", "expected_start", "expected_end"),
    [
        ({"date": "2027-03-29"}, "2027-03-29T09:00:00+02:00", "2027-03-29T17:00:00+02:00"),
        ({"startTime": "00:00"}, "2027-03-01T00:00:00+01:00", "2027-03-01T17:00:00+01:00"),
        ({"endTime": "00:00"}, "2027-03-01T09:00:00+01:00", "2027-03-02T00:00:00+01:00"),
    ],
)
async def test_patch_keeps_the_other_local_times(
    manager, shift, patch, expected_start, expected_end
):
    updated = await manager.update_record(f"/shifts/{shift['id']}", **patch)

    assert (updated["plannedStart"], updated["plannedEnd"]) == (expected_start, expected_end)


async def test_reassignment_to_a_busy_employee_is_refused(manager, shift):
    await create_shift(manager, manager)

    response = await manager.patch(f"/shifts/{shift['id']}", json={"employeeId": manager.id})

    assert get_refusal(response) == (409, "shift_overlap")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_started_shift_cannot_be_changed(manager, employee, shift, method):
    await post_punch(employee, shift, "in")

    response = await manager.request(method, f"/shifts/{shift['id']}", json={"endTime": "18:00"})

    assert get_refusal(response) == (409, "shift_already_started")


async def test_parallel_copies_of_a_delete_both_succeed(manager, shift):
    responses = await asyncio.gather(*(manager.delete(f"/shifts/{shift['id']}") for _ in range(2)))

    assert [response.status_code for response in responses] == [204, 204]
    assert await manager.list_items("/shifts") == []


@pytest.mark.parametrize(
    ("date", "expected"), [("2027-03-20", 480), ("2027-03-27", 420), ("2027-10-30", 540)]
)
async def test_duration_follows_daylight_saving(employee, date, expected):
    duration = await employee.get_record(
        "/shifts/duration", date=date, startTime="22:00", endTime="06:00"
    )

    assert duration == {"minutes": expected}


async def test_replayed_create_does_not_restore_a_deleted_shift(manager, shift):
    await manager.delete(f"/shifts/{shift['id']}")

    response = await post_record(manager, "/shifts", id=shift["id"])

    assert get_refusal(response) == (404, "not_found")
    assert await manager.list_items("/shifts") == []
