from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentManager
from shiftmark.database import Session
from shiftmark.reports import queries
from shiftmark.reports.schemas import Report, ReportQuery

router = APIRouter(tags=["reports"])


@router.get("/reports")
async def get_report(
    query: Annotated[ReportQuery, Query()], actor: CurrentManager, session: Session
) -> Report:
    """Covers at most 366 days. A record counts for its employee's department on its date."""
    return await queries.get_report(session, actor=actor, query=query)
