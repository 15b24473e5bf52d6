"""Writes tables as XLSX or CSV, in batches and in a thread, so that memory use stays flat."""

import csv
from collections.abc import Callable, Coroutine, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import Enum
from functools import lru_cache, partial
from itertools import chain
from math import ceil
from pathlib import Path
from typing import Any

from anyio import from_thread, to_thread
from babel import Locale, UnknownLocaleError
from babel.numbers import get_decimal_symbol
from rustpy_xlsxwriter import FastExcel, Format

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
CSV_DECIMAL_PLACES = 4
CSV_CACHE_SIZE = 4096
HEADING_COLOR = "#eef2ff"
# In points: three lines, and below them the filter buttons.
HEADING_HEIGHT = 60
# In characters. A wider page would be scaled to less than half its size.
MAX_PAGE_WIDTH = 280

Rows = Sequence[Sequence[Any]]


class CellFormat(Enum):
    """Excel's number format, the alignment, and the column's width in characters."""

    TEXT = ("@", "left", 32)
    SHORT_TEXT = ("@", "left", 20)
    NUMBER = ("General", "right", 11)
    DECIMAL = ("#,##0.00", "right", 11)
    # A number that does not fit its column shows as ####.
    AMOUNT = ("#,##0.00", "right", 18)
    DATE = ("yyyy-mm-dd", "center", 12)
    DATE_TIME = ("yyyy-mm-dd hh:mm", "center", 18)

    def __init__(self, number_format: str, alignment: str, width: float) -> None:
        self.number_format = number_format
        self.alignment = alignment
        self.width = width


@dataclass(frozen=True)
class Table:
    name: str
    formats_by_heading: dict[str, CellFormat]
    # Returns no rows after the last batch.
    fetch_batch: Callable[[], Coroutine[Any, Any, Rows]]


def _read_rows(table: Table) -> Iterator[Sequence[Any]]:
    """Runs in the thread, and has the event loop fetch each batch."""
    while rows := from_thread.run(table.fetch_batch):
        yield from rows


def _read_records(table: Table) -> Iterator[dict[str, Any]]:
    headings = list(table.formats_by_heading)
    rows = _read_rows(table)
    # FastExcel takes the headings from the first record, so a table without rows needs a blank one.
    first_row = next(rows, [None] * len(headings))
    for row in chain([first_row], rows):
        yield dict(zip(headings, row, strict=True))


def _build_page_setup(*, title: str, sheet_width: float) -> dict[str, object]:
    """Every printed page has the headings, the names and the title."""
    return {
        "landscape": True,
        "margins": {"left": 0.4, "right": 0.4},
        "fit_to_pages": (ceil(sheet_width / MAX_PAGE_WIDTH), 0),
        "repeat_rows": 0,
        "repeat_columns": 0,
        "print_gridlines": True,
        # &L and &R start the left and right parts. &A is the sheet's name.
        "header": f"&L{title}&R&A",
        "footer": "&RPage &P of &N",
    }


def _write_workbook(tables: Sequence[Table], output_path: Path, title: str) -> None:
    heading_format = (
        Format()
        .set_bold()
        .set_text_wrap()
        .set_align("center")
        .set_align("top")
        .set_background_color(HEADING_COLOR)
        .set_border_bottom("thin")
    )
    workbook = FastExcel(output_path, output_format="xlsx").freeze(row=1, col=1)
    for table in tables:
        cell_formats = table.formats_by_heading.values()
        widths = [cell_format.width for cell_format in cell_formats]
        workbook.sheet(
            table.name,
            _read_records(table),
            column_formats=[
                Format().set_num_format(cell_format.number_format).set_align(cell_format.alignment)
                for cell_format in cell_formats
            ],
            column_widths=widths,
            header_format=heading_format,
            row_heights={0: HEADING_HEIGHT},
            autofilter=True,
            page_setup=_build_page_setup(title=title, sheet_width=sum(widths)),
        )
    workbook.save()


async def write_xlsx(tables: Sequence[Table], output_path: Path, *, title: str) -> None:
    """A string is always written as text, never as a formula or a link."""
    await to_thread.run_sync(_write_workbook, tables, output_path, title)


def has_decimal_comma(country: str) -> bool:
    try:
        return get_decimal_symbol(Locale.parse(f"und_{country}")) == ","
    except UnknownLocaleError:
        # Babel has no locale for the main language of a few territories.
        return False


def format_csv_cell(value: object, *, decimal_comma: bool) -> object:
    match value:
        case str() if value.startswith(FORMULA_PREFIXES):
            return f"'{value}"
        case Decimal() | float():
            text = f"{value:.{CSV_DECIMAL_PLACES}f}".rstrip("0").removesuffix(".")
            return text.replace(".", ",") if decimal_comma else text
        case datetime():
            return value.isoformat(" ", "minutes")
        case _:
            return value


def _write_csv_file(table: Table, output_path: Path, decimal_comma: bool) -> None:
    # Most cells repeat a recent one: a name, a date, a time or a number of hours.
    format_cell = lru_cache(CSV_CACHE_SIZE, typed=True)(
        partial(format_csv_cell, decimal_comma=decimal_comma)
    )
    with output_path.open("w", encoding="utf-8-sig", newline="") as text:
        writer = csv.writer(text, delimiter=";" if decimal_comma else ",")
        writer.writerow(table.formats_by_heading)
        writer.writerows(map(format_cell, row) for row in _read_rows(table))


async def write_csv(table: Table, output_path: Path, *, country: str) -> None:
    """Excel needs a byte order mark, and semicolons in countries that write decimal commas."""
    await to_thread.run_sync(_write_csv_file, table, output_path, has_decimal_comma(country))
