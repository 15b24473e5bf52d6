import asyncio

import pytest

from tests.factories.company import generate_id, get_refusal
from tests.factories.notifications import list_queued_emails
from tests.factories.shift_reviews import (
    format_today,
    list_notifications,
    post_approval,
    post_correction,
    post_queued_punch,
    punch_at_times,
    read_shift_fields,
    request_correction,
)
from tests.factories.shifts import create_shift, post_punch
from tests.factories.time import TODAY, parse_local

EVENING = parse_local(f"{TODAY} 20:00")


@pytest.fixture
async def late_shift(employee, shift, clock):
    await punch_at_times(clock, employee, shift, ("in", "09:25"))
    return shift


async def list_flagged_ids(manager):
    return [item["id"] for item in await manager.list_items("/shift-reviews")]


async def test_late_shift_awaits_review_from_its_clock_in(manager, late_shift):
    home = await manager.get_record("/home")

    assert await list_flagged_ids(manager) == [late_shift["id"]]
    assert home["manager"]["shiftReviews"] == {"pendingCount": 1}


async def test_punctual_shift_needs_no_review(manager, employee, shift):
    await post_punch(employee, shift, "in")

    assert await list_flagged_ids(manager) == []


async def test_offline_punch_flags_an_approved_shift_again(manager, employee, late_shift):
    await post_approval(manager, late_shift)

    await post_queued_punch(employee, late_shift, "breakIn", "09:25")

    assert await list_flagged_ids(manager) == [late_shift["id"]]


async def test_approval_ends_the_review_and_keeps_the_late_flag(manager, late_shift):
    await post_approval(manager, late_shift)

    assert await read_shift_fields(manager, late_shift, "needsReview", "late") == (False, True)


async def test_second_of_two_parallel_approvals_is_refused(manager, late_shift):
    responses = await asyncio.gather(*(post_approval(manager, late_shift) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize(("other_role", "expected_status"), [("manager", 403), ("employee", 204)])
async def test_only_a_sole_manager_approves_their_own_shift(
    company, manager, clock, other_role, expected_status
):
    await company.create_employee(role=other_role)
    shift = await create_shift(manager, manager)
    await punch_at_times(clock, manager, shift, ("in", "09:25"))

    assert (await post_approval(manager, shift)).status_code == expected_status


async def test_correction_replaces_the_summary(manager, late_shift, clock):
    clock.move_to(EVENING)

    await post_correction(manager, late_shift)

    fields = "status", "late", "workedMinutes", "needsReview"
    assert await read_shift_fields(manager, late_shift, *fields) == ("completed", False, 450, False)


async def test_correction_keeps_the_punches_its_author_and_its_reason(
    manager, employee, late_shift, clock
):
    clock.move_to(EVENING)

    await post_correction(manager, late_shift, reason="The gate was shut")

    [[punch]] = await read_shift_fields(employee, late_shift, "punches")
    [entry] = (await employee.get_record(f"/shifts/{late_shift['id']}/review"))["entries"]
    assert punch["at"] == format_today("09:25")
    assert (entry["authorName"], entry["reason"]) == ("Daniel Okafor", "The gate was shut")


async def test_corrected_clock_in_lets_the_employee_clock_out(manager, employee, shift, clock):
    await post_correction(manager, shift, endTime=None)

    await punch_at_times(clock, employee, shift, ("out", "17:00"))

    assert await read_shift_fields(manager, shift, "workedMinutes") == (480,)


async def test_time_after_midnight_on_a_night_shift_is_on_the_next_day(manager, employee):
    shift = await create_shift(
        manager, employee, date="2027-02-27", startTime="22:00", endTime="06:00"
    )

    await post_correction(manager, shift, startTime="00:15", endTime="06:00")

    assert await read_shift_fields(manager, shift, "clockInAt", "workedMinutes") == (
        "2027-02-28T00:15:00+01:00",
        315,
    )


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"endTime": "21:00"}, "correction_in_future"),
        ({"endTime": None}, "correction_end_required"),
        ({"breakMinutes": 480}, "correction_too_short"),
        ({"reason": " "}, "validation_failed"),
    ],
)
async def test_invalid_correction_is_refused(manager, shift, clock, fields, expected_code):
    clock.move_to(EVENING)

    assert get_refusal(await post_correction(manager, shift, **fields)) == (422, expected_code)


async def test_correction_cannot_overlap_other_worked_time(manager, employee, shift, clock):
    next_shift = await create_shift(manager, employee, startTime="17:00", endTime="19:00")
    await punch_at_times(clock, employee, next_shift, ("in", "17:00"), ("out", "19:00"))

    response = await post_correction(manager, shift, endTime="17:30")

    assert get_refusal(response) == (409, "correction_overlap")


async def test_request_flags_the_shift_and_changes_no_time(manager, employee, shift, clock):
    clock.move_to(EVENING)

    await request_correction(employee, shift)

    assert await read_shift_fields(manager, shift, "needsReview", "clockInAt") == (True, None)


async def test_repeated_request_notifies_the_managers_once(manager, employee, shift):
    request_id = generate_id()

    for _ in range(2):
        await request_correction(employee, shift, id=request_id, endTime=None)

    assert len(await list_notifications(manager, "correction_requested")) == 1


async def test_approval_applies_the_requested_times(manager, employee, shift, clock):
    clock.move_to(EVENING)
    request_id = await request_correction(employee, shift)

    await post_approval(manager, shift, request_id)

    assert await read_shift_fields(manager, shift, "status", "workedMinutes") == ("completed", 450)
    assert len(await list_notifications(employee, "shift_corrected")) == 1


async def test_approval_of_a_replaced_request_is_refused(manager, employee, shift, clock):
    clock.move_to(EVENING)
    seen_request_id = await request_correction(employee, shift)
    await request_correction(employee, shift, endTime="19:00")

    response = await post_approval(manager, shift, seen_request_id)

    assert get_refusal(response) == (409, "correction_request_changed")


async def test_declined_request_keeps_the_recorded_times(manager, employee, late_shift):
    request_id = await request_correction(employee, late_shift, endTime=None)

    await manager.post(
        f"/shifts/{late_shift['id']}/decline-correction",
        json={"requestId": request_id, "reason": "The gate log says 09:25"},
    )

    assert await read_shift_fields(manager, late_shift, "late", "needsReview") == (True, False)
    assert len(await list_notifications(employee, "correction_declined")) == 1


async def test_shift_with_a_pending_request_cannot_be_deleted(manager, employee, shift):
    await request_correction(employee, shift, endTime=None)

    response = await manager.delete(f"/shifts/{shift['id']}")

    assert get_refusal(response) == (409, "correction_pending")


async def test_late_report_reaches_the_employee(manager, employee, late_shift, session_factory):
    await manager.post(f"/shifts/{late_shift['id']}/late-report")

    review = await employee.get_record(f"/shifts/{late_shift['id']}/review")
    [notification] = await list_notifications(employee, "late_report")
    [email] = await list_queued_emails(session_factory, employee)
    assert review["lateReport"]["minutesLate"] == notification["params"]["minutesLate"] == 25
    assert "09:00 on Mon 1 Mar. You clocked in at 09:25, 25 minutes late." in email.body


async def test_late_report_is_sent_once(manager, employee, late_shift):
    path = f"/shifts/{late_shift['id']}/late-report"

    responses = await asyncio.gather(manager.post(path), manager.post(path))

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(await list_notifications(employee, "late_report")) == 1


async def test_punctual_shift_gets_no_late_report(manager, shift):
    response = await manager.post(f"/shifts/{shift['id']}/late-report")

    assert get_refusal(response) == (409, "shift_not_late")
