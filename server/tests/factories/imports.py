import csv
from io import BytesIO, StringIO

from openpyxl import Workbook

HEADER = ["Name", "E-mail", "Department", "Title", "Hire date", "Annual leave days"]


def build_row(index=0, *, name=None, department="Operations", hire_date="2024-02-25", days="26"):
    name = name or f"Person {index}"
    return [name, f"person{index}@example.com", department, "Guard", hire_date, days]


def build_csv(rows, encoding="utf-8", **dialect):
    output = StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode(encoding)


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(*sheets):
    """Each sheet is a list of rows."""
    workbook = Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    return save_workbook(workbook)
