import pytest

from tests.factories.company import get_json, get_refusal
from tests.factories.shifts import create_shift, post_punch
from tests.factories.time import TODAY, parse_local


def format_today(time):
    return f"{TODAY}T{time}+01:00"


async def post_queued_punch(employee, shift, kind, time):
    return await post_punch(employee, shift, kind, capturedAt=format_today(time), isQueued=True)


@pytest.mark.parametrize(
    ("time", "expected"),
    [
        ("07:59:59", (422, "clock_in_not_open")),
        ("08:00:00", (201, None)),
        ("17:00:00", (201, None)),
        ("17:00:01", (422, "clock_in_closed")),
    ],
)
async def test_clock_in_is_open_from_an_hour_early_to_the_planned_end(
    employee, shift, clock, time, expected
):
    clock.move_to(parse_local(f"{TODAY} {time}"))

    assert get_refusal(await post_punch(employee, shift, "in")) == expected


@pytest.mark.parametrize(("delay_seconds", "expected"), [(600, False), (601, True)])
async def test_clock_in_is_late_after_ten_minutes(employee, shift, clock, delay_seconds, expected):
    clock.shift(delay_seconds)

    assert get_json(await post_punch(employee, shift, "in"))["late"] is expected


async def test_live_punch_takes_the_time_of_the_server(employee, shift):
    response = await post_punch(employee, shift, "in", capturedAt=format_today("08:30:00"))

    result = get_json(response)
    assert (result["clockInAt"], result["recordedOffline"]) == (format_today("09:00:00"), False)


async def test_capture_time_of_a_queued_punch_decides_lateness(employee, shift, clock):
    clock.move_to(parse_local(f"{TODAY} 20:00"))

    result = get_json(await post_queued_punch(employee, shift, "in", "09:05:00"))

    assert (result["status"], result["late"]) == ("active", False)


async def test_queued_punch_is_stored_with_its_arrival_time(employee, shift):
    result = get_json(await post_queued_punch(employee, shift, "in", "08:50:00"))

    [punch] = result["punches"]
    assert (punch["at"], punch["receivedAt"], punch["recordedOffline"]) == (
        format_today("08:50:00"),
        format_today("09:00:00"),
        True,
    )


async def test_offline_flag_outlasts_later_live_punches(employee, shift):
    await post_queued_punch(employee, shift, "in", "08:50:00")

    assert get_json(await post_punch(employee, shift, "out"))["recordedOffline"] is True


@pytest.mark.parametrize(
    ("time", "expected"), [("09:05:00", (201, None)), ("09:05:01", (422, "capture_time_in_future"))]
)
async def test_capture_time_may_be_five_minutes_ahead(employee, shift, time, expected):
    assert get_refusal(await post_queued_punch(employee, shift, "in", time)) == expected


async def test_capture_time_before_the_previous_punch_is_refused(employee, shift):
    await post_punch(employee, shift, "in")

    response = await post_queued_punch(employee, shift, "out", "08:59:59")

    assert get_refusal(response) == (409, "capture_time_out_of_order")


async def test_live_punch_never_precedes_a_queued_one(employee, shift):
    await post_queued_punch(employee, shift, "in", "09:04:00")

    assert get_json(await post_punch(employee, shift, "out"))["workedMinutes"] == 0


@pytest.mark.parametrize(
    ("date", "start_time", "clock_out", "expected_minutes"),
    [
        ("2027-07-13", "18:00", "2027-07-14 07:10", 790),
        ("2027-03-27", "22:00", "2027-03-28 06:00", 7 * 60),
        ("2027-10-30", "22:00", "2027-10-31 06:00", 9 * 60),
    ],
)
async def test_overnight_work_is_elapsed_time_on_the_shift_that_started(
    company, manager, employee, clock, date, start_time, clock_out, expected_minutes
):
    shift = await create_shift(manager, employee, date=date, startTime=start_time, endTime="06:00")
    await create_shift(manager, employee, date=clock_out[:10], startTime="14:00")
    clock.move_to(parse_local(f"{date} {start_time}"))
    employee = await company.sign_in(employee.id)
    await post_punch(employee, shift, "in")
    clock.move_to(parse_local(clock_out))

    result = get_json(await post_punch(employee, shift, "out"))

    assert (result["date"], result["workedMinutes"]) == (date, expected_minutes)
