from fastapi import APIRouter

from shiftmark.auth.router import router as auth_router
from shiftmark.companies.router import router as companies_router
from shiftmark.employees.router import router as employees_router
from shiftmark.error_handlers import ErrorResponse
from shiftmark.health.router import router as health_router
from shiftmark.home.router import router as home_router
from shiftmark.live.router import router as live_router
from shiftmark.organization.router import router as organization_router
from shiftmark.points.router import router as points_router
from shiftmark.punches.router import router as punches_router
from shiftmark.shifts.router import router as shifts_router

api_router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "A refusal or a failure"}},
    generate_unique_id_function=lambda route: route.name,
)
api_router.include_router(auth_router)
api_router.include_router(companies_router)
api_router.include_router(employees_router)
api_router.include_router(health_router)
api_router.include_router(home_router)
api_router.include_router(live_router)
api_router.include_router(organization_router)
api_router.include_router(points_router)
api_router.include_router(punches_router)
api_router.include_router(shifts_router)
