from tests.factories.company import generate_email, generate_id
from tests.factories.shifts import create_point
from tests.factories.time import TODAY

COLLECTION_PATHS = ["/departments", "/titles", "/employees", "/points", "/shifts"]


async def build_create_body(manager, path, **fields):
    """Returns a valid body for `POST path` in the manager's company."""
    match path:
        case "/departments" | "/titles":
            defaults = {"name": "Security"}
        case "/employees":
            defaults = {
                "email": generate_email(),
                "fullName": "Jonas Silva",
                "hireDate": "2026-01-01",
                "annualLeaveDays": 14,
            }
        case "/points":
            defaults = {"name": "South Gate", "methods": ["qr"]}
        case "/shifts":
            defaults = {
                "employeeId": manager.id,
                "pointId": (await create_point(manager))["id"],
                "date": TODAY,
                "startTime": "09:00",
                "endTime": "17:00",
            }
    return {"id": generate_id(), **defaults, **fields}


async def post_record(manager, path, **fields):
    return await manager.post(path, json=await build_create_body(manager, path, **fields))
