from datetime import timedelta
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from shiftmark.patrols.rules import Window, list_windows, merge_visits
from shiftmark.patrols.schemas import CheckpointVisit, PatrolSchedule
from tests.factories.time import NOW, TIME_ZONE, parse_local

visit_lists = st.lists(
    st.builds(
        CheckpointVisit,
        checkpoint_index=st.integers(0, 3),
        at=st.integers(0, 5).map(lambda minutes: NOW + timedelta(minutes=minutes)),
        lat=st.none(),
        lng=st.none(),
        skip_reason=st.sampled_from([None, "Door locked"]),
    ),
    max_size=6,
)


def list_daily_windows(start_times, after, until):
    schedule = PatrolSchedule(weekdays=range(1, 8), start_times=start_times, window_minutes=60)
    return list_windows(
        schedule, ZoneInfo(TIME_ZONE), after=parse_local(after), until=parse_local(until)
    )


@given(visit_lists, visit_lists)
def test_merge_ignores_the_order_and_repetition_of_copies(first, second):
    replayed = merge_visits([*merge_visits([*merge_visits(second), *first]), *second])

    assert replayed == merge_visits([*first, *second])


def test_start_time_holds_across_daylight_saving():
    windows = list_daily_windows(["09:00"], "2027-03-27 00:00", "2027-03-29 00:00")

    assert [window.starts_at.hour for window in windows] == [8, 7]


def test_window_closes_when_the_next_one_opens():
    windows = list_daily_windows(["00:10", "23:40"], "2027-03-01 12:00", "2027-03-02 00:00")

    assert windows == [Window(parse_local("2027-03-01 23:40"), parse_local("2027-03-02 00:10"))]


def test_window_that_opened_yesterday_is_still_listed():
    windows = list_daily_windows(["23:30"], "2027-03-02 00:15", "2027-03-02 12:00")

    assert windows == [Window(parse_local("2027-03-01 23:30"), parse_local("2027-03-02 00:30"))]
