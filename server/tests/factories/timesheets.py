import csv
from io import BytesIO, StringIO

from openpyxl import load_workbook

from tests.factories.company import get_json
from tests.factories.shifts import create_shift, post_punch
from tests.factories.time import parse_local

APRIL = {"fromDate": "2027-04-01", "toDate": "2027-04-30", "interval": "day"}


async def record_shift(clock, manager, employee, date, punch_times=None, **fields):
    """Plans a shift and punches it. `punch_times` maps each kind to a local date and time."""
    shift = await create_shift(manager, employee, date=date, **fields)
    for kind, local_time in (punch_times or {"in": "09:00", "out": "17:00"}).items():
        clock.move_to(parse_local(local_time if " " in local_time else f"{date} {local_time}"))
        shift = get_json(await post_punch(employee, shift, kind))
    return shift


async def record_accident(manager, employee, date, time="12:00"):
    return await manager.create_record(
        "/accidents",
        employeeId=employee.id,
        date=date,
        time=time,
        location="North Gate",
        description="Slipped on the ramp",
        severity="minor",
        witnesses=[],
    )


async def get_timesheet(user, employee, month="2027-04"):
    return await user.get_record(f"/timesheets/{employee.id}", month=month)


async def download_workbook(manager, month="2027-04"):
    response = await manager.get("/exports/payroll.xlsx", params={"month": month})
    assert response.status_code == 200, response.text
    return load_workbook(BytesIO(response.content))


async def read_sheet(manager, name, month="2027-04"):
    """Returns each row as a dictionary by heading."""
    headings, *rows = (await download_workbook(manager, month))[name].values
    return [dict(zip(headings, row, strict=True)) for row in rows]


async def download_csv(manager, table, month="2027-04"):
    response = await manager.get("/exports/payroll.csv", params={"month": month, "table": table})
    assert response.status_code == 200, response.text
    return response.content


async def read_csv(manager, table, delimiter=";"):
    text = (await download_csv(manager, table)).decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text), delimiter=delimiter))


def pick_fields(record, *names):
    return tuple(record[name] for name in names)
