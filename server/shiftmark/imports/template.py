from io import BytesIO

from shiftmark.employees.models import Role
from shiftmark.imports.header import HEADINGS
from shiftmark.imports.parsing import MAX_ROW_COUNT
from shiftmark.imports.schemas import ImportColumn

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 24

# The examples have a sheet of their own, so that nobody imports them by accident.
HELP_AND_EXAMPLES = {
    ImportColumn.FULL_NAME: ("Required.", "Alex Morgan"),
    ImportColumn.EMAIL: ("Required. They sign in with this address.", "alex@example.com"),
    ImportColumn.DEPARTMENT: ("Optional. A new department is created for you.", "Operations"),
    ImportColumn.TITLE: ("Optional. A new title is created for you.", "Security Officer"),
    ImportColumn.HIRE_DATE: ("Required.", "25 Feb 2024"),
    ImportColumn.ANNUAL_LEAVE_DAYS: ("Required. Whole or half days a year.", "26"),
    ImportColumn.ROLE: ("Employee or manager. Empty means employee.", "employee"),
    ImportColumn.USED_LEAVE_DAYS: ("Optional. Days of annual leave taken so far this year.", "2.5"),
}


def build_staff_template() -> bytes:
    """Runs in the `SubprocessRunner`."""
    from xlsxwriter import Workbook  # type: ignore[import-untyped]  # It ships no types.

    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        heading_format = workbook.add_format(
            {"bold": True, "font_color": "#ffffff", "bg_color": "#4f46e5"}
        )
        date_format = workbook.add_format({"num_format": "d mmm yyyy", "align": "left"})

        staff_sheet = workbook.add_worksheet("Staff")
        staff_sheet.freeze_panes(1, 0)
        help_sheet = workbook.add_worksheet("Help")
        help_sheet.write_row(0, 0, ["Column", "What to enter", "Example"], heading_format)

        for index, column in enumerate(ImportColumn):
            heading = HEADINGS[column][0]
            cell_format = date_format if column is ImportColumn.HIRE_DATE else None
            staff_sheet.set_column(index, index, COLUMN_WIDTH, cell_format)
            staff_sheet.write(0, index, heading, heading_format)
            if column is ImportColumn.ROLE:
                role_list = {"validate": "list", "source": [role.value for role in Role]}
                staff_sheet.data_validation(1, index, MAX_ROW_COUNT, index, role_list)
            help_sheet.write_row(index + 1, 0, [heading, *HELP_AND_EXAMPLES[column]])
        help_sheet.autofit()
        for sheet in (staff_sheet, help_sheet):
            sheet.set_landscape()
            sheet.fit_to_pages(1, 0)
    return output.getvalue()
