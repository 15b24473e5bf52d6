from datetime import date, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from shiftmark.shifts.errors import ShiftDurationError
from shiftmark.shifts.rules import compute_planned_period

BERLIN = ZoneInfo("Europe/Berlin")
# The days on which Berlin's clocks change, each with the day before.
TRANSITION_DATES = [date(2027, 3, 27), date(2027, 3, 28), date(2027, 10, 30), date(2027, 10, 31)]
# Without 02:00 to 02:59, which the spring transition skips.
existing_times = st.builds(
    time, st.integers(0, 23).filter(lambda hour: hour != 2), st.integers(0, 59)
)


@pytest.mark.parametrize(
    ("start_date", "start_time", "end_time", "expected_hours"),
    [
        (date(2027, 3, 1), time(22), time(6), 8),
        (date(2027, 3, 1), time(9), time(9), 24),
        (date(2027, 3, 27), time(22), time(6), 7),
        (date(2027, 10, 30), time(22), time(6), 9),
    ],
)
def test_duration_is_elapsed_time(start_date, start_time, end_time, expected_hours):
    start, end = compute_planned_period(start_date, start_time, end_time, BERLIN)

    assert end - start == timedelta(hours=expected_hours)


@pytest.mark.parametrize(
    ("start_date", "expected_utc_hour"), [(date(2027, 3, 22), 8), (date(2027, 3, 29), 7)]
)
def test_start_follows_daylight_saving(start_date, expected_utc_hour):
    start, _ = compute_planned_period(start_date, time(9), time(17), BERLIN)

    assert start.time() == time(expected_utc_hour)


@pytest.mark.parametrize(
    ("start_date", "start_time", "end_time"),
    [(date(2027, 10, 30), time(9), time(9)), (date(2027, 3, 28), time(2), time(3))],
    ids=["25 hours", "0 hours"],
)
def test_duration_out_of_range_is_refused(start_date, start_time, end_time):
    with pytest.raises(ShiftDurationError):
        compute_planned_period(start_date, start_time, end_time, BERLIN)


@given(st.sampled_from(TRANSITION_DATES), existing_times, existing_times)
def test_period_keeps_the_typed_wall_clock_times(start_date, start_time, end_time):
    # Leaves room for the repeated hour within the 24-hour limit.
    assume(not 0 <= start_time.hour - end_time.hour <= 1 or end_time > start_time)

    start, end = compute_planned_period(start_date, start_time, end_time, BERLIN)

    local_start, local_end = start.astimezone(BERLIN), end.astimezone(BERLIN)
    assert (local_start.date(), local_start.time()) == (start_date, start_time)
    assert local_end.time() == end_time
    assert timedelta() < end - start <= timedelta(hours=24)
