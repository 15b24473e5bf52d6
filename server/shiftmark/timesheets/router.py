from typing import Annotated

from fastapi import APIRouter, Query, Response
from fastapi.responses import FileResponse

from shiftmark.auth.dependencies import CurrentActor, CurrentManager
from shiftmark.database import Session
from shiftmark.pagination import Page
from shiftmark.schemas import PathId
from shiftmark.timesheets import payroll, queries
from shiftmark.timesheets.schemas import (
    MonthQuery,
    PayrollCsvQuery,
    Timesheet,
    TimesheetQuery,
    TimesheetSummary,
)
from shiftmark.transfers import TemporaryPath, build_download

router = APIRouter(tags=["timesheets"])


class XlsxResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


class CsvResponse(Response):
    media_type = "text/csv"


@router.get("/timesheets")
async def list_timesheets(
    query: Annotated[TimesheetQuery, Query()], actor: CurrentManager, session: Session
) -> Page[TimesheetSummary]:
    """Everyone who was employed, or has records, in the month."""
    return await queries.list_timesheets(session, actor=actor, query=query)


@router.get("/timesheets/{id}")
async def get_timesheet(
    employee_id: PathId,
    query: Annotated[MonthQuery, Query()],
    actor: CurrentActor,
    session: Session,
) -> Timesheet:
    """`id` is the employee's."""
    return await queries.get_timesheet(
        session, actor=actor, employee_id=employee_id, dates=query.dates
    )


@router.get("/exports/payroll.xlsx", response_class=XlsxResponse)
async def export_payroll_xlsx(
    query: Annotated[MonthQuery, Query()],
    actor: CurrentManager,
    session: Session,
    output_path: TemporaryPath,
) -> FileResponse:
    """One sheet with a row per employee, and one with a row per shift."""
    await payroll.export_xlsx(session, actor=actor, dates=query.dates, output_path=output_path)
    file_name = f"payroll-{query.month}.xlsx"
    return build_download(output_path, media_type=XlsxResponse.media_type, file_name=file_name)


@router.get("/exports/payroll.csv", response_class=CsvResponse)
async def export_payroll_csv(
    query: Annotated[PayrollCsvQuery, Query()],
    actor: CurrentManager,
    session: Session,
    output_path: TemporaryPath,
) -> FileResponse:
    """UTF-8, with semicolons if the company's country writes decimal commas."""
    await payroll.export_csv(
        session, actor=actor, dates=query.dates, table=query.table, output_path=output_path
    )
    file_name = f"payroll-{query.month}-{query.table}.csv"
    return build_download(output_path, media_type=CsvResponse.media_type, file_name=file_name)
