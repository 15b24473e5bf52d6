from fastapi import APIRouter

from shiftmark.accidents.router import router as accidents_router
from shiftmark.announcements.router import router as announcements_router
from shiftmark.assets.router import router as assets_router
from shiftmark.auth.router import router as auth_router
from shiftmark.companies.router import router as companies_router
from shiftmark.employees.router import router as employees_router
from shiftmark.employment.router import router as employment_router
from shiftmark.error_handlers import ErrorResponse
from shiftmark.files.router import router as files_router
from shiftmark.health.router import router as health_router
from shiftmark.home.router import router as home_router
from shiftmark.imports.router import router as imports_router
from shiftmark.inspections.router import router as inspections_router
from shiftmark.leave.router import router as leave_router
from shiftmark.live.router import router as live_router
from shiftmark.notifications.router import router as notifications_router
from shiftmark.organization.router import router as organization_router
from shiftmark.patrols.router import router as patrols_router
from shiftmark.points.router import router as points_router
from shiftmark.punches.router import router as punches_router
from shiftmark.reports.router import router as reports_router
from shiftmark.requests.router import router as requests_router
from shiftmark.scheduling.router import router as scheduling_router
from shiftmark.shift_reviews.router import router as shift_reviews_router
from shiftmark.shifts.router import router as shifts_router
from shiftmark.tasks.router import router as tasks_router
from shiftmark.timesheets.router import router as timesheets_router
from shiftmark.workflows.router import router as workflows_router

api_router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "A refusal or a failure"}},
    generate_unique_id_function=lambda route: route.name,
)
api_router.include_router(accidents_router)
api_router.include_router(announcements_router)
api_router.include_router(assets_router)
api_router.include_router(auth_router)
api_router.include_router(companies_router)
api_router.include_router(employees_router)
api_router.include_router(employment_router)
api_router.include_router(files_router)
api_router.include_router(health_router)
api_router.include_router(home_router)
api_router.include_router(imports_router)
api_router.include_router(inspections_router)
api_router.include_router(leave_router)
api_router.include_router(live_router)
api_router.include_router(notifications_router)
api_router.include_router(organization_router)
api_router.include_router(patrols_router)
api_router.include_router(points_router)
api_router.include_router(punches_router)
api_router.include_router(reports_router)
api_router.include_router(requests_router)
api_router.include_router(scheduling_router)
api_router.include_router(shift_reviews_router)
api_router.include_router(shifts_router)
api_router.include_router(tasks_router)
api_router.include_router(timesheets_router)
api_router.include_router(workflows_router)
