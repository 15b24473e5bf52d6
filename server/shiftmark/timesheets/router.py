from typing import Annotated

from fastapi import APIRouter, Query, Response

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

router = APIRouter(tags=["timesheets"])


class XlsxResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


class CsvResponse(Response):
    media_type = "text/csv"


def _build_download_headers(file_name: str) -> dict[str, str]:
    return {
        "Cache-Control": "private, no-store",
        "Content-Disposition": f'attachment; filename="{file_name}"',
    }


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
    query: Annotated[MonthQuery, Query()], actor: CurrentManager, session: Session
) -> XlsxResponse:
    """One sheet with a row per employee, and one with a row per shift."""
    content = await payroll.export_xlsx(session, actor=actor, dates=query.dates)
    return XlsxResponse(content, headers=_build_download_headers(f"payroll-{query.month}.xlsx"))


@router.get("/exports/payroll.csv", response_class=CsvResponse)
async def export_payroll_csv(
    query: Annotated[PayrollCsvQuery, Query()], actor: CurrentManager, session: Session
) -> CsvResponse:
    """UTF-8, with semicolons if the company's country writes decimal commas."""
    content = await payroll.export_csv(session, actor=actor, dates=query.dates, table=query.table)
    file_name = f"payroll-{query.month}-{query.table}.csv"
    return CsvResponse(content, headers=_build_download_headers(file_name))
