from datetime import UTC, datetime

from tests.factories.company import generate_id
from tests.factories.time import TODAY

QR_CODE = "north-gate-code"
QR_PROOF = {"method": "qr", "qrCode": QR_CODE}


async def create_point(manager, **fields):
    defaults = {"name": "North Gate", "methods": ["qr"], "qrCode": QR_CODE}
    return await manager.create_record("/points", **defaults | fields)


async def create_shift(manager, employee, **fields):
    """Defaults to today, 09:00 to 17:00, at a new QR point."""
    defaults = {
        "employeeId": employee.id,
        "pointId": fields.get("pointId") or (await create_point(manager))["id"],
        "date": TODAY,
        "startTime": "09:00",
        "endTime": "17:00",
    }
    return await manager.create_record("/shifts", **defaults | fields)


async def post_punch(employee, shift, kind, **fields):
    defaults = {
        "id": generate_id(),
        "shiftId": shift["id"],
        "kind": kind,
        "proof": QR_PROOF,
        "capturedAt": datetime.now(UTC).isoformat(),
    }
    return await employee.post("/punches", json=defaults | fields)
