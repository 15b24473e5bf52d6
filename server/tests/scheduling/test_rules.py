from datetime import date, time, timedelta
from itertools import pairwise
from uuid import uuid4
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from shiftmark.leave.rules import list_dates
from shiftmark.scheduling.rules import Availability, ShiftDraft, check_drafts, list_pattern_dates
from shiftmark.scheduling.schemas import RotationPattern

# Each zone changes its clocks twice between March and November, never from 04:00 to 21:59.
time_zones = st.sampled_from(["Europe/Berlin", "America/New_York", "Australia/Lord_Howe"]).map(
    ZoneInfo
)
daytimes = st.builds(time, st.integers(4, 21), st.sampled_from([0, 15, 30]))
all_times = st.builds(time, st.integers(0, 23), st.sampled_from([0, 30]))


def check_daily_shifts(start_time, end_time, time_zone):
    employee_id = uuid4()
    drafts = [
        ShiftDraft(employee_id, employee_id, employee_id, day, start_time, end_time)
        for day in list_dates(date(2027, 3, 1), 260)
    ]
    employees = {employee_id: Availability("Maya Demir", True, date(2026, 1, 1), None)}
    return check_drafts(drafts, employees=employees, archived_point_ids=set(), time_zone=time_zone)


@given(daytimes, daytimes, time_zones)
def test_repeated_shifts_keep_their_wall_clock_times(start_time, end_time, time_zone):
    batch = check_daily_shifts(start_time, end_time, time_zone)

    assert {
        (start.astimezone(time_zone).time(), end.astimezone(time_zone).time())
        for _, start, end in batch.shifts
    } == {(start_time, end_time)}


@given(all_times, all_times, time_zones)
def test_accepted_shifts_never_overlap(start_time, end_time, time_zone):
    batch = check_daily_shifts(start_time, end_time, time_zone)

    assert all(
        first.planned_end <= second.planned_start for first, second in pairwise(batch.shifts)
    )


def test_shift_that_a_clock_change_makes_25_hours_long_is_a_conflict():
    batch = check_daily_shifts(time(9), time(9), ZoneInfo("Europe/Berlin"))

    assert [(conflict.date, conflict.reason) for conflict in batch.conflicts] == [
        (date(2027, 10, 30), "clock_change")
    ]


@given(st.integers(1, 31), st.integers(1, 31), st.integers(1, 5))
def test_rotation_has_days_on_in_each_cycle(days_on, days_off, cycle_count):
    pattern = RotationPattern(type="rotation", daysOn=days_on, daysOff=days_off)
    first_date = date(2027, 3, 1)
    last_date = first_date + timedelta(days=(days_on + days_off) * cycle_count - 1)

    assert len(list_pattern_dates(pattern, first_date, last_date)) == days_on * cycle_count
