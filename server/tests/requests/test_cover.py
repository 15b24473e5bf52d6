import pytest

from tests.factories.company import get_json, get_refusal
from tests.factories.notifications import list_notification_kinds
from tests.factories.requests import (
    LEAVE_DATE,
    build_leave,
    build_visit,
    create_approved_request,
    create_request,
    get_request,
    post_approval,
    post_cancellation,
)
from tests.factories.shift_reviews import request_correction
from tests.factories.shifts import create_shift
from tests.factories.time import TODAY

NEXT_DATE = "2027-03-11"
TWO_DAYS = build_leave(LEAVE_DATE, NEXT_DATE)
FRIDAY_TO_MONDAY = build_leave("2027-03-12", "2027-03-15")
SATURDAY = "2027-03-13"


@pytest.fixture
async def cover(company, manager):
    """Is busy during the second of the requester's `shifts`."""
    cover = await company.create_employee()
    await create_shift(manager, cover, date=NEXT_DATE, startTime="16:00", endTime="22:00")
    return cover


@pytest.fixture
async def shifts(manager, employee):
    return [await create_shift(manager, employee, date=date) for date in (LEAVE_DATE, NEXT_DATE)]


async def list_assignments(manager, shifts):
    records = [await manager.get_record(f"/shifts/{shift['id']}") for shift in shifts]
    return [(record["employeeId"], record["needsCover"]) for record in records]


async def test_cover_takes_over_the_shifts_that_they_are_free_for(manager, employee, cover, shifts):
    request = await create_approved_request(manager, employee, TWO_DAYS, coverEmployeeId=cover.id)

    assert request["coverEmployeeId"] == cover.id
    assert await list_assignments(manager, shifts) == [(cover.id, False), (employee.id, True)]
    assert "cover_assigned" in await list_notification_kinds(cover)
    assert "shifts_need_cover" in await list_notification_kinds(manager)


async def test_cover_of_an_earlier_step_applies_at_the_last(manager, employee, lead, cover, shifts):
    request = await create_request(employee, TWO_DAYS)
    request = get_json(await post_approval(lead, request, coverEmployeeId=cover.id))
    assignments_before = await list_assignments(manager, shifts)

    get_json(await post_approval(manager, request))

    assert assignments_before == [(employee.id, False)] * 2
    assert await list_assignments(manager, shifts) == [(cover.id, False), (employee.id, True)]


async def test_cancelling_moves_the_shifts_back(manager, employee, cover, shifts):
    request = await create_approved_request(manager, employee, TWO_DAYS, coverEmployeeId=cover.id)

    get_json(await post_cancellation(manager, request))

    assert await list_assignments(manager, shifts) == [(employee.id, False)] * 2


async def test_cover_is_told_of_the_cancellation(manager, employee, cover):
    request = await create_approved_request(manager, employee, TWO_DAYS, coverEmployeeId=cover.id)

    get_json(await post_cancellation(manager, request))

    assert "cover_cancelled" in await list_notification_kinds(cover)


async def test_weekend_shift_planned_while_leave_is_pending_moves_to_the_cover(
    manager, employee, cover
):
    request = await create_request(employee, FRIDAY_TO_MONDAY)
    shift = await create_shift(manager, employee, date=SATURDAY)

    get_json(await post_approval(manager, request, coverEmployeeId=cover.id))

    assert await list_assignments(manager, [shift]) == [(cover.id, False)]


async def test_cancelling_clears_the_need_for_cover_on_a_weekend(manager, employee):
    request = await create_approved_request(manager, employee, FRIDAY_TO_MONDAY)
    shift = await create_shift(manager, employee, date=SATURDAY)

    get_json(await post_cancellation(manager, request))

    assert await list_assignments(manager, [shift]) == [(employee.id, False)]


@pytest.fixture
async def evening_shift(manager, employee):
    return await create_shift(manager, employee, startTime="18:00", endTime="23:00")


