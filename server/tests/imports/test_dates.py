from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from shiftmark.imports.dates import parse_dates
from shiftmark.imports.errors import AmbiguousDatesError
from shiftmark.imports.schemas import DateOrder

HIRE_DATES = st.dates(date(1950, 1, 1), date(2028, 12, 31))


def parse_column(*texts, order=None):
    return list(parse_dates(dict(enumerate(texts)), order=order, today=date(2027, 3, 1)).values())


def test_one_day_first_date_decides_the_column():
    assert parse_column("03/02/2027", "25/02/2027") == [date(2027, 2, 3), date(2027, 2, 25)]


def test_one_month_first_date_decides_the_column():
    assert parse_column("03/02/2027", "02/25/2027") == [date(2027, 3, 2), date(2027, 2, 25)]


def test_contradicting_dates_decide_nothing():
    with pytest.raises(AmbiguousDatesError):
        parse_column("03/02/2027", "25/02/2027", "02/25/2027")


def test_date_that_means_the_same_both_ways_needs_no_order():
    assert parse_column("02/02/2027") == [date(2027, 2, 2)]


def test_serial_number_is_a_spreadsheet_date():
    assert parse_column("45347") == [date(2024, 2, 25)]


@pytest.mark.parametrize("text", ["", "2024", "March 2024", "3 March", "2024-02", "soon", "12"])
def test_incomplete_date_is_not_guessed(text):
    assert parse_column(text) == []


@given(
    HIRE_DATES,
    st.sampled_from(["%Y-%m-%d", "%Y/%m/%d %H:%M", "%Y%m%d", "%d %B %Y", "%b %d, %Y", "%d-%b-%y"]),
)
def test_explicit_spelling_needs_no_order(hire_date, pattern):
    assert parse_column(hire_date.strftime(pattern)) == [hire_date]


@given(
    HIRE_DATES,
    st.sampled_from(
        [
            ("%d.%m.%Y", DateOrder.DAY_FIRST),
            ("%d/%m/%y", DateOrder.DAY_FIRST),
            ("%m/%d/%Y %I:%M %p", DateOrder.MONTH_FIRST),
        ]
    ),
)
def test_numeric_spelling_follows_the_chosen_order(hire_date, spelling):
    pattern, order = spelling

    assert parse_column(hire_date.strftime(pattern), order=order) == [hire_date]
