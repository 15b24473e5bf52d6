import asyncio
from datetime import UTC, datetime
from uuid import UUID

import pytest

from shiftmark.employees.models import Employee
from shiftmark.requests.service import cancel_requests_at_exit
from tests.factories.company import generate_id, get_invalid_field, get_json, get_refusal
from tests.factories.files import build_photo, post_file
from tests.factories.notifications import list_queued_emails
from tests.factories.requests import (
    build_advance,
    build_leave,
    build_overtime,
    build_resignation,
    build_visit,
    create_request,
    get_balance,
    get_request,
    post_cancellation,
    post_request,
    save_workflow,
)

FORBIDDEN = (403, "forbidden")


async def test_parallel_copies_of_a_create_charge_once(employee):
    request_id = generate_id()

    requests = await asyncio.gather(
        *(create_request(employee, build_leave(), id=request_id) for _ in range(3))
    )

    assert requests == [requests[0]] * 3
    assert (await get_balance(employee))["pending"] == 1


async def test_leave_raised_by_a_manager_follows_the_workflow(manager, employee, lead):
    request = await create_request(manager, build_leave(), employeeId=employee.id)

    assert (await get_request(employee, request))["approvers"]["names"] == ["Priya Nair"]


async def test_manager_cannot_resign_for_someone_else(manager, employee):
    response = await post_request(manager, build_resignation(), employeeId=employee.id)

    assert get_refusal(response) == FORBIDDEN


async def test_employee_cannot_raise_leave_for_someone_else(manager, employee):
    response = await post_request(employee, build_leave(), employeeId=manager.id)

    assert get_refusal(response) == FORBIDDEN


async def test_list_filters_by_type_and_status(employee):
    await create_request(employee, build_leave())
    await post_cancellation(employee, await create_request(employee, build_advance()))
    expected = await create_request(employee, build_advance())

    assert await employee.list_items("/requests", type="advance", status="pending") == [expected]


async def test_advance_defaults_to_the_companys_currency(employee):
    request = await create_request(employee, build_advance())

    assert (request["amount"], request["currency"]) == ("250.50", "EUR")


@pytest.mark.parametrize(("field", "value"), [("amount", 0), ("currency", "EURO")])
async def test_invalid_advance_is_refused(employee, field, value):
    response = await post_request(employee, build_advance(**{field: value}))

    assert get_invalid_field(response) == f"payload.advance.{field}"


async def test_overtime_may_end_on_the_next_day(employee):
    request = await create_request(employee, build_overtime(startTime="20:00", endTime="08:00"))

    assert request["overtimeMinutes"] == 720


@pytest.mark.parametrize("end_time", ["17:00", "05:01"])
async def test_empty_or_overlong_overtime_is_refused(employee, end_time):
    response = await post_request(employee, build_overtime(endTime=end_time))

    assert get_refusal(response) == (422, "overtime_duration")


async def test_overlapping_overtime_is_refused(employee):
    await create_request(employee, build_overtime())

    response = await post_request(employee, build_overtime(startTime="18:59", endTime="20:00"))

    assert get_refusal(response) == (409, "overtime_overlap")


async def test_medical_details_stay_out_of_lists_and_emails(session_factory, manager, employee):
    await create_request(employee, build_visit())

    [item] = await employee.list_items("/requests")
    [email] = await list_queued_emails(session_factory, manager)
    assert item.keys().isdisjoint({"payload", "clinicName", "reportDays"})
    assert email.subject == "Maya Demir's request is waiting for you"


async def test_medical_photo_is_for_the_employee_approvers_and_managers(
    company, manager, employee, lead, lead_step
):
    await save_workflow(manager, lead_step, request_type="visit")
    photo = get_json(await post_file(employee, "photo", build_photo()))
    request = await create_request(employee, build_visit(photoFileId=photo["id"]))
    photo_url = (await get_request(lead, request))["payload"]["photoUrl"]

    users = [employee, lead, manager, await company.create_employee()]
    assert [(await user.get(photo_url)).status_code for user in users] == [200, 200, 200, 403]


async def test_resignation_in_the_past_is_refused(employee):
    response = await post_request(employee, build_resignation("2027-02-28"))

    assert get_refusal(response) == (422, "resignation_date")


async def test_second_resignation_is_refused(employee):
    await create_request(employee, build_resignation())

    response = await post_request(employee, build_resignation())

    assert get_refusal(response) == (409, "already_resigning")


async def test_exit_cancels_pending_requests(session_factory, employee):
    request = await create_request(employee, build_leave())

    async with session_factory.begin() as session:
        record = await session.get_one(Employee, UUID(employee.id))
        await cancel_requests_at_exit(session, record, now=datetime.now(UTC))

    assert (await get_request(employee, request))["status"] == "cancelled"
    assert (await get_balance(employee))["pending"] == 0
