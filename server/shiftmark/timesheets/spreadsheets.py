"""Writes tables as XLSX or CSV, in batches and in a thread, so that memory use stays flat."""

import csv
from asyncio import to_thread
from collections.abc import AsyncIterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import Enum
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from babel import Locale, UnknownLocaleError
from babel.numbers import get_decimal_symbol
from xlsxwriter import Workbook  # type: ignore[import-untyped]  # It ships no types.
from xlsxwriter.worksheet import Worksheet  # type: ignore[import-untyped]  # As above.

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
CSV_DECIMAL_PLACES = 4

Rows = Sequence[Sequence[Any]]


class CellFormat(Enum):
    """Excel's number format, and the column's width in characters."""

    TEXT = ("@", 28)
    SHORT_TEXT = ("@", 14)
    NUMBER = ("General", 12)
    DECIMAL = ("#,##0.00", 12)
    DATE = ("yyyy-mm-dd", 12)
    DATE_TIME = ("yyyy-mm-dd hh:mm", 17)


@dataclass(frozen=True)
class Table:
    name: str
    formats_by_heading: dict[str, CellFormat]
    batches: AsyncIterable[Rows]


def _write_sheet_rows(sheet: Worksheet, rows: Rows, first_index: int) -> None:
    for row_index, row in enumerate(rows, first_index):
        for column_index, value in enumerate(row):
            # write() would turn some strings into formulas or links.
            if isinstance(value, str):
                sheet.write_string(row_index, column_index, value)
            else:
                sheet.write(row_index, column_index, value)


async def _add_sheet(workbook: Workbook, table: Table) -> None:
    sheet = workbook.add_worksheet(table.name)
    for index, cell_format in enumerate(table.formats_by_heading.values()):
        number_format, width = cell_format.value
        sheet.set_column(index, index, width, workbook.add_format({"num_format": number_format}))
    heading_format = workbook.add_format(
        {"bold": True, "bottom": 1, "text_wrap": True, "valign": "top"}
    )
    sheet.write_row(0, 0, table.formats_by_heading, heading_format)
    sheet.freeze_panes(1, 1)
    row_count = 1
    async for rows in table.batches:
        await to_thread(_write_sheet_rows, sheet, rows, row_count)
        row_count += len(rows)
    sheet.autofilter(0, 0, row_count - 1, len(table.formats_by_heading) - 1)


async def write_xlsx(tables: Sequence[Table], output_path: Path) -> None:
    # XlsxWriter buffers rows in files, and removes them only when it succeeds.
    with TemporaryDirectory() as buffer_directory:
        workbook = Workbook(output_path, {"constant_memory": True, "tmpdir": buffer_directory})
        for table in tables:
            await _add_sheet(workbook, table)
        await to_thread(workbook.close)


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
        case Decimal():
            text = f"{round(value, CSV_DECIMAL_PLACES).normalize():f}"
            return text.replace(".", ",") if decimal_comma else text
        case datetime():
            return value.isoformat(" ", "minutes")
        case _:
            return value


async def write_csv(table: Table, output_path: Path, *, country: str) -> None:
    """Excel needs a byte order mark, and semicolons in countries that write decimal commas."""
    decimal_comma = has_decimal_comma(country)
    with await to_thread(output_path.open, "w", encoding="utf-8-sig", newline="") as text:
        writer = csv.writer(text, delimiter=";" if decimal_comma else ",")
        writer.writerow(table.formats_by_heading)
        async for rows in table.batches:
            await to_thread(
                writer.writerows,
                (
                    [format_csv_cell(value, decimal_comma=decimal_comma) for value in row]
                    for row in rows
                ),
            )
