"""Turns a staff file into valid people and bad rows. It runs in the `SubprocessRunner`."""

import re
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import lru_cache
from itertools import islice
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field, ValidationError

from shiftmark.employees.models import Role
from shiftmark.employees.schemas import AnnualLeaveDays
from shiftmark.imports.dates import parse_dates
from shiftmark.imports.errors import NoRowsError, TooManyRowsError
from shiftmark.imports.header import Header, find_header, normalize_keyword
from shiftmark.imports.schemas import (
    DateOrder,
    ImportBadRow,
    ImportColumn,
    ImportNewPerson,
    ImportProblem,
    ImportProblemCause,
)
from shiftmark.imports.tables import TableRow, read_tables
from shiftmark.schemas import Email, LocalDate, Name

MAX_ROW_COUNT = 10_000
MAX_QUOTED_LENGTH = 60
# Three decimals are refused, because `1,000` can mean one day or a thousand.
DAY_COUNT_PATTERN = re.compile(r"(\d{0,3}[.,]\d\d?|\d{1,3})(?: ?days?)?", re.IGNORECASE)


# The caches in this module let thousands of rows share one object for a repeated value.
@lru_cache
def _parse_day_count(text: str) -> Decimal:
    match = DAY_COUNT_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError(f"text={text!r} is not a number of days")
    return Decimal(match[1].replace(",", "."))


TypedDayCount = Annotated[AnnualLeaveDays, BeforeValidator(_parse_day_count)]


class StaffRow(BaseModel):
    """A valid row, by the rules of a hire. The fields are named like `ImportColumn`'s values."""

    row_number: int
    full_name: Name
    email: Email
    department: Name | None = None
    title: Name | None = None
    hire_date: Annotated[LocalDate, Field(strict=True)]
    annual_leave_days: TypedDayCount
    role: Annotated[Role, BeforeValidator(normalize_keyword)] = Role.EMPLOYEE
    used_leave_days: TypedDayCount = Decimal(0)


@dataclass
class StaffSheet:
    sheet_name: str | None
    ignored_headings: list[str]
    rows_by_email: dict[str, ImportNewPerson] = field(default_factory=dict)
    bad_rows: list[ImportBadRow] = field(default_factory=list)


@lru_cache
def _build_field_problem(column: ImportColumn, text: str) -> ImportProblem:
    cause = ImportProblemCause.INVALID if text else ImportProblemCause.MISSING
    return ImportProblem(cause=cause, column=column, value=text[:MAX_QUOTED_LENGTH])


def _validate_row(
    row: TableRow, header: Header, hire_date: date | None, earlier_rows: dict[str, ImportNewPerson]
) -> ImportNewPerson | list[ImportProblem]:
    # An unquoted delimiter moves every later value into the wrong column.
    if any(row.cells[len(header.cells) :]):
        return [ImportProblem(cause=ImportProblemCause.EXTRA_CELLS)]
    values = header.read_values(row)
    try:
        staff_row = StaffRow.model_validate(
            {**values, "row_number": row.number, ImportColumn.HIRE_DATE: hire_date}
        )
    except ValidationError as error:
        columns = [ImportColumn(str(detail["loc"][0])) for detail in error.errors()]
        return [_build_field_problem(column, values.get(column, "")) for column in columns]
    if earlier_row := earlier_rows.get(staff_row.email):
        problem = ImportProblem(
            cause=ImportProblemCause.DUPLICATE_EMAIL,
            column=ImportColumn.EMAIL,
            value=staff_row.email,
            first_row_number=earlier_row.row_number,
        )
        return [problem]
    return ImportNewPerson(**staff_row.model_dump())


def parse_staff_file(content: bytes, *, date_order: DateOrder | None, today: date) -> StaffSheet:
    if not content.strip():
        raise NoRowsError
    table, header = find_header(read_tables(content))
    # Printed and concatenated lists repeat their header.
    rows = list(islice((row for row in table.rows if row.cells != header.cells), MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise TooManyRowsError(limit_rows=MAX_ROW_COUNT)
    if not rows:
        raise NoRowsError

    date_texts = {
        row.number: header.read_values(row).get(ImportColumn.HIRE_DATE, "") for row in rows
    }
    hire_dates = parse_dates(date_texts, order=date_order, today=today)

    sheet = StaffSheet(table.sheet_name, header.list_ignored_headings())
    for row in rows:
        result = _validate_row(row, header, hire_dates.get(row.number), sheet.rows_by_email)
        if isinstance(result, ImportNewPerson):
            sheet.rows_by_email[result.email] = result
        else:
            full_name = header.read_values(row).get(ImportColumn.FULL_NAME, "")[:MAX_QUOTED_LENGTH]
            sheet.bad_rows.append(
                ImportBadRow(row_number=row.number, full_name=full_name, problems=result)
            )
    return sheet
