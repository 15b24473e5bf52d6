from typing import Annotated

from fastapi import APIRouter, Form, Response, UploadFile

from shiftmark.auth.dependencies import CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.imports import service
from shiftmark.imports.schemas import DateOrder, StaffImportPreview, StaffImportResult
from shiftmark.imports.template import XLSX_MEDIA_TYPE, build_staff_template
from shiftmark.transfers import Runner, UploadRoute, release_connection

router = APIRouter(prefix="/imports/staff", tags=["imports"], route_class=UploadRoute)

DateOrderField = Annotated[DateOrder | None, Form(alias="dateOrder")]


@router.get("/template", response_class=Response)
async def download_staff_template(_: CurrentManager, session: Session, runner: Runner) -> Response:
    await release_connection(session)
    return Response(await runner.run_function(build_staff_template), media_type=XLSX_MEDIA_TYPE)


@router.post("/preview")
async def preview_staff_import(
    file: UploadFile,
    actor: CurrentManager,
    session: Session,
    runner: Runner,
    now: Now,
    date_order: DateOrderField = None,
) -> StaffImportPreview:
    """Writes nothing. `import_ambiguous_dates` asks for `dateOrder`."""
    return await service.preview_staff_import(
        session,
        actor=actor,
        content=await file.read(),
        date_order=date_order,
        runner=runner,
        now=now,
    )


@router.post("")
async def import_staff(
    file: UploadFile,
    actor: CurrentManager,
    session: Session,
    runner: Runner,
    now: Now,
    date_order: DateOrderField = None,
) -> StaffImportResult:
    """Hires the preview's new people in one transaction. Repeating it changes nothing."""
    return await service.import_staff(
        session,
        actor=actor,
        content=await file.read(),
        date_order=date_order,
        runner=runner,
        now=now,
    )
