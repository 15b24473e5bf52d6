import csv
from datetime import date
from decimal import Decimal
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from shiftmark.errors import ApiError
from shiftmark.imports.parsing import parse_staff_file
from tests.factories.files import build_photo
from tests.factories.imports import HEADER, build_csv, build_row, build_xlsx, save_workbook

ROWS = [
    build_row(1, name="Jürgen Weiß", hire_date="2024-02-25", days="26"),
    build_row(2, name="Zoë O'Neil", department="Sales, North", hire_date="2025-03-04", days="20.5"),
]
TABLE = [HEADER, *ROWS]


def parse_file(content):
    return parse_staff_file(content, date_order=None, today=date(2027, 3, 1))


def list_people(content):
    return [
        (row.full_name, row.email, row.department, row.title, row.hire_date, row.annual_leave_days)
        for row in parse_file(content).rows_by_email.values()
    ]


def list_problems(rows):
    return [
        (bad_row.row_number, problem.cause, problem.column)
        for bad_row in parse_file(build_csv(rows)).bad_rows
        for problem in bad_row.problems
    ]


def replace_terms(first_terms, second_terms):
    return [HEADER, ROWS[0][:4] + first_terms, ROWS[1][:4] + second_terms]


VARIANTS = {
    "clean": build_csv(TABLE),
    "tabs in UTF-16": build_csv(TABLE, "utf-16", delimiter="\t"),
    "BOM and quotes": build_csv(TABLE, "utf-8-sig", quoting=csv.QUOTE_ALL),
    "German Excel": build_csv(
        replace_terms(["25.02.2024", "26"], ["04.03.2025", "20,5"]), "cp1252", delimiter=";"
    ),
    "title and empty rows": build_csv([["Staff list 2027"], [], HEADER, [], *ROWS, [""] * 6]),
    "reversed columns": build_csv([row[::-1] for row in TABLE]),
    "other headings": build_csv(
        [["FULL_NAME", "email", "Dept.", "Position", "Start date*", "Annual leave (days)"], *ROWS]
    ),
    "NUL padding": build_csv(TABLE).replace(b"Guard", b"Guard\0"),
    "repeated header": build_csv([HEADER, ROWS[0], HEADER, ROWS[1]]),
    "first and last name": build_csv(
        [["First name", "Surname", *HEADER[1:]], *([*row[0].split(), *row[1:]] for row in ROWS)]
    ),
    "typed cells": build_xlsx(replace_terms([date(2024, 2, 25), 26], [date(2025, 3, 4), 20.5])),
    "cover sheet": build_xlsx([["Staff list"]], TABLE),
}


@pytest.mark.parametrize("variant", VARIANTS)
def test_variant_reads_like_the_clean_file(variant):
    assert list_people(VARIANTS[variant]) == [
        ("Jürgen Weiß", "person1@example.com", "Operations", "Guard", date(2024, 2, 25), 26),
        (
            "Zoë O'Neil",
            "person2@example.com",
            "Sales, North",
            "Guard",
            date(2025, 3, 4),
            Decimal("20.5"),
        ),
    ]


@pytest.mark.parametrize(
    ("name", "encoding"),
    [("Łukasz Wójcik", "cp1250"), ("Ольга Смирнова", "cp1251"), ("Ayşe Yılmaz", "cp1254")],  # noqa: RUF001 (real names)
)
def test_name_survives_its_windows_code_page(name, encoding):
    content = build_csv([HEADER, build_row(name=name)], encoding)

    assert list_people(content)[0][0] == name


def test_apostrophes_and_quotes_in_names_do_not_hide_the_delimiter():
    names = ['Bob "Bobby" Lee', "Müller, Jürgen", "D'Arcy O'Hara"]
    rows = [build_row(index, name=name) for index, name in enumerate(names)]

    people = list_people(build_csv([["Staff list"], HEADER, *rows], delimiter="\t"))

    assert [person[0] for person in people] == names


@pytest.mark.parametrize(
    ("row", "expected_cause", "expected_column"),
    [
        (["", *build_row()[1:]], "missing", "full_name"),
        (["Ada", "ada@", *build_row()[2:]], "invalid", "email"),
        (build_row(hire_date="31/02/2024"), "invalid", "hire_date"),
        (build_row(hire_date="1890-01-01"), "invalid", "hire_date"),
        (build_row(days="20.3"), "invalid", "annual_leave_days"),
        (build_row(days="1,000"), "invalid", "annual_leave_days"),
        (build_row()[:5], "missing", "annual_leave_days"),
        ([*build_row(days="20"), "5"], "extra_cells", None),
    ],
)
def test_bad_row_has_its_number_and_cause(row, expected_cause, expected_column):
    assert list_problems([["Staff"], HEADER, [], row]) == [(4, expected_cause, expected_column)]


def test_second_use_of_an_address_is_a_bad_row():
    repeated_row = ["Ada", "PERSON0@example.com", *build_row()[2:]]

    assert list_problems([HEADER, build_row(), repeated_row]) == [(3, "duplicate_email", "email")]


def test_sheet_rows_are_numbered_from_its_top():
    content = build_xlsx([[], [], HEADER, build_row(days="many")])

    assert parse_file(content).bad_rows[0].row_number == 4


def test_salutation_beside_a_job_title_is_reported_as_ignored():
    content = build_csv([[*HEADER, "Job title"], [*build_row(), "Supervisor"]])

    assert parse_file(content).ignored_headings == ["Title"]


def test_ignored_headings_are_limited_in_number_and_length():
    content = build_xlsx([[*HEADER, *["x" * 300] * 600], build_row()])

    assert parse_file(content).ignored_headings == ["x" * 200] * (500 - len(HEADER))


def test_empty_sheet_before_the_staff_sheet_is_skipped():
    assert list_people(build_xlsx([], TABLE)) == list_people(build_csv(TABLE))


def test_table_may_start_in_any_column():
    content = build_xlsx([[None, None, *row] for row in TABLE])

    assert list_people(content) == list_people(build_csv(TABLE))


def build_sparse_workbook():
    workbook = Workbook()
    workbook.active["A1"] = workbook.active["Z100000"] = "Name"
    return save_workbook(workbook)


def build_padded_workbook():
    output = BytesIO(build_xlsx(TABLE))
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet2.xml", bytes(41 * 1024 * 1024))
    return output.getvalue()


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"", "import_no_rows"),
        (lambda: build_csv([HEADER]), "import_no_rows"),
        (build_photo, "import_unreadable"),
        (lambda: build_xlsx(TABLE)[:500], "import_unreadable"),
        (lambda: build_csv([row[:5] for row in TABLE]), "import_missing_columns"),
        (lambda: build_csv([[*HEADER, "Email"], *ROWS]), "import_duplicate_column"),
        (lambda: build_csv([HEADER, build_row()]) + b'"Ada,a\nBo,b\n', "import_malformed_csv"),
        (lambda: build_csv([HEADER, *[build_row()] * 10_001]), "import_too_many_rows"),
        (build_sparse_workbook, "import_workbook_too_large"),
        (build_padded_workbook, "import_workbook_too_large"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(build_content, expected_code):
    with pytest.raises(ApiError) as refusal:
        parse_file(build_content())

    assert refusal.value.code == expected_code
