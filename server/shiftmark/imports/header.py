"""Finds the header row of a staff table, and the columns that its headings mean."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice

from shiftmark.imports.errors import DuplicateColumnError, MissingColumnsError
from shiftmark.imports.schemas import ImportColumn
from shiftmark.imports.tables import Table, TableRow
from shiftmark.text import fold_text

MAX_TITLE_ROW_COUNT = 30
MAX_COLUMN_COUNT = 500
MAX_HEADING_LENGTH = 200

# The template uses the first heading. If a sheet has several of a column's, the earliest wins.
HEADINGS = {
    ImportColumn.FULL_NAME: ["Full name", "Employee name", "Staff name", "Name", "Employee"],
    ImportColumn.EMAIL: ["Work e-mail", "Work e-mail address", "E-mail", "E-mail address", "Mail"],
    ImportColumn.DEPARTMENT: ["Department", "Department name", "Dept", "Team"],
    ImportColumn.TITLE: ["Job title", "Position", "Designation", "Job", "Title"],
    ImportColumn.HIRE_DATE: [
        "Hire date", "Date of hire", "Date hired", "Hired", "Hired on", "Start date",
        "Joining date", "Date of joining", "Date joined", "Entry date",
    ],
    ImportColumn.ANNUAL_LEAVE_DAYS: [
        "Annual leave days", "Annual leave", "Leave days", "Leave entitlement", "Leave allowance",
        "Holiday entitlement", "Holiday allowance", "Holiday days", "Vacation days",
    ],
    ImportColumn.ROLE: ["Role"],
    ImportColumn.USED_LEAVE_DAYS: [
        "Leave already used", "Leave used", "Leave days used", "Used leave", "Used leave days",
        "Leave taken", "Days used", "Days taken",
    ],
}  # fmt: skip
FIRST_NAME_HEADINGS = ["First name", "Given name", "Forename"]
LAST_NAME_HEADINGS = ["Last name", "Family name", "Surname"]
REQUIRED_COLUMNS = [
    ImportColumn.FULL_NAME,
    ImportColumn.EMAIL,
    ImportColumn.HIRE_DATE,
    ImportColumn.ANNUAL_LEAVE_DAYS,
]


@dataclass(frozen=True)
class Header:
    cells: list[str]
    # A full name can span two cells.
    indexes_by_column: dict[ImportColumn, list[int]]

    def list_missing_columns(self) -> list[str]:
        return [column.value for column in REQUIRED_COLUMNS if column not in self.indexes_by_column]

    def list_ignored_headings(self) -> list[str]:
        used_indexes = {index for indexes in self.indexes_by_column.values() for index in indexes}
        return [
            cell[:MAX_HEADING_LENGTH]
            for index, cell in enumerate(self.cells[:MAX_COLUMN_COUNT])
            if cell and index not in used_indexes
        ]

    def read_values(self, row: TableRow) -> dict[ImportColumn, str]:
        """Omits the columns that are empty in this row."""
        values = {
            column: " ".join(row.cells[index] for index in indexes if index < len(row.cells))
            for column, indexes in self.indexes_by_column.items()
        }
        return {column: value.strip() for column, value in values.items() if value.strip()}


def normalize_keyword(text: str) -> str:
    """Ignores case, punctuation and a note in brackets, as in `Hire_Date (DD/MM/YYYY)*`."""
    return re.sub(r"\([^()]*\)|\[[^\[\]]*\]|[^a-z0-9]", "", fold_text(text))


def _find_indexes(keys: list[str], headings: list[str]) -> list[int]:
    """Returns the index of the first of `headings` that occurs, as a list of at most one."""
    for heading in headings:
        key = normalize_keyword(heading)
        if keys.count(key) > 1:
            raise DuplicateColumnError(heading=heading)
        if key in keys:
            return [keys.index(key)]
    return []


def _parse_header(row: TableRow) -> Header:
    keys = [normalize_keyword(cell) for cell in row.cells[:MAX_COLUMN_COUNT]]
    indexes = {column: _find_indexes(keys, headings) for column, headings in HEADINGS.items()}
    first_name = _find_indexes(keys, FIRST_NAME_HEADINGS)
    last_name = _find_indexes(keys, LAST_NAME_HEADINGS)
    # Beside a first or last name, a plain "Name" is the other half.
    plain_name = _find_indexes(keys, ["Name"])
    name_parts = (first_name or plain_name) + (last_name or plain_name)
    if len(set(name_parts)) == 2:
        indexes[ImportColumn.FULL_NAME] = name_parts
    return Header(row.cells, {column: found for column, found in indexes.items() if found})


def find_header(tables: Iterable[Table]) -> tuple[Table, Header]:
    """Returns the first table that has every required column, with its rows after the header."""
    missing_columns = [column.value for column in REQUIRED_COLUMNS]
    for table in tables:
        for row in islice(table.rows, MAX_TITLE_ROW_COUNT + 1):
            header = _parse_header(row)
            if not header.list_missing_columns():
                return table, header
            missing_columns = min(missing_columns, header.list_missing_columns(), key=len)
    raise MissingColumnsError(columns=missing_columns)
