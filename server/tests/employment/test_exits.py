from datetime import UTC, date, datetime
from uuid import UUID

import pytest

from shiftmark.auth.sessions import authenticate_token
from shiftmark.employment.service import cancel_scheduled_exit, schedule_exit
from tests.factories.auth import verify_email
from tests.factories.company import get_json, get_refusal
from tests.factories.employment import (
    get_employee_field,
    list_entries,
    list_history,
    post_cancellation,
    post_exit,
    post_transfer,
)
from tests.factories.requests import (
    build_advance,
    build_leave,
    build_resignation,
    create_approved_request,
    create_request,
    get_request,
)
from tests.factories.shifts import create_point, create_shift, post_punch
from tests.factories.time import TODAY, parse_local

ALLOWED = (200, None)
EXITED = (403, "employee_exited")


async def get_access(user):
    return get_refusal(await user.get("/auth/account"))


@pytest.fixture
def call_as_manager(session_factory, settings, manager, employee):
    async def call_service(service_function, **arguments):
        async with session_factory.begin() as session:
            actor = await authenticate_token(
                session, token=manager.token, settings=settings, now=datetime.now(UTC)
            )
            await service_function(session, actor=actor, employee_id=UUID(employee.id), **arguments)

    return call_service


@pytest.fixture
async def last_night_shift(manager, employee, clock):
    """Active, from 22:00 on the employee's last day, 2 March, to 06:00."""
    shift = await create_shift(
        manager, employee, date="2027-03-02", startTime="22:00", endTime="06:00"
    )
    await post_exit(manager, employee, "2027-03-02")
    clock.move_to(parse_local("2027-03-02 22:00"))
    return get_json(await post_punch(employee, shift, "in"))


async def test_exit_dated_today_ends_access_at_once(manager, employee):
    await post_exit(manager, employee)

    assert await get_access(employee) == EXITED
    assert await get_employee_field(manager, employee, "status") == "exited"


@pytest.mark.parametrize(
    ("local_time", "expected"), [("2027-06-30 23:59", ALLOWED), ("2027-07-01 00:00", EXITED)]
)
async def test_scheduled_exit_ends_access_without_the_job(
    company, manager, employee, clock, local_time, expected
):
    await post_exit(manager, employee, "2027-06-30")
    clock.move_to(parse_local("2027-06-01 09:00"))
    employee = await company.sign_in(employee.id)

    clock.move_to(parse_local(local_time))

    assert await get_access(employee) == expected


async def test_scheduled_exit_refuses_sign_in_without_the_job(
    client, mailbox, manager, employee, clock
):
    await post_exit(manager, employee, "2027-03-02")
    clock.move_to(parse_local("2027-03-03 00:00"))

    assert get_refusal(await verify_email(client, mailbox, employee.email, "manager")) == EXITED


@pytest.mark.parametrize(
    ("local_time", "expected"), [("2027-03-02 23:59", "active"), ("2027-03-03 00:00", "exited")]
)
async def test_job_applies_an_exit_after_its_day_ends(
    manager, employee, run_job_at, local_time, expected
):
    await post_exit(manager, employee, "2027-03-02")

    await run_job_at(local_time)

    assert await get_employee_field(manager, employee, "status") == expected


async def test_scheduled_exit_waits_for_the_clock_out(employee, last_night_shift, run_job_at):
    await run_job_at("2027-03-03 06:00")

    assert (await post_punch(employee, last_night_shift, "out")).is_success
    assert await get_access(employee) == EXITED


async def test_forgotten_clock_out_does_not_keep_access(employee, last_night_shift, clock):
    clock.move_to(parse_local("2027-03-03 10:00"))

    assert await get_access(employee) == EXITED


async def test_exit_removes_only_the_shifts_that_will_not_be_worked(manager, employee):
    point = await create_point(manager)
    for day in ["2027-02-26", TODAY, "2027-03-02"]:
        await create_shift(manager, employee, date=day, pointId=point["id"])

    await post_exit(manager, employee)

    assert [shift["date"] for shift in await manager.list_items("/shifts")] == ["2027-02-26"]


