"""Reads a CSV or XLSX file as tables of text. It runs in the `SubprocessRunner`."""

import csv
import re
import sys
import unicodedata
import zlib
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from io import BytesIO, StringIO
from zipfile import BadZipFile, ZipFile

from shiftmark.body_limit import BYTES_PER_MB
from shiftmark.imports.errors import MalformedCsvError, UnreadableImportError, WorkbookTooLargeError

ZIP_SIGNATURE = b"PK\x03\x04"
# What spreadsheets write. Rarer encodings would only add wrong guesses.
ENCODINGS = [
    *("utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "mac-roman"),
    *(f"cp{code_page}" for code_page in (*range(1250, 1259), 874, 932, 949)),
    *("gb18030", "big5"),
]
DELIMITERS = ",;\t|"
DIALECT_SAMPLE_LENGTH = 8192

MAX_EXPANDED_MB = 40
MAX_CELL_COUNT = 2_000_000
# A cell element that is not self-closing, and so holds a value.
CELL_REFERENCE_PATTERN = re.compile(
    rb"""[<:]c\s[^<>]{0,200}?\br=["']([A-Z]{1,3})(\d{1,9})["'][^<>]{0,200}(?<!/)>"""
)


@dataclass(frozen=True)
class TableRow:
    # As a spreadsheet numbers it, from 1.
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    sheet_name: str | None
    # Without the empty ones.
    rows: Iterator[TableRow]


def _format_cell(value: object) -> str:
    text = f"{value:.15g}" if isinstance(value, float) else str(value)
    # A zero-width space is invisible in a spreadsheet, and `split` does not count it as space.
    words = unicodedata.normalize("NFC", text).replace("\u200b", "").split()
    # Departments and titles repeat in thousands of rows.
    return sys.intern(" ".join(words))


def _number_rows(rows: Iterable[Sequence[object]]) -> Iterator[TableRow]:
    for number, values in enumerate(rows, start=1):
        # The first check spares formatting the million empty rows that some exports end with.
        if any(values) and any(cells := [_format_cell(value) for value in values]):
            yield TableRow(number, cells)


def _read_csv_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote would silently swallow the rows after it.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for record in reader:
            yield record
            row_number += 1
    except csv.Error as error:
        raise MalformedCsvError(row_number=row_number) from error


def _read_csv(content: bytes) -> Table:
    import chardet
    import clevercsv

    detection = chardet.detect(
        content, max_bytes=len(content) or 1, include_encodings=ENCODINGS, no_match_encoding=None
    )
    if detection["encoding"] is None:
        raise UnreadableImportError
    try:
        # Fixed-width exports pad their values with NUL.
        text = content.decode(detection["encoding"]).replace("\0", "")
    except UnicodeDecodeError as error:
        raise UnreadableImportError from error
    # The detector takes the apostrophes of names for a second quote character, and gives up.
    sample = text[:DIALECT_SAMPLE_LENGTH].replace("'", "")
    dialect = clevercsv.Detector().detect(sample, delimiters=DELIMITERS)
    if dialect is None or not dialect.delimiter:
        raise UnreadableImportError
    return Table(None, _number_rows(_read_csv_records(text, dialect.delimiter)))


def _parse_column_number(letters: bytes) -> int:
    number = 0
    for letter in letters:
        number = number * 26 + letter - ord("A") + 1
    return number


def _count_spanned_cells(xml: bytes) -> int:
    row_count, column_names = 0, set()
    for match in CELL_REFERENCE_PATTERN.finditer(xml):
        column_names.add(match[1])
        row_count = max(row_count, int(match[2]))
    return row_count * max(map(_parse_column_number, column_names), default=0)


def _validate_workbook(content: bytes) -> None:
    """Calamine allocates every cell up to a sheet's farthest value, however small the file is."""
    with ZipFile(BytesIO(content)) as archive:
        if "xl/workbook.xml" not in archive.namelist():
            raise UnreadableImportError
        members = archive.infolist()
        if sum(member.file_size for member in members) > MAX_EXPANDED_MB * BYTES_PER_MB or any(
            _count_spanned_cells(archive.read(member)) > MAX_CELL_COUNT for member in members
        ):
            raise WorkbookTooLargeError(limit_mb=MAX_EXPANDED_MB, limit_cells=MAX_CELL_COUNT)


def _read_workbook(content: bytes) -> Iterator[Table]:
    from python_calamine import CalamineError, CalamineWorkbook, SheetTypeEnum, SheetVisibleEnum

    try:
        _validate_workbook(content)
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        for sheet in workbook.sheets_metadata:
            if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible:
                cells = workbook.get_sheet_by_name(sheet.name, load_merged_cells=False)
                yield Table(sheet.name, _number_rows(cells.iter_rows()))
    # ZipFile raises RuntimeError for an encrypted member or an unknown compression method.
    except (BadZipFile, CalamineError, EOFError, RuntimeError, zlib.error) as error:
        raise UnreadableImportError from error


def read_tables(content: bytes) -> Iterable[Table]:
    """Returns a CSV file's one table, or one for each visible sheet of a workbook."""
    return _read_workbook(content) if content.startswith(ZIP_SIGNATURE) else [_read_csv(content)]
