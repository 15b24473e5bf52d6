import pytest
from sqlalchemy import update

from shiftmark.shift_reviews.jobs import (
    alert_missing_clock_ins,
    close_forgotten_shifts,
    mark_missed_shifts,
)
from shiftmark.shifts.models import Shift
from tests.factories.company import get_refusal
from tests.factories.notifications import list_queued_emails
from tests.factories.shift_reviews import (
    format_today,
    list_notifications,
    post_queued_punch,
    punch_at_times,
    read_shift_fields,
)
from tests.factories.shifts import post_punch
from tests.factories.time import TODAY, parse_local


@pytest.fixture
def run_job_at(clock, run_job):
    async def move_and_run(job, time):
        clock.move_to(parse_local(f"{TODAY} {time}"))
        await run_job(job)

    return move_and_run


@pytest.fixture
async def uncovered_shift(session_factory, shift):
    async with session_factory.begin() as session:
        await session.execute(update(Shift).values(needs_cover=True))
    return shift


@pytest.mark.parametrize(("time", "expected_count"), [("09:14", 0), ("09:15", 1)])
async def test_managers_are_alerted_15_minutes_after_the_start(
    manager, shift, run_job_at, time, expected_count
):
    await run_job_at(alert_missing_clock_ins, time)

    assert len(await list_notifications(manager, "shift_not_started")) == expected_count


async def test_alert_is_mailed_once(manager, shift, run_job_at, session_factory):
    for time in ("09:15", "09:16"):
        await run_job_at(alert_missing_clock_ins, time)

    emails = await list_queued_emails(session_factory, manager)
    assert [email.subject for email in emails] == ["Maya Demir has not clocked in"]


async def test_moved_shift_is_alerted_again(manager, shift, run_job_at):
    await run_job_at(alert_missing_clock_ins, "09:15")
    await manager.update_record(f"/shifts/{shift['id']}", startTime="10:00")

    await run_job_at(alert_missing_clock_ins, "10:15")

    assert len(await list_notifications(manager, "shift_not_started")) == 2


@pytest.mark.parametrize(("time", "expected"), [("17:00", "planned"), ("17:01", "missed")])
async def test_shift_is_missed_after_its_planned_end(manager, shift, run_job_at, time, expected):
    await run_job_at(mark_missed_shifts, time)

    assert await read_shift_fields(manager, shift, "status") == (expected,)


async def test_queued_clock_in_reverses_a_missed_shift(employee, shift, run_job_at):
    await run_job_at(mark_missed_shifts, "18:00")

    await post_queued_punch(employee, shift, "in", "09:00")

    assert await read_shift_fields(employee, shift, "status", "needsReview") == ("active", True)


async def test_shift_that_needs_cover_is_never_alerted_or_missed(
    manager, uncovered_shift, run_job_at
):
    await run_job_at(alert_missing_clock_ins, "10:00")
    await run_job_at(mark_missed_shifts, "18:00")

    assert await list_notifications(manager, "shift_not_started") == []
    assert await read_shift_fields(manager, uncovered_shift, "status") == ("planned",)


async def test_shift_that_needs_cover_does_not_count_as_not_in(manager, uncovered_shift):
    home = await manager.get_record("/home")

    assert home["manager"]["attendance"]["counts"]["notIn"] == 0


async def test_shift_that_needs_cover_is_never_late(employee, uncovered_shift, clock):
    await punch_at_times(clock, employee, uncovered_shift, ("in", "11:00"))

    assert await read_shift_fields(employee, uncovered_shift, "late") == (False,)


@pytest.mark.parametrize(
    ("time", "expected"), [("20:59", (None, False)), ("21:00", (format_today("17:00"), True))]
)
async def test_open_shift_is_closed_and_flagged_four_hours_after_its_end(
    employee, shift, run_job_at, time, expected
):
    await post_punch(employee, shift, "in")

    await run_job_at(close_forgotten_shifts, time)

    assert await read_shift_fields(employee, shift, "clockOutAt", "needsReview") == expected


@pytest.mark.parametrize(("break_time", "expected_minutes"), [("12:00", 180), ("18:00", 540)])
async def test_closing_ends_an_open_break_and_never_precedes_it(
    employee, shift, clock, run_job_at, break_time, expected_minutes
):
    await punch_at_times(clock, employee, shift, ("in", "09:00"), ("breakIn", break_time))

    await run_job_at(close_forgotten_shifts, "21:00")

    fields = await read_shift_fields(employee, shift, "workedMinutes", "breakStartedAt")
    assert fields == (expected_minutes, None)


@pytest.mark.parametrize(
    ("queued_punches", "expected"),
    [
        ([("breakOut", "12:30")], ("completed", 450, True)),
        ([("breakOut", "12:30"), ("out", "16:00")], ("completed", 390, False)),
        ([("breakOut", "12:30"), ("out", "19:00")], ("completed", 570, False)),
    ],
)
async def test_queued_punches_replace_the_closing_time(
    employee, shift, clock, run_job_at, queued_punches, expected
):
    await punch_at_times(clock, employee, shift, ("in", "09:00"), ("breakIn", "12:00"))
    await run_job_at(close_forgotten_shifts, "21:00")

    for kind, time in queued_punches:
        await post_queued_punch(employee, shift, kind, time)

    fields = await read_shift_fields(employee, shift, "status", "workedMinutes", "autoClosed")
    assert fields == expected


async def test_refused_queued_punch_leaves_the_shift_closed(employee, shift, run_job_at):
    await post_punch(employee, shift, "in")
    await run_job_at(close_forgotten_shifts, "21:00")

    response = await post_queued_punch(employee, shift, "breakOut", "12:00")

    assert get_refusal(response) == (409, "no_open_break")
    assert await read_shift_fields(employee, shift, "status") == ("completed",)