async def test_exit_keeps_a_shift_under_way_that_has_no_clock_in(manager, employee):
    shift = await create_shift(manager, employee, startTime="06:00")

    await post_exit(manager, employee)

    assert [item["id"] for item in await manager.list_items("/shifts")] == [shift["id"]]


async def test_exit_cancels_the_pending_transfer(manager, employee, cleaning):
    await post_transfer(manager, employee, cleaning, "2027-04-01")

    await post_exit(manager, employee)

    assert [kind for kind, _, _ in await list_history(manager, employee)] == ["hire", "exit"]


async def test_request_that_an_exit_cancels_no_longer_counts_as_unread(manager, employee):
    await create_request(employee, build_advance())

    await post_exit(manager, employee)

    assert (await manager.get_record("/home"))["unreadNotificationCount"] == 0


async def test_exit_cancels_pending_requests(manager, employee):
    request = await create_request(employee, build_advance())

    await post_exit(manager, employee)

    assert (await get_request(manager, request))["status"] == "cancelled"


async def test_exit_shortens_the_leave_that_spans_it(manager, employee, run_job_at):
    leave = build_leave("2027-03-02", "2027-03-05")
    request = await create_approved_request(manager, employee, leave)
    await post_exit(manager, employee, "2027-03-03")

    await run_job_at("2027-03-04 09:00")

    stored = await get_request(manager, request)
    assert (stored["status"], stored["endDate"], stored["leaveDays"]) == (
        "approved",
        "2027-03-03",
        2,
    )


async def test_exit_cancels_leave_with_no_working_day_before_it(manager, employee, run_job_at):
    saturday_to_tuesday = build_leave("2027-03-06", "2027-03-09")
    request = await create_approved_request(manager, employee, saturday_to_tuesday)
    await post_exit(manager, employee, "2027-03-07")

    await run_job_at("2027-03-08 09:00")

    assert (await get_request(manager, request))["status"] == "cancelled"


async def test_cancelled_exit_keeps_access_and_shifts(manager, employee, run_job_at):
    await create_shift(manager, employee, date="2027-03-10")
    await post_cancellation(manager, get_json(await post_exit(manager, employee, "2027-03-02")))

    await run_job_at("2027-03-03 09:00")

    assert len(await employee.list_items("/shifts")) == 1


async def test_last_manager_cannot_exit(manager):
    assert get_refusal(await post_exit(manager, manager, "2027-06-30")) == (409, "last_manager")


async def test_manager_with_a_scheduled_exit_is_no_successor(company, manager):
    await post_exit(manager, await company.create_employee(role="manager"), "2027-06-30")

    assert get_refusal(await post_exit(manager, manager)) == (409, "last_manager")


async def test_exit_scheduled_for_today_leaves_the_rest_of_the_day(employee, call_as_manager):
    await call_as_manager(
        schedule_exit, exit_date=date(2027, 3, 1), reason="Resigned", now=datetime.now(UTC)
    )

    assert await get_employee_field(employee, employee, "exitDate") == TODAY


@pytest.mark.parametrize(
    ("exit_date", "expected"), [(date(2027, 3, 31), None), (date(2027, 4, 30), "2027-03-31")]
)
async def test_only_the_exit_with_the_given_date_is_cancelled(
    manager, employee, call_as_manager, exit_date, expected
):
    await post_exit(manager, employee, "2027-03-31")

    await call_as_manager(cancel_scheduled_exit, exit_date=exit_date)

    assert await get_employee_field(manager, employee, "exitDate") == expected


async def test_exit_names_the_resignation_that_scheduled_it(manager, employee):
    request = await create_approved_request(manager, employee, build_resignation())

    entries = await list_entries(manager, employee)

    assert [entry["requestId"] for entry in entries] == [request["id"], None]


async def test_exit_from_a_resignation_cannot_be_cancelled_alone(manager, employee):
    request = await create_approved_request(manager, employee, build_resignation())

    response = await post_cancellation(manager, request)

    assert get_refusal(response) == (409, "exit_from_resignation")
