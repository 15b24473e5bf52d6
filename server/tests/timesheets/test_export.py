from codecs import BOM_UTF8
from datetime import datetime

from shiftmark.companies.regions import get_country_names
from shiftmark.timesheets.spreadsheets import has_decimal_comma
from tests.factories.company import CompanyFactory
from tests.factories.requests import build_advance, create_request, post_approval
from tests.factories.time import parse_local
from tests.factories.timesheets import (
    download_csv,
    download_workbook,
    pick_fields,
    read_csv,
    read_sheet,
    record_shift,
)

NIGHT = {"startTime": "22:00", "endTime": "06:00"}
FORMULAS = ["+1+1", "-1+1", "=1+1", "@SUM(A1)", "{=1+1}"]


async def test_night_shift_of_the_last_day_counts_only_in_its_month(clock, company, employee):
    clock.move_to(parse_local("2027-05-31 12:00"))
    manager = await company.sign_in(company.manager.id)
    punch_times = {"in": "22:00", "out": "2027-06-01 06:00"}
    await record_shift(
        clock, manager, await company.sign_in(employee.id), "2027-05-31", punch_times, **NIGHT
    )

    _, may = await read_sheet(manager, "Summary", "2027-05")
    _, june = await read_sheet(manager, "Summary", "2027-06")

    assert (may["Worked hours"], june["Worked hours"]) == (8, 0)


async def test_hours_are_numeric_cells_that_add_up(clock, manager, employee):
    for day in range(5, 9):
        await record_shift(
            clock, manager, employee, f"2027-04-0{day}", {"in": "09:00", "out": "16:30"}
        )

    rows = await read_sheet(manager, "Shifts")

    assert sum(row["Worked hours"] for row in rows) == 30


async def test_times_are_local_and_hours_elapsed_across_daylight_saving(clock, manager, employee):
    punch_times = {"in": "22:00", "out": "2027-03-28 06:00"}
    await record_shift(clock, manager, employee, "2027-03-27", punch_times, **NIGHT)

    [row] = await read_sheet(manager, "Shifts", "2027-03")

    assert pick_fields(row, "Clock-in", "Clock-out", "Worked hours") == (
        datetime.fromisoformat("2027-03-27 22:00"),
        datetime.fromisoformat("2027-03-28 06:00"),
        7,
    )


async def test_advance_counts_in_the_month_of_its_approval(clock, manager, employee):
    request = await create_request(employee, build_advance())
    clock.move_to(parse_local("2027-04-01 00:30"))
    await post_approval(manager, request)

    _, march = await read_sheet(manager, "Summary", "2027-03")
    _, april = await read_sheet(manager, "Summary", "2027-04")

    assert (march.get("Advances EUR"), april["Advances EUR"]) == (None, 250.5)


async def test_formulas_stay_text_in_xlsx(company, manager):
    for formula in FORMULAS:
        await company.create_employee(fullName=formula)

    names = (await download_workbook(manager))["Summary"]["A"]

    assert [cell.value for cell in names if cell.value in FORMULAS] == FORMULAS
    assert {cell.data_type for cell in names} == {"s"}


async def test_printed_pages_repeat_the_headings_and_names_under_the_month(manager):
    sheet = (await download_workbook(manager))["Summary"]

    assert (sheet.print_title_rows, sheet.print_title_cols, sheet.oddHeader.left.text) == (
        "$1:$1",
        "$A:$A",
        "Payroll, April 2027",
    )


async def test_month_without_shifts_still_has_headings(manager):
    [headings] = (await download_workbook(manager))["Shifts"].values

    assert headings[:4] == ("Employee", "E-mail", "Department", "Date")


async def test_formulas_stay_text_in_csv(company, manager):
    for formula in FORMULAS:
        await company.create_employee(fullName=formula)

    names = [row["Employee"] for row in await read_csv(manager, "summary")]

    assert names == ["'+1+1", "'-1+1", "'=1+1", "'@SUM(A1)", "Daniel Okafor", "{=1+1}"]


async def test_csv_is_utf_8_with_a_byte_order_mark_and_quotes(company, manager):
    await company.create_employee(fullName='Öztürk; "Emre"')

    content = await download_csv(manager, "summary")

    assert content.startswith(BOM_UTF8 + b"Employee;E-mail;")
    assert '\r\n"Öztürk; ""Emre""";'.encode() in content


async def test_csv_has_commas_and_decimal_points_where_the_country_does(app, client, clock):
    company = await CompanyFactory.create_company(app, country="GB")
    employee = await company.create_employee()
    await record_shift(
        clock, company.manager, employee, "2027-04-05", {"in": "09:00", "out": "16:20"}
    )

    [row] = await read_csv(company.manager, "shifts", delimiter=",")

    assert pick_fields(row, "Clock-out", "Worked hours") == ("2027-04-05 16:20", "7.3333")


def test_every_country_has_a_decimal_symbol():
    comma_countries = set(filter(has_decimal_comma, get_country_names()))

    assert comma_countries & {"BR", "DE", "FR", "GB", "IN", "TR", "US"} == {"BR", "DE", "FR", "TR"}


async def test_export_omits_other_companies(clock, manager, employee, other_company):
    await record_shift(clock, manager, employee, "2027-04-05")

    workbook = await download_workbook(other_company.manager)

    assert [sheet.max_row for sheet in workbook] == [2, 1]