async def request_early_start(employee, shift):
    return await request_correction(employee, shift, startTime="08:00", endTime=None)


async def create_declined_correction(manager, employee, shift):
    body = {"requestId": await request_early_start(employee, shift), "reason": "Wrong day"}
    response = await manager.post(f"/shifts/{shift['id']}/decline-correction", json=body)
    assert response.is_success, response.text


async def list_review_entries(user, shift):
    return (await user.get_record(f"/shifts/{shift['id']}/review"))["entries"]


async def test_shift_with_a_pending_correction_stays_with_the_requester(
    manager, employee, cover, evening_shift
):
    await request_early_start(employee, evening_shift)

    await create_approved_request(manager, employee, build_leave(TODAY), coverEmployeeId=cover.id)

    assert await list_assignments(manager, [evening_shift]) == [(employee.id, True)]


async def test_cover_gets_no_review_entries_of_the_requester(
    manager, employee, cover, evening_shift
):
    await create_declined_correction(manager, employee, evening_shift)

    await create_approved_request(manager, employee, build_leave(TODAY), coverEmployeeId=cover.id)

    assert await list_review_entries(cover, evening_shift) == []


async def test_returned_shift_has_no_review_entries_of_the_cover(
    manager, employee, cover, evening_shift
):
    leave = build_leave(TODAY)
    request = await create_approved_request(manager, employee, leave, coverEmployeeId=cover.id)
    await create_declined_correction(manager, cover, evening_shift)

    get_json(await post_cancellation(manager, request))

    assert await list_review_entries(employee, evening_shift) == []


async def test_half_day_leaves_the_shift_with_the_requester(manager, employee, cover, shifts):
    leave = build_leave(halfDay="am")

    await create_approved_request(manager, employee, leave, coverEmployeeId=cover.id)

    assert await list_assignments(manager, shifts) == [(employee.id, False)] * 2


async def test_shifts_on_report_days_need_cover(manager, employee, shifts):
    await create_approved_request(manager, employee, build_visit(reportDays=1))

    assert await list_assignments(manager, shifts) == [(employee.id, True), (employee.id, False)]


async def test_cancelled_leave_keeps_the_need_for_cover_on_report_days(manager, employee, shifts):
    await create_approved_request(manager, employee, build_visit(reportDays=1))
    request = await create_approved_request(manager, employee, TWO_DAYS)

    get_json(await post_cancellation(manager, request))

    assert await list_assignments(manager, shifts) == [(employee.id, True), (employee.id, False)]


async def test_cover_who_is_away_is_refused(manager, employee, cover):
    await create_approved_request(manager, cover, build_leave())
    request = await create_request(employee, TWO_DAYS)

    response = await post_approval(manager, request, coverEmployeeId=cover.id)

    assert get_refusal(response) == (409, "cover_away")


async def test_requester_cannot_be_their_own_cover(manager, employee):
    request = await create_request(employee, TWO_DAYS)

    response = await post_approval(manager, request, coverEmployeeId=employee.id)

    assert get_refusal(response) == (422, "cover_is_requester")


async def test_availability_counts_the_shifts_that_would_move(manager, employee, cover, shifts):
    request = await create_request(employee, TWO_DAYS)

    availability = await manager.get_record(f"/requests/{request['id']}/cover", employeeId=cover.id)

    assert availability == {"shiftCount": 2, "freeShiftCount": 1}


async def test_only_approvers_see_the_shifts_and_who_is_away(manager, employee, cover, shifts):
    await create_approved_request(manager, cover, build_leave())
    request = await create_request(employee, TWO_DAYS)

    impact = (await get_request(manager, request))["impact"]

    assert [shift["id"] for shift in impact["shifts"]] == [shift["id"] for shift in shifts]
    assert [colleague["fullName"] for colleague in impact["awayColleagues"]] == ["Jonas Silva"]
    assert (await get_request(employee, request))["impact"] is None
