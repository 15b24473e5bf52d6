"""Reads a column of dates, whose day and month order is one decision for the whole file."""

import re
from contextlib import suppress
from datetime import date, datetime, time, timedelta

from dateutil import parser

from shiftmark.imports.errors import AmbiguousDatesError
from shiftmark.imports.schemas import DateOrder

MAX_TEXT_LENGTH = 60
YEAR_LAST_PATTERN = re.compile(r"(\d\d?)[-./ ]+(\d\d?)[-./ ]+(\d{4}|\d\d)\.?(?:,? \d\d?:.*)?")
YEAR_FIRST_PATTERN = re.compile(r"\d{4}")
# A date cell that lost its format shows the days since the spreadsheet epoch.
SERIAL_PATTERN = re.compile(r"(\d{5})(?:[.,]\d+)?")
SERIAL_EPOCH = date(1899, 12, 30)
# dateutil fills a missing part from its default, so an incomplete date differs between these two.
DEFAULTS = [datetime.combine(day, time()) for day in (date(2000, 1, 1), date(2004, 3, 3))]


class HireYearParserInfo(parser.parserinfo):
    """Reads a two-digit year as next year at the latest."""

    def __init__(self, today: date) -> None:
        super().__init__()
        self.latest_year = today.year + 1

    def convertyear(self, year: int, century_specified: bool = False) -> int:
        if century_specified or year >= 100:
            return year
        return self.latest_year - (self.latest_year - year) % 100


def _parse_explicit_date(text: str, parser_info: HireYearParserInfo) -> date | None:
    """Parses a spelling that does not depend on the order, such as `2027-02-03` or `3 Feb 27`."""
    if serial := SERIAL_PATTERN.fullmatch(text):
        return SERIAL_EPOCH + timedelta(days=int(serial[1]))
    has_month_name = any(parser_info.month(word) for word in re.findall(r"[A-Za-z]+", text))
    if len(text) > MAX_TEXT_LENGTH or not (has_month_name or YEAR_FIRST_PATTERN.match(text)):
        return None
    try:
        first, second = (
            parser.parse(text, parser_info, default=default, ignoretz=True) for default in DEFAULTS
        )
    except (ValueError, OverflowError):
        return None
    return first.date() if first.date() == second.date() else None


def _list_readings(text: str, parser_info: HireYearParserInfo) -> dict[DateOrder, date]:
    """Returns what `text` means in each order in which it is a date."""
    match = YEAR_LAST_PATTERN.fullmatch(text)
    if match is None:
        explicit_date = _parse_explicit_date(text, parser_info)
        return dict.fromkeys(DateOrder, explicit_date) if explicit_date else {}
    first, second, year = int(match[1]), int(match[2]), parser_info.convertyear(int(match[3]))
    readings = {}
    with suppress(ValueError):
        readings[DateOrder.DAY_FIRST] = date(year, second, first)
    with suppress(ValueError):
        readings[DateOrder.MONTH_FIRST] = date(year, first, second)
    return readings


def parse_dates(
    texts_by_row_number: dict[int, str], *, order: DateOrder | None, today: date
) -> dict[int, date]:
    """Omits what is no date. Without `order`, the dates that read only one way have to agree."""
    parser_info = HireYearParserInfo(today)
    readings_by_text = {
        text: _list_readings(text, parser_info) for text in set(texts_by_row_number.values())
    }
    evident_orders = {
        next(iter(readings)) for readings in readings_by_text.values() if len(readings) == 1
    }
    if order is None and len(evident_orders) == 1:
        (order,) = evident_orders

    dates = {}
    for row_number, text in texts_by_row_number.items():
        readings = readings_by_text[text]
        candidates = set(readings.values())
        if len(candidates) == 1:
            (dates[row_number],) = candidates
        elif candidates and order:
            dates[row_number] = readings[order]
        elif candidates:
            raise AmbiguousDatesError(
                row_number=row_number,
                value=text[:MAX_TEXT_LENGTH],
                day_first=readings[DateOrder.DAY_FIRST].isoformat(),
                month_first=readings[DateOrder.MONTH_FIRST].isoformat(),
            )
    return dates
