from shiftmark.errors import RuleError


class UnreadableImportError(RuleError):
    code = "import_unreadable"
    template = "The content is neither delimited text nor an unencrypted XLSX workbook"


class MalformedCsvError(RuleError):
    code = "import_malformed_csv"
    template = "The CSV record at row_number={row_number} has unbalanced quotes or too long a field"


class WorkbookTooLargeError(RuleError):
    code = "import_workbook_too_large"
    template = "The workbook expands past limit_mb={limit_mb} or limit_cells={limit_cells}"


class TooManyRowsError(RuleError):
    code = "import_too_many_rows"
    template = "The table exceeds limit_rows={limit_rows}"


class NoRowsError(RuleError):
    code = "import_no_rows"
    template = "The table has no data rows"


class MissingColumnsError(RuleError):
    code = "import_missing_columns"
    template = "The header lacks columns={columns}"


class DuplicateColumnError(RuleError):
    code = "import_duplicate_column"
    template = "The header has heading={heading} more than once"


class AmbiguousDatesError(RuleError):
    code = "import_ambiguous_dates"
    template = (
        "value={value} at row_number={row_number} is day_first={day_first} or "
        "month_first={month_first}; repeat the request with dateOrder"
    )
